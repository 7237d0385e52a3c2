// What a cat could talk about right now, and how much it is drawn to each.

import {
  INTERESTS,
  TRAITS,
  type Interest,
  type Trait,
} from '../personality/types';
import { LINE_BOOKS } from './lines/lineBooks';
import type { LineBook, Lines, WalkCue } from './lines/types';
import type { SpeechActivity, SpeechContext } from './types';

interface Topic {
  weight: number;
  lines: Lines;
}

const HAPPY_MOOD = 80;
// Fewer steps than this are taken about the house.
const SOME_STEPS = 1000;
const LONG_STEPS = 8000;

/** A cat low in the trait may do these, but does not enthuse about them. */
const ENJOYED_WITH: Partial<Record<SpeechActivity, Trait>> = {
  eat: 'appetite',
  friend: 'catSociability',
  greeting: 'affection',
  petting: 'affection',
  pushing: 'mischief',
  wrestling: 'catSociability',
  zoomies: 'energy',
};

/** A topic that does not apply has no lines. */
export function topicsFor(context: SpeechContext): Topic[] {
  const book = LINE_BOOKS[context.language];
  const { isAngel, isVisitor, justWalked } = context;
  return [
    { weight: 60, lines: characterLines(book, context) },
    { weight: 60, lines: isVisitor ? book.visitor : [] },
    { weight: 22, lines: activityLines(book, context) },
    { weight: 14, lines: isAngel ? book.angel : [] },
    { weight: 8, lines: ambienceLines(book, context) },
    {
      weight: justWalked ? 25 : 4,
      // The walk lines speak as one of the household.
      lines: isVisitor ? [] : book.walk[walkCue(context)],
    },
    { weight: 5, lines: book.general },
  ];
}

function characterLines(
  book: LineBook,
  { personality, dayPart, isAngel }: SpeechContext
): Lines {
  const { traits, likes, dislikes, activeAt } = personality;
  return [
    ...TRAITS.flatMap(trait => {
      const level = traits[trait];
      return level ? book.traits[trait][level] : [];
    }),
    ...likes.flatMap(interest => book.interests[interest].likes),
    ...dislikes.flatMap(interest => book.interests[interest].dislikes),
    ...(activeAt.includes(dayPart) ? book.liveliest[dayPart] : []),
    ...(traits.appetite === 'high' && !isAngel ? book.peckish : []),
  ];
}

function activityLines(
  book: LineBook,
  { personality, activity }: SpeechContext
): Lines {
  const trait = ENJOYED_WITH[activity];
  const isOutOfCharacter = trait && personality.traits[trait] === 'low';
  if (!isInterest(activity)) {
    return isOutOfCharacter ? [] : book.activity[activity];
  }

  const lines = book.interests[activity];
  if (personality.dislikes.includes(activity)) return lines.dislikes;
  // A habit that the keeper wrote outranks what a trait suggests.
  if (personality.likes.includes(activity)) return lines.doing;
  return isOutOfCharacter ? [] : lines.doing;
}

function isInterest(activity: SpeechActivity): activity is Interest {
  return INTERESTS.some(interest => interest === activity);
}

function ambienceLines(
  book: LineBook,
  { mood, temperature, dayPart }: SpeechContext
): Lines {
  return [
    ...book.mood[mood >= HAPPY_MOOD ? 'happy' : 'calm'],
    ...book.temperature[temperature],
    ...book.dayPart[dayPart],
  ];
}

function walkCue({ stepsToday, justWalked }: SpeechContext): WalkCue {
  if (justWalked) return 'justBack';
  if (stepsToday >= LONG_STEPS) return 'long';
  return stepsToday >= SOME_STEPS ? 'some' : 'none';
}
