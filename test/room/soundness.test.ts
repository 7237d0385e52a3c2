// Whatever the layout and whatever the user does, no cat floats, teleports,
// gets stuck, stands inside furniture or shares a seat.

import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { canPlace } from '@pawchime/shared/room/layout';
import { distance } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { MINUTE } from '@pawchime/shared/time/localTime';
import fc from 'fast-check';
import { ACTIONS, Inspector } from './inspector';
import { MORNING, plainCats, setup } from './support';

const cell = {
  x: fc.integer({ min: 0, max: 11 }),
  y: fc.integer({ min: -3, max: 9 }),
};
const layouts = fc
  .array(
    fc.record({
      catalogId: fc.constantFrom(...FURNITURE.map(({ id }) => id)),
      ...cell,
    }),
    { maxLength: 90, size: 'max' }
  )
  .map(places =>
    places.reduce<PlacedItem[]>(
      (items, place, index) =>
        canPlace(items, place)
          ? [...items, { ...place, id: `item${index}` }]
          : items,
      []
    )
  );
const actions = fc.array(
  fc.record({
    kind: fc.constantFrom(...ACTIONS, 'move', 'move'),
    afterMs: fc.oneof(fc.nat(600), fc.nat(30_000)),
    index: fc.nat(50),
    ...cell,
  }),
  { maxLength: 40, size: 'max' }
);

test('cats stay sound in any layout while the user rearranges it', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({ min: 1, max: 12 }),
      layouts,
      actions,
      (seed, count, items, script) => {
        const inspector = new Inspector(
          setup({
            seed,
            items,
            cats: plainCats(count),
            souvenirIds: ['acorn', 'shell'],
          })
        );
        script.forEach(action => inspector.perform(action));
        inspector.wait(MINUTE);
        expect(inspector.faults).toEqual([]);
      }
    ),
    { seed: 2027, numRuns: 100 }
  );
});

test.each([24, 120, 216])('%i cats stay sound', count => {
  const inspector = new Inspector(setup({ cats: plainCats(count) }));
  ACTIONS.forEach((kind, index) =>
    inspector.perform({ kind, afterMs: 4000, index, x: 4, y: 2 })
  );
  expect(inspector.faults).toEqual([]);
});

test('24 cats rest spread out', () => {
  const simulation = new RoomSimulation(setup({ cats: plainCats(24) }));
  let piledUp = 0;
  for (let minute = 0; minute < 60; minute++) {
    simulation.playUntil(MORNING + minute * MINUTE);
    const resting = simulation
      .view()
      .cats.map(({ segment }) => segment)
      .filter(({ startAt, endAt }) => endAt - startAt > 15_000);
    piledUp += resting.filter(a =>
      resting.some(b => a !== b && distance(a.to, b.to) < 10)
    ).length;
  }
  expect(piledUp / (60 * 24)).toBeLessThan(0.02);
});
