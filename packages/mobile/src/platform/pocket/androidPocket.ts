// Android in a pocket: a foreground service, wake locks and an ongoing notification.

import type { RunReason } from '@pawchime/shared/pocket/duty';
import { shallowEqual } from 'fast-equals';
import type { Linking } from 'react-native';
import type { AndroidPocketModule } from '../../../modules/pocket/types';
import type { Signal } from '../../helpers/signal';
import { androidChannel } from '../notifications/androidChannels';
import type { NotifeeLibrary } from '../notifications/notifeeNotifier';
import { CHANNEL_SOUNDS, type NoteChannel } from '../notifications/types';
import type { Pocket } from './types';

/** Their battery optimisation can stop even a foreground service. */
const STRICT_MAKERS =
  /^(honor|huawei|oneplus|oppo|realme|samsung|vivo|xiaomi)$/i;

interface Libraries {
  native: AndroidPocketModule;
  notifee: NotifeeLibrary;
  linking: Pick<Linking, 'openSettings' | 'sendIntent'>;
}

export function createAndroidPocket(
  { native, notifee, linking }: Libraries,
  isOpen: Signal<boolean>
): Pocket {
  const isStrict = STRICT_MAKERS.test(native.describePhone().maker);
  const alarmChannelId = androidChannel('alarm').id;
  let runningFor: RunReason[] | null = null;

  return {
    keepAlive: 'service',

    async keep({ reasons, batchMs, isFollowing, location }) {
      // An open app asks even for the same reasons: a service that began in
      // the background has no access to location until then.
      if (isOpen.get() || !shallowEqual(reasons, runningFor))
        runningFor = (await native.runService(reasons)) ? reasons : null;
      await native.tuneSteps(batchMs, isFollowing);
      await native.setGps(location === 'precise');
      return runningFor !== null;
    },

    holdWakeLock: (name, ms) => native.holdWakeLock(name, ms),
    onWake: listener => void native.addListener('onWake', listener),
    show: status => native.showStatus(status),

    nameChannels(names) {
      native.nameStatusChannel(names.status);
      for (const each of Object.keys(CHANNEL_SOUNDS) as NoteChannel[])
        native.createChannel({ ...androidChannel(each), name: names[each] });
    },

    async findFaults() {
      const settings = native.describeSettings(alarmChannelId);
      return {
        sound: settings.isChannelSilent,
        volume: settings.isAlarmMuted,
        battery:
          settings.isBackgroundRestricted ||
          (isStrict && settings.isBatteryOptimized),
      };
    },

    openSetting(setting) {
      if (setting === 'battery') return linking.openSettings();
      return setting === 'volume'
        ? linking.sendIntent('android.settings.SOUND_SETTINGS')
        : notifee.default.openNotificationSettings(alarmChannelId);
    },
  };
}
