// High places and lookouts.

import type { FurnitureKind } from '../types';
import { eitherSide, on } from './spots';

export const CLIMB_KINDS: readonly FurnitureKind[] = [
  {
    id: 'catTree',
    names: {
      'zh-Hant': '貓跳台',
      'zh-Hans': '猫爬架',
      en: 'Cat tree',
      ja: 'キャットタワー',
    },
    price: 40,
    group: 'climb',
    layer: 'floor',
    columns: 3,
    rows: 1,
    spots: [
      on(14, 55, 'tree'),
      on(39, 33, 'tree'),
      ...eitherSide(3, 'scratcher'),
    ],
  },
  {
    id: 'windowPerch',
    names: {
      'zh-Hant': '賞鳥吊床',
      'zh-Hans': '观鸟吊床',
      en: 'Window hammock',
      ja: '窓辺のハンモック',
    },
    price: 55,
    group: 'climb',
    layer: 'floor',
    columns: 2,
    rows: 1,
    spots: [on(16, 25, 'window')],
  },
  {
    id: 'windowBench',
    names: {
      'zh-Hant': '窗邊長椅',
      'zh-Hans': '窗边长凳',
      en: 'Window bench',
      ja: '窓辺のベンチ',
    },
    price: 110,
    group: 'climb',
    layer: 'floor',
    columns: 4,
    rows: 1,
    spots: [on(17, 20, 'window'), on(47, 20, 'window')],
  },
  {
    id: 'bookcase',
    names: {
      'zh-Hant': '書櫃',
      'zh-Hans': '书柜',
      en: 'Bookcase',
      ja: '本棚',
    },
    price: 140,
    group: 'climb',
    layer: 'floor',
    columns: 3,
    rows: 1,
    spots: [on(23, 46, 'tree', 'pushing')],
    ledge: { x: 40, lift: 46, objectId: 'daruma' },
  },
  {
    id: 'stepChest',
    names: {
      'zh-Hant': '階梯櫃',
      'zh-Hans': '阶梯柜',
      en: 'Staircase chest',
      ja: '階段だんす',
    },
    price: 200,
    group: 'climb',
    layer: 'floor',
    columns: 4,
    rows: 1,
    spots: [on(11, 18, 'tree'), on(48, 48, 'tree')],
  },
  {
    id: 'blossomTree',
    names: {
      'zh-Hant': '櫻花貓跳台',
      'zh-Hans': '樱花猫爬架',
      en: 'Blossom tower',
      ja: 'さくらのキャットタワー',
    },
    price: 280,
    group: 'climb',
    layer: 'floor',
    columns: 4,
    rows: 1,
    spots: [
      on(32, 66, 'tree', 'window'),
      on(12, 26, 'tree'),
      on(53, 38, 'tree'),
    ],
  },
];
