// What cats do when left to themselves, in any weather and any room.

import {
  BEHAVIOUR_IDS,
  BEHAVIOURS,
} from '@pawchime/shared/room/behaviours/catalog';
import { GRID_COLUMNS } from '@pawchime/shared/room/geometry';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { DAY, HOUR, MINUTE } from '@pawchime/shared/time/localTime';
import {
  activities,
  hoursOn,
  itemFor,
  MORNING,
  plainCats,
  setup,
  taipei,
  watch,
  watchCats,
} from './support';

const COLD_EVENING = taipei('01-10', '18:00');

test('every behaviour that cats choose for themselves happens', () => {
  const cats = plainCats(4).map(each => ({ ...each, mood: 90 }));
  const seen = new Set(
    [taipei('01-10', '12:00'), taipei('07-10', '08:00')]
      .flatMap(at => activities({ at, cats, souvenirIds: ['acorn'] }, 8))
      .map(record => record.behaviourId)
  );
  expect(seen.size).toBeGreaterThan(30);
  expect(
    BEHAVIOUR_IDS.filter(id => BEHAVIOURS[id].share > 0 && !seen.has(id))
  ).toEqual([]);
});

test('a seed gives the same room however often it is looked at', () => {
  const room = setup({ cats: plainCats(4) });
  const viewAfter = (seed: number) => {
    const simulation = new RoomSimulation({ ...room, seed });
    simulation.playUntil(MORNING + HOUR);
    return simulation.view();
  };
  const watched = watch(new RoomSimulation(room), MORNING + HOUR).at(-1);
  expect(viewAfter(room.seed)).toEqual(watched);
  expect(viewAfter(room.seed + 1)).not.toEqual(watched);
});

test('nothing changes before the next change, and then only what is due', () => {
  const simulation = new RoomSimulation(setup({ cats: plainCats(6) }));
  const before = simulation.view();
  const changeAt = simulation.nextChangeAt();
  simulation.advance(changeAt - 1);
  expect(simulation.view()).toBe(before);
  simulation.advance(changeAt);
  expect(
    simulation.view().cats.filter(each => !before.cats.includes(each))
  ).toHaveLength(1);
});

test.each([0, 400 * DAY, -DAY])(
  'cats are in the middle of something after a gap of %i ms',
  gap => {
    const simulation = new RoomSimulation(setup({ cats: plainCats(6) }));
    const now = MORNING + gap;
    simulation.advance(now);
    expect(
      simulation
        .view()
        .cats.filter(
          ({ segment }) => segment.startAt < now && segment.endAt > now
        )
    ).toHaveLength(6);
  }
);

test('three cats nap a lot, yet one is on the move in nearly every minute', () => {
  const cats = plainCats(3);
  const busyMinutes = new Set(
    watchCats(new RoomSimulation(setup({ cats })), MORNING + 6 * HOUR)
      .filter(({ segment }) => segment.from !== segment.to)
      .map(({ segment }) => Math.floor(segment.startAt / MINUTE))
  );
  expect(busyMinutes.size / 360).toBeGreaterThan(0.95);
  const asleep = hoursOn(
    activities({ cats }, 24),
    record => BEHAVIOURS[record.behaviourId].pace === 'asleep'
  );
  expect(asleep / 3).toBeGreaterThan(9);
});

const WALLED_OFF_BED = [
  itemFor('bed', 7, 0),
  ...Array.from({ length: GRID_COLUMNS }, (_, x) => itemFor('food', x, 3)),
];

test.each([
  ['cold', 'curlInBed', { at: COLD_EVENING }],
  ['cold with no bed', 'curlOnFloor', { at: COLD_EVENING, items: [] }],
  [
    'cold with no way to the bed',
    'curlOnFloor',
    { at: COLD_EVENING, items: WALLED_OFF_BED },
  ],
  ['hot', 'sprawl', { at: taipei('07-10', '11:00') }],
])('when it is %s, most time goes to %s', (_, behaviourId, room) => {
  expect(
    hoursOn(activities(room, 5), record => record.behaviourId === behaviourId)
  ).toBeGreaterThan(2.5);
});

test('an empty room still has its sill, its sunbeam and games', () => {
  const interests = activities({ items: [] }, 8).flatMap(
    record => record.interests
  );
  expect(interests).toEqual(
    expect.arrayContaining(['window', 'sun', 'zoomies', 'wrestling'])
  );
});
