// Finds how far a list runs, so that "hates boxes, water and beds" hates all
// three and "hates boxes and kneads blankets" only the first.

import {
  directionOf,
  endsClause,
  isAct,
  isJoiner,
  isObject,
  isPlainVerb,
  type Direction,
} from './clauses';
import type { Cue } from './cues';

const ADJACENT = 1.5;
const LONGEST = 24;

export function listUnderHeading(cues: readonly Cue[], from: number): number[] {
  const list: number[] = [];
  for (let at = from, cue; (cue = cues[at]); at++) {
    const { kind } = cue.meaning;
    if (kind === 'contrast' || kind === 'colon') break;
    if (kind === 'stop' && at > from) break;
    if (kind === 'attitude' && !isPlainVerb(cue)) break;
    if (isObject(cue)) list.push(at);
  }
  return list;
}

export function listFrom(
  cues: readonly Cue[],
  first: number,
  direction: Direction
): number[] {
  const list = [first];
  if (cues[first]?.meaning.kind === 'trait') return list;
  let link: Cue | undefined;
  for (let step = 1; step <= LONGEST; step++) {
    const at = first + step * direction;
    const cue = cues[at];
    if (!cue || cues[direction > 0 ? at : at + 1]?.afterAdverb) break;
    const distance = cues[direction > 0 ? at : at + 1]?.distance ?? 0;
    const afterOr = link?.meaning.kind === 'or';
    if (distance > (afterOr || isJoiner(cue) ? 4 : ADJACENT)) break;
    if (isJoiner(cue) || cue.meaning.kind === 'pause') link = cue;
    else if (afterOr && isPlainVerb(cue)) continue;
    else if (isObject(cue) && continuesList(cues, at, direction, link)) {
      list.push(at);
      link = undefined;
    } else break;
  }
  return list;
}

function continuesList(
  cues: readonly Cue[],
  at: number,
  direction: Direction,
  link: Cue | undefined
): boolean {
  const cue = cues[at];
  const beyond = cues[at + direction];
  if (!cue || cue.meaning.kind === 'otherCat') return false;
  if (link?.meaning.kind === 'or') return true;
  // In 人のベッドが好き, the people only say whose bed it is.
  const isModifier =
    cue.meaning.kind === 'topic' &&
    cues[at - direction]?.meaning.kind === 'interest';
  if (isModifier) return false;
  const hasOwnAttitude =
    beyond?.meaning.kind === 'attitude' &&
    directionOf(beyond.meaning.side) !== direction;
  if (hasOwnAttitude) return false;
  if (link?.meaning.kind !== 'pause') {
    const conjugated = /(s|ed)$/.test(cue.firstWord);
    return !isAct(cue) || (!conjugated && (direction > 0 || !!link));
  }
  // After a comma, only a noun that stands alone is still part of the list.
  const alone = !beyond || endsClause(beyond) || isJoiner(beyond);
  const around = cue.distance + (cues[at + 1]?.distance ?? 0);
  return alone && !isAct(cue) && around <= 0.5;
}
