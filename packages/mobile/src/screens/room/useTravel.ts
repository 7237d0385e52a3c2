// Turns a motion into styles that the platform animates by itself, so that a
// walk or a jump runs no JavaScript between its start and its end.

import type { Point } from '@pawchime/shared/pixels/image';
import type { Motion } from '@pawchime/shared/room/simulation/motion';
import { useMemo } from 'react';
import { PixelRatio, type ViewStyle } from 'react-native';
import {
  cubicBezier,
  steps,
  useReducedMotion,
  type CSSStyle,
} from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';

/** A motion that is drawn only this late still plays from its start. */
const FORGIVEN_LATENESS_MS = 150;
/** The rising half of a parabola. */
const RISE = cubicBezier(1 / 3, 2 / 3, 2 / 3, 1);

interface Travel {
  /** Carries a view along the straight line. */
  glide: CSSStyle<ViewStyle>;
  /** Lifts a view inside it through the arc, leaving any shadow below. */
  hop?: CSSStyle<ViewStyle>;
}

function standingAt({ x, y }: Point, scale: number) {
  const snap = (value: number) => PixelRatio.roundToNearestPixel(value * scale);
  return { transform: [{ translateX: snap(x) }, { translateY: snap(y) }] };
}

function travelOf(motion: Motion, scale: number, now: number): Travel {
  const { startAt, endAt, from, to, arc } = motion;
  const skipped = now - startAt > FORGIVEN_LATENESS_MS ? now - startAt : 0;
  const duration = endAt - now + skipped;
  const reach = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  const devicePixels = Math.round(reach * scale * PixelRatio.get());
  const start = standingAt(from, scale);
  const glide: Travel['glide'] = {
    ...start,
    animationName: { from: start, to: standingAt(to, scale) },
    animationDuration: duration,
    animationDelay: -skipped,
    // A sprite between two device pixels would blur.
    animationTimingFunction: steps(Math.max(1, devicePixels)),
    animationFillMode: 'forwards',
  };
  if (arc === 0) return { glide };
  return {
    glide,
    hop: {
      animationName: {
        from: { transform: [{ translateY: 0 }] },
        to: { transform: [{ translateY: -arc * scale }] },
      },
      animationDuration: duration / 2,
      animationDelay: -skipped,
      animationTimingFunction: RISE,
      animationIterationCount: 2,
      animationDirection: 'alternate',
    },
  };
}

export function useTravel(motion: Motion, scale: number): Travel {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const mayMove = !useReducedMotion() && isVisible;
  return useMemo(() => {
    const now = clock.now();
    return mayMove && motion.from !== motion.to && now < motion.endAt
      ? travelOf(motion, scale, now)
      : { glide: standingAt(motion.to, scale) };
  }, [clock, mayMove, motion, scale]);
}
