// What keeps the app counting in a locked pocket.

import type { Pocket } from './types';

export function createPhonePocket(): Pocket {
  return {};
}
