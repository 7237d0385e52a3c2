// The watch.

import type { Core } from '../core/core';

export function createWatchService(core: Core) {
  return { core };
}
