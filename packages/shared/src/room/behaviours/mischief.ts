// Games with loose objects: pushing them off ledges and batting them about.

import type { Point } from '../../pixels/image';
import { pick } from '../../random/random';
import { CELL } from '../geometry';
import { HALF_CAT_WIDTH, withinWalls } from '../simulation/cells';
import { cheapest } from '../simulation/cheapest';
import { distance } from '../simulation/motion';
import { knockOff, playerOf, roll } from '../simulation/objects';
import { floorSeat, type Seat } from '../simulation/seats';
import type { LooseObject, Room } from '../simulation/state';
import type { ObjectView } from '../simulation/types';
import { at, type Behaviour, type Turn } from './contract';
import { inTwoBouts } from './moves';
import { freeSeat, seatFor } from './places';
import { GAME } from './playing';

const LONGEST_ROLL = 3 * CELL;
const SECONDS_PER_BAT = 3.5;

function idleObjects(room: Room, state: ObjectView['state']): LooseObject[] {
  return room.objects.filter(
    object =>
      object.view.state === state && playerOf(room, object) === undefined
  );
}

function pushOffLedge(turn: Turn): boolean {
  const { room, cat, script } = turn;
  const resting = idleObjects(room, 'resting');
  const objectBy = (seat: Seat) =>
    resting.find(({ home }) => home?.itemId === seat.itemId);
  const seat = freeSeat(
    turn,
    each => each.uses.includes('pushing') && objectBy(each) !== undefined
  );
  const object = seat && objectBy(seat);
  if (!seat || !object) return false;

  // A trial tap and an innocent look away come before the real push.
  script.goTo(seat).face(object.view.motion.to).act('sit', 2).act('push', 1.2);
  script.turnRound().act('sit', 1.8).turnRound();
  script.act('push', 1.4).causing(() => knockOff(room, object));
  script.act('crouch', 1.5).act('sit', 3, 'note');
  object.claim = { catId: cat.id, until: script.at };
  return true;
}

/** Somewhere in plain sight that an object can roll to in a straight line. */
function rollTarget({ seating, random }: Room, from: Point): Point {
  const inReach = seating.floor.cells.filter(
    ({ point }) =>
      point.x !== from.x &&
      distance(point, from) <= LONGEST_ROLL &&
      seating.floor.isClearBetween(from, point)
  );
  return (
    cheapest(
      inReach,
      cell => seating.restingCost(cell) + random() * LONGEST_ROLL
    )?.point ?? from
  );
}

function batAbout(state: ObjectView['state']): Behaviour['plan'] {
  return ({ room, cat, script, seconds }) => {
    const object = pick(room.random, idleObjects(room, state));
    if (!object) return false;
    let lying = object.view.motion.to;
    for (let bat = 0; bat < seconds / SECONDS_PER_BAT; bat++) {
      const target = rollTarget(room, lying);
      const behind = withinWalls(
        lying.x + (target.x > lying.x ? -HALF_CAT_WIDTH : HALF_CAT_WIDTH)
      );
      const stance = room.seating.floor.isOpenAt(behind, lying.y)
        ? { x: behind, y: lying.y }
        : lying;
      script
        .goTo(floorSeat(stance), bat === 0 ? 'walk' : 'run')
        .face(target)
        .act('push', 1)
        .causing(() => roll(room, object, target))
        .act('crouch', 1.5);
      lying = target;
    }
    object.claim = { catId: cat.id, until: script.at };
    return true;
  };
}

export const MISCHIEF = {
  pushOffLedge: {
    interests: ['pushing'],
    pace: 'lively',
    share: 0.8,
    seconds: 11,
    traits: { mischief: 4 },
    plan: pushOffLedge,
  },
  patrolLedge: {
    interests: ['pushing'],
    pace: 'calm',
    share: 0.4,
    seconds: 10,
    traits: { mischief: 2 },
    plan: at(seatFor('pushing'), inTwoBouts('sit', 'push')),
  },
  batFallenObject: {
    ...GAME,
    interests: ['pushing'],
    share: 0.4,
    seconds: 9,
    traits: { mischief: 2.5 },
    plan: batAbout('fallen'),
  },
  batSouvenir: {
    ...GAME,
    interests: ['toy'],
    share: 1.3,
    seconds: 11,
    traits: { energy: 2 },
    plan: batAbout('souvenir'),
  },
} satisfies Record<string, Behaviour>;
