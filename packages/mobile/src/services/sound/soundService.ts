// Music, tapes and sound effects.

import type { Core } from '../core/core';

export function createSoundService(core: Core) {
  return { core };
}
