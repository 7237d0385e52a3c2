// Bluetooth Low Energy.

import type { Radio } from './types';

export function createPhoneRadio(): Radio {
  return {};
}
