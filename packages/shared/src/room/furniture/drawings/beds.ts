// Soft things to sleep on and knead.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  GREEN,
  HONEY,
  INDIGO,
  LINEN,
  MINT,
  PINE,
} from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, dots, oval, path } from '../painting/shape';
import { BLOSSOM, PAW_PRINT } from './ornaments';
import { gingham, wicker } from './parts';

const { amber, cream, leaf, rose, straw, teal, wood } = PALETTE;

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

const TASSEL: Sprite = {
  edge: amber[0],
  grid: `
    on
    nm
  `,
};

const HEART = `
  rr.rr
  rrrrq
  .rrq.
  ..q..
`;

const bedRing = () => oval(3, 5, 42, 24, 2.3);
const bedHollow = () => oval(7, 8, 34, 15, 2.7);

export const catBed: Drawing = {
  height: 30,
  draw(paint) {
    paint.shadow(oval(5, 13, 43, 19));
    paint.grid(7, 1, BED_EAR);
    paint.grid(31, 1, BED_EAR);
    paint.solid(bedRing(), CORAL, 3);
    paint.fill(bedHollow().moved(0, 1), rose[3]);
    paint.fill(bedHollow(), rose[1]);
    paint.fill(oval(8, 11, 32, 12, 2.5), rose[0]);
    paint.face(oval(9, 12, 30, 11, 2.5), LINEN, 2);
    paint.grid(21, 14, PAW_PRINT);
    const stitches = dots('6,21 11,24 17,25 23,25 29,25 35,24 40,21');
    paint.fill(stitches.plus(stitches.moved(1, 0)), cream[3]);
  },
  front: () => box(0, 21, 48, 9).minus(bedHollow()),
};

const basketHollow = () => oval(7, 4, 34, 15, 2.7);

export const wickerBasket: Drawing = {
  height: 30,
  draw(paint) {
    paint.shadow(oval(6, 14, 42, 18));
    wicker(paint, oval(4, 6, 40, 23, 3));
    const rim = oval(3, 1, 42, 21, 2.5);
    paint.solid(rim, PINE);
    paint.darken(rim.where((x, y) => (x + y) % 4 === 0));
    paint.fill(basketHollow(), wood[1]);
    const cushion = oval(8, 7, 32, 12, 2.6);
    gingham(paint, cushion, teal[4], teal[3]);
    paint.darken(cushion.minus(cushion.moved(1, 2)));
    paint.sprite(21, 22, BOW);
  },
  front: () => box(0, 17, 48, 13).minus(basketHollow()),
};

export const floorCushion: Drawing = {
  height: 21,
  draw(paint) {
    const cushion = oval(2, 2, 28, 17, 5);
    paint.shadow(cushion.grown().moved(2, 2));
    for (const x of [1, 29]) {
      for (const y of [1, 17]) paint.sprite(x, y, TASSEL);
    }
    paint.solid(cushion, GREEN, 3);
    paint.fill(
      oval(5, 4, 22, 11, 5).where(
        (x, y) => y % 3 === 2 && (x + y * 2) % 4 === 0
      ),
      leaf[3]
    );
    paint.fill(oval(10, 5, 12, 8), leaf[2]);
    paint.fill(path('12,7 19,10').plus(path('12,10 19,7')), leaf[1]);
    paint.face(box(15, 8, 2, 2), HONEY);
    paint.fill(path('5,17 26,17'), leaf[2]);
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
    paint.solid(pillow, MINT, 2);
    paint.lighten(pillow.where((_, y) => y === 10 || y === 19));
    const quilt = box(20, 2, 43, 27, 3);
    paint.solid(quilt, CORAL, 4);
    paint.lighten(
      box(26, 3, 36, 22).where(
        (x, y) => (x + y) % 12 === 0 || (x - y) % 12 === 0
      )
    );
    dots('35,5 47,5 29,11 41,11 53,11 35,17 47,17 59,17 59,5').forEach((x, y) =>
      paint.grid(x, y, BLOSSOM)
    );
    paint.darken(box(26, 2, 2, 27));
    paint.solid(box(19, 2, 6, 27, 2), LINEN, 4);
  },
};

export const knittedBlanket: Drawing = {
  height: 22,
  draw(paint) {
    paint.shadow(box(2, 8, 33, 16, 3));
    paint.solid(box(1, 8, 30, 13, 2), INDIGO);
    const top = box(1, 2, 30, 15, 3);
    paint.solid(top, [teal[0], teal[2], teal[3], teal[4]], 2);
    const zigzag = (x: number) => Math.abs((x % 4) - 2);
    paint.fill(
      top.where((x, y) => y === 3 + zigzag(x) || y === 14 - zigzag(x)),
      cream[4]
    );
    paint.fill(box(1, 6, 30, 6), cream[3]);
    for (const x of [3, 10, 17, 24]) paint.grid(x, 7, HEART);
    paint.fill(
      box(4, 17, 25, 3).where(x => x % 2 === 0),
      cream[3]
    );
  },
};
