// Turns a motion into styles that the platform animates by itself, so that a
// walk or a jump runs no JavaScript between its start and its end.

import { remembered } from '@pawchime/shared/cache/remembered';
import type { Point } from '@pawchime/shared/pixels/image';
import {
  positionAt,
  type Motion,
} from '@pawchime/shared/room/simulation/motion';
import { useMemo } from 'react';
import { PixelRatio, type ViewStyle } from 'react-native';
import {
  css,
  cubicBezier,
  steps,
  useReducedMotion,
  type CSSStyle,
} from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';

/** The rising half of a parabola. */
const RISE = cubicBezier(1 / 3, 2 / 3, 2 / 3, 1);

export interface Travel {
  /** Carries a view along the straight line. */
  glide: CSSStyle<ViewStyle>;
  /** Lifts a view inside it through the arc, leaving any shadow below. */
  hop?: CSSStyle<ViewStyle>;
}

// New keyframes are costly, and jumps come in a few dozen heights.
const riseTo = remembered((height: number) =>
  css.keyframes({
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: -height }] },
  })
);

function standingAt({ x, y }: Point, scale: number): Travel['glide'] {
  const snap = (value: number) => PixelRatio.roundToNearestPixel(value * scale);
  return {
    transform: [{ translateX: snap(x) }, { translateY: snap(y) }],
    // Reanimated remembers a style only while it names a transition. Without
    // one, the next glide would start from the room's top left corner.
    transitionProperty: 'transform',
    transitionDuration: 0,
  };
}

function travelOf(
  { from, to, arc }: Motion,
  scale: number,
  ms: number
): Travel {
  const reach = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  const devicePixels = Math.round(reach * scale * PixelRatio.get());
  const glide: Travel['glide'] = {
    ...standingAt(to, scale),
    transitionDuration: ms,
    // A sprite between two device pixels would blur.
    transitionTimingFunction: steps(Math.max(1, devicePixels)),
  };
  if (arc === 0) return { glide };
  return {
    glide,
    hop: {
      animationName: riseTo(arc * scale),
      animationDuration: ms / 2,
      animationTimingFunction: RISE,
      animationIterationCount: 2,
      animationDirection: 'alternate',
    },
  };
}

/** A glide starts where the view was last drawn, so `isUnderWay` must wait for a frame. */
export function useTravel(
  motion: Motion,
  scale: number,
  isUnderWay: boolean
): Travel {
  const { roomLife } = useServices();
  const isStill = useReducedMotion();
  return useMemo(() => {
    const now = roomLife.now();
    if (isStill || motion.from === motion.to || now >= motion.endAt)
      return { glide: standingAt(motion.to, scale) };
    return isUnderWay
      ? travelOf(motion, scale, motion.endAt - now)
      : { glide: standingAt(positionAt(motion, now).point, scale) };
  }, [isStill, isUnderWay, motion, roomLife, scale]);
}
