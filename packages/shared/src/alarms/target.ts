// An alarm's target: its range, and its form in a text field.

import { readTypedNumber } from '../text/typedNumber';
import { METERS_IN, type Units } from '../walking/units';
import type { AlarmType } from './alarm';

export interface TargetRange {
  min: number;
  max: number;
}

/** In steps and metres. */
export const TARGET_RANGE: Record<AlarmType, TargetRange> = {
  steps: { min: 100, max: 100_000 },
  distance: { min: 100, max: 50_000 },
};

type TargetProblem =
  'notANumber' | 'ambiguousNumber' | 'notWhole' | 'outOfRange';

const STEP_WORDS = /^(steps?|步|歩)?$/;
const DISTANCE_WORDS: [RegExp, number][] = [
  [/^(m|met(er|re)s?|米|公尺|メートル)$/, 1],
  [/^(kms?|kilomet(er|re)s?|公里|キロ(メートル)?)$/, METERS_IN.km],
  [/^(mi|miles?|英里|英哩|哩|マイル)$/, METERS_IN.mi],
];

/** The steps or metres in one typed unit. */
function sizeOf(
  unit: string,
  type: AlarmType,
  units: Units
): number | undefined {
  if (type === 'steps') return STEP_WORDS.test(unit) ? 1 : undefined;
  return unit
    ? DISTANCE_WORDS.find(([words]) => words.test(unit))?.[1]
    : METERS_IN[units];
}

export function readTarget(
  text: string,
  type: AlarmType,
  units: Units,
  range = TARGET_RANGE[type]
): { target: number } | { problem: TargetProblem } {
  // To a walker, 5k is a distance of five kilometres.
  const spelled =
    type === 'distance' ? text.normalize('NFKC').replace(/k\s*$/i, 'km') : text;
  const typed = readTypedNumber(
    spelled,
    unit => sizeOf(unit, type, units) === 1
  );
  if ('problem' in typed) return typed;
  const size = sizeOf(typed.unit, type, units);
  if (size === undefined) return { problem: 'notANumber' };
  if (type === 'steps' && !Number.isInteger(typed.value))
    return { problem: 'notWhole' };

  const target = Math.round(typed.value * size);
  return target < range.min || target > range.max
    ? { problem: 'outOfRange' }
    : { target };
}

/** The shortest text that reads back as exactly this target. */
export function targetText(
  target: number,
  type: AlarmType,
  units: Units
): string {
  if (type === 'steps') return String(target);
  for (let decimals = 0; ; decimals++) {
    const text = (target / METERS_IN[units]).toFixed(decimals);
    if (Math.round(Number(text) * METERS_IN[units]) === target) return text;
  }
}

/** The turn is an alarm of its own, so the whole way is at least two minimums. */
export function roundTripRange(type: AlarmType): TargetRange {
  return { ...TARGET_RANGE[type], min: 2 * TARGET_RANGE[type].min };
}
