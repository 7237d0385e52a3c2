// Whatever is typed is read to the end, and gives a reading that makes sense.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { ENGLISH } from '@pawchime/shared/personality/vocabulary/en/english';
import { JAPANESE } from '@pawchime/shared/personality/vocabulary/ja/japanese';
import { SYMBOLS } from '@pawchime/shared/personality/vocabulary/symbols';
import { CHINESE } from '@pawchime/shared/personality/vocabulary/zh/chinese';
import fc from 'fast-check';

// Random characters seldom spell a word, so most texts use the reader's own.
const knownWord = fc.oneof(
  ...[...ENGLISH, ...CHINESE, ...JAPANESE, ...SYMBOLS].map(({ patterns }) =>
    fc.constantFrom(...patterns.split(/[\s,()|?!>~^$]+/))
  )
);
const wordSalad = fc
  .array(fc.tuple(knownWord, fc.constantFrom('', ' ', ' ', ',', '。', '?')), {
    maxLength: 80,
    size: 'max',
  })
  .map(pairs => pairs.flat().join(''));
const anyText = fc.oneof(
  wordSalad,
  wordSalad,
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' })
);

function expectSoundReading(personality: string, habits: string): void {
  const reading = readPersonality({ personality, habits });
  const { likes, dislikes, habitTimes } = reading;
  expect(likes.filter(each => dislikes.includes(each))).toEqual([]);
  expect(likes).toEqual(expect.arrayContaining(Object.keys(habitTimes)));
  // The word lists grow their trees as they are used, which must not show.
  expect(readPersonality({ personality, habits })).toEqual(reading);
}

test('any two strings', () => {
  fc.assert(fc.property(anyText, anyText, expectSoundReading), {
    seed: 6,
    numRuns: 200,
  });
});

test.each([
  'not ',
  'very ',
  'box or ',
  'knock ',
  '把',
  '不',
  '我在',
  'ない',
  'のが',
  '✓',
  'ﷺ',
  '\ud83d',
  '\n',
])('%j over and over', piece => expectSoundReading(piece.repeat(5000), ''));
