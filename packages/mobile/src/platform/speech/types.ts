// The phone's own language model.

import type { SpeechRequest } from '@pawchime/shared/speech/types';

export interface SpeechModel {
  /** The model's answer as unchecked JSON, or null where there is no model. */
  reply(request: SpeechRequest): Promise<string | null>;
}
