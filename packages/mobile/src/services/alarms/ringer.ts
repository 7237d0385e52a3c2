// Posts each reached round exactly once, and takes it down when it is answered.

import type { Alarm } from '@pawchime/shared/alarms/alarm';
import { alarmsIn } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Note } from '../../platform/notifications/types';
import type { Core } from '../core/core';
import type { OdometerService } from '../walking/odometerService';
import {
  ALARM_ANSWERS,
  answersFor,
  type AlarmRound,
  type AlarmService,
} from './alarmService';

const SUBJECT = 'alarm';

function noteId({ id, round }: AlarmRound): string {
  return `${SUBJECT}:${id}:${round}`;
}

export async function startRinger(
  core: Core & { odometer: OdometerService; alarms: AlarmService }
): Promise<void> {
  const { store, notifications, run, t } = core;
  // The app may have died between posting a round and saving that it had.
  // If the system will not say, ringing twice is better than not starting.
  const shownIds = await core.platform.notifier.shownIds().catch(() => []);
  const posts = new Map(shownIds.map(id => [id, Promise.resolve()]));

  function noteFor(alarm: Alarm): Note {
    const format = core.format();
    return {
      id: noteId(alarm),
      channel: 'alarm',
      title: alarm.label || t('alerts.arrived'),
      body: format.arrival(alarm),
      actions: answersFor(alarm).map(id => ({ id, title: t(`alerts.${id}`) })),
    };
  }

  function ring(alarm: Alarm): Promise<void> {
    const id = noteId(alarm);
    const post =
      posts.get(id) ??
      notifications.post(noteFor(alarm)).catch(error => {
        posts.delete(id);
        throw error;
      });
    posts.set(id, post);
    return post;
  }

  function unposted(state: State): Alarm[] {
    // Where one reading passes several targets, the earliest rings first.
    const stepsPast = (alarm: Alarm) =>
      alarm.type === 'steps'
        ? alarm.keptAmount - alarm.target
        : (alarm.keptAmount - alarm.target * 100) / state.settings.strideCm;
    return alarmsIn(state, 'reached')
      .filter(alarm => !alarm.isPosted)
      .sort((a, b) => stepsPast(b) - stepsPast(a));
  }

  async function ringAndRecord(): Promise<void> {
    const due = unposted(store.get());
    if (due.length === 0) return;
    await Promise.all(due.map(ring));
    await store.update(draft => {
      for (const { id, round } of due) {
        const alarm = draft.alarms[id];
        if (alarm?.round === round) alarm.isPosted = true;
      }
    });
  }

  store.subscribe((state, before) => {
    run(ringAndRecord());
    const ringing = alarmsIn(state, 'reached').map(noteId);
    const wereRinging = alarmsIn(before, 'reached').map(noteId);
    for (const id of wereRinging) {
      if (!ringing.includes(id)) run(notifications.cancel(id));
    }
    const hasNewAlert = ringing.some(id => !wereRinging.includes(id));
    if (hasNewAlert && core.platform.system.isOpen.get())
      core.requestedScreen.set('Alerts');
  });
  core.odometer.refused.subscribe(
    state => state && run(Promise.all(unposted(state).map(ring)))
  );
  core.lifecycle.add({ start: ringAndRecord, forget: () => posts.clear() });

  notifications.handle(SUBJECT, (action, [id = '', round]) => {
    if (action === 'open') return core.requestedScreen.set('Alerts');
    const answer = ALARM_ANSWERS.find(each => each === action) ?? 'dismiss';
    return core.alarms.answer({ id, round: Number(round) }, answer);
  });
}
