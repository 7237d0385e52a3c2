// Steps, location, notifications, time and storage on an Android phone.

import { requireNativeModule } from 'expo';
import type { AndroidPocketModule } from '../../../modules/pocket/types';
import { createAndroidEssentials } from './essentials';
import { LIBRARIES } from './libraries';

export function createPhoneEssentials() {
  return createAndroidEssentials({
    ...LIBRARIES,
    native: requireNativeModule<AndroidPocketModule>('Pocket'),
  });
}
