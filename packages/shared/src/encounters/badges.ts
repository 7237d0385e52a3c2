// The small marks of the Collection: a friend's heart and a rarity's star.

import { fromGrid } from '../pixels/image';
import { PALETTE } from '../pixels/palette';

const { amber, rose } = PALETTE;

export const HEART_BADGE = fromGrid(
  `
  .eee.eee.
  ewrrerrre
  errrrrrre
  errrrrrse
  .errrrse.
  ..errse..
  ...ese...
  ....e....`,
  { e: rose[0], s: rose[1], r: rose[2], w: rose[4] }
);

export const STAR_BADGE = fromGrid(
  `
  ....e....
  ...ewe...
  eeeeweeee
  ewwwyyyoe
  .eyyyyoe.
  .eyyoyoe.
  eyoeeeooe
  eee...eee`,
  { e: amber[1], o: amber[2], y: amber[3], w: amber[4] }
);
