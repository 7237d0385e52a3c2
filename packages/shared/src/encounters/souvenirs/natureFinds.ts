// Souvenirs that grew, fell or washed up along the way.

import type { Souvenir } from './types';

export const NATURE_FINDS: readonly Souvenir[] = [
  {
    id: 'acorn',
    names: {
      'zh-Hant': '橡實',
      'zh-Hans': '橡果',
      en: 'Acorn',
      ja: 'どんぐり',
    },
    notes: {
      'zh-Hant': '帽子戴得好好的，隨時可以出門。',
      'zh-Hans': '小帽子戴得端端正正，随时准备出门。',
      en: 'Already wearing its hat for the walk home.',
      ja: 'ぼうしをかぶって、おでかけの準備はばっちり。',
    },
  },
  {
    id: 'ginkgoLeaf',
    names: {
      'zh-Hant': '銀杏葉',
      'zh-Hans': '银杏叶',
      en: 'Ginkgo leaf',
      ja: 'イチョウの葉',
    },
    notes: {
      'zh-Hant': '秋天掉了一把小扇子。',
      'zh-Hans': '秋天落下的一把小扇子。',
      en: 'Autumn dropped its little fan.',
      ja: '秋がおとしていった、ちいさな扇。',
    },
  },
  {
    id: 'mapleLeaf',
    names: {
      'zh-Hant': '楓葉',
      'zh-Hans': '枫叶',
      en: 'Maple leaf',
      ja: 'もみじ',
    },
    notes: {
      'zh-Hant': '紅通通的，像在跟你擊掌。',
      'zh-Hans': '红彤彤的，像要和你击个掌。',
      en: 'A small red hand, waving hello.',
      ja: 'まっかな手のひらで、こんにちは。',
    },
  },
  {
    id: 'cherryBlossom',
    names: {
      'zh-Hant': '櫻花',
      'zh-Hans': '樱花',
      en: 'Cherry blossom',
      ja: 'さくらの花',
    },
    notes: {
      'zh-Hant': '剛好落在貓咪的鼻尖上。',
      'zh-Hans': '不偏不倚，落在了猫的鼻尖上。',
      en: 'It landed on a cat’s nose first.',
      ja: 'さっきまで、猫の鼻の上にいました。',
    },
  },
  {
    id: 'pineCone',
    names: {
      'zh-Hant': '松果',
      'zh-Hans': '松果',
      en: 'Pine cone',
      ja: 'まつぼっくり',
    },
    notes: {
      'zh-Hant': '晴天才肯打開，跟貓一樣。',
      'zh-Hans': '天晴了才肯舒展，跟猫一个样。',
      en: 'Opens up on sunny days, as cats do.',
      ja: '晴れた日にだけひらく。猫とおなじ。',
    },
  },
  {
    id: 'clover',
    names: {
      'zh-Hant': '四葉草',
      'zh-Hans': '四叶草',
      en: 'Four-leaf clover',
      ja: '四つ葉のクローバー',
    },
    notes: {
      'zh-Hant': '多走的那幾步，原來是為了它。',
      'zh-Hans': '多走的那几步，原来是为了遇见它。',
      en: 'So that is what the detour was for.',
      ja: '遠まわりしたのは、このためだったのかも。',
    },
  },
  {
    id: 'dandelion',
    names: {
      'zh-Hant': '蒲公英',
      'zh-Hans': '蒲公英',
      en: 'Dandelion',
      ja: 'たんぽぽ',
    },
    notes: {
      'zh-Hant': '從人行道縫裡長出來的小太陽。',
      'zh-Hans': '从砖缝里钻出来的小太阳。',
      en: 'A small sun from a crack in the pavement.',
      ja: '歩道のすきまに咲いた、ちいさなおひさま。',
    },
  },
  {
    id: 'feather',
    names: {
      'zh-Hant': '藍鵲羽毛',
      'zh-Hans': '喜鹊羽毛',
      en: 'Magpie feather',
      ja: 'オナガの羽根',
    },
    notes: {
      'zh-Hant': '貓咪堅持：真的是撿到的。',
      'zh-Hans': '猫坚称：真是捡来的。',
      en: 'Found, the cat insists. Only found.',
      ja: 'ひろっただけ、と猫は言っています。',
    },
  },
  {
    id: 'seashell',
    names: {
      'zh-Hant': '貝殼',
      'zh-Hans': '贝壳',
      en: 'Seashell',
      ja: '貝がら',
    },
    notes: {
      'zh-Hant': '離海這麼遠，它也散步了很久吧。',
      'zh-Hans': '离海这么远，它一定也走了很久。',
      en: 'A long way from the sea. It must like walks too.',
      ja: '海からこんな遠くまで、さんぽしたのかな。',
    },
  },
  {
    id: 'riverStone',
    names: {
      'zh-Hant': '圓石頭',
      'zh-Hans': '鹅卵石',
      en: 'Smooth pebble',
      ja: 'まるい小石',
    },
    notes: {
      'zh-Hant': '還留著一點太陽的溫度。',
      'zh-Hans': '还带着一点太阳的余温。',
      en: 'Still a little warm from the sun.',
      ja: 'おひさまのぬくもりが、まだすこし。',
    },
  },
  {
    id: 'persimmon',
    names: { 'zh-Hant': '柿子', 'zh-Hans': '柿子', en: 'Persimmon', ja: '柿' },
    notes: {
      'zh-Hant': '巷口阿嬤說：好柿會發生。',
      'zh-Hans': '胡同口的奶奶说：柿柿如意。',
      en: 'The crows had their eye on this one.',
      ja: 'カラスもねらっていた、食べごろのひとつ。',
    },
  },
  {
    id: 'camellia',
    names: {
      'zh-Hant': '山茶花',
      'zh-Hans': '山茶花',
      en: 'Camellia',
      ja: 'つばき',
    },
    notes: {
      'zh-Hant': '整朵落下，一片花瓣也沒少。',
      'zh-Hans': '整朵落下，一片花瓣都不少。',
      en: 'It fell all in one piece, with great dignity.',
      ja: '花のかたちのまま、ぽとりと落ちていた。',
    },
  },
  {
    id: 'snailShell',
    names: {
      'zh-Hant': '蝸牛殼',
      'zh-Hans': '蜗牛壳',
      en: 'Snail shell',
      ja: 'かたつむりの殻',
    },
    notes: {
      'zh-Hant': '小套房出租，附旋轉樓梯。',
      'zh-Hans': '一居室招租，自带旋转楼梯。',
      en: 'To let: one room, with a spiral staircase.',
      ja: '空き家です。らせん階段つき。',
    },
  },
  {
    id: 'foxtail',
    names: {
      'zh-Hant': '狗尾草',
      'zh-Hans': '狗尾巴草',
      en: 'Foxtail grass',
      ja: 'ねこじゃらし',
    },
    notes: {
      'zh-Hant': '名字裡有狗，卻是貓的最愛。',
      'zh-Hans': '名字里带狗，却最讨猫喜欢。',
      en: 'The original cat toy, free by every roadside.',
      ja: '道ばた生まれの、元祖猫のおもちゃ。',
    },
  },
];
