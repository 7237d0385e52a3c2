// A screen that reorders only when it is told to still draws the right order.

import { itemDepth } from '@pawchime/shared/room/depth';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import { footprint } from '@pawchime/shared/room/layout';
import { positionAt } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import type { RoomView } from '@pawchime/shared/room/simulation/types';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { FURNISHED_ROOM } from '../../dev/samples/furnishedRoom';
import { MORNING, plainCats, setup } from './support';

/** Rounding can swap two things that are a quarter of a pixel apart. */
const LEVEL = 4;

/** Each picture's depth, and the columns that it covers. */
function picturesAt({ cats, objects }: RoomView, at: number) {
  const moving = [
    ...cats.map(cat => positionAt(cat.segment, at)),
    ...objects.map(object => positionAt(object.motion, at)),
  ];
  return [
    ...moving.map(({ depth, point: { x } }) => ({
      depth,
      left: x - 16,
      right: x + 16,
    })),
    ...FURNISHED_ROOM.map(item => {
      const art = furnitureArt(item.catalogId);
      const left = footprint(item).left + art.left;
      return {
        depth: itemDepth(item).back,
        left,
        right: left + art.back.width,
      };
    }),
  ];
}

test.each([1, 2])(
  'nothing passes what it overlaps between wake-ups, seed %d',
  seed => {
    const room = new RoomSimulation(setup({ seed, cats: plainCats(8) }));
    let restacks = 0;
    for (let at = MORNING; at < MORNING + 10 * MINUTE; room.advance(at)) {
      const drawn = picturesAt(room.view(), at);
      if (room.nextRestackAt() < room.nextChangeAt()) restacks++;
      at = Math.min(room.nextChangeAt(), room.nextRestackAt());
      const actual = picturesAt(room.view(), at - 1);
      const overtakers = actual.filter((own, a) =>
        actual.some(
          (other, b) =>
            own.left < other.right &&
            other.left < own.right &&
            drawn[a].depth < drawn[b].depth &&
            own.depth > other.depth + LEVEL
        )
      );
      expect(overtakers).toEqual([]);
    }
    expect(restacks).toBeGreaterThan(100);
  }
);
