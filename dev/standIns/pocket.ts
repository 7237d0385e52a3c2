// A stand-in.

import type { Pocket } from '@pawchime/mobile/src/platform/pocket/types';
import type { Host } from './host';

export function createPocketStandIn(host: Host) {
  const adapter: Pocket = {};
  return { adapter, host };
}
