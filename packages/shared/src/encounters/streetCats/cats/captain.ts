// Captain, the seafarer who has never been to sea.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const CAPTAIN: StreetCatKind = {
  id: 14,
  rarity: 'rare',
  look: {
    breedId: 'maineCoon',
    patternId: 'tabbyWhite',
    colors: [FUR.cinnamon, FUR.seal, FUR.white],
    markings: {
      ...plainMarkings(EYES.green),
      tail: 'kinked',
      chest: FUR.white,
    },
  },
  names: {
    'zh-Hant': '船長',
    'zh-Hans': '船长',
    en: 'Captain',
    ja: 'せんちょう',
  },
  personality: {
    'zh-Hant': '勇敢又愛講話。',
    'zh-Hans': '勇敢，是个话痨。',
    en: 'Brave and talkative.',
    ja: '勇敢で、おしゃべり。',
  },
  habits: {
    'zh-Hant': '喜歡玩水。',
    'zh-Hans': '喜欢玩水。',
    en: 'Loves playing with water.',
    ja: '水遊びが好き。',
  },
  story: {
    'zh-Hant': [
      '一隻大得像行李的貓站在水窪邊，神情像在看太平洋。',
      '他說他繞過地球三圈，還跟大王魷魚比過腕力。尾巴就是那時候折的。',
      '漁港的阿伯偷偷告訴你：他出生的那艘船一直擱在岸上，從沒下過水。',
      '你陪他搭了五分鐘的渡輪。他全程把頭埋在你外套裡，下船時威風極了。',
      '他宣布航海生涯圓滿結束，在你家下錨。那五分鐘，現在已經講成五年。',
    ],
    'zh-Hans': [
      '一只行李箱那么大的猫站在水坑边，那神情像在眺望太平洋。',
      '他自称绕过地球三圈，还跟大王乌贼掰过手腕。尾巴就是那会儿折的。',
      '码头的大爷跟你透了底：他出生的那条船一直搁在岸上，压根没下过水。',
      '你陪他坐了五分钟轮渡。他全程把脑袋扎在你外套里，下船时威风八面。',
      '他宣布光荣退役，在你家抛锚靠岸。那五分钟，如今已经吹成了五年。',
    ],
    en: [
      'A cat the size of a suitcase stands over a puddle as though it were the Pacific.',
      'He has been around the world three times, he says. A giant squid put that bend in his tail.',
      'A fisherman tells you the truth: the boat he was born on never left the yard.',
      'You take him on the five-minute ferry. He spends it inside your coat, and lands a hero.',
      'He retires from the sea and drops anchor at your home. In his telling, it took five years.',
    ],
    ja: [
      'トランクほどもある猫が、太平洋を見る顔で水たまりを見ている。',
      '世界を三周したそうだ。しっぽが曲がったのは、ダイオウイカとの勝負のせい。',
      '漁師がこっそり教えてくれた。生まれた船は、一度も陸を離れたことがない。',
      '五分の渡し船にいっしょに乗った。ずっと上着の中にいて、降りるときは英雄の顔。',
      '引退を宣言して、うちにいかりを下ろした。あの五分は、もう五年の話になっている。',
    ],
  },
  fedLine: {
    'zh-Hant': '好料！想當年那條更大。',
    'zh-Hans': '好鱼！想当年那条比船还长。',
    en: 'Fine catch! I once landed a bigger one.',
    ja: 'うまい！昔釣ったのはもっとでかいがな。',
  },
  pettedLine: {
    'zh-Hant': '順著毛，就是順風。',
    'zh-Hans': '顺着毛摸，一帆风顺。',
    en: 'Steady as she goes. Bit more to port.',
    ja: 'ようそろ。もうちょい、とりかじ。',
  },
  fedAnimation: 'drink',
  pettedAnimation: 'yawn',
  idleAnimation: 'watchWindow',
  signature: signatureOf('O ooo O'),
};
