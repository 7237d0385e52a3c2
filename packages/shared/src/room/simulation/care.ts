// How the cats answer what the user does: strokes, food, the toy, coming home.

import type { Point } from '../../pixels/image';
import type { BehaviourId } from '../behaviours/catalog';
import { isAsleep, startActivity } from './activity';
import { chooseActivity } from './choose';
import { distance } from './motion';
import { playerOf, returnToLedge } from './objects';
import type { Cat, Room } from './state';
import {
  dislikesAny,
  fondness,
  likesAny,
  traitFactor,
  urge,
} from './temperament';

export type PetReaction = Extract<
  BehaviourId,
  'enjoyStrokes' | 'startle' | 'shrugOff'
>;

const FEWEST_SERVINGS = 6;
const SERVINGS_PER_CAT = 3;
const MOST_DINERS = 6;
const MOST_CHASERS = 4;
const MOST_GREETERS = 6;
/** A chaser changes course once the toy is this far from where it is heading. */
const TOY_ESCAPE_DISTANCE = 44;
const CHASER_REACTION_MS = 400;

/** Up to `most` cats, keenest first, leaving out any with no keenness at all. */
function keenest(
  room: Room,
  most: number,
  keennessOf: (cat: Cat) => number
): Cat[] {
  return room.cats
    .map(cat => ({
      cat,
      keenness:
        keennessOf(cat) * (isAsleep(cat) ? 0.4 : 1) * (1 + room.random()),
    }))
    .filter(({ keenness }) => keenness > 0)
    .sort((a, b) => b.keenness - a.keenness)
    .slice(0, most)
    .map(({ cat }) => cat);
}

function reactionToStrokes(cat: Cat): PetReaction {
  const { boldness, affection } = cat.personality.traits;
  if (likesAny(cat, ['petting'])) return 'enjoyStrokes';
  if (boldness === 'low' && affection !== 'high') return 'startle';
  return affection === 'low' || dislikesAny(cat, ['petting'])
    ? 'shrugOff'
    : 'enjoyStrokes';
}

export function pet(room: Room, cat: Cat): PetReaction {
  const reaction = reactionToStrokes(cat);
  startActivity(room, cat, reaction);
  return reaction;
}

export function fullServings(catCount: number): number {
  return Math.max(FEWEST_SERVINGS, catCount * SERVINGS_PER_CAT);
}

export function fillBowls(room: Room): void {
  room.servings = fullServings(room.cats.length);
  const hunger = (cat: Cat) => {
    const doing = cat.activity?.behaviourId;
    if (doing === 'eat') return 0;
    return doing === 'waitByBowl'
      ? 100
      : urge(cat, 'food', room.now) * traitFactor(cat, 'appetite', 4);
  };
  for (const cat of keenest(room, MOST_DINERS, hunger))
    startActivity(room, cat, 'eat');
}

export function greet(room: Room): void {
  const warmth = (cat: Cat) =>
    traitFactor(cat, 'affection', 4) * traitFactor(cat, 'boldness', 2);
  for (const cat of keenest(room, MOST_GREETERS, warmth)) {
    startActivity(
      room,
      cat,
      reactionToStrokes(cat) === 'enjoyStrokes' ? 'greet' : 'greetFromAfar'
    );
  }
}

function hasLostToy(room: Room, cat: Cat, toy: Point): boolean {
  const { seating, now } = room;
  const heading = seating.seatOf(cat.id);
  const present = cat.steps[0]?.segment;
  return (
    heading !== undefined &&
    present !== undefined &&
    now - present.startAt >= CHASER_REACTION_MS &&
    distance(heading.point, seating.floor.nearestCell(toy).point) >
      TOY_ESCAPE_DISTANCE
  );
}

export function moveToy(room: Room, toy: Point): void {
  room.toy = toy;
  const chasers = room.cats.filter(
    cat => cat.activity?.behaviourId === 'chaseToy'
  );
  const playfulness = (cat: Cat) =>
    fondness(cat, ['toy'], room.conditions.dayPart) *
    traitFactor(cat, 'energy', 3) *
    traitFactor(cat, 'boldness', 2);
  const starting =
    chasers.length > 0
      ? chasers.filter(cat => hasLostToy(room, cat, toy))
      : keenest(room, MOST_CHASERS, playfulness);
  // A chaser's side of the toy follows from its place in the room's order.
  for (const cat of room.cats.filter(each => starting.includes(each)))
    startActivity(room, cat, 'chaseToy');
}

export function putBack(room: Room, id: string): boolean {
  const object = room.objects.find(
    ({ view }) => view.id === id && view.state === 'fallen'
  );
  if (!object) return false;
  const player = room.cats.find(cat => cat.id === playerOf(room, object));
  object.claim = undefined;
  returnToLedge(room, object);
  if (player) chooseActivity(room, player);
  return true;
}
