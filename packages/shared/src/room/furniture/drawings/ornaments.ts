// Small motifs and knick-knacks that appear on more than one item.

import { PALETTE } from '../../../pixels/palette';
import type { Sprite } from '../painting/paletteGrid';

const { amber, rose } = PALETTE;

export const PAW_PRINT = `
  ..ss.ss..
  ..ss.ss..
  ss.....ss
  ss.sss.ss
  ..sssss..
  ..sssss..
`;

export const DAISY = `
  ..ee..
  ..ee..
  eenmee
  eemmee
  ..ee..
  ..ee..
`;

export const BLOSSOM = `
  .e.
  ene
  .e.
`;

export const STEAM = `
  ..e
  ..e
  .e.
  e..
  e..
  .e.
`;

export const TANGERINE: Sprite = {
  edge: amber[0],
  grid: `
    ..vwx.
    .nmvm.
    nommmm
    nmmmml
    mmmmll
    .llll.
  `,
};

export const DARUMA: Sprite = {
  edge: rose[0],
  grid: `
    ..rrqqq..
    .rqqqqqq.
    .qdddddq.
    rd0ddd0dq
    rsddqddsq
    qqdddddqp
    qqqqnqqqp
    qqnqnqnqp
    .qnqqqnp.
  `,
};
