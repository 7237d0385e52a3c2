// Sources of warmth for cold days.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  INDIGO,
  IRON,
  PINE,
  STEEL,
  WALNUT,
} from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';
import { BLOSSOM, STEAM, TANGERINE } from './ornaments';

const { amber, cream, ink, rose, teal, wood } = PALETTE;

const KETTLE: Sprite = {
  edge: amber[0],
  grid: `
    .....ffff...
    ....f....f..
    ....f.ff.f..
    o...oonnnm..
    on.oeonnnnm.
    .nnoonnnnnm.
    ..nnnnnnnmm.
    ...mmmmmmml.
  `,
};

const FLAMES = `
  ..m....m..m.
  .mnm..mnm.m.
  .mom.mnonmnm
  mnonmnoeonom
  noeonoeeeoon
  FGFFGFFGFFGF
`;

export const kotatsu: Drawing = {
  height: 42,
  draw(paint) {
    paint.shadow(box(2, 24, 66, 20, 5));
    const quilt = area('8,6 56,6 60,20 63,35 1,35 4,20')
      .plus(oval(0, 30, 18, 11))
      .plus(oval(46, 30, 18, 11))
      .plus(oval(12, 30, 40, 11, 3));
    paint.solid(quilt, CORAL, 2);
    paint.fill(
      quilt.minus(quilt.moved(0, -4)).within(quilt.moved(0, -3)),
      cream[3]
    );
    dots('6,27 16,31 23,26 30,32 37,26 44,31 55,27').forEach((x, y) =>
      paint.grid(x, y, BLOSSOM)
    );
    for (const fold of ['12,24 11,31 11,35', '51,24 52,31 52,35']) {
      paint.darken(path(fold));
      paint.lighten(path(fold).moved(1, 0));
    }
    paint.darken(box(9, 8, 51, 18, 2).within(quilt));
    paint.solid(box(7, 2, 50, 21, 2), WALNUT);
    paint.face(box(7, 2, 50, 19, 2), PINE);
    for (const grain of [
      '12,16 21,16',
      '30,6 42,6',
      '33,12 39,12',
      '44,9 52,9',
      '27,18 36,18',
    ]) {
      paint.fill(path(grain), wood[3]);
    }
    paint.darken(oval(11, 9, 17, 5));
    dots('14,0 10,3 18,3').forEach((x, y) => paint.sprite(x, y, TANGERINE));
    paint.solid(area('9,8 25,8 22,12 12,12'), INDIGO);
  },
};

export const stove: Drawing = {
  height: 42,
  draw(paint) {
    paint.shadow(oval(4, 34, 29, 10));
    paint.solid(oval(3, 35, 26, 6, 2.5), IRON, 2);
    paint.solid(box(6, 14, 20, 24, 2), [teal[0], teal[2], teal[3], teal[4]], 2);
    paint.lighten(box(8, 17, 1, 18));
    paint.darken(box(23, 17, 2, 19));
    paint.solid(box(10, 21, 12, 9), [ink[1], amber[1], amber[1], amber[0]]);
    paint.grid(10, 24, FLAMES);
    paint.solid(box(15, 33, 2, 2), STEEL);
    paint.fill(dots('10,34 12,34 19,34 21,34'), teal[0]);
    paint.fill(
      path('5,18 3,19 3,29 5,31').plus(path('26,18 28,19 28,29 26,31')),
      ink[2]
    );
    paint.solid(oval(5, 11, 22, 7, 2.5), IRON, 2);
    paint.sprite(9, 6, KETTLE);
    paint.grid(7, 1, STEAM);
  },
};

const DRYING_SOCK: Sprite = {
  edge: rose[0],
  grid: `
    ..eeed
    ..eeed
    ..srrq
    ..rrrq
    ..eeed
    ..rrrq
    ..rrrq
    .srrrd
    errrdd
    edqq..
  `,
};

export const radiator: Drawing = {
  height: 34,
  draw(paint) {
    paint.shadow(box(2, 28, 33, 8, 3));
    for (const x of [2, 26]) paint.solid(box(x, 29, 2, 4), IRON);
    for (const y of [11, 25]) paint.solid(box(2, y, 29, 2), IRON);
    for (let x = 1; x < 26; x += 6) {
      paint.solid(box(x, 3, 4, 27, 1), STEEL, 2);
      paint.fill(box(x, 3, 4, 7, 1), cream[4]);
      paint.fill(box(x + 2, 13, 1, 12), ink[4]);
    }
    paint.solid(box(32, 9, 1, 6), CORAL);
    paint.sprite(6, 3, DRYING_SOCK);
    for (const x of [6, 14, 22])
      paint.fill(path('1,-5 0,-4 0,-3 1,-2 1,-1 0,0').moved(x, 0), rose[2]);
  },
};
