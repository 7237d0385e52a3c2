// Footnote, the blue cat who sleeps on unfinished books.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const FOOTNOTE: StreetCatKind = {
  id: 11,
  rarity: 'uncommon',
  look: {
    breedId: 'russianBlue',
    patternId: 'solid',
    colors: [FUR.blue, FUR.smoke, FUR.white],
    markings: plainMarkings(EYES.green),
  },
  names: { 'zh-Hant': '書籤', 'zh-Hans': '书签', en: 'Footnote', ja: 'しおり' },
  personality: {
    'zh-Hant': '高冷又安靜。',
    'zh-Hans': '高冷，很安静。',
    en: 'Aloof and quiet.',
    ja: 'クールで、無口。',
  },
  habits: {
    'zh-Hant': '喜歡沙發，也喜歡理毛。',
    'zh-Hans': '喜欢沙发，也喜欢舔毛。',
    en: 'Loves the sofa. Loves grooming.',
    ja: 'ソファが好き。毛づくろいも好き。',
  },
  story: {
    'zh-Hant': [
      '二手書店門口的特價箱上睡著一隻灰貓。你想看的那本，正好在她下面。',
      '她只睡沒被讀完的書。老闆說，她從來沒有弄錯過。',
      '以前有位老先生天天唸書給她聽。他搬去女兒家那天，才唸到第兩百頁。',
      '她挪開一隻腳，露出那本書。你翻到兩百零一頁，小聲唸了起來。',
      '打烊了，還剩三章。你買下那本書，書籤也跟著回家了。',
    ],
    'zh-Hans': [
      '旧书摊上睡着一只蓝猫。你想看的那本，偏偏压在她身子底下。',
      '她只睡没人读完的书。摊主说，她一回也没弄错过。',
      '从前有位老先生天天念书给她听。他搬去闺女家那天，刚念到第二百页。',
      '她挪开一只爪子，露出那本书。你翻到二百零一页，轻声念了下去。',
      '收摊了，还剩三章。你买下那本书，书签也夹带着回了家。',
    ],
    en: [
      "A grey cat sleeps on the bookshop's bargain table. The book you want is under her.",
      'She only sleeps on books that nobody finished. The owner says she has never been wrong.',
      "An old man used to read to her. When he moved to his daughter's, they were on page 200.",
      'She shifts one paw off the cover. You find page 201 and begin, quietly.',
      'Closing time, with three chapters to go. You buy the book, and its Footnote comes home too.',
    ],
    ja: [
      '古本屋のワゴンで灰色の猫が寝ている。読みたい本は、ちょうどその下だ。',
      '読みかけで売られた本の上でしか寝ない。外したことはない、と店主は言う。',
      '毎日朗読してくれた老人がいた。娘の家へ越した日、まだ二百ページ目だった。',
      'しおりが前足をどけた。あなたは二百一ページを開き、小声で読みはじめた。',
      '閉店まで読んで、残りは三章。本を買うと、しおりも家までついてきた。',
    ],
  },
  fedLine: {
    'zh-Hant': '值得再讀一遍。',
    'zh-Hans': '耐人寻味，建议再版。',
    en: 'Brief, but it deserves a sequel.',
    ja: '佳作ね。続編を待つわ。',
  },
  pettedLine: {
    'zh-Hant': '這一頁，可以停久一點。',
    'zh-Hans': '这一页，先别翻。',
    en: 'You may stay on this page a while.',
    ja: 'そのページ、まだめくらないで。',
  },
  fedAnimation: 'groom',
  pettedAnimation: 'loaf',
  idleAnimation: 'sleep',
  signature: signatureOf('O o o O'),
};
