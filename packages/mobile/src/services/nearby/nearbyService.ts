// Visits between phones.

import type { Core } from '../core/core';

export function createNearbyService(core: Core) {
  return { core };
}
