// Turns a layout into seats: the places for one cat that cats can get to.

import type { Facing } from '../../cats/look';
import type { Interest } from '../../personality/types';
import type { Point } from '../../pixels/image';
import { floorDepth, SILL_DEPTH, spotDepth } from '../depth';
import { furnitureKind } from '../furniture/catalog';
import type { PlacedItem, Spot, SpotUse } from '../furniture/types';
import { CELL, FLOOR_TOP, ROOM_WIDTH, SILL_Y, WINDOW } from '../geometry';
import { footprint } from '../layout';
import { cellsWithin, cellUnder, withinWalls, type Cell } from './cells';
import { cheapest } from './cheapest';
import type { Floor } from './floor';
import { distance, type Position } from './motion';
import type { Place } from './types';

export interface Seat extends Position {
  /** One cat at a time holds a key. Null where a cat is only passing. */
  key: string | null;
  place: Exclude<Place, 'air'>;
  /** The item that it is on, inside or beside. */
  itemId: string | null;
  uses: readonly SpotUse[];
  /** The point on the floor from which it is reached. */
  entry: Point;
  /** Where the climb to a high seat starts. */
  trunkFoot?: Point;
  facing?: Facing;
}

/** Interests that a cat serves just by being there. */
const PLACE_INTERESTS = [
  'box',
  'tree',
  'bed',
  'window',
  'heater',
  'sofa',
] as const;
const LOWEST_CLIMB = 36;
const TRUNK_FOOT_LIFT = 8;
/** How far from the wall a cat can take off for the sill or a shelf. */
const WALL_REACH = 3 * CELL;

export function placeInterests(seat: Seat): Interest[] {
  return PLACE_INTERESTS.filter(interest => seat.uses.includes(interest));
}

export function floorSeat(point: Point, key: string | null = null): Seat {
  return {
    point,
    depth: floorDepth(point.y),
    key,
    place: 'floor',
    itemId: null,
    uses: [],
    entry: point,
  };
}

export function slotKey(cell: Cell, slot: number): string {
  return `floor:${cell.index}:${slot}`;
}

/** A spot or a ledge of a placed item, in room pixels. */
export function pointOn(
  item: PlacedItem,
  { x, lift }: { x: number; lift: number }
): Point {
  const { left, bottom } = footprint(item);
  return { x: left + x, y: bottom - lift };
}

function openCellsAround(item: PlacedItem, floor: Floor): Cell[] {
  return cellsWithin(footprint(item), 1).filter(cell => floor.has(cell));
}

function cellsBelowWall(x: number, floor: Floor): Cell[] {
  return floor.cells.filter(
    cell => distance(cell.point, { x, y: FLOOR_TOP }) <= WALL_REACH
  );
}

/** In front and a little to one side, since a jump is drawn from the side. */
function takeOffPoint(
  cells: readonly Cell[],
  x: number,
  ground: number
): Point | undefined {
  const ideal = {
    x: x + (x < ROOM_WIDTH / 2 ? CELL : -CELL) * 0.75,
    y: ground + CELL,
  };
  return cheapest(cells, cell => distance(cell.point, ideal))?.point;
}

function groundSeat(
  item: PlacedItem,
  spot: Spot,
  floor: Floor
): Seat | undefined {
  const { left, right, bottom } = footprint(item);
  const wanted = pointOn(item, { x: spot.x, lift: spot.lift + 1 });
  const ownCell = cellUnder(wanted.x, wanted.y);
  // With its own cell taken, the item is used from a corner or from the front.
  const cell = floor.has(ownCell)
    ? ownCell
    : cheapest(openCellsAround(item, floor), each =>
        distance(each.point, { x: wanted.x, y: bottom })
      );
  if (!cell) return undefined;
  const point =
    cell === ownCell
      ? { x: withinWalls(wanted.x), y: cell.point.y }
      : cell.point;
  return {
    ...floorSeat(point, slotKey(cell, 0)),
    itemId: item.id,
    uses: spot.uses,
    facing: point.x < (left + right) / 2 ? 'right' : 'left',
  };
}

function raisedSeat(
  item: PlacedItem,
  spot: Spot,
  floor: Floor
): Seat | undefined {
  const { layer, spots } = furnitureKind(item.catalogId);
  const { bottom } = footprint(item);
  const { x, y } = pointOn(item, spot);
  const entry =
    layer === 'wall'
      ? takeOffPoint(cellsBelowWall(x, floor), x, FLOOR_TOP)
      : takeOffPoint(openCellsAround(item, floor), x, bottom);
  if (!entry) return undefined;
  const point = { x: withinWalls(x), y };
  const isClimbed = layer === 'floor' && spot.lift >= LOWEST_CLIMB;
  return {
    point,
    depth: spotDepth(item, spot),
    key: `item:${item.id}:${spots.indexOf(spot)}`,
    place: spot.place === 'inside' ? 'inside' : 'on',
    itemId: item.id,
    uses: spot.uses,
    entry,
    trunkFoot: isClimbed
      ? { x: point.x, y: bottom - TRUNK_FOOT_LIFT }
      : undefined,
  };
}

function sillSeat(x: number, floor: Floor): Seat | undefined {
  const entry = takeOffPoint(cellsBelowWall(x, floor), x, FLOOR_TOP);
  return (
    entry && {
      point: { x, y: SILL_Y },
      depth: SILL_DEPTH,
      key: `sill:${x}`,
      place: 'sill',
      itemId: null,
      uses: ['window'],
      entry,
    }
  );
}

export function reachableSeats(
  items: readonly PlacedItem[],
  floor: Floor
): Seat[] {
  const onSill = [0.25, 0.75].map(across =>
    sillSeat(WINDOW.x + WINDOW.width * across, floor)
  );
  const atItems = items.flatMap(item => {
    const { layer, spots } = furnitureKind(item.catalogId);
    return spots.map(spot =>
      spot.place === 'beside' || layer === 'rug'
        ? groundSeat(item, spot, floor)
        : raisedSeat(item, spot, floor)
    );
  });
  return [...onSill, ...atItems].filter(seat => seat !== undefined);
}
