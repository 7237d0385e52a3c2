// Moth, the odd-eyed white cat said to grant wishes.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const MOTH: StreetCatKind = {
  id: 16,
  rarity: 'rare',
  look: {
    breedId: 'norwegianForest',
    patternId: 'solid',
    colors: [FUR.white, FUR.ivory, FUR.white],
    markings: { ...plainMarkings(EYES.blue), rightEye: EYES.amber },
  },
  names: { 'zh-Hant': '月光', 'zh-Hans': '汤圆', en: 'Moth', ja: 'おぼろ' },
  personality: {
    'zh-Hant': '安靜又膽小。',
    'zh-Hans': '安静，有点胆小。',
    en: 'Quiet and timid.',
    ja: '無口で、臆病。',
  },
  habits: {
    'zh-Hant': '喜歡理毛。討厭水。',
    'zh-Hans': '喜欢舔毛。讨厌水。',
    en: 'Loves grooming. Hates water.',
    ja: '毛づくろいが好き。水が嫌い。',
  },
  story: {
    'zh-Hant': [
      '起霧的巷口坐著一隻白貓，一眼是白天的天空，一眼是夜裡的燈。',
      '傳說看到她就會心想事成。所以大家一見到她，就閉上眼睛許願。',
      '她其實不會魔法，為此很過意不去，只好每天把毛洗得更白一點。',
      '你沒有閉眼，只問她有什麼願望。從來沒有人問過。她看向你來的方向。',
      '那天晚上，她在你家的枕頭上睡著了。傳說是真的，願望實現了一個。',
    ],
    'zh-Hans': [
      '雾里坐着一只鸳鸯眼的白猫，一只眼像晴天，一只眼像灯火。',
      '都说遇见她就能心想事成。所以人们一见她，就赶紧闭眼许愿。',
      '她其实不会法术，心里挺过意不去，只好每天把毛舔得再白一点。',
      '你没闭眼，只问她有什么愿望。从没人这么问过。她望向你来的那条路。',
      '那天夜里，她在你家枕头上睡着了。传说不假，真有一个愿望实现了。',
    ],
    en: [
      'A white cat sits in the mist. One eye is a noon sky, the other a lamp at night.',
      'They say that seeing her grants a wish. So everyone who meets her shuts their eyes.',
      'She has no magic and feels awful about it. She washes extra hard, in case that helps.',
      'You keep your eyes open and ask what she would wish for. She looks down the way you came.',
      "That night she falls asleep at home, on your pillow. So it's true: one wish was granted.",
    ],
    ja: [
      '霧の中に白い猫がいる。片目は昼の空、もう片方は夜の灯の色。',
      '会えば願いがかなうといううわさだ。だからみんな、会うなり目を閉じてしまう。',
      'ほんとうは魔法なんて使えない。申しわけなくて、毎日せっせと毛を白くしている。',
      'あなたは目を閉じずに、きみの願いは、と聞いた。おぼろは、あなたの来た道を見た。',
      'その夜、うちの枕で眠った。うわさは本当だった。願いがひとつ、かなった。',
    ],
  },
  fedLine: {
    'zh-Hant': '這不是供品吧？那我吃了。',
    'zh-Hans': '这不是供品吧？那我吃啦。',
    en: 'Not an offering? Just lunch? Oh, good.',
    ja: 'お供えじゃないの？なら、いただきます。',
  },
  pettedLine: {
    'zh-Hant': '不許願嗎？只是想摸我？',
    'zh-Hans': '不许愿吗？就只是摸摸我？',
    en: 'No wish? You just wanted to pet me?',
    ja: 'お願いは？なでたかっただけ？',
  },
  fedAnimation: 'groom',
  pettedAnimation: 'sprawl',
  idleAnimation: 'groom',
  signature: signatureOf('oo O oo'),
};
