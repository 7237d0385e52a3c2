// The home-screen widget.

import type { Core } from '../core/core';

export function createWidgetService(core: Core) {
  return { core };
}
