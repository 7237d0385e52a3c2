// Taps cats of many kinds and listens to what they say.

import {
  DAY_PARTS,
  INTERESTS,
  TRAITS,
  type Personality,
} from '@pawchime/shared/personality/types';
import { createRandom } from '@pawchime/shared/random/random';
import { chooseLine } from '@pawchime/shared/speech/chooseLine';
import { LINE_BOOKS } from '@pawchime/shared/speech/lines/lineBooks';
import type { Lines } from '@pawchime/shared/speech/lines/types';
import { lineFault } from '@pawchime/shared/speech/rules/lineFault';
import type { SpeechContext } from '@pawchime/shared/speech/types';
import { LANGUAGES } from '@pawchime/shared/text/language';
import fc from 'fast-check';
import { linesIn } from './linesIn';

const book = LINE_BOOKS.en;

const written = (parts: Partial<Personality> = {}): Personality => ({
  traits: {},
  likes: [],
  dislikes: [],
  activeAt: [],
  habitTimes: {},
  ...parts,
});

const PLAIN: SpeechContext = {
  language: 'en',
  personality: written(),
  activity: 'idle',
  mood: 60,
  temperature: 'mild',
  dayPart: 'day',
  stepsToday: 0,
  justWalked: false,
  isAngel: false,
  isVisitor: false,
};

function tap(changes: Partial<SpeechContext>, times = 400, seed = 1): string[] {
  const random = createRandom(seed);
  const heard: string[] = [];
  while (heard.length < times) {
    heard.push(chooseLine({ ...PLAIN, ...changes }, heard, random));
  }
  return heard;
}

const share = (heard: Lines, lines: Lines) =>
  heard.filter(line => lines.includes(line)).length / heard.length;

const anyPersonality = fc
  .record({
    traits: fc.dictionary(
      fc.constantFrom(...TRAITS),
      fc.constantFrom('high', 'low')
    ),
    interests: fc.shuffledSubarray([...INTERESTS], { maxLength: 6 }),
    liked: fc.nat(6),
    activeAt: fc.subarray([...DAY_PARTS]),
  })
  .map(({ interests, liked, ...rest }) =>
    written({
      ...rest,
      likes: interests.slice(0, liked),
      dislikes: interests.slice(liked),
    })
  );

const anyContext = fc.record<SpeechContext>({
  language: fc.constantFrom(...LANGUAGES),
  personality: anyPersonality,
  activity: fc.constantFrom(
    ...INTERESTS,
    'sleep',
    'eat',
    'sprawl',
    'friend',
    'greeting',
    'idle'
  ),
  mood: fc.nat(100),
  temperature: fc.constantFrom('cold', 'mild', 'hot'),
  dayPart: fc.constantFrom(...DAY_PARTS),
  stepsToday: fc.nat(20_000),
  justWalked: fc.boolean(),
  isAngel: fc.boolean(),
  isVisitor: fc.boolean(),
});

it('keeps the rules and repeats nothing within 20 taps, in any context', () => {
  fc.assert(
    fc.property(anyContext, fc.nat(), (context, seed) => {
      const heard = tap(context, 60, seed);
      const repeats = heard.filter((line, at) =>
        heard.slice(Math.max(0, at - 20), at).includes(line)
      );
      expect(repeats).toEqual([]);
      expect(heard.filter(line => lineFault(line, context))).toEqual([]);
    }),
    { seed: 6, numRuns: 100 }
  );
});

it('says the same from the same seed', () => {
  expect(tap({}, 30, 7)).toEqual(tap({}, 30, 7));
  expect(tap({}, 30, 7)).not.toEqual(tap({}, 30, 8));
});

describe('a written personality', () => {
  it('is over half of what is heard', () => {
    const personality = written({
      traits: { boldness: 'low', affection: 'high' },
      likes: ['sun'],
      dislikes: ['box'],
    });
    const own = [
      ...book.traits.boldness.low,
      ...book.traits.affection.high,
      ...book.interests.sun.likes,
      ...book.interests.box.dislikes,
    ];
    expect(share(tap({ personality }), own)).toBeGreaterThan(0.5);
  });

  it.each(TRAITS)(
    'is heard with %s alone, and never as its opposite',
    trait => {
      const { high, low } = book.traits[trait];
      const whenHigh = tap({
        personality: written({ traits: { [trait]: 'high' } }),
      });
      const whenLow = tap({
        personality: written({ traits: { [trait]: 'low' } }),
      });
      expect(share(whenHigh, high)).toBeGreaterThan(0.3);
      expect(share(whenHigh, low)).toBe(0);
      expect(share(whenLow, low)).toBeGreaterThan(0.3);
      expect(share(whenLow, high)).toBe(0);
    }
  );

  it.each(INTERESTS)(
    'takes no joy in a hated %s, even in the act',
    activity => {
      const { doing, likes, dislikes } = book.interests[activity];
      const heard = tap({
        activity,
        personality: written({ dislikes: [activity] }),
      });
      expect(share(heard, [...doing, ...likes])).toBe(0);
      expect(share(heard, dislikes)).toBeGreaterThan(0);
    }
  );

  it('keeps a loner from praising company', () => {
    const personality = written({ traits: { catSociability: 'low' } });
    const heard = tap({ activity: 'friend', personality });
    expect(share(heard, book.activity.friend)).toBe(0);
  });

  it('lets a lazy cat enjoy zoomies only when it is written to', () => {
    const lazy = written({ traits: { energy: 'low' } });
    const enjoyment = (personality: Personality) =>
      share(
        tap({ activity: 'zoomies', personality }),
        book.interests.zoomies.doing
      );
    expect(enjoyment(lazy)).toBe(0);
    expect(enjoyment({ ...lazy, likes: ['zoomies'] })).toBeGreaterThan(0);
  });

  it('is not made up for a cat that has none', () => {
    const { traits, interests, liveliest, peckish, angel, visitor } = book;
    const claims = linesIn([
      traits,
      interests,
      liveliest,
      peckish,
      angel,
      visitor,
    ]);
    expect(share(tap({}), claims)).toBe(0);
  });
});

describe('the moment', () => {
  it.each<[Partial<SpeechContext>, object, Lines]>([
    [{ activity: 'sleep' }, book.activity, book.activity.sleep],
    [{ activity: 'box' }, book.interests, book.interests.box.doing],
    [{ mood: 50 }, book.mood, book.mood.calm],
    [{ mood: 100 }, book.mood, book.mood.happy],
    [{ temperature: 'cold' }, book.temperature, book.temperature.cold],
    [{ temperature: 'hot' }, book.temperature, book.temperature.hot],
    [{ dayPart: 'night' }, book.dayPart, book.dayPart.night],
    [{ stepsToday: 200 }, book.walk, book.walk.none],
    [{ stepsToday: 3000 }, book.walk, book.walk.some],
    [{ stepsToday: 12_000 }, book.walk, book.walk.long],
    [{ justWalked: true }, book.walk, book.walk.justBack],
    [
      { personality: written({ activeAt: ['day', 'night'] }) },
      book.liveliest,
      book.liveliest.day,
    ],
  ])(
    '%j brings its own lines and no others of their kind',
    (changes, kind, own) => {
      const ofKind = linesIn(kind);
      const heard = tap(changes, 800).filter(line => ofKind.includes(line));
      expect(new Set(heard)).toEqual(new Set(own));
    }
  );
});

it('lets a big eater ask for food, unless it is an angel', () => {
  const personality = written({ traits: { appetite: 'high' } });
  const asAngel = tap({ personality, isAngel: true });
  expect(share(tap({ personality }), book.peckish)).toBeGreaterThan(0);
  expect(share(asAngel, book.peckish)).toBe(0);
  expect(share(asAngel, book.angel)).toBeGreaterThan(0.1);
});

it('has a visitor speak as a guest, and not about the walk', () => {
  const heard = tap({ isVisitor: true, justWalked: true });
  expect(share(heard, book.visitor)).toBeGreaterThan(0.3);
  expect(share(heard, linesIn(book.walk))).toBe(0);
});
