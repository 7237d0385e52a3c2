// The fur and eye colours that the pickers offer, and a new cat's look.

import { PALETTE } from '../pixels/palette';
import type { Localized } from '../text/language';
import { FUR } from './art/furColors';
import type { CatLook } from './look';
import { named } from './named';

export interface Swatch {
  hex: string;
  names: Localized;
}

const { amber, leaf, sky, straw, teal, wood } = PALETTE;

export const COAT_SWATCHES: readonly Swatch[] = [
  { hex: FUR.white, names: named('White', '白色', '白色', '白') },
  { hex: FUR.ivory, names: named('Ivory', '米白', '米白', 'アイボリー') },
  { hex: FUR.cream, names: named('Cream', '奶油色', '乳色', 'クリーム') },
  { hex: FUR.apricot, names: named('Apricot', '淺橘', '浅橘', 'あんず色') },
  { hex: FUR.ginger, names: named('Ginger', '橘色', '橘色', 'オレンジ') },
  { hex: FUR.red, names: named('Red', '深橘', '深橘', 'レッド') },
  { hex: FUR.golden, names: named('Golden', '金色', '金色', 'ゴールデン') },
  { hex: FUR.sand, names: named('Sand', '沙棕', '沙棕', 'キジ色') },
  { hex: FUR.brown, names: named('Brown', '棕色', '棕色', 'ブラウン') },
  {
    hex: FUR.cinnamon,
    names: named('Cinnamon', '肉桂色', '肉桂色', 'シナモン'),
  },
  {
    hex: FUR.chocolate,
    names: named('Chocolate', '巧克力色', '巧克力色', 'チョコレート'),
  },
  { hex: FUR.seal, names: named('Seal', '海豹色', '海豹色', 'シール') },
  { hex: FUR.fawn, names: named('Fawn', '奶茶色', '奶茶色', 'フォーン') },
  { hex: FUR.silver, names: named('Silver', '銀色', '银色', 'シルバー') },
  { hex: FUR.grey, names: named('Grey', '灰色', '灰色', 'グレー') },
  { hex: FUR.blue, names: named('Blue', '藍灰', '蓝灰', 'ブルー') },
  { hex: FUR.smoke, names: named('Smoke', '煙灰', '烟灰', 'スモーク') },
  { hex: FUR.black, names: named('Black', '黑色', '黑色', '黒') },
];

export const EYE_SWATCHES: readonly Swatch[] = [
  { hex: amber[4], names: named('Yellow', '黃色', '黄色', 'イエロー') },
  { hex: amber[3], names: named('Gold', '金色', '金色', 'ゴールド') },
  { hex: amber[2], names: named('Amber', '琥珀色', '琥珀色', 'アンバー') },
  { hex: amber[1], names: named('Copper', '古銅色', '古铜色', 'カッパー') },
  { hex: wood[2], names: named('Brown', '棕色', '棕色', 'ブラウン') },
  { hex: straw[0], names: named('Hazel', '榛果色', '榛子色', 'ヘーゼル') },
  { hex: leaf[3], names: named('Lime', '黃綠色', '黄绿色', '黄緑') },
  { hex: leaf[2], names: named('Green', '綠色', '绿色', 'グリーン') },
  { hex: teal[3], names: named('Aqua', '湖水綠', '湖绿色', 'アクア') },
  { hex: sky[0], names: named('Blue', '藍色', '蓝色', 'ブルー') },
  { hex: teal[1], names: named('Sapphire', '寶石藍', '宝石蓝', 'サファイア') },
];

export const DEFAULT_LOOK: CatLook = {
  breedId: 'mixed',
  patternId: 'mackerel',
  colors: [FUR.ginger, FUR.red, FUR.white],
  markings: {
    frontLeftPaw: null,
    frontRightPaw: null,
    backLeftPaw: null,
    backRightPaw: null,
    chest: null,
    muzzle: null,
    tailTip: null,
    leftEye: amber[3],
    rightEye: amber[3],
    notchedEar: 'none',
    tail: 'natural',
  },
};
