// The adapters without which no alarm rings, put together for each system.

import type * as ExpoSqlite from 'expo-sqlite';
import type { Linking } from 'react-native';
import type {
  AndroidPocketModule,
  FixEmitter,
  IosPocketModule,
} from '../../../modules/pocket/types';
import { openExpoDatabase } from '../database/expoDatabase';
import { createAndroidNotifier } from '../notifications/androidNotifier';
import { createIosNotifier } from '../notifications/iosNotifier';
import type { NotifeeLibrary } from '../notifications/notifeeNotifier';
import { createAndroidPermissions } from '../permissions/androidPermissions';
import { createIosPermissions } from '../permissions/iosPermissions';
import { createAndroidPocket } from '../pocket/androidPocket';
import { createIosPocket, type StatusActivities } from '../pocket/iosPocket';
import { createAndroidSteps } from '../steps/androidSteps';
import { createIosSteps } from '../steps/iosSteps';
import { afterTimeout, createClock, createNativeTimers } from '../system/clock';
import { createSystem, type SystemLibraries } from '../system/system';
import type { Platform } from '../types';

interface Libraries<Native> extends SystemLibraries {
  native: Native;
  notifee: NotifeeLibrary;
  sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>;
  linking: Pick<Linking, 'openSettings' | 'sendIntent'>;
}

function createCommon(libraries: Libraries<FixEmitter>) {
  return {
    openDatabase: () => openExpoDatabase(libraries.sqlite),
    system: createSystem(libraries),
    location: {
      onFix: listener => void libraries.native.addListener('onFix', listener),
    },
  } satisfies Partial<Platform>;
}

export function createAndroidEssentials(
  libraries: Libraries<AndroidPocketModule>
) {
  const { native, notifee, linking, localization } = libraries;
  const common = createCommon(libraries);
  const clock = createClock(localization, createNativeTimers(native));
  return {
    ...common,
    clock,
    permissions: createAndroidPermissions(native, notifee, linking),
    steps: createAndroidSteps(native, clock),
    notifier: createAndroidNotifier(notifee),
    pocket: createAndroidPocket(libraries, common.system.isOpen),
  };
}

export function createIosEssentials(
  libraries: Libraries<IosPocketModule> & { activities: StatusActivities }
) {
  const { native, notifee, linking, localization } = libraries;
  const common = createCommon(libraries);
  const clock = createClock(localization, afterTimeout);
  return {
    ...common,
    clock,
    permissions: createIosPermissions(native, notifee, linking),
    steps: createIosSteps(native, clock),
    notifier: createIosNotifier(notifee),
    pocket: createIosPocket(libraries, common.system.isOpen, clock),
  };
}
