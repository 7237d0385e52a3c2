// Android's step counter, with the detector's newer steps beside its total.

import { SECOND } from '@pawchime/shared/time/localTime';
import type { StepReading } from '@pawchime/shared/walking/gauge';
import type {
  AndroidPocketModule,
  AndroidSteps,
} from '../../../modules/pocket/types';
import type { Clock } from '../system/types';
import type { StepSource } from './types';

/** The two sensors stamp one step a little differently. */
const SAME_STEP_MS = 150;
/** The counter lags by 10 s at most, so an older detection was not a step. */
const DETECTION_LASTS_MS = 15 * SECOND;

export function createAndroidSteps(
  native: AndroidPocketModule,
  clock: Clock
): StepSource {
  const run = native.describePhone().bootId;
  let listener: ((reading: StepReading) => void) | undefined;
  let latest: StepReading | undefined;
  let uncounted: number[] = [];

  function take({ count, at, detectedAt }: AndroidSteps): void {
    if (!listener) return;
    // A sensor that is registered again repeats its total with a new time.
    const countedAt = count === latest?.count ? latest.at : at;
    const since = Math.max(
      countedAt + SAME_STEP_MS,
      clock.now() - DETECTION_LASTS_MS
    );
    uncounted = [...uncounted, ...detectedAt].filter(each => each > since);
    if (count === latest?.count && uncounted.length === latest.ahead) return;
    latest = { count, at: countedAt, run, ahead: uncounted.length };
    listener(latest);
  }

  native.addListener('onSteps', take);

  return {
    start(onReading) {
      listener = onReading;
      return native.startSteps();
    },
    stop() {
      listener = latest = undefined;
      uncounted = [];
      return native.stopSteps();
    },
    async flush() {
      await native.flushSteps();
      // Stale detections must not end up in a new alarm's baseline.
      if (latest) take({ ...latest, detectedAt: [] });
    },
  };
}
