// What each background's window looks out on, painted over the sky on a
// 64×46 pane.

import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { lampColor, lightsAreOn, SNOW } from '../materials';
import { scatter, steps, type Painter } from '../painter';
import { glowing } from '../tones';
import { FOLIAGE, LAND, paintBush, paintSmallTree } from './foliage';
import {
  paintHills,
  paintHouse,
  paintPagodaTower,
  paintTower,
} from './skyline';

const { amber, cream, ink, rose, sky, straw, teal, wood } = PALETTE;

const SNOW_CAP = `
  ....wwwwww....
  ...wwwwwwws...
  ..wwwwwwwwss..
  .wwwwwwwwwsss.
  ww.www.ww.ss.s
  ....w...w.....`;

const SAILBOAT = `
  ....m....
  ...wm....
  ..wwmr...
  ..wwmrr..
  .wwwmrr..
  wwwwmrrr.
  ....m....
  hhhhhhhhh
  .hhhhhhh.`;

const LIGHTHOUSE = `
  ...r...
  ..rrr..
  .rrrrr.
  ..yyy..
  ..yyy..
  .kkkkk.
  ..wws..
  ..wws..
  ..rrd..
  ..rrd..
  .wwwws.
  .wwkws.
  .rrrrd.
  .rrrrd.
  .wwwws.
  .wwkws.`;

const SHEEP = `
  .www..
  wwwwkk
  wwwwk.
  .k.k..`;

export function paintTownView(paint: Painter, ambience: Ambience): void {
  const { season } = ambience;
  paint.taper(44, 20, [6, 34], 12, '#9db4d6');
  paint.taper(44, 30, [30, 64], 7, '#9db4d6');
  paint.grid(37, 19, SNOW_CAP, { w: SNOW.light, s: SNOW.shade });
  paintHills(paint, 34, 2, 52, LAND[season][1]);
  paintHouse(paint.from(17, 38), 12, rose[4], rose[2], ambience);
  paintHouse(paint.from(35, 37), 13, cream[3], teal[2], ambience);
  paintHouse(paint.from(51, 40), 12, rose[4], rose[2], ambience);
  paintSmallTree(paint, 8, 47, season);
  paintBush(paint, 31, 47, FOLIAGE[season]);
}

export function paintMeadowView(paint: Painter, ambience: Ambience): void {
  const { season } = ambience;
  const [far, middle, near] = LAND[season];
  paintHills(paint, 29, 3, 46, far);
  paintHills(paint.from(20, 0), 34, 2, 70, middle);
  paint.rect(19, 27, 2, 4, wood[2]);
  paintHouse(paint.from(11, 33), 12, cream[4], rose[1], ambience);
  paintHills(paint.from(-12, 0), 39, 1, 60, near);
  paintSmallTree(paint, 51, 42, season);
  if (season === 'winter' || lightsAreOn(ambience)) return;
  paint.grid(23, 40, SHEEP, { w: cream[4], k: ink[2] });
  paint.grid(36, 38, SHEEP, { w: cream[4], k: ink[2] });
}

export function paintSeaView(paint: Painter, ambience: Ambience): void {
  const { light, season } = ambience;
  paint.band(28, 18, '#4f9cc8');
  paint.band(32, 14, '#5fb4d2');
  paint.band(38, 8, '#84d0d4');
  for (const y of steps(29, 42, 2)) {
    paint.rect(scatter(y, 3, 60), y, 3 + scatter(y, 4, 3), 1, sky[1]);
    if (light === 'day') continue;
    const glitterX = (light === 'dusk' ? 34 : 10) + scatter(y, 5, 4);
    paint.rect(
      glitterX,
      y,
      2 + scatter(y, 6, 3),
      1,
      glowing(y % 4 === 1 ? straw[4] : '#b4a8c0')
    );
  }
  paintHills(paint, 42, 1, 30, cream[4]);
  paintHills(paint, 43, 1, 34, season === 'winter' ? SNOW.base : straw[4]);
  paint.taper(58, 29, [26, 34], 5, cream[0]);
  for (const x of steps(45, 62, 5)) paint.rect(x, 31 + (x % 2), 3, 1, cream[1]);
  paint.rect(39, 34, 25, 1, cream[4]);
  paint.taper(58, 26, [18, 28], 4, LAND[season][2]);
  paint.grid(48, 11, LIGHTHOUSE, {
    r: rose[1],
    d: rose[0],
    w: cream[4],
    s: ink[5],
    k: teal[0],
    y: lampColor(ambience, amber[3]),
  });
  if (light === 'night') {
    const beam = glowing('#6c6890');
    paint.rect(33, 12, 5, 6, glowing('#4c4a7c'));
    paint.rect(38, 13, 6, 4, beam);
    paint.rect(44, 14, 2, 2, beam);
    paint.rect(46, 14, 4, 2, glowing('#c4b498'));
  }
  const sails = { m: wood[1], w: cream[4], r: rose[2], h: wood[1] };
  paint.grid(20, 25, SAILBOAT, sails);
  paintBush(paint, 56, 43, FOLIAGE[season]);
}

export function paintCityView(paint: Painter, ambience: Ambience): void {
  for (const x of steps(-2, 64, 7)) {
    paint.rect(x, 25 + scatter(x, 9, 8), 7, 22, '#b4c6de');
  }
  paintPagodaTower(paint.from(33, 5), ambience);
  paintTower(paint.from(2, 27), 11, '#8f9cc0', ambience);
  paintTower(paint.from(14, 33), 13, '#e0b0a0', ambience);
  paintTower(paint.from(39, 31), 9, '#e8d4b8', ambience);
  paintTower(paint.from(48, 23), 11, '#98a8c8', ambience);
  for (const x of [8, 32, 56]) {
    paintBush(paint, x, 45, FOLIAGE[ambience.season]);
  }
}
