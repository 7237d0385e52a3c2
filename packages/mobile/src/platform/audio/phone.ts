// Music, tapes and sound effects.

import type { Audio } from './types';

export function createPhoneAudio(): Audio {
  return {};
}
