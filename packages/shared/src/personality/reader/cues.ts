// Boils a text down to its cues: the phrases and punctuation that matter,
// with a measure of the unknown text between them.

import type { Meaning } from '../vocabulary/entries';
import { isFiller, segment } from './segment';
import { isLatin, weightOf, type Token } from './tokens';

export interface Cue {
  meaning: Meaning;
  /** How much unknown text lies between the previous cue and this one. */
  distance: number;
  negated: boolean;
  latin: boolean;
  firstWord: string;
  /** Follows a word such as "always", which starts a new statement. */
  afterAdverb: boolean;
  /** A slight doubt silences a thing that is only named; a strong one, any mention. */
  doubt: 'slight' | 'strong' | undefined;
}

export function findCues(
  tokens: readonly Token[],
  amidJapanese: boolean
): Cue[] {
  const phrases = segment(tokens, amidJapanese);
  const cues: Cue[] = [];
  let distance = 0;
  let afterAdverb = false;

  function add(at: number, meaning: Meaning, negated = false): void {
    const firstWord = tokens[at]?.written ?? '';
    // "3 am" is English though it starts with a number.
    const latin =
      isLatin(firstWord) ||
      (firstWord < ':' && isLatin(tokens[at + 1]?.key ?? ''));
    cues.push({
      meaning,
      distance,
      negated,
      latin,
      firstWord,
      afterAdverb,
      doubt: undefined,
    });
    distance = 0;
    afterAdverb = false;
  }

  for (
    let at = 0, token;
    (token = tokens[at]);
    at = phrases[at]?.end ?? at + 1
  ) {
    const phrase = phrases[at];
    if (!phrase) {
      if (token.punctuation) add(at, { kind: token.punctuation });
      else distance += weightOf(token);
    } else if (isFiller(phrase.meaning)) {
      afterAdverb ||= phrase.meaning.kind === 'adverb';
    } else {
      if (phrase.skipped.time) add(at, phrase.skipped.time);
      add(at, phrase.meaning, phrase.skipped.negated);
    }
  }
  return cues;
}
