// Fits a backup to the phone and the moment at which it is restored.

import {
  checked,
  nextRound,
  paused,
  type Alarm,
  type Position,
} from '@pawchime/shared/alarms/alarm';
import { DAY } from '@pawchime/shared/time/localTime';
import { NO_SOURCES } from '@pawchime/shared/walking/sources';
import type { Contents, State } from '../../db/state';
import type { SavedTables } from './backup';

/** An arrival from before the backup is old news, and must not ring again. */
function silenced(saved: Alarm, position: Position, now: number): Alarm {
  const alarm = checked(saved, position, now);
  if (alarm.state !== 'reached') return alarm;
  return alarm.repeat
    ? paused(nextRound(alarm, position, now), position)
    : { ...alarm, state: 'dismissed' };
}

export function settleIn(
  saved: SavedTables,
  phone: State,
  now: number
): Contents {
  const [odometer = phone.odometer] = saved.odometer;
  const { isOnboarded, stepSource } = phone.settings;
  return {
    ...saved,
    // With no last reading, the next one is only a reference and credits nothing.
    odometer: [{ ...odometer, sources: NO_SOURCES }],
    alarms: saved.alarms.map(alarm => silenced(alarm, odometer, now)),
    walks: saved.walks.map(walk => ({
      ...walk,
      endAt: walk.endAt ?? walk.lastStepAt,
    })),
    // The other phone's clock may have been ahead.
    cats: saved.cats.map(cat => ({
      ...cat,
      visitEndsAt: cat.visitEndsAt && Math.min(cat.visitEndsAt, now + DAY),
    })),

    settings: saved.settings.map(row => ({ ...row, isOnboarded, stepSource })),
    devices: Object.values(phone.devices),
    widgetTaps: Object.values(phone.widgetTaps),
    // A watch may still repeat a command from before the backup or from after it.
    watchCommands: [
      ...saved.watchCommands.filter(({ id }) => !phone.watchCommands[id]),
      ...Object.values(phone.watchCommands),
    ],
  };
}
