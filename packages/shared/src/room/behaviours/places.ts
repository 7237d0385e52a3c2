// The ways in which behaviours find somewhere to happen.

import type { Point } from '../../pixels/image';
import { pick } from '../../random/random';
import { sunbeam } from '../ambience';
import type { SpotUse } from '../furniture/types';
import { FLOOR_TOP, ROOM_HEIGHT, ROOM_WIDTH } from '../geometry';
import { cellAt, cellUnder, withinWalls, type Cell } from '../simulation/cells';
import { cheapest } from '../simulation/cheapest';
import { distance } from '../simulation/motion';
import { OVERLAP } from '../simulation/seating';
import { floorSeat, placeInterests, type Seat } from '../simulation/seats';
import type { Cat } from '../simulation/state';
import { dislikesAny } from '../simulation/temperament';
import type { FindSeat, Turn } from './contract';

type Seeker = Pick<Turn, 'room' | 'cat'>;
/** In pixels of extra walking; Infinity rules the cell out. */
type CellCost = (cell: Cell) => number;

/** Where the cats take the user to be. */
export const FRONT: Point = { x: ROOM_WIDTH / 2, y: ROOM_HEIGHT };
/** A lying cat's middle is this far above its feet. */
const BODY_LIFT = 6;
/** Cats are wider than cells, so each of a pair stands this far back. */
const HEAD_ROOM = 4;

function bestCell({ room, cat }: Seeker, costOf: CellCost): Cell | undefined {
  const { seating } = room;
  return seating.without(cat.id, () =>
    cheapest(
      seating.floor.cells,
      cell => seating.restingCost(cell) + costOf(cell)
    )
  );
}

/** Clear floor near the point. A greater `pull` puts up with more to be near. */
export function floorNear(
  { room: { seating }, cat }: Seeker,
  point: Point,
  pull = 1
): Seat {
  const cell = seating.without(cat.id, () => seating.bestCellNear(point, pull));
  return seating.seatIn(cell ?? seating.floor.nearestCell(point), cat.id);
}

/** Bold cats favour the front of the room, and shy ones the back. */
function somewhere({ room: { random }, cat }: Seeker): Point {
  const { boldness } = cat.personality.traits;
  const skew = boldness ? { high: 0.5, low: 3 }[boldness] : 1;
  return {
    x: random() * ROOM_WIDTH,
    y: FLOOR_TOP + random() ** skew * (ROOM_HEIGHT - FLOOR_TOP),
  };
}

export function openFloor(seeker: Seeker): Seat {
  return floorNear(seeker, somewhere(seeker));
}

/** Clear floor a good run away from the point. */
export function floorAwayFrom(seeker: Seeker, point: Point): Seat {
  const { y } = somewhere(seeker);
  const across = ROOM_WIDTH * (0.35 + 0.3 * seeker.room.random());
  return floorNear(seeker, { x: (point.x + across) % ROOM_WIDTH, y });
}

export function frontOfRoom(seeker: Seeker): Seat {
  return floorNear(seeker, FRONT);
}

export function nearbyFloor(turn: Turn): Seat {
  return floorNear(turn, turn.script.seat.entry);
}

/** Exactly where the cat is, even in mid-stride. */
export function onTheSpot(turn: Turn): Seat {
  const { room, cat, script } = turn;
  return room.seating.isFree(script.seat.key, cat.id)
    ? script.seat
    : nearbyFloor(turn);
}

/** Where the cat is, unless it is in the way there or too hemmed in to move. */
export function hereabouts(turn: Turn): Seat {
  const {
    room,
    script: { seat },
  } = turn;
  const isPerched = seat.place === 'on' || seat.place === 'sill';
  const cell = cellUnder(seat.point.x, seat.point.y);
  const hasClearFloor =
    seat.key !== null &&
    seat.itemId === null &&
    cell &&
    room.seating.crowdingAt(cell) === OVERLAP.same;
  return (isPerched || hasClearFloor) && isUsable(turn, seat)
    ? seat
    : nearbyFloor(turn);
}

function isUsable({ room, cat }: Seeker, seat: Seat): boolean {
  return (
    room.seating.isFree(seat.key, cat.id) &&
    !dislikesAny(cat, placeInterests(seat))
  );
}

/** Any free seat that suits, in no kind of place that the cat dislikes. */
export function freeSeat(
  seeker: Seeker,
  suits: (seat: Seat) => boolean
): Seat | undefined {
  const { random, seating } = seeker.room;
  return pick(
    random,
    seating.seats.filter(seat => suits(seat) && isUsable(seeker, seat))
  );
}

export function seatFor(use: SpotUse): FindSeat {
  return turn => freeSeat(turn, seat => seat.uses.includes(use));
}

/** As `seatFor`, but a cat that has such a seat stays in it. */
export function settledSeatFor(use: SpotUse): FindSeat {
  return turn => {
    const { seat } = turn.script;
    return seat.uses.includes(use) && isUsable(turn, seat)
      ? seat
      : seatFor(use)(turn);
  };
}

export function onlyIf(
  holds: (turn: Turn) => boolean,
  findSeat: FindSeat
): FindSeat {
  return turn => (holds(turn) ? findSeat(turn) : undefined);
}

export function isSunUp({ room }: Seeker): boolean {
  return room.conditions.ambience.sunStep !== null;
}

export function inSunbeam(turn: Turn): Seat | undefined {
  const { conditions, random, seating } = turn.room;
  if (conditions.ambience.sunStep === null) return undefined;
  const { top, bottom, topLeft, bottomLeft, width } = sunbeam(
    conditions.ambience.sunStep
  );
  const favouriteY = top + random() * (bottom - top);
  const cell = bestCell(turn, each => {
    const { point } = each;
    const down = (point.y - BODY_LIFT - top) / (bottom - top);
    const offCentre = Math.abs(
      point.x - (topLeft + (bottomLeft - topLeft) * down + width / 2)
    );
    const isLit = down >= 0 && down <= 1 && offCentre < width / 2;
    return isLit && seating.crowdingAt(each) < OVERLAP.same
      ? offCentre + Math.abs(point.y - favouriteY)
      : Infinity;
  });
  return cell && seating.seatIn(cell, turn.cat.id);
}

/** A box, or failing that a high place or a far corner. */
export function hidingPlace(turn: Turn): Seat {
  const farSide = turn.script.seat.point.x < ROOM_WIDTH / 2 ? ROOM_WIDTH : 0;
  return (
    settledSeatFor('box')(turn) ??
    settledSeatFor('tree')(turn) ??
    floorNear(turn, { x: farSide, y: FLOOR_TOP })
  );
}

function rightOf(cell: Cell): Cell | undefined {
  return cellAt(cell.column + 1, cell.row);
}

function standBack({ key }: Seat, { point }: Cell, pixels: number): Seat {
  return floorSeat({ x: withinWalls(point.x + pixels), y: point.y }, key);
}

/** Two cells side by side, about half way between the two cats. */
export function floorForTwo(
  turn: Turn,
  partner: Cat
): { own: Seat; partner: Seat } | undefined {
  const { seating } = turn.room;
  const here = turn.script.seat.entry;
  const there = seating.seatOf(partner.id)?.entry ?? here;
  const halfWay = { x: (here.x + there.x) / 2, y: (here.y + there.y) / 2 };
  const left = seating.without(partner.id, () =>
    bestCell(turn, cell => {
      const next = rightOf(cell);
      return next && seating.floor.has(next)
        ? seating.restingCost(next) + distance(cell.point, halfWay)
        : Infinity;
    })
  );
  const right = left && rightOf(left);
  if (!left || !right) return undefined;
  const isOnLeft = here.x <= there.x;
  const [ownCell, partnerCell] = isOnLeft ? [left, right] : [right, left];
  const outward = isOnLeft ? -HEAD_ROOM : HEAD_ROOM;
  return {
    own: standBack(seating.seatIn(ownCell, turn.cat.id), ownCell, outward),
    partner: standBack(
      seating.seatIn(partnerCell, partner.id),
      partnerCell,
      -outward
    ),
  };
}
