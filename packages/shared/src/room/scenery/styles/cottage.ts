// A country cottage: sprigged wallpaper, white panelling, a pantry shelf in
// the rafters, fairy lights and a mouse's front door.

import { fromGrid } from '../../../pixels/image';
import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { FLOOR_TOP } from '../../geometry';
import type { Pool } from '../lightMap';
import {
  BRASS,
  GREEN,
  IVORY,
  lampColor,
  legendOf,
  material,
  MINT,
  PINK,
  type Material,
} from '../materials';
import { paintBush } from '../outdoors/foliage';
import { paintMeadowView } from '../outdoors/views';
import { cycle, droop, steps, type Painter } from '../painter';
import {
  paintBeam,
  paintBoards,
  paintDoor,
  paintIvy,
  paintPosts,
} from './parts';
import type { Background } from './types';

const { amber, cream, leaf, rose, wood } = PALETTE;

const SAGE = material('#557663', '#93b08e', '#b2c7a4', '#cddab9');
const OAK = material('#4f342f', '#654238', '#8a5e46', '#ad8060');
const BOARDS = material('#c29a74', '#d1ad83', '#d6b48a', '#e4c89c');
const PANEL = material('#c9ae94', '#e5d2b6', '#f6ebd3', '#fffbf1');
const CHINTZ = material('#b06464', '#cf8279', '#e6a394', '#f3c5b4');

const SPRIG = `
  .w.
  wyw
  .w.
  .g.`;

const PLATE = `
  ....eeeee....
  ..eeblblbee..
  .eblwwwwwlbe.
  .elwwwwwwwle.
  ebwwrwrwrwwbe
  elwwrrrrrwwle
  ebwwwrrrwwwbe
  elwwgwgwgwwle
  ebwwwgggwwwbe
  .elwwwgwwwle.
  .eblwwwwwlbe.
  ..eeblblbee..
  ....eeeee....`;

const JAM_JAR = `
  .cwcwcw.
  cwcwcwcw
  .eeeeee.
  ejjjjjje
  ejwwwwje
  ejwwwwje
  ejjjjjje
  .eeeeee.`;

const TEAPOT = `
  .......ee.......
  .....eellee.....
  ee..eeeeeeee.ee.
  ele.ellbbbbse..e
  .eleelbwbbbse..e
  .ebblbwywbbse.e.
  ..eebbbwbbssee..
  ....ebbbbsse....
  .....eeeeee.....`;

const HERBS = `
  ...t...
  ...t...
  ..g.g..
  ..ttt..
  ..ggg..
  .gg.gg.
  .fgfgf.
  fdfdfdf
  fdfdfdf
  d.fdf.d
  ..d.d..`;

const MOUSE_DOOR = `
  ...eeeee...
  ..errrrre..
  .errryrrre.
  .erryyyrre.
  .errryrrre.
  .erdrrrdre.
  .erdrrrdke.
  .erdrrrdre.
  .erdrrrdre.
  sssssssssss`;

function paintWall(paint: Painter): void {
  paint.band(0, FLOOR_TOP, SAGE.base);
  const sprig = fromGrid(SPRIG, { w: PANEL.base, y: amber[3], g: SAGE.shade });
  for (const x of paint.across(16)) {
    paint.rect(x + 1, 0, 7, 66, SAGE.light);
    for (const y of steps(cycle([16, 25], x / 16), 62, 18)) {
      paint.stamp(sprig, x + 11, y);
    }
  }
  const { edge, shade, base, light } = PANEL;
  paint.band(66, 22, base);
  paint.moulding(64, [SAGE.edge, light, base, edge, shade]);
  for (const x of paint.across(16, 2)) {
    paint.rect(x, 71, 12, 10, shade);
    paint.rect(x + 1, 72, 11, 9, light);
    paint.rect(x + 1, 72, 10, 8, base);
  }
  paint.moulding(83, [edge, light, base, shade, OAK.base]);
}

function paintRafters(paint: Painter): void {
  paint.band(paint.top, -paint.top, PANEL.base);
  for (const x of paint.across(100, -4)) {
    for (const side of [-1, 1]) {
      for (let rise = 0; rise < 20; rise++) {
        const left = x + side * (rise + 2) - 3;
        paint.rect(left, -19 - rise, 7, 1, OAK.edge);
        paint.rect(left + 1, -19 - rise, 5, 1, OAK.base);
      }
    }
    paint.block(x - 4, paint.top - 2, 8, 4 - paint.top, OAK);
  }
  paint.band(paint.top, -44 - paint.top, OAK.light);
  for (const x of paint.across(12)) {
    paint.rect(x, paint.top, 1, -44 - paint.top, OAK.base);
  }
  paintBeam(paint, -46, OAK);
}

function paintPlate(paint: Painter, x: number, glaze: Material): void {
  paint.grid(x, -15, PLATE, {
    ...legendOf(glaze),
    w: cream[4],
    g: leaf[2],
    r: rose[2],
  });
}

/** Crockery and jam along the beam, and herbs drying above them. */
function paintPantry(paint: Painter): void {
  paintPlate(paint, 12, MINT);
  paintPlate(paint, 28, PINK);
  paint.grid(46, -11, TEAPOT, { ...legendOf(MINT), w: cream[4], y: amber[3] });
  paint.block(78, -6, 13, 4, PINK);
  paint.block(79, -9, 11, 4, GREEN);
  [rose[1], amber[2], '#7f5c96'].forEach((jam, index) => {
    const legend = { c: rose[2], w: cream[4], e: wood[1], j: jam };
    paint.grid(112 + index * 11, -10, JAM_JAR, legend);
  });
  paintPlate(paint, 149, BRASS);
  paint.block(171, -9, 12, 8, PINK, 1);
  paintBush(paint, 177, -13, GREEN);
  paintIvy(paint, 186, -10, 22);
  [32, 44, 56, 134, 146, 158].forEach((x, index) => {
    const [f, d] = cycle(
      [
        ['#b9a0d8', '#8a72b4'],
        [amber[3], amber[2]],
        [rose[3], rose[2]],
      ] as const,
      index
    );
    paint.grid(x - 3, -38, HERBS, { t: wood[2], g: leaf[2], f, d });
  });
}

function paintFairyLights(paint: Painter, ambience: Ambience): Pool[] {
  return steps(108, 180, 25).flatMap(left => {
    paint.swag(left, 5, 25, 4, SAGE.edge);
    return [5, 13, 21].map(along => {
      const x = left + along;
      const y = 6 + droop(along, 25, 4);
      paint.dot(x, y, OAK.shade);
      paint.rounded(x - 1, y + 1, 3, 4, lampColor(ambience, amber[3]));
      paint.rect(x, y + 2, 1, 2, lampColor(ambience, cream[4], cream[4]));
      return { x: x + 0.5, y: y + 3, radiusX: 6, radiusY: 6, strength: 2 };
    });
  });
}

function paintCharms(paint: Painter, ambience: Ambience): Pool[] {
  paint.grid(162, 78, MOUSE_DOOR, {
    e: OAK.shade,
    r: rose[2],
    d: rose[1],
    y: lampColor(ambience, cream[4]),
    k: amber[4],
    s: OAK.light,
  });
  const fairyLights = paintFairyLights(paint, ambience);
  paintPantry(paint);
  paint.block(66, -5, 9, 3, BRASS);
  paint.box(68, -12, 5, 8, cream[4], IVORY.edge);
  paint.rounded(69, -17, 3, 5, lampColor(ambience, amber[3]));
  const candle = { x: 70.5, y: -14, radiusX: 19, radiusY: 19, strength: 2 };
  return [
    ...fairyLights,
    candle,
    { x: 167.5, y: 82, radiusX: 10, radiusY: 9, strength: 2 },
  ];
}

export const COTTAGE: Background = {
  names: {
    'zh-Hant': '鄉村小屋',
    'zh-Hans': '田园小屋',
    en: 'Country cottage',
    ja: '草原のコテージ',
  },
  window: { frame: IVORY, sill: IVORY, uprights: [32], rails: [22] },
  curtains: { cloth: CHINTZ, tie: BRASS, rod: OAK, hasValance: true },
  paintShell(paint) {
    paintWall(paint);
    paintRafters(paint);
    paintBoards(paint, FLOOR_TOP, BOARDS);
    paint.shadowBand(FLOOR_TOP, 3);
    paintDoor(paint, CHINTZ, IVORY);
    paintPosts(paint, 0, OAK);
    paintBeam(paint, -2, OAK);
  },
  paintView: paintMeadowView,
  paintCharms,
};
