// Short ways to write the places that furniture offers cats.

import { CELL } from '../../geometry';
import type { Spot, SpotUse } from '../types';

export function on(x: number, lift: number, ...uses: SpotUse[]): Spot {
  return { place: 'on', x, lift, uses };
}

/** The item's front must hide the lowest 11 rows of a peeking cat. */
export function inside(x: number, lift: number, ...uses: SpotUse[]): Spot {
  return { place: 'inside', x, lift, uses };
}

/** Left and right of the item, so one is usually free of walls and furniture. */
export function eitherSide(columns: number, ...uses: SpotUse[]): Spot[] {
  return [-CELL / 2, columns * CELL + CELL / 2].map(x => ({
    place: 'beside',
    x,
    lift: 0,
    uses,
  }));
}
