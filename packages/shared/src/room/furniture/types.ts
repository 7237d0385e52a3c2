// What a kind of furniture is: its size, its price and what it offers cats.

import type { Interest } from '../../personality/types';
import type { Localized } from '../../text/language';

export type SpotUse = Interest | 'food';

/** A place for one cat. */
export interface Spot {
  /**
   * `on`: on top, drawn over the item. `inside`: between the item's back and
   * front layers. `beside`: on a free floor cell next to it, facing it.
   */
  place: 'on' | 'inside' | 'beside';
  /** The middle of the cat's feet, in pixels from the footprint's left edge. */
  x: number;
  /** The cat's feet, in pixels above the footprint's bottom edge. */
  lift: number;
  uses: readonly SpotUse[];
}

export interface FurnitureKind {
  id: string;
  names: Localized;
  /** In fish coins. */
  price: number;
  group: 'rest' | 'climb' | 'play' | 'dine' | 'comfort' | 'decor';
  /**
   * `floor` items block their cells. A `rug` lies under them and is walked
   * on. A `wall` item hangs on the wall's cells, whose rows are -5 to -1.
   */
  layer: 'floor' | 'rug' | 'wall';
  /** The footprint, in cells. */
  columns: number;
  rows: number;
  spots: readonly Spot[];
  /** Where a loose object rests for cats to push off, measured like a spot. */
  ledge?: { x: number; lift: number; objectId: string };
  /** A lamp or fire, measured like a spot, with its pool's radius in pixels. */
  light?: { x: number; lift: number; radius: number };
}

/** A kind placed with its top left corner on a cell. */
export interface PlacedItem {
  id: string;
  catalogId: string;
  x: number;
  y: number;
}
