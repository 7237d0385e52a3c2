// An Android phone's watch link and haptics.

import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import { createPhoneBuzzer } from './haptics';
import type { Wrist } from './types';
import { createWearLink, type WearLinkModule } from './wearWatch';

export function createPhoneWrist(): Wrist {
  const native = requireNativeModule<WearLinkModule>('WearLink');
  return {
    ...createWearLink(native, AppRegistry),
    buzzPhone: createPhoneBuzzer(Haptics),
  };
}
