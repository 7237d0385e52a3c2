// Answers to meetings, shared by the phone, its notifications and the watch,
// and what becomes of friends and souvenirs afterwards.

import {
  FAMILIARITY_PER_CARE,
  FULL_FAMILIARITY,
  isFriend,
  type Care,
} from '@pawchime/shared/encounters/friendship';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { current } from 'immer';
import type { Meeting } from '../../db/schema/encounters';
import type { State } from '../../db/state';
import { moveIn } from '../cats/moveIn';
import type { Core } from '../core/core';
import { residentOf, stackOf } from './collection';
import { meetingType } from './meetings';

export type MeetingAnswer = Care | 'pickUp';

const DONE = { feed: 'isFed', pet: 'isPetted' } as const;

export function createEncounterService({ store, platform }: Core) {
  function bringHome(draft: State, kindId: number): void {
    const progress = draft.streetCats[kindId];
    if (!progress || !isFriend(progress) || residentOf(draft, kindId)) return;
    const { look, names, personality, habits } = streetCatKind(kindId);
    const { language } = draft.settings;
    progress.state = 'home';
    moveIn(
      draft,
      {
        ...look,
        name: names[language],
        personality: personality[language],
        habits: habits[language],
        origin: 'street',
        streetKindId: kindId,
      },
      platform
    );
  }

  function careFor(draft: State, meeting: Meeting, care: Care): void {
    const progress = draft.streetCats[meeting.kindId ?? ''];
    if (!progress || meeting[DONE[care]]) return;
    meeting[DONE[care]] = true;
    progress.familiarity = Math.min(
      FULL_FAMILIARITY,
      progress.familiarity + FAMILIARITY_PER_CARE
    );
    bringHome(draft, progress.id);
    if (isFriend(progress) || (meeting.isFed && meeting.isPetted))
      delete draft.meetings[meeting.id];
  }

  function pickUp(draft: State, meeting: Meeting): void {
    const id = platform.system.newId();
    draft.souvenirs[id] = {
      id,
      typeId: meeting.souvenirTypeId,
      foundAt: meeting.at,
      walkId: meeting.walkId,
      roomId: null,
    };
    delete draft.meetings[meeting.id];
  }

  /** An answer that was already given, or that does not fit, changes nothing. */
  function answerIn(
    draft: State,
    meetingId: number,
    answer: MeetingAnswer
  ): void {
    const meeting = draft.meetings[meetingId];
    if (!meeting) return;
    const isStranger = meetingType(draft, meeting) === 'stranger';
    if (answer === 'pickUp' && !isStranger) pickUp(draft, meeting);
    if (answer !== 'pickUp' && isStranger) careFor(draft, meeting, answer);
  }

  /** A room shows one of each. With none on the shelf, another room gives up its own. */
  function putInRoom(draft: State, typeId: string): void {
    const { currentRoomId } = draft.settings;
    const stack = stackOf(current(draft.souvenirs), typeId);
    const chosen =
      stack.find(each => each.roomId === currentRoomId) ??
      stack.find(each => each.roomId === null) ??
      stack[0];
    if (chosen)
      draft.souvenirs[chosen.id] = { ...chosen, roomId: currentRoomId };
  }

  function putOnShelf(draft: State, souvenirId: string): void {
    const souvenir = draft.souvenirs[souvenirId];
    if (souvenir) souvenir.roomId = null;
  }

  return {
    answerIn,
    answer: (meetingId: number, answer: MeetingAnswer) =>
      store.update(draft => answerIn(draft, meetingId, answer)),
    inviteBack: (kindId: number) =>
      store.update(draft => bringHome(draft, kindId)),
    putInRoom: (typeId: string) =>
      store.update(draft => putInRoom(draft, typeId)),
    putOnShelf: (souvenirId: string) =>
      store.update(draft => putOnShelf(draft, souvenirId)),
  };
}

export type EncounterService = ReturnType<typeof createEncounterService>;
