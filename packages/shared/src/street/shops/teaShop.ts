// A tiled walk-up with washing on the balcony, a water tank on the roof,
// a bubble tea stand below and a scooter at the door.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../../room/ambience';
import {
  GREEN,
  IVORY,
  lampColor,
  legendOf,
  material,
  MINT,
  PINE,
  RED,
  STEEL,
} from '../../room/scenery/materials';
import { cycle, steps, type Painter } from '../../room/scenery/painter';
import { paintAwning, paintPane, paintPotPlant, paintSnow } from './parts';

const { amber, cream, ink, leaf, rose, teal, wood } = PALETTE;

const WIDTH = 62;
const TILES = material('#a86468', '#e4a494', '#f2bca8', rose[4]);

const BUBBLE_TEA = `
  ......rr.
  .....rr..
  .eeeerre.
  ewwwwwwwe
  eeeeeeeee
  .etlttte.
  .etlttte.
  .ettttte.
  .ektktke.
  .etktkte.
  .ekktkke.
  ..eeeee..`;

const SHIRT = `
  cc..cc
  cccccc
  .cccc.
  .cccc.
  .cccc.`;

const SCOOTER = `
  ...................g.......
  ...................k.......
  .................kkkeee....
  ...................ellye...
  ...................ebbye...
  ...ddddddddd........eee....
  ..dhhhhhhhhhd.......ele....
  ..ddddddddddd.......elbe...
  ..elllllllbe........elbe...
  .elbbbbbbbbe........elbe...
  relbbbbbbbse.......elbbee..
  elbbwwwbbbse......elbellle.
  ebbbbbbbbbseeeeeeeebelbbbbe
  esssssssssssssssssseeeeeeee
  .eeekkkkkeeeeeeeeee.kkgggkk
  ...kkgggkk..........kkgggkk
  ...kkkgkkk...........kkkkk.
  ....kkkkk.............kkk..`;

function paintRoof(paint: Painter, ambience: Ambience): void {
  for (const x of [42, 51]) paint.rect(x, -80, 1, 4, ink[2]);
  paint.block(40, -92, 14, 13, STEEL, 3);
  for (const y of [-88, -84]) paint.rect(41, y, 12, 1, ink[3]);
  paint.rect(43, -90, 2, 9, cream[4]);
  paintPotPlant(paint.from(10, -76), PINE, amber[3], ambience);
  paint.block(-1, -77, WIDTH + 2, 5, IVORY);
  paint.shadow(1, -72, WIDTH - 2, 2);
  paintSnow(paint.from(-1, -77), WIDTH + 2, ambience);
}

function paintBalcony(paint: Painter, ambience: Ambience): void {
  for (const x of [6, 21])
    paintPane(paint.from(x, -68), 16, 22, IVORY, ambience);
  paint.rect(4, -64, 36, 1, wood[1]);
  [9, 18, 28].forEach((x, index) => {
    paint.grid(x, -64, SHIRT, {
      c: cycle([rose[2], amber[2], teal[2]], index),
    });
  });
  paint.rect(3, -55, 38, 1, leaf[0]);
  for (const x of steps(3, 41, 3)) paint.rect(x, -54, 1, 7, leaf[1]);
  paint.block(2, -47, 40, 4, IVORY);

  const lit = (hex: string) => lampColor(ambience, hex, hex);
  paint.box(44, -66, 15, 19, lit(cream[4]), leaf[1], 2);
  paint.grid(47, -63, BUBBLE_TEA, {
    r: lit(rose[2]),
    e: lit(wood[1]),
    w: lit(cream[3]),
    t: lit(wood[4]),
    l: lit(cream[3]),
    k: wood[0],
  });
}

function paintStand(paint: Painter, ambience: Ambience): void {
  paint.box(3, -34, 38, 34, lampColor(ambience, cream[2]), wood[1]);
  paint.box(27, -27, 11, 11, leaf[0], wood[2]);
  for (const y of [-25, -22, -19]) paint.rect(29, y, 7, 1, cream[3]);
  [wood[3], leaf[2], rose[2]].forEach((tea, index) => {
    const x = 7 + index * 6;
    paint.rect(x, -19, 4, 5, tea);
    paint.rect(x, -20, 4, 1, cream[4]);
    paint.rect(x + 2, -23, 1, 3, wood[1]);
  });
  paint.block(3, -12, 38, 12, PINE);
  for (const x of steps(7, 38, 4)) paint.rect(x, -10, 1, 8, wood[2]);
  paint.block(2, -14, 40, 4, IVORY);
  paintAwning(paint.from(1, -40), 42, [GREEN, IVORY], ambience);
}

export function paintTeaShop(paint: Painter, ambience: Ambience): void {
  paint.block(0, -74, WIDTH, 74, TILES);
  for (const y of steps(-68, -2, 5))
    paint.rect(1, y, WIDTH - 2, 1, TILES.shade);
  paintRoof(paint, ambience);
  paintBalcony(paint, ambience);
  paintStand(paint, ambience);

  paint.block(45, -32, 14, 32, RED);
  paint.taper(52, -27, [1, 6], 3, amber[3]);
  paint.taper(52, -24, [6, 1], 3, amber[3]);
  paint.block(43, -41, 20, 4, GREEN);
  paint.shadow(44, -37, 17, 2);
  paint.grid(42, -13, SCOOTER, {
    ...legendOf(MINT),
    e: teal[0],
    k: ink[1],
    g: ink[5],
    d: wood[0],
    h: wood[2],
    y: amber[4],
    r: rose[1],
    w: cream[4],
  });
}
