// Saves everything to one file, and restores it all or not at all.

import { zoneOffset } from '@pawchime/shared/time/localTime';
import { current } from 'immer';
import { SaveError } from '../../db/store';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import { requireSize, type Backup } from './backup';
import { decodeBackup, encodeBackup } from './backupFile';
import { settleIn } from './settleIn';
import { gatherSprites, layDownSprites } from './sprites';

const refuse = (reason: Refusal['reason']) => () =>
  Promise.reject(new Refusal(reason));

export function createBackupService({
  store,
  lifecycle,
  platform,
  clock,
}: Core) {
  const { backupFiles } = platform;

  async function takeBackup(): Promise<Backup> {
    const { devices, widgetTaps, ...tables } = await store.readContents();
    const { cats, sprites } = await gatherSprites(
      tables.cats,
      platform.sprites
    );
    return { savedAt: clock.now(), tables: { ...tables, cats }, sprites };
  }

  /** To the second, because iOS refuses a name that is taken. */
  function fileName(at: number): string {
    const wallTime = new Date(
      at + zoneOffset(at, clock.timeZone())
    ).toISOString();
    return `pawchime-${wallTime.slice(0, 10)}-${wallTime.slice(11, 19).replaceAll(':', '')}.zip`;
  }

  // The one commit decides: whichever side loses, its sprites are swept at the next start.
  async function replaceWith(backup: Backup): Promise<void> {
    const cats = await layDownSprites(backup, platform)
      .catch(() => layDownSprites(backup, platform))
      .catch(error => Promise.reject(new SaveError(error)));
    // Through the queue, so that a command being saved just now is included.
    const phone = await store.update(current);
    await store.replaceContents(
      settleIn({ ...backup.tables, cats }, phone, clock.now())
    );
  }

  return {
    /** Resolves to the file's name, or to null if the user cancelled. */
    async save(): Promise<string | null> {
      const backup = await takeBackup();
      const bytes = encodeBackup(backup);
      // A file that would not restore is refused now, while the data is still here.
      decodeBackup(bytes);
      const name = fileName(backup.savedAt);
      const isSaved = await backupFiles
        .save(name, bytes)
        .catch(refuse('backup.cannotWrite'));
      return isSaved ? name : null;
    },

    /** Reads and checks a file, changing nothing. Null if the user cancelled. */
    async choose(): Promise<Backup | null> {
      const file = await backupFiles
        .choose()
        .catch(refuse('backup.cannotRead'));
      if (!file) return null;
      try {
        requireSize(file.size);
        return decodeBackup(
          await file.read().catch(refuse('backup.cannotRead'))
        );
      } finally {
        file.release();
      }
    },

    restore: (backup: Backup) =>
      lifecycle.replaceData(() => replaceWith(backup)),
  };
}
