// An iPhone's permissions. Checking them raises no prompt.

import type { Linking } from 'react-native';
import type { IosPocketModule } from '../../../modules/pocket/types';
import type { NotifeeLibrary } from '../notifications/notifeeNotifier';
import type { Permissions, PermissionStatus } from './types';

export function createIosPermissions(
  native: IosPocketModule,
  { default: notifee, AuthorizationStatus }: NotifeeLibrary,
  linking: Pick<Linking, 'openSettings'>
): Permissions {
  async function notificationStatus(): Promise<PermissionStatus> {
    switch ((await notifee.getNotificationSettings()).authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'askable';
      case AuthorizationStatus.DENIED:
        return 'denied';
      default:
        return 'granted';
    }
  }

  return {
    check: async () => ({
      ...(await native.getPermissions()),
      notifications: await notificationStatus(),
    }),
    async request(permission) {
      if (permission === 'notifications')
        await notifee.requestPermission({ badge: false, carPlay: false });
      else await native.askPermission(permission);
    },
    openSettings: permission =>
      permission === 'notifications'
        ? native.openNotificationSettings()
        : linking.openSettings(),
  };
}
