// Rooms, cats and ways of watching them that the room's tests share.

import type { Personality } from '@pawchime/shared/personality/types';
import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import type {
  PlacedItem,
  SpotUse,
} from '@pawchime/shared/room/furniture/types';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import type {
  ActivityRecord,
  CatView,
  RoomCat,
  RoomSetup,
  RoomView,
} from '@pawchime/shared/room/simulation/types';
import { HOUR } from '@pawchime/shared/time/localTime';
import { FURNISHED_ROOM } from '../../dev/samples/furnishedRoom';

export function taipei(monthDay: string, time: string): number {
  return Date.parse(`2027-${monthDay}T${time}:00+08:00`);
}

export const MORNING = taipei('04-10', '08:00');

export function cat(
  id: string,
  personality: Partial<Personality> = {}
): RoomCat {
  return {
    id,
    personality: {
      traits: {},
      likes: [],
      dislikes: [],
      activeAt: [],
      habitTimes: {},
      ...personality,
    },
  };
}

export function plainCats(count: number): RoomCat[] {
  return Array.from({ length: count }, (_, index) => cat(`cat${index}`));
}

export function setup(changes: Partial<RoomSetup> = {}): RoomSetup {
  return {
    seed: 1,
    at: MORNING,
    timeZone: 'Asia/Taipei',
    cats: [cat('a')],
    items: FURNISHED_ROOM,
    ...changes,
  };
}

/** An item whose every spot has this use and no other. */
export function itemFor(use: SpotUse, x: number, y: number): PlacedItem {
  const kind = FURNITURE.find(
    ({ spots }) =>
      spots.length > 0 && spots.every(spot => spot.uses.join() === use)
  );
  if (!kind) throw new Error(`No furniture is only for ${use}`);
  return { id: `${use}@${x},${y}`, catalogId: kind.id, x, y };
}

/** Follows the room from change to change, as a screen does. */
export function watch(simulation: RoomSimulation, until: number): RoomView[] {
  const views = [simulation.view()];
  while (simulation.nextChangeAt() <= until) {
    simulation.advance(simulation.nextChangeAt());
    views.push(simulation.view());
  }
  simulation.advance(until);
  return views;
}

export function watchCats(
  simulation: RoomSimulation,
  until: number
): CatView[] {
  return watch(simulation, until).flatMap(view => view.cats);
}

export function activities(
  changes: Partial<RoomSetup>,
  hours: number
): ActivityRecord[] {
  const records: ActivityRecord[] = [];
  const room = setup({
    ...changes,
    onActivity: record => records.push(record),
  });
  new RoomSimulation(room).playUntil(room.at + hours * HOUR);
  return records;
}

export function hoursOn(
  records: readonly ActivityRecord[],
  counts: (record: ActivityRecord) => boolean
): number {
  return records
    .filter(counts)
    .reduce((sum, { startAt, endAt }) => sum + (endAt - startAt) / HOUR, 0);
}
