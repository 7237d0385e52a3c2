// Seats made for people and taken by cats.

import { PALETTE } from '../../../pixels/palette';
import {
  GREEN,
  HONEY,
  INDIGO,
  MINT,
  ORANGE,
  WALNUT,
} from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, dots, oval, path } from '../painting/shape';
import { DAISY } from './ornaments';
import { gingham } from './parts';

const { amber, cream, leaf, rose, teal } = PALETTE;

const LACE = `
  eeeeeeeeeeeeee
  edeedeeeedeede
  eeeeeeddeeeeee
  .e.eedeedee.e.
  ...eeeddeee...
  ....e.ee.e....
  ......ee......
`;

function throwPillow(paint: Painter, x: number, y: number): void {
  const corners = dots('0,0 13,0 0,13 13,13').moved(x, y);
  const pillow = oval(x, y, 14, 14, 3.5).plus(corners);
  paint.darken(pillow.moved(1, 2));
  paint.solid(pillow, HONEY, 2);
  paint.grid(x + 4, y + 3, DAISY);
  paint.fill(box(x + 6, y + 5, 2, 2), rose[2]);
}

export const sofa: Drawing = {
  height: 51,
  draw(paint) {
    paint.shadow(box(2, 34, 66, 18, 4));
    for (const x of [4, 57]) paint.solid(box(x, 46, 3, 4), WALNUT);
    paint.solid(box(3, 2, 58, 30, 5), INDIGO);
    paint.solid(box(2, 36, 60, 10, 2), INDIGO, 2);
    for (const x of [7, 33]) {
      paint.solid(box(x, 5, 24, 20, 3), INDIGO, 2);
      paint.fill(dots('8,12 15,12').moved(x, 0), teal[1]);
      paint.fill(dots('8,13 15,13').moved(x, 0), teal[3]);
      paint.solid(box(x, 25, 25, 15, 2), MINT, 4);
      paint.fill(box(x + 1, 35, 22, 1), teal[4]);
      paint.fill(box(x + 1, 25, 23, 2), teal[2]);
    }
    for (const x of [1, 56]) {
      paint.solid(box(x, 18, 7, 28, 3), INDIGO, 2);
      paint.face(box(x, 18, 7, 17, 3), MINT);
      paint.fill(box(x + 1, 35, 5, 1), teal[1]);
    }
    paint.darken(box(9, 26, 2, 10));
    const cloth = box(36, 1, 16, 16, 1);
    paint.darken(cloth.moved(2, 2));
    paint.fill(cloth.grown(), cream[0]);
    gingham(paint, cloth, rose[4], rose[3]);
    paint.fill(
      box(36, 18, 16, 1).where(x => x % 2 === 0),
      cream[3]
    );
    throwPillow(paint, 41, 15);
  },
};

export const armchair: Drawing = {
  height: 52,
  draw(paint) {
    paint.shadow(box(3, 36, 48, 17, 4));
    for (const x of [6, 39]) paint.solid(box(x, 47, 3, 4), WALNUT);
    paint.solid(oval(6, 1, 36, 40, 3), GREEN);
    paint.solid(
      oval(10, 5, 28, 28, 3.2),
      [leaf[1], leaf[1], leaf[2], leaf[3]],
      2
    );
    const buttons = dots('16,13 24,13 31,13 20,19 28,19');
    paint.fill(buttons, leaf[0]);
    paint.fill(buttons.moved(0, 1), leaf[3]);
    paint.grid(17, 1, LACE);
    paint.solid(box(4, 37, 40, 10, 2), GREEN, 2);
    paint.fill(
      box(11, 44, 27, 1).where(x => x % 3 === 0),
      amber[3]
    );
    const cushion = box(10, 26, 28, 15, 2);
    paint.solid(cushion, [leaf[0], cream[1], cream[3], cream[2]], 4);
    paint.fill(box(12, 36, 24, 1), cream[4]);
    paint.fill(dots('15,29 23,29 31,29 19,33 27,33').grown(), rose[3]);
    paint.fill(dots('15,29 23,29 31,29 19,33 27,33'), amber[3]);
    for (const x of [1, 38]) {
      paint.solid(box(x + 1, 28, 7, 19, 2), GREEN, 2);
      paint.solid(box(x, 20, 9, 16, 3), GREEN, 2);
      paint.lighten(box(x + 2, 21, 4, 8, 1));
      paint.fill(box(x + 4, 31, 1, 1), amber[3]);
    }
  },
};

const FELT_LEAF: Sprite = {
  edge: leaf[0],
  grid: `
    .....xxxw..
    h..xxwwwwww
    hgxwvvvvwv.
    hg.wwwwvv..
  `,
};

export const beanbag: Drawing = {
  height: 32,
  draw(paint) {
    const back = oval(6, 1, 37, 26, 2.2);
    const seat = oval(2, 12, 44, 19, 2.4);
    paint.shadow(oval(5, 18, 45, 16));
    paint.solid(back.plus(seat), ORANGE, 4);
    paint.lighten(oval(10, 3, 22, 10).minus(oval(12, 6, 24, 12)));
    const dent = oval(10, 11, 28, 12);
    paint.fill(oval(7, 15, 33, 10), amber[3]);
    paint.fill(dent, amber[2]);
    paint.fill(dent.minus(dent.moved(1, -3)), amber[1]);
    for (const crease of [
      '11,16 8,13',
      '36,16 40,13',
      '18,19 16,14',
      '25,19 25,13',
      '31,18 33,14',
      '12,27 13,29',
      '34,27 33,29',
    ]) {
      paint.darken(path(crease));
    }
    paint.fill(dots('34,7 37,9 35,10 6,21 41,20 39,23'), amber[1]);
    paint.fill(path('14,5 17,4'), amber[4]);
    paint.sprite(23, -2, FELT_LEAF);
  },
};
