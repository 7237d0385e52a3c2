// The breeds. A breed is a shape; its colours come from the pattern.

import type { Localized } from '../text/language';
import type { EarId } from './art/ears';
import type { SkullId } from './art/skulls';
import type { TailId } from './art/tails';
import type { BreedId } from './look';
import { named } from './named';

export interface Breed {
  names: Localized;
  skull: SkullId;
  ears: EarId;
  tail: TailId;
  /** Pixels added to each flank. */
  girth: -2 | -1 | 0 | 1;
  /** Pixels added to the legs. */
  legs: -2 | -1 | 0 | 1;
  fur?: 'long' | 'bare';
  face?: 'flat' | 'almondEyed';
}

export const BREEDS: Readonly<Record<BreedId, Breed>> = {
  mixed: {
    names: named('Mixed breed', '米克斯', '田园猫', 'ミックス'),
    skull: 'round',
    ears: 'pointed',
    tail: 'plain',
    girth: 0,
    legs: 0,
  },
  americanShorthair: {
    names: named(
      'American Shorthair',
      '美國短毛貓',
      '美国短毛猫',
      'アメリカンショートヘア'
    ),
    skull: 'round',
    ears: 'wideSet',
    tail: 'thick',
    girth: 1,
    legs: 0,
  },
  britishShorthair: {
    names: named(
      'British Shorthair',
      '英國短毛貓',
      '英国短毛猫',
      'ブリティッシュショートヘア'
    ),
    skull: 'jowly',
    ears: 'small',
    tail: 'thick',
    girth: 1,
    legs: -1,
  },
  scottishFold: {
    names: named(
      'Scottish Fold',
      '蘇格蘭摺耳貓',
      '苏格兰折耳猫',
      'スコティッシュフォールド'
    ),
    skull: 'dome',
    ears: 'folded',
    tail: 'thick',
    girth: 0,
    legs: -1,
  },
  siamese: {
    names: named('Siamese', '暹羅貓', '暹罗猫', 'シャム'),
    skull: 'wedge',
    ears: 'flared',
    tail: 'whip',
    girth: -2,
    legs: 1,
    face: 'almondEyed',
  },
  persian: {
    names: named('Persian', '波斯貓', '波斯猫', 'ペルシャ'),
    skull: 'puff',
    ears: 'tiny',
    tail: 'plume',
    girth: 1,
    legs: -1,
    fur: 'long',
    face: 'flat',
  },
  exotic: {
    names: named(
      'Exotic Shorthair',
      '異國短毛貓',
      '异国短毛猫',
      'エキゾチックショートヘア'
    ),
    skull: 'squat',
    ears: 'tiny',
    tail: 'stubby',
    girth: 1,
    legs: -1,
    face: 'flat',
  },
  ragdoll: {
    names: named('Ragdoll', '布偶貓', '布偶猫', 'ラグドール'),
    skull: 'puff',
    ears: 'wideSet',
    tail: 'plume',
    girth: 0,
    legs: 0,
    fur: 'long',
  },
  maineCoon: {
    names: named('Maine Coon', '緬因貓', '缅因猫', 'メインクーン'),
    skull: 'shaggy',
    ears: 'lynx',
    tail: 'plume',
    girth: 1,
    legs: 1,
    fur: 'long',
  },
  norwegianForest: {
    names: named(
      'Norwegian Forest Cat',
      '挪威森林貓',
      '挪威森林猫',
      'ノルウェージャンフォレストキャット'
    ),
    skull: 'whiskered',
    ears: 'tall',
    tail: 'plume',
    girth: 1,
    legs: 0,
    fur: 'long',
    face: 'almondEyed',
  },
  munchkin: {
    names: named('Munchkin', '曼赤肯', '曼基康', 'マンチカン'),
    skull: 'dome',
    ears: 'pointed',
    tail: 'tapered',
    girth: 0,
    legs: -2,
  },
  bengal: {
    names: named('Bengal', '孟加拉豹貓', '孟加拉豹猫', 'ベンガル'),
    skull: 'heart',
    ears: 'wideSet',
    tail: 'thick',
    girth: -1,
    legs: 1,
  },
  abyssinian: {
    names: named('Abyssinian', '阿比西尼亞貓', '阿比西尼亚猫', 'アビシニアン'),
    skull: 'oval',
    ears: 'cupped',
    tail: 'tapered',
    girth: -2,
    legs: 1,
    face: 'almondEyed',
  },
  russianBlue: {
    names: named('Russian Blue', '俄羅斯藍貓', '俄罗斯蓝猫', 'ロシアンブルー'),
    skull: 'heart',
    ears: 'tall',
    tail: 'tapered',
    girth: -1,
    legs: 0,
  },
  sphynx: {
    names: named('Sphynx', '斯芬克斯無毛貓', '斯芬克斯无毛猫', 'スフィンクス'),
    skull: 'wedge',
    ears: 'bat',
    tail: 'whip',
    girth: -1,
    legs: 0,
    fur: 'bare',
  },
  japaneseBobtail: {
    names: named(
      'Japanese Bobtail',
      '日本短尾貓',
      '日本短尾猫',
      'ジャパニーズボブテイル'
    ),
    skull: 'round',
    ears: 'tall',
    tail: 'bob',
    girth: -1,
    legs: 0,
  },
};
