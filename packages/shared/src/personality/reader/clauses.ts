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
