// Crumpet, the ginger who waits outside the bakery.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const CRUMPET: StreetCatKind = {
  id: 1,
  rarity: 'common',
  look: {
    breedId: 'exotic',
    patternId: 'mackerel',
    colors: [FUR.ginger, FUR.red, FUR.white],
    markings: plainMarkings(EYES.copper),
  },
  names: { 'zh-Hant': '菠蘿', 'zh-Hans': '包子', en: 'Crumpet', ja: 'こっぺ' },
  personality: {
    'zh-Hant': '貪吃又懶惰。',
    'zh-Hans': '贪吃，又很懒。',
    en: 'Greedy and lazy.',
    ja: '食いしん坊で、のんびり屋。',
  },
  habits: {
    'zh-Hant': '喜歡曬太陽。',
    'zh-Hans': '喜欢晒太阳。',
    en: 'Loves sunbathing.',
    ja: '日向ぼっこが好き。',
  },
  story: {
    'zh-Hant': [
      '麵包店門口擺著一顆特大的菠蘿麵包。麵包打了個呵欠。',
      '他記得每一爐的出爐時間。整條街的人看他起身，才開始排隊。',
      '鐵門貼出紅紙：師傅退休了。他照樣準時坐在變涼的台階上。',
      '老師傅回來看他，悄悄跟你說：「他從來不吃麵包，他等的是那聲早安。」',
      '你說了早安。他站起來，走完這輩子最遠的一段路，跟你回家。',
    ],
    'zh-Hans': [
      '早点铺门口摆着一个特大号的包子。包子打了个哈欠。',
      '哪一笼几点出锅，他门儿清。街坊们看他起身才去排队。',
      '卷帘门上贴了告示：老板退休了。他还是每天准点来台阶上坐着。',
      '老板回来看他，跟你交了底：“他从不吃包子，就等人说一声早。”',
      '你说：“早啊。”他站起身，走完猫生最远的一段路，跟你回了家。',
    ],
    en: [
      'There is a very large loaf on the bakery step. The loaf yawns.',
      'He knows when every batch is due. The street only queues up once he stands.',
      'A sign on the door: the baker has retired. He still comes to the cold step at six.',
      'The old baker stops by. "He never ate the bread, you know. He came for the good morning."',
      'You say good morning. He gets up and takes the longest walk of his life, to your home.',
    ],
    ja: [
      'パン屋の前に、特大のコッペパンが落ちている。パンがあくびをした。',
      '焼き上がりの時間はぜんぶ覚えている。こっぺが立つと、行列ができる。',
      'シャッターに閉店の貼り紙。それでも毎朝、冷えた石段にすわっている。',
      '元店主がこっそり言う。「パンは食べないの。おはようを聞きに来てたのよ」',
      '「おはよう」と声をかけた。こっぺは生涯最長の散歩をして、うちに来た。',
    ],
  },
  fedLine: {
    'zh-Hant': '這是試吃吧？正餐呢？',
    'zh-Hans': '垫了个底，主食啥时候上？',
    en: "A fine sample. I'll take twelve.",
    ja: 'いまのは試食だよね？',
  },
  pettedLine: {
    'zh-Hant': '輕一點，我還在發酵。',
    'zh-Hans': '轻点儿，别把馅儿揉出来。',
    en: "Gently. I'm still rising.",
    ja: 'そっとね。いま発酵中なの。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'sprawl',
  idleAnimation: 'loaf',
  signature: signatureOf('O O'),
};
