// The buzzes that the watch has been offered. Each is either confirmed by the
// watch or, once the watch can no longer play it, handed to the phone.

import { SECOND } from '@pawchime/shared/time/localTime';
import type { Cue, Report } from '@pawchime/shared/watch/protocol';
import type { Core } from '../core/core';
import { rhythmOf, type Moment } from './moments';

const PLAYABLE_FOR_MS = 4 * SECOND;
// The margin covers the way back, and a watch whose clock is a little behind.
const GIVE_UP_AFTER_MS = PLAYABLE_FOR_MS + 3 * SECOND;

interface Offer {
  cue: Cue;
  moment: Moment;
  /** Of the first scene that carried it. */
  revision: number;
  cancelTimer(): void;
}

export function createCues(
  { clock, platform }: Core,
  fallBack: (moments: Moment[]) => void
) {
  let offers: Offer[] = [];

  function withdraw(matches: (offer: Offer) => boolean): Moment[] {
    const withdrawn = offers.filter(matches);
    offers = offers.filter(offer => !withdrawn.includes(offer));
    withdrawn.forEach(offer => offer.cancelTimer());
    return withdrawn.map(offer => offer.moment);
  }

  return {
    offer(moments: Moment[]): void {
      for (const moment of moments) {
        const cue = {
          id: platform.system.newId(),
          beats: rhythmOf(moment),
          expiresAt: clock.now() + PLAYABLE_FOR_MS,
        };
        const cancelTimer = clock.after(GIVE_UP_AFTER_MS, () =>
          fallBack(withdraw(offer => moments.includes(offer.moment)))
        );
        offers.push({ cue, moment, revision: Infinity, cancelTimer });
      }
    },

    hasUnsent: () => offers.some(offer => offer.revision === Infinity),

    /** Every scene carries every open offer, in case an earlier one was lost. */
    carryIn(revision: number): Cue[] {
      for (const offer of offers)
        offer.revision = Math.min(offer.revision, revision);
      return offers.map(offer => offer.cue);
    },

    settle({ playedCueIds, revision }: Report): void {
      withdraw(offer => playedCueIds.includes(offer.cue.id));
      fallBack(withdraw(offer => offer.revision <= revision));
    },

    /** For the latest scene, when it is known not to have arrived. */
    giveUpOn: (revision: number) =>
      fallBack(withdraw(offer => offer.revision === revision)),

    clear: () => void withdraw(() => true),
  };
}

export type Cues = ReturnType<typeof createCues>;
