// Cats to test with, and ways to measure their frames.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { catClip } from '@pawchime/shared/cats/catClip';
import type {
  CatAppearance,
  Facing,
  Markings,
} from '@pawchime/shared/cats/look';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import {
  CLEAR,
  colorOf,
  type Color,
  type PixelImage,
  type Point,
} from '@pawchime/shared/pixels/image';

export const FACINGS = ['left', 'right'] as const;

export function catWith(
  changes: Partial<CatAppearance> = {},
  markings: Partial<Markings> = {}
): CatAppearance {
  return {
    ...DEFAULT_LOOK,
    drawing: null,
    isAngel: false,
    ...changes,
    markings: { ...DEFAULT_LOOK.markings, ...markings },
  };
}

export function firstFrame(
  cat: CatAppearance,
  animation: AnimationId,
  facing?: Facing
): PixelImage {
  return catClip(cat, animation, facing).frames[0]!;
}

function pointsWhere(
  image: PixelImage,
  matches: (color: Color, index: number) => boolean
): Point[] {
  const points: Point[] = [];
  image.pixels.forEach((color, index) => {
    if (!matches(color, index)) return;
    const x = index % image.width;
    points.push({ x, y: (index - x) / image.width });
  });
  return points;
}

export const painted = (image: PixelImage) =>
  pointsWhere(image, color => color !== CLEAR);

export function pointsOf(image: PixelImage, hex: string): Point[] {
  const wanted = colorOf(hex);
  return pointsWhere(image, color => color === wanted);
}

export const differences = (a: PixelImage, b: PixelImage) =>
  pointsWhere(a, (color, index) => color !== b.pixels[index]);

export const topOf = (points: Point[]) => Math.min(...points.map(({ y }) => y));

export const bottomOf = (points: Point[]) =>
  Math.max(...points.map(({ y }) => y));

export const middleOf = (points: Point[]) =>
  points.reduce((sum, { x }) => sum + x, 0) / points.length;

export const distinctCount = (frames: readonly PixelImage[]) =>
  new Set(frames.map(frame => frame.pixels.join())).size;
