// Every language has every key, and users' text stays text.

import { createI18n, TEXT } from '@pawchime/mobile/src/i18n/i18n';
import { labelSchema, nameSchema } from '@pawchime/shared/text/length';

const OTHERS = ['zh-Hant', 'zh-Hans', 'ja'];
const SLOT = /{{(\w+)[^}]*}}/g;
const KEPT_IN_LATIN = /Pawchime|Bluetooth|km|cm|mi\b/g;

const slotsOf = text =>
  [...new Set([...text.matchAll(SLOT)].map(match => match[1]))].sort();

describe.each(OTHERS)('%s', language => {
  test.each(Object.keys(TEXT))('%s has the keys and slots of English', area => {
    const shape = texts =>
      Object.fromEntries(
        Object.entries(texts)
          .filter(([key]) => !key.endsWith('_one'))
          .map(([key, text]) => [key, slotsOf(text)])
      );
    expect(shape(TEXT[area][language])).toEqual(shape(TEXT[area].en));
  });

  test('leaves no text in English', () => {
    const english = Object.values(TEXT)
      .flatMap(area => Object.values(area[language]))
      .filter(
        text =>
          !/[\u3040-\u9fff]/.test(text) &&
          /[a-z]{2}/.test(text.replace(SLOT, '').replace(KEPT_IN_LATIN, ''))
      );
    expect(english).toEqual([]);
  });
});

test('a name that looks like markup or a template is shown as typed', () => {
  const name = '<b>$t(common.back) {{name}} $&';
  expect(createI18n('en').t('alarms.pause', { name })).toBe(`Pause ${name}`);
});

test('lengths count what a reader sees as one character', () => {
  expect(nameSchema.safeParse('🐈‍⬛'.repeat(20)).success).toBe(true);
  expect(nameSchema.safeParse('🐈‍⬛'.repeat(21)).success).toBe(false);
});

test('a name is tidied, and refused when nothing visible is left', () => {
  expect(labelSchema.parse('\u3000To the\n bakery ')).toBe('To the bakery');
  for (const blank of ['', '\u3000', '\u200b\u200d', '\u3164'])
    expect(nameSchema.safeParse(blank).success).toBe(false);
});
