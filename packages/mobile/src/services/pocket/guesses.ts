// Leaves iOS a reminder for each armed alarm, timed from the recent pace. A
// running app keeps moving them ahead, so one arrives only if it was suspended.

import { stepsLeft, type Alarm } from '@pawchime/shared/alarms/alarm';
import { SECOND } from '@pawchime/shared/time/localTime';
import { timeToWalk } from '@pawchime/shared/walking/pace';
import { alarmsIn } from '../../db/selectors';
import type { IosPocket } from '../../platform/pocket/types';
import type { Core } from '../core/core';
import type { OdometerService } from '../walking/odometerService';
import type { Keeper } from './keeper';
import { createTimer } from './timer';

const MOVE_EVERY_MS = 30 * SECOND;
const SOONEST_MS = 2 * MOVE_EVERY_MS;

const noteId = (alarm: Alarm) => `guess:${alarm.id}`;

export function startGuesses(
  core: Core & { odometer: OdometerService },
  pocket: IosPocket,
  { standing }: Keeper
): void {
  const { store, clock, run, t } = core;
  const { system } = core.platform;
  const nextMove = createTimer(clock, moveUnlessWokenBriefly);
  let isStarted = false;
  let movedAt = 0;
  // The app's last run will have left these behind.
  let scheduledIds = alarmsIn(store.get(), 'armed').map(noteId);

  function schedule(alarm: Alarm): Promise<void> {
    const { odometer, settings } = store.get();
    const steps = stepsLeft(alarm, odometer, settings.strideCm);
    return pocket.schedule(
      {
        id: noteId(alarm),
        channel: 'alarm',
        title: t('pocket.guessTitle'),
        body: t('pocket.guessBody', { name: core.format().alarmName(alarm) }),
      },
      Math.max(SOONEST_MS, timeToWalk(steps, core.odometer.pace.get()))
    );
  }

  function guessFor(alarms: Alarm[]): Promise<unknown> {
    const ids = alarms.map(noteId);
    const endedIds = scheduledIds.filter(id => !ids.includes(id));
    scheduledIds = ids;
    nextMove.cancel();
    if (alarms.length > 0) nextMove.runWithin(MOVE_EVERY_MS);
    return Promise.all([
      ...endedIds.map(id => pocket.unschedule(id)),
      ...alarms.map(schedule),
    ]);
  }

  function move(): void {
    if (!isStarted) return;
    movedAt = clock.now();
    const isResting = standing.get() === 'resting';
    run(guessFor(isResting ? [] : alarmsIn(store.get(), 'armed')));
  }

  // Bluetooth, the watch or a button can wake a suspended app for a moment.
  // Its steps are old, so moving would delay a guess or ring it a second time.
  function moveUnlessWokenBriefly(): void {
    const wasSuspended = clock.now() - movedAt > SOONEST_MS;
    const staysAwake = standing.get() === 'tracking' || system.isOpen.get();
    if (!wasSuspended || staysAwake) move();
  }

  store.subscribe((state, before) => state.alarms !== before.alarms && move());
  standing.subscribe(move);
  system.isOpen.subscribe(move);
  core.lifecycle.add({
    start() {
      isStarted = true;
      move();
    },
    stop() {
      isStarted = false;
      return guessFor([]);
    },
  });
}
