// The external step counter.

import type { Core } from '../core/core';

export function createDeviceService(core: Core) {
  return { core };
}
