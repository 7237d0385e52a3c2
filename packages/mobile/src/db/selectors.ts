// Questions that services and screens both ask of the state.

import {
  stepsLeft,
  type Alarm,
  type Position,
} from '@pawchime/shared/alarms/alarm';
import type { Cat } from './schema/cats';
import type { Walk } from './schema/walking';
import type { State } from './state';

export function alarmsIn(state: State, ...states: Alarm['state'][]): Alarm[] {
  return Object.values(state.alarms).filter(alarm =>
    states.includes(alarm.state)
  );
}

export function nearestAlarm(state: State): Alarm | undefined {
  const left = (alarm: Alarm) =>
    stepsLeft(alarm, state.odometer, state.settings.strideCm);
  return alarmsIn(state, 'armed').sort((a, b) => left(a) - left(b))[0];
}

export function walkedOn(state: State, date: string): Position {
  return state.days[date] ?? { steps: 0, cm: 0 };
}

export function openWalk(state: State): Walk | undefined {
  const latest = state.walks[Object.keys(state.walks).at(-1) ?? ''];
  return latest?.endAt === null ? latest : undefined;
}

/** Newest first. */
export function finishedWalks(state: State): Walk[] {
  return Object.values(state.walks)
    .filter(walk => walk.endAt !== null)
    .reverse();
}

/** Every cat but the visitors. */
export function ownCats(state: State): Cat[] {
  return Object.values(state.cats).filter(cat => cat.origin !== 'visitor');
}

export function isAway(cat: Cat): boolean {
  return cat.origin !== 'visitor' && cat.visitEndsAt !== null;
}

/** The chosen cat, or the first one at home until one is chosen. */
export function companionOf(state: State): Cat | undefined {
  const chosen = state.cats[state.settings.companionCatId ?? ''];
  return chosen && !isAway(chosen)
    ? chosen
    : ownCats(state).find(cat => !isAway(cat));
}
