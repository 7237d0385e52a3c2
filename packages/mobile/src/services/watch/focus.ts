// What the watch shows for a while in place of the walk. It is kept on the
// phone, so that the watch apps need no navigation of their own.

import { MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import type { Meeting } from '../../db/schema/encounters';
import type { Clock } from '../../platform/system/types';
import type { MeetingAnswer } from '../encounters/encounterService';

export type Subject =
  | { type: 'meeting'; meeting: Meeting; answer?: MeetingAnswer }
  | { type: 'cats'; page: number }
  | { type: 'summary'; walkId: string }
  | { type: 'refusal'; reason: string };

const LASTS_MS = { briefly: 8 * SECOND, awhile: 3 * MINUTE };

export function createFocus(clock: Clock) {
  let subject: Subject | null = null;
  let endsAt = 0;

  return {
    get: () => (clock.now() < endsAt ? subject : null),
    set(next: Subject | null, stay: keyof typeof LASTS_MS = 'awhile'): void {
      subject = next;
      endsAt = clock.now() + LASTS_MS[stay];
    },
  };
}

export type Focus = ReturnType<typeof createFocus>;
