// A cat on the window sill of its own room, in the light of the hour.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { SILL_Y, WINDOW } from '@pawchime/shared/room/geometry';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CatSprite from '../../../components/CatSprite';
import type { Cat } from '../../../db/schema/cats';
import type { Room } from '../../../db/schema/rooms';
import { pixelScale } from '../../../helpers/pixelScale';
import { RADIUS, SPACE } from '../../../theme/theme';
import RoomBackdrop from '../../room/RoomBackdrop';
import { useLighting } from '../../room/useLighting';

const MIDDLE = WINDOW.x + WINDOW.width / 2;
/** The window with its curtains. */
const COLUMNS = 88;
const TOP_ROW = WINDOW.y + 2;
const ROWS = SILL_Y + 8 - TOP_ROW;
const LARGEST_SCALE = 5;

export default function SillPortrait({ cat, room }: { cat: Cat; room: Room }) {
  const lighting = useLighting(room.backgroundId, []);
  const points = useWindowDimensions().width - 2 * SPACE.l;
  const scale = pixelScale(Math.min(LARGEST_SCALE, points / COLUMNS));
  const width = Math.ceil(points / scale);
  const bounds = {
    x: MIDDLE - Math.floor(width / 2),
    y: TOP_ROW,
    width,
    height: ROWS,
  };
  return (
    <View style={[styles.frame, { height: ROWS * scale }]}>
      <RoomBackdrop frame={{ scale, bounds }} lighting={lighting}>
        <View
          style={[
            styles.cat,
            {
              left: (MIDDLE - CAT_SIZE / 2) * scale,
              top: (SILL_Y + 1 - CAT_SIZE) * scale,
            },
          ]}
        >
          <CatSprite cat={cat} animation="sit" scale={scale} />
        </View>
      </RoomBackdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.l },
  cat: { position: 'absolute' },
});
