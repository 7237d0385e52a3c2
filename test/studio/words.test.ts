// Cat Studio's suggested phrases, and the diary on a cat's page.

import { createI18n } from '@pawchime/mobile/src/i18n/i18n';
import { chipLabel } from '@pawchime/mobile/src/screens/cats/chipLooks';
import { diaryLines } from '@pawchime/mobile/src/screens/cats/profile/diaryLines';
import { chipsOf } from '@pawchime/shared/personality/corrections';
import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import {
  suggestionsFor,
  withPhrase,
} from '@pawchime/shared/personality/suggestions';
import type { DiaryEntry } from '@pawchime/shared/room/diary';
import { LANGUAGES } from '@pawchime/shared/text/language';
import { descriptionSchema } from '@pawchime/shared/text/length';

const { t } = createI18n('en');

const MEANINGS = {
  personality: [
    'Shy',
    'Affectionate',
    'Energetic',
    'Big eater',
    'Chatty',
    'Mischievous',
    'Laid-back',
    'Loves other cats',
  ],
  habits: [
    'Loves boxes',
    'Loves sunbathing (morning)',
    'Loves the window',
    'Loves knocking things off',
    'Loves zoomies (night)',
    'Loves kneading',
    'Loves climbing',
    'Avoids being petted',
  ],
};

function chipsFor(field: string, text: string): string[] {
  const read = readPersonality({ personality: '', habits: '', [field]: text });
  return chipsOf(read).map(chip => chipLabel(chip, read, t));
}

describe.each(LANGUAGES)('suggested phrases in %s', language => {
  test.each(['personality', 'habits'] as const)(
    'for %s are each understood, and fit the field together',
    field => {
      const phrases = suggestionsFor(field, language, '');
      expect(phrases.map(phrase => chipsFor(field, phrase))).toEqual(
        MEANINGS[field].map(meaning => expect.arrayContaining([meaning]))
      );
      expect(
        descriptionSchema.safeParse(phrases.reduce(withPhrase)).success
      ).toBe(true);
    }
  );
});

test('phrases are offered once each, until the keeper writes their own words', () => {
  const [first, second, ...rest] = suggestionsFor('habits', 'en', ' ');
  const text = withPhrase(withPhrase(' ', first), second);
  expect(text).toBe('Loves boxes. Sunbathes in the morning.');
  expect(suggestionsFor('habits', 'en', text)).toEqual(rest);
  expect(suggestionsFor('habits', 'en', `${text} Snores`)).toEqual([]);
});

test('the diary tells the two nights of a day apart, and names only cats that are still here', () => {
  const entries = [
    ['night', 'napInBed', null],
    ['morning', 'sunbathe', null],
    ['morning', 'playFight', 'sumi'],
    ['night', 'chase', 'gone'],
  ].map(
    ([dayPart, behaviourId, partnerId]) =>
      ({ dayPart, behaviourId, partnerId }) as DiaryEntry
  );
  expect(diaryLines(entries, id => ({ sumi: 'Sumi' })[id], t)).toEqual([
    'Passed the small hours napping in bed.',
    'Began the morning basking in the sun, then play-fighting with Sumi.',
    'Rounded off the day playing chase.',
  ]);
});
