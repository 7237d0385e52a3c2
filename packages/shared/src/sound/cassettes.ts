// Each tape's cassette, with reels that turn, and the player that they go in.

import {
  createImage,
  stamp,
  type Clip,
  type PixelImage,
} from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { box, dot, rect, roundedRect } from '../pixels/shapes';
import {
  paletteGrid,
  spriteImage,
} from '../room/furniture/painting/paletteGrid';
import type { TapeId } from './catalog';

const { ink, cream, amber, rose, leaf, teal, night } = PALETTE;

interface Design {
  /** The shell's edge, body and highlight. */
  shell: readonly [string, string, string];
  /** Printed three times along the label. */
  motif: string;
}

const DESIGNS: Record<TapeId, Design> = {
  rain: {
    shell: [night[0], ink[3], ink[4]],
    motif: `
      ...C...
      ...C...
      ..CFC..
      .CFFFC.
      .CGFFC.
      .CFFFC.
      ..CCC..`,
  },
  waves: {
    shell: [teal[0], teal[2], teal[3]],
    motif: `
      ...BBB...
      ..BDDEB..
      .BDCB.B..
      .BDCB....
      BDCCCB..B
      DCCCCCBBD
      CCCCCCCCC`,
  },
  fireplace: {
    shell: [rose[0], rose[1], rose[2]],
    motif: `
      ...l...
      ..ll...
      ..lml.l
      .lmmlll
      lmmomml
      lmoooml
      .llool.`,
  },
  purring: {
    shell: [amber[0], amber[2], amber[3]],
    motif: `
      ..r.r..
      ..r.r..
      r.....r
      r.rrr.r
      .rrsrr.
      .rrrrr.
      ..r.r..`,
  },
  fan: {
    shell: [leaf[0], leaf[2], leaf[3]],
    motif: `
      ..ww...
      ..ww...
      ...w.ww
      wwwuwww
      ww.w...
      ...ww..
      ...ww..`,
  },
};

const REEL_TURNS = [
  `
  .ece.
  ee0ee
  c000c
  ee0ee
  .ece.`,
  `
  .eee.
  e0e0e
  ee0ee
  e0e0e
  .eee.`,
];

export const TAPE_PLAYER = spriteImage({
  edge: rose[0],
  grid: `
    .....55555555555555.....
    .....4............4.....
    .....4..oo.ee.ee..4.....
    .ssssssssssssssssssssss.
    srrrrrrrrrrrrrrrrrrrrrrq
    rrr222rrddddddddrr222rrq
    rr21312rd000000dr21312rq
    rr23432rd0e11e0dr23432rq
    rr21312rd000000dr21312rq
    rrr222rrccccccccrr222rrq
    rrrrrrrrrrrrrrrrrrrrrrrq
    .qqqqqqqqqqqqqqqqqqqqqq.`,
});

function drawCassette(
  { shell: [edge, body, highlight], motif }: Design,
  reel: string
): PixelImage {
  const image = createImage(39, 26);
  box(image, 0, 0, 39, 26, body, edge, 2);
  rect(image, 2, 1, 35, 1, highlight);
  roundedRect(image, 3, 3, 33, 17, cream[4]);
  rect(image, 3, 14, 33, 3, highlight);
  const print = paletteGrid(motif);
  for (const x of [10, 19, 28])
    stamp(image, print, x - (print.width - 1) / 2, 4);
  roundedRect(image, 8, 12, 23, 7, ink[0], 2);
  rect(image, 16, 14, 7, 3, ink[2]);
  for (const x of [9, 25]) stamp(image, paletteGrid(reel), x, 13);
  box(image, 9, 21, 21, 5, highlight, edge, 1);
  for (const x of [13, 25]) dot(image, x, 23, edge);
  for (const x of [3, 35]) dot(image, x, 22, edge);
  return image;
}

/** Every call draws anew, so keep the clip. */
export function cassetteClip(id: TapeId): Clip {
  return {
    frames: REEL_TURNS.map(reel => drawCassette(DESIGNS[id], reel)),
    frameMs: 260,
    loops: true,
  };
}
