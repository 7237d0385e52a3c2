// A clock that scripts can set and move. It stands still unless given a
// real time to flow with.

import type { Remember } from './host';

interface Timer {
  at: number;
  run(): void;
}

export interface ClockStart {
  at: number;
  timeZone: string;
  flowsWith?: () => number;
}

const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export function createScriptedClock(
  { at, timeZone, flowsWith }: ClockStart,
  remember: Remember
) {
  const realNow = flowsWith ?? (() => 0);
  const offset = remember('clockOffset', at - realNow());
  const zone = remember('timeZone', timeZone);
  const timers = new Set<Timer>();
  let wakeUp: ReturnType<typeof setTimeout> | undefined;

  const now = () => realNow() + offset.get();
  const nextTimerAt = () => Math.min(...[...timers].map(timer => timer.at));

  function waitForNextTimer(): void {
    clearTimeout(wakeUp);
    if (flowsWith && timers.size > 0)
      wakeUp = setTimeout(
        runDueTimers,
        Math.min(nextTimerAt() - now(), LONGEST_TIMEOUT_MS)
      );
  }

  function runDueTimers(): void {
    for (const timer of [...timers].sort((a, b) => a.at - b.at)) {
      if (timer.at <= now() && timers.delete(timer)) timer.run();
    }
    waitForNextTimer();
  }

  return {
    now,
    timeZone: zone.get,
    setTimeZone: zone.set,
    /** Infinity when no timer is set. */
    nextTimerAt,
    cancelTimers: () => timers.clear(),

    after(ms: number, run: () => void) {
      const timer = { at: now() + ms, run };
      timers.add(timer);
      waitForNextTimer();
      return () => void timers.delete(timer);
    },

    /** Lets time pass, in one jump. */
    advance(ms: number): void {
      offset.set(offset.get() + ms);
      runDueTimers();
    },

    /** Changes the date as a user would: timers keep the time they have left. */
    set(instant: number): void {
      const shift = instant - now();
      timers.forEach(timer => (timer.at += shift));
      offset.set(offset.get() + shift);
    },
  };
}

export type ScriptedClock = ReturnType<typeof createScriptedClock>;
