// Moves each negation onto the cue that it denies. Two of them cancel out.

import { directionOf, endsClause, isJoiner, type Direction } from './clauses';
import type { Cue } from './cues';

const REACH = { latin: 4, ahead: 2, behind: 1.5 };
const DOUBT_REACH = 6;
const TOPIC_REACH = 3;

/** The cues without their negations, which have become `negated` flags. */
export function applyNegations(cues: readonly Cue[]): Cue[] {
  const result = cues.map(cue => ({ ...cue }));
  result.forEach((cue, at) => {
    if (cue.meaning.kind !== 'negation' || cue.negated) return;
    const { side } = cue.meaning;
    const reach = cue.latin ? REACH.latin : REACH[side];
    const denied = deniedFrom(result, at, directionOf(side), reach);
    for (const each of denied) each.negated = !each.negated;
    if (denied.length > 0) return;
    if (isBareDenial(result, at)) cue.meaning = { kind: 'noLonger' };
    else castDoubt(result, at);
  });
  return result.filter((cue, at) => {
    if (cue.meaning.kind !== 'negation') return true;
    const next = result[at + 1];
    if (next) next.distance += cue.distance;
    return false;
  });
}

/** "Her brother loves water, but she doesn't." */
function isBareDenial(cues: readonly Cue[], at: number): boolean {
  const before = cues[at - 1]?.meaning.kind;
  return closesClause(cues, at) && (before === 'thisCat' || before === 'now');
}

/** The negation may belong to an unknown verb that is about a neighbour. */
function castDoubt(cues: readonly Cue[], from: number): void {
  const next = cues[from + 1];
  if (cues[from]?.latin && next && next.distance <= DOUBT_REACH)
    next.doubt = 'strong';
  // "Kneading is something she has never done."
  const topic = cues[from - 1];
  if (
    topic &&
    closesClause(cues, from) &&
    (cues[from]?.distance ?? 0) <= TOPIC_REACH
  )
    topic.doubt = 'strong';
  for (let at = from - 1, cue; (cue = cues[at]); at--) {
    const { kind } = cue.meaning;
    if (kind === 'stop' || (cues[at + 1]?.distance ?? 0) > DOUBT_REACH) return;
    cue.doubt ??= 'slight';
    if (!endsClause(cue) && kind !== 'thisCat' && kind !== 'attitude') return;
  }
}

function deniedFrom(
  cues: readonly Cue[],
  from: number,
  direction: Direction,
  reach: number
): Cue[] {
  let distance = 0;
  for (let at = from + direction; Math.abs(at - from) < 4; at += direction) {
    const cue = cues[at];
    distance += cues[direction > 0 ? at : at + 1]?.distance ?? 0;
    if (!cue || distance > reach || endsClause(cue) || isJoiner(cue)) break;
    const { meaning } = cue;
    if (meaning.kind === 'trait') return [cue, ...traitsListedAfter(cues, at)];
    const passedOver =
      meaning.kind === 'negation' ||
      meaning.kind === 'thisCat' ||
      (meaning.kind === 'time' && !meaning.awake);
    // 沒陽光 tells that there is no sun, not that the cat avoids it.
    const isAbsent =
      meaning.kind === 'interest' &&
      meaning.form !== 'act' &&
      /[没沒]/.test(cues[from]?.firstWord ?? '');
    if (!passedOver) return isAbsent && distance === 0 ? [] : [cue];
  }
  return questionAnswered(cues, from);
}

/** "Brave? Hardly." */
function questionAnswered(cues: readonly Cue[], at: number): Cue[] {
  const asked = cues[at - 2];
  const answers = cues[at - 1]?.firstWord === '?' && closesClause(cues, at);
  return asked && answers ? [asked] : [];
}

function closesClause(cues: readonly Cue[], at: number): boolean {
  const next = cues[at + 1];
  return next !== undefined && endsClause(next) && next.distance === 0;
}

/** "Not shy or lazy" denies both. */
function traitsListedAfter(cues: readonly Cue[], at: number): Cue[] {
  const next = cues[at + 2];
  return cues[at + 1]?.meaning.kind === 'or' && next?.meaning.kind === 'trait'
    ? [next, ...traitsListedAfter(cues, at + 2)]
    : [];
}
