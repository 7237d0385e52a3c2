// Moves the room through time, from one change to the next.

import { MINUTE } from '../../time/localTime';
import type { Need } from '../behaviours/contract';
import { endActivity } from './activity';
import { cheapest } from './cheapest';
import { chooseActivity } from './choose';
import { conditionsAt } from './conditions';
import { tidyForgottenObjects } from './objects';
import type { Cat, Room } from './state';
import { NEED_RETURNS_IN, timelyHabits } from './temperament';
import type { RoomCat } from './types';

/** How long a cat keeps trying to show a habit whose place is taken. */
const HABITS_SHOWN_WITHIN = 3 * MINUTE;

function dueAt(cat: Cat): number {
  return cat.steps[0]?.segment.endAt ?? Infinity;
}

export function nextChangeAt(room: Room): number {
  return room.cats.reduce(
    (soonest, cat) => Math.min(soonest, dueAt(cat)),
    room.conditions.holdUntil - room.lag
  );
}

export function setClock(room: Room, at: number): void {
  const { now, lag, timeZone, conditions } = room;
  if (at < now || at + lag >= conditions.holdUntil)
    room.conditions = conditionsAt(at + lag, timeZone, conditions.ambience);
  room.now = at;
}

function finishStep(room: Room, cat: Cat): void {
  cat.steps[0]?.outcome?.();
  if (cat.steps.length > 1) {
    cat.steps.shift();
  } else {
    tidyForgottenObjects(room);
    chooseActivity(room, cat);
  }
}

/** Plays every change in order, so the size of the strides makes no difference. */
export function playUntil(room: Room, at: number): void {
  let cat = cheapest(room.cats, dueAt);
  while (cat && dueAt(cat) <= at) {
    setClock(room, Math.max(room.now, dueAt(cat)));
    finishStep(room, cat);
    cat = cheapest(room.cats, dueAt);
  }
  setClock(room, at);
}

/** Has the cat act out its written habits before anything else. */
export function queueHabits(room: Room, cat: Cat): void {
  cat.habitsToShow = timelyHabits(cat, room.conditions.dayPart);
  cat.showsHabitsUntil = room.now + HABITS_SHOWN_WITHIN;
}

/** The cat appears in the middle of an activity. */
export function admitCat(
  room: Room,
  { id, personality, mood, isAngel }: RoomCat
): void {
  const lately = (need: Need) =>
    room.now - (0.3 + room.random()) * NEED_RETURNS_IN[need];
  const cat: Cat = {
    id,
    personality,
    mood,
    isAngel,
    steps: [],
    activity: undefined,
    needMetAt: {
      food: lately('food'),
      water: lately('water'),
      sleep: lately('sleep'),
      play: lately('play'),
      company: lately('company'),
    },
    habitsToShow: [],
    showsHabitsUntil: room.now,
  };
  room.cats.push(cat);
  queueHabits(room, cat);
  chooseActivity(room, cat);
  playUntil(room, room.now);
}

export function dismissCat(room: Room, cat: Cat): void {
  endActivity(room, cat);
  room.seating.release(cat.id);
  room.cats = room.cats.filter(other => other !== cat);
}

/** Finds something else for each cat whose partner has been called away. */
export function releaseLonePartners(room: Room): void {
  for (const cat of room.cats) {
    const { activity } = cat;
    if (!activity || activity.partnerId === null) continue;
    const partner = room.cats.find(other => other.id === activity.partnerId);
    if (partner?.activity?.partnerId !== cat.id) chooseActivity(room, cat);
  }
}
