// The files that the iOS widget shows. Each is named after its pixels, so a
// picture is written only when it is new.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { encodeBmp } from '@pawchime/shared/widget/bmp';
import type * as FileSystem from 'expo-file-system';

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
    /** Returns the file's URL, and whether the file had to be written. */
    save(image: PixelImage): { uri: string; isNew: boolean } {
      const file = new File(openFolder(), `${fingerprint(image)}.bmp`);
      const bytes = encodeBmp(image, scale);
      // A write that failed leaves a short file.
      const isNew = !file.exists || file.size !== bytes.length;
      if (isNew) {
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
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
