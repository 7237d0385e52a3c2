// Poppy, the florist's pot-pushing calico.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const POPPY: StreetCatKind = {
  id: 4,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'calico',
    colors: [FUR.white, FUR.ginger, FUR.smoke],
    markings: plainMarkings(EYES.green),
  },
  names: { 'zh-Hant': '小花', 'zh-Hans': '花卷', en: 'Poppy', ja: 'つぼみ' },
  personality: {
    'zh-Hant': '調皮又活潑。',
    'zh-Hans': '调皮，很活泼。',
    en: 'Mischievous and energetic.',
    ja: 'いたずら好きで、活発。',
  },
  habits: {
    'zh-Hant': '喜歡貓草，也喜歡把東西推下桌。',
    'zh-Hans': '喜欢猫草，也喜欢把东西推下桌。',
    en: 'Loves cat grass. Loves knocking things off tables.',
    ja: '猫草が好き。物を落とすのが好き。',
  },
  story: {
    'zh-Hant': [
      '花店的架子上坐著一隻三花。她看著你，慢慢把一個空盆推了下去。',
      '老闆娘在黑板上畫正字：本月十一盆。她看起來想湊滿一打。',
      '你發現，她只在有人低頭嘆氣時才推。那些人都會嚇一跳，然後笑出來。',
      '今天你有點累。啪，一朵雛菊不偏不倚掉在你頭上。',
      '老闆娘包了一盆貓草給你，用的是塑膠盆。「買草送貓，帶回家吧。」',
    ],
    'zh-Hans': [
      '花店架子上蹲着一只三花。她盯着你，慢悠悠把一个空盆扒拉了下去。',
      '老板娘在小黑板上记账：本月十一个。看样子她想凑个整。',
      '你发现她专挑有人叹气的时候下手。那些人先吓一跳，接着就乐了。',
      '今天你有点蔫。啪嗒，一朵小雏菊正好落在你头顶。',
      '老板娘塞给你一盆猫草，塑料盆的。“买草送猫，领回家吧。”',
    ],
    en: [
      "A calico on the florist's shelf holds your gaze and slowly pushes off an empty pot.",
      'The florist keeps a tally: eleven this month. Poppy seems to be going for the dozen.',
      'You notice she only does it when someone trudges by. They jump, and then they laugh.',
      'Today you are the tired one. A daisy lands squarely on your head.',
      'The florist hands you cat grass in a plastic pot. "It comes with a cat. Take her home."',
    ],
    ja: [
      '花屋の棚に三毛猫がいる。こちらを見つめたまま、空の鉢をゆっくり落とした。',
      '店の黒板には正の字。今月は十一個。一ダースをねらっているらしい。',
      '落とすのは、ため息をつく人が通るときだけ。みんな驚いて、それから笑う。',
      '今日はあなたが少し疲れていた。ぽとん。頭の上に、ひなぎくが一輪。',
      '店主が割れない鉢の猫草をくれた。「おまけに猫がつくの。おうちに連れて帰って」',
    ],
  },
  fedLine: {
    'zh-Hant': '吃完了。碗可以推下去嗎？',
    'zh-Hans': '吃完了，这碗还要吗？',
    en: 'All done. Do you need this bowl?',
    ja: 'ごちそうさま。お皿、落としていい？',
  },
  pettedLine: {
    'zh-Hant': '你的手，離桌邊很近喔。',
    'zh-Hans': '再摸摸，我就少推一个。',
    en: 'Your hand is very near the edge.',
    ja: 'その手、はしっこに近いわよ。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'push',
  idleAnimation: 'pounce',
  signature: signatureOf('oo O'),
};
