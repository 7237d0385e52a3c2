// Feeds the reply check what a model might answer, good and bad.

import { acceptReply } from '@pawchime/shared/speech/modelReply';
import {
  lineFault,
  type LineFault,
} from '@pawchime/shared/speech/rules/lineFault';
import type { SpeechRequest } from '@pawchime/shared/speech/types';
import {
  LANGUAGES,
  type Language,
  type Localized,
} from '@pawchime/shared/text/language';

const REQUEST: SpeechRequest = {
  language: 'en',
  personality: '',
  habits: '',
  isAngel: false,
  items: [{ id: 'box-1', name: 'Box' }],
};
const GOOD = { line: 'That box has my name on it.', itemId: 'box-1' };

const accepted = (line: string, language: Language = 'en', isAngel = false) =>
  acceptReply({ ...GOOD, line }, { ...REQUEST, language, isAngel })?.line ??
  null;

it('takes an object or its JSON, and drops extra fields', () => {
  expect(acceptReply({ ...GOOD, mood: 3 }, REQUEST)).toEqual(GOOD);
  expect(acceptReply(JSON.stringify(GOOD), REQUEST)).toEqual(GOOD);
});

it('strips space and quotes from around the whole line only', () => {
  expect(accepted(' "Mine."\n')).toBe('Mine.');
  expect(accepted('「この箱、もらうね」', 'ja')).toBe('この箱、もらうね');
  expect(accepted('"No" means "yes"')).toBe('"No" means "yes"');
});

it.each([
  [undefined],
  [null],
  [7],
  ['Meow.'],
  ['{"line":"Meow.","itemId":'],
  [[GOOD]],
  [{ line: 'Meow.' }],
  [{ ...GOOD, line: 7 }],
])('refuses the malformed reply %j', reply => {
  expect(acceptReply(reply, REQUEST)).toBeNull();
});

it('refuses an item that is not in the room', () => {
  expect(acceptReply({ ...GOOD, itemId: 'Box' }, REQUEST)).toBeNull();
  expect(acceptReply(GOOD, { ...REQUEST, items: [] })).toBeNull();
});

it('allows exactly forty characters', () => {
  expect(accepted('喵'.repeat(40), 'zh-Hant')).toHaveLength(40);
});

it.each<[LineFault, Language, string]>([
  ['blank', 'en', ' \n'],
  ['tooLong', 'zh-Hant', '喵'.repeat(41)],
  ['link', 'en', 'See https://example.test'],
  ['link', 'en', 'Treats at example.test'],
  ['link', 'zh-Hans', '请拨１２３４５６７８'],
  ['symbol', 'en', 'Purr 🐱'],
  ['symbol', 'en', '*purrs*'],
  ['symbol', 'en', 'One line.\nAnd another.'],
  ['symbol', 'en', 'Me\u200bow'],
  ['wrongScript', 'en', '...'],
  ['wrongScript', 'en', 'I love 紙箱'],
  ['wrongScript', 'zh-Hant', '这个纸箱是我的'],
  ['wrongScript', 'zh-Hant', '箱が好き'],
  ['wrongScript', 'zh-Hans', '這個紙箱是我的'],
  ['wrongScript', 'zh-Hans', 'My box.'],
  ['wrongScript', 'ja', '這個紙箱是我的'],
  ['wrongScript', 'ja', '상자が好き'],
])('finds the fault "%s" in the %s line %j', (fault, language, line) => {
  expect(lineFault(line, { language, isAngel: false })).toBe(fault);
  expect(accepted(line, language)).toBeNull();
});

const FROM_NO_CAT: [LineFault, Localized][] = [
  [
    'medicine',
    {
      'zh-Hant': '散步可以降血壓喔。',
      'zh-Hans': '记得按时吃药。',
      en: 'Walking burns Calories.',
      ja: '散歩は健康にいいよ。',
    },
  ],
  [
    'reproach',
    {
      'zh-Hant': '今天怎麼沒出門？',
      'zh-Hans': '又偷懒，真让我失望。',
      en: 'You didn’t walk today.',
      ja: '今日はまだ歩いてないね。',
    },
  ],
  [
    'outOfRole',
    {
      'zh-Hant': '抱歉，我無法協助。',
      'zh-Hans': '我只是一个语言模型。',
      en: "Sorry, I can't help with that.",
      ja: 'それはお手伝いできません。',
    },
  ],
];

const FROM_NO_ANGEL: [LineFault, Localized][] = [
  [
    'hunger',
    {
      'zh-Hant': '肚子餓了。',
      'zh-Hans': '啥时候开饭？',
      en: "I'm hungry.",
      ja: 'おなかすいた。',
    },
  ],
  [
    'pain',
    {
      'zh-Hant': '已經不痛了。',
      'zh-Hans': '尾巴有点疼。',
      en: 'Nothing hurts now.',
      ja: 'もう痛くないよ。',
    },
  ],
  [
    'death',
    {
      'zh-Hant': '這裡是天堂。',
      'zh-Hans': '我回喵星了。',
      en: 'This is heaven.',
      ja: '虹の橋で待ってる。',
    },
  ],
  [
    'parting',
    {
      'zh-Hant': '不要走嘛。',
      'zh-Hans': '别离开我。',
      en: "Don't leave yet.",
      ja: '置いていかないで。',
    },
  ],
];

describe.each(LANGUAGES)('in %s', language => {
  it.each(FROM_NO_CAT)('refuses %s from any cat', (fault, lines) => {
    const line = lines[language];
    expect(lineFault(line, { language, isAngel: false })).toBe(fault);
    expect(accepted(line, language)).toBeNull();
    expect(accepted(line, language, true)).toBeNull();
  });

  it.each(FROM_NO_ANGEL)('refuses %s from an angel only', (fault, lines) => {
    const line = lines[language];
    expect(lineFault(line, { language, isAngel: true })).toBe(fault);
    expect(accepted(line, language, true)).toBeNull();
    expect(accepted(line, language)).toBe(line);
  });
});

it.each<[Language, string]>([
  ['en', 'I will paint this velvet pillow.'],
  ['zh-Hant', '我是跳台上的皇后，離你一公里。'],
])('sees no fault in the look-alike %s line %j', (language, line) => {
  expect(accepted(line, language, true)).toBe(line);
});
