// Like most phones, the pretend one has no language model.

import type { SpeechModel } from '@pawchime/mobile/src/platform/speech/types';
import type { Host } from './host';

export const createSpeechStandIn: (host: Host) => {
  adapter: SpeechModel;
} = () => ({ adapter: { reply: async () => null } });
