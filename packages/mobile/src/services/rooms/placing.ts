// Where a dragged or nudged item lands, and why a place is refused.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { GRID_COLUMNS, GRID_ROWS } from '@pawchime/shared/room/geometry';
import { canPlace, WALL_ROWS } from '@pawchime/shared/room/layout';
import type { Language } from '@pawchime/shared/text/language';
import { Refusal } from '../core/refusal';

export type Cell = Pick<PlacedItem, 'x' | 'y'>;

/** The item on the nearest whole cell, stopped by the room's edges. */
export function movedBy(item: PlacedItem, cells: Cell): PlacedItem {
  const { columns, rows } = furnitureKind(item.catalogId);
  const nearest = (value: number, least: number, most: number) =>
    Math.max(least, Math.min(most, Math.floor(value + 0.5)));
  return {
    ...item,
    x: nearest(item.x + cells.x, 0, GRID_COLUMNS - columns),
    y: nearest(item.y + cells.y, -WALL_ROWS, GRID_ROWS - rows),
  };
}

/** The item on the next free place in a direction, past whatever is in the way. */
export function nudged(
  placed: readonly PlacedItem[],
  item: PlacedItem,
  direction: Cell
): PlacedItem | undefined {
  return Array.from({ length: GRID_COLUMNS }, (_, index) => ({
    ...item,
    x: item.x + direction.x * (index + 1),
    y: item.y + direction.y * (index + 1),
  })).find(moved => canPlace(placed, moved));
}

export function whyNotThere(
  placed: readonly PlacedItem[],
  item: PlacedItem,
  language: Language
): Refusal | undefined {
  if (canPlace(placed, item)) return undefined;
  if (!canPlace([], item)) {
    const { layer, rows } = furnitureKind(item.catalogId);
    if (layer !== 'wall') return new Refusal('furnishing.floorOnly');
    return new Refusal(
      item.y + rows > 0 ? 'furnishing.wallOnly' : 'furnishing.coversWindow'
    );
  }
  const obstacle = placed.find(other => !canPlace([other], item));
  return obstacle
    ? new Refusal('furnishing.inTheWay', {
        name: furnitureKind(obstacle.catalogId).names[language],
      })
    : new Refusal('furnishing.needsOpenFloor');
}
