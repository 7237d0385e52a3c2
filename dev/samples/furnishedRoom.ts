// A sample room with something for all 17 interests and floor left to run on.

import type { PlacedItem } from '@pawchime/shared/room/furniture/types';

const PLACES: [catalogId: string, x: number, y: number][] = [
  ['wallClock', 7, -5],
  ['wallShelf', 9, -5],
  ['fishGarland', 9, -3],
  ['radiator', 2, 0],
  ['floorLamp', 7, 0],
  ['sofa', 8, 0],
  ['catTree', 0, 3],
  ['cardboardBox', 10, 5],
  ['yarnBasket', 8, 3],
  ['waveRug', 4, 5],
  ['teaTable', 6, 5],
  ['catBed', 0, 6],
  ['toyMouse', 7, 9],
  ['paperLantern', 0, 9],
  ['foodBowl', 2, 9],
  ['waterBowl', 4, 9],
  ['leafyPlant', 10, 9],
];

export const FURNISHED_ROOM: PlacedItem[] = PLACES.map(([catalogId, x, y]) => ({
  id: `sample-${catalogId}`,
  catalogId,
  x,
  y,
}));
