// Toys to bat, chase and unravel.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  GREEN,
  HONEY,
  INDIGO,
  LINEN,
  MINT,
  PINE,
  type Material,
} from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, oval, path } from '../painting/shape';
import { ball, wicker } from './parts';

const { amber, ink, rose, wood } = PALETTE;

const MOUSE: Sprite = {
  edge: ink[2],
  grid: `
    ...55.........
    ..5ss5........
    ..5ss5eeee....
    ..e55eeeeee5..
    .eeeeeeeeeee5.
    ee0eeeeeeee55.
    reeeseeee5554.
    .55555555544..
  `,
};

const WINDING_KEY: Sprite = {
  edge: amber[0],
  grid: `
    on.on
    nmnnm
    ..m..
    ..m..
  `,
};

const CAT_KNOB: Sprite = {
  edge: amber[0],
  grid: `
    o......n
    on....nm
    onnnnnnm
    nfnnnnfm
    nnnrrnnm
    .mmmmmm.
  `,
};

const FEATHERS: Sprite = {
  edge: rose[0],
  grid: `
    ...n...
    ..sen..
    .tsenn.
    .sreon.
    tsreonm
    sr.e.nm
    s..d..m
  `,
};

function yarnBall(paint: Painter, x: number, y: number, yarn: Material): void {
  paint.solid(oval(x, y, 7, 7), yarn);
  paint.fill(path('1,2 4,5').plus(path('3,1 5,3')).moved(x, y), yarn[1]);
}

export const toyMouse: Drawing = {
  height: 16,
  draw(paint) {
    paint.shadow(oval(1, 11, 17, 5));
    paint.fill(path('14,11 16,10 17,8 16,6 17,4 18,4'), rose[1]);
    paint.sprite(8, 2, WINDING_KEY);
    paint.sprite(1, 5, MOUSE);
    paint.fill(box(4, 13, 2, 2).plus(box(10, 13, 2, 2)), ink[1]);
  },
};

export const yarnBasket: Drawing = {
  height: 25,
  draw(paint) {
    paint.shadow(oval(1, 19, 19, 8));
    paint.fill(path('11,8 16,1'), wood[1]);
    paint.fill(box(16, 0, 2, 2), rose[1]);
    yarnBall(paint, 4, 4, HONEY);
    yarnBall(paint, 9, 8, MINT);
    yarnBall(paint, 0, 8, CORAL);
    wicker(paint, box(1, 14, 14, 10, 2));
    paint.solid(box(0, 14, 16, 2), PINE);
    paint.fill(path('3,13 3,17 2,20 -1,23 -3,23 -4,22'), rose[1]);
  },
};

export const featherWand: Drawing = {
  height: 34,
  draw(paint) {
    paint.shadow(oval(4, 29, 15, 6));
    const rod = path('11,27 13,19 14,12 13,6 11,3 8,1 5,1');
    paint.fill(rod.moved(1, 0), wood[0]);
    paint.fill(rod, wood[2]);
    paint.fill(path('4,2 3,4 3,8'), ink[2]);
    paint.sprite(0, 12, FEATHERS);
    ball(paint, 2, 8, HONEY);
    paint.solid(oval(4, 27, 12, 6, 2.5), MINT, 2);
    paint.solid(box(10, 25, 3, 3, 1), MINT);
  },
};

export const ballTower: Drawing = {
  height: 28,
  draw(paint) {
    paint.shadow(oval(2, 19, 33, 11));
    [INDIGO, MINT, LINEN].forEach((plastic, tier) => {
      const x = 1 + tier * 3;
      const y = 16 - tier * 6;
      const width = 30 - tier * 6;
      paint.solid(oval(x, y, width, 11 - tier, 2.3), plastic, 2);
      paint.fill(oval(x + 2, y + 1, width - 4, 7 - tier), plastic[0]);
      paint.fill(oval(x + 4, y + 1, width - 8, 5 - tier), plastic[1]);
    });
    paint.sprite(12, 1, CAT_KNOB);
    ball(paint, 5, 18, CORAL);
    ball(paint, 22, 12, HONEY);
    ball(paint, 8, 6, GREEN);
  },
};
