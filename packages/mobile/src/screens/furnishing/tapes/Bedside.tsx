// The user's cat in bed beside a tape player. It falls asleep while a tape plays.

import { OVERLAY_DEPTH } from '@pawchime/shared/room/depth';
import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { TAPE_PLAYER } from '@pawchime/shared/sound/cassettes';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PixelArt from '../../../components/PixelArt';
import Sprite from '../../../components/Sprite';
import { MASCOT } from '../../../config/mascot';
import { companionOf } from '../../../db/selectors';
import { pixelScale } from '../../../helpers/pixelScale';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import RoomPicture from '../RoomPicture';

const SCALE = pixelScale(2);
const BED = { id: 'bed', catalogId: 'wickerBasket', x: 2, y: 0 };
const ITEMS = [BED, { id: 'lamp', catalogId: 'paperLantern', x: 5, y: 0 }];
const UNDER_THE_WINDOW = { x: 56, y: 74 };

export default function Bedside({ isPlaying }: { isPlaying: boolean }) {
  const { width } = useWindowDimensions();
  const cat = useStore(companionOf) ?? MASCOT;
  const [spot] = furnitureKind(BED.catalogId).spots;
  return (
    <RoomPicture
      isNight
      backgroundId="cottage"
      width={width - 2 * SPACE.l}
      height={76 * SCALE}
      scale={SCALE}
      focus={UNDER_THE_WINDOW}
      items={ITEMS}
      poses={
        spot && [
          { cat, item: BED, spot, animation: isPlaying ? 'sleep' : 'sit' },
        ]
      }
    >
      <View style={styles.player}>
        {isPlaying && <Sprite clip={EFFECTS.note} scale={SCALE} />}
        <PixelArt image={TAPE_PLAYER} scale={SCALE} />
      </View>
    </RoomPicture>
  );
}

const styles = StyleSheet.create({
  player: {
    position: 'absolute',
    left: 2 * SCALE,
    height: 103 * SCALE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    zIndex: OVERLAY_DEPTH,
  },
});
