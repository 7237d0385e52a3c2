// Oddsock, the laundromat's cat with three white socks.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const ODDSOCK: StreetCatKind = {
  id: 7,
  rarity: 'common',
  look: {
    breedId: 'scottishFold',
    patternId: 'solid',
    colors: [FUR.grey, FUR.blue, FUR.white],
    markings: {
      ...plainMarkings(EYES.copper),
      frontLeftPaw: FUR.white,
      frontRightPaw: FUR.white,
      backLeftPaw: FUR.white,
      chest: FUR.white,
    },
  },
  names: { 'zh-Hant': '三隻襪', 'zh-Hans': '棉袜', en: 'Oddsock', ja: 'たび' },
  personality: {
    'zh-Hant': '愛撒嬌，很懶惰。',
    'zh-Hans': '爱撒娇，很懒。',
    en: 'Affectionate and lazy.',
    ja: '甘えん坊で、のんびり屋。',
  },
  habits: {
    'zh-Hant': '喜歡踏踏，也喜歡暖爐。',
    'zh-Hans': '喜欢踩奶，也喜欢暖气。',
    en: 'Loves kneading. Loves the heater.',
    ja: 'ふみふみが好き。ストーブも好き。',
  },
  story: {
    'zh-Hant': [
      '自助洗衣店的烘衣機上，有一件沒人領的灰毛衣。毛衣正在打呼。',
      '她有三隻白襪子。每個人收衣服，她都要探頭找找第四隻。',
      '失物籃裡落單的襪子，她每晚一隻一隻踩平，怕它們覺得冷。',
      '你坐下來，露出兩隻不成對的襪子。她看了好久，把腳輕輕放上去。',
      '不成對的，也可以湊成一雙。她坐進洗衣籃，暖暖地跟你回家。',
    ],
    'zh-Hans': [
      '洗衣房的烘干机上有件没人认领的灰毛衣。毛衣在打呼噜。',
      '她只有三只白袜子。谁来取衣服，她都要探头找找第四只。',
      '失物筐里落单的袜子，她每晚挨个儿踩平，再挨个儿焐热。',
      '你一坐下，露出两只不一样的袜子。她看了半天，把爪子轻轻搭了上来。',
      '不成对，也能凑一双。她坐进你的洗衣篮，热乎乎地回了家。',
    ],
    en: [
      'An unclaimed grey sweater lies on a dryer at the laundromat. The sweater is snoring.',
      'She has three white socks. She checks every load that comes out for the fourth.',
      'Each night she kneads the strays in the lost sock basket, so that none of them gets cold.',
      "You sit down, and your socks don't match. She looks a long time, then puts a paw on one.",
      'Two odd ones make a pair. She rides home in your laundry basket, still warm.',
    ],
    ja: [
      'コインランドリーの乾燥機に、忘れものの灰色セーター。いびきをかいている。',
      '白い足袋は三つだけ。だれかが洗濯物を出すたび、四つめを探しにくる。',
      '忘れものかごの片っぽ靴下を、毎晩ひとつずつ、ふみふみして温めている。',
      'あなたの靴下が左右ちがっていた。たびは長いこと見つめて、そっと前足をのせた。',
      '片っぽどうしで、ちょうど一足。洗濯かごに乗って、ほかほかのまま家に来た。',
    ],
  },
  fedLine: {
    'zh-Hant': '肚子裡暖烘烘的。',
    'zh-Hans': '肚子里热乎乎的。',
    en: 'Mm. Warm all the way through.',
    ja: 'おなかの中まで、ほっかほか。',
  },
  pettedLine: {
    'zh-Hant': '請用柔洗模式。',
    'zh-Hans': '只能手洗，要轻柔哦。',
    en: 'Delicate cycle, please.',
    ja: '手洗いコースでおねがいね。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'knead',
  idleAnimation: 'loaf',
  signature: signatureOf('Oo Oo'),
};
