// Every item is drawn in the palette, and its picture agrees with its data.

import { CLEAR, getPixel } from '@pawchime/shared/pixels/image';
import {
  furnitureArt,
  furniturePicture,
} from '@pawchime/shared/room/furniture/art';
import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import {
  looseObjectArt,
  looseObjectNames,
} from '@pawchime/shared/room/furniture/looseObjects';
import { CONTACT_SHADOW } from '@pawchime/shared/room/furniture/painting/painter';
import type { FurnitureKind } from '@pawchime/shared/room/furniture/types';
import { CELL } from '@pawchime/shared/room/geometry';
import { LANGUAGES } from '@pawchime/shared/text/language';
import { colorsOffPalette } from './colors';

const PEEK_HIDDEN_ROWS = 11;

function isSolidAt(
  kind: FurnitureKind,
  layer: 'back' | 'front',
  x: number,
  lift: number
): boolean {
  const art = furnitureArt(kind.id);
  const image = art[layer];
  const y = kind.rows * CELL - lift - art.top;
  const color = image ? getPixel(image, x - art.left, y) : CLEAR;
  return (color & 0xff) === 0xff;
}

describe.each(FURNITURE)('$id', kind => {
  test('uses the palette and a contact shadow, which the shop leaves out', () => {
    expect(colorsOffPalette(furnitureArt(kind.id).back)).toEqual([
      CONTACT_SHADOW,
    ]);
    expect(colorsOffPalette(furniturePicture(kind.id))).toEqual([]);
  });

  test('fills its footprint to within half a cell', () => {
    const { back, left, top } = furnitureArt(kind.id);
    const gaps = [
      left,
      left + back.width - kind.columns * CELL,
      top + back.height - kind.rows * CELL,
    ];
    expect(Math.max(...gaps.map(Math.abs))).toBeLessThanOrEqual(CELL / 2);
  });

  test('has something under each seat, ledge and light', () => {
    const seats = kind.spots.filter(spot => spot.place !== 'beside');
    const floating = [...seats, kind.ledge, kind.light].filter(
      point => point && !isSolidAt(kind, 'back', point.x, point.lift)
    );
    expect(floating).toEqual([]);
  });

  test('has a front only to hide a peeking cat up to its chin', () => {
    const hideouts = kind.spots.filter(spot => spot.place === 'inside');
    expect(furnitureArt(kind.id).front !== null).toBe(hideouts.length > 0);
    for (const { x, lift } of hideouts) {
      const hides = (across: number, row: number) =>
        isSolidAt(kind, 'front', x + across, lift + row);
      for (let row = 1; row <= PEEK_HIDDEN_ROWS; row++) {
        expect([-11, 0, 10].filter(across => !hides(across, row))).toEqual([]);
      }
      expect(hides(0, PEEK_HIDDEN_ROWS + 1)).toBe(false);
    }
  });

  test('looks different when empty only if it holds food', () => {
    const full = furnitureArt(kind.id).back.pixels.join();
    const empty = furnitureArt(kind.id, { empty: true }).back.pixels.join();
    expect(full !== empty).toBe(
      kind.spots.some(spot => spot.uses.includes('food'))
    );
  });
});

test.each(FURNITURE.flatMap(kind => kind.ledge?.objectId ?? []))(
  'the loose %s is named, and drawn upright and fallen',
  objectId => {
    const upright = looseObjectArt(objectId, false);
    const fallen = looseObjectArt(objectId, true);
    expect(fallen).not.toEqual(upright);
    expect([upright, fallen].flatMap(colorsOffPalette)).toEqual([]);
    for (const language of LANGUAGES)
      expect(looseObjectNames(objectId)[language]).toMatch(/\S/);
  }
);

test('a picture is drawn once', () => {
  expect(furnitureArt('sofa')).toBe(furnitureArt('sofa', { empty: true }));
  expect(furniturePicture('sofa')).toBe(furniturePicture('sofa'));
  expect(looseObjectArt('mug', true)).toBe(looseObjectArt('mug', true));
});

test('unknown ids are refused', () => {
  expect(() => furnitureArt('piano')).toThrow('piano');
  expect(() => looseObjectArt('vase', false)).toThrow('vase');
});
