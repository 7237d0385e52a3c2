// The widget's backdrop: a cushion on a windowsill, by day or by night. The
// origin is the widget's middle, and the window widens to fill any size.

import { PALETTE } from '../pixels/palette';
import { cycle, Painter, scatter, steps } from '../room/scenery/painter';

const { amber, cream, leaf, night, rose, sky, teal, wood } = PALETTE;

/** A widget's shorter side shows at least this many pixels. */
export const STAGE_SIZE = 47;
/** What a square widget shows on most phones, and so what previews show. */
export const USUAL_SIZE = { width: 52, height: 52 };
/** The strip of wall under the sill, where words go. */
export const CAPTION = {
  y: 15,
  width: 42,
  height: 8,
  ink: cream[4],
  wall: wood[1],
} as const;

const SILL_Y = 10;

const DAY = {
  sky: sky[0],
  horizon: sky[1],
  farHill: teal[4],
  nearHill: leaf[3],
  bush: leaf[2],
  folds: [rose[2], rose[4], rose[3], rose[3]],
  sill: [wood[2], wood[4], wood[4], wood[3], wood[0]],
} as const;

/** Dusk rather than midnight, so that a black cat still stands out. */
const NIGHT = {
  sky: night[3],
  horizon: night[4],
  farHill: night[2],
  nearHill: teal[1],
  bush: teal[0],
  folds: [rose[0], cream[1], cream[0], cream[0]],
  sill: [wood[1], wood[3], wood[3], wood[2], wood[0]],
} as const;

type Colors = typeof DAY | typeof NIGHT;

const CLOUD = `
  ...www....
  .wwwwwww..
  wwwwwwwwww
  .ssssssss.`;

const MOON = `
  ..mmm.
  .mm...
  mmm...
  mmm...
  mmmm.m
  .mmmm.`;

const FLAG = `
  fffff
  .fff.
  .fff.
  ..f..`;

function paintOutdoors(paint: Painter, colors: Colors): void {
  paint.band(paint.top, paint.image.height, colors.sky);
  paint.band(-8, 1, colors.horizon);
  paint.band(-6, 16, colors.horizon);
  for (const x of paint.across(38, 0))
    paint.ellipse(x, -1, 36, 22, colors.farHill);
  for (const x of paint.across(46, -34)) {
    paint.ellipse(x, 3, 42, 18, colors.nearHill);
    paint.ellipse(x, 5, 9, 9, colors.bush);
  }
}

function paintClouds(paint: Painter): void {
  for (const x of paint.across(27, -18))
    paint.grid(x, cycle([-23, -11], x), CLOUD, { w: cream[4], s: sky[1] });
}

function paintMoonAndStars(paint: Painter): void {
  for (const x of paint.across(10)) {
    for (const rise of steps(16, 8 - paint.top, 8)) {
      const [starX, starY] = [
        x + scatter(x, rise, 8),
        scatter(rise, x, 6) - rise,
      ];
      paint.dot(starX, starY, cycle([amber[4], cream[0]], starX));
    }
  }
  paint.rect(-19, -25, 10, 10, NIGHT.sky);
  paint.grid(-17, -23, MOON, { m: amber[4] });
}

function paintCurtains(paint: Painter, { folds }: Colors): void {
  const tieY = 1;
  for (const y of steps(paint.top, SILL_Y, 1)) {
    const width = 4 + Math.round(Math.sqrt(Math.abs(y - tieY) / 3));
    for (let fold = 0; fold < width; fold++) {
      const inset = width - 1 - fold;
      const hex = y === tieY ? amber[3] : cycle(folds, fold);
      paint.dot(paint.left + inset, y, hex);
      paint.dot(paint.right - 1 - inset, y, hex);
    }
  }
}

function paintSeat(paint: Painter, { sill }: Colors): void {
  paint.band(SILL_Y, paint.bottom - SILL_Y, CAPTION.wall);
  paint.moulding(SILL_Y, sill);
  const panelsY = CAPTION.y + CAPTION.height + 1;
  paint.moulding(panelsY, [wood[2], wood[0]]);
  for (const x of paint.across(8, 4))
    paint.rect(x, panelsY + 2, 1, paint.bottom, wood[0]);

  paint.box(-16, 5, 32, 8, teal[1], teal[0], 2);
  paint.rounded(-15, 6, 30, 5, teal[2]);
  paint.rect(-13, 6, 26, 1, teal[3]);
  for (const x of [-18, 16]) paint.rect(x, 9, 2, 3, amber[4]);
}

function paintBunting(paint: Painter): void {
  for (const x of paint.across(24)) {
    paint.swag(x, CAPTION.y, 24, 2, cream[1]);
    [1, 2, 1].forEach((sag, flag) => {
      const left = x + 3 + flag * 7;
      const f = cycle([rose[2], amber[3], teal[3]], flag);
      paint.grid(left, CAPTION.y + sag + 1, FLAG, { f });
    });
  }
}

export interface Setting {
  width: number;
  height: number;
  isNight: boolean;
}

/** Bunting hangs where there is no caption. */
export function windowSeat(
  { width, height, isNight }: Setting,
  hasCaption: boolean
): Painter {
  const [x, y] = [-(width >> 1), -(height >> 1)];
  const paint = new Painter({ x, y, width, height });
  const colors = isNight ? NIGHT : DAY;
  paintOutdoors(paint, colors);
  (isNight ? paintMoonAndStars : paintClouds)(paint);
  paintCurtains(paint, colors);
  paintSeat(paint, colors);
  if (!hasCaption) paintBunting(paint);
  return paint;
}
