// Finds what each word of liking or disliking is about: the nearest object
// on its side, or else the thing that was just spoken of.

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
import { listFrom, listUnderHeading } from './lists';
import { isLively } from './times';

export interface Verdict {
  /** Where the object and the attitude stand among the cues. */
  object: number;
  source: number;
  attitude: Attitude;
  favourable: boolean;
}

/** One attitude in search of its objects. */
interface Search extends Omit<Verdict, 'object'> {
  cues: readonly Cue[];
  cue: Cue;
  direction: Direction;
  /** The latest verdict on each object so far. */
  taken: ReadonlyMap<number, Verdict>;
}

const UNFAVOURABLE = new Set<Attitude>(['dislike', 'fear', 'hostile']);
const COMPANY = new Set(['cats', 'people', 'strangers']);

/** Distances are in Chinese characters; an English word counts as two. */
const REACH = 7;
const REACH_INTO_EARLIER_CLAUSE = 14;
const ADJACENT = 1.5;
const MAX_CUES_APART = 12;

export const isMereUse = ({
  attitude,
  favourable,
}: Pick<Verdict, 'attitude' | 'favourable'>) =>
  attitude === 'use' && favourable;

export function findVerdicts(cues: readonly Cue[]): Verdict[] {
  const verdicts: Verdict[] = [];
  const taken = new Map<number, Verdict>();
  const add = (verdict: Verdict) => {
    verdicts.push(verdict);
    taken.set(verdict.object, verdict);
  };
  cues.forEach((cue, source) => {
    if (isObject(cue) && cue.negated) {
      // "No boxes or beds" denies the whole list.
      for (const object of cue.latin ? listFrom(cues, source, 1) : [source]) {
        add({ object, source, attitude: 'use', favourable: false });
      }
    }
    if (cue.meaning.kind !== 'attitude') return;
    const { attitude, side } = cue.meaning;
    const favourable = UNFAVOURABLE.has(attitude) === cue.negated;
    const direction = directionOf(side);
    const search = {
      source,
      attitude,
      favourable,
      cues,
      cue,
      direction,
      taken,
    };
    for (const object of objectsOf(search)) {
      if (!cues[object]?.negated) add({ object, source, attitude, favourable });
    }
  });
  return verdicts;
}

function objectsOf(search: Search): number[] {
  const { cues, cue, source, direction } = search;
  const next = cues[source + 1];
  if (next?.meaning.kind === 'colon' && next.distance <= 4) {
    return listUnderHeading(cues, source + 2);
  }
  if (followsItsTopic(search)) return listFrom(cues, source - 1, -1);

  const usual = nearestObject(search, direction);
  if (usual !== undefined) {
    return listFrom(cues, usual, direction).filter(at => !isJudged(search, at));
  }
  if (isMereUse(search)) return [];

  // An unknown word stands where the object belongs: "hates Mondays".
  const unknown = direction > 0 ? (next?.distance ?? 0) : cue.distance;
  if (unknown > ADJACENT && !isSocial(search)) return [];

  const opposite = direction > 0 ? -1 : 1;
  const other = nearestObject(search, opposite);
  if (other !== undefined && (opposite < 0 || !cue.negated)) {
    return isFree(search, other) ? listFrom(cues, other, opposite) : [];
  }
  const earlier = objectOfEarlierClause(search);
  return earlier === undefined ? [] : listFrom(cues, earlier, -1);
}

function isJudged({ cues, source, taken }: Search, at: number): boolean {
  const verdict = taken.get(at);
  if (!verdict || isMereUse(verdict)) return false;
  const between = cues.slice(verdict.source, source);
  return !between.some(cue => cue.meaning.kind === 'now');
}

/** In "lies on the sofa and won't play", the sofa has a verb already. */
function isFree(search: Search, at: number): boolean {
  if (search.attitude !== 'use') return !isJudged(search, at);
  const object = search.cues[at];
  return !search.taken.has(at) && object !== undefined && !isAct(object);
}

/** Chinese may put the object first: 貓窩不睡睡紙箱. */
function followsItsTopic(search: Search): boolean {
  const { cues, cue, source, direction, favourable, taken } = search;
  if (cue.latin || favourable || direction < 0 || cue.distance > 1)
    return false;
  const topic = cues[source - 1];
  const next = cues[source + 1];
  if (topic?.meaning.kind !== 'interest' || isAct(topic)) return false;
  // A verb that continues an earlier refusal has no claim on this topic.
  const verb = taken.get(source - 1)?.source;
  const isTaken = verb !== undefined && !cues[verb - 1]?.negated;
  if (isTaken || isJudged(search, source - 1) || !next) return false;
  const hasObjectAhead =
    next.distance === 0 && !next.afterAdverb && isObject(next);
  return (
    !hasObjectAhead ||
    search.attitude === 'use' ||
    cues[source + 2]?.meaning.kind === 'attitude'
  );
}

const isSocial = ({ attitude }: Search) =>
  attitude === 'friendly' || attitude === 'hostile';

const isSleep = ({ meaning }: Cue) =>
  meaning.kind === 'attitude' && meaning.state === 'asleep';

const isCompany = ({ meaning }: Cue) =>
  meaning.kind === 'otherCat' ||
  (meaning.kind === 'topic' && COMPANY.has(meaning.topic));

function nearestObject(
  search: Search,
  direction: Direction
): number | undefined {
  const { cues, source } = search;
  let distance = 0;
  for (let step = 1; step <= MAX_CUES_APART; step++) {
    const at = source + step * direction;
    const cue = cues[at];
    distance += cues[direction > 0 ? at : at + 1]?.distance ?? 0;
    if (!cue || distance > REACH || endsClause(cue)) break;
    if (direction > 0 && cue.afterAdverb && search.attitude === 'use') break;
    // 不睡覺一直暴衝 refuses only the sleep.
    if (isSleep(search.cue) && isLively(cue.meaning)) break;
    if (isSocial(search) ? isCompany(cue) : isObject(cue)) return at;
    if (cue.meaning.kind === 'trait') {
      // "Hates to cuddle" turns the trait round.
      const applies =
        direction === search.direction &&
        search.attitude !== 'use' &&
        !isSocial(search);
      return applies && step === 1 && distance <= 1 ? at : undefined;
    }
    if (cue.meaning.kind !== 'attitude') continue;
    // "Hates to sit in boxes" reaches past its verb, but not past a new one.
    const before = cues[at - direction];
    if (!isPlainVerb(cue) || (before && isJoiner(before))) break;
  }
  return undefined;
}

/** "We bought her a bed, but she never uses it." */
function objectOfEarlierClause(search: Search): number | undefined {
  const { cues, source } = search;
  let distance = 0;
  let revised = false;
  for (let at = source - 1; source - at <= MAX_CUES_APART; at--) {
    const cue = cues[at];
    distance += cues[at + 1]?.distance ?? 0;
    if (!cue || distance > REACH_INTO_EARLIER_CLAUSE) break;
    const { kind } = cue.meaning;
    // "Cuddly? Nope."
    if (kind === 'trait' && at === source - 2 && isCurtAnswer(search))
      return at;
    if (kind === 'trait' || (kind === 'stop' && isSocial(search))) break;
    revised ||= kind === 'now' || kind === 'thisCat';
    if (!isObject(cue)) continue;
    if (isSocial(search) && !isCompany(cue)) break;
    return revised || isFree(search, at) ? at : undefined;
  }
  return undefined;
}

function isCurtAnswer({
  cues,
  cue,
  source,
  direction,
  attitude,
}: Search): boolean {
  return (
    attitude === 'dislike' &&
    direction < 0 &&
    cue.distance === 0 &&
    ['?', ':'].includes(cues[source - 1]?.firstWord ?? '')
  );
}
