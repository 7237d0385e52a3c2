// Pictures, shelves and ornaments for the wall.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  GREEN,
  INDIGO,
  LINEN,
  MINT,
  ORANGE,
  PINE,
  WALNUT,
} from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, dots, oval, path } from '../painting/shape';
import { books } from './parts';

const { amber, cream, ink, leaf, rose, teal, wood } = PALETTE;

const CLOCK_CAT: Sprite = {
  edge: ink[0],
  grid: `
    .2..........2.
    .32........21.
    .3s2222222s21.
    .322222222221.
    .22on2222on21.
    .22o02222o021.
    .22222ss22221.
    ..2222222221..
    ..22eeeeee21..
    .22eee0eeee21.
    .2eeee0eeeee1.
    .2eeee0eeeee1.
    .2beeeq00eeb1.
    .2eeeeeeeeee1.
    .22eeeeeeed11.
    ..22eebedd11..
    ..ee222111ee..
    ......21......
    ......21......
    ......21......
    ......21......
    ......21..ee..
    ......221.21..
    .......2221...
  `,
};

const PORTRAIT = `
  ...nooon...
  ..n.....n..
  ...nnnnn...
  .e.......e.
  .ee.....ee.
  .eseeeeese.
  .eeeeeeeee.
  eeaeeeeeaee
  eaeaeeeaead
  eseeereeesd
  .eeeeeeedd.
  ..qqqnqqq..
  .eeeeeeedd.
`;

const CANDLE = `
  ..m..
  .mom.
  .mem.
  ..g..
  aeeda
  aeeda
  aedca
  aedca
`;

const POSY = `
  ....aea...
  ...aenea..
  .qsqaea...
  qsosqv.kok
  .qsqwvkoeo
  ..vwxv.kok
  xw.vvvwv..
  .wwvvvw...
`;

const IVY_LEAF = `
  .vvv.
  vxxwv
  vxwwv
  .vwv.
  ..v..
`;

const MOUNTAIN = `
  .........eeee.........
  ........eeee55........
  .......eeeee555.......
  ......eeCeeeB555......
  .....CeCCCeCBB5BB.....
  ....CCCCCCCCCBBBBB....
  ..CCCCCCCCCCCCBBBBBB..
  CCCCCCCCCCCCCCCBBBBBBB
`;

export const wallClock: Drawing = {
  height: 32,
  draw(paint) {
    paint.shadow(box(3, 6, 14, 17, 3).plus(box(9, 22, 3, 7)));
    paint.sprite(1, 3, CLOCK_CAT);
  },
};

export const memorialFrame: Drawing = {
  height: 32,
  draw(paint) {
    const frame = box(8, 3, 17, 22, 2);
    paint.shadow(frame.moved(2, 2).plus(box(3, 28, 30, 3)));
    paint.solid(frame, PINE);
    paint.solid(box(10, 6, 13, 16, 1), [wood[2], teal[2], teal[2], teal[2]]);
    paint.grid(11, 9, PORTRAIT);
    paint.solid(box(1, 26, 30, 2), PINE);
    paint.solid(box(2, 21, 4, 4, 1), MINT);
    paint.grid(-1, 13, POSY);
    paint.grid(27, 17, CANDLE);
  },
};

export const mountainPrint: Drawing = {
  height: 32,
  draw(paint) {
    paint.shadow(box(4, 9, 29, 22));
    paint.fill(path('9,6 15,2 16,2 22,6'), wood[1]);
    paint.solid(box(2, 7, 28, 21), WALNUT);
    paint.fill(box(4, 9, 24, 17), cream[4]);
    paint.fill(box(5, 10, 22, 15), rose[3]);
    paint.fill(box(5, 17, 22, 8).plus(box(5, 15, 22, 1)), rose[4]);
    paint.fill(oval(20, 11, 5, 5), rose[1]);
    paint.grid(5, 14, MOUNTAIN);
    paint.fill(box(5, 22, 22, 3), teal[3]);
    paint.fill(
      path('7,23 10,23')
        .plus(path('13,22 19,22'))
        .plus(path('15,24 17,24'))
        .plus(path('22,23 24,23')),
      teal[4]
    );
    paint.fill(path('6,13 11,13').plus(path('8,12 10,12')), cream[4]);
  },
};

export const fishGarland: Drawing = {
  height: 16,
  draw(paint) {
    paint.fill(path('0,0 6,3 16,5 31,5 41,3 47,0'), wood[2]);
    [CORAL, ORANGE, INDIGO, GREEN, CORAL].forEach((felt, index) => {
      const x = 3 + index * 9;
      const y = index === 0 || index === 4 ? 4 : 6;
      const fish = box(0, 0, 5, 6, 1)
        .plus(dots('2,-1 2,6 1,7 2,7 3,7 1,8 3,8'))
        .moved(x, y);
      paint.shadow(fish.moved(1, 1));
      paint.face(fish, felt);
      paint.fill(box(x + 2, y + 2, 1, 1), cream[4]);
    });
  },
};

export const wallShelf: Drawing = {
  height: 32,
  draw(paint) {
    paint.shadow(box(3, 21, 46, 3));
    for (const x of [6, 37]) paint.solid(box(x, 21, 2, 3), WALNUT);
    books(paint, 3, 17, [13, 11, 14]);
    paint.fill(path('27,8 31,3'), ink[2]);
    paint.solid(box(17, 9, 14, 8, 1), CORAL);
    paint.fill(box(19, 11, 6, 4), cream[3]);
    paint.fill(path('19,12 24,12').plus(path('19,14 24,14')), cream[1]);
    paint.fill(box(26, 11, 3, 3, 1), amber[4]);
    paint.solid(box(35, 11, 8, 6, 1), LINEN);
    paint.fill(box(35, 14, 8, 1), teal[2]);
    paint.solid(box(1, 18, 45, 2), PINE);
    paint.fill(path('43,10 45,16 45,24 44,29'), leaf[0]);
    dots('33,5 39,4 36,2 36,7 41,8 43,12 42,17 44,22 41,26').forEach((x, y) =>
      paint.grid(x, y, IVY_LEAF)
    );
  },
};
