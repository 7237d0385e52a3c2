// Plants and goldfish.

import { PALETTE } from '../../../pixels/palette';
import { CHINA, INDIGO, IRON, IVORY, WALNUT } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';

const { amber, cream, leaf, sky, teal, wood } = PALETTE;

const GRASS = `
  .....x........
  ..x..w...x....
  ..w..w..xw..x.
  x.wx.wx.w..xw.
  w.vw.vw.w.xw..
  wx.wxvwxv.wv.x
  .w.wwvwwvxwv.w
  .wxvwvwvvwv.wv
  .vwvwuwvwwvwv.
  ..wvvuvuwvuwv.
  ..vuvuvuvuuv..
`;

const POT_FACE = `
  .0....0.
  s..00..s
`;

const LEAF_UP: Sprite = {
  edge: leaf[0],
  grid: `
    ....x....
    ...xxw...
    ..xxwww..
    ..xwvwv..
    .xxwvwwv.
    .xwwvwwv.
    xxwwvwvvv
    xwxwvwwvv
    xwwwvwvvv
    xwxwvwwvv
    .wwwvwvv.
    .wwwvvvv.
    ..wwvvv..
    ...wvv...
  `,
};

const LEAF_RIGHT: Sprite = {
  edge: leaf[0],
  grid: `
    .......xxxxx
    ....xxxxwwww
    ...xxwwwwvwv
    ..xxwwwwvwvv
    .xxwwwvvwwv.
    .xwwwvwwwvv.
    xwwwvwwvvv..
    xwwvwwvvv...
    wwvwvvvv....
    wvvvvv......
  `,
};

const LEAF_LEFT: Sprite = {
  edge: leaf[0],
  grid: `
    xxxxx.......
    xwwwxxxw....
    wwvwwwxxw...
    vwwvwwwwxw..
    .vwwvvwwwxw.
    .vvwwwvwwww.
    ..vvwwwvwwww
    ...vvvwwvwww
    ....vvvvwvww
    ......vvvvvv
  `,
};

const GOLDFISH = `
  ..ll....l
  .mnmm..lm
  m0mmmmmm.
  mmmeem.lm
  .meel...l
`;

const SMALL_GOLDFISH = `
  q..qee.
  .qeeq0e
  q..eee.
`;

const WATERWEED = `
  ..w..
  .w...
  .w..x
  ..w.x
  ..wx.
  .w.x.
  .w..x
  v.w.x
  v.wx.
  .vw..
`;

export const catGrass: Drawing = {
  height: 22,
  draw(paint) {
    paint.shadow(oval(2, 17, 17, 6));
    paint.grid(1, 1, GRASS);
    paint.solid(
      box(2, 12, 12, 8, 2)
        .plus(area('2,9 6,13 2,15'))
        .plus(area('14,9 10,13 14,15')),
      IVORY
    );
    paint.grid(4, 15, POT_FACE);
  },
};

export const leafyPlant: Drawing = {
  height: 62,
  draw(paint) {
    paint.shadow(oval(6, 55, 26, 9));
    const pot = oval(6, 42, 20, 19, 3);
    paint.solid(pot, CHINA, 2);
    paint.fill(
      pot.where(
        (x, y) =>
          y === 49 || y === 57 || Math.abs(y - 53) === Math.abs((x % 4) - 2)
      ),
      teal[1]
    );
    paint.solid(oval(5, 40, 22, 7), CHINA);
    paint.fill(oval(8, 41, 16, 4), wood[0]);
    for (const stem of [
      '16,43 16,14',
      '15,43 14,28 11,21',
      '17,43 18,27 21,19',
      '15,43 13,38 10,35',
      '17,43 19,38 22,35',
    ]) {
      paint.fill(path(stem), leaf[0]);
    }
    paint.sprite(12, 1, LEAF_UP);
    paint.sprite(0, 12, LEAF_LEFT);
    paint.sprite(20, 11, LEAF_RIGHT);
    paint.sprite(-1, 26, LEAF_LEFT);
    paint.sprite(21, 26, LEAF_RIGHT);
    paint.sprite(13, 20, LEAF_UP);
  },
};

export const fishTank: Drawing = {
  height: 38,
  draw(paint) {
    paint.shadow(box(2, 30, 33, 10, 2));
    for (const x of [2, 27]) paint.solid(box(x, 33, 3, 4), WALNUT);
    paint.solid(box(1, 27, 30, 7), WALNUT);
    paint.fill(box(14, 30, 4, 1), amber[3]);
    paint.solid(box(1, 3, 30, 24, 1), [teal[0], teal[3], sky[0], sky[1]]);
    paint.fill(box(2, 4, 28, 4), sky[1]);
    paint.fill(
      box(2, 8, 28, 1).where(x => x % 6 < 4),
      cream[4]
    );
    const gravel = box(1, 24, 30, 3).plus(oval(14, 22, 16, 4));
    paint.fill(gravel, cream[2]);
    paint.fill(
      gravel.where((x, y) => (x + y * 3) % 5 === 0),
      cream[0]
    );
    paint.grid(2, 14, WATERWEED);
    paint.grid(25, 13, WATERWEED);
    paint.face(oval(19, 21, 6, 4), IRON);
    paint.grid(14, 11, GOLDFISH);
    paint.grid(8, 18, SMALL_GOLDFISH);
    paint.fill(dots('12,12 11,10 17,18').plus(path('3,12 5,10')), cream[4]);
    paint.solid(box(1, -1, 30, 7, 1), INDIGO);
    paint.fill(box(3, 0, 26, 3), sky[0]);
    paint.fill(path('6,1 10,1').plus(path('19,2 24,2')), sky[1]);
  },
};
