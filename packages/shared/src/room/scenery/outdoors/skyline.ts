// Distant hills and buildings, whose windows light up in the evening.
// Each reaches from the painter's origin down to the bottom of the image.

import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { lampColor, SNOW } from '../materials';
import { scatter, steps, type Painter } from '../painter';
import { glowing } from '../tones';

const { amber, rose, teal } = PALETTE;

/** Tiles sideways when the image's width is a multiple of `period`. */
export function paintHills(
  paint: Painter,
  y: number,
  swell: number,
  period: number,
  hex: string
): void {
  for (let x = paint.left; x < paint.right; x++) {
    const turn = (x / period) * 2 * Math.PI;
    const wave = Math.sin(turn) + 0.3 * Math.sin(2 * turn + 1);
    const top = y - Math.round(swell * wave);
    paint.rect(x, top, 1, paint.bottom - top, hex);
  }
}

export function paintHouse(
  paint: Painter,
  width: number,
  wall: string,
  roof: string,
  ambience: Ambience
): void {
  paint.rect(0, 0, width, paint.bottom, wall);
  paint.shadow(width - 2, 0, 2, paint.bottom);
  const top = ambience.season === 'winter' ? SNOW.light : roof;
  paint.rect(1, -3, width - 2, 1, top);
  paint.rect(0, -2, width, 1, top);
  paint.rect(-1, -1, width + 2, 1, roof);
  const lit = lampColor(ambience, teal[2], amber[3]);
  for (const x of steps(2, width - 3, 4)) {
    paint.rect(x, 2, 2, 2, lit);
    paint.rect(x, 6, 2, 2, x === 2 ? teal[2] : lit);
  }
}

export function paintTower(
  paint: Painter,
  width: number,
  wall: string,
  ambience: Ambience
): void {
  const pane = '#dce8f0';
  const lit = lampColor(ambience, pane, amber[3]);
  paint.rect(0, 0, width, paint.bottom, wall);
  paint.rect(2, -2, 4, 2, wall);
  if (ambience.season === 'winter') paint.rect(0, 0, width, 1, SNOW.light);
  for (const y of steps(3, Math.min(paint.bottom, 24), 4)) {
    for (const x of steps(2, width - 2, 3)) {
      const chance = scatter(x + paint.left, y, 5);
      if (chance > 0) paint.rect(x, y, 1, 2, chance > 2 ? lit : pane);
    }
  }
}

/** A skyscraper of stacked, flaring tiers, with its spire at the origin. */
export function paintPagodaTower(paint: Painter, ambience: Ambience): void {
  const glass = ambience.light === 'night' ? glowing('#46588e') : '#7fb0bc';
  paint.rect(-1, 0, 1, 6, glass);
  paint.dot(-1, 0, lampColor(ambience, glass, rose[2]));
  paint.rect(-2, 5, 3, 4, glass);
  for (const y of steps(9, 33, 4)) {
    paint.rect(-4, y, 7, 2, glass);
    paint.rect(-3, y + 2, 5, 2, glass);
    paint.rect(-3, y, 5, 1, lampColor(ambience, '#b6dcd8', '#9fe0d0'));
  }
  paint.rect(-4, 33, 7, paint.bottom - 33, glass);
}
