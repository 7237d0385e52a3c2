// Steps, location, notifications, time and storage on an iPhone.

import { requireNativeModule } from 'expo';
import { createLiveActivity } from 'expo-widgets';
import type { IosPocketModule } from '../../../modules/pocket/types';
import { StatusActivity } from '../pocket/StatusActivity';
import { createIosEssentials } from './essentials';
import { LIBRARIES } from './libraries';

export function createPhoneEssentials() {
  return createIosEssentials({
    ...LIBRARIES,
    native: requireNativeModule<IosPocketModule>('Pocket'),
    activities: createLiveActivity('StatusActivity', StatusActivity),
  });
}
