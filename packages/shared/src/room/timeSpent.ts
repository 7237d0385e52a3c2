// Runs a room for hours on end and adds up how each cat spent them.

import { INTERESTS } from '../personality/types';
import { HOUR, SECOND } from '../time/localTime';
import { BEHAVIOURS } from './behaviours/catalog';
import { RoomSimulation } from './simulation/roomSimulation';
import type { ActivityRecord, RoomSetup } from './simulation/types';

export const PASTIMES = [...INTERESTS, 'sleep', 'sprawl'] as const;

type Pastime = (typeof PASTIMES)[number];

const BOWLS_FILLED_EVERY = 6 * HOUR;

function pastimesOf({ behaviourId, interests }: ActivityRecord): Pastime[] {
  const pastimes: Pastime[] = [...interests];
  if (BEHAVIOURS[behaviourId].pace === 'asleep') pastimes.push('sleep');
  if (behaviourId === 'sprawl') pastimes.push('sprawl');
  return pastimes;
}

/** Returns a look-up of whole seconds. A nap in a box counts for both pastimes. */
export function timeSpent(
  setup: Omit<RoomSetup, 'onActivity'>,
  hours: number
): (catId: string, pastime: Pastime) => number {
  const msByCat = new Map(
    setup.cats.map(cat => [cat.id, new Map<Pastime, number>()])
  );
  const simulation = new RoomSimulation({
    ...setup,
    onActivity: record => {
      const ms = msByCat.get(record.catId);
      for (const pastime of pastimesOf(record)) {
        ms?.set(
          pastime,
          (ms.get(pastime) ?? 0) + record.endAt - record.startAt
        );
      }
    },
  });

  const endAt = setup.at + hours * HOUR;
  for (
    let mealAt = setup.at + BOWLS_FILLED_EVERY;
    mealAt < endAt;
    mealAt += BOWLS_FILLED_EVERY
  ) {
    simulation.playUntil(mealAt);
    simulation.fillBowls(mealAt);
  }
  simulation.playUntil(endAt);
  // Ends the activities under way, so that they count too.
  simulation.skipTo(endAt);
  return (catId, pastime) =>
    Math.round((msByCat.get(catId)?.get(pastime) ?? 0) / SECOND);
}
