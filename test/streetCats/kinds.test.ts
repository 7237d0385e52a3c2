// Checks every street cat's entry in every language.

import { lookSchema } from '@pawchime/shared/cats/look';
import {
  STREET_CATS,
  streetCatKind,
} from '@pawchime/shared/encounters/streetCats/kinds';
import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { lineFault } from '@pawchime/shared/speech/rules/lineFault';
import { isInScript } from '@pawchime/shared/speech/rules/script';
import { LANGUAGES, type Language } from '@pawchime/shared/text/language';
import { nameSchema, visibleLength } from '@pawchime/shared/text/length';

it('has ids 1 to 16: eight common, five uncommon and three rare', () => {
  const idsOf = (rarity: string) =>
    STREET_CATS.filter(kind => kind.rarity === rarity).map(kind => kind.id);
  expect(idsOf('common')).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(idsOf('uncommon')).toEqual([9, 10, 11, 12, 13]);
  expect(idsOf('rare')).toEqual([14, 15, 16]);
});

it('finds a cat by its id and refuses any other number', () => {
  expect(STREET_CATS.map(({ id }) => streetCatKind(id))).toEqual(STREET_CATS);
  expect(() => streetCatKind(17)).toThrow('17');
});

it.each(LANGUAGES)('gives each cat a name of its own in %s', language => {
  const names = STREET_CATS.map(kind => nameSchema.parse(kind.names[language]));
  expect(new Set(names).size).toBe(16);
});

describe.each(STREET_CATS)('$names.en', kind => {
  const understood = (language: Language) => {
    const { traits, likes, dislikes, activeAt } = readPersonality({
      personality: kind.personality[language],
      habits: kind.habits[language],
    });
    return [
      ...Object.entries(traits).map(([trait, level]) => `${level} ${trait}`),
      ...likes.map(interest => `likes ${interest}`),
      ...dislikes.map(interest => `dislikes ${interest}`),
      ...activeAt.map(dayPart => `active at ${dayPart}`),
    ].sort();
  };

  it('has a look that can be stored', () => {
    expect(lookSchema.parse(kind.look)).toEqual(kind.look);
  });

  it.each(LANGUAGES)('is understood as the same cat in %s', language => {
    expect(understood(language).length).toBeGreaterThanOrEqual(3);
    expect(understood(language)).toEqual(understood('en'));
  });

  it.each(LANGUAGES)(
    'answers a feed and a pet within the rules in %s',
    language => {
      const speaker = { language, isAngel: false };
      expect(lineFault(kind.fedLine[language], speaker)).toBeNull();
      expect(lineFault(kind.pettedLine[language], speaker)).toBeNull();
    }
  );

  it.each(LANGUAGES)(
    'has a story that fits a watch and ends at home in %s',
    language => {
      const story = kind.story[language];
      // A Chinese or Japanese character is as wide as two Latin ones.
      const longest = language === 'en' ? 94 : 47;
      expect(story.filter(chapter => visibleLength(chapter) > longest)).toEqual(
        []
      );
      expect(story.filter(chapter => !isInScript(chapter, language))).toEqual(
        []
      );
      expect(story[4]).toMatch(/home|家|うち/i);
    }
  );
});
