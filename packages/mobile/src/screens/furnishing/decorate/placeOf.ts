// An item's name and square, in words.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { WALL_ROWS } from '@pawchime/shared/room/layout';
import type { Language } from '@pawchime/shared/text/language';
import type { TFunction } from 'i18next';

export function placeOf(
  { catalogId, x, y }: PlacedItem,
  t: TFunction,
  language: Language
): string {
  const { names, layer } = furnitureKind(catalogId);
  const place = { name: names[language], column: x + 1 };
  return layer === 'wall'
    ? t('furnishing.onWall', { ...place, row: y + WALL_ROWS + 1 })
    : t('furnishing.onFloor', { ...place, row: y + 1 });
}
