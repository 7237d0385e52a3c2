// Soft things to sleep on and knead.

import { PALETTE } from '../../../pixels/palette';
import { CORAL, HONEY, INDIGO, LINEN, MINT, PINE } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';
import { BLOSSOM, PAW_PRINT } from './ornaments';
import { gingham, wicker } from './parts';

const { amber, cream, rose, straw, teal, wood } = PALETTE;

const BED_EAR = `
  ....pp....
  ...pssp...
  ..psttrp..
  .pstttrrp.
  .psttttrp.
  psrttttrrp
`;

const BOW: Sprite = {
  edge: rose[0],
  grid: `
    sr...sr
    srrqrrq
    rq.q.qq
    ..r.r..
    .rq.qq.
  `,
};

const BUTTER: Sprite = {
  edge: amber[1],
  grid: `
    .MMMMMo
    MMeMMon
    oooooon
    nnnnnn.
  `,
};

const HEART = `
  rr.rr
  rrrrq
  .rrq.
  ..q..
`;

export const catBed: Drawing = {
  height: 30,
  draw(paint) {
    paint.shadow(oval(5, 13, 43, 19));
    paint.grid(7, 1, BED_EAR);
    paint.grid(31, 1, BED_EAR);
    paint.solid(oval(3, 5, 42, 24, 2.3), CORAL, 3);
    const hollow = oval(7, 8, 34, 15, 2.7);
    paint.fill(hollow.moved(0, 1), rose[3]);
    paint.fill(hollow, rose[1]);
    paint.fill(oval(8, 11, 32, 12, 2.5), rose[0]);
    paint.face(oval(9, 12, 30, 11, 2.5), LINEN, 2);
    paint.grid(20, 14, PAW_PRINT);
    const stitches = dots('6,21 11,24 17,25 23,25 29,25 35,24 40,21');
    paint.fill(stitches.plus(stitches.moved(1, 0)), cream[3]);
  },
};

export const wickerBasket: Drawing = {
  height: 30,
  draw(paint) {
    paint.shadow(oval(6, 14, 42, 18));
    wicker(paint, oval(4, 6, 40, 23, 3));
    const rim = oval(3, 1, 42, 21, 2.5);
    paint.solid(rim, PINE);
    paint.darken(rim.where((x, y) => (x + y) % 4 === 0));
    paint.fill(oval(7, 4, 34, 15, 2.7), wood[1]);
    const cushion = oval(8, 7, 32, 12, 2.6);
    gingham(paint, cushion, teal[4], teal[3]);
    paint.darken(cushion.minus(cushion.moved(1, 2)));
    paint.sprite(21, 22, BOW);
  },
};

export const floorCushion: Drawing = {
  height: 22,
  draw(paint) {
    // Stuffing rounds the sides, and the sewn corners stay pointed.
    const cushion = oval(1, 1, 30, 19, 3).plus(box(2, 2, 28, 17));
    paint.shadow(cushion.grown().moved(2, 2));
    paint.solid(cushion, INDIGO, 4);
    paint.lighten(oval(4, 3, 22, 11, 3).minus(oval(6, 4, 24, 12, 3)));
    paint.darken(path('12,6 19,10').plus(path('12,10 19,6')));
    paint.face(box(15, 7, 2, 2), HONEY);
    dots('6,6 23,4 24,10 8,11').forEach((x, y) => paint.grid(x, y, BLOSSOM));
    paint.fill(path('3,17 8,17 9,18 22,18 23,17 28,17'), teal[2]);
    const tassels = dots('2,2 1,1 29,2 30,1 2,18 1,19 1,20 29,18 30,19 30,20');
    paint.fill(tassels.grown(), amber[0]);
    paint.fill(tassels, amber[3]);
  },
};

export const toastCushion: Drawing = {
  height: 28,
  draw(paint) {
    const slice = oval(4, 1, 22, 11)
      .plus(oval(22, 1, 22, 11))
      .plus(box(7, 4, 34, 19, 2));
    paint.shadow(slice.grown().moved(2, 6));
    paint.solid(slice.plus(slice.moved(0, 4)), [
      wood[1],
      amber[0],
      amber[1],
      amber[2],
    ]);
    paint.fill(slice, amber[2]);
    const crumb = oval(6, 2, 19, 9)
      .plus(oval(23, 2, 19, 9))
      .plus(box(9, 5, 30, 16, 2));
    paint.face(crumb, LINEN);
    paint.fill(oval(13, 6, 22, 12, 2.6), straw[4]);
    paint.fill(
      dots('10,6 11,6 12,17 13,17 35,5 36,5 35,16 31,18 11,12'),
      cream[1]
    );
    paint.fill(oval(18, 10, 13, 6), amber[3]);
    paint.sprite(21, 8, BUTTER);
  },
};

export const futon: Drawing = {
  height: 32,
  draw(paint) {
    paint.shadow(box(2, 8, 64, 26, 3));
    paint.solid(box(1, 5, 61, 26, 3), LINEN, 4);
    paint.fill(path('3,28 20,28'), cream[1]);
    paint.darken(box(5, 9, 12, 17, 3));
    const pillow = oval(4, 7, 11, 17, 4);
    paint.solid(pillow, HONEY, 2);
    paint.lighten(pillow.where((_, y) => y === 10 || y === 19));
    const quilt = box(20, 2, 43, 27, 3);
    paint.solid(quilt, [teal[0], teal[2], teal[3], teal[4]], 4);
    paint.lighten(
      box(26, 3, 36, 22).where(
        (x, y) => (x + y) % 12 === 0 || (x - y) % 12 === 0
      )
    );
    dots('35,11 47,11 29,5 41,5 53,5 29,17 41,17 53,17 59,11').forEach((x, y) =>
      paint.grid(x, y, BLOSSOM)
    );
    paint.darken(box(26, 2, 2, 27));
    paint.solid(box(19, 2, 6, 27, 2), LINEN, 4);
  },
};

const ROLLED_END = `
  ..BBB..
  .BEEEB.
  BEBBBEB
  BEBEBEB
  BEBEEEB
  EEBBBB.
  EEEEE..
`;

export const knittedBlanket: Drawing = {
  height: 24,
  draw(paint) {
    const blanket = area(
      '3,2 12,1 20,2 29,1 30,10 32,20 22,21 12,19 0,20 2,11'
    );
    paint.shadow(blanket.grown().moved(1, 2));
    const fringe = blanket.moved(0, 3).where(x => x % 2 === 0);
    paint.fill(fringe, cream[4]);
    paint.solid(blanket, MINT);
    const zigzag = (x: number) => Math.abs((x % 4) - 2);
    paint.fill(
      blanket.where((x, y) => y === 3 + zigzag(x) || y === 17 - zigzag(x)),
      cream[4]
    );
    paint.fill(box(0, 7, 32, 7).within(blanket), cream[3]);
    for (const x of [4, 11, 18]) paint.grid(x, 9, HEART);
    const roll = box(25, 0, 7, 21, 2);
    paint.darken(roll.moved(-2, 0));
    paint.solid(roll, MINT);
    paint.face(box(25, 5, 7, 6), LINEN);
    paint.fill(box(27, 7, 3, 2), rose[2]);
    paint.grid(25, 14, ROLLED_END);
  },
};
