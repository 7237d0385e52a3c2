// A stand-in.

import type { SpeechModel } from '@pawchime/mobile/src/platform/speech/types';
import type { Host } from './host';

export function createSpeechStandIn(host: Host) {
  const adapter: SpeechModel = {};
  return { adapter, host };
}
