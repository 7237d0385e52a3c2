// Parcel, the tuxedo who was never delivered.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const PARCEL: StreetCatKind = {
  id: 2,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'tuxedo',
    colors: [FUR.black, FUR.white, FUR.white],
    markings: plainMarkings(EYES.green),
  },
  names: { 'zh-Hant': '掛號', 'zh-Hans': '到付', en: 'Parcel', ja: 'こづつみ' },
  personality: {
    'zh-Hant': '大膽又親人。',
    'zh-Hans': '胆子大，很亲人。',
    en: 'Brave and affectionate.',
    ja: '度胸があって、甘えん坊。',
  },
  habits: {
    'zh-Hant': '喜歡紙箱。',
    'zh-Hans': '喜欢纸箱。',
    en: 'Loves boxes.',
    ja: '段ボール箱が好き。',
  },
  story: {
    'zh-Hant': [
      '郵局門口有個沒封好的紙箱，裡面坐著一位穿西裝的先生。',
      '每個空箱他都要坐坐看。櫃檯幫他秤過：四點二公斤，郵資不足。',
      '郵差說，他小時候就是裝在紙箱裡來的。箱子上沒寫地址。',
      '今天他叼來一張空白的託運單，放在你鞋上，抬頭等著。',
      '你寫上自己家的地址。晚了三年，這件包裹終於送到家了。',
    ],
    'zh-Hans': [
      '快递驿站有个没封口的箱子，里面端坐着一位穿礼服的先生。',
      '每个空箱他都要进去验一验。老板给他称过：八斤四两，超重。',
      '听说他小时候就是装在纸箱里来的。箱子上没有收件人。',
      '今天他叼来一张空白面单，搁在你鞋上，仰着头等。',
      '你填上了自家地址。滞留三年的包裹，终于送到家了。',
    ],
    en: [
      'An open carton sits outside the post office. Inside is a gentleman in a dinner jacket.',
      'He tries every empty box. The clerk has weighed him: nine pounds, postage due.',
      'The carrier says he turned up in a box as a kitten. There was no address on it.',
      'Today he brings you a blank label, lays it on your shoe, and waits.',
      'You write your own address. Three years late, Parcel is delivered home.',
    ],
    ja: [
      '郵便局の前に、ふたの開いた箱。中にタキシードの紳士がすわっている。',
      '空き箱には必ず入ってみる。窓口で量ったら四・二キロ、料金不足だった。',
      '子猫のころ、箱に入ってここへ来たらしい。あて先は書かれていなかった。',
      '今日は白紙の伝票をくわえてきて、あなたの靴にのせた。じっと待っている。',
      'うちの住所を書いた。三年おくれの小包が、ようやく家に届いた。',
    ],
  },
  fedLine: {
    'zh-Hant': '已簽收，內容物很好吃。',
    'zh-Hans': '已签收，五星好评。',
    en: 'Received in good condition. Thank you.',
    ja: 'たしかに受け取りました。',
  },
  pettedLine: {
    'zh-Hant': '易碎品，請小心輕摸。',
    'zh-Hans': '贵重物品，轻拿轻摸。',
    en: 'This side up. Handle with care.',
    ja: 'われものです。やさしくどうぞ。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'rub',
  idleAnimation: 'sit',
  signature: signatureOf('oO'),
};
