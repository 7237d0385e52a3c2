// A screen that reorders only when it is told to still draws the right order.

import { itemDepth } from '@pawchime/shared/room/depth';
import { positionAt } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import type { RoomView } from '@pawchime/shared/room/simulation/types';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { FURNISHED_ROOM } from '../../dev/samples/furnishedRoom';
import { MORNING, plainCats, setup } from './support';

/** Rounding can swap two things that are a quarter of a pixel apart. */
const LEVEL = 4;

function depthsAt({ cats, objects }: RoomView, at: number): number[] {
  return [
    ...cats.map(cat => positionAt(cat.segment, at).depth),
    ...objects.map(object => positionAt(object.motion, at).depth),
    ...FURNISHED_ROOM.map(item => itemDepth(item).back),
  ];
}

test.each([1, 2])('nothing passes anything between wake-ups, seed %d', seed => {
  const room = new RoomSimulation(setup({ seed, cats: plainCats(8) }));
  let restacks = 0;
  for (let at = MORNING; at < MORNING + 10 * MINUTE; room.advance(at)) {
    const drawn = depthsAt(room.view(), at);
    if (room.nextRestackAt() < room.nextChangeAt()) restacks++;
    at = Math.min(room.nextChangeAt(), room.nextRestackAt());
    const actual = depthsAt(room.view(), at - 1);
    const overtakers = drawn.filter((depth, a) =>
      drawn.some((other, b) => depth < other && actual[a] > actual[b] + LEVEL)
    );
    expect(overtakers).toEqual([]);
  }
  expect(restacks).toBeGreaterThan(100);
});
