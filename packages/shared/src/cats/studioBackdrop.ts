// The plain wall and floor that a cat poses against while it is being made.
// No fur colour is close to the wall's, so every outline and halo shows.

import { createImage, fromGrid, stamp, type PixelImage } from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { rect } from '../pixels/shapes';

const { cream, ink, night, teal, wood } = PALETTE;

const LIGHT = {
  wall: teal[4],
  print: teal[3],
  skirting: cream[4],
  floor: wood[4],
  seam: wood[3],
};
const DARK = {
  wall: teal[1],
  print: teal[2],
  skirting: ink[4],
  floor: cream[0],
  seam: night[4],
};

const ROWS = 38;
const FLOOR_TOP = 28;
const SKIRTING_ROWS = 2;
const PLANK = { length: 30, rows: 5 };
const PRINT_GAP = { across: 22, down: 12 };

const PAW_PRINT = `
  .p.p.
  p...p
  .ppp.
  .ppp.
`;

export function drawStudioBackdrop(width: number, isDark: boolean): PixelImage {
  const { wall, print, skirting, floor, seam } = isDark ? DARK : LIGHT;
  const image = createImage(width, ROWS);

  rect(image, 0, 0, width, FLOOR_TOP, wall);
  const paw = fromGrid(PAW_PRINT, { p: print });
  for (let x = 3; x < width; x += PRINT_GAP.across) {
    stamp(image, paw, x, 4);
    stamp(image, paw, x + PRINT_GAP.across / 2, 4 + PRINT_GAP.down);
  }
  rect(image, 0, FLOOR_TOP - SKIRTING_ROWS, width, SKIRTING_ROWS, skirting);

  for (let y = FLOOR_TOP; y < ROWS; y += PLANK.rows) {
    rect(image, 0, y, width, PLANK.rows, floor);
    rect(image, 0, y, width, 1, seam);
    const stagger = y === FLOOR_TOP ? 20 : 5;
    for (let x = stagger; x < width; x += PLANK.length)
      rect(image, x, y, 1, PLANK.rows, seam);
  }
  return image;
}
