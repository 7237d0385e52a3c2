// A stand-in.

import type { SpriteFiles } from '@pawchime/mobile/src/platform/sprites/types';
import type { Host } from './host';

export function createSpritesStandIn(host: Host) {
  const adapter: SpriteFiles = {};
  return { adapter, host };
}
