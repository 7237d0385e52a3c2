// Finds every phrase of one word list that starts at one place in the text.

import type { Meaning } from '../vocabulary/entries';
import { branchesOf, type Ending, type Node } from './patterns';
import { weightOf, type Token } from './tokens';

/** What stands in a pattern's spaces and gaps. */
interface Skipped {
  words: number;
  score: number;
  negated: boolean;
  time: Meaning | undefined;
}

export interface Match extends Ending {
  start: number;
  end: number;
  /** How many tokens the pattern spelled out, as opposed to skipped. */
  spelled: number;
  skipped: Skipped;
}

export interface Text {
  tokens: readonly Token[];
  /** The longest unbroken match at each later position. */
  words: readonly (Match | undefined)[];
  /** The fillers and negations at each later position. */
  skippable: readonly (readonly Match[] | undefined)[];
}

interface Search {
  text: Text;
  start: number;
  found: Match[];
}

const NOTHING: Skipped = {
  words: 0,
  score: 0,
  negated: false,
  time: undefined,
};
const MAX_SKIPPED_WORDS = 5;
const MAX_GAP_WEIGHT = 8;
const MAX_GAP_TOKENS = 10;
const ENDS_GAP = new Set<Meaning['kind']>(['contrast', 'then', 'now']);

export function matchesAt(text: Text, root: Node, start: number): Match[] {
  const search: Search = { text, start, found: [] };
  walk(search, root, start, start, 0, NOTHING);
  return search.found;
}

/** How much text a match explains. One long phrase beats two short ones. */
export function scoreOf({ spelled, start, end, skipped }: Match): number {
  if (spelled === 1) return 4;
  const passed = end - start - spelled;
  return spelled * 10 - 5 + (passed && Math.max(skipped.score, passed * 6));
}

function walk(
  search: Search,
  node: Node,
  at: number,
  end: number,
  spelled: number,
  skipped: Skipped
): void {
  const { text, start, found } = search;
  const { byToken, space, gap, clauseEnd, guards, ending } = branchesOf(node);
  const token = text.tokens[at];
  // Having skipped something, a pattern must go on to spell something.
  if (ending && at === end) {
    const { meaning, rank } = ending;
    found.push({ meaning, rank, start, end, spelled, skipped });
  }
  const next = token && byToken.get(token.key);
  if (next) walk(search, next, at + 1, at + 1, spelled + 1, skipped);
  if (clauseEnd && (!token || token.punctuation)) {
    walk(search, clauseEnd, at, at, spelled, skipped);
  }
  for (const guard of guards) {
    const follows = matchesAt(text, guard.ahead, at).length > 0;
    if (follows === guard.wanted)
      walk(search, guard.next, at, end, spelled, skipped);
  }
  if (space) crossSpace(search, space, at, end, spelled, skipped);
  if (gap) crossGap(search, gap, at, end, spelled, skipped);
}

const crossSpace: typeof walk = (search, node, at, end, spelled, skipped) => {
  walk(search, node, at, end, spelled, skipped);
  const words = search.text.skippable[at];
  if (!words || spelled === 0 || skipped.words >= MAX_SKIPPED_WORDS) return;
  for (const word of words) {
    if (skipped.negated && word.meaning.kind === 'negation') continue;
    crossSpace(search, node, word.end, end, spelled, skip(skipped, word));
  }
};

const crossGap: typeof walk = (search, node, from, end, spelled, before) => {
  const { tokens, words } = search.text;
  let room = MAX_GAP_WEIGHT;
  let skipped = before;
  let word: Match | undefined;
  for (let at = from; at - from <= MAX_GAP_TOKENS && room >= 0; at++) {
    if (word?.end === at) {
      skipped = skip(skipped, word);
      // A negation counts only just before the words that it denies.
      if (word.meaning.kind === 'negation') room = Math.min(room, 2);
    }
    walk(search, node, at, end, spelled, skipped);
    const token = tokens[at];
    if (!token || token.punctuation) return;
    if (!word || word.end <= at) word = words[at];
    if (word && ENDS_GAP.has(word.meaning.kind)) return;
    room -= weightOf(token);
  }
};

function skip(before: Skipped, word: Match): Skipped {
  const { meaning } = word;
  return {
    words: before.words + 1,
    score: before.score + scoreOf(word),
    negated: before.negated !== (meaning.kind === 'negation'),
    time: meaning.kind === 'time' ? meaning : before.time,
  };
}
