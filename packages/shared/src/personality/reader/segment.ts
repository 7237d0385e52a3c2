// Chooses the run of known phrases that explains the most text, so that
// "litter box" wins over "box".

import type { Meaning } from '../vocabulary/entries';
import { sourcesByToken, type Source } from './lexicons';
import { matchesAt, scoreOf, type Match, type Text } from './match';
import { branchesOf } from './patterns';
import { isKana, isKatakana, type Token } from './tokens';

const OPENERS = new Set<Meaning['kind']>(['contrast', 'then', 'now', 'past']);

export const isFiller = ({ kind }: Meaning) =>
  kind === 'filler' || kind === 'adverb';

/** The chosen phrases, each at the index of its first token. */
export function segment(
  tokens: readonly Token[],
  amidJapanese: boolean
): (Match | undefined)[] {
  const sources = sourcesByToken(tokens, amidJapanese);
  const blank = <T>() => tokens.map((): T | undefined => undefined);
  const text = { tokens, words: blank<Match>(), skippable: blank<Match[]>() };
  const chosen = blank<Match>();
  const scores = new Int32Array(tokens.length + 1);
  const hasHiragana = tokens.some(({ written }) => isKana(written));

  function consider(match: Match, winsTies: boolean): void {
    const { start, end } = match;
    const rival = chosen[start];
    const score = scoreOf(match) + (scores[end] ?? 0);
    const lead = score - (scores[start] ?? 0);
    if (lead < 0) return;
    if (lead > 0 || winsTies || !rival || isPreferred(match, rival)) {
      chosen[start] = match;
      scores[start] = score;
    }
  }

  // From the end, so that the best reading of the rest is always known.
  for (let at = tokens.length - 1; at >= 0; at--) {
    scores[at] = scores[at + 1] ?? 0;
    for (const { lexicon, shortest } of sources[at] ?? []) {
      for (const match of matchesAt(text, lexicon, at)) {
        if (match.spelled < shortest) continue;
        if (hasHiragana && splitsLoanword(tokens, match)) continue;
        consider(match, false);
        if (match.end - at > match.spelled) continue;
        const word = text.words[at];
        if (!word || isPreferred(match, word)) text.words[at] = match;
        if (isSkippable(match, text.skippable[at])) {
          (text.skippable[at] ??= []).push(match);
        }
      }
    }
  }

  // Only now is it known where clauses open, which `^` patterns ask for.
  let opening = true;
  for (let at = 0; at < tokens.length; at = chosen[at]?.end ?? at + 1) {
    if (opening) {
      for (const match of openingsAt(text, sources[at] ?? [], at))
        consider(match, true);
    }
    const meaning = chosen[at]?.meaning;
    if (meaning && isFiller(meaning)) continue;
    opening =
      !!tokens[at]?.punctuation || (!!meaning && OPENERS.has(meaning.kind));
  }
  return chosen;
}

function openingsAt(text: Text, sources: readonly Source[], at: number) {
  return sources.flatMap(({ lexicon }) => {
    const { clauseStart } = branchesOf(lexicon);
    return clauseStart ? matchesAt(text, clauseStart, at) : [];
  });
}

const isPreferred = (match: Match, rival: Match) =>
  match.end === rival.end ? match.rank < rival.rank : match.end > rival.end;

/** The ネル of トンネル is not the verb 寝る. */
function splitsLoanword(tokens: readonly Token[], { start, end }: Match) {
  if (end - start > 3) return false;
  const cuts =
    Number(isMidLoanword(tokens, start)) + Number(isMidLoanword(tokens, end));
  return cuts > (end - start === 3 ? 1 : 0);
}

function isMidLoanword(tokens: readonly Token[], at: number): boolean {
  if (!isKatakana(tokens[at]?.written ?? '')) return false;
  const before = tokens[at - 1]?.written ?? '';
  return before === 'ー' || isKatakana(before);
}

function isSkippable({ meaning, end }: Match, known: readonly Match[] = []) {
  const fits =
    isFiller(meaning) ||
    meaning.kind === 'colon' ||
    meaning.kind === 'contrast' ||
    (meaning.kind === 'negation' && meaning.side === 'ahead');
  return fits && !known.some(each => each.end === end);
}
