// The floor that cats can walk on, and routes across it round the furniture.

import createGraph from 'ngraph.graph';
import { aStar, type PathFinder } from 'ngraph.path';
import type { Point } from '../../pixels/image';
import { furnitureKind } from '../furniture/catalog';
import type { PlacedItem } from '../furniture/types';
import { footprint, type Bounds } from '../layout';
import { cellAt, CELLS, cellsWithin, cellUnder, type Cell } from './cells';
import { cheapest } from './cheapest';
import { distance } from './motion';

/** Pixels kept between a walking cat's feet and an item. */
const CLEARANCE = { x: 6, y: 0.5 };

function neighbours({ column, row }: Cell): (Cell | undefined)[] {
  return [
    cellAt(column + 1, row),
    cellAt(column, row + 1),
    cellAt(column - 1, row),
    cellAt(column, row - 1),
  ];
}

/** Cats keep to the largest stretch of floor, so none is ever walled in. */
function largestOpenArea(obstacles: readonly Bounds[]): Cell[] {
  const unvisited = new Set(CELLS);
  obstacles
    .flatMap(bounds => cellsWithin(bounds))
    .forEach(cell => unvisited.delete(cell));

  let largest: Cell[] = [];
  for (const start of CELLS) {
    if (!unvisited.delete(start)) continue;
    const area = [start];
    for (const cell of area) {
      for (const next of neighbours(cell)) {
        if (next && unvisited.delete(next)) area.push(next);
      }
    }
    if (area.length > largest.length) largest = area;
  }
  return largest;
}

function brushesAgainst(bounds: Bounds, from: Point, to: Point): boolean {
  const halfWidth = (bounds.right - bounds.left) / 2 + CLEARANCE.x;
  const halfHeight = (bounds.bottom - bounds.top) / 2 + CLEARANCE.y;
  const reachX = (to.x - from.x) / 2;
  const reachY = (to.y - from.y) / 2;
  const apartX = from.x + reachX - (bounds.left + bounds.right) / 2;
  const apartY = from.y + reachY - (bounds.top + bounds.bottom) / 2;
  // They touch unless there is a gap along x, along y or across the line.
  return (
    Math.abs(apartX) < halfWidth + Math.abs(reachX) &&
    Math.abs(apartY) < halfHeight + Math.abs(reachY) &&
    Math.abs(apartX * reachY - apartY * reachX) <
      halfWidth * Math.abs(reachY) + halfHeight * Math.abs(reachX)
  );
}

function withoutStraightRuns(points: readonly Point[]): Point[] {
  return points.filter((_, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    return !before || !after || (before.x !== after.x && before.y !== after.y);
  });
}

export class Floor {
  readonly cells: readonly Cell[];
  private readonly obstacles: readonly Bounds[];
  private readonly isOpenByIndex = CELLS.map(() => false);
  private readonly knownTurns = new Map<number, Point[]>();
  private finder: PathFinder<Cell> | undefined;

  constructor(items: readonly PlacedItem[]) {
    this.obstacles = items
      .filter(item => furnitureKind(item.catalogId).layer === 'floor')
      .map(footprint);
    this.cells = largestOpenArea(this.obstacles);
    for (const cell of this.cells) this.isOpenByIndex[cell.index] = true;
  }

  has(cell: Cell | undefined): boolean {
    return cell !== undefined && this.isOpenByIndex[cell.index] === true;
  }

  isOpenAt(x: number, y: number): boolean {
    return this.has(cellUnder(x, y));
  }

  nearestCell(point: Point): Cell {
    const under = cellUnder(point.x, point.y);
    const cell = this.has(under)
      ? under
      : cheapest(this.cells, each => distance(each.point, point));
    if (!cell) throw new Error('The furniture leaves no floor to stand on');
    return cell;
  }

  isClearBetween(from: Point, to: Point): boolean {
    return !this.obstacles.some(bounds => brushesAgainst(bounds, from, to));
  }

  /** The end of each straight leg of the way, with `to` last. */
  route(from: Point, to: Point): Point[] {
    if (this.isClearBetween(from, to)) return [to];
    const turns = this.turnsBetween(
      this.nearestCell(from),
      this.nearestCell(to)
    );
    const legs: Point[] = [];
    turns.forEach((turn, index) => {
      const canCutCorner = this.isClearBetween(
        legs.at(-1) ?? from,
        turns[index + 1] ?? to
      );
      if (!canCutCorner) legs.push(turn);
    });
    return [...legs, to];
  }

  private turnsBetween(from: Cell, to: Cell): Point[] {
    const key = from.index * CELLS.length + to.index;
    const known = this.knownTurns.get(key);
    if (known) return known;
    this.finder ??= this.createFinder();
    // The finder lists a path from its end to its start.
    const path = this.finder.find(to.index, from.index);
    const turns = withoutStraightRuns(path.map(node => node.data.point));
    this.knownTurns.set(key, turns);
    return turns;
  }

  private createFinder(): PathFinder<Cell> {
    const graph = createGraph<Cell>();
    for (const cell of this.cells) graph.addNode(cell.index, cell);
    for (const cell of this.cells) {
      for (const next of neighbours(cell)) {
        if (next && next.index > cell.index && this.has(next))
          graph.addLink(cell.index, next.index);
      }
    }
    return aStar(graph, {
      heuristic: ({ data: a }, { data: b }) =>
        Math.abs(a.column - b.column) + Math.abs(a.row - b.row),
    });
  }
}
