// Starts and ends activities: a behaviour writes a script, and the cat adopts it.

import { SECOND } from '../../time/localTime';
import { BEHAVIOURS, type BehaviourId } from '../behaviours/catalog';
import type { Behaviour, Pace, Turn } from '../behaviours/contract';
import { Script } from './script';
import { placeInterests } from './seats';
import type { Cat, Room } from './state';
import { likesAny } from './temperament';

interface Request {
  /** Cuts a long activity short. */
  mostSeconds?: number;
  itemId?: string;
}

/** A cat keeps at what it likes for longer. */
const LIKED_LENGTH = 1.4;
/** How much of its activity a cat may have behind it when it first appears. */
const MOST_DONE_ON_ENTRY = 0.4;

const MOST_CATS_AT_FULL_PACE = 5;
const MOST_EASE = 2.2;

/** Life slows down in a crowd, which would otherwise be too busy to follow. */
function crowdEase({ cats }: Room, pace: Pace): number {
  if (pace === 'lively') return 1;
  const ease = Math.min(
    Math.max(1, cats.length / MOST_CATS_AT_FULL_PACE),
    MOST_EASE
  );
  return pace === 'asleep' ? ease * ease : ease;
}

export function usualSeconds(cat: Cat, behaviour: Behaviour): number {
  return (
    behaviour.seconds * (likesAny(cat, behaviour.interests) ? LIKED_LENGTH : 1)
  );
}

export function isAsleep({ activity }: Cat): boolean {
  return (
    activity !== undefined && BEHAVIOURS[activity.behaviourId].pace === 'asleep'
  );
}

/** Cats are not called away from a nap, a game, a meal, a habit or the user. */
function isAvailable(cat: Cat): boolean {
  const { activity } = cat;
  if (!activity || activity.partnerId !== null) return false;
  const { pace, share, need } = BEHAVIOURS[activity.behaviourId];
  return (
    pace === 'calm' && share > 0 && !need && !likesAny(cat, activity.interests)
  );
}

export function endActivity(room: Room, cat: Cat): void {
  const { activity } = cat;
  cat.activity = undefined;
  if (activity && room.now > activity.startAt) {
    activity.endAt = Math.min(activity.endAt, room.now);
    room.onActivity?.(activity);
  }
}

function adopt(
  room: Room,
  script: Script,
  behaviourId: BehaviourId,
  partner?: Cat
): void {
  const { cat, seat } = script;
  const { need, interests: ownInterests } = BEHAVIOURS[behaviourId];
  const interests = ownInterests.concat(
    placeInterests(seat).filter(each => !ownInterests.includes(each))
  );
  endActivity(room, cat);
  cat.steps = script.steps;
  cat.activity = {
    catId: cat.id,
    behaviourId,
    interests,
    startAt: Math.max(script.arrivedAt ?? room.now, room.now),
    endAt: script.at,
    place: seat.place,
    itemId: seat.itemId,
    partnerId: partner?.id ?? null,
  };
  cat.habitsToShow = cat.habitsToShow.filter(
    habit => !interests.includes(habit)
  );
  if (need) cat.needMetAt[need] = script.at;
  if (partner) cat.needMetAt.company = script.at;
}

/** False, with the cat left as it was, if the behaviour is not possible now. */
export function startActivity(
  room: Room,
  cat: Cat,
  behaviourId: BehaviourId,
  { mostSeconds = Infinity, itemId }: Request = {}
): boolean {
  const behaviour = BEHAVIOURS[behaviourId];
  const ease = behaviour.share > 0 ? crowdEase(room, behaviour.pace) : 1;
  const seconds =
    Math.min(usualSeconds(cat, behaviour) * ease, mostSeconds) *
    (0.7 + 0.6 * room.random());
  const script = new Script(room, cat);
  if (script.isOffstage) {
    script.at -= Math.round(
      room.random() * MOST_DONE_ON_ENTRY * seconds * SECOND
    );
  }
  const turn: Turn = {
    room,
    cat,
    behaviour,
    script,
    seconds,
    itemId,
    isAvailable,
    guest: undefined,
  };
  if (!behaviour.plan(turn)) return false;
  const { guest } = turn;
  adopt(room, script, behaviourId, guest?.cat);
  if (guest) adopt(room, guest, behaviourId, cat);
  return true;
}
