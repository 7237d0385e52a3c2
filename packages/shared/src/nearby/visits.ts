// Which cats may visit, and the one roll that a meeting of two phones gets.

import { createRandom, pick } from '../random/random';
import { DAY, localTime } from '../time/localTime';

export const VISIT_MS = DAY;
export const MAX_VISITORS = 3;

const VISIT_CHANCE = 0.05;
const FNV_PRIME = 16777619;

interface Resident {
  origin: 'custom' | 'street' | 'visitor';
  isAngel: boolean;
  visitEndsAt: number | null;
}

export interface PeerMeeting {
  nickname: string;
  peer: string;
  isCaller: boolean;
  at: number;
  timeZone: string;
}

export function mayVisit(cat: Resident): boolean {
  return cat.origin === 'street' && !cat.isAngel && cat.visitEndsAt === null;
}

/** A nickname is met once a day. */
export function meetingIdOf({ at, timeZone, peer }: PeerMeeting): string {
  return `${localTime(at, timeZone).date} ${peer}`;
}

function hashOf(text: string): number {
  return text
    .split('')
    .reduce((hash, unit) => Math.imul(hash ^ unit.charCodeAt(0), FNV_PRIME), 1);
}

/** A coin that falls alike on both phones, so that nothing is sent to agree on it. */
function hasTheRoll({ nickname, peer, isCaller, at }: PeerMeeting): boolean {
  if (nickname === peer) return isCaller;
  const pair = [nickname, peer].sort();
  const coin = createRandom(hashOf(pair.join()), Math.floor(at / DAY));
  return pick(coin, pair) === nickname;
}

/** The cat that follows the peer home. Meeting again cannot roll again. */
export function rollVisit<Cat extends Resident>(
  installSeed: number,
  meeting: PeerMeeting,
  cats: Cat[]
): Cat | undefined {
  if (!hasTheRoll(meeting)) return undefined;
  const random = createRandom(installSeed, hashOf(meetingIdOf(meeting)));
  return random() < VISIT_CHANCE
    ? pick(random, cats.filter(mayVisit))
    : undefined;
}
