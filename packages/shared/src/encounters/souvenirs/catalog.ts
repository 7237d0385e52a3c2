// Every souvenir, in the collection's order.

import { NATURE_FINDS } from './natureFinds';
import { TRINKET_FINDS } from './trinketFinds';
import type { Souvenir } from './types';

export const SOUVENIRS: readonly Souvenir[] = [
  ...NATURE_FINDS,
  ...TRINKET_FINDS,
];
