// Madge, the tortoiseshell who runs the market.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const MADGE: StreetCatKind = {
  id: 8,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'tortoiseshell',
    colors: [FUR.black, FUR.red, FUR.white],
    markings: { ...plainMarkings(EYES.amber), tail: 'kinked' },
  },
  names: { 'zh-Hant': '里長', 'zh-Hans': '主任', en: 'Madge', ja: 'おかみ' },
  personality: {
    'zh-Hant': '愛講話，很貪吃。',
    'zh-Hans': '话痨，还贪吃。',
    en: 'Talkative and greedy.',
    ja: 'おしゃべりで、食いしん坊。',
  },
  habits: {
    'zh-Hant': '喜歡貓抓板。',
    'zh-Hans': '喜欢猫抓板。',
    en: 'Loves her scratching post.',
    ja: '爪とぎが好き。',
  },
  story: {
    'zh-Hant': [
      '菜市場有隻尾巴打勾的玳瑁貓攔住你，足足唸了一分鐘。',
      '她每天巡完四十個攤位，每攤都要交代幾句，順便收一口魚。',
      '賣豆腐的阿婆有天沒開門，是她叫到整條街都跑去看。阿婆現在好得很。',
      '今天市場公休。她靠著你坐，第一次什麼都沒說。原來她也會累。',
      '她把市場交接給一隻小虎斑，跟你回家。一進門，就對窗簾發表了意見。',
    ],
    'zh-Hans': [
      '菜市场有只麒麟尾的玳瑁猫把你拦下，足足盘问了一分钟。',
      '四十个摊位她每天查一遍，家家都得嘱咐两句，顺便抽检一口鱼。',
      '有天豆腐摊的奶奶没出摊，是她把半条街都喊了去。奶奶如今硬朗着呢。',
      '今天休市。她挨着你坐下，头一回什么也没说。原来她也会累。',
      '她把工作交接给一只小狸花，跟你回了家。一进门就对窗帘提了三点意见。',
    ],
    en: [
      'A tortie with a crooked tail stops you at the market and talks for a full minute.',
      'She inspects all forty stalls daily, with a word for each and a small tax in fish.',
      "Once the egg lady didn't open up. Madge yelled until people checked. The lady is fine now.",
      'The market is shut today. She leans on you and, for the first time, says nothing at all.',
      'She hands her rounds to a young tabby and comes home with you. She has views on the curtains.',
    ],
    ja: [
      '商店街で、かぎしっぽのサビ猫に呼び止められた。話はたっぷり一分続いた。',
      '毎日四十軒を見回って、一軒ごとにひとこと。ついでに魚をひと口いただく。',
      '豆腐屋のおばあさんが店を開けなかった朝、大声で人を呼んだ。おかげで今も元気だ。',
      '今日は定休日。あなたにもたれて、はじめて何も言わなかった。',
      '見回りを若いキジトラにゆずって、うちに来た。さっそくカーテンに意見がある。',
    ],
  },
  fedLine: {
    'zh-Hant': '還可以啦，第三攤的比較新鮮。',
    'zh-Hans': '还行，没三号摊的新鲜。',
    en: 'Not bad. Stall three does it fresher.',
    ja: 'まあまあね。角の魚屋には負けるけど。',
  },
  pettedLine: {
    'zh-Hant': '哎唷，你這是在拉票喔？',
    'zh-Hans': '哎哟，少跟我套近乎。接着摸。',
    en: 'Flattery, is it? Well, go on.',
    ja: 'あらやだ、お上手ねえ。',
  },
  fedAnimation: 'meow',
  pettedAnimation: 'scratch',
  idleAnimation: 'meow',
  signature: signatureOf('OOO o'),
};
