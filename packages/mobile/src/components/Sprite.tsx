// Plays a clip by stepping a strip of its frames behind a window. The strip is
// drawn once and moved by the platform, so a frame runs no JavaScript.

import {
  createImage,
  stamp,
  type Clip,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  css,
  steps,
  useReducedMotion,
  type CSSKeyframesRule,
} from 'react-native-reanimated';
import { pixelScale } from '../helpers/pixelScale';
import { useIsVisible } from '../hooks/useIsVisible';
import PixelArt from './PixelArt';

const strips = new WeakMap<Clip, { id: number; image: PixelImage }>();
let stripCount = 0;

function stripOf(clip: Clip, { width, height }: PixelImage) {
  const known = strips.get(clip);
  if (known) return known;
  const strip = {
    id: stripCount++,
    image: createImage(width * clip.frames.length, height),
  };
  clip.frames.forEach((frame, index) =>
    stamp(strip.image, frame, index * width, 0)
  );
  strips.set(clip, strip);
  return strip;
}

// New keyframes are costly, and strips come in few lengths.
const slides = new Map<number, CSSKeyframesRule>();

function slideBy(distance: number): CSSKeyframesRule {
  const slide =
    slides.get(distance) ??
    css.keyframes({
      from: { transform: [{ translateX: 0 }] },
      to: { transform: [{ translateX: -distance }] },
    });
  slides.set(distance, slide);
  return slide;
}

interface Props {
  clip: Clip;
  scale: number;
  speed?: number;
}

export default memo(function Sprite({ clip, scale, speed = 1 }: Props) {
  const isVisible = useIsVisible();
  const isStill = useReducedMotion();
  const { frames, frameMs, loops } = clip;
  const [first] = frames;
  if (!first) return null;
  if (isStill || frames.length === 1)
    return <PixelArt image={first} scale={scale} />;

  const strip = stripOf(clip, first);
  const width = first.width * pixelScale(scale);
  return (
    <View style={[styles.window, { width }]}>
      <Animated.View
        key={strip.id}
        style={{
          width: width * frames.length,
          animationName: slideBy(width * (frames.length - 1)),
          animationDuration: (frameMs * frames.length) / speed,
          animationTimingFunction: steps(frames.length, 'jump-none'),
          animationIterationCount: loops ? 'infinite' : 1,
          animationFillMode: 'forwards',
          animationPlayState: isVisible ? 'running' : 'paused',
        }}
      >
        <PixelArt image={strip.image} scale={scale} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
});
