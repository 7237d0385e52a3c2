// The PNG files of drawn cats.

import type { SpriteFiles } from './types';

export function createPhoneSpriteFiles(): SpriteFiles {
  return {};
}
