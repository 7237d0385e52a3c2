// Each kind of grammar in each language, and the times tied to habits.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { labelsOf } from './labels';

const read = (habits: string) => readPersonality({ personality: '', habits });

/** A kind of grammar, its labels, and texts that all say that, one to a line. */
const KINDS = [
  [
    'a plain statement',
    'boldness:low likes:box',
    `Shy, loves boxes
    怕生，喜歡紙箱
    认生，喜欢纸箱
    人見知りで箱が好き
    Shy，喜歡ダンボール`,
  ],
  [
    'a negated trait',
    'affection:low',
    `Not very cuddly
    不太黏人
    一点也不粘人
    甘えん坊ではない`,
  ],
  [
    'negation by idiom',
    'energy:low',
    `Anything but lively
    跟活潑沾不上邊
    谈不上活泼
    活発とは言いがたい`,
  ],
  [
    'a double negative',
    'likes:sun',
    `Never a day without sunbathing
    沒有一天不曬太陽
    没有一天不晒太阳
    日向ぼっこをしない日はない`,
  ],
  [
    'contrast',
    'likes:sofa dislikes:water',
    `Hates baths but loves the sofa
    討厭洗澡但喜歡沙發
    讨厌洗澡但喜欢沙发
    お風呂は嫌いだけどソファは好き`,
  ],
  [
    'a list',
    'dislikes:box dislikes:toy',
    `Dislikes: boxes, toys
    不喜歡紙箱和玩具
    讨厌：纸箱、玩具
    箱とおもちゃが苦手`,
  ],
  [
    'ticks and crosses',
    'likes:box dislikes:sofa',
    `✓ boxes ✗ sofa
    紙箱√ 沙發×
    ✅纸箱 ❌沙发
    箱○ ソファ✕
    📦👍 🛋👎`,
  ],
  [
    'a later refusal',
    'dislikes:bed',
    `A bed, which she never sleeps in
    買了貓窩，牠都不理
    买了猫窝，一次都没睡过
    ベッドを買ったけど使いません`,
  ],
  [
    'a mere purchase',
    '',
    `We bought a cat tree
    買了貓跳台
    买了猫爬架
    キャットタワーを買った`,
  ],
  [
    'a misgiving',
    '',
    `Heights are a problem
    洗澡是一場災難
    上猫爬架很吃力
    高いところは難しい`,
  ],
  ['good manners toward a thing', 'mischief:low', '観葉植物にいたずらしない'],
  [
    'a denial that trails its topic',
    '',
    `Affectionate she is not
    撒嬌這件事牠不會
    踩奶这个技能它没有`,
  ],
  ['a refusal far from the thing', '', 'Hates grandma tidying away boxes'],
  [
    'a protest at losing the thing',
    'likes:box',
    `Hates it when I take his box away
    不准我丟紙箱
    纸箱不让扔
    箱を捨てると怒る`,
  ],
  [
    'play in place of sleep',
    'likes:zoomies',
    `不睡覺一直暴衝
    不睡满屋跑酷`,
  ],
  [
    'a contradiction',
    '',
    `Shy. Brave.
    膽小，勇敢`,
  ],
  [
    'a second thought',
    'boldness:high',
    `Shy, but brave
    膽小，不過很勇敢`,
  ],
  [
    'refusing to play',
    'dislikes:toy',
    `Has toys but never plays
    玩具再多也不玩
    逗猫棒从来不玩
    おもちゃを出しても遊ばない`,
  ],
  [
    'past and present',
    'boldness:high',
    `Used to be shy, now fearless
    以前膽小，現在很勇敢
    以前胆小，现在很勇敢
    昔は臆病だったけど今は大胆`,
  ],
  [
    'an unexplained change',
    'likes:heater',
    `Used to fear the heater, but look at her now
    以前怕暖氣，現在另當別論
    以前怕暖气，现在另当别论
    昔はストーブが苦手だったが、今ではご覧の通り`,
  ],
  [
    'a past that goes on',
    'likes:kneading',
    `Kneaded as a kitten and even now
    以前愛踏踏，現在還是一樣
    小时候爱踩奶，现在依然如此
    昔も今もふみふみする`,
  ],
  [
    'a late cat',
    'likes:sun',
    `She used to sunbathe, now she is in heaven
    以前愛曬太陽，現在當小天使了
    生前爱晒太阳
    昔は日向が好きでした。今は虹の橋`,
  ],
  [
    'another cat',
    'likes:window',
    `Her brother loves water, she likes the window
    哥哥愛玩水，她只愛窗邊
    老大霸着暖气，它就去窗台
    妹がストーブを占領するので窓辺にいる`,
  ],
  [
    'a pet name',
    'affection:high likes:box',
    `The kitten is cuddly, loves boxes
    妹妹很黏人，喜歡紙箱
    弟弟很粘人，喜欢纸箱`,
  ],
  [
    'the owner',
    'likes:box',
    `While I sunbathe he stays in his box
    我在沙發時，牠都在紙箱
    我躺沙发，它钻纸箱
    私がソファにいるとき、箱に入る`,
  ],
  [
    'a false impression',
    'mischief:high',
    `Looks lazy but is a rascal
    看起來很懶，其實很調皮
    看着很懒，其实很淘气
    のんびり屋に見えるけどいたずらっ子`,
  ],
  [
    'an idiom',
    'appetite:high',
    `A bottomless pit
    餓死鬼投胎
    干饭第一名
    花より団子`,
  ],
  [
    'false friends',
    '',
    `Fern uses the litter box
    會用貓砂盒，有起床氣
    是只三花，爱喝水
    箱入り娘で水色の首輪`,
  ],
  [
    'variant spellings',
    'boldness:low likes:sofa',
    `ＴＩＭＭＩＤ, lvoes the sofa
    膽曉，喜歡沙髮
    旦小，稀饭沙发
    ﾋﾞﾋﾞﾘ、そふぁーがスキ`,
  ],
];

describe.each(KINDS)('%s', (_kind, labels, texts) => {
  test.each(texts.split(/\n */))('%s', text => {
    expect(labelsOf(read(text)).join(' ')).toBe(labels);
  });
});

test.each([
  'Sunbathes in the morning, gets the zoomies at night. Loves boxes.',
  '早上曬太陽，半夜暴衝。喜歡紙箱。',
  '早上晒太阳，半夜跑酷。喜欢纸箱。',
  '朝は日向ぼっこ、夜中は運動会。箱が好き。',
])('a habit keeps its time, and only a lively one is activity: %s', text => {
  const { habitTimes, activeAt } = read(text);
  expect(habitTimes).toEqual({ sun: ['morning'], zoomies: ['night'] });
  expect(activeAt).toEqual(['night']);
});

test.each([
  'Never sunbathes in the afternoon',
  '下午不曬太陽',
  '白天都在睡觉',
  '昼間は寝ています',
])('sleeping or refusing at a time gives it no habit: %s', text => {
  const { habitTimes, activeAt } = read(text);
  expect({ habitTimes, activeAt }).toEqual({ habitTimes: {}, activeAt: [] });
});
