// Drives a room as a user would, and notes every fault after every change.

import { INTERESTS } from '@pawchime/shared/personality/types';
import type { Point } from '@pawchime/shared/pixels/image';
import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { FLOOR_TOP, ROOM_HEIGHT, SILL_Y } from '@pawchime/shared/room/geometry';
import { canPlace, footprint } from '@pawchime/shared/room/layout';
import { withinWalls } from '@pawchime/shared/room/simulation/cells';
import { distance, positionAt } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { pointOn } from '@pawchime/shared/room/simulation/seats';
import type {
  RoomSetup,
  RoomView,
  Segment,
} from '@pawchime/shared/room/simulation/types';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { cat } from './support';

export const ACTIONS = [
  'move',
  'remove',
  'pet',
  'send',
  'toy',
  'release',
  'fill',
  'greet',
  'putBack',
  'addCat',
  'editCat',
  'removeCat',
  'lookAway',
] as const;

interface Action {
  kind: (typeof ACTIONS)[number];
  afterMs: number;
  index: number;
  x: number;
  y: number;
}

function isOpenFloor({ x, y }: Point, items: readonly PlacedItem[]): boolean {
  const isCovered = items
    .filter(item => furnitureKind(item.catalogId).layer === 'floor')
    .map(footprint)
    .some(
      ({ left, top, right, bottom }) =>
        x > left && x < right && y > top && y < bottom
    );
  return !isCovered && y >= FLOOR_TOP && y < ROOM_HEIGHT;
}

function isSupported(segment: Segment, items: readonly PlacedItem[]): boolean {
  const { place, itemId, from, to, startAt, endAt } = segment;
  if (place === 'air') return endAt - startAt < 3000;
  if (place === 'sill') return to.y === SILL_Y;
  if (place === 'floor') {
    const samples = Math.ceil(distance(from, to) / 4) + 1;
    return Array.from(
      { length: samples },
      (_, sample) => endAt - ((endAt - startAt) * sample) / samples
    ).every(at => isOpenFloor(positionAt(segment, at).point, items));
  }
  return items.some(
    item =>
      item.id === itemId &&
      furnitureKind(item.catalogId).spots.some(spot => {
        const { x, y } = pointOn(item, spot);
        return spot.place === place && to.x === withinWalls(x) && to.y === y;
      })
  );
}

export class Inspector {
  readonly faults: string[] = [];
  private readonly simulation: RoomSimulation;
  private room: RoomSetup;
  private now: number;
  private awayMs = 0;
  private newcomers = 0;
  private seen: { view: RoomView; room: RoomSetup } | undefined;

  constructor(room: RoomSetup) {
    this.room = room;
    this.now = room.at;
    this.simulation = new RoomSimulation(room);
    this.inspect();
  }

  wait(ms: number): void {
    const until = this.now + ms;
    while (this.now < until) {
      this.now = Math.min(until, this.simulation.nextChangeAt());
      this.simulation.advance(this.now);
      this.inspect();
    }
  }

  perform({ kind, afterMs, index, x, y }: Action): void {
    this.wait(afterMs);
    const { simulation, now } = this;
    const { cats, items } = this.room;
    const chosen = simulation.view().cats[index % cats.length];
    const catId = chosen?.id ?? '';
    // Furniture with a cat on it is the harder case, so it comes first.
    const item =
      items.find(({ id }) => id === chosen?.segment.itemId) ??
      items[index % items.length];
    const otherItems = items.filter(other => other !== item);
    const otherCats = cats.filter(({ id }) => id !== catId);
    const likes = INTERESTS.slice(index % INTERESTS.length).slice(0, 2);
    const effects = {
      move: () =>
        item &&
        canPlace(items, { ...item, x, y }) &&
        this.update({ items: [...otherItems, { ...item, x, y }] }),
      remove: () => this.update({ items: otherItems }),
      pet: () => simulation.pet(catId, now),
      send: () => simulation.sendTo(catId, items[x]?.id ?? '', now),
      toy: () => simulation.moveToy({ x: x * 20 - 10, y: y * 30 }, now),
      release: () => simulation.releaseToy(now),
      fill: () => simulation.fillBowls(now),
      greet: () => simulation.greet(now),
      putBack: () =>
        simulation
          .view()
          .objects.forEach(({ id }) => simulation.putBack(id, now)),
      addCat: () =>
        this.update({
          cats: [...cats, cat(`new${this.newcomers++}`, { likes })],
        }),
      editCat: () =>
        this.update({
          cats: [
            ...otherCats,
            cat(catId, { likes, traits: { boldness: 'low' } }),
          ],
        }),
      removeCat: () => this.update({ cats: otherCats }),
      lookAway: () => {
        this.awayMs += index * 10_000;
        if (x % 2) this.room = { ...this.room, items: otherItems };
        simulation.resume(this.room, now + this.awayMs, y + 3);
        // A cat may be found anywhere.
        this.seen = undefined;
      },
    };
    effects[kind]();
    this.inspect();
  }

  private update(changes: Partial<RoomSetup>): void {
    this.room = { ...this.room, ...changes };
    this.simulation.update(this.room, this.now);
  }

  private inspect(): void {
    const { room, now, seen } = this;
    const view = this.simulation.view();
    const takenSeats = new Set<string>();
    if (view.cats.length !== room.cats.length)
      this.faults.push('a cat is missing');

    for (const { id, behaviourId, segment } of view.cats) {
      const report = (fault: string) =>
        this.faults.push(
          `${id} ${fault} in ${behaviourId}: ${JSON.stringify(segment)}`
        );
      if (segment.place !== 'floor' && segment.place !== 'air') {
        const seat = `${segment.itemId} ${segment.to.x} ${segment.to.y}`;
        if (takenSeats.has(seat)) report('shares a seat');
        takenSeats.add(seat);
      }
      if (
        segment.startAt > now ||
        segment.endAt <= now ||
        segment.endAt > now + 30 * MINUTE
      )
        report('is stuck');

      const before = seen?.view.cats.find(other => other.id === id)?.segment;
      if (before === segment && seen?.room === room) continue;
      if (!isSupported(segment, room.items))
        report('floats or is inside furniture');
      if (segment.to.x !== withinWalls(segment.to.x)) report('leaves the room');
      if (
        before &&
        distance(
          positionAt(before, now).point,
          positionAt(segment, now).point
        ) > 0.5
      )
        report('teleports');
    }
    for (const { id, state, motion } of view.objects) {
      if (state !== 'resting' && !isOpenFloor(motion.to, room.items))
        this.faults.push(`${id} is inside furniture`);
    }
    this.seen = { view, room };
  }
}
