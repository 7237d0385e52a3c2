// The backup file.

import type { Core } from '../core/core';

export function createBackupService(core: Core) {
  return { core };
}
