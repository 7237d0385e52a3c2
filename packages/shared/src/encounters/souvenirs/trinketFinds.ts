// Souvenirs that people dropped or left behind.

import type { Souvenir } from './types';

export const TRINKET_FINDS: readonly Souvenir[] = [
  {
    id: 'ramuneMarble',
    names: {
      'zh-Hant': '汽水彈珠',
      'zh-Hans': '波子汽水弹珠',
      en: 'Ramune marble',
      ja: 'ラムネのビー玉',
    },
    notes: {
      'zh-Hant': '裡面裝著一整個夏天。',
      'zh-Hans': '里面装着一整个夏天。',
      en: 'There is a whole summer inside.',
      ja: 'のぞくと、夏がまるごと入っている。',
    },
  },
  {
    id: 'bottleCap',
    names: {
      'zh-Hant': '瓶蓋',
      'zh-Hans': '汽水瓶盖',
      en: 'Bottle cap',
      ja: 'びんの王冠',
    },
    notes: {
      'zh-Hant': '戴在貓頭上，剛好是一頂王冠。',
      'zh-Hans': '扣在猫头上，正好是一顶王冠。',
      en: 'A crown, in exactly a cat’s size.',
      ja: '猫にぴったりサイズの王冠です。',
    },
  },
  {
    id: 'shrineCharm',
    names: {
      'zh-Hant': '平安符',
      'zh-Hans': '平安符',
      en: 'Shrine charm',
      ja: 'お守り',
    },
    notes: {
      'zh-Hant': '保佑出入平安，罐罐不斷。',
      'zh-Hans': '保佑出入平安，罐头管够。',
      en: 'For safe walks and full bowls.',
      ja: 'さんぽ安全、ごはん満腹。',
    },
  },
  {
    id: 'luckyCoin',
    names: {
      'zh-Hant': '古銅錢',
      'zh-Hans': '铜钱',
      en: 'Lucky coin',
      ja: '五円玉',
    },
    notes: {
      'zh-Hant': '從中間的洞看出去，運氣特別好。',
      'zh-Hans': '从钱眼里往外瞧，全是好运气。',
      en: 'The hole is where the luck gets in.',
      ja: 'いいご縁がありますように。',
    },
  },
  {
    id: 'tinyBell',
    names: {
      'zh-Hant': '小鈴鐺',
      'zh-Hans': '小铃铛',
      en: 'Tiny bell',
      ja: 'ちいさな鈴',
    },
    notes: {
      'zh-Hant': '搖一下，三條街的貓都回頭。',
      'zh-Hans': '轻轻一摇，三条街的猫都回头。',
      en: 'One jingle turns every ear on the street.',
      ja: 'ちりんと鳴らせば、まちじゅうの猫がふりむく。',
    },
  },
  {
    id: 'paperCrane',
    names: {
      'zh-Hant': '紙鶴',
      'zh-Hans': '千纸鹤',
      en: 'Paper crane',
      ja: '折り鶴',
    },
    notes: {
      'zh-Hant': '不知道是誰的願望，先幫忙收好。',
      'zh-Hans': '不知是谁的心愿，先替人家收好。',
      en: 'Somebody’s wish. Best keep it safe.',
      ja: 'だれかの願いごと。だいじにあずかろう。',
    },
  },
  {
    id: 'trainTicket',
    names: {
      'zh-Hant': '舊車票',
      'zh-Hans': '旧车票',
      en: 'Old train ticket',
      ja: 'むかしの切符',
    },
    notes: {
      'zh-Hant': '終點站：有貓的地方。',
      'zh-Hans': '终点站：有猫的地方。',
      en: 'One way, to wherever the cats are.',
      ja: '行き先は、猫のいるところ。',
    },
  },
  {
    id: 'capsuleToy',
    names: {
      'zh-Hant': '扭蛋',
      'zh-Hans': '扭蛋',
      en: 'Capsule toy',
      ja: 'ガチャのカプセル',
    },
    notes: {
      'zh-Hant': '貓咪只想要外面的殼。',
      'zh-Hans': '猫只惦记外面那个壳。',
      en: 'The cat only wants the capsule.',
      ja: '猫がほしいのは、カプセルのほう。',
    },
  },
  {
    id: 'oldKey',
    names: {
      'zh-Hant': '老鑰匙',
      'zh-Hans': '旧钥匙',
      en: 'Old key',
      ja: '古いかぎ',
    },
    notes: {
      'zh-Hant': '試過了，打不開罐頭。',
      'zh-Hans': '试过了，开不了罐头。',
      en: 'It does not open tins. The cat has checked.',
      ja: '缶づめは開きませんでした。',
    },
  },
  {
    id: 'coatButton',
    names: {
      'zh-Hant': '鈕扣',
      'zh-Hans': '纽扣',
      en: 'Coat button',
      ja: 'コートのボタン',
    },
    notes: {
      'zh-Hant': '某件外套正在想念它。',
      'zh-Hans': '有件大衣正惦记着它。',
      en: 'Somewhere, a coat is a little draughty.',
      ja: 'どこかのコートが、すこしさむがっている。',
    },
  },
  {
    id: 'pinwheel',
    names: {
      'zh-Hant': '小風車',
      'zh-Hans': '小风车',
      en: 'Pinwheel',
      ja: 'かざぐるま',
    },
    notes: {
      'zh-Hant': '走得越快，它越開心。',
      'zh-Hans': '你走得越快，它转得越欢。',
      en: 'The faster you walk, the happier it gets.',
      ja: 'はやく歩くほど、うれしそうにまわる。',
    },
  },
  {
    id: 'lostMitten',
    names: {
      'zh-Hant': '小手套',
      'zh-Hans': '小手套',
      en: 'Lost mitten',
      ja: 'かたっぽの手ぶくろ',
    },
    notes: {
      'zh-Hant': '只有一隻，給尾巴戴剛剛好。',
      'zh-Hans': '只剩一只，套在尾巴上正合适。',
      en: 'Only the one, but it fits a tail.',
      ja: 'かたっぽだけど、しっぽにはちょうどいい。',
    },
  },
  {
    id: 'candy',
    names: {
      'zh-Hant': '水果糖',
      'zh-Hans': '水果糖',
      en: 'Wrapped sweet',
      ja: 'あめ玉',
    },
    notes: {
      'zh-Hant': '糖果紙的沙沙聲，比糖還迷人。',
      'zh-Hans': '糖纸沙沙响，比糖还诱人。',
      en: 'The crinkle is the best part.',
      ja: '中身より、カサカサいう包み紙が人気。',
    },
  },
  {
    id: 'soyFish',
    names: {
      'zh-Hant': '小魚醬油瓶',
      'zh-Hans': '小鱼酱油瓶',
      en: 'Soy sauce fish',
      ja: 'おさかなのしょうゆ入れ',
    },
    notes: {
      'zh-Hant': '今天唯一的漁獲。',
      'zh-Hans': '今天唯一钓到的鱼。',
      en: 'The catch of the day.',
      ja: '本日の釣果、一匹。',
    },
  },
];
