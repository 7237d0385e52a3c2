// The drawing order of everything in the room: a greater depth is drawn later.
// Depths are whole numbers, so they can serve as a zIndex.

import { furnitureKind } from './furniture/catalog';
import type { PlacedItem, Spot } from './furniture/types';
import { CELL, FLOOR_TOP, ROOM_HEIGHT } from './geometry';
import { footprint } from './layout';

/** Leaves room for an item's layers and the cats on it within one pixel row. */
const DEPTHS_PER_PIXEL = 16;

const RUG_DEPTH = 1;
export const SUNBEAM_DEPTH = 2;
export const SILL_DEPTH = floorDepth(FLOOR_TOP);
/** In front of every cat and item: for the dragged toy and for bubbles. */
export const OVERLAY_DEPTH = floorDepth(ROOM_HEIGHT);

/** For whatever stands on the floor with its feet at `y`. */
export function floorDepth(y: number): number {
  return Math.round(y * DEPTHS_PER_PIXEL);
}

/** The depths of an item's two layers. A cat inside it is drawn between them. */
export function itemDepth(item: PlacedItem): { back: number; front: number } {
  if (furnitureKind(item.catalogId).layer === 'rug') {
    return { back: RUG_DEPTH, front: RUG_DEPTH };
  }
  // Half a cell back, so that a cat beside the item's front row overlaps it.
  const back = floorDepth(footprint(item).bottom - CELL / 2);
  return { back, front: back + 2 };
}

/** For a loose object on the item's ledge. */
export function ledgeDepth(item: PlacedItem): number {
  return itemDepth(item).front + 1;
}

/** For a cat on or inside the item. Of two cats on it, the lower is in front. */
export function spotDepth(item: PlacedItem, spot: Spot): number {
  if (spot.place === 'inside') return itemDepth(item).back + 1;
  const { spots } = furnitureKind(item.catalogId);
  return (
    ledgeDepth(item) + 1 + spots.filter(other => other.lift > spot.lift).length
  );
}
