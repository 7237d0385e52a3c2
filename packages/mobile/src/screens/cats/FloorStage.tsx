// A strip of a room's floor across the screen, for cats to stand on. It is
// always day there, so that fur shows its true colour.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import type { Ambience } from '@pawchime/shared/room/ambience';
import { FLOOR_TOP, WINDOW } from '@pawchime/shared/room/geometry';
import { drawBackdrop } from '@pawchime/shared/room/scenery/backdrop';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import { pixelScale } from '../../helpers/pixelScale';
import { useStore } from '../../hooks/useStore';

const NOON: Ambience = {
  season: 'spring',
  light: 'day',
  sunStep: 4,
  temperature: 'mild',
};
const FLOOR_BELOW_PAWS = 5;
const ROWS = CAT_SIZE + FLOOR_BELOW_PAWS + 1;
const TOP_ROW = FLOOR_TOP - 19;
const MIDDLE_COLUMN = WINDOW.x + WINDOW.width / 2;

interface Props {
  roomId: string;
  scale: number;
  children: ReactNode;
}

export default function FloorStage({ roomId, scale, children }: Props) {
  const backgroundId = useStore(state => state.rooms[roomId]?.backgroundId);
  const size = pixelScale(scale);
  const width = Math.ceil(useWindowDimensions().width / size);
  const backdrop = useMemo(() => {
    const x = MIDDLE_COLUMN - Math.round(width / 2);
    const bounds = { x, y: TOP_ROW, width, height: ROWS };
    return (
      backgroundId &&
      drawBackdrop({ backgroundId, ambience: NOON, bounds, lights: [] })
    );
  }, [backgroundId, width]);

  return (
    <View style={[styles.stage, { height: ROWS * size }]}>
      {backdrop && <PixelArt image={backdrop} scale={scale} />}
      <View style={[styles.cats, { bottom: FLOOR_BELOW_PAWS * size }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  cats: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
