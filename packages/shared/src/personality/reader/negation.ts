// Moves each negation onto the cue that it denies. Two of them cancel out.

import { directionOf, endsClause, isJoiner, type Direction } from './clauses';
import type { Cue } from './cues';

const REACH = { latin: 4, ahead: 2, behind: 2 };

/** The cues without their negations, which have become `negated` flags. */
export function applyNegations(cues: readonly Cue[]): Cue[] {
  const result = cues.map(cue => ({ ...cue }));
  result.forEach((cue, at) => {
    if (cue.meaning.kind !== 'negation' || cue.negated) return;
    const { side } = cue.meaning;
    const reach = cue.latin ? REACH.latin : REACH[side];
    const denied = deniedFrom(result, at, directionOf(side), reach);
    for (const each of denied) each.negated = !each.negated;
    if (denied.length === 0 && isBareDenial(result, at)) {
      cue.meaning = { kind: 'noLonger' };
    }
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
  const next = cues[at + 1];
  const closes = next !== undefined && endsClause(next) && next.distance === 0;
  return closes && (before === 'thisCat' || before === 'now');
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
    if (!passedOver) return [cue];
  }
  return [];
}

/** "Not shy or lazy" denies both. */
function traitsListedAfter(cues: readonly Cue[], at: number): Cue[] {
  const next = cues[at + 2];
  return cues[at + 1]?.meaning.kind === 'or' && next?.meaning.kind === 'trait'
    ? [next, ...traitsListedAfter(cues, at + 2)]
    : [];
}
