// A city loft: old brick, a steel girder, parquet, records, bare bulbs
// and a neon fish.

import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { FLOOR_TOP } from '../../geometry';
import type { Pool } from '../lightMap';
import {
  BRASS,
  GREEN,
  IRON,
  IVORY,
  lampColor,
  material,
  PINE,
  PINK,
  STEEL,
  TEAL,
} from '../materials';
import { paintBush } from '../outdoors/foliage';
import { paintCityView } from '../outdoors/views';
import { cycle, scatter, steps, type Painter } from '../painter';
import { paintDoor, paintIvy, paintPosts } from './parts';
import type { Background } from './types';

const { amber, cream, ink, rose, teal } = PALETTE;

const MORTAR = '#d3a48e';
const BRICKS = ['#bf7a66', '#bf7a66', '#c6846c', '#b6705f'] as const;
const PARQUET = material('#ab8f7e', '#c0a590', '#c7ad98', '#ceb5a0');
const GRAIN = '#b69b88';
const MUSTARD = material('#96602e', '#cf9440', '#e8b554', '#f6d382');

const NEON_FISH = `
  ......nnnnnnn...........
  ....nn.......nn......nn.
  ..nn...........nn...n.n.
  .n......p........n.n..n.
  n...p....p..p.....n...n.
  n........p...p........n.
  n........p..p.....n...n.
  .n......p........n.n..n.
  ..nn...........nn...n.n.
  ....nn.......nn......nn.
  ......nnnnnnn...........`;

const BULB = `
  ..kkk..
  ..kbk..
  ..kkk..
  ..eye..
  .eyyye.
  eywyyye
  eywfyye
  eyyfyye
  .eyyye.
  ..eee..`;

function paintBrick(paint: Painter): void {
  paint.band(paint.top, FLOOR_TOP - paint.top, MORTAR);
  for (const y of steps(-42, 68, 6)) {
    for (const x of paint.across(16, cycle([0, 8], y / 6))) {
      paint.rect(x, y, 15, 5, cycle(BRICKS, scatter(x, y, 4)));
    }
  }
  paint.band(68, 20, teal[1]);
  for (const x of paint.across(24, 3)) {
    paint.rect(x, 72, 18, 9, teal[0]);
    paint.rect(x + 1, 73, 17, 8, teal[2]);
    paint.rect(x + 1, 73, 16, 7, teal[1]);
  }
  paint.moulding(66, [teal[0], teal[3], teal[2], teal[0]]);
  paint.moulding(83, [teal[0], teal[2], teal[1], teal[1], ink[0]]);
}

function paintDuct(paint: Painter): void {
  paint.band(paint.top, -42 - paint.top, ink[2]);
  for (const x of paint.across(48, 22)) {
    paint.rect(x, paint.top, 4, -42 - paint.top, ink[1]);
  }
  const { edge, shade, base, light } = STEEL;
  paint.band(-52, 13, base);
  paint.moulding(-53, [ink[1], base, light, light]);
  paint.moulding(-44, [shade, shade, shade, edge, ink[1]]);
  paint.shadowBand(-39, 3);
  for (const x of paint.across(48, 22)) paint.block(x, -54, 4, 16, STEEL, 1);
}

function paintGirder(paint: Painter): void {
  const { edge, shade, base, light } = IRON;
  paint.moulding(-4, [edge, light, edge, shade, base, base, base, light, edge]);
  for (const x of paint.across(12, 6)) paint.dot(x, 1, ink[4]);
  paint.shadowBand(5, 2);
}

/** Squares of four slats, laid alternately along and across. */
function paintParquet(paint: Painter): void {
  const { edge, shade, base, light } = PARQUET;
  paint.band(FLOOR_TOP, paint.bottom - FLOOR_TOP, edge);
  for (const y of steps(FLOOR_TOP, paint.bottom, 32)) {
    for (const x of paint.across(32)) {
      const runsAcross = (x + y - FLOOR_TOP) % 64 === 0;
      for (const slat of steps(0, 32, 8)) {
        const hex = cycle([shade, base, light], scatter(x + slat, y, 3));
        const grain = 3 + scatter(x, y + slat, 40);
        if (runsAcross) paint.rect(x, y + slat, 31, 7, hex);
        else paint.rect(x + slat, y, 7, 31, hex);
        if (grain > 20) continue;
        if (runsAcross) paint.rect(x + grain, y + slat + 3, 7, 1, GRAIN);
        else paint.rect(x + slat + 3, y + grain, 1, 7, GRAIN);
      }
    }
  }
  paint.shadowBand(FLOOR_TOP, 3);
}

/** A niche under the window, full of records. */
function paintRecords(paint: Painter): void {
  paint.box(0, 0, 42, 12, ink[0], PINE.base);
  for (const x of steps(2, 22, 2)) {
    const sleeve = cycle([rose[2], cream[2], teal[2], amber[2], ink[3]], x / 2);
    const height = 8 + scatter(x, 1, 2);
    paint.rect(x, 11 - height, 2, height, sleeve);
  }
  paint.ellipse(31, 2, 9, 9, ink[2]);
  paint.rounded(34, 5, 3, 3, rose[2]);
  paint.rect(25, 2, 9, 9, cream[3]);
  paint.ellipse(27, 4, 5, 5, amber[2]);
  paint.rect(25, 8, 9, 3, teal[2]);
}

/** Books and plants that have crept along the girder. */
function paintClutter(paint: Painter): void {
  [TEAL, BRASS, IVORY, PINK, TEAL].forEach((cover, index) => {
    const height = 11 + scatter(index, 2, 4);
    paint.block(70 + index * 4, -3 - height, 5, height, cover);
  });
  for (const x of [10, 180]) {
    paint.block(x - 6, -12, 12, 9, IVORY, 1);
    paintBush(paint, x, -16, GREEN);
  }
  paintIvy(paint, 3, -13, 18);
  paintIvy(paint, 187, -13, 34);
}

function paintCharms(paint: Painter, ambience: Ambience): Pool[] {
  paintRecords(paint.from(35, 71));
  paintClutter(paint);
  paint.shadow(30, -27, 32, 19);
  paint.box(28, -29, 32, 19, ink[1], ink[0], 2);
  paint.grid(32, -25, NEON_FISH, {
    n: lampColor(ambience, teal[3], '#9ff4ea'),
    p: lampColor(ambience, rose[3], '#ffa8c8'),
  });
  const bulbs = [
    { x: 118, y: -24 },
    { x: 138, y: -17 },
    { x: 158, y: -27 },
  ];
  return bulbs.map(({ x, y }) => {
    paint.rect(x, -39, 1, y + 39, ink[0]);
    paint.grid(x - 3, y, BULB, {
      k: ink[0],
      b: amber[2],
      e: lampColor(ambience, cream[2], amber[3]),
      y: lampColor(ambience, cream[3]),
      w: lampColor(ambience, cream[4], cream[4]),
      f: lampColor(ambience, amber[2], cream[4]),
    });
    return { x, y: y + 6, radiusX: 19, radiusY: 19, top: -39 };
  });
}

export const LOFT: Background = {
  names: {
    'zh-Hant': '紅磚閣樓',
    'zh-Hans': '红砖阁楼',
    en: 'City loft',
    ja: 'レンガのロフト',
  },
  window: { frame: IRON, sill: PINE, uprights: [22, 43], rails: [20] },
  curtains: { cloth: MUSTARD, tie: TEAL, rod: IRON },
  paintShell(paint) {
    paintBrick(paint);
    paintDuct(paint);
    paintParquet(paint);
    paintDoor(paint, MUSTARD, IRON);
    paintPosts(paint, 0, IRON);
    paintGirder(paint);
  },
  paintView: paintCityView,
  paintCharms,
};
