// Decides what a cat does next, by habit, need and chance.

import type { Interest, Personality } from '../../personality/types';
import { pickWeighted } from '../../random/random';
import type { Temperature } from '../ambience';
import {
  BEHAVIOUR_IDS,
  BEHAVIOURS,
  SEQUELS,
  type BehaviourId,
} from '../behaviours/catalog';
import type { Need } from '../behaviours/contract';
import { isAsleep, startActivity, usualSeconds } from './activity';
import type { Cat, Room } from './state';
import { leaning, likesAny, urge } from './temperament';

interface Option {
  id: BehaviourId;
  interests: readonly Interest[];
  isNap: boolean;
  /** Weights by time spent, and by how often it must start to fill that time. */
  share: number;
  frequency: number;
  /** A cat does what it likes whether or not it needs to. */
  need: Need | undefined;
}

const USUAL_TRAVEL_SECONDS = 4;
/** The time in which a cat gets round all of its habits after the room opens. */
const HABIT_ROUND_SECONDS = 40;
/** The last cat awake seldom lies down, so there is always someone to watch. */
const LAST_AWAKE_NAPS = { mild: 0.01, cold: 0.1, hot: 0.1 };
const FEWEST_CATS_TO_KEEP_WATCH = 3;
const COMFORTS: Record<Temperature, readonly BehaviourId[]> = {
  cold: ['curlInBed', 'curlOnFloor'],
  mild: [],
  hot: ['sprawl'],
};
const COMFORT_BEFORE_HABITS_SECONDS = 14;

const knownOptions = new WeakMap<
  Personality,
  { when: string; options: Option[] }
>();

function optionsFor({ conditions }: Room, cat: Cat): Option[] {
  const when = conditions.dayPart + conditions.ambience.temperature;
  const known = knownOptions.get(cat.personality);
  if (known?.when === when) return known.options;

  const options = BEHAVIOUR_IDS.map(id => {
    const behaviour = BEHAVIOURS[id];
    const share = leaning(cat, behaviour, conditions);
    return {
      id,
      interests: behaviour.interests,
      isNap: behaviour.pace === 'asleep',
      share,
      frequency: share / (usualSeconds(cat, behaviour) + USUAL_TRAVEL_SECONDS),
      need: likesAny(cat, behaviour.interests) ? undefined : behaviour.need,
    };
  }).filter(option => option.share > 0);
  knownOptions.set(cat.personality, { when, options });
  return options;
}

function napFactor({ cats, conditions }: Room, cat: Cat): number {
  const isLastAwake =
    cats.length >= FEWEST_CATS_TO_KEEP_WATCH &&
    cats.every(other => other === cat || isAsleep(other));
  return isLastAwake ? LAST_AWAKE_NAPS[conditions.ambience.temperature] : 1;
}

/** Draws options until one of them proves possible. */
function startOneOf(
  room: Room,
  cat: Cat,
  options: readonly Option[],
  mostSeconds?: number
): boolean {
  const naps = napFactor(room, cat);
  // A glance into the room is likelier to catch a long activity than a short one.
  const isEntering = cat.steps.length === 0;
  const drawn = pickWeighted(
    room.random,
    options,
    option =>
      (isEntering ? option.share : option.frequency) *
      (option.need ? urge(cat, option.need, room.now) : 1) *
      (option.isNap ? naps : 1)
  );
  if (!drawn) return false;
  if (startActivity(room, cat, drawn.id, { mostSeconds })) return true;
  const others = options.filter(option => option !== drawn);
  return startOneOf(room, cat, others, mostSeconds);
}

/** Prefers what shows two habits at once, such as sunning at the window. */
function showHabit(room: Room, cat: Cat): boolean {
  const habits = cat.habitsToShow;
  return [2, 1].some(count => {
    const showing = optionsFor(room, cat).filter(
      ({ interests }) =>
        interests.filter(each => habits.includes(each)).length === count
    );
    return startOneOf(
      room,
      cat,
      showing,
      HABIT_ROUND_SECONDS / cat.personality.likes.length
    );
  });
}

/** Cold or heat shows on a cat when the room opens, before its habits do. */
function showWeather(room: Room, cat: Cat): boolean {
  const comforts = COMFORTS[room.conditions.ambience.temperature];
  if (cat.steps.length > 0 || comforts.length === 0) return false;
  const showing = optionsFor(room, cat).filter(({ id }) =>
    comforts.includes(id)
  );
  return startOneOf(room, cat, showing, COMFORT_BEFORE_HABITS_SECONDS);
}

/** A cat that cares nothing for a seat gives it up to one with the habit. */
function makeWayFor(room: Room, cat: Cat): boolean {
  const occupant = room.cats.find(other => {
    const uses = room.seating.seatOf(other.id)?.uses ?? [];
    const wanted = cat.habitsToShow.filter(habit => uses.includes(habit));
    return (
      wanted.length > 0 &&
      !likesAny(other, other.activity?.interests ?? []) &&
      other !== cat
    );
  });
  return occupant !== undefined && startActivity(room, occupant, 'wander');
}

export function chooseActivity(room: Room, cat: Cat): void {
  const sequel = cat.activity && SEQUELS[cat.activity.behaviourId];
  if (sequel && startActivity(room, cat, sequel)) return;
  if (cat.habitsToShow.length > 0 && room.now < cat.showsHabitsUntil) {
    if (showWeather(room, cat) || showHabit(room, cat)) return;
    if (makeWayFor(room, cat) && showHabit(room, cat)) return;
  }
  // Sitting about is always possible, so the draw cannot come up empty.
  startOneOf(room, cat, optionsFor(room, cat));
}
