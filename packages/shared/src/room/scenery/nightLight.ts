// A cat-shaped night light on the wainscot, so that a room with no lamp
// still has a warm corner.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../ambience';
import { FLOOR_TOP } from '../geometry';
import type { Pool } from './lightMap';
import { lampColor } from './materials';
import type { Painter } from './painter';

const { amber, cream, rose, wood } = PALETTE;

const LEFT = 104;
const TOP = 72;

const NIGHT_LIGHT = `
  .ee.....ee.
  .ewe...ewe.
  .ewweeewwe.
  ewwwwwwwwwe
  ewwkwwwkwwe
  ewwkwwwkwwe
  ewpwwkwwpwe
  .essssssse.
  ..eeeeeee..`;

/** Returns its pools on the wall and the floor. */
export function paintNightLight(paint: Painter, ambience: Ambience): Pool[] {
  paint.grid(LEFT, TOP, NIGHT_LIGHT, {
    e: lampColor(ambience, cream[0], amber[2]),
    w: lampColor(ambience, cream[3], cream[4]),
    s: lampColor(ambience, cream[2]),
    p: lampColor(ambience, rose[3], rose[3]),
    k: wood[2],
  });
  const x = LEFT + 5.5;
  return [
    { x, y: TOP + 5, radiusX: 26, radiusY: 24, bottom: FLOOR_TOP, strength: 2 },
    { x, y: FLOOR_TOP + 3, radiusX: 32, radiusY: 19, top: FLOOR_TOP },
  ];
}
