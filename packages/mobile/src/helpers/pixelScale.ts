// Pixel art is sharp only when each of its pixels covers whole device pixels.

import { PixelRatio } from 'react-native';

/** The largest sharp size of an art pixel, in points, up to `points`. */
export function pixelScale(points: number): number {
  const ratio = PixelRatio.get();
  // The allowance keeps a size that is already sharp from rounding down.
  return Math.max(1, Math.floor(points * ratio + 0.001)) / ratio;
}
