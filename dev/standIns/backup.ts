// The pretend phone's pickers, answered by whoever drives it.

import type { BackupFiles } from '@pawchime/mobile/src/platform/backup/types';
import type { Host } from './host';

export function createBackupStandIn({ isOpen }: Host) {
  const saved = new Map<string, Uint8Array>();
  let offered: Uint8Array | null = null;

  // As on a phone, a picker needs the app on the screen.
  function requireScreen(): void {
    if (!isOpen.get()) throw new Error('There is no screen to present on');
  }

  const adapter: BackupFiles = {
    async save(name, bytes) {
      requireScreen();
      saved.set(name, bytes);
      return true;
    },
    async choose() {
      requireScreen();
      const bytes = offered;
      return (
        bytes && { size: bytes.length, read: async () => bytes, release() {} }
      );
    },
  };

  return {
    adapter,
    saved,
    /** The file that the user picks from now on; null cancels. */
    offer: (bytes: Uint8Array | null) => void (offered = bytes),
  };
}
