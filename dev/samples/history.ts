// Fills the past with walks, through the app's own crediting and dice.

import type { Meeting } from '@pawchime/mobile/src/db/schema/encounters';
import type { State } from '@pawchime/mobile/src/db/state';
import type { EncounterService } from '@pawchime/mobile/src/services/encounters/encounterService';
import {
  meetingType,
  waitingMeetings,
} from '@pawchime/mobile/src/services/encounters/meetings';
import { credit } from '@pawchime/mobile/src/services/walking/credit';
import { DAY, MINUTE } from '@pawchime/shared/time/localTime';
import type { Phone } from '../standIns/phone';

const WALKS_A_YEAR = 400;
// Stopping for only some cats leaves a collection with all three kinds of slot.
const FAVOURITE_KINDS = [1, 2, 4, 5, 9, 10];
const SHY_KINDS = [12, 15, 16];
const ON_THE_FLOOR = ['acorn', 'ginkgoLeaf'];

function greet(
  draft: State,
  meeting: Meeting,
  { answerIn }: EncounterService
): void {
  const { id, kindId } = meeting;
  if (kindId === null || meetingType(draft, meeting) === 'gift')
    return answerIn(draft, id, 'pickUp');
  const wanted = FAVOURITE_KINDS.includes(kindId)
    ? 100
    : 20 + (kindId % 4) * 20;
  if ((draft.streetCats[kindId]?.familiarity ?? 0) < wanted)
    answerIn(draft, id, 'feed');
  delete draft.meetings[id];
  if (SHY_KINDS.includes(kindId)) delete draft.streetCats[kindId];
}

export async function addHistory(
  { services, clock }: Phone,
  years: number
): Promise<void> {
  const { store, encounters, lifecycle, platform } = services;
  const count = years * WALKS_A_YEAR;

  await store.update(draft => {
    for (let index = 0; index < count; index++) {
      // The last walk's meetings are left waiting.
      for (const meeting of waitingMeetings(draft))
        greet(draft, meeting, encounters);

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
    }
  });
  for (const typeId of ON_THE_FLOOR) await encounters.putInRoom(typeId);
  // Loading afresh leaves the history on disk, where years of real use would have it.
  await lifecycle.replaceData(async () =>
    store.replaceContents(await store.readContents())
  );
}
