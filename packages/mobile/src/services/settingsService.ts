// The user's choices, and deleting everything.

import type { Settings } from '../db/schema/settings';
import type { Core } from './core/core';
import { freshContents } from './core/freshContents';

export function createSettingsService({ store, lifecycle, platform }: Core) {
  return {
    change: (changes: Partial<Omit<Settings, 'id' | 'stepSource'>>) =>
      store.update(draft => void Object.assign(draft.settings, changes)),

    deleteAllData: () =>
      lifecycle.replaceData(() =>
        store.replaceContents(freshContents(platform.system))
      ),
  };
}
