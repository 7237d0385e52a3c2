// Turns tokens into cues: the run of known phrases that explains the most
// text, so that "litter box" wins over "box".

import type { Marker, Meaning } from '../vocabulary/entries';
import { sourcesFor, type Source } from './lexicons';
import { isFiller, matchAt, type Match, type Text } from './match';
import { isKana, isKatakana, isLatin, weightOf, type Token } from './tokens';

export interface Cue {
  meaning: Meaning;
  /** How much unknown text lies between the previous cue and this one. */
  distance: number;
  negated: boolean;
  latin: boolean;
  firstWord: string;
  /** Follows a word such as "always", which starts a new statement. */
  afterAdverb: boolean;
  /** Near a negation that could not be placed, so best not trusted. */
  doubtful?: true;
}

const STOPS = '.。!;\n';
const PAUSES = ',、?()—–-|~〜 ';
const OPENERS = new Set<Meaning['kind']>(['contrast', 'then', 'now', 'past']);

function punctuationOf({ key }: Token): Marker | undefined {
  if (STOPS.includes(key)) return 'stop';
  const isEmoji = /^[\u2600-\u2bff\ud83c-\ud83e]/.test(key);
  return isEmoji || PAUSES.includes(key) ? 'pause' : undefined;
}

export function findCues(tokens: Token[], amidJapanese: boolean): Cue[] {
  const chosen = chooseMatches(tokens, amidJapanese);
  const cues: Cue[] = [];
  let distance = 0;
  let afterAdverb = false;
  let coveredUntil = 0;
  tokens.forEach((token, at) => {
    if (at < coveredUntil) return;
    const add = (meaning: Meaning, negated = false) => {
      const firstWord = token.written;
      const latin = isLatin(token.key) || isLatin(tokens[at + 1]?.key ?? '');
      cues.push({ meaning, distance, negated, latin, firstWord, afterAdverb });
      distance = 0;
      afterAdverb = false;
    };
    const match = chosen[at];
    if (!match) {
      const kind = punctuationOf(token);
      if (kind) add({ kind });
      else distance += weightOf(token);
      return;
    }
    coveredUntil = match.end;
    afterAdverb ||= match.meaning.kind === 'adverb';
    if (isFiller(match)) return;
    const inner = match.inner.map(each => each.meaning);
    const negations = inner.filter(each => each.kind === 'negation');
    inner.filter(each => each.kind === 'time').forEach(each => add(each));
    add(match.meaning, negations.length % 2 === 1);
  });
  return cues;
}

/** Works from the end, keeping the best way to read the rest from each token. */
function chooseMatches(tokens: Token[], amidJapanese: boolean) {
  const breaks = tokens.map(token => punctuationOf(token) !== undefined);
  const sources = sourcesByToken(tokens, breaks, amidJapanese);
  const blank = <T>() => tokens.map((): T | undefined => undefined);
  const words = blank<Match>();
  const skippable = blank<Match[]>();
  const anywhere = blank<Match>();
  const atOpening = blank<Match>();
  const text: Text = { tokens, breaks, words, skippable };
  const hasHiragana = tokens.some(({ written }) => isKana(written));
  const scores = new Float64Array(tokens.length + 1);

  for (let at = tokens.length - 1; at >= 0; at--) {
    let best = scores[at + 1] ?? 0;
    let bestOpening = 0;
    for (const { lexicon, shortest } of sources[at] ?? []) {
      for (const pattern of lexicon.get(tokens[at]?.key ?? '') ?? []) {
        const match = matchAt(text, pattern, at);
        if (!match || match.spelled < shortest) continue;
        if (hasHiragana && splitsLoanword(tokens, match)) continue;
        const score = scoreOf(match) + (scores[match.end] ?? 0);
        if (pattern.opensClause) {
          if (score > bestOpening)
            [bestOpening, atOpening[at]] = [score, match];
          continue;
        }
        const winsTie = score === best && match.end > (anywhere[at]?.end ?? 0);
        if (score > best || winsTie) [best, anywhere[at]] = [score, match];
        if (match.end - at > match.spelled) continue;
        if (match.end > (words[at]?.end ?? 0)) words[at] = match;
        if (isSkippable(match, skippable[at])) {
          (skippable[at] ??= []).push(match);
        }
      }
    }
    if (bestOpening < best) atOpening[at] = undefined;
    scores[at] = best;
  }
  return preferOpenings(anywhere, atOpening, breaks);
}

/** Puts in the `^` patterns, now that it is known where clauses open. */
function preferOpenings(
  chosen: (Match | undefined)[],
  atOpening: readonly (Match | undefined)[],
  breaks: readonly boolean[]
) {
  let opening = true;
  for (let at = 0; at < chosen.length; at = chosen[at]?.end ?? at + 1) {
    if (opening) chosen[at] = atOpening[at] ?? chosen[at];
    const kind = chosen[at]?.meaning.kind;
    if (kind === 'filler' || kind === 'adverb') continue;
    opening = breaks[at] === true || (kind !== undefined && OPENERS.has(kind));
  }
  return chosen;
}

/** The ネル of トンネル is not the verb 寝る. */
function splitsLoanword(tokens: readonly Token[], { start, end }: Match) {
  if (end - start > 3) return false;
  const cuts = (at: number) =>
    isKatakana(tokens[at]?.written ?? '') &&
    /[ァ-ヶー]/.test(tokens[at - 1]?.written ?? '');
  return end - start === 3
    ? cuts(start) && cuts(end)
    : cuts(start) || cuts(end);
}

function isSkippable({ meaning, end }: Match, known: readonly Match[] = []) {
  const fits =
    isFiller({ meaning }) ||
    meaning.kind === 'colon' ||
    (meaning.kind === 'negation' && meaning.side === 'ahead');
  return fits && !known.some(each => each.end === end);
}

/** In tenths of a token. Fewer, longer phrases win over many short ones. */
function scoreOf({ spelled, start, end, inner }: Match): number {
  if (spelled === 1) return 4;
  const known = inner.reduce((sum, each) => sum + scoreOf(each), 0);
  const skipped = end - start - spelled;
  return spelled * 10 - 5 + Math.max(known, skipped * 6);
}

function sourcesByToken(
  tokens: readonly Token[],
  breaks: readonly boolean[],
  amidJapanese: boolean
): Source[][] {
  const byToken: Source[][] = [];
  for (let end = 1; end <= tokens.length; end++) {
    if (!breaks[end - 1] && end < tokens.length) continue;
    const sources = sourcesFor(tokens.slice(byToken.length, end), amidJapanese);
    while (byToken.length < end) byToken.push(sources);
  }
  return byToken;
}
