// The layers behind the lane: sky, clouds, and a hazy city under hills.

import type { PixelImage } from '../pixels/image';
import type { Ambience } from '../room/ambience';
import { LAND } from '../room/scenery/outdoors/foliage';
import {
  paintCloud,
  paintMoon,
  paintSkyBands,
  paintStars,
  paintSun,
} from '../room/scenery/outdoors/sky';
import {
  paintHills,
  paintPagodaTower,
  paintTower,
} from '../room/scenery/outdoors/skyline';
import { cycle, Painter, scatter, steps } from '../room/scenery/painter';
import { applyTones, TONES } from '../room/scenery/tones';
import { PAVEMENT_Y, TILE } from './geometry';

export const SKYLINE_TOP = 8;

function finished(paint: Painter, { light }: Ambience): PixelImage {
  applyTones(paint.image, [TONES[light]]);
  return paint.image;
}

export function drawSky(ambience: Ambience): PixelImage {
  const paint = new Painter({ ...TILE, height: PAVEMENT_Y });
  paintSkyBands(paint, ambience, 15);
  if (ambience.light === 'night') {
    paintStars(paint, 70, 40);
    paintMoon(paint, 150, 25);
  } else {
    paintSun(paint, 150, ambience.light === 'day' ? 25 : 31, ambience);
  }
  return finished(paint, ambience);
}

export function drawClouds(ambience: Ambience): PixelImage {
  const paint = new Painter({ ...TILE, height: 40 });
  steps(4, TILE.width - 40, 54).forEach((x, index) => {
    const y = cycle([15, 22, 32, 17, 27, 26, 13], index);
    paintCloud(paint, x, y, cycle([24, 38, 22, 34], index), ambience);
  });
  return finished(paint, ambience);
}

export function drawSkyline(ambience: Ambience): PixelImage {
  const height = PAVEMENT_Y - SKYLINE_TOP;
  const paint = new Painter({ ...TILE, y: SKYLINE_TOP, height });
  paintHills(paint, 44, 6, TILE.width / 3, LAND[ambience.season][0]);
  paintPagodaTower(paint.from(182, SKYLINE_TOP), ambience);
  for (const x of steps(0, TILE.width, 16)) {
    const wall = cycle(['#aebfd8', '#c4c4dc', '#a2b6d0'], x / 16);
    const top = 42 + scatter(x, 1, 18);
    paintTower(paint.from(x, top), cycle([14, 11, 16], x / 16), wall, ambience);
  }
  paintHills(paint, 76, 2, TILE.width / 16, LAND[ambience.season][1]);
  return finished(paint, ambience);
}
