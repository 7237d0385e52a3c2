// Fills the past with walks, through the app's own crediting and dice.

import {
  meetingType,
  waitingMeetings,
} from '@pawchime/mobile/src/services/encounters/meetings';
import { credit } from '@pawchime/mobile/src/services/walking/credit';
import { DAY, MINUTE } from '@pawchime/shared/time/localTime';
import type { Phone } from '../standIns/phone';

const WALKS_A_YEAR = 400;
// Stopping for only some cats leaves a collection with all three kinds of slot.
const CATS_GREETED = 30;

export async function addHistory(
  { services, clock }: Phone,
  years: number
): Promise<void> {
  const { store, encounters, lifecycle, platform } = services;
  const count = years * WALKS_A_YEAR;
  let greeted = 0;

  await store.update(draft => {
    for (let index = 0; index < count; index++) {
      const startAt = Math.round(
        clock.now() - ((count - index) * 365 * DAY) / WALKS_A_YEAR
      );
      const steps = 1500 + ((index * 7919) % 3500);
      const at = startAt + Math.round(steps / 105) * MINUTE;
      const id = platform.system.newId();
      const walk = {
        id,
        startAt,
        endAt: null as number | null,
        lastStepAt: startAt,
        steps: 0,
        cm: 0,
        source: 'phone' as const,
        coinsEarned: 0,
        gpsSteps: 0,
        gpsCm: 0,
      };
      draft.walks[id] = walk;
      credit(
        draft,
        { steps, pedometerCm: null },
        { at, timeZone: clock.timeZone(), gpsStepCm: 74, hasLocation: true }
      );
      walk.endAt = at;

      for (const meeting of waitingMeetings(draft)) {
        if (meetingType(draft, meeting) !== 'stranger')
          encounters.answerIn(draft, meeting.id, 'pickUp');
        else if (greeted++ >= CATS_GREETED) delete draft.meetings[meeting.id];
        else
          (['feed', 'pet'] as const).forEach(care =>
            encounters.answerIn(draft, meeting.id, care)
          );
      }
    }
  });
  // Loading afresh leaves the history on disk, where years of real use would have it.
  await lifecycle.replaceData(async () =>
    store.replaceContents(await store.readContents())
  );
}
