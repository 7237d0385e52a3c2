// The changes that a visit makes to the state, from the meeting to the homecoming.

import { appearanceKey } from '@pawchime/shared/cats/catClip';
import {
  appearanceOf,
  type VisitSprite,
} from '@pawchime/shared/nearby/messages';
import {
  chooseLeaver,
  MAX_VISITORS,
  mayVisit,
  meetingIdOf,
  VISIT_MS,
  type PeerMeeting,
} from '@pawchime/shared/nearby/visits';
import { HOUR } from '@pawchime/shared/time/localTime';
import type { Cat } from '../../db/schema/cats';
import type { NearbyEvent } from '../../db/schema/radio';
import type { State } from '../../db/state';

const LONGEST_DAY_MS = 25 * HOUR;
// A peer that keeps changing its nickname must not fill the database.
const MAX_MEETINGS = 200;
const MAX_LOGGED_VISITS = 100;

type Direction = NearbyEvent['direction'];

const eventIdOf = (meeting: PeerMeeting, direction: Direction) =>
  `${direction} ${meetingIdOf(meeting)}`;

const hasHosted = (state: State, meeting: PeerMeeting) =>
  eventIdOf(meeting, 'received') in state.nearbyEvents;

export function visitors(state: State): Cat[] {
  return Object.values(state.cats).filter(cat => cat.origin === 'visitor');
}

export function noteMeeting(draft: State, meeting: PeerMeeting): void {
  const id = meetingIdOf(meeting);
  if (draft.nearbyMeetings[id]) return;
  for (const earlier of Object.values(draft.nearbyMeetings)) {
    if (Math.abs(meeting.at - earlier.at) > LONGEST_DAY_MS)
      delete draft.nearbyMeetings[earlier.id];
  }
  if (Object.keys(draft.nearbyMeetings).length >= MAX_MEETINGS) return;
  const leaver = chooseLeaver(
    draft.dice.seed,
    meeting,
    Object.values(draft.cats)
  );
  draft.nearbyMeetings[id] = {
    id,
    at: meeting.at,
    leaverId: leaver?.id ?? null,
  };
}

/** After a broken link it may have left already, or even have come home since. */
export function leaverOf(state: State, meeting: PeerMeeting): Cat | undefined {
  const cat =
    state.cats[state.nearbyMeetings[meetingIdOf(meeting)]?.leaverId ?? ''];
  if (!cat || hasHosted(state, meeting)) return undefined;
  const hasLeft = eventIdOf(meeting, 'sent') in state.nearbyEvents;
  const isGoing = hasLeft ? cat.visitPeer === meeting.peer : mayVisit(cat);
  return isGoing ? cat : undefined;
}

/** The visitor that this peer has sent before, if it is the same cat. */
export function visitorLike(
  state: State,
  { peer }: PeerMeeting,
  sprite: VisitSprite
): Cat | undefined {
  const key = appearanceKey(appearanceOf(sprite));
  return visitors(state).find(
    cat => cat.visitPeer === peer && appearanceKey(cat) === key
  );
}

export function canHost(
  state: State,
  meeting: PeerMeeting,
  sprite: VisitSprite
): boolean {
  if (visitorLike(state, meeting, sprite)) return true;
  return !hasHosted(state, meeting) && visitors(state).length < MAX_VISITORS;
}

/** For either side. Repeating it changes nothing. */
export function beginVisit(
  draft: State,
  meeting: PeerMeeting,
  catId: string,
  direction: Direction
): void {
  const id = eventIdOf(meeting, direction);
  const cat = draft.cats[catId];
  if (!cat || draft.nearbyEvents[id]) return;
  const { peer, at } = meeting;
  cat.visitPeer = peer;
  cat.visitEndsAt = at + VISIT_MS;
  draft.nearbyEvents[id] = { id, peerNick: peer, catId, direction, at };
  for (const old of Object.keys(draft.nearbyEvents).slice(
    0,
    -MAX_LOGGED_VISITS
  ))
    delete draft.nearbyEvents[old];
}

export function endVisit(draft: State, cat: Cat): void {
  if (cat.origin === 'visitor') delete draft.cats[cat.id];
  else cat.visitPeer = cat.visitEndsAt = null;
}

export function settleHandover(
  draft: State,
  meeting: PeerMeeting,
  hasArrived: boolean
): void {
  const cat = leaverOf(draft, meeting);
  if (cat && !hasArrived) {
    endVisit(draft, cat);
    delete draft.nearbyEvents[eventIdOf(meeting, 'sent')];
  }
  const noted = draft.nearbyMeetings[meetingIdOf(meeting)];
  if (noted) noted.leaverId = null;
}

export function endDueVisits(draft: State, now: number): void {
  for (const cat of Object.values(draft.cats)) {
    if (cat.visitEndsAt === null) continue;
    if (cat.visitEndsAt <= now) endVisit(draft, cat);
    // A clock that was set back must not keep a cat away for longer.
    else cat.visitEndsAt = Math.min(cat.visitEndsAt, now + VISIT_MS);
  }
}
