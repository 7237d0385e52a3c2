// Plays a clip by stepping a strip of its frames behind a window. The strip is
// drawn once and moved by the platform, so a frame runs no JavaScript.

import {
  createImage,
  stamp,
  type Clip,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  css,
  steps,
  useReducedMotion,
  type CSSKeyframesRule,
} from 'react-native-reanimated';
import { pixelScale } from '../helpers/pixelScale';
import { useIsVisible } from '../hooks/useIsVisible';
import PixelArt from './PixelArt';
import PixelPaths from './PixelPaths';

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
  style?: StyleProp<ViewStyle>;
}

function Strip({
  clip,
  scale,
  speed = 1,
  first,
}: Props & { first: PixelImage }) {
  const isVisible = useIsVisible();
  const { frames, frameMs, loops } = clip;
  const { id, image } = stripOf(clip, first);
  return (
    <Animated.View
      // A loop may start anywhere, so it takes over the last loop's views.
      key={loops ? 'loop' : id}
      style={{
        width: image.width * scale,
        height: image.height * scale,
        animationName: slideBy((image.width - first.width) * scale),
        animationDuration: (frameMs * frames.length) / speed,
        animationTimingFunction: steps(frames.length, 'jump-none'),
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
      <Strip clip={clip} first={first} scale={size} speed={speed} />
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
});
