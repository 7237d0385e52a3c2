// The PNG files of drawn cats: how one is made, and where they are kept.

import type { View } from 'react-native';

/** Every sprite lies directly in this folder of the document folder. */
export const SPRITE_FOLDER = 'sprites';

/** Paths are relative to the document folder, such as `sprites/1.png`. */
export interface SpriteFiles {
  /** What the view shows, as a PNG in base64. */
  capture(view: View): Promise<string>;
  /** Rejects if there is no such file. */
  read(path: string): Promise<Uint8Array>;
  /** Replaces the file if there is one. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The path of every file in the sprite folder. */
  list(): Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
}
