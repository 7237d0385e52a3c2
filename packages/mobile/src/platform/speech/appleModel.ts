// A `SpeechModel` over the native module, which only an iPhone has.

import { buildPrompt } from '@pawchime/shared/speech/modelPrompt';
import type { SpeechModelModule } from '../../../modules/speech-model';
import type { SpeechModel } from './types';

export function createAppleModel(
  native: SpeechModelModule | null
): SpeechModel {
  return {
    async reply(request) {
      if (!native) return null;
      const { instructions, prompt } = buildPrompt(request);
      const itemIds = request.items.map(item => item.id);
      return native.generate(request.language, instructions, prompt, itemIds);
    },
  };
}
