// A stand-in.

import type { BackupFiles } from '@pawchime/mobile/src/platform/backup/types';
import type { Host } from './host';

export function createBackupStandIn(host: Host) {
  const adapter: BackupFiles = {};
  return { adapter, host };
}
