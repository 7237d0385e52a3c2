// The moments of a walk that deserve a buzz, found by comparing two states.

import { progressOf, type Alarm } from '@pawchime/shared/alarms/alarm';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import type { Beat } from '@pawchime/shared/encounters/streetCats/signature';
import { RHYTHMS } from '@pawchime/shared/watch/rhythms';
import type { Meeting } from '../../db/schema/encounters';
import { alarmsIn, nearestAlarm } from '../../db/selectors';
import type { State } from '../../db/state';
import { waitingMeetings } from '../encounters/meetings';

const QUARTERS = [1, 2, 3] as const;

export type Moment =
  | { type: 'quarter'; alarm: Alarm; quarter: (typeof QUARTERS)[number] }
  | { type: 'arrival' }
  | { type: 'meeting' | 'replay'; meeting: Meeting };

/** The alarm chosen on the watch while that is armed, or else the nearest. */
export function followedAlarm(state: State): Alarm | undefined {
  return (
    alarmsIn(state, 'armed').find(alarm => state.watchAlarm[alarm.id]) ??
    nearestAlarm(state)
  );
}

function alarmMoments(before: State, state: State): Moment[] {
  const hasArrived = alarmsIn(state, 'reached').some(
    alarm => before.alarms[alarm.id]?.state !== 'reached'
  );
  if (hasArrived) return [{ type: 'arrival' }];

  const alarm = followedAlarm(state);
  if (!alarm) return [];
  // One alarm at two positions, so that only walking crosses a quarter.
  const from = 4 * progressOf(alarm, before.odometer);
  const to = 4 * progressOf(alarm, state.odometer);
  const quarter = QUARTERS.findLast(each => from < each && each <= to);
  return quarter ? [{ type: 'quarter', alarm, quarter }] : [];
}

/** Of several meetings in one reading, the older ones wait in silence. */
export function momentsBetween(before: State, state: State): Moment[] {
  const moments = alarmMoments(before, state);
  const meeting = waitingMeetings(state).at(-1);
  if (meeting && meeting.id > before.dice.rollCount)
    moments.push({ type: 'meeting', meeting });
  return moments;
}

export function rhythmOf(moment: Moment): readonly Beat[] {
  if (!('meeting' in moment)) return RHYTHMS[moment.type];
  const { kindId } = moment.meeting;
  return kindId === null ? RHYTHMS.souvenir : streetCatKind(kindId).signature;
}
