// Chooses the rows that a drawing loses when it is squashed, sparing its face.

import { getPixel, type PixelImage } from '../../pixels/image';

/** What a row's detail is worth in each fifth of a drawing, from the top. */
const WEIGHTS = [3, 12, 12, 1, 1];
const EDGE_WORTH = 1000;

function changesFromAbove(art: PixelImage, y: number): number {
  let changes = 0;
  for (let x = 0; x < art.width; x++) {
    if (getPixel(art, x, y) !== getPixel(art, x, y - 1)) changes++;
  }
  return changes;
}

/**
 * Gives the rows to keep for any height, in order. A row much like the one
 * above it is missed least; the top and bottom outlines go last.
 */
export function squasher(
  art: PixelImage,
  top: number,
  height: number
): (count: number) => number[] {
  const byWorth = Array.from({ length: height }, (_, index) => {
    const y = top + index;
    const weight = WEIGHTS[Math.floor((index * WEIGHTS.length) / height)] ?? 1;
    const isEdge = index === 0 || index >= height - 2;
    return {
      y,
      worth: isEdge ? EDGE_WORTH : weight * (changesFromAbove(art, y) + 1),
    };
  }).sort((a, b) => b.worth - a.worth || a.y - b.y);
  return count =>
    byWorth
      .slice(0, count)
      .map(({ y }) => y)
      .sort((a, b) => a - b);
}
