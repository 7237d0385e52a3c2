// What a kind of furniture is good for, as words to translate.

import type { FurnitureKind } from '@pawchime/shared/room/furniture/types';
import type { TextKey } from '../../../i18n/i18n';

/** A cat's other interests need no furniture. */
const USES = [
  'bed',
  'box',
  'tree',
  'window',
  'heater',
  'sofa',
  'toy',
  'scratcher',
  'water',
  'food',
  'plant',
  'pushing',
  'kneading',
] as const;

/** The main use comes first. A rug or a picture has none. */
export function itemUses({ spots, light }: FurnitureKind): TextKey[] {
  const byCats = [...new Set(spots.flatMap(spot => spot.uses))]
    .flatMap(use => USES.filter(each => each === use))
    .map(use => `furnishing.use_${use}` as const);
  return light ? [...byCats, 'furnishing.use_light'] : byCats;
}
