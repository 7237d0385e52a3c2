// An iPhone's watch link and haptics.

import Haptics from 'react-native-haptic-feedback';
import * as connectivity from 'react-native-watch-connectivity';
import { createAppleWatchLink } from './appleWatch';
import { createPhoneBuzzer } from './haptics';
import type { Wrist } from './types';

export function createPhoneWrist(): Wrist {
  return {
    ...createAppleWatchLink(connectivity),
    buzzPhone: createPhoneBuzzer(Haptics),
  };
}
