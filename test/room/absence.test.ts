// How the room is found after nobody has watched it.

import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { MORNING, plainCats, setup, taipei } from './support';

function comeBack({ cats = 24, at = MORNING, awayMs, mostMoved = 5 }) {
  const contents = setup({ at, cats: plainCats(cats) });
  const room = new RoomSimulation(contents);
  const before = room.view().cats;
  room.resume(contents, at + awayMs, mostMoved);
  expect(room.view().cats).toHaveLength(cats);
  const moved = room.view().cats.filter(cat => !before.includes(cat)).length;
  return { room, moved };
}

test('after a glance away it carries on from the same instant', () => {
  const { room, moved } = comeBack({ awayMs: 15 * SECOND });
  expect(moved).toBe(0);
  expect(room.timeAt(MORNING + 15 * SECOND)).toBe(MORNING);
});

test.each([0, 24])('half an hour can be made to move %d cats', mostMoved => {
  expect(comeBack({ awayMs: 30 * MINUTE, mostMoved }).moved).toBe(mostMoved);
});

test('half an hour moves every cat of a small home, and a few of a crowd', () => {
  expect(comeBack({ cats: 5, awayMs: 30 * MINUTE }).moved).toBe(5);
  const { moved } = comeBack({ awayMs: 30 * MINUTE });
  expect(moved).toBeGreaterThanOrEqual(5);
  // Each may have left a partner, who finds something else to do.
  expect(moved).toBeLessThanOrEqual(10);
});

test.each([HOUR, -HOUR])('a gap of %d ms moves them all', awayMs => {
  expect(comeBack({ awayMs }).moved).toBe(24);
});

test('cold that set in meanwhile shows at once', () => {
  const at = taipei('01-10', '17:59');
  const { room } = comeBack({
    cats: 1,
    at,
    awayMs: 2 * MINUTE,
    mostMoved: 0,
  });
  expect(room.view().cats[0].behaviourId).toBe('curlInBed');
});

test('the weather keeps to the clock, however long the room stood still', () => {
  const at = taipei('01-10', '17:00');
  const { room } = comeBack({ cats: 0, at, awayMs: 50 * MINUTE });
  expect(room.view().ambience.temperature).toBe('mild');
  expect(room.nextChangeAt()).toBe(room.timeAt(at + HOUR));
  room.advance(room.nextChangeAt());
  expect(room.view().ambience.temperature).toBe('cold');
});
