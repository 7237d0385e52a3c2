// Trees and bushes in the colours of the season.

import { PALETTE } from '../../../pixels/palette';
import type { Season } from '../../ambience';
import { GREEN, material, SNOW, type Material } from '../materials';
import { scatter, type Painter } from '../painter';

const { amber, leaf, wood } = PALETTE;

export const FOLIAGE: Record<Season, Material> = {
  spring: material('#c9708a', '#ee9fae', '#fbc4c8', '#ffe9e4'),
  summer: GREEN,
  autumn: material('#96383a', '#cc553c', '#ec8440', amber[3]),
  winter: material('#35585c', '#5a8680', '#d8e4f5', SNOW.light),
};

/** Open ground, from the farthest hill to the nearest field. */
export const LAND: Record<Season, readonly [string, string, string]> = {
  spring: ['#b0d8c8', '#9ccb98', '#b9d67e'],
  summer: ['#9ccfc0', '#7db583', leaf[3]],
  autumn: ['#d2c8ae', '#cfa56c', '#e6c474'],
  winter: ['#b4c4e0', '#d5e0f2', '#f4f7fd'],
};

export type Clump = readonly [x: number, y: number, radius: number];

/** A disc with a scalloped, leafy edge. */
function paintTuft(paint: Painter, [x, y, radius]: Clump, hex: string): void {
  const rise = Math.round(radius * 0.8);
  paint.ellipse(x - radius, y - rise, radius * 2, rise * 2, hex);
  if (radius < 4) return;
  const leaves = Math.round(radius * 1.3);
  for (let index = 0; index < leaves; index++) {
    const angle = (index / leaves) * 2 * Math.PI + x;
    const leafX = x + Math.round(Math.cos(angle) * (radius - 1));
    const leafY = y + Math.round(Math.sin(angle) * (rise - 0.6));
    paint.rounded(leafX - 2, leafY - 2, 4, 4, hex);
  }
}

/** Later clumps overlap earlier ones; each is lit from the top left. */
export function paintLeaves(
  paint: Painter,
  clumps: readonly Clump[],
  { edge, shade, base, light }: Material
): void {
  for (const [x, y, radius] of clumps) {
    paintTuft(paint, [x, y + 1, radius + 1], edge);
  }
  for (const [x, y, radius] of clumps) {
    const part = (share: number) => Math.round(radius * share);
    paintTuft(paint, [x, y, radius], shade);
    paintTuft(paint, [x - part(0.1), y - part(0.22), part(0.8)], base);
    paintTuft(paint, [x - part(0.3), y - part(0.45), part(0.38)], light);
    for (let fleck = 0; fleck < radius - 4; fleck++) {
      const fleckX = x - part(0.7) + scatter(x + fleck, y, part(1.4));
      const below = scatter(x, y + fleck, radius) - part(0.4);
      paint.rect(fleckX, y + below, 2, 1, below > part(0.25) ? base : light);
    }
  }
}

/** A distant tree standing on the point. */
export function paintSmallTree(
  paint: Painter,
  x: number,
  y: number,
  season: Season
): void {
  paint.rect(x - 1, y - 7, 2, 7, wood[1]);
  const crown: Clump[] = [
    [0, -14, 5],
    [-4, -9, 4],
    [4, -9, 4],
  ];
  paintLeaves(paint.from(x, y), crown, FOLIAGE[season]);
}

/** A low bush centred on the point. */
export function paintBush(
  paint: Painter,
  x: number,
  y: number,
  leaves: Material
): void {
  const clumps: Clump[] = [
    [0, -2, 5],
    [-5, 1, 4],
    [5, 1, 4],
  ];
  paintLeaves(paint.from(x, y), clumps, leaves);
}
