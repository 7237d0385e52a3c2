// Rooms, furniture and the shop.

import type { Core } from '../core/core';

export function createRoomService(core: Core) {
  return { core };
}
