// Tables, with room for a cat and a clear corner for the thing it pushes off.

import { PALETTE } from '../../../pixels/palette';
import { MINT, OAK, PINE, WALNUT } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, oval, path } from '../painting/shape';
import { STEAM } from './ornaments';

const { amber, leaf, wood } = PALETTE;

const TEAPOT: Sprite = {
  edge: leaf[0],
  grid: `
    .....x......
    ...vvvvv....
    x.xxxwwww.ww
    wwxewwwwwv.v
    .wxwwwwwvv.v
    ..wwwwwvvvv.
    ...vvvvv....
  `,
};

const DESK_LAMP: Sprite = {
  edge: wood[0],
  grid: `
    .....srr....
    ....srrrrq..
    ...4rrrrrrq.
    ..4.rrrrqqqq
    .4..rrqqMM..
    4....qMeM...
    .4..........
    ..4.........
    ...4........
    ...4........
    .srrrq......
    rrrqqqq.....
  `,
};

const OPEN_BOOK = `
  .eeeee.eeeee.
  eeeeeecddddde
  e4444ecd444de
  eeeeeecddddde
  e444eecd44dde
  qqqqqqpqqqqqq
`;

export const teaTable: Drawing = {
  height: 34,
  draw(paint) {
    paint.shadow(oval(2, 17, 49, 18));
    for (const x of [7, 37]) paint.solid(box(x, 23, 4, 9), WALNUT);
    const top = oval(1, 3, 46, 22, 2.4);
    paint.solid(top.plus(top.moved(0, 3)), WALNUT);
    paint.face(top, PINE);
    for (const grain of [
      '7,17 13,17',
      '18,21 30,21',
      '33,12 40,12',
      '21,6 29,6',
      '20,14 27,14',
    ]) {
      paint.fill(path(grain), wood[3]);
    }
    paint.darken(oval(8, 9, 12, 4));
    paint.sprite(6, 4, TEAPOT);
    paint.grid(5, -2, STEAM);
  },
};

export const writingDesk: Drawing = {
  height: 42,
  draw(paint) {
    paint.shadow(box(2, 34, 49, 10, 3));
    paint.solid(box(3, 22, 3, 19), OAK);
    paint.solid(box(3, 22, 28, 5), OAK);
    paint.solid(box(30, 22, 16, 19), OAK);
    for (const y of [24, 30, 36]) {
      paint.solid(box(32, y, 12, 4), MINT);
      paint.fill(box(37, y + 1, 2, 2), amber[4]);
    }
    paint.fill(box(16, 24, 3, 1), amber[4]);
    paint.solid(box(1, 10, 46, 12, 1), PINE, 2);
    paint.darken(box(19, 13, 13, 6).plus(oval(3, 12, 9, 4)));
    paint.grid(18, 12, OPEN_BOOK);
    paint.sprite(2, 2, DESK_LAMP);
  },
};
