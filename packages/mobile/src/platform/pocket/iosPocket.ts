// An iPhone in a pocket: a location session, a Live Activity and scheduled notes.

import { MINUTE } from '@pawchime/shared/time/localTime';
import type { LiveActivityFactory } from 'expo-widgets';
import pLimit from 'p-limit';
import type { IosPocketModule } from '../../../modules/pocket/types';
import type { Signal } from '../../helpers/signal';
import { DARK_THEME } from '../../theme/theme';
import { iosNotification } from '../notifications/iosNotifier';
import type { NotifeeLibrary } from '../notifications/notifeeNotifier';
import type { Clock } from '../system/types';
import type { StatusActivityProps } from './StatusActivity';
import type { LiveStatus, Pocket } from './types';

const STALE_AFTER_MS = 2 * MINUTE;

export type StatusActivities = Pick<
  LiveActivityFactory<StatusActivityProps>,
  'start' | 'getInstances'
>;

interface Libraries {
  native: IosPocketModule;
  notifee: NotifeeLibrary;
  activities: StatusActivities;
}

export function createIosPocket(
  { native, notifee: { default: notifee, TriggerType }, activities }: Libraries,
  isOpen: Signal<boolean>,
  clock: Clock
): Pocket {
  const showInTurn = pLimit(1);
  // Notifee schedules on another thread, so a cancel could overtake it.
  const scheduleInTurn = pLimit(1);
  const { card, text, muted, accent } = DARK_THEME.colors;

  async function show(status: LiveStatus, staleNote: () => string) {
    const [activity] = activities.getInstances();
    if (status.kind !== 'live') return activity?.end('immediate');

    const props = {
      ...status,
      staleNote: staleNote(),
      colors: { card, text, muted, accent },
    };
    const staleAt = new Date(clock.now() + STALE_AFTER_MS);
    if (activity) await activity.update(props, staleAt);
    else if (isOpen.get()) activities.start(props, undefined, staleAt);
  }

  return {
    keepAlive: 'location',
    // Each packet from a connected counter wakes the app too.
    keep: async ({ location, reasons }) =>
      (await native.setLocation(location)) || reasons.includes('radio'),
    onWake: listener => void native.addListener('onWake', listener),
    // It throws when the user has turned Live Activities off or swiped this one away.
    show: (status, staleNote) =>
      showInTurn(show, status, staleNote).catch(() => {}),

    schedule: (note, inMs) =>
      scheduleInTurn(async () => {
        await notifee.createTriggerNotification(iosNotification(note), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.round(clock.now() + inMs),
        });
      }),
    unschedule: id => scheduleInTurn(() => notifee.cancelNotification(id)),

    async findFaults() {
      const { isSoundOff, isTimeSensitiveOff } =
        await native.describeSettings();
      return { sound: isSoundOff, focus: isTimeSensitiveOff };
    },
    openSetting: () => native.openNotificationSettings(),
  };
}
