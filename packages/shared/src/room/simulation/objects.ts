// Loose objects: the things that cats push off ledges, and souvenirs.

import type { Point } from '../../pixels/image';
import { MINUTE } from '../../time/localTime';
import { ledgeDepth } from '../depth';
import { furnitureKind } from '../furniture/catalog';
import type { PlacedItem } from '../furniture/types';
import { CELL } from '../geometry';
import { footprint } from '../layout';
import { cheapest } from './cheapest';
import { distance, motionBetween, positionAt, type Position } from './motion';
import { floorSeat, pointOn } from './seats';
import type { LooseObject, Room } from './state';
import type { ObjectView } from './types';

const FALL = { ms: 480, arc: 9 };
const ROLL = { ms: 600, arc: 0 };
const RETURN = { ms: 400, arc: 14 };
/** A fallen object that no cat has touched for this long goes back by itself. */
const TIDIED_AFTER = 5 * MINUTE;

function lyingAt(
  room: Room,
  position: Position,
  view: Omit<ObjectView, 'motion'>
): ObjectView {
  return { ...view, motion: motionBetween(position, position, room.now, 0) };
}

function move(
  room: Room,
  object: LooseObject,
  to: Position,
  { ms, arc }: typeof FALL,
  state = object.view.state
): void {
  const from = positionAt(object.view.motion, room.now);
  object.view = {
    ...object.view,
    state,
    motion: motionBetween(from, to, room.now, ms, arc),
  };
}

export function knockOff(room: Room, object: LooseObject): void {
  if (object.home) move(room, object, object.home.landing, FALL, 'fallen');
}

export function roll(room: Room, object: LooseObject, to: Point): void {
  move(room, object, floorSeat(to), ROLL);
}

export function returnToLedge(room: Room, object: LooseObject): void {
  if (object.home) move(room, object, object.home.ledge, RETURN, 'resting');
}

/** The id of the cat that is playing with the object. */
export function playerOf(
  room: Room,
  { claim }: LooseObject
): string | undefined {
  return claim && claim.until > room.now ? claim.catId : undefined;
}

export function tidyForgottenObjects(room: Room): void {
  for (const object of room.objects) {
    const { state, motion } = object.view;
    if (
      state === 'fallen' &&
      room.now - motion.endAt > TIDIED_AFTER &&
      !playerOf(room, object)
    ) {
      returnToLedge(room, object);
    }
  }
}

function ledgeObject(room: Room, item: PlacedItem): LooseObject | undefined {
  const { ledge } = furnitureKind(item.catalogId);
  if (!ledge) return undefined;
  const id = `ledge:${item.id}`;
  const point = pointOn(item, ledge);
  const below = room.seating.floor.nearestCell({
    x: point.x,
    y: footprint(item).bottom + CELL / 2,
  });
  const home = {
    itemId: item.id,
    ledge: { point, depth: ledgeDepth(item) },
    landing: floorSeat(below.point),
  };
  const known = room.objects.find(object => object.view.id === id);
  if (known?.home && distance(known.home.ledge.point, point) === 0)
    return Object.assign(known, { home });
  return {
    home,
    view: lyingAt(room, home.ledge, {
      id,
      state: 'resting',
      objectId: ledge.objectId,
    }),
  };
}

function souvenir(
  room: Room,
  objectId: string,
  others: readonly LooseObject[]
): LooseObject | undefined {
  const id = `souvenir:${objectId}`;
  const known = room.objects.find(object => object.view.id === id);
  if (known) return known;
  const { seating, random } = room;
  const cell = cheapest(seating.floor.cells, each => {
    const nearby = others.filter(
      other => distance(other.view.motion.to, each.point) < 2 * CELL
    );
    return seating.restingCost(each) + (nearby.length + random()) * CELL;
  });
  return (
    cell && {
      view: lyingAt(room, floorSeat(cell.point), {
        id,
        state: 'souvenir',
        objectId,
      }),
    }
  );
}

/** Matches the objects to the room's items, and rolls any out from under them. */
export function arrangeObjects(
  room: Room,
  souvenirIds: readonly string[]
): void {
  const objects = room.items.flatMap(item => ledgeObject(room, item) ?? []);
  for (const souvenirId of new Set(souvenirIds)) {
    const object = souvenir(room, souvenirId, objects);
    if (object) objects.push(object);
  }
  room.objects = objects;

  const { floor } = room.seating;
  for (const object of objects) {
    const { to } = object.view.motion;
    if (object.view.state !== 'resting' && !floor.isOpenAt(to.x, to.y)) {
      roll(room, object, floor.nearestCell(to).point);
    }
  }
}
