// A stand-in.

import type { Wrist } from '@pawchime/mobile/src/platform/watch/types';
import type { Host } from './host';

export function createWatchStandIn(host: Host) {
  const adapter: Wrist = {};
  return { adapter, host };
}
