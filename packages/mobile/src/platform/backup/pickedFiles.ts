// Backup files through the system's folder and document pickers. A share sheet
// would not do: it never says whether the file was saved, it needs a copy in
// the cache, and Android's need not offer a folder at all.

import type { getDocumentAsync } from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type { BackupFiles } from './types';

/** Android's code, then iOS's. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export function createPickedFiles(
  { Directory, File }: Pick<typeof FileSystem, 'Directory' | 'File'>,
  pickDocument: typeof getDocumentAsync,
  os: string
): BackupFiles {
  return {
    async save(name, bytes) {
      const folder = await Directory.pickDirectoryAsync().catch(
        (error: { code?: string }) =>
          CANCELLED.includes(error.code ?? '') ? null : Promise.reject(error)
      );
      if (!folder) return false;
      const file = folder.createFile(name, 'application/zip');
      try {
        file.write(bytes);
      } catch (error) {
        // Half a file would pass for a backup until the day it is needed.
        file.delete();
        throw error;
      }
      return true;
    },

    async choose() {
      // Any type, as a renamed file has lost its own.
      const { assets } = await pickDocument({ copyToCacheDirectory: false });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        size: asset.size ?? 0,
        read: () => file.bytes(),
        release() {
          // iOS hands over a temporary copy, and Android the original.
          if (os === 'ios' && file.exists) file.delete();
        },
      };
    },
  };
}
