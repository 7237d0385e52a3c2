// Toys to bat, chase and unravel.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  HONEY,
  INDIGO,
  MINT,
  PINE,
  PINK,
  type Material,
} from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { box, oval, path } from '../painting/shape';
import { BLOSSOM } from './ornaments';
import { ball, wicker } from './parts';

const { amber, cream, ink, rose, teal, wood } = PALETTE;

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
    on...on
    onnnnnm
    nm.m.mm
    ...m...
    ...m...
  `,
};

const CAT_KNOB: Sprite = {
  edge: wood[1],
  grid: `
    e......e
    es....sd
    eeeeeeed
    efeeeefd
    eeerredd
    .dddddc.
  `,
};

const PINK_FEATHER: Sprite = {
  edge: rose[0],
  grid: `
    .....e
    ...tes
    ..tesr
    .ttesr
    .tesr.
    ttesr.
    tesr..
    tsr...
    s.....
  `,
};

const BLUE_FEATHER: Sprite = {
  edge: teal[1],
  grid: `
    e...
    GeF.
    GeFF
    GeFC
    .GeC
    .GFC
    ..F.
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
    paint.sprite(7, 1, WINDING_KEY);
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
  height: 36,
  draw(paint) {
    paint.shadow(oval(3, 31, 17, 6));
    const rod = path('9,29 16,2');
    paint.solid(rod, PINE);
    paint.fill(path('15,1 11,1 8,3 6,6 6,9'), ink[2]);
    paint.sprite(7, 13, BLUE_FEATHER);
    paint.sprite(0, 13, PINK_FEATHER);
    paint.solid(box(5, 10, 2, 2), HONEY);
    paint.solid(
      oval(3, 28, 12, 12).where((_, y) => y < 35),
      CORAL,
      2
    );
    paint.grid(7, 30, BLOSSOM);
  },
};

export const ballTower: Drawing = {
  height: 33,
  draw(paint) {
    paint.shadow(oval(2, 25, 33, 10));
    const tiers = [
      { x: 1, y: 23, ballX: 4, track: INDIGO, toy: CORAL },
      { x: 3, y: 14, ballX: 22, track: MINT, toy: HONEY },
      { x: 6, y: 6, ballX: 6, track: MINT, toy: PINK },
    ];
    for (const { x, y, track } of tiers) {
      const width = 32 - 2 * x;
      const depth = Math.round(width / 4);
      paint.solid(oval(x, y, width, depth + 1, 2.5), track, 2);
      paint.fill(oval(x + 2, y + 1, width - 4, depth - 2, 2.5), cream[3]);
      paint.fill(oval(x + 6, y + 2, width - 12, depth - 4), cream[1]);
      paint.solid(box(14, y - 4, 4, 7), MINT);
    }
    paint.sprite(12, -1, CAT_KNOB);
    for (const { y, ballX, toy } of tiers) ball(paint, ballX, y - 1, toy);
  },
};
