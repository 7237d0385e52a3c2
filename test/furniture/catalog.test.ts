// The shop's range and prices, and the places that each item offers cats.

import {
  FURNITURE,
  furnitureKind,
  STARTER_IDS,
} from '@pawchime/shared/room/furniture/catalog';
import type { SpotUse } from '@pawchime/shared/room/furniture/types';
import { CELL } from '@pawchime/shared/room/geometry';
import { LANGUAGES } from '@pawchime/shared/text/language';

const CAT_BODY_WIDTH = 24;
const PAW_REACH = 18;

test('the shop has at least 40 distinct items, most of them for cats', () => {
  expect(FURNITURE.length).toBeGreaterThanOrEqual(40);
  expect(new Set(FURNITURE.map(kind => kind.id)).size).toBe(FURNITURE.length);
  expect(
    FURNITURE.filter(kind => kind.spots.length > 0).length
  ).toBeGreaterThan(FURNITURE.length / 2);
});

test('prices start low and add up to about 3,600', () => {
  const prices = FURNITURE.map(kind => kind.price);
  expect(prices.every(price => Number.isInteger(price) && price > 0)).toBe(
    true
  );
  expect(
    Math.abs(prices.reduce((sum, price) => sum + price) - 3600)
  ).toBeLessThan(100);
  expect(prices.filter(price => price < 30).length).toBeGreaterThan(5);
  expect(furnitureKind('catTree').price).toBe(40);
});

test('a new home can sleep, hide and eat', () => {
  const uses = STARTER_IDS.flatMap(id => furnitureKind(id).spots).flatMap(
    spot => spot.uses
  );
  expect(new Set(uses)).toEqual(new Set(['bed', 'box', 'food']));
});

test('an unknown id is refused', () => {
  expect(() => furnitureKind('piano')).toThrow('piano');
});

test.each(LANGUAGES)('every item has a name of its own in %s', language => {
  const names = FURNITURE.map(kind => kind.names[language].trim());
  expect(new Set(names.filter(Boolean)).size).toBe(FURNITURE.length);
});

test.each<SpotUse>([
  'box',
  'tree',
  'bed',
  'window',
  'heater',
  'sofa',
  'toy',
  'scratcher',
  'water',
  'plant',
  'pushing',
  'kneading',
  'food',
])('two or more items offer %s', use => {
  const offering = FURNITURE.filter(kind =>
    kind.spots.some(spot => spot.uses.includes(use))
  );
  expect(offering.length).toBeGreaterThanOrEqual(2);
});

test.each(FURNITURE.filter(kind => kind.spots.length > 1))(
  'cats on $id keep a body apart',
  ({ spots }) => {
    const gaps = spots.flatMap((spot, index) =>
      spots
        .slice(index + 1)
        .map(other => Math.hypot(spot.x - other.x, spot.lift - other.lift))
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(CAT_BODY_WIDTH);
  }
);

test.each(
  FURNITURE.filter(kind => kind.spots.some(spot => spot.place === 'beside'))
)('$id is used from the floor on both sides', ({ spots, columns }) => {
  expect(spots.filter(spot => spot.place === 'beside')).toMatchObject([
    { x: -CELL / 2, lift: 0 },
    { x: (columns + 0.5) * CELL, lift: 0 },
  ]);
});

test.each(
  FURNITURE.filter(
    kind => kind.ledge ?? kind.spots.some(spot => spot.uses.includes('pushing'))
  )
)('a cat on $id can reach its ledge', ({ spots, ledge }) => {
  const spot = spots.find(each => each.uses.includes('pushing'));
  if (!spot || !ledge) throw new Error('A ledge and its spot come as a pair');
  expect(spot.place).toBe('on');
  expect(
    Math.hypot(spot.x - ledge.x, spot.lift - ledge.lift)
  ).toBeLessThanOrEqual(PAW_REACH);
});
