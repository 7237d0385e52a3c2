// Every souvenir, in the collection's order.

import { NATURE_FINDS } from './natureFinds';
import { TRINKET_FINDS } from './trinketFinds';
import type { Souvenir } from './types';

export const SOUVENIRS: readonly Souvenir[] = [
  ...NATURE_FINDS,
  ...TRINKET_FINDS,
];

/** Throws for an unknown id, so check ids from outside the app first. */
export function souvenirType(id: string): Souvenir {
  const type = SOUVENIRS.find(each => each.id === id);
  if (!type) throw new Error(`No souvenir has the id ${id}`);
  return type;
}
