// A Japanese room: rush mats, paper screens, a carved transom and lanterns.

import { fromGrid } from '../../../pixels/image';
import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { FLOOR_TOP, ROOM_WIDTH } from '../../geometry';
import { paintLantern } from '../lantern';
import type { Pool } from '../lightMap';
import { BRASS, material, PINE, PINK, WALNUT } from '../materials';
import { paintTownView } from '../outdoors/views';
import { cycle, scatter, steps, type Painter } from '../painter';
import { paintBeam, paintBoards, paintPosts } from './parts';
import type { Background } from './types';

const { cream, rose, sky, straw, teal, wood } = PALETTE;

const MAT = { width: 64, height: 32 };
const VERANDA_TOP = FLOOR_TOP + 4 * MAT.height;
const VERANDA = material(wood[2], '#b97e52', wood[3], '#d29c66');

const WALL_MOTIF = `
  .c.
  c.c
  .c.`;

const WIND_CHIME = `
  ...o...
  ...o...
  ...o...
  ..ooo..
  .owwco.
  owwccco
  owrrcro
  ooooooo
  ...o...
  ...rr..
  ...rr..
  ....rr.
  ....rr.`;

const WAVE = `
  ....tttt....
  ..ttllllt...
  .tllttt.....
  tllltt.....t
  lllllltttttl`;

function paintScreen(paint: Painter, width: number, height: number): void {
  paint.box(0, 0, width, height, cream[3], wood[1]);
  for (const x of steps(8, width - 2, 8)) {
    paint.rect(x, 1, 1, height - 2, wood[4]);
  }
  for (const y of steps(9, height - 2, 9)) {
    paint.rect(1, y, width - 2, 1, wood[4]);
  }
}

function paintWall(paint: Painter): void {
  paint.band(0, FLOOR_TOP, cream[2]);
  const motif = fromGrid(WALL_MOTIF, { c: cream[3] });
  steps(13, 64, 10).forEach((y, row) => {
    for (const x of steps(3 + (row % 2) * 7, ROOM_WIDTH, 14)) {
      paint.stamp(motif, x, y);
    }
  });
  for (const x of paint.across(32, -8)) {
    if (x >= -8 && x < ROOM_WIDTH - 8) continue;
    paintScreen(paint.from(x < 0 ? x : x + 15, 5), 33, 64);
  }
  paint.band(68, 20, wood[3]);
  for (const x of paint.across(8)) {
    paint.rect(x, 70, 1, 14, wood[2]);
    paint.rect(x + 1, 72, 1, 12, wood[4]);
  }
  paint.moulding(66, [wood[2], wood[4], wood[3], wood[2], wood[2]]);
  paintLowCupboard(paint.from(116, 70));
  paint.moulding(84, [wood[1], wood[3], wood[2], wood[1]]);
}

/** Sliding doors set into the wainscot, painted with waves. */
function paintLowCupboard(paint: Painter): void {
  paint.box(0, 0, 62, 15, cream[3], wood[1]);
  paint.rect(1, 1, 60, 1, cream[1]);
  paint.rect(1, 12, 60, 2, teal[3]);
  for (const x of steps(1, 60, 12)) {
    paint.grid(x, 7, WAVE, { t: teal[2], l: teal[3] });
  }
  paint.rect(30, 1, 2, 13, wood[1]);
  for (const x of [25, 34]) paint.rounded(x, 3, 3, 3, wood[1]);
}

function paintCeiling(paint: Painter): void {
  paint.band(paint.top, -paint.top, wood[3]);
  for (const y of steps(40, -paint.top + 9, 9)) paint.band(-y, 1, wood[2]);
  for (const x of paint.across(48, -2)) {
    paint.rect(x, paint.top, 5, -34 - paint.top, wood[1]);
    paint.rect(x + 1, paint.top, 3, -34 - paint.top, wood[2]);
  }
  for (const x of paint.across(48)) {
    paintScreen(paint.from(x, -29), 49, 28);
    paint.box(x - 2, -29, 5, 28, wood[2], wood[1]);
  }
  paintBeam(paint, -36, WALNUT);
}

function paintMat(paint: Painter, x: number, y: number): void {
  const [rush, weave] = cycle(
    [
      [straw[3], straw[2]],
      ['#e6c98c', '#d9b778'],
    ],
    Math.floor(x / MAT.width) + (y - FLOOR_TOP) / MAT.height
  );
  paint.rect(x, y, MAT.width, MAT.height, rush);
  for (const row of steps(y + 2, y + MAT.height - 1, 2)) {
    paint.rect(x, row, MAT.width, 1, weave);
    paint.rect(x + 2 + scatter(x, row, 54), row, 2 + (row % 3) * 2, 1, rush);
  }
  paint.rect(x, y, 1, MAT.height, straw[1]);
}

function paintFloor(paint: Painter): void {
  steps(FLOOR_TOP, VERANDA_TOP, MAT.height).forEach((y, row) => {
    for (const x of paint.across(MAT.width, (row % 2) * 32)) {
      paintMat(paint, x, y);
    }
    paint.band(y, 1, straw[0]);
    for (const x of paint.across(8, 3)) paint.rect(x, y, 2, 1, straw[1]);
    paint.band(y + MAT.height - 1, 1, straw[0]);
  });
  paint.shadowBand(FLOOR_TOP, 3);
  paintBoards(paint, VERANDA_TOP, VERANDA);
  paint.moulding(VERANDA_TOP - 1, [wood[1], wood[4], wood[4], wood[3]]);
  paint.moulding(VERANDA_TOP + 3, [wood[2], wood[1]]);
  paint.shadowBand(VERANDA_TOP + 5, 2);
}

function paintCharms(paint: Painter, ambience: Ambience): Pool[] {
  const glass = { o: teal[1], w: cream[4], c: sky[1], r: rose[1] };
  paint.grid(72, 16, WIND_CHIME, glass);
  return paint.across(48, 24).map(x => {
    const paper = cycle(['red', 'white'] as const, x / 48);
    const y = -22;
    paint.rect(x, -28, 1, 8, wood[0]);
    paintLantern(paint, x, y, paper, ambience);
    return {
      x,
      y: y + 8,
      radiusX: 19,
      radiusY: 19,
      strength: 2,
      top: -28,
      bottom: -2,
    };
  });
}

export const TATAMI: Background = {
  names: {
    'zh-Hant': '榻榻米和室',
    'zh-Hans': '榻榻米和室',
    en: 'Tatami room',
    ja: 'たたみの和室',
  },
  window: { frame: PINE, sill: PINE, uprights: [32], rails: [] },
  curtains: { cloth: PINK, tie: BRASS, rod: WALNUT },
  paintShell(paint) {
    paintWall(paint);
    paintCeiling(paint);
    paintFloor(paint);
    paintPosts(paint, 0, WALNUT);
    paintBeam(paint, -2, WALNUT);
  },
  paintView: paintTownView,
  paintCharms,
};
