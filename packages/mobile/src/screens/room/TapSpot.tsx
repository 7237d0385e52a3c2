// Makes a small thing in the room large enough to tap, and can sparkle over it.

import type { Point } from '@pawchime/shared/pixels/image';
import { OVERLAY_DEPTH } from '@pawchime/shared/room/depth';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { StyleSheet } from 'react-native';
import Sprite from '../../components/Sprite';
import Touchable from '../../components/Touchable';
import { TOUCH_TARGET } from '../../theme/theme';
import { placedAt } from './placedAt';

/** Both in room pixels from the thing's foot. */
const MIDDLE_RISE = 6;
const SPARKLE_CORNER = { x: -9, y: -21 };

interface Props {
  label: string;
  /** The middle of the thing's bottom edge. */
  foot: Point;
  depth: number;
  scale: number;
  sparkles: boolean;
  onPress(): void;
}

export default function TapSpot({
  label,
  foot,
  depth,
  scale,
  sparkles,
  onPress,
}: Props) {
  const sparkleAt = {
    x: foot.x + SPARKLE_CORNER.x,
    y: foot.y + SPARKLE_CORNER.y,
  };
  return (
    <>
      {sparkles && (
        <Sprite
          clip={EFFECTS.sparkle}
          scale={scale}
          style={placedAt(sparkleAt, scale, OVERLAY_DEPTH)}
        />
      )}
      <Touchable
        label={label}
        onPress={() => onPress()}
        style={[
          styles.spot,
          {
            left: foot.x * scale - TOUCH_TARGET / 2,
            top: (foot.y - MIDDLE_RISE) * scale - TOUCH_TARGET / 2,
            zIndex: depth,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ spot: { position: 'absolute' } });
