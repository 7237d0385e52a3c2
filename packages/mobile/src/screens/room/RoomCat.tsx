// One cat on its way about the room. A tap pets it.

import type { Ambience } from '@pawchime/shared/room/ambience';
import { figureOf } from '@pawchime/shared/room/scenery/figure';
import type { CatView } from '@pawchime/shared/room/simulation/types';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import type { Cat } from '../../db/schema/cats';
import { TOUCH_TARGET } from '../../theme/theme';
import CatFigure from './CatFigure';
import { useTravel } from './useTravel';

const BODY_WIDTH = 24;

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
  isUnderWay: boolean;
}

const PetTarget = memo(function PetTarget({
  cat,
  behaviourId,
  hint,
}: Pick<Props, 'cat' | 'hint'> & Pick<CatView, 'behaviourId'>) {
  const { t } = useTranslation();
  const { roomLife, run } = useServices();
  const doing = t(`room.doing_${behaviourId}`);
  return (
    <Pressable
      testID={`room-cat-${cat.id}`}
      role="button"
      aria-label={t('room.catDoing', { name: cat.name, doing })}
      accessibilityHint={hint}
      onPress={() => run(roomLife.pet(cat.id))}
      style={StyleSheet.absoluteFill}
    />
  );
});

export default memo(function RoomCat({
  cat,
  view: { segment, behaviourId },
  depth,
  hint,
  ambience,
  scale,
  isStill,
  isUnderWay,
}: Props) {
  const { glide, hop } = useTravel(segment, scale, isUnderWay);
  // A pose that must be drawn at once starts as one frame, and its clip follows.
  const isOneFrame =
    useDeferredValue(isStill ? null : segment, null) !== segment;
  const figure = useMemo(
    () => figureOf(cat, segment, ambience, isOneFrame),
    [cat, segment, ambience, isOneFrame]
  );
  // The target hugs the cat, so that it hides little of the cats behind.
  const leastSide = Math.ceil(TOUCH_TARGET / scale);
  const feetX = Math.ceil(Math.max(BODY_WIDTH, leastSide) / 2);
  const feetY = Math.max(figure.height, leastSide);
  const box = {
    left: -feetX * scale,
    top: -feetY * scale,
    width: 2 * feetX * scale,
    height: feetY * scale,
    zIndex: depth,
  };
  return (
    <Animated.View style={[styles.cat, box, glide]}>
      <CatFigure
        figure={figure}
        feetX={feetX}
        feetY={feetY}
        hop={hop}
        hopKey={segment.startAt}
        scale={scale}
      />
      <PetTarget cat={cat} behaviourId={behaviourId} hint={hint} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ cat: { position: 'absolute' } });
