// What the lock screen says: the steps so far, and the nearest alarm.

import { amountLeft, progressOf } from '@pawchime/shared/alarms/alarm';
import { localTime } from '@pawchime/shared/time/localTime';
import { alarmsIn, nearestAlarm, openWalk, walkedOn } from '../../db/selectors';
import type { LiveStatus } from '../../platform/pocket/types';
import type { Core } from '../core/core';

export function privateStatus({ t }: Core): LiveStatus {
  return { kind: 'private', title: t('pocket.running'), body: '', chip: '' };
}

export function currentStatus(core: Core): LiveStatus {
  const { clock, t } = core;
  const state = core.store.get();
  if (!state.settings.liveStatus) return privateStatus(core);

  const format = core.format();
  const walk = openWalk(state);
  const { date } = localTime(clock.now(), clock.timeZone());
  const { steps, cm } = walk ?? walkedOn(state, date);
  const count = {
    title: t(walk ? 'pocket.thisWalk' : 'pocket.today', { count: steps }),
    chip: format.number(steps),
  };

  // iOS cannot start a Live Activity from a pocket, so it stays up between rounds.
  const alarm =
    nearestAlarm(state) ?? alarmsIn(state, 'reached').find(each => each.repeat);
  if (!alarm)
    return {
      ...count,
      kind: walk ? 'live' : 'daily',
      body: format.distance(cm),
    };

  const news =
    alarm.state === 'reached'
      ? t('alerts.arrived')
      : t('alarms.toGo', {
          amount: format.amount(alarm.type, amountLeft(alarm, state.odometer)),
        });
  return {
    ...count,
    kind: 'live',
    body: alarm.label ? `${news} · ${alarm.label}` : news,
    progress: progressOf(alarm, state.odometer),
  };
}
