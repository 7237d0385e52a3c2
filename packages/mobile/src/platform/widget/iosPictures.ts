// The PNG files that the iOS widget shows. Each is named after its pixels, so
// a picture is encoded only when it is new.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { encodePng } from '@pawchime/shared/pixels/png';
import type * as FileSystem from 'expo-file-system';
import { pause } from './pause';

/** Whole points are whole device pixels on every iPhone. */
export const POINTS_PER_PIXEL = 3;

/** FNV-1a over whole colours, with a shift that lets their high bits count. */
function fingerprint({ pixels }: PixelImage): string {
  const hash = pixels.reduce(
    (sum, color) => Math.imul(sum ^ (sum >>> 15) ^ color, 0x01000193),
    0x811c9dc5
  );
  return (hash >>> 0).toString(36);
}

export function createIosPictures(
  { Directory, File }: Pick<typeof FileSystem, 'Directory' | 'File'>,
  widgetsDirectory: string,
  pixelRatio: number
) {
  // SwiftUI would smooth a small image, so it is enlarged here.
  const scale = POINTS_PER_PIXEL * Math.ceil(pixelRatio);
  // The app group's caches are left out of backups; the library's folder is not.
  const openFolder = () =>
    new Directory(
      new Directory(widgetsDirectory).parentDirectory,
      'Library/Caches/CatWidget'
    );

  return {
    /** Resolves to the file's URL, and whether the file had to be written. */
    async save(image: PixelImage): Promise<{ uri: string; isNew: boolean }> {
      const file = new File(openFolder(), `${fingerprint(image)}-${scale}.png`);
      // A write that failed leaves an empty file.
      const isNew = !file.exists || file.size === 0;
      if (isNew) {
        // Touches are handled between one picture and the next.
        await pause(0);
        file.create({ intermediates: true, overwrite: true });
        file.write(encodePng(image, scale));
      }
      return { uri: file.uri, isNew };
    },

    keepOnly(uris: string[]): void {
      const folder = openFolder();
      for (const file of folder.exists ? folder.list() : []) {
        if (!uris.some(uri => uri.endsWith(`/${file.name}`))) file.delete();
      }
    },
  };
}

export type IosPictures = ReturnType<typeof createIosPictures>;
