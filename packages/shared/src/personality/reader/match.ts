// Tries one pattern at one place in the text.

import type { Meaning } from '../vocabulary/entries';
import { CLAUSE_END, GAP, SPACE, type Pattern, type Step } from './patterns';
import { weightOf, type Token } from './tokens';

export interface Match {
  meaning: Meaning;
  start: number;
  end: number;
  /** How many tokens the pattern spelled out, as opposed to skipped. */
  spelled: number;
  /** What stands in the pattern's spaces and gaps. */
  inner: readonly Match[];
}

export interface Text {
  tokens: readonly Token[];
  /** Whether each token is punctuation, which no pattern reaches across. */
  breaks: readonly boolean[];
  /** The longest unbroken match at each later position. */
  words: readonly (Match | undefined)[];
  /** The fillers and negations at each later position. */
  skippable: readonly (readonly Match[] | undefined)[];
}

/** The steps left to take once a group's option has matched. */
interface Rest {
  steps: readonly Step[];
  from: number;
  rest: Rest | undefined;
}

type Reach = Pick<Match, 'end' | 'spelled' | 'inner'>;

const MAX_GAP_WEIGHT = 8;
const MAX_GAP_TOKENS = 10;
const NOTHING: readonly Match[] = [];
const ENDS_GAP = new Set<Meaning['kind']>(['contrast', 'then', 'now']);

export const isFiller = ({ meaning: { kind } }: Pick<Match, 'meaning'>) =>
  kind === 'filler' || kind === 'adverb';

export function matchAt(
  text: Text,
  { steps, meaning }: Pattern,
  start: number
): Match | undefined {
  const reach = walk(text, steps, 1, undefined, start + 1, 1, NOTHING);
  if (!reach) return undefined;
  const { end, spelled, inner } = reach;
  // A space before an optional ending that was left out skips nothing.
  const within = inner.filter(each => each.end < end);
  return { meaning, start, end, spelled, inner: within };
}

function walk(
  text: Text,
  steps: readonly Step[],
  from: number,
  rest: Rest | undefined,
  at: number,
  spelled: number,
  inner: readonly Match[],
  end = at
): Reach | undefined {
  let step = steps[from];
  while (typeof step === 'string') {
    if (text.tokens[at]?.key !== step) return undefined;
    end = ++at;
    spelled++;
    step = steps[++from];
  }
  if (step === undefined) {
    return rest
      ? walk(text, rest.steps, rest.from, rest.rest, at, spelled, inner, end)
      : { end, spelled, inner };
  }
  const next = from + 1;

  if (step === CLAUSE_END) {
    return text.breaks[at] === false
      ? undefined
      : walk(text, steps, next, rest, at, spelled, inner, end);
  }

  if (step === SPACE) {
    let best = walk(text, steps, next, rest, at, spelled, inner, end);
    if (at - end >= MAX_GAP_TOKENS) return best;
    for (const word of text.skippable[at] ?? NOTHING) {
      const passed = [...inner, word];
      best = fuller(
        best,
        walk(text, steps, from, rest, word.end, spelled, passed, end)
      );
    }
    return best;
  }

  if (step === GAP) {
    let weight = 0;
    let passed = inner;
    let word: Match | undefined;
    for (let to = at; to - at <= MAX_GAP_TOKENS; to++) {
      if (word?.end === to) {
        passed = [...passed, word];
        // A negation counts only just before the words that it denies.
        if (word.meaning.kind === 'negation')
          weight = Math.max(weight, MAX_GAP_WEIGHT - 2);
      }
      const reach = walk(text, steps, next, rest, to, spelled, passed, end);
      const token = text.tokens[to];
      if (reach || !token || text.breaks[to]) return reach;
      if (!word || word.end <= to) word = text.words[to];
      if (word && ENDS_GAP.has(word.meaning.kind)) break;
      if ((weight += weightOf(token)) > MAX_GAP_WEIGHT) break;
    }
    return undefined;
  }

  const key = text.tokens[at]?.key;
  const after =
    step.rule === 'forbidden' ? undefined : { steps, from: next, rest };
  let best: Reach | undefined;
  for (const option of step.options) {
    if (typeof option[0] === 'string' && option[0] !== key) continue;
    best = fuller(best, walk(text, option, 0, after, at, spelled, inner, end));
  }
  if (step.rule === 'required') return best;
  if (step.rule === 'forbidden' && best) return undefined;
  return fuller(best, walk(text, steps, next, rest, at, spelled, inner, end));
}

const fuller = (one: Reach | undefined, other: Reach | undefined) =>
  other && (!one || other.spelled > one.spelled) ? other : one;
