// Plays a clip by stepping a strip of its frames behind a window. The strip is
// drawn once and moved by the platform, so a frame runs no JavaScript.

import { remembered } from '@pawchime/shared/cache/remembered';
import type { Clip } from '@pawchime/shared/pixels/image';
import { stripOf } from '@pawchime/shared/pixels/strip';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { pixelScale } from '../helpers/pixelScale';
import { useIsVisible } from '../hooks/useIsVisible';
import PixelArt from './PixelArt';
import PixelPaths from './PixelPaths';

/** A browser wakes its main thread whenever an animation starts over. */
const SHORTEST_ROUND_MS = 4000;

// New keyframes are costly, and clips share a few dozen orders.
const slideThrough = remembered(
  (lefts: number[]) =>
    css.keyframes(
      Object.fromEntries(
        [...lefts, ...lefts.slice(-1)].map((left, frame) => [
          `${(100 * frame) / lefts.length}%`,
          { transform: [{ translateX: -left }] },
        ])
      )
    ),
  lefts => lefts.join()
);

interface Props {
  clip: Clip;
  scale: number;
  speed?: number;
  style?: StyleProp<ViewStyle>;
}

function Strip({ clip, scale, speed = 1 }: Props) {
  const isVisible = useIsVisible();
  const { frameMs, loops } = clip;
  const { id, image, lefts } = stripOf(clip);
  const repeats = loops
    ? Math.ceil(SHORTEST_ROUND_MS / frameMs / lefts.length)
    : 1;
  const round = Array<number[]>(repeats).fill(lefts).flat();
  return (
    <Animated.View
      // Reanimated applies new keyframes while rendering, before the new picture shows.
      key={id}
      style={{
        width: image.width * scale,
        height: image.height * scale,
        animationName: slideThrough(round.map(left => left * scale)),
        animationDuration: (frameMs * round.length) / speed,
        animationTimingFunction: 'step-end',
        animationIterationCount: loops ? 'infinite' : 1,
        animationFillMode: 'forwards',
        animationPlayState: isVisible ? 'running' : 'paused',
      }}
    >
      <PixelPaths image={image} />
    </Animated.View>
  );
}

export default memo(function Sprite({ clip, scale, speed, style }: Props) {
  const isStill = useReducedMotion();
  const [first] = clip.frames;
  if (!first) return null;
  if (isStill || clip.frames.length === 1)
    return <PixelArt image={first} scale={scale} style={style} />;

  const size = pixelScale(scale);
  return (
    <View
      aria-hidden
      style={[styles.window, { width: first.width * size }, style]}
    >
      <Strip clip={clip} scale={size} speed={speed} />
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
});
