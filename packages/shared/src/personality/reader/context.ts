// Rereads the words whose neighbours give them a narrower sense.

import type { Meaning } from '../vocabulary/entries';
import {
  cuesUntil,
  endsClause,
  endsSentence,
  isAct,
  isObject,
  isPlainVerb,
} from './clauses';
import type { Cue } from './cues';
import type { Routine } from './times';

const NOTHING: Meaning = { kind: 'unrelated' };

export function inContext(
  cues: readonly Cue[],
  routines: readonly Routine[]
): Cue[] {
  const timed = new Set(routines.map(routine => routine.deeds[0]));
  const offered = new Set(
    cues.flatMap(({ meaning }, at) =>
      meaning.kind === 'offered' ? clauseAround(cues, at) : []
    )
  );
  const troubled = new Set(
    cues.flatMap((cue, at) =>
      isMisgiving(cue, cues[at - 1]) ? clauseAround(cues, at) : []
    )
  );
  return cues.map((cue, at) => {
    // "Lively at dusk" tells when the cat is up, not how lively it is.
    const isTimedEnergy =
      cue.meaning.kind === 'trait' &&
      cue.meaning.trait === 'energy' &&
      timed.has(cue);
    const meaning = isTimedEnergy
      ? NOTHING
      : (playWithToy(cues, at) ?? aimedTrait(cues, at));
    if (meaning) return { ...cue, meaning };
    if (cue.meaning.kind === 'interest' && troubled.has(cue))
      return { ...cue, doubt: 'strong' };
    // That a bed was bought does not show that the cat took to it.
    const isDoubtful = offered.has(cue) && !isThenUsed(cues, at);
    return isDoubtful ? { ...cue, doubt: cue.doubt ?? 'slight' } : cue;
  });
}

const clauseAround = (cues: readonly Cue[], at: number) => [
  ...cuesUntil(endsClause, cues, at, -1),
  ...cuesUntil(endsClause, cues, at, 1),
];

/** "Heights are a problem" and 植物にいたずらしない show no liking. */
function isMisgiving(cue: Cue, before: Cue | undefined): boolean {
  const { meaning, negated, distance } = cue;
  if (meaning.kind === 'misgiving') return !negated;
  if (before?.meaning.kind !== 'interest' || distance > 2) return false;
  if (meaning.kind === 'attitude') return meaning.attitude === 'hostile';
  if (meaning.kind === 'topic')
    return meaning.topic === 'food' && negated && !isAct(before);
  return (
    meaning.kind === 'trait' &&
    ['boldness', 'mischief'].includes(meaning.trait) &&
    (meaning.level === 'low') !== negated
  );
}

/** "We bought a heated pad and she lives on it." */
function isThenUsed(cues: readonly Cue[], at: number): boolean {
  const rest = cuesUntil(endsSentence, cues, at, 1);
  return rest.some(isPlainVerb) && !rest.some(isObject);
}

/** "Has toys but never plays" is about the toys, not about energy. */
function playWithToy(cues: readonly Cue[], at: number): Meaning | undefined {
  const meaning = cues[at]?.meaning;
  if (meaning?.kind !== 'topic' || meaning.topic !== 'exercise') return;
  const last = cuesUntil(endsSentence, cues, at, -1).find(isObject)?.meaning;
  return last?.kind === 'interest' && last.interest === 'toy'
    ? last
    : undefined;
}

/** Warmth or coldness toward cats or things says nothing about people. */
function aimedTrait(cues: readonly Cue[], at: number): Meaning | undefined {
  const cue = cues[at];
  if (cue?.meaning.kind !== 'trait' || cue.distance > 1) return;
  const { trait, level } = cue.meaning;
  const target = cues[at - 1]?.meaning;
  if (
    target?.kind === 'topic' &&
    target.topic === 'cats' &&
    trait === 'affection'
  )
    return { kind: 'trait', trait: 'catSociability', level };
  if (target?.kind !== 'interest') return;

  const { interest } = target;
  if (level === 'high') {
    const clings =
      trait === 'affection' && ['heater', 'window'].includes(interest);
    return clings ? NOTHING : undefined;
  }
  const snubs =
    trait === 'affection' || (trait === 'appetite' && interest === 'plant');
  const hasOwnVerb = cues[at - 2]?.meaning.kind === 'attitude';
  return snubs && !hasOwnVerb && !cue.latin && target.form === 'thing'
    ? { kind: 'shunned', interest }
    : undefined;
}
