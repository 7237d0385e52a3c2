// A beach house: pale blue boards, striped curtains, sandy tiles, bunting,
// and a beachcomber's finds along the beam.

import { fromGrid } from '../../../pixels/image';
import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { FLOOR_TOP } from '../../geometry';
import type { Pool } from '../lightMap';
import { BRASS, lampColor, material, PINE, TEAL } from '../materials';
import { paintCloud, paintStar, skyOf } from '../outdoors/sky';
import { paintSeaView } from '../outdoors/views';
import { cycle, droop, scatter, steps, type Painter } from '../painter';
import { glowing } from '../tones';
import { paintBeam, paintDoor, paintPosts } from './parts';
import type { Background } from './types';

const { amber, cream, ink, rose, teal, wood } = PALETTE;

const WHITEWASH = material('#8494ac', '#d3dae0', '#f1efe6', cream[4]);
const SHIPLAP = material('#a4ccd2', '#b9dde0', '#c3e3e4', '#d6eeea');
const NAVY = material(teal[0], '#3f6c9c', '#5288b6', '#78a8cc');
const SAND = material('#d2ac8c', '#e2c09c', '#e7c8a4', '#f1d8b6');

const TILE_INSET = `
  ..b..
  .blb.
  blllb
  .blb.
  ..b..`;

const STENCIL_FISH = `
  ..www....
  .wwwww.ww
  wbwwwwww.
  .wwwww.ww
  ..www....`;

const LIFEBUOY = `
  .....eeeeeee.....
  ...eewrrrrrwee...
  ..ewwwrrrrrwwwe..
  .ewwwwwrrrwwwwwe.
  .ewwwweeeeewwwse.
  erwwwe.....ewwsde
  errwe.......ewrde
  errre.......errde
  errre.......errde
  errre.......errde
  errwe.......ewrde
  erwwwe.....ewwsde
  .ewwwweeeeewwwse.
  .ewwwwwrrrwwwsse.
  ..esswrrrrrssse..
  ...eesdddddsee...
  .....eeeeeee.....`;

const GULL = `
  ..eee.......
  .ewwwe......
  yywkwe......
  .ewwweeeee.e
  .ewwwggggged
  .ewwwwgggdde
  ..ewwwwwwee.
  ...eeeeee...
  ....y..y....
  ...yy.yy....`;

const STARFISH = `
  ....e....
  ...ebe...
  eeeebeeee
  ebbblbbbe
  .eblblbe.
  ..ebbbe..
  .ebbebbe.
  .eee.eee.`;

const MODEL_YACHT = `
  ........mrr......
  ........mr.......
  .......em........
  ......ewme.......
  .....ewwmwe......
  ....ewwwmwwe.....
  ...ebbbbmwwe.....
  ..ewwwwwmwwwe....
  .ebbbbbbmwwwwe...
  eeeeeeeemeeeeee..
  ........m........
  hhhhhhhhhhhhhhhhh
  .hrrrrrrrrrrrrrh.
  ..hhhhhhhhhhhhh..
  .....m.....m.....`;

const SHIP_LANTERN = `
  ...eee...
  ..e...e..
  ...eee...
  ..ebbbe..
  .eeeeeee.
  .eyyyyye.
  .eyywyye.
  .eywwwye.
  .eywwwye.
  .eyyyyye.
  .eeeeeee.
  ebbbbbbbe
  eeeeeeeee`;

function paintWall(paint: Painter): void {
  paint.band(0, FLOOR_TOP, SHIPLAP.base);
  for (const y of steps(6, 66, 10)) {
    paint.moulding(y, [SHIPLAP.edge, SHIPLAP.light]);
    for (const x of paint.across(70, scatter(0, y, 70))) {
      paint.rect(x, y, 1, 10, SHIPLAP.edge);
      paint.rect(x + 14 + scatter(x, y, 30), y + 5, 9, 1, SHIPLAP.light);
    }
  }
  paint.band(68, 20, NAVY.base);
  const fish = fromGrid(STENCIL_FISH, { w: SHIPLAP.light, b: NAVY.edge });
  for (const x of paint.across(12)) paint.ellipse(x, 66, 12, 8, NAVY.light);
  for (const x of paint.across(24, 2)) {
    paint.stamp(fish, x, cycle([75, 77], x / 24));
  }
  const { edge, shade, base, light } = WHITEWASH;
  paint.moulding(65, [edge, light, base, shade, NAVY.shade]);
  paint.moulding(83, [NAVY.shade, light, base, shade, edge]);
}

function paintPorthole(paint: Painter, ambience: Ambience): void {
  const { bands } = skyOf(ambience);

  paint.ellipse(-13, -13, 26, 26, BRASS.edge);
  paint.ellipse(-12, -12, 24, 24, BRASS.shade);
  paint.ellipse(-12, -12, 23, 23, BRASS.base);
  paint.ellipse(-9, -9, 18, 18, BRASS.edge);
  paint.ellipse(-8, -8, 16, 16, glowing(bands[0]));
  if (ambience.light === 'night') {
    paintStar(paint, -2, -2, glowing(amber[4]));
    paint.dot(3, 3, glowing(amber[4]));
  } else {
    paintCloud(paint, -7, 3, 14, ambience);
  }
  for (const x of [-8, 7]) {
    for (const y of [-8, 7]) paint.dot(x, y, BRASS.edge);
  }
}

function paintGable(paint: Painter): void {
  paint.band(paint.top, -paint.top, WHITEWASH.base);
  paint.band(paint.top, -44 - paint.top, NAVY.light);
  for (const x of paint.across(12)) {
    paint.rect(x, paint.top, 1, -44 - paint.top, NAVY.base);
    paint.rect(x, -44, 1, 44, WHITEWASH.shade);
  }
  paintBeam(paint, -50, NAVY);
}

function paintTiles(paint: Painter): void {
  paint.band(FLOOR_TOP, paint.bottom - FLOOR_TOP, SAND.edge);
  const rows = steps(FLOOR_TOP, paint.bottom + 16, 16);
  for (const y of rows) {
    for (const x of paint.across(16)) {
      const glaze = cycle([SAND.base, SAND.shade], (x + y - FLOOR_TOP) / 16);
      paint.rect(x + 1, y + 1, 15, 15, glaze);
      if (scatter(x, y, 3) === 0) paint.rect(x + 1, y + 1, 15, 1, SAND.light);
    }
  }
  const inset = fromGrid(TILE_INSET, { b: teal[3], l: teal[4] });
  rows.forEach((y, row) => {
    if (row % 2 === 0) return;
    for (const x of paint.across(64, row % 4 === 1 ? 32 : 0)) {
      paint.stamp(inset, x - 2, y - 2);
    }
  });
  paint.shadowBand(FLOOR_TOP, 3);
}

function paintBunting(paint: Painter, left: number, y: number): void {
  const width = 80;
  paint.swag(left, y, width, 5, wood[2]);
  steps(8, width - 4, 9).forEach((along, index) => {
    const hex = cycle([rose[2], amber[3], NAVY.base, teal[3]], index);
    paint.taper(left + along, y + 1 + droop(along, width, 5), [6, 1], 6, hex);
  });
}

function paintFinds(paint: Painter): void {
  const white = { w: cream[4], s: ink[5], r: rose[2], d: rose[1] };
  paint.grid(8, -19, LIFEBUOY, { ...white, e: rose[0] });
  paint.grid(32, -10, STARFISH, { e: amber[1], b: amber[2], l: amber[4] });
  paint.grid(116, -17, MODEL_YACHT, {
    ...white,
    e: WHITEWASH.edge,
    b: NAVY.base,
    m: wood[2],
    h: wood[1],
  });
  paint.grid(172, -12, GULL, {
    e: ink[3],
    w: cream[4],
    g: ink[4],
    d: ink[2],
    k: ink[0],
    y: amber[2],
  });
}

function paintCharms(paint: Painter, ambience: Ambience): Pool[] {
  paintBunting(paint, 0, -41);
  paintBunting(paint, 112, -41);
  paintBunting(paint, 110, 4);
  paintFinds(paint);
  paintPorthole(paint.from(96, -21), ambience);
  return [58, 150].map(x => {
    paint.grid(x - 4, -15, SHIP_LANTERN, {
      e: teal[0],
      b: NAVY.base,
      y: lampColor(ambience, SHIPLAP.base),
      w: lampColor(ambience, cream[4], cream[4]),
    });
    return { x, y: -8, radiusX: 19, radiusY: 19, bottom: 6, strength: 2 };
  });
}

export const SEASIDE: Background = {
  names: {
    'zh-Hant': '海邊小屋',
    'zh-Hans': '海边小屋',
    en: 'Seaside house',
    ja: '海辺のおうち',
  },
  window: { frame: WHITEWASH, sill: WHITEWASH, uprights: [32], rails: [] },
  curtains: { cloth: NAVY, stripe: WHITEWASH, tie: BRASS, rod: PINE },
  paintShell(paint) {
    paintWall(paint);
    paintGable(paint);
    paintTiles(paint);
    paintDoor(paint, TEAL, WHITEWASH);
    paintPosts(paint, 0, WHITEWASH);
    paintBeam(paint, -2, PINE);
  },
  paintView: paintSeaView,
  paintCharms,
};
