// The phone's own language model.

import speechModelModule from '../../../modules/speech-model';
import { createAppleModel } from './appleModel';
import type { SpeechModel } from './types';

export function createPhoneSpeechModel(): SpeechModel {
  return createAppleModel(speechModelModule);
}
