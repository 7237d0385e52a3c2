// A stand-in.

import type { Audio } from '@pawchime/mobile/src/platform/audio/types';
import type { Host } from './host';

export function createAudioStandIn(host: Host) {
  const adapter: Audio = {};
  return { adapter, host };
}
