// Where furniture may be placed, and the order in which things are drawn.

import { floorDepth, itemDepth, spotDepth } from '@pawchime/shared/room/depth';
import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import {
  canPlace,
  firstFreePlace,
  footprint,
} from '@pawchime/shared/room/layout';
import { FURNISHED_ROOM } from '../../dev/samples/furnishedRoom';
import { itemFor } from './support';

const kindOn = (layer: string) =>
  FURNITURE.find(kind => kind.layer === layer)?.id ?? '';
const bed = itemFor('bed', 4, 4);

test('an item keeps off others of its own layer only, and not off itself', () => {
  expect(canPlace([bed], itemFor('box', 5, 4))).toBe(false);
  expect(canPlace([bed], { catalogId: kindOn('rug'), x: 4, y: 4 })).toBe(true);
  expect(canPlace([bed], { ...bed, x: 5 })).toBe(true);
});

test.each([
  [-1, 0],
  [11, 0],
  [0, -1],
  [0, 10],
  [0.5, 0],
  [NaN, 0],
])('a bed cannot stand at %s, %s', (x, y) => {
  expect(canPlace([], { ...bed, x, y })).toBe(false);
});

test('a wall item hangs on the wall, clear of the window', () => {
  const catalogId = kindOn('wall');
  expect(canPlace([], { catalogId, x: 7, y: -4 })).toBe(true);
  expect(canPlace([], { catalogId, x: 2, y: -4 })).toBe(false);
  expect(canPlace([], { catalogId, x: 7, y: 0 })).toBe(false);
});

test('every kind has a place in an empty room', () => {
  expect(FURNITURE.filter(kind => !firstFreePlace([], kind.id))).toEqual([]);
});

test('a room is full while a fifth of its floor is still open', () => {
  const { catalogId } = itemFor('food', 0, 0);
  const items: PlacedItem[] = [];
  for (let place; (place = firstFreePlace(items, catalogId));) {
    items.push({ id: String(items.length), catalogId, ...place });
  }
  expect(items).toHaveLength(96);
});

test('the sample room follows the rules', () => {
  expect(
    FURNISHED_ROOM.filter(item => !canPlace(FURNISHED_ROOM, item))
  ).toEqual([]);
});

test('cats are drawn behind, inside, on and in front of an item in that order', () => {
  for (const kind of FURNITURE.filter(({ layer }) => layer === 'floor')) {
    const item = { id: 'item', catalogId: kind.id, x: 2, y: 4 };
    const { top, bottom } = footprint(item);
    const { back, front } = itemDepth(item);
    for (const spot of kind.spots.filter(({ place }) => place !== 'beside')) {
      const seated = spotDepth(item, spot);
      const layers =
        spot.place === 'inside' ? [back, seated, front] : [back, front, seated];
      const order = [floorDepth(top - 1), ...layers, floorDepth(bottom)];
      expect([...new Set(order)].sort((a, b) => a - b)).toEqual(order);
    }
  }
});
