// Keeps alarms ringing in a locked pocket.

import type { Core } from '../core/core';

export function createPocketService(core: Core) {
  return { core };
}
