// Where furniture may stand: inside its layer's rows, clear of its own layer.

import { furnitureKind } from './furniture/catalog';
import type { FurnitureKind, PlacedItem } from './furniture/types';
import {
  CELL,
  FLOOR_TOP,
  GRID_COLUMNS,
  GRID_ROWS,
  SILL_Y,
  WINDOW,
} from './geometry';

/** A rectangle in room pixels. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An item to place. One that is being moved keeps its id. */
export type Placement = Omit<PlacedItem, 'id'> & { id?: string };

export const WALL_ROWS = 5;
/** Cats need somewhere to stand. */
const MIN_OPEN_CELLS = 24;
const WINDOW_BOUNDS: Bounds = {
  left: WINDOW.x,
  top: WINDOW.y,
  right: WINDOW.x + WINDOW.width,
  bottom: SILL_Y,
};

export function footprint({ catalogId, x, y }: Placement): Bounds {
  const { columns, rows } = furnitureKind(catalogId);
  return {
    left: x * CELL,
    top: FLOOR_TOP + y * CELL,
    right: (x + columns) * CELL,
    bottom: FLOOR_TOP + (y + rows) * CELL,
  };
}

function overlap(a: Bounds, b: Bounds): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

/** The first and last row that a kind's top edge may take. */
function rowRange({ layer, rows }: FurnitureKind) {
  return layer === 'wall'
    ? { first: -WALL_ROWS, last: -rows }
    : { first: 0, last: GRID_ROWS - rows };
}

function isOnGrid({ catalogId, x, y }: Placement): boolean {
  const kind = furnitureKind(catalogId);
  const { first, last } = rowRange(kind);
  return (
    Number.isInteger(x) &&
    Number.isInteger(y) &&
    x >= 0 &&
    x + kind.columns <= GRID_COLUMNS &&
    y >= first &&
    y <= last
  );
}

function leavesOpenFloor(floorItems: readonly Placement[]): boolean {
  const covered = floorItems
    .map(item => furnitureKind(item.catalogId))
    .reduce((sum, kind) => sum + kind.columns * kind.rows, 0);
  return GRID_COLUMNS * GRID_ROWS - covered >= MIN_OPEN_CELLS;
}

export function canPlace(
  items: readonly PlacedItem[],
  placement: Placement
): boolean {
  if (!isOnGrid(placement)) return false;
  const { layer } = furnitureKind(placement.catalogId);
  const bounds = footprint(placement);
  const others = items.filter(
    item =>
      item.id !== placement.id && furnitureKind(item.catalogId).layer === layer
  );
  if (others.some(item => overlap(footprint(item), bounds))) return false;
  if (layer === 'wall') return !overlap(WINDOW_BOUNDS, bounds);
  return layer === 'rug' || leavesOpenFloor([...others, placement]);
}

/** Floor items look best, and cats reach them, with a free cell all round. */
function hasElbowRoom(
  items: readonly PlacedItem[],
  placement: Placement
): boolean {
  const { left, top, right, bottom } = footprint(placement);
  const around = {
    left: left - CELL,
    top: top - CELL,
    right: right + CELL,
    bottom: bottom + CELL,
  };
  const { layer } = furnitureKind(placement.catalogId);
  return !items.some(
    item =>
      furnitureKind(item.catalogId).layer === layer &&
      overlap(footprint(item), around)
  );
}

/** The roomy place nearest the middle, else any that fits, else undefined. */
export function firstFreePlace(
  items: readonly PlacedItem[],
  catalogId: string
): { x: number; y: number } | undefined {
  const kind = furnitureKind(catalogId);
  const { first, last } = rowRange(kind);
  const lastColumn = GRID_COLUMNS - kind.columns;
  const places = [];
  for (let y = first; y <= last; y++) {
    for (let x = 0; x <= lastColumn; x++) {
      if (canPlace(items, { catalogId, x, y })) places.push({ x, y });
    }
  }
  const offCentre = (place: { x: number; y: number }) =>
    Math.hypot(place.x - lastColumn / 2, place.y - (first + last) / 2);
  places.sort((a, b) => offCentre(a) - offCentre(b));
  return (
    places.find(place => hasElbowRoom(items, { catalogId, ...place })) ??
    places[0]
  );
}
