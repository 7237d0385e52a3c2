// An angel cat's halo, edged in amber so that it shows against pale walls.

import { fromGrid } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';

const { amber, cream } = PALETTE;

export const HALO = fromGrid(
  `
    ..oyWWyyo..
    oyy.....ygo
    ogy.....ggo
    ..ogggggo..
  `,
  { o: amber[2], g: amber[3], y: amber[4], W: cream[4] }
);
