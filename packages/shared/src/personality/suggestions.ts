// Phrases that help a keeper who does not know what to write about a cat.

import type { Language, Localized } from '../text/language';
import type { Description } from './readPersonality';

const PHRASES: Record<keyof Description, Localized<readonly string[]>> = {
  personality: {
    en: [
      'Shy with strangers.',
      'A real lap cat.',
      'Full of energy.',
      'Always hungry.',
      'Very chatty.',
      'A little troublemaker.',
      'Calm and lazy.',
      'Gets on with other cats.',
    ],
    'zh-Hant': [
      '有點怕生。',
      '很愛撒嬌。',
      '精力旺盛。',
      '是個貪吃鬼。',
      '話很多。',
      '調皮搗蛋。',
      '總是懶洋洋的。',
      '跟其他貓處得很好。',
    ],
    'zh-Hans': [
      '有点认生。',
      '特别黏人。',
      '精力充沛。',
      '是个小吃货。',
      '是个话痨。',
      '调皮捣蛋。',
      '总是懒洋洋的。',
      '和别的猫相处得很好。',
    ],
    ja: [
      '人見知り。',
      '甘えん坊。',
      '元気いっぱい。',
      '食いしん坊。',
      'おしゃべり。',
      'いたずらっ子。',
      'のんびり屋。',
      'ほかの猫と仲良し。',
    ],
  },
  habits: {
    en: [
      'Loves boxes.',
      'Sunbathes in the morning.',
      'Watches birds from the window.',
      'Knocks things off the table.',
      'Gets the zoomies at night.',
      'Likes to knead.',
      'Climbs the cat tree.',
      'Hates being petted.',
    ],
    'zh-Hant': [
      '最愛鑽紙箱。',
      '早上會曬太陽。',
      '常在窗邊看鳥。',
      '會把桌上的東西推下去。',
      '半夜會暴衝。',
      '很愛踏踏。',
      '喜歡爬貓跳台。',
      '不喜歡被摸。',
    ],
    'zh-Hans': [
      '最爱钻纸箱。',
      '早上会晒太阳。',
      '常在窗边看鸟。',
      '会把桌上的东西推下去。',
      '半夜爱跑酷。',
      '喜欢踩奶。',
      '喜欢爬猫爬架。',
      '不喜欢被摸。',
    ],
    ja: [
      '箱が大好き。',
      '朝は日向ぼっこをする。',
      '窓から鳥を眺める。',
      '机の上の物を落とす。',
      '夜中に運動会をする。',
      'よくふみふみする。',
      'キャットタワーに登る。',
      'なでられるのは苦手。',
    ],
  },
};

/** The phrases not yet used; none once the keeper writes in their own words. */
export function suggestionsFor(
  field: keyof Description,
  language: Language,
  text: string
): string[] {
  const phrases = PHRASES[field][language];
  const ownWords = phrases.reduce(
    (rest, phrase) => rest.replace(phrase, ''),
    text
  );
  return ownWords.trim() ? [] : phrases.filter(each => !text.includes(each));
}

export function withPhrase(text: string, phrase: string): string {
  const before = text.trim();
  // A full-width stop brings its own space.
  return before.endsWith('.') ? `${before} ${phrase}` : before + phrase;
}
