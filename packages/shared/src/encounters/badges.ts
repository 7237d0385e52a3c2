// The small marks of the Collection: a friend's heart and a rarity's stars.

import { createImage, fromGrid, stamp, type PixelImage } from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import type { Rarity } from './streetCats/types';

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

const STAR = fromGrid(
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

function stars(count: number): PixelImage {
  const pitch = STAR.width + 1;
  const row = createImage(count * pitch - 1, STAR.height);
  for (let star = 0; star < count; star++) stamp(row, STAR, star * pitch, 0);
  return row;
}

export const RARITY_BADGES: Record<Rarity, PixelImage> = {
  common: stars(1),
  uncommon: stars(2),
  rare: stars(3),
};
