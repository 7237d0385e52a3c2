// What the shops share: roofs, awnings, windows and pot plants.
// A shop's origin is its bottom left corner, so heights are negative.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../../room/ambience';
import {
  GREEN,
  lampColor,
  lightsAreOn,
  snowOf,
  type Material,
} from '../../room/scenery/materials';
import { FOLIAGE, paintLeaves } from '../../room/scenery/outdoors/foliage';
import { cycle, steps, type Painter } from '../../room/scenery/painter';

const { amber, cream, sky } = PALETTE;

/** A blanket along a ledge at the origin, in winter only. */
export function paintSnow(paint: Painter, width: number, ambience: Ambience) {
  if (ambience.season !== 'winter') return;
  const snow = snowOf(ambience);
  paint.rounded(0, -2, width, 4, snow.shade);
  for (const x of steps(2, width - 6, 9)) paint.rounded(x, 0, 6, 3, snow.base);
  paint.rounded(0, -2, width, 3, snow.light);
}

export function paintTiledRoof(
  paint: Painter,
  width: number,
  height: number,
  { edge, shade, base, light }: Material,
  ambience: Ambience
): void {
  paint.shadow(4, height, width - 8, 3);
  paint.taper(width / 2, 0, [width - 10, width], height, edge);
  paint.taper(width / 2, 1, [width - 11, width - 3], height - 2, base);
  for (const x of steps(5, width - 5, 4)) {
    paint.rect(x, 2, 1, height - 3, light);
    paint.rect(x + 1, 2, 1, height - 3, shade);
  }
  for (const x of steps(0, width - 3, 4)) {
    paint.box(x, height - 3, 5, 4, light, edge, 1);
  }
  paint.box(3, -1, width - 6, 3, light, edge);
  paintSnow(paint.from(3, 0), width - 6, ambience);
}

export function paintAwning(
  paint: Painter,
  width: number,
  stripes: readonly [Material, Material],
  ambience: Ambience
): void {
  const { edge } = stripes[0];
  paint.shadow(1, 8, width - 2, 6);
  paint.rounded(-1, -1, width + 2, 11, edge);
  for (const x of steps(0, width, 6)) {
    const { shade, base, light } = cycle(stripes, x / 6);
    paint.rounded(x, 6, 6, 6, edge);
    paint.rounded(x, 5, 6, 6, shade);
    paint.rect(x, 0, 6, 6, base);
    paint.rect(x, 6, 6, 1, light);
  }
  paintSnow(paint.from(0, -1), width, ambience);
}

/** Sky in the glass by day, and lamplight behind it in the evening. */
export function paintPane(
  paint: Painter,
  width: number,
  height: number,
  frame: Material,
  ambience: Ambience
): void {
  paint.box(0, 0, width, height, frame.base, frame.edge);
  paint.rect(2, 2, width - 4, height - 4, lampColor(ambience, sky[1]));
  paint.rect(2, 2, width - 4, 2, lampColor(ambience, sky[0], amber[3]));
  if (!lightsAreOn(ambience)) paint.line(3, 8, 6, 5, cream[4]);
}

/** Stands on the origin, and flowers unless it is winter. */
export function paintPotPlant(
  paint: Painter,
  pot: Material,
  flower: string,
  { season }: Ambience
): void {
  const isWinter = season === 'winter';
  paintLeaves(paint, [[0, -10, 4]], isWinter ? FOLIAGE.winter : GREEN);
  paint.block(-4, -6, 8, 6, pot, 1);
  if (isWinter) return;
  paint.rect(-4, -11, 2, 2, flower);
  paint.rect(-1, -14, 2, 2, flower);
  paint.rect(1, -10, 2, 2, flower);
}
