// Finds where a writer says that what used to hold no longer does.

import type { Meaning } from '../vocabulary/entries';
import type { Verdict } from './attitudes';
import { cuesUntil, endsSentence } from './clauses';
import type { Cue } from './cues';
import type { Standing } from './standing';

const TELLING = new Set<Meaning['kind']>(['trait', 'interest', 'shunned']);

export function endsThePast(
  cues: readonly Cue[],
  at: number,
  verdicts: readonly Verdict[],
  standings: readonly Standing[]
): boolean {
  const kind = cues[at]?.meaning.kind;
  if (kind !== 'now') return kind === 'noLonger';

  // "Used to be shy, but now…" tells of a change even if the rest is unknown.
  const before = cuesUntil(endsSentence, cues, at, -1);
  const since = before.findIndex(({ meaning }) =>
    ['past', 'now'].includes(meaning.kind)
  );
  const followsPast =
    before[since]?.meaning.kind === 'past' &&
    standings[at - 1 - since] === 'void';
  if (!followsPast) return false;
  const rest = cuesUntil(endsSentence, cues, at, 1);
  return (
    !rest.some(cue => TELLING.has(cue.meaning.kind)) &&
    !verdicts.some(({ source }) => source > at && source <= at + rest.length)
  );
}
