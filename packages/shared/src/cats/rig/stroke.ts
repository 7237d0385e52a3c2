// Thick pixel lines, from which legs and tails are made.

import type { Point } from '../../pixels/image';
import { CAT_SIZE } from '../look';
import { clamp, grid, type Cell, type Grid } from './grid';
import { FIRST_FUR, LAST_FUR } from './layer';

interface StrokeCell extends Cell {
  /** The index of the nearest point of the line. */
  step: number;
}

const FINEST_BRUSH = grid`
  FF
  FF
`;

const BRUSHES: Readonly<Record<number, Grid>> = {
  3: grid`
    FFF
    FFF
    FFF
  `,
  4: grid`
    .FF.
    FFFF
    FFFF
    .FF.
  `,
  5: grid`
    .FFF.
    FFFFF
    FFFFF
    FFFFF
    .FFF.
  `,
  6: grid`
    ..FF..
    .FFFF.
    FFFFFF
    .FFFF.
    .FFFF.
    ..FF..
  `,
};

/** A square brush would swell on a slant. */
const SLANT_BRUSH = grid`
  .F.
  FFF
  .F.
`;

/** Every pixel on the way through `corners`. */
export function trace(corners: readonly Point[]): Point[] {
  const line = corners.slice(0, 1);
  corners.forEach((to, index) => {
    const from = corners[Math.max(0, index - 1)] ?? to;
    const steps = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
    for (let step = 1; step <= steps; step++) {
      line.push({
        x: Math.round(from.x + ((to.x - from.x) * step) / steps),
        y: Math.round(from.y + ((to.y - from.y) * step) / steps),
      });
    }
  });
  return line;
}

/** Brushes along a line, inside the cell, shading the right and lower edges. */
export function stroke(
  line: readonly Point[],
  brushAt: (step: number) => Grid
): StrokeCell[] {
  const covered = new Map<number, StrokeCell & { distance: number }>();
  line.forEach((point, step) => {
    const { width, height, cells } = brushAt(step);
    const left = clamp(point.x - (width >> 1), FIRST_FUR, LAST_FUR + 1 - width);
    const top = clamp(
      point.y - (height >> 1),
      FIRST_FUR,
      LAST_FUR + 1 - height
    );
    for (const cell of cells) {
      const x = left + cell.x;
      const y = top + cell.y;
      const distance =
        (cell.x - (width >> 1)) ** 2 + (cell.y - (height >> 1)) ** 2;
      const index = y * CAT_SIZE + x;
      if (distance <= (covered.get(index)?.distance ?? Infinity)) {
        covered.set(index, { x, y, letter: 'F', isTop: false, step, distance });
      }
    }
  });
  covered.forEach((cell, index) => {
    cell.isTop = !covered.has(index - CAT_SIZE);
    const isUnderside = cell.y < LAST_FUR && !covered.has(index + CAT_SIZE);
    if (!cell.isTop && (isUnderside || !covered.has(index + 1)))
      cell.letter = 'f';
  });
  return [...covered.values()];
}

export function brushOf(width: number, isSlanted = false): Grid {
  return isSlanted && width === 3
    ? SLANT_BRUSH
    : (BRUSHES[width] ?? FINEST_BRUSH);
}

/** The dye `distance` pixels along a leg's or tail's bands. */
export function bandAt(bands: string | undefined, distance: number): string {
  return bands?.charAt(clamp(distance, 0, bands.length - 1)) ?? '.';
}
