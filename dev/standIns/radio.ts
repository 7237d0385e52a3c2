// A stand-in.

import type { Radio } from '@pawchime/mobile/src/platform/radio/types';
import type { Host } from './host';

export function createRadioStandIn(host: Host) {
  const adapter: Radio = {};
  return { adapter, host };
}
