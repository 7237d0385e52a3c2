// Decides what a cat does next, by habit, need and chance.

import type { Personality } from '../../personality/types';
import { pickWeighted } from '../../random/random';
import {
  BEHAVIOUR_IDS,
  BEHAVIOURS,
  SEQUELS,
  type BehaviourId,
} from '../behaviours/catalog';
import type { Behaviour, Need } from '../behaviours/contract';
import { isAsleep, startActivity, usualSeconds } from './activity';
import type { Cat, Room } from './state';
import { leaning, likesAny, urge } from './temperament';

interface Option {
  id: BehaviourId;
  behaviour: Behaviour;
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
      behaviour,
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
  const weightOf = ({ behaviour, share, frequency, need }: Option) =>
    (isEntering ? share : frequency) *
    (need ? urge(cat, need, room.now) : 1) *
    (behaviour.pace === 'asleep' ? naps : 1);

  const drawn = pickWeighted(room.random, options, weightOf);
  if (!drawn) return false;
  return (
    startActivity(room, cat, drawn.id, { mostSeconds }) ||
    startOneOf(
      room,
      cat,
      options.filter(option => option !== drawn),
      mostSeconds
    )
  );
}

/** Prefers what shows two habits at once, such as sunning at the window. */
function showHabit(room: Room, cat: Cat): boolean {
  const habits = cat.habitsToShow;
  if (habits.length === 0 || room.now > cat.showsHabitsUntil) return false;
  return [2, 1].some(count => {
    const showing = optionsFor(room, cat).filter(
      ({ behaviour }) =>
        behaviour.interests.filter(each => habits.includes(each)).length ===
        count
    );
    return startOneOf(
      room,
      cat,
      showing,
      HABIT_ROUND_SECONDS / cat.personality.likes.length
    );
  });
}

export function chooseActivity(room: Room, cat: Cat): void {
  const sequel = cat.activity && SEQUELS[cat.activity.behaviourId];
  if (sequel && startActivity(room, cat, sequel)) return;
  // Sitting about is always possible, so the draw cannot come up empty.
  if (!showHabit(room, cat)) startOneOf(room, cat, optionsFor(room, cat));
}
