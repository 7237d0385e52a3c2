// Measures the length of a step from GPS. Summing fixes counts their jitter
// and cuts corners, so only straight stretches are measured, and the steps
// carry that length round the bends. A track lives in memory only.

import { getDistance } from 'geolib';
import { MINUTE, SECOND } from '../time/localTime';
import { STRIDE_CM } from './stride';

const FIX_LASTS_MS = 15 * SECOND;
/** After a longer silence, the walker may have another gait. */
const GAIT_LASTS_MS = 5 * MINUTE;
const WORST_ACCURACY_M = 25;
const STEPS_BETWEEN_MARKS = 10;
const MARKS_IN_STRETCH = 4;
/** End-to-end distance over path length. */
const STRAIGHTNESS = 0.98;
/** Shorter steps than this mean that the path doubled back between marks. */
const SHORTEST_STEP_CM = 40;
const STRETCHES_KEPT = 15;

export interface Fix {
  at: number;
  lat: number;
  lon: number;
  /** In metres. */
  accuracy: number;
}

interface Mark {
  lat: number;
  lon: number;
  steps: number;
  pathCm: number;
}

interface Track {
  fixAt: number;
  marks: readonly Mark[];
  stepLengths: readonly number[];
}

export const NO_TRACK: Track = { fixAt: -Infinity, marks: [], stepLengths: [] };

function cmBetween(from: Mark, to: Mark | Fix): number {
  return getDistance(from, to, 0.01) * 100;
}

function isFresh(fixAt: number, now: number): boolean {
  return Math.abs(now - fixAt) <= FIX_LASTS_MS;
}

function stepLengthAlong(first: Mark, last: Mark): number | null {
  const pathCm = last.pathCm - first.pathCm;
  const length = pathCm / (last.steps - first.steps);
  const isWalked = length >= SHORTEST_STEP_CM && length <= STRIDE_CM.max;
  return isWalked && cmBetween(first, last) >= STRAIGHTNESS * pathCm
    ? length
    : null;
}

/** `steps` is the odometer when the fix arrives. */
export function addFix(
  track: Track,
  fix: Fix,
  steps: number,
  now: number
): Track {
  const continues = isFresh(track.fixAt, fix.at);
  const isRepeat = continues && fix.at <= track.fixAt;
  const isAccurate = fix.accuracy >= 0 && fix.accuracy <= WORST_ACCURACY_M;
  if (isRepeat || !isAccurate || !isFresh(fix.at, now)) return track;

  const previous = continues ? track.marks.at(-1) : undefined;
  if (previous && steps - previous.steps < STEPS_BETWEEN_MARKS)
    return { ...track, fixAt: fix.at };

  const pathCm = previous ? previous.pathCm + cmBetween(previous, fix) : 0;
  const mark = { lat: fix.lat, lon: fix.lon, steps, pathCm };
  const marks = [...(previous ? track.marks : []), mark].slice(
    -MARKS_IN_STRETCH
  );
  const first = marks.at(-MARKS_IN_STRETCH);
  const length = first && stepLengthAlong(first, mark);
  const known =
    Math.abs(fix.at - track.fixAt) <= GAIT_LASTS_MS ? track.stepLengths : [];
  const stepLengths = length
    ? [...known, length].slice(-STRETCHES_KEPT)
    : known;
  return { fixAt: fix.at, marks, stepLengths };
}

/** The median of the recent stretches; null when GPS is silent or has none. */
export function measuredStepCm(track: Track, now: number): number | null {
  if (!isFresh(track.fixAt, now)) return null;
  const sorted = [...track.stepLengths].sort((a, b) => a - b);
  return sorted[Math.floor(sorted.length / 2)] ?? null;
}
