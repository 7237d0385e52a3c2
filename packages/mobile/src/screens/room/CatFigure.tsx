// What is drawn of a cat in the room: its shadow, its body and its emote.

import type { Point } from '@pawchime/shared/pixels/image';
import { CAT_SHADOW } from '@pawchime/shared/room/scenery/effects';
import type { Figure } from '@pawchime/shared/room/scenery/figure';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import Sprite from '../../components/Sprite';
import { placedAt } from './placedAt';
import type { Travel } from './useTravel';

const SHADOW_CORNER = { x: -CAT_SHADOW.width / 2, y: -3 };

interface Props {
  figure: Figure;
  /** Room pixels from the parent's top left corner. */
  feetX: number;
  feetY: number;
  hop: Travel['hop'];
  /** Differs from one jump to the next, so that each is played. */
  hopKey: number;
  scale: number;
}

export default memo(function CatFigure({
  figure: { body, emote, hasShadow },
  feetX,
  feetY,
  hop,
  hopKey,
  scale,
}: Props) {
  const fromFeet = ({ x, y }: Point) =>
    placedAt({ x: feetX + x, y: feetY + y }, scale);
  const clips = [body, emote].map(
    (part, layer) =>
      part && (
        <Sprite
          key={layer}
          clip={part.clip}
          scale={scale}
          style={fromFeet(part)}
        />
      )
  );
  return (
    <>
      {hasShadow && (
        <PixelArt
          image={CAT_SHADOW}
          scale={scale}
          style={fromFeet(SHADOW_CORNER)}
        />
      )}
      {hop ? (
        <Animated.View key={hopKey} style={[StyleSheet.absoluteFill, hop]}>
          {clips}
        </Animated.View>
      ) : (
        clips
      )}
    </>
  );
});
