// What the cats in the room do and say.

import type { Core } from '../core/core';

export function createRoomLifeService(core: Core) {
  return { core };
}
