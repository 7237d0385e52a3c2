// An iPhone's pedometer, which gives totals since a time of our choosing. Each
// run starts where counting stopped and ends at midnight, so that steps taken
// while the app was suspended go to their own day.

import { DAY, HOUR, nextMidnight } from '@pawchime/shared/time/localTime';
import {
  readPhoneGauge,
  type Gauge,
  type StepReading,
} from '@pawchime/shared/walking/gauge';
import pLimit from 'p-limit';
import type { IosPocketModule, IosSteps } from '../../../modules/pocket/types';
import type { Clock } from '../system/types';
import type { StepSource } from './types';

const HISTORY_MS = 7 * DAY;

interface Run {
  from: number;
  count: number;
  at: number;
  /** The last reading, if it came from history. */
  history?: Gauge;
}

const runFrom = (from: number): Run => ({ from, count: 0, at: from });

export function createIosSteps(
  native: IosPocketModule,
  clock: Clock
): StepSource {
  const inTurn = pLimit(1);
  let listener: ((reading: StepReading) => void) | undefined;
  let run = runFrom(0);

  const dayEnd = () => nextMidnight(run.from + 1, clock.timeZone()) - 1;

  function take(
    { from, ...steps }: IosSteps,
    source: 'live' | 'history'
  ): void {
    // History trails the live count, and would look like a reset.
    if (from !== run.from || steps.count <= run.count) return;
    const reading = { ...steps, run: String(from) };
    const { gauge, stretch } = readPhoneGauge(run.history ?? null, reading);
    // What history missed would be dropped as a glitch, so it waits for a later total.
    if (run.history && stretch.steps === 0) return;
    run = { from, count: steps.count, at: steps.at };
    if (source === 'history') run.history = gauge;
    listener?.(reading);
  }

  /** A failure loses nothing, as totals are cumulative, and must not block arming. */
  async function takeTotal(until: number): Promise<boolean> {
    const steps = await native.querySteps(run.from, until).catch(() => null);
    if (steps) take({ ...steps, at: until }, 'history');
    return steps !== null;
  }

  /** By the hour while steps go on, or a long walk would look like a long rest. */
  async function takeHistory(until: number): Promise<boolean> {
    for (
      let at = run.at + HOUR;
      at < until && at - run.at <= 2 * HOUR;
      at += HOUR
    )
      await takeTotal(at);
    return takeTotal(until);
  }

  /** Resolves to whether a new run began. */
  async function closePastDays(): Promise<boolean> {
    const { from } = run;
    for (let end = dayEnd(); end < clock.now(); end = dayEnd()) {
      if (!(await takeHistory(end))) break;
      // A change of time zone can put midnight before steps already counted.
      run = runFrom(Math.max(end, run.at));
    }
    return run.from !== from;
  }

  async function catchUp(live?: IosSteps): Promise<void> {
    if (!listener) return;
    const isNewDay = await closePastDays();
    if (isNewDay) await native.startSteps(run.from);
    if (!live || isNewDay) return void (await takeHistory(clock.now()));
    if (live.at - run.at > HOUR) await takeHistory(live.at);
    take(live, 'live');
  }

  native.addListener('onSteps', steps => void inTurn(catchUp, steps));

  return {
    start: (onReading, countedUntil) =>
      inTurn(async () => {
        const now = clock.now();
        const from = Math.min(countedUntil ?? now, now);
        listener = onReading;
        run = runFrom(Math.max(from, now - HISTORY_MS));
        // The app takes a source's very first reading only as a reference.
        if (countedUntil === null)
          onReading({ count: 0, meters: 0, at: now, run: String(now) });
        await native.startSteps(run.from);
        await catchUp();
      }),
    stop: () =>
      inTurn(() => {
        listener = undefined;
        return native.stopSteps();
      }),
    flush: () => inTurn(() => catchUp()),
  };
}
