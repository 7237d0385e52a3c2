// Android's runtime permissions, which differ from one version to the next.

import type { Linking } from 'react-native';
import type { AndroidPocketModule } from '../../../modules/pocket/types';
import type { NotifeeLibrary } from '../notifications/notifeeNotifier';
import type { Permission, Permissions, PermissionStatus } from './types';

const ANDROID_10 = 29;
const ANDROID_12 = 31;
const ANDROID_13 = 33;

// Android ignores a request for the precise one alone.
const LOCATION = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const NEARBY_DEVICES = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];

export function createAndroidPermissions(
  native: AndroidPocketModule,
  { default: notifee, AuthorizationStatus }: NotifeeLibrary,
  linking: Pick<Linking, 'openSettings'>
): Permissions {
  const { apiLevel, hasStepCounter, hasGps, hasBluetooth } =
    native.describePhone();
  const names: Record<Permission, string[]> = {
    motion:
      apiLevel >= ANDROID_10 ? ['android.permission.ACTIVITY_RECOGNITION'] : [],
    location: LOCATION,
    notifications:
      apiLevel >= ANDROID_13 ? ['android.permission.POST_NOTIFICATIONS'] : [],
    bluetooth: apiLevel >= ANDROID_12 ? NEARBY_DEVICES : LOCATION,
  };

  async function statusOf(permission: Permission): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await native.getPermissions(
      names[permission]
    );
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  }

  // Notifications can be switched off where they need no permission, too.
  async function notificationStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED)
      return 'granted';
    const status = await statusOf('notifications');
    return status === 'askable' ? status : 'denied';
  }

  return {
    check: async () => ({
      motion: hasStepCounter ? await statusOf('motion') : 'unavailable',
      location: hasGps ? await statusOf('location') : 'unavailable',
      notifications: await notificationStatus(),
      bluetooth: hasBluetooth ? await statusOf('bluetooth') : 'unavailable',
    }),
    async request(permission) {
      await native.askPermissions(names[permission]);
    },
    openSettings: permission =>
      permission === 'notifications'
        ? notifee.openNotificationSettings()
        : linking.openSettings(),
  };
}
