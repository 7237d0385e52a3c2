// Everything that a stretch of walking changes, so that it is saved together.

import { HOUR, localTime } from '@pawchime/shared/time/localTime';
import { coinsEarned } from '@pawchime/shared/walking/coins';
import type { Stretch } from '@pawchime/shared/walking/gauge';
import { leadingSource } from '@pawchime/shared/walking/sources';
import { openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import { rollMeetings } from '../encounters/meetings';

export const WALK_CLOSES_AFTER_MS = 2 * HOUR;

export interface Circumstances {
  at: number;
  timeZone: string;
  /** The length of a step as GPS measures it, if it does. */
  gpsStepCm: number | null;
  hasLocation: boolean;
}

export function closeIdleWalk(draft: State, now: number): void {
  const walk = openWalk(draft);
  if (walk && now - walk.lastStepAt >= WALK_CLOSES_AFTER_MS)
    walk.endAt = walk.lastStepAt;
}

export function credit(
  draft: State,
  { steps, pedometerCm }: Stretch,
  { at, timeZone, gpsStepCm, hasLocation }: Circumstances
): void {
  const cm =
    (hasLocation ? pedometerCm : null) ??
    Math.round(steps * (gpsStepCm ?? draft.settings.strideCm));
  if (steps === 0 && cm === 0) return;

  closeIdleWalk(draft, at);
  const walk = openWalk(draft);
  const { date } = localTime(at, timeZone);
  const day = (draft.days[date] ??= { id: date, steps: 0, cm: 0 });
  const coins = coinsEarned(draft.odometer.steps, draft.odometer.steps + steps);

  draft.wallet.coins += coins;
  for (const total of walk
    ? [draft.odometer, day, walk]
    : [draft.odometer, day]) {
    total.steps += steps;
    total.cm += cm;
  }
  if (!walk) return;

  walk.coinsEarned += coins;
  walk.lastStepAt = at;
  walk.source = leadingSource(draft.odometer.sources);
  if (gpsStepCm !== null) {
    walk.gpsSteps += steps;
    walk.gpsCm += Math.round(steps * gpsStepCm);
  }
  rollMeetings(draft, steps, walk.id, at);
}
