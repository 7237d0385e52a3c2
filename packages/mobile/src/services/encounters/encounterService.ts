// Answers to meetings, shared by the phone, its notifications and the watch.

import {
  FAMILIARITY_PER_CARE,
  FULL_FAMILIARITY,
  isFriend,
  type Care,
} from '@pawchime/shared/encounters/friendship';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import type { Meeting } from '../../db/schema/encounters';
import type { State } from '../../db/state';
import { moveIn } from '../cats/moveIn';
import type { Core } from '../core/core';
import { meetingType } from './meetings';

export type MeetingAnswer = Care | 'pickUp';

const DONE = { feed: 'isFed', pet: 'isPetted' } as const;

export function createEncounterService({ store, platform }: Core) {
  function bringHome(draft: State, kindId: number): void {
    const progress = draft.streetCats[kindId];
    if (!progress || !isFriend(progress) || progress.state === 'home') return;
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

  return {
    answerIn,
    answer: (meetingId: number, answer: MeetingAnswer) =>
      store.update(draft => answerIn(draft, meetingId, answer)),
    inviteBack: (kindId: number) =>
      store.update(draft => bringHome(draft, kindId)),
  };
}

export type EncounterService = ReturnType<typeof createEncounterService>;
