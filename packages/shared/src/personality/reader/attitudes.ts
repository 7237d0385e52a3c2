// Finds what each word of liking or disliking is about: the nearest object
// on its side, and the rest of the list that this object belongs to.

import type { Attitude } from '../vocabulary/entries';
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

export interface Verdict {
  /** Where the object and the attitude stand among the cues. */
  object: number;
  source: number;
  attitude: Attitude;
  favourable: boolean;
}

const UNFAVOURABLE = new Set<Attitude>(['dislike', 'fear', 'hostile']);
const COMPANY = new Set(['cats', 'people', 'strangers']);

/** Distances are in Chinese characters; an English word counts as two. */
const REACH = 7;
const REACH_INTO_EARLIER_CLAUSE = 14;
const ADJACENT = 1.5;
const MAX_CUES_APART = 12;

export function findVerdicts(cues: readonly Cue[]): Verdict[] {
  const verdicts: Verdict[] = [];
  const judged = new Set<number>();
  cues.forEach((cue, source) => {
    if (isObject(cue) && cue.negated) {
      // "No boxes or beds" denies the whole list.
      const list = cue.latin ? listFrom(cues, source, 1) : [source];
      for (const object of list) {
        verdicts.push({ object, source, attitude: 'use', favourable: false });
      }
    }
    if (cue.meaning.kind !== 'attitude') return;
    const { attitude, side } = cue.meaning;
    const favourable = UNFAVOURABLE.has(attitude) === cue.negated;
    for (const object of objectsOf(cues, source, directionOf(side), judged)) {
      if (cues[object]?.negated) continue;
      verdicts.push({ object, source, attitude, favourable });
      if (!isPlainVerb(cue)) judged.add(object);
    }
  });
  return verdicts;
}

function objectsOf(
  cues: readonly Cue[],
  source: number,
  direction: Direction,
  judged: ReadonlySet<number>
): number[] {
  const cue = cues[source];
  if (!cue) return [];
  const next = cues[source + 1];
  if (next?.meaning.kind === 'colon' && next.distance <= 4) {
    return listUnderHeading(cues, source + 2);
  }
  const usual = nearestObject(cues, source, direction);
  if (usual !== undefined) {
    return listFrom(cues, usual, direction).filter(at => !judged.has(at));
  }
  if (isPlainVerb(cue)) return [];

  // An unknown word stands where the object belongs: "hates Mondays".
  const unknown = direction > 0 ? (next?.distance ?? 0) : cue.distance;
  if (unknown > ADJACENT && !isSocial(cue)) return [];

  const opposite = direction > 0 ? -1 : 1;
  const other = nearestObject(cues, source, opposite);
  if (other !== undefined && (opposite < 0 || !cue.negated)) {
    return judged.has(other) ? [] : listFrom(cues, other, opposite);
  }
  const earlier = objectOfEarlierClause(cues, source, judged);
  return earlier === undefined ? [] : listFrom(cues, earlier, -1);
}

const isSocial = ({ meaning }: Cue) =>
  meaning.kind === 'attitude' &&
  (meaning.attitude === 'friendly' || meaning.attitude === 'hostile');

const isCompany = ({ meaning }: Cue) =>
  meaning.kind === 'otherCat' ||
  (meaning.kind === 'topic' && COMPANY.has(meaning.topic));

function nearestObject(
  cues: readonly Cue[],
  source: number,
  direction: Direction
): number | undefined {
  const origin = cues[source];
  if (!origin) return undefined;
  let distance = 0;
  for (let step = 1; step <= MAX_CUES_APART; step++) {
    const at = source + step * direction;
    const cue = cues[at];
    distance += cues[direction > 0 ? at : at + 1]?.distance ?? 0;
    if (!cue || distance > REACH || endsClause(cue)) break;
    const { kind } = cue.meaning;
    if (isSocial(origin)) {
      if (isCompany(cue)) return at;
    } else if (isObject(cue)) return at;
    if (kind === 'trait') {
      const usualSide =
        origin.meaning.kind === 'attitude' &&
        directionOf(origin.meaning.side) === direction;
      return usualSide && step === 1 && distance <= 1 ? at : undefined;
    }
    if (kind !== 'attitude') continue;
    // "Hates to sit in boxes" reaches past its verb, but not past a new one.
    const before = cues[at - direction];
    if (!isPlainVerb(cue) || (before && isJoiner(before))) break;
  }
  return undefined;
}

/** "We bought her a bed, but she never uses it." */
function objectOfEarlierClause(
  cues: readonly Cue[],
  source: number,
  judged: ReadonlySet<number>
): number | undefined {
  const origin = cues[source];
  let distance = 0;
  let changed = false;
  for (let at = source - 1; source - at <= MAX_CUES_APART; at--) {
    const cue = cues[at];
    distance += cues[at + 1]?.distance ?? 0;
    if (!cue || !origin || distance > REACH_INTO_EARLIER_CLAUSE) break;
    const { kind } = cue.meaning;
    if (kind === 'trait') break;
    changed ||= kind === 'now' || kind === 'contrast';
    if (!isObject(cue)) continue;
    if (isSocial(origin) && !isCompany(cue)) break;
    return changed || !judged.has(at) ? at : undefined;
  }
  return undefined;
}

function listUnderHeading(cues: readonly Cue[], from: number): number[] {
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

function listFrom(
  cues: readonly Cue[],
  first: number,
  direction: Direction
): number[] {
  const list = [first];
  if (cues[first]?.meaning.kind === 'trait') return list;
  let link: Cue | undefined;
  for (let step = 1; step <= 2 * MAX_CUES_APART; step++) {
    const at = first + step * direction;
    const cue = cues[at];
    if (!cue) break;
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
  if (!cue) return false;
  if (link?.meaning.kind === 'or') return true;
  const hasOwnAttitude =
    beyond?.meaning.kind === 'attitude' &&
    directionOf(beyond.meaning.side) !== direction;
  if (hasOwnAttitude) return false;
  if (link?.meaning.kind !== 'pause') {
    return !isAct(cue) || (!cue.conjugated && (direction > 0 || !!link));
  }
  // After a comma, only a noun that stands alone is still part of the list.
  const alone = !beyond || endsClause(beyond) || isJoiner(beyond);
  const around = cue.distance + (cues[at + 1]?.distance ?? 0);
  return alone && !isAct(cue) && around <= 0.5;
}
