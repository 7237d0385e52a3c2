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

/** It falls alike on both phones all day, so nothing is sent to agree on it. */
function rollOf({ nickname, peer, at, timeZone }: PeerMeeting) {
  const pair = [nickname, peer].sort();
  const { date } = localTime(at, timeZone);
  const random = createRandom(hashOf(pair.join()), hashOf(date));
  return { isVisit: random() < VISIT_CHANCE, first: pick(random, pair) };
}

/** The other phone offers a cat only if this one offers none. */
export function offersFirst(meeting: PeerMeeting): boolean {
  const { nickname, peer, isCaller } = meeting;
  return nickname === peer ? isCaller : rollOf(meeting).first === nickname;
}

/** The cat that follows the peer home, should this phone's turn come. */
export function chooseLeaver<Cat extends Resident>(
  installSeed: number,
  meeting: PeerMeeting,
  cats: Cat[]
): Cat | undefined {
  if (!rollOf(meeting).isVisit) return undefined;
  const random = createRandom(installSeed, hashOf(meetingIdOf(meeting)));
  return pick(random, cats.filter(mayVisit));
}
