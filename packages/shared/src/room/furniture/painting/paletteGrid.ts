// Text grids in which every palette colour has one fixed letter.

import {
  createImage,
  fromGrid,
  stamp,
  type PixelImage,
} from '../../../pixels/image';
import { PALETTE } from '../../../pixels/palette';
import { outline } from '../../../pixels/shapes';

/** Each ramp's letters, from dark to light. */
const RAMP_LETTERS = [
  [PALETTE.ink, '012345'],
  [PALETTE.cream, 'abcde'],
  [PALETTE.wood, 'fghij'],
  [PALETTE.amber, 'klmno'],
  [PALETTE.rose, 'pqrst'],
  [PALETTE.leaf, 'uvwx'],
  [PALETTE.teal, 'ABCDE'],
  [PALETTE.sky, 'FG'],
  [PALETTE.straw, 'HIJKLM'],
  [PALETTE.night, 'NOPQR'],
] as const;

const LEGEND = Object.fromEntries(
  RAMP_LETTERS.flatMap(([ramp, letters]) =>
    ramp.map((hex, step) => [letters.charAt(step), hex] as const)
  )
);

export function paletteGrid(grid: string): PixelImage {
  return fromGrid(grid, LEGEND);
}

/** A small object. Its grid leaves out the outline, which is added around it. */
export interface Sprite {
  edge: string;
  grid: string;
}

/** One pixel larger than the grid on every side. */
export function spriteImage({ edge, grid }: Sprite): PixelImage {
  const body = paletteGrid(grid);
  const image = createImage(body.width + 2, body.height + 2);
  stamp(image, body, 1, 1);
  outline(image, edge);
  return image;
}
