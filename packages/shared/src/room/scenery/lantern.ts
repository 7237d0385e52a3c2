// A paper lantern, for the tatami room and the street.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../ambience';
import { IVORY, lampColor, material } from './materials';
import type { Painter } from './painter';

const { amber, cream, rose, wood } = PALETTE;

const PAPERS = {
  red: {
    off: material(rose[0], rose[1], rose[2], rose[3]),
    on: material(rose[1], '#ee7a52', '#ff9e66', amber[4]),
  },
  white: { off: IVORY, on: material(amber[2], amber[3], amber[4], cream[4]) },
};

const LANTERN = `
  ...kkkkk...
  ..eeeeeee..
  .ebllbbbse.
  ebllllbbbse
  essbbbsssse
  ebllllbbbse
  ebllllbbbse
  essbbbsssse
  ebllllbbbse
  ebbllbbbsse
  .essssssse.
  ..eeeeeee..
  ...kkkkk...
  .....t.....
  .....t.....`;

/** Hangs from the point. */
export function paintLantern(
  paint: Painter,
  x: number,
  y: number,
  paper: keyof typeof PAPERS,
  ambience: Ambience
): void {
  const { off, on } = PAPERS[paper];
  paint.grid(x - 5, y, LANTERN, {
    e: lampColor(ambience, off.edge, on.edge),
    s: lampColor(ambience, off.shade, on.shade),
    b: lampColor(ambience, off.base, on.base),
    l: lampColor(ambience, off.light, on.light),
    k: wood[0],
    t: amber[2],
  });
}
