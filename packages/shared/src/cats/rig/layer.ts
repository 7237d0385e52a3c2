// A body part as coloured pixels, and the stacking that outlines the parts.

import {
  createImage,
  type Color,
  type PixelImage,
  type Point,
} from '../../pixels/image';
import { CAT_SIZE } from '../look';
import type { Cell } from './grid';
import type { Ramp } from './ramp';

export interface Dab extends Point {
  color: Color;
  outline: Color;
  /** Melts into the fur beneath it, as a shoulder does, with no line between. */
  joins: boolean;
}

export type Layer = readonly Dab[];

/** Fur stays within these, which leaves the outline a pixel on every side. */
export const FIRST_FUR = 1;
export const LAST_FUR = CAT_SIZE - 2;

export function toneOf(fur: Ramp, { letter, isTop }: Cell): Color {
  if (letter === '#') return fur.outline;
  if (letter === '+') return fur.light;
  if (letter >= 'a' && letter <= 'z') return fur.shade;
  return isTop && fur.isDark ? fur.light : fur.base;
}

/** How far a part must move sideways to be inside the cell. */
export function nudgeInside(part: readonly Point[]): number {
  let left = FIRST_FUR;
  let right = LAST_FUR;
  for (const { x } of part) {
    if (x < left) left = x;
    if (x > right) right = x;
  }
  return FIRST_FUR - left + LAST_FUR - right;
}

/** The first layer is the farthest. */
export function flatten(layers: readonly Layer[]): PixelImage {
  const image = createImage(CAT_SIZE, CAT_SIZE);
  const { pixels, width } = image;
  for (const layer of layers) {
    for (const { x, y, outline, joins } of layer) {
      const at = y * width + x;
      if (!joins || !pixels[at - 1]) pixels[at - 1] = outline;
      if (!joins || !pixels[at + 1]) pixels[at + 1] = outline;
      if (!joins || !pixels[at - width]) pixels[at - width] = outline;
      if (!joins || !pixels[at + width]) pixels[at + width] = outline;
    }
    for (const { x, y, color } of layer) pixels[y * width + x] = color;
  }
  return image;
}
