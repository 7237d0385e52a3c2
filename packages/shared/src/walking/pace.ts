// How fast the user has been walking lately, for "time to go".

import { MINUTE, SECOND } from '../time/localTime';

const STOPPED_AFTER_MS = 12 * SECOND;
const REMEMBERED_MS = MINUTE;

interface Pace {
  stepsPerMinute: number;
  lastStepAt: number;
}

export const USUAL_PACE: Pace = { stepsPerMinute: 100, lastStepAt: 0 };

export function addSteps(pace: Pace, steps: number, at: number): Pace {
  const elapsed = at - pace.lastStepAt;
  // A rest says nothing about how fast someone walks.
  if (elapsed < 0 || elapsed > STOPPED_AFTER_MS)
    return { ...pace, lastStepAt: at };
  const kept = pace.stepsPerMinute * (1 - elapsed / REMEMBERED_MS);
  return {
    stepsPerMinute: kept + (steps * MINUTE) / REMEMBERED_MS,
    lastStepAt: at,
  };
}

/** When the user counts as standing still, unless more steps come. */
export function stopsAt(pace: Pace): number {
  return pace.lastStepAt + STOPPED_AFTER_MS;
}

export function timeToWalk(steps: number, pace: Pace): number {
  return (steps / pace.stepsPerMinute) * MINUTE;
}
