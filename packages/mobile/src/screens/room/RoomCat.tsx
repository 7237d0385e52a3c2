// One cat in the room, with its shadow and its emote. A tap pets it.

import type { Ambience } from '@pawchime/shared/room/ambience';
import { CAT_SHADOW } from '@pawchime/shared/room/scenery/effects';
import { figureOf } from '@pawchime/shared/room/scenery/figure';
import type { CatView } from '@pawchime/shared/room/simulation/types';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import Sprite from '../../components/Sprite';
import { useServices } from '../../context/ServicesContext';
import type { Cat } from '../../db/schema/cats';
import { TOUCH_TARGET } from '../../theme/theme';
import Placed from './Placed';
import { useTravel } from './useTravel';

const BODY_WIDTH = 24;
const SHADOW_RISE = 3;

interface Props {
  cat: Cat;
  view: CatView;
  depth: number;
  /** For a screen reader; the same for every cat. */
  hint: string;
  ambience: Ambience;
  scale: number;
  /** One frame with no emote, which is far quicker to draw. */
  isStill: boolean;
  hasPainted: boolean;
}

export default memo(function RoomCat({
  cat,
  view: { segment, behaviourId },
  depth,
  hint,
  ambience,
  scale,
  isStill,
  hasPainted,
}: Props) {
  const { t } = useTranslation();
  const { roomLife, run } = useServices();
  const { glide, hop } = useTravel(segment, scale, hasPainted);
  const { body, emote, height } = useMemo(
    () => figureOf(cat, segment, ambience, isStill),
    [cat, segment, ambience, isStill]
  );
  const label = useMemo(
    () =>
      t('room.catDoing', {
        name: cat.name,
        doing: t(`room.doing_${behaviourId}`),
      }),
    [t, cat.name, behaviourId]
  );
  // The target hugs the cat, so that it hides little of the cats behind.
  const leastSide = Math.ceil(TOUCH_TARGET / scale);
  const feet = {
    x: Math.ceil(Math.max(BODY_WIDTH, leastSide) / 2),
    y: Math.max(height, leastSide),
  };
  const box = {
    left: -feet.x * scale,
    top: -feet.y * scale,
    width: 2 * feet.x * scale,
    height: feet.y * scale,
    zIndex: depth,
  };
  const clips = [body, emote].map(
    (part, layer) =>
      part && (
        <Placed
          key={layer}
          x={feet.x + part.x}
          y={feet.y + part.y}
          scale={scale}
        >
          <Sprite clip={part.clip} scale={scale} />
        </Placed>
      )
  );

  return (
    <Animated.View style={[styles.cat, box, glide]}>
      {segment.place !== 'inside' && segment.animation !== 'climb' && (
        <Placed
          x={feet.x - CAT_SHADOW.width / 2}
          y={feet.y - SHADOW_RISE}
          scale={scale}
        >
          <PixelArt image={CAT_SHADOW} scale={scale} />
        </Placed>
      )}
      {hop ? (
        <Animated.View
          key={segment.startAt}
          style={[StyleSheet.absoluteFill, hop]}
        >
          {clips}
        </Animated.View>
      ) : (
        clips
      )}
      <Pressable
        testID={`room-cat-${cat.id}`}
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        onPress={() => run(roomLife.pet(cat.id))}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ cat: { position: 'absolute' } });
