// Button, the munchkin who keeps the park's lost things.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const BUTTON: StreetCatKind = {
  id: 13,
  rarity: 'uncommon',
  look: {
    breedId: 'munchkin',
    patternId: 'tabbyWhite',
    colors: [FUR.cream, FUR.golden, FUR.white],
    markings: plainMarkings(EYES.blue),
  },
  names: { 'zh-Hant': '鈕扣', 'zh-Hans': '板凳', en: 'Button', ja: 'ぼたん' },
  personality: {
    'zh-Hant': '調皮又膽小。',
    'zh-Hans': '淘气，但是胆小。',
    en: 'Mischievous and timid.',
    ja: 'いたずら好きで、怖がり。',
  },
  habits: {
    'zh-Hant': '喜歡玩具，也喜歡紙箱。',
    'zh-Hans': '喜欢玩具，也喜欢纸箱。',
    en: 'Loves toys. Loves boxes.',
    ja: 'おもちゃが好き。段ボール箱も好き。',
  },
  story: {
    'zh-Hant': [
      '一隻毛線手套正貼著地面過馬路。底下露出四條很短的腿。',
      '公園裡掉的東西都歸她管：彈珠、髮圈、瓶蓋，還有半副假牙。',
      '她帶你去看溜滑梯下的寶庫。她只撿沒人回來找的，每樣都擦得亮亮的。',
      '今天，她把自己擺在寶物的正中間，坐得端端正正，偷偷看你。',
      '你說：「找到了，這是我的。」她被領回家，附贈三十顆彈珠。',
    ],
    'zh-Hans': [
      '一只毛线手套正贴着地皮过马路。底下露出四条小短腿。',
      '游乐场里丢的东西都归她：弹珠、皮筋、瓶盖，还有一枚象棋的炮。',
      '她领你去看滑梯底下的宝库。她只捡没人回来找的，件件擦得锃亮。',
      '今天她把自己摆在宝贝正中间，坐得板板正正，偷偷瞄你。',
      '你说：“可找着了，这是我的。”她被认领回家，附赠三十颗弹珠。',
    ],
    en: [
      'A wool mitten is crossing the path, very low to the ground. It has four short legs.',
      'Whatever is dropped in the park is hers: marbles, hair ties, one bishop from a chess set.',
      'She shows you her hoard under the slide. She only takes what nobody came back for.',
      'Today she has put herself in the middle of the pile. She sits up straight and peeks at you.',
      '"There you are," you say. "That one\'s mine." She comes home with thirty marbles.',
    ],
    ja: [
      '毛糸の手袋が、地面すれすれを歩いていく。下から短い足が四本見える。',
      '公園の落としものは全部この子のもの。ビー玉、ヘアゴム、将棋の桂馬。',
      'すべり台の下の宝物庫を見せてくれた。だれも探しに来なかったものばかりだ。',
      '今日は宝物のまんなかに自分を置いて、きちんとすわり、こちらをうかがっている。',
      '「あった、うちの子だ」。ビー玉三十個といっしょに、家に引き取った。',
    ],
  },
  fedLine: {
    'zh-Hant': '這個我要藏在肚子裡。',
    'zh-Hans': '这个我藏肚子里了。',
    en: "I'll hide this one in my tummy.",
    ja: 'これは、おなかにしまっとく。',
  },
  pettedLine: {
    'zh-Hant': '你的手，可以給我收藏嗎？',
    'zh-Hans': '你这只手，能归我吗？',
    en: "Is this hand anyone's? Can I keep it?",
    ja: 'この手、もらっていい？',
  },
  fedAnimation: 'pounce',
  pettedAnimation: 'petted',
  idleAnimation: 'pounce',
  signature: signatureOf('o O oo'),
};
