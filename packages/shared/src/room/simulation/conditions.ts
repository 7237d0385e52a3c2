// The time of day and the weather, read once for each quarter hour.

import { dayPartAt } from '../../personality/types';
import { MINUTE } from '../../time/localTime';
import { ambienceAt, type Ambience } from '../ambience';
import type { Conditions } from './state';

const QUARTER_HOUR = 15 * MINUTE;
const AMBIENCE_PARTS = ['season', 'light', 'sunStep', 'temperature'] as const;

/** Keeps the `previous` ambience if it still holds, to spare a redraw. */
export function conditionsAt(
  at: number,
  timeZone: string,
  previous?: Ambience
): Conditions {
  const ambience = ambienceAt(at, timeZone);
  const isUnchanged =
    previous && AMBIENCE_PARTS.every(part => previous[part] === ambience[part]);
  return {
    ambience: isUnchanged ? previous : ambience,
    dayPart: dayPartAt(at, timeZone),
    holdUntil: (Math.floor(at / QUARTER_HOUR) + 1) * QUARTER_HOUR,
  };
}
