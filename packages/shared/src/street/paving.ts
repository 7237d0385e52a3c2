// The pavement and the lane's surface, kept quiet so that cats stand out.

import type { Ambience } from '../room/ambience';
import { material, type Material } from '../room/scenery/materials';
import { FOLIAGE } from '../room/scenery/outdoors/foliage';
import { cycle, scatter, steps, type Painter } from '../room/scenery/painter';
import { TILE } from './geometry';

const STONE = material('#ab8f88', '#d0b6a0', '#dcc4aa', '#e8d4ba');
const SNOWY = material('#98a2c4', '#bec8e0', '#ced7ea', '#ecf1fa');

export function pavingOf({ season }: Ambience): Material {
  return season === 'winter' ? SNOWY : STONE;
}

/** From the painter's origin, where the shops stand, downwards. */
export function paintPaving(paint: Painter, ambience: Ambience): void {
  const { edge, shade, base, light } = pavingOf(ambience);
  paint.band(0, paint.bottom, base);
  paint.moulding(0, [edge, shade, light, light, light, light, shade, edge]);
  for (const x of steps(0, TILE.width, 16)) paint.rect(x, 2, 1, 4, shade);

  [11, 18, 26].forEach((y, row) => {
    for (const x of steps(row * 7, TILE.width - 22, 24)) {
      if (scatter(x, y, 3) === 0) continue;
      const left = x + scatter(x, y + 1, 9);
      const width = 8 + row * 2 + scatter(x, y + 2, 3);
      paint.rounded(left, y + 1, width, 4, shade);
      paint.rounded(left, y, width, 4, scatter(y, x, 3) ? light : shade);
    }
  });

  if (ambience.season === 'summer' || ambience.season === 'winter') return;
  const fallen = FOLIAGE[ambience.season];
  for (const x of steps(0, TILE.width - 2, 5)) {
    const y = 2 + scatter(x, 3, cycle([5, 14, 29], x / 5));
    paint.rect(x, y, 2, 1, cycle([fallen.shade, fallen.base], x));
  }
}
