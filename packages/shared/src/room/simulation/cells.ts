// The floor's cells, numbered row by row, and where a cat stands in each.

import type { Point } from '../../pixels/image';
import {
  CELL,
  FLOOR_TOP,
  GRID_COLUMNS,
  GRID_ROWS,
  ROOM_WIDTH,
} from '../geometry';
import type { Bounds } from '../layout';

export interface Cell {
  index: number;
  column: number;
  row: number;
  /** Where a cat stands that has the cell to itself. */
  point: Point;
  /** `point` first, then the places that a crowd fills. */
  slots: readonly Point[];
}

export const HALF_CAT_WIDTH = 12;
const FEET_BELOW_CELL_TOP = 12;
const SLOT_SPREAD = { x: 5, y: 3 };

/** The nearest x at which a whole cat is inside the room. */
export function withinWalls(x: number): number {
  return Math.min(Math.max(x, HALF_CAT_WIDTH), ROOM_WIDTH - HALF_CAT_WIDTH);
}

function createCell(index: number): Cell {
  const column = index % GRID_COLUMNS;
  const row = Math.floor(index / GRID_COLUMNS);
  const x = (column + 0.5) * CELL;
  const y = FLOOR_TOP + row * CELL + FEET_BELOW_CELL_TOP;
  const slotXs = new Set(
    [x, x - SLOT_SPREAD.x, x + SLOT_SPREAD.x].map(withinWalls)
  );
  const slots = [y, y + SLOT_SPREAD.y, y - SLOT_SPREAD.y].flatMap(slotY =>
    [...slotXs].map(slotX => ({ x: slotX, y: slotY }))
  );
  return { index, column, row, point: { x: withinWalls(x), y }, slots };
}

export const CELLS: readonly Cell[] = Array.from(
  { length: GRID_COLUMNS * GRID_ROWS },
  (_, index) => createCell(index)
);

export function cellAt(column: number, row: number): Cell | undefined {
  const isOnGrid =
    column >= 0 && column < GRID_COLUMNS && row >= 0 && row < GRID_ROWS;
  return isOnGrid ? CELLS[row * GRID_COLUMNS + column] : undefined;
}

export function cellUnder(x: number, y: number): Cell | undefined {
  return cellAt(Math.floor(x / CELL), Math.floor((y - FLOOR_TOP) / CELL));
}

/** The cells inside `bounds`, and those up to `margin` cells outside it. */
export function cellsWithin(bounds: Bounds, margin = 0): Cell[] {
  const reach = margin * CELL;
  const cells = [];
  for (let y = bounds.top - reach; y < bounds.bottom + reach; y += CELL) {
    for (let x = bounds.left - reach; x < bounds.right + reach; x += CELL) {
      const cell = cellUnder(x, y);
      if (cell) cells.push(cell);
    }
  }
  return cells;
}
