// Questions about a cue's role that several reading steps share.

import type { Side } from '../vocabulary/entries';
import type { Cue } from './cues';

export type Direction = 1 | -1;

export const directionOf = (side: Side): Direction =>
  side === 'ahead' ? 1 : -1;

export function endsClause({ meaning: { kind } }: Cue): boolean {
  return (
    kind === 'pause' ||
    kind === 'stop' ||
    kind === 'contrast' ||
    kind === 'then'
  );
}

export const endsSentence = ({ meaning }: Cue) => meaning.kind === 'stop';

/** The cues on one side of a cue, nearest first, short of the first boundary. */
export function cuesUntil(
  isBoundary: (cue: Cue) => boolean,
  cues: readonly Cue[],
  from: number,
  direction: Direction
): Cue[] {
  const found: Cue[] = [];
  for (let at = from + direction, cue; (cue = cues[at]); at += direction) {
    if (isBoundary(cue)) break;
    found.push(cue);
  }
  return found;
}

export const isJoiner = ({ meaning: { kind } }: Cue) =>
  kind === 'and' || kind === 'or';

/** Whether a cat can be said to like or dislike this. */
export function isObject({ meaning: { kind } }: Cue): boolean {
  return (
    kind === 'interest' ||
    kind === 'topic' ||
    kind === 'unrelated' ||
    kind === 'otherCat'
  );
}

/** A verb such as "sits", which adds no feeling of its own. */
export const isPlainVerb = ({ meaning, negated }: Cue) =>
  meaning.kind === 'attitude' && meaning.attitude === 'use' && !negated;

export const isAct = ({ meaning }: Cue) =>
  meaning.kind === 'interest' && meaning.form === 'act';
