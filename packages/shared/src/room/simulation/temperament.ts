// How a cat's personality, its needs and the hour weight each behaviour.

import {
  TRAITS,
  type DayPart,
  type Interest,
  type Trait,
} from '../../personality/types';
import { MINUTE } from '../../time/localTime';
import type { Behaviour, Need, Pace } from '../behaviours/contract';
import type { Cat, Conditions } from './state';
import type { RoomCat } from './types';

/** How long a need takes to come back in full. */
export const NEED_RETURNS_IN: Record<Need, number> = {
  food: 45 * MINUTE,
  water: 20 * MINUTE,
  sleep: 2 * MINUTE,
  play: MINUTE,
  company: 3 * MINUTE,
};

const LIKED = { anyTime: 15, atItsTime: 40, atOtherTimes: 1.5 };
const TWO_HABITS_AT_ONCE = 6;
const IN_ACTIVE_HOURS: Record<Pace, number> = {
  asleep: 0.25,
  calm: 1,
  lively: 4,
};
const IN_QUIET_HOURS: Record<Pace, number> = {
  asleep: 1.6,
  calm: 1,
  lively: 0.5,
};
const AT_NIGHT: Record<Pace, number> = { asleep: 1.4, calm: 1, lively: 0.9 };
/** Cold and heat have naps of their own, which crowd out the usual ones. */
const USUAL_NAP_IN_COLD_OR_HEAT = 0.1;
const URGE = { least: 0.1, most: 1.5 };

/** `factor` when the trait is high, its inverse when low, otherwise 1. */
export function traitFactor(
  cat: RoomCat,
  trait: Trait,
  factor: number
): number {
  const level = cat.personality.traits[trait];
  if (!level) return 1;
  return level === 'high' ? factor : 1 / factor;
}

export function likesAny(
  cat: RoomCat,
  interests: readonly Interest[]
): boolean {
  return cat.personality.likes.some(liked => interests.includes(liked));
}

export function dislikesAny(
  cat: RoomCat,
  interests: readonly Interest[]
): boolean {
  return cat.personality.dislikes.some(disliked =>
    interests.includes(disliked)
  );
}

/** The liked interests that are not tied to another time of day. */
export function timelyHabits(
  { personality }: RoomCat,
  dayPart: DayPart
): Interest[] {
  return personality.likes.filter(interest => {
    const times = personality.habitTimes[interest];
    return !times?.length || times.includes(dayPart);
  });
}

/** 0 if the cat dislikes any of the interests, and 1 if it has no view. */
export function fondness(
  cat: RoomCat,
  interests: readonly Interest[],
  dayPart: DayPart
): number {
  if (dislikesAny(cat, interests)) return 0;
  if (!likesAny(cat, interests)) return 1;
  const timely = timelyHabits(cat, dayPart).filter(habit =>
    interests.includes(habit)
  );
  if (timely.length === 0) return LIKED.atOtherTimes;
  const isItsTime = timely.some(
    habit => cat.personality.habitTimes[habit]?.length
  );
  // Two habits at once, such as the sun at the window, beat either one alone.
  return (
    (isItsTime ? LIKED.atItsTime : LIKED.anyTime) *
    (timely.length > 1 ? TWO_HABITS_AT_ONCE : 1)
  );
}

function hourFactor(
  { personality: { activeAt } }: RoomCat,
  pace: Pace,
  dayPart: DayPart
): number {
  if (activeAt.length === 0) return dayPart === 'night' ? AT_NIGHT[pace] : 1;
  return (activeAt.includes(dayPart) ? IN_ACTIVE_HOURS : IN_QUIET_HOURS)[pace];
}

function weatherFactor(
  { weather, pace }: Behaviour,
  { ambience: { temperature } }: Conditions
): number {
  const isCrowdedOut = pace === 'asleep' && temperature !== 'mild';
  return (
    weather?.[temperature] ?? (isCrowdedOut ? USUAL_NAP_IN_COLD_OR_HEAT : 1)
  );
}

/** The share of its time that the cat would give the behaviour, needs aside. */
export function leaning(
  cat: RoomCat,
  behaviour: Behaviour,
  conditions: Conditions
): number {
  const liking = fondness(cat, behaviour.interests, conditions.dayPart);
  const nature = TRAITS.reduce(
    (product, trait) =>
      product * traitFactor(cat, trait, behaviour.traits?.[trait] ?? 1),
    hourFactor(cat, behaviour.pace, conditions.dayPart)
  );
  // A written habit holds even when it goes against the cat's nature.
  const character = liking * (liking > 1 ? Math.max(1, nature) : nature);
  return behaviour.share * character * weatherFactor(behaviour, conditions);
}

/** Low just after the need was met, and 1 once it is back in full. */
export function urge(cat: Cat, need: Need, now: number): number {
  const grown = (now - cat.needMetAt[need]) / NEED_RETURNS_IN[need];
  return Math.min(Math.max(grown, URGE.least), URGE.most);
}
