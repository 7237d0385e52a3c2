// The real speaker, on react-native-sound.

import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { createSoundPlayers } from './soundPlayers';
import type { Audio } from './types';

export function createPhoneAudio(): Audio {
  return createSoundPlayers(Sound, Platform.OS);
}
