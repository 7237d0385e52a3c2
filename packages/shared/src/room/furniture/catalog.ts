// Every kind of furniture, in the shop's order.

import { CLIMB_KINDS } from './kinds/climb';
import { COMFORT_KINDS } from './kinds/comfort';
import { DECOR_KINDS } from './kinds/decor';
import { DINE_KINDS } from './kinds/dine';
import { PLAY_KINDS } from './kinds/play';
import { REST_KINDS } from './kinds/rest';
import type { FurnitureKind } from './types';

export const FURNITURE: readonly FurnitureKind[] = [
  ...REST_KINDS,
  ...CLIMB_KINDS,
  ...PLAY_KINDS,
  ...DINE_KINDS,
  ...COMFORT_KINDS,
  ...DECOR_KINDS,
];

/** What a new home is given. */
export const STARTER_IDS = ['catBed', 'cardboardBox', 'foodBowl'] as const;

const KINDS_BY_ID = new Map(FURNITURE.map(kind => [kind.id, kind]));

export function furnitureKind(id: string): FurnitureKind {
  const kind = KINDS_BY_ID.get(id);
  if (!kind) throw new Error(`Unknown furniture "${id}"`);
  return kind;
}

export function holdsFood(id: string): boolean {
  return furnitureKind(id).spots.some(spot => spot.uses.includes('food'));
}
