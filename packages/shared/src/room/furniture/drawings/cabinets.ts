// Shelves, chests and benches, with their tops left clear for cats.

import { PALETTE } from '../../../pixels/palette';
import {
  CHINA,
  CORAL,
  HONEY,
  INDIGO,
  IVORY,
  LINEN,
  MINT,
  OAK,
  PINE,
  WALNUT,
} from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';
import { books, cubby, gingham, wicker } from './parts';

const { cream, leaf, sky, teal, wood } = PALETTE;

const LUCKY_CAT: Sprite = {
  edge: wood[0],
  grid: `
    e...e...
    se.es.ee
    eeeee.es
    0ee0e.ed
    eseeeeed
    qqnqqed.
    eonneed.
    ennmedd.
    .e..dd..
  `,
};

const RICE_COOKER: Sprite = {
  edge: leaf[0],
  grid: `
    .....111.....
    ...ee555444..
    ..ee55555444.
    .uuuuuuuuuuuu
    1xxwwwwwwwwv1
    1xwwwwwwwwwv1
    .xwwweeewwwv.
    .wwwweqewwvv.
    ..vvvvvvvvv..
    ..11.....11..
  `,
};

const KOKESHI: Sprite = {
  edge: wood[0],
  grid: `
    .111.
    12111
    1ddd1
    d0d0d
    .dsd.
    .qqq.
    .rnq.
    .rqq.
    .ddc.
    .qqp.
  `,
};

const BRASS_PULL = `
  fonnf
  .fff.
`;

function drawer(
  paint: Painter,
  x: number,
  y: number,
  width: number,
  height: number
): void {
  paint.solid(box(x, y, width, height), [wood[0], wood[2], wood[3], wood[4]]);
  paint.grid(
    x + Math.floor((width - 5) / 2),
    y + Math.floor((height - 2) / 2),
    BRASS_PULL
  );
}

function paperDoor(
  paint: Painter,
  left: number,
  top: number,
  width: number,
  height: number
): void {
  const door = box(left, top, width, height);
  paint.solid(door, [wood[0], cream[2], cream[3], cream[3]]);
  paint.fill(
    door.where((x, y) => (x - left) % 4 === 3 || (y - top) % 4 === 3),
    cream[1]
  );
}

export const bookcase: Drawing = {
  height: 54,
  draw(paint) {
    paint.shadow(box(3, 42, 48, 14, 2));
    paint.solid(box(2, 9, 44, 44), OAK, 2);
    paint.solid(box(1, 1, 46, 10, 1), PINE, 2);
    paint.fill(
      path('6,4 17,4').plus(path('24,6 33,6')).plus(path('36,3 41,3')),
      wood[3]
    );
    for (const y of [13, 26, 39]) cubby(paint, box(4, y, 40, 11));
    books(paint, 5, 24, [9, 8, 9, 7, 9, 8]);
    paint.sprite(32, 15, LUCKY_CAT);
    books(paint, 23, 37, [8, 9, 7, 9, 9, 8]);
    paint.solid(box(6, 35, 12, 2), CORAL);
    paint.solid(box(8, 32, 10, 2), INDIGO);
    paint.fill(path('8,35 17,35').plus(path('10,32 17,32')), cream[3]);
    books(paint, 5, 50, [9, 9, 8, 9]);
    wicker(paint, box(25, 42, 16, 8));
    paint.solid(box(31, 44, 4, 2), IVORY);
    for (const y of [24, 37, 50]) paint.fill(box(3, y, 42, 1), wood[4]);
  },
};

export const stepChest: Drawing = {
  height: 55,
  draw(paint) {
    paint.shadow(box(3, 44, 64, 13, 2));
    paint.solid(
      box(1, 36, 62, 18)
        .plus(box(21, 21, 42, 18))
        .plus(box(36, 6, 27, 18)),
      WALNUT
    );
    for (const tread of [
      box(1, 31, 19, 8),
      box(21, 16, 14, 8),
      box(36, 1, 27, 8),
    ]) {
      paint.solid(tread, [wood[0], wood[3], wood[4], cream[2]]);
    }
    paint.fill(
      path('4,34 11,34').plus(path('41,4 50,4')).plus(path('52,6 58,6')),
      wood[3]
    );
    drawer(paint, 39, 12, 21, 4);
    drawer(paint, 39, 18, 21, 5);
    drawer(paint, 24, 27, 11, 11);
    drawer(paint, 4, 42, 15, 9);
    drawer(paint, 22, 42, 13, 9);
    paperDoor(paint, 38, 27, 11, 23);
    paperDoor(paint, 50, 27, 11, 23);
    paint.fill(dots('47,37 47,38 51,37 51,38'), wood[0]);
    paint.sprite(28, 10, KOKESHI);
  },
};

export const windowBench: Drawing = {
  height: 42,
  draw(paint) {
    paint.shadow(box(3, 30, 64, 14, 2));
    for (let x = 8; x < 58; x += 9) paint.solid(box(x, 5, 3, 10), LINEN);
    paint.solid(box(2, 2, 60, 3), IVORY);
    for (const x of [1, 60]) paint.solid(box(x, 1, 3, 24), IVORY);
    paint.solid(box(1, 22, 62, 19), IVORY);
    for (const x of [4, 24, 43]) cubby(paint, box(x, 28, 17, 10));
    wicker(paint, box(6, 31, 13, 6));
    wicker(paint, box(45, 31, 13, 6));
    paint.fill(box(10, 32, 5, 2).plus(box(49, 32, 5, 2)), wood[0]);
    books(paint, 25, 37, [7, 6, 7, 7]);
    paint.darken(box(1, 26, 62, 1));
    for (const x of [3, 33]) {
      const cushion = box(x, 13, 28, 12, 1);
      paint.fill(cushion.grown(), teal[1]);
      gingham(paint, cushion, sky[1], sky[0]);
      paint.face(box(x, 22, 28, 3), MINT);
    }
  },
};

export const cupboard: Drawing = {
  height: 36,
  draw(paint) {
    paint.shadow(box(3, 26, 64, 12, 2));
    for (const x of [4, 57]) paint.solid(box(x, 33, 3, 2), WALNUT);
    paint.solid(box(2, 16, 60, 17), WALNUT);
    paint.solid(box(1, 7, 62, 9), [wood[0], wood[3], wood[4], cream[2]]);
    paint.fill(path('26,10 37,10').plus(path('40,13 48,13')), wood[3]);
    paperDoor(paint, 5, 19, 15, 11);
    paperDoor(paint, 44, 19, 15, 11);
    cubby(paint, box(22, 18, 20, 13));
    for (const y of [27, 24]) {
      paint.solid(area('0,0 8,0 6,3 2,3').moved(24, y), CHINA);
    }
    paint.solid(box(35, 24, 5, 6, 1), CORAL);
    paint.solid(box(36, 22, 3, 1), HONEY);
    paint.fill(box(36, 26, 3, 2), cream[3]);
    paint.darken(oval(6, 10, 16, 5));
    paint.sprite(4, 3, RICE_COOKER);
  },
};
