// Who holds which seat in one layout, and how crowded each cell of floor is.

import type { Point } from '../../pixels/image';
import { furnitureKind } from '../furniture/catalog';
import { drawingOf } from '../furniture/drawings/drawingOf';
import type { PlacedItem } from '../furniture/types';
import { footprint } from '../layout';
import { cellAt, CELLS, cellUnder, type Cell } from './cells';
import { Floor } from './floor';
import { floorSeat, reachableSeats, slotKey, type Seat } from './seats';

/** How much a cat covers a cell, by where that cell lies from its own. */
export const OVERLAP = { same: 8, beside: 4, inLine: 3, corner: 2 } as const;

// Costs are in pixels: how much further a cat would walk to avoid the cell.
const COST_PER_OVERLAP = 20;
const COST_IN_THE_WAY = 70;
const COST_OUT_OF_SIGHT = 120;

const RESTING_CAT_HEIGHT = 22;

/** For each cell, the cells that a cat in it covers. */
const COVERED = CELLS.map(({ column, row }) =>
  [
    [OVERLAP.corner, OVERLAP.inLine, OVERLAP.corner],
    [OVERLAP.beside, OVERLAP.same, OVERLAP.beside],
    [OVERLAP.corner, OVERLAP.inLine, OVERLAP.corner],
  ].flatMap((overlaps, down) =>
    overlaps.flatMap((overlap, across) => {
      const cell = cellAt(column + across - 1, row + down - 1);
      return cell ? [{ index: cell.index, overlap }] : [];
    })
  )
);

function cellOf(seat: Seat): Cell | undefined {
  return cellUnder(seat.point.x, seat.point.y);
}

/** How much of a cat resting in the cell is behind furniture, from 0 to 1. */
function hiddenShare({ point }: Cell, items: readonly PlacedItem[]): number {
  const hiddenRows = items.map(item => {
    const { left, right, bottom } = footprint(item);
    const isInFront =
      furnitureKind(item.catalogId).layer === 'floor' &&
      left < point.x &&
      point.x < right &&
      point.y < bottom;
    return isInFront
      ? drawingOf(item.catalogId).height - (bottom - point.y)
      : 0;
  });
  return Math.min(1, Math.max(0, ...hiddenRows) / RESTING_CAT_HEIGHT);
}

export class Seating {
  readonly floor: Floor;
  /** On the sill and on, inside or beside furniture. */
  readonly seats: readonly Seat[];
  private readonly holderByKey = new Map<string, string>();
  private readonly seatByCat = new Map<string, Seat>();
  private readonly crowding = CELLS.map(() => 0);
  /** Where cats stand to use a bowl, a post or a toy. */
  private readonly servingCells: ReadonlySet<Cell | undefined>;
  private readonly layoutCosts: readonly number[];

  constructor(items: readonly PlacedItem[]) {
    this.floor = new Floor(items);
    this.seats = reachableSeats(items, this.floor);
    this.servingCells = new Set(
      this.seats.filter(seat => seat.place === 'floor').map(cellOf)
    );
    this.layoutCosts = CELLS.map(
      cell =>
        hiddenShare(cell, items) * COST_OUT_OF_SIGHT +
        (this.servingCells.has(cell) ? COST_IN_THE_WAY : 0)
    );
  }

  seatOf(catId: string): Seat | undefined {
    return this.seatByCat.get(catId);
  }

  isFree(key: string | null, catId: string): boolean {
    return key === null || (this.holderByKey.get(key) ?? catId) === catId;
  }

  /** A cat holds one seat: the one where its plan ends. */
  claim(catId: string, seat: Seat): void {
    this.release(catId);
    this.seatByCat.set(catId, seat);
    if (seat.key !== null) this.holderByKey.set(seat.key, catId);
    this.addCrowding(seat, 1);
  }

  release(catId: string): void {
    const seat = this.seatByCat.get(catId);
    if (!seat) return;
    this.seatByCat.delete(catId);
    if (seat.key !== null) this.holderByKey.delete(seat.key);
    this.addCrowding(seat, -1);
  }

  /** How much cats cover the cell, as a sum of `OVERLAP`s. */
  crowdingAt(cell: Cell): number {
    return this.crowding[cell.index] ?? 0;
  }

  restingCost(cell: Cell): number {
    return (
      this.crowdingAt(cell) * COST_PER_OVERLAP +
      (this.layoutCosts[cell.index] ?? 0)
    );
  }

  /** Looks at the floor as it would be once the cat has got up. */
  without<T>(catId: string, look: () => T): T {
    const seat = this.seatOf(catId);
    if (seat) this.addCrowding(seat, -1);
    const result = look();
    if (seat) this.addCrowding(seat, 1);
    return result;
  }

  /** A greater `pull` puts up with more to be near the point. */
  bestCellNear({ x, y }: Point, pull: number): Cell | undefined {
    // The simulation's hottest loop, so it takes no callback.
    let best: Cell | undefined;
    let lowest = Infinity;
    for (const cell of this.floor.cells) {
      const across = cell.point.x - x;
      const down = cell.point.y - y;
      const cost =
        this.restingCost(cell) +
        pull * Math.sqrt(across * across + down * down);
      if (cost < lowest) {
        best = cell;
        lowest = cost;
      }
    }
    return best;
  }

  /** A free slot of the cell, or standing room when it has none left. */
  seatIn(cell: Cell, catId: string): Seat {
    const firstSlot = this.servingCells.has(cell) ? 1 : 0;
    const slot = cell.slots.findIndex(
      (_, each) => each >= firstSlot && this.isFree(slotKey(cell, each), catId)
    );
    const point = cell.slots[slot];
    return point
      ? floorSeat(point, slotKey(cell, slot))
      : floorSeat(cell.point);
  }

  private addCrowding(seat: Seat, sign: 1 | -1): void {
    const centre = cellOf(seat);
    if (!centre) return;
    for (const { index, overlap } of COVERED[centre.index] ?? []) {
      this.crowding[index] = (this.crowding[index] ?? 0) + sign * overlap;
    }
  }
}
