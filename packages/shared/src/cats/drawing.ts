// The Pixel Board's colours, and the way between its cells and pictures.

import {
  CLEAR,
  colorOf,
  createImage,
  type Color,
  type PixelImage,
} from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { CAT_SIZE, type CatLook } from './look';
import { channelsOf } from './rig/ramp';
import { riggedClip } from './rig/riggedClip';

const { amber, cream, ink, leaf, rose, teal, wood } = PALETTE;

/** A saved cell is an index into this list, so its order never changes. */
export const BOARD_COLORS: readonly string[] = [
  ink[0],
  ink[1],
  ink[3],
  ink[4],
  cream[4],
  cream[2],
  wood[3],
  wood[1],
  amber[0],
  amber[1],
  amber[2],
  amber[4],
  rose[3],
  rose[2],
  leaf[2],
  teal[2],
];

export const EMPTY_DRAWING = '.'.repeat(CAT_SIZE * CAT_SIZE);

const BOARD = BOARD_COLORS.map(colorOf);

export function drawingImage(drawing: string): PixelImage {
  const image = createImage(CAT_SIZE, CAT_SIZE);
  for (let index = 0; index < image.pixels.length; index++) {
    const cell = drawing.charAt(index);
    if (cell !== '.') image.pixels[index] = BOARD[parseInt(cell, 16)] ?? CLEAR;
  }
  return image;
}

function nearestCell(color: Color): string {
  // By distance alone, gold eyes and ginger highlights would turn pink.
  if (color === colorOf(amber[3])) return nearestCell(colorOf(amber[4]));
  const [red, green, blue] = channelsOf(color);
  const distances = BOARD.map(channelsOf).map(
    ([r, g, b]) =>
      3 * (r - red) ** 2 + 4 * (g - green) ** 2 + 2 * (b - blue) ** 2
  );
  return distances.indexOf(Math.min(...distances)).toString(16);
}

/** The cat sitting, in the nearest colours that the board has. */
export function drawingFromLook(look: CatLook): string {
  const [sitting] = riggedClip(look, false, 'sit', 'left').frames;
  if (!sitting) return EMPTY_DRAWING;
  return Array.from(sitting.pixels, color =>
    color === CLEAR ? '.' : nearestCell(color)
  ).join('');
}
