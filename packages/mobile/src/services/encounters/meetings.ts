// The meetings that a walk's steps roll, kept until they are answered.

import {
  isFriend,
  MAX_WAITING_MEETINGS,
} from '@pawchime/shared/encounters/friendship';
import { rollFor } from '@pawchime/shared/encounters/rolls';
import type { Meeting } from '../../db/schema/encounters';
import type { State } from '../../db/state';

/** Oldest first. */
export function waitingMeetings(state: State): Meeting[] {
  return Object.values(state.meetings);
}

/** A stranger can be fed and petted; the other two offer a souvenir. */
export function meetingType(
  state: State,
  { kindId }: Meeting
): 'stranger' | 'gift' | 'souvenir' {
  if (kindId === null) return 'souvenir';
  return isFriend(state.streetCats[kindId]) ? 'gift' : 'stranger';
}

export function rollMeetings(
  draft: State,
  steps: number,
  walkId: string,
  at: number
): void {
  const { dice, finds } = rollFor(steps, draft.dice);
  Object.assign(draft.dice, dice);
  for (const find of finds) {
    draft.meetings[find.id] = {
      ...find,
      walkId,
      at,
      isFed: false,
      isPetted: false,
    };
    if (find.kindId !== null) {
      const progress = (draft.streetCats[find.kindId] ??= {
        id: find.kindId,
        familiarity: 0,
        state: 'met',
        metCount: 0,
      });
      progress.metCount++;
    }
    for (const id of Object.keys(draft.meetings).slice(
      0,
      -MAX_WAITING_MEETINGS
    ))
      delete draft.meetings[id];
  }
}
