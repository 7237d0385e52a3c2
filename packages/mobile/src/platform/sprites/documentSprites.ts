// Sprites captured by react-native-view-shot and kept by expo-file-system.

import type * as FileSystem from 'expo-file-system';
import type { captureRef } from 'react-native-view-shot';
import { SPRITE_FOLDER, type SpriteFiles } from './types';

type Files = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

export function createDocumentSprites(
  { Directory, File, Paths }: Files,
  captureView: typeof captureRef
): SpriteFiles {
  const fileAt = (path: string) => new File(Paths.document, path);

  // Both libraries throw at once; `async` turns that into a rejection.
  return {
    capture: async view =>
      captureView(view, { format: 'png', result: 'base64' }),

    read: async path => fileAt(path).bytes(),

    async write(path, bytes) {
      const file = fileAt(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },

    async list() {
      const folder = new Directory(Paths.document, SPRITE_FOLDER);
      if (!folder.exists) return [];
      return folder.list().map(({ name }) => `${SPRITE_FOLDER}/${name}`);
    },

    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
  };
}
