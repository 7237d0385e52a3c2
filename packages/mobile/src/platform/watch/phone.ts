// The watch link and the phone's haptics.

import type { Wrist } from './types';

export function createPhoneWrist(): Wrist {
  return {};
}
