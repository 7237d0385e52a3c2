// The current permissions, checked again whenever the app is opened.

import { createSignal } from '../../helpers/signal';
import {
  PERMISSIONS,
  type Permission,
  type Permissions,
} from '../../platform/permissions/types';

export async function createPermissionService(permissions: Permissions) {
  const statuses = createSignal(await permissions.check());

  async function refresh(): Promise<void> {
    const checked = await permissions.check();
    if (PERMISSIONS.some(name => checked[name] !== statuses.get()[name]))
      statuses.set(checked);
  }

  return {
    get: statuses.get,
    subscribe: statuses.subscribe,
    refresh,
    isGranted: (permission: Permission) =>
      statuses.get()[permission] === 'granted',
    /** Prompts while the system still allows it, and opens its settings after that. */
    async ask(permission: Permission): Promise<void> {
      const status = statuses.get()[permission];
      if (status === 'askable') await permissions.request(permission);
      if (status === 'denied') await permissions.openSettings(permission);
      await refresh();
    },
  };
}

export type PermissionService = Awaited<
  ReturnType<typeof createPermissionService>
>;
