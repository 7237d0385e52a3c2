// A gabled bakery with loaves in the window and flowers under the attic.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../../room/ambience';
import {
  IVORY,
  lampColor,
  material,
  PINE,
  snowOf,
  TEAL,
  WALNUT,
} from '../../room/scenery/materials';
import { cycle, steps, type Painter } from '../../room/scenery/painter';
import { paintAwning, paintPane, paintPotPlant, paintSnow } from './parts';

const { amber, cream, leaf, rose, straw, wood } = PALETTE;

const WIDTH = 54;
const PLASTER = material(wood[2], straw[3], '#f8e0a4', straw[5]);
const CANVAS = material(rose[0], rose[1], rose[2], rose[3]);

const LOAF = `
  .eeeeee.
  eblblbbe
  ebbbbbbe
  .eeeeee.`;

const CAKE = `
  ...rr...
  .wwwwww.
  .pppppp.
  .llllll.`;

function paintGable(paint: Painter, ambience: Ambience): void {
  const middle = WIDTH / 2;
  paint.taper(middle, -76, [2, WIDTH - 2], 16, PLASTER.base);
  for (let out = 0; out < middle + 4; out++) {
    const y = -80 + Math.floor(out / 2);
    for (const x of [middle + out, middle - 1 - out]) {
      paint.shadow(x, y + 6, 1, 2);
      paint.rect(x, y, 1, 6, CANVAS.edge);
      paint.rect(x, y + 1, 1, 4, out % 4 === 3 ? CANVAS.shade : CANVAS.base);
      paint.dot(x, y + 4, CANVAS.shade);
      if (ambience.season !== 'winter') continue;
      paint.rect(x, y - 1, 1, 3, snowOf(ambience).light);
    }
  }
}

function paintAttic(paint: Painter, ambience: Ambience): void {
  for (const x of [14, 34]) paint.block(x, -64, 6, 15, TEAL);
  paintPane(paint.from(19, -65), 16, 16, IVORY, ambience);
  paint.rect(26, -63, 2, 12, cream[3]);
  paint.rounded(17, -53, 20, 5, leaf[1]);
  for (const x of steps(18, 36, 4)) {
    paint.rect(x, -54 + (x % 3), 2, 2, cycle([rose[2], cream[4]], x / 4));
  }
  paint.block(16, -50, 22, 5, PINE);
  paintSnow(paint.from(16, -52), 22, ambience);
}

export function paintBakery(paint: Painter, ambience: Ambience): void {
  paint.block(0, -62, WIDTH, 62, PLASTER);
  paintGable(paint, ambience);
  paintAttic(paint, ambience);
  paint.block(0, -7, WIDTH, 7, PINE);

  paint.block(3, -32, 32, 25, WALNUT);
  paint.rect(5, -30, 28, 21, lampColor(ambience, cream[3]));
  const legend = {
    e: amber[0],
    b: amber[2],
    l: amber[3],
    r: rose[1],
    p: rose[2],
    w: rose[4],
  };
  [-19, -11].forEach((y, shelf) => {
    paint.rect(5, y, 28, 1, wood[2]);
    steps(6, 30, 9).forEach((x, place) => {
      paint.grid(x, y - 4, shelf === 0 && place !== 1 ? CAKE : LOAF, legend);
    });
  });

  paint.block(37, -31, 14, 31, TEAL);
  paintPane(paint.from(39, -27), 10, 13, TEAL, ambience);
  paint.rect(39, -12, 2, 2, amber[3]);
  paintAwning(paint.from(0, -40), WIDTH, [CANVAS, IVORY], ambience);
  paintPotPlant(paint.from(54, 4), IVORY, rose[3], ambience);
}
