// The phone's own language model.

import type { SpeechModel } from './types';

export function createPhoneSpeechModel(): SpeechModel {
  return {};
}
