// From a keeper's words in each language to the time that a cat spends.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { INTERESTS, type Interest } from '@pawchime/shared/personality/types';
import { timeSpent } from '@pawchime/shared/room/timeSpent';
import { setup, taipei } from './support';

/** Each language's way to love and to hate an X. */
const PHRASES = [
  ['en', 'Loves X.', 'Hates X.'],
  ['zh-Hant', '最喜歡X', '討厭X'],
  ['zh-Hans', '最喜欢X', '讨厌X'],
  ['ja', 'Xが大好き', 'Xが嫌い'],
];

const WORDS: Record<Interest, string[]> = {
  box: ['boxes', '紙箱', '纸箱', '段ボール'],
  tree: ['the cat tree', '貓跳台', '猫爬架', 'キャットタワー'],
  bed: ['her cat bed', '貓窩', '猫窝', '猫ベッド'],
  window: ['looking out of the window', '看窗外', '看窗外', '窓の外を見るの'],
  sun: ['sunbathing', '曬太陽', '晒太阳', 'ひなたぼっこ'],
  heater: ['the radiator', '暖爐', '暖气', 'ストーブ'],
  sofa: ['the sofa', '沙發', '沙发', 'ソファ'],
  toy: ['toys', '逗貓棒', '逗猫棒', 'おもちゃ'],
  scratcher: ['the scratching post', '貓抓板', '猫抓板', '爪とぎ'],
  water: ['playing with water', '玩水', '玩水', '水遊び'],
  plant: ['chewing plants', '啃盆栽', '啃绿植', '猫草'],
  pushing: [
    'knocking things over',
    '把東西推下桌',
    '把东西推下桌',
    '物を落とすの',
  ],
  wrestling: ['wrestling', '打架', '打架', 'プロレスごっこ'],
  zoomies: ['zoomies', '暴衝', '跑酷', '走り回るの'],
  grooming: ['grooming herself', '理毛', '舔毛', '毛づくろい'],
  kneading: ['kneading', '踏踏', '踩奶', 'ふみふみ'],
  petting: ['being petted', '被摸', '被摸', 'なでられるの'],
};

describe.each(INTERESTS)('%s', interest => {
  PHRASES.forEach(([language, love, hate], index) => {
    test(`written in ${language}, a fan gives it twice the time and a hater a quarter`, () => {
      const cats = Object.entries({ plain: '', love, hate }).map(
        ([id, phrase]) => ({
          id,
          personality: readPersonality({
            personality: '',
            habits: phrase.replace('X', WORDS[interest][index]),
          }),
        })
      );
      const room = setup({ cats, seed: index, at: taipei('04-10', '06:00') });
      const seconds = timeSpent(room, 5);
      const usual = seconds('plain', interest);
      expect(usual).toBeGreaterThan(0);
      expect(seconds('love', interest)).toBeGreaterThanOrEqual(2 * usual);
      expect(seconds('hate', interest)).toBeLessThanOrEqual(usual / 4);
    });
  });
});
