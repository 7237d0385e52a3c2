// Saving and choosing a backup file.

import type { BackupFiles } from './types';

export function createPhoneBackupFiles(): BackupFiles {
  return {};
}
