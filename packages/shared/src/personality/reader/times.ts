// Ties each time of day to what the cat does then.

import type { DayPart, Interest, Trait } from '../types';
import { endsClause, isJoiner, type Direction } from './clauses';
import type { Cue } from './cues';
import type { Standing } from './standing';

export interface Routine {
  parts: DayPart[];
  interests: Interest[];
  active: boolean;
  /** The cues that hold only at this time. */
  deeds: Cue[];
}

const LIVELY_INTERESTS = new Set<Interest>([
  'toy',
  'zoomies',
  'wrestling',
  'pushing',
]);
const LIVELY_TRAITS = new Set<Trait>(['energy', 'mischief', 'voice']);
const MAX_CUES_APART = 10;

export function findRoutines(
  cues: readonly Cue[],
  standings: readonly Standing[]
): Routine[] {
  return cues.flatMap((cue, at) => {
    const { meaning } = cue;
    if (meaning.kind !== 'time' || cue.negated) return [];
    if (standings[at] === 'void') return [];
    const deeds = deedsAround(cues, at, cue.latin);
    const interests = deeds.flatMap(deed =>
      deed.meaning.kind === 'interest' ? [deed.meaning.interest] : []
    );
    const active = meaning.awake ?? isActive(deeds);
    return [{ parts: meaning.parts, interests, active, deeds }];
  });
}

/** English usually names the time last; Chinese and Japanese name it first. */
function deedsAround(cues: readonly Cue[], at: number, latin: boolean): Cue[] {
  const before = deedsFrom(cues, at, -1, false);
  const after = deedsFrom(cues, at, 1, false);
  const [usual, other] = latin ? [before, after] : [after, before];
  if (usual.length > 0)
    return latin ? [...usual, ...unjoined(cues, at, other)] : usual;
  return other.length > 0 ? other : deedsFrom(cues, at, 1, true);
}

/** "Loves morning zoomies" goes on after the time; "at night and…" does not. */
function unjoined(cues: readonly Cue[], at: number, deeds: Cue[]): Cue[] {
  return deeds[0] === cues[at + 1] ? deeds : [];
}

function deedsFrom(
  cues: readonly Cue[],
  from: number,
  direction: Direction,
  pastPause: boolean
): Cue[] {
  const deeds: Cue[] = [];
  let sinceJoiner = 0;
  for (let step = 1; step <= MAX_CUES_APART; step++) {
    const cue = cues[from + step * direction];
    if (!cue || cue.meaning.kind === 'stop') break;
    if (endsClause(cue) && !(pastPause && deeds.length === 0)) break;
    if (cue.meaning.kind === 'time' && deeds.length > 0) {
      // What lies beyond the last "and" belongs to that other time.
      return sinceJoiner > 0 ? deeds.slice(0, sinceJoiner) : deeds;
    }
    if (isJoiner(cue) && cue.latin) sinceJoiner = deeds.length;
    if (isDeed(cue)) deeds.push(cue);
  }
  return deeds;
}

function isDeed({ meaning }: Cue): boolean {
  const { kind } = meaning;
  return (
    kind === 'interest' ||
    kind === 'trait' ||
    kind === 'attitude' ||
    isLively(meaning)
  );
}

/** The deed nearest to the time decides: "naps all day and plays". */
function isActive(deeds: readonly Cue[]): boolean {
  for (const { meaning, negated } of deeds) {
    if (meaning.kind === 'attitude') {
      if (meaning.state === 'asleep') return negated;
      if (negated && meaning.attitude === 'like') return false;
    }
    if (isLively(meaning)) return !negated;
  }
  return false;
}

export function isLively(meaning: Cue['meaning']): boolean {
  switch (meaning.kind) {
    case 'interest':
      return LIVELY_INTERESTS.has(meaning.interest);
    case 'trait':
      return meaning.level === 'high' && LIVELY_TRAITS.has(meaning.trait);
    case 'attitude':
      return meaning.state === 'playing';
    case 'topic':
      return meaning.topic === 'exercise' || meaning.topic === 'talking';
    default:
      return meaning.kind === 'awake';
  }
}
