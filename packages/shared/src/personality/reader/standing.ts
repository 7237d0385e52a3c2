// Decides which cues describe this cat as it is, and which describe its
// past, a false impression, another animal or the owner.

import type { Meaning } from '../vocabulary/entries';
import type { Verdict } from './attitudes';
import { endsClause } from './clauses';
import type { Cue } from './cues';

export type Standing = 'present' | 'past' | 'void';

/** What either field tells about how to read both. */
interface Background {
  isLate: boolean;
  otherPronoun: 'he' | 'she' | undefined;
}

export function findBackground(cues: readonly Cue[]): Background {
  // After "her brother", this cat is a she, so "he" is the other one.
  const possessive = cues.find(
    cue => cue.meaning.kind === 'otherCat'
  )?.firstWord;
  return {
    isLate: cues.some(cue => cue.meaning.kind === 'late'),
    otherPronoun:
      possessive === 'her' ? 'he' : possessive === 'his' ? 'she' : undefined,
  };
}

export function findStandings(
  cues: readonly Cue[],
  verdicts: readonly Verdict[],
  { isLate, otherPronoun }: Background
): Standing[] {
  const objects = new Set(verdicts.map(verdict => verdict.object));
  const kinds = cues.map(cue => cue.meaning.kind);
  const lastChange = Math.max(
    ...(['now', 'noLonger', 'contrast'] as const).map(kind =>
      kinds.lastIndexOf(kind)
    )
  );
  const standings: Standing[] = [];
  let tense: Standing = 'present';
  let aboutOther = false;
  let seeming = false;
  let clauseStart = 0;

  cues.forEach((cue, at) => {
    const { kind } = cue.meaning;
    if (kind === 'past') {
      // A past that nothing replaces is how people write of a late cat.
      tense = isLate || at > lastChange ? 'past' : 'void';
      // English puts it last: "shy as a kitten".
      if (cue.latin && !kinds.slice(clauseStart, at).includes('now')) {
        standings.fill(tense, clauseStart);
      }
    }
    if (kind === 'seeming') seeming = true;
    if (kind === 'seemed') standings.fill('void', clauseStart);
    if (kind === 'someoneElse') aboutOther = true;
    if (kind === 'bystander' && turnsToThisCat(kinds, at)) aboutOther = true;
    if (kind === 'otherCat' && !objects.has(at)) aboutOther = true;
    if (kind === 'thisCat') aboutOther = cue.firstWord === otherPronoun;
    if (kind === 'now' || kind === 'noLonger') tense = 'present';
    if (kind === 'stop' || kind === 'contrast') {
      tense = 'present';
      aboutOther = false;
    }
    if (endsClause(cue)) {
      seeming = false;
      clauseStart = at + 1;
    }
    const isName = kinds[at - 1] === 'name' && cue.distance <= 1;
    standings.push(aboutOther || seeming || isName ? 'void' : tense);
  });
  return standings;
}

/** 妹妹 may be this cat's pet name, unless the writer then turns to this cat. */
function turnsToThisCat(kinds: readonly Meaning['kind'][], from: number) {
  const turn = kinds.indexOf('thisCat', from);
  return turn > from && turn <= kinds.indexOf('stop', from) + 1;
}
