// The phone's sprite files.

import { Directory, File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';
import { createDocumentSprites } from './documentSprites';
import type { SpriteFiles } from './types';

export function createPhoneSpriteFiles(): SpriteFiles {
  return createDocumentSprites({ Directory, File, Paths }, captureRef);
}
