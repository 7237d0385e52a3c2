// The phone's clock, with timers that run for as long as the app does.

import type { AndroidPocketModule } from '../../../modules/pocket/types';
import type { SystemLibraries } from './system';
import type { Clock } from './types';

export const afterTimeout: Clock['after'] = (ms, run) => {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
};

/** On Android, `setTimeout` stops when the app leaves the screen. */
export function createNativeTimers(
  native: AndroidPocketModule
): Clock['after'] {
  const pending = new Map<number, () => void>();
  let lastId = 0;

  native.addListener('onTimer', ({ id }) => {
    const run = pending.get(id);
    pending.delete(id);
    run?.();
  });

  return (ms, run) => {
    const id = ++lastId;
    pending.set(id, run);
    native.setTimer(id, Math.ceil(ms));
    return () => {
      if (pending.delete(id)) native.clearTimer(id);
    };
  };
}

export function createClock(
  localization: SystemLibraries['localization'],
  after: Clock['after']
): Clock {
  return {
    now: () => Date.now(),
    timeZone: () => localization.getCalendars()[0].timeZone ?? 'UTC',
    after,
  };
}
