// Making, changing and deleting cats.

import type { Core } from '../core/core';

export function createCatService(core: Core) {
  return { core };
}
