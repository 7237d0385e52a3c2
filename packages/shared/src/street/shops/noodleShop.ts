// A timber noodle shop with tiled eaves, a split curtain and red lanterns.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../../room/ambience';
import { paintLantern } from '../../room/scenery/lantern';
import {
  lampColor,
  material,
  PINE,
  RED,
  WALNUT,
} from '../../room/scenery/materials';
import { steps, type Painter } from '../../room/scenery/painter';
import { paintTiledRoof } from './parts';

const { amber, cream, leaf, rose, teal, wood } = PALETTE;

const WIDTH = 66;
const SLATE = material(teal[0], '#4a5f86', '#5f789c', '#8aa2bc');

const RAMEN = `
  ....s..s.......kk
  ...s..s.....kkk..
  ....s..s.kkk.kkkk
  ........nnkkk....
  ..ggnwwnnnnppn...
  .ggnnwynnnpppnn..
  eeeeeeeeeeeeeeeee
  erlrrrrrrrrrrrrde
  .erwrwrwrwrwrwde.
  ..errrrrrrrrdde..
  ...eerrrrrddee...
  .....eeeeeee.....`;

const PAW = `
  .w.w.
  w...w
  ..w..
  .www.
  .www.`;

function paintUpstairs(paint: Painter, ambience: Ambience): void {
  paint.box(2, -68, WIDTH - 4, 28, cream[3], wood[1]);
  for (const x of [2, WIDTH - 5]) paint.box(x, -68, 3, 28, wood[2], wood[1]);
  for (const left of [7, 46]) {
    paint.box(left, -62, 13, 13, lampColor(ambience, cream[4]), wood[1]);
    for (const step of [4, 8]) {
      paint.rect(left + step, -61, 1, 11, wood[3]);
      paint.rect(left + 1, -62 + step, 11, 1, wood[3]);
    }
  }
  paintTiledRoof(paint.from(-3, -77), WIDTH + 6, 11, SLATE, ambience);
}

function paintCounter(paint: Painter, ambience: Ambience): void {
  paint.box(13, -36, 40, 36, lampColor(ambience, wood[4], amber[3]), wood[0]);
  paint.block(13, -13, 40, 13, WALNUT);
  paint.box(12, -15, 42, 3, cream[2], wood[0]);
  for (const x of [21, 33, 45]) {
    paint.taper(x, -18, [6, 4], 3, cream[4]);
    paint.rect(x - 3, -18, 6, 1, rose[1]);
    paint.block(x - 4, -7, 8, 4, RED, 1);
    for (const leg of [-3, 2]) paint.rect(x + leg, -3, 1, 6, wood[0]);
  }
  for (const x of steps(14, 52, 13)) {
    paint.rect(x, -35, 12, 12, teal[1]);
    paint.rect(x, -24, 12, 1, teal[0]);
    paint.rect(x, -26, 12, 1, teal[3]);
  }
  paint.rect(14, -35, 38, 2, teal[0]);
  paint.grid(31, -32, PAW, { w: cream[4] });
}

export function paintNoodleShop(paint: Painter, ambience: Ambience): void {
  paintUpstairs(paint, ambience);
  paint.block(0, -40, WIDTH, 40, PINE);
  for (const x of steps(4, WIDTH - 2, 3)) paint.rect(x, -38, 1, 30, wood[2]);
  paint.block(0, -8, WIDTH, 8, WALNUT);
  paintCounter(paint, ambience);
  paintTiledRoof(paint.from(-3, -45), WIDTH + 6, 9, SLATE, ambience);
  for (const x of [6, WIDTH - 7]) paintLantern(paint, x, -34, 'red', ambience);

  paint.box(21, -61, 24, 19, wood[3], wood[0], 2);
  paint.rounded(23, -59, 20, 15, lampColor(ambience, cream[4], cream[3]));
  const lit = (hex: string) => lampColor(ambience, hex, hex);
  paint.grid(25, -57, RAMEN, {
    s: lit(cream[1]),
    k: lit(wood[1]),
    n: lit(amber[3]),
    g: lit(leaf[2]),
    w: lit(cream[4]),
    y: lit(amber[1]),
    p: lit(rose[3]),
    e: lit(rose[0]),
    d: lit(rose[0]),
    r: lit(rose[1]),
    l: lit(rose[3]),
  });
}
