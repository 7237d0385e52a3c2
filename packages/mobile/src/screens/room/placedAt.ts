// The style that puts a piece of art at a point given in room pixels.

import type { Point } from '@pawchime/shared/pixels/image';
import type { ViewStyle } from 'react-native';

export function placedAt(
  { x, y }: Point,
  scale: number,
  depth?: number
): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    zIndex: depth,
  };
}
