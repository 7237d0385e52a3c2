// Turns one source's cumulative readings into increments, through reboots,
// resets, reordered events and glitches.

import { z } from 'zod';
import { SECOND } from '../time/localTime';

export const MAX_STEPS_PER_SECOND = 5;
const GLITCH_ALLOWANCE = 20;
const REORDERED_DROP = 50;
const REORDERED_DROP_CM = 5000;

const markSchema = z.object({
  count: z.number(),
  /** The pedometer's cumulative distance, where it gives one. */
  cm: z.number().nullable(),
  at: z.number(),
});

export const gaugeSchema = markSchema.extend({
  /** Changes when the source starts counting afresh. */
  run: z.string(),
  /** The reading before a large drop, kept for one reading more. */
  beforeDrop: markSchema.nullable(),
});

type Mark = z.infer<typeof markSchema>;
export type Gauge = z.infer<typeof gaugeSchema>;

export interface StepReading {
  count: number;
  at: number;
  /** The phone's boot id, or the external counter's run id. */
  run: string;
  meters?: number;
  /** Steps that the detector has seen and `count` does not hold yet. */
  ahead?: number;
}

export interface Stretch {
  steps: number;
  pedometerCm: number | null;
}

export const NO_STRETCH: Stretch = { steps: 0, pedometerCm: null };

interface GaugeResult {
  gauge: Gauge;
  stretch: Stretch;
}

function gaugeOf({ count, at, run, meters }: StepReading): Gauge {
  const cm = meters === undefined ? null : Math.round(meters * 100);
  return { count, at, run, cm, beforeDrop: null };
}

function riseFrom(from: Mark, to: Gauge): GaugeResult {
  const steps = to.count - from.count;
  // A clock that was set back must not make real steps look impossible.
  const seconds = Math.abs(to.at - from.at) / SECOND;
  if (steps > GLITCH_ALLOWANCE + MAX_STEPS_PER_SECOND * seconds) {
    return { gauge: to, stretch: NO_STRETCH };
  }
  if (
    from.cm === null ||
    to.cm === null ||
    from.cm - to.cm > REORDERED_DROP_CM
  ) {
    return { gauge: to, stretch: { steps, pedometerCm: null } };
  }
  const cm = Math.max(from.cm, to.cm);
  return {
    gauge: { ...to, cm },
    stretch: { steps, pedometerCm: cm - from.cm },
  };
}

export function readPhoneGauge(
  last: Gauge | null,
  reading: StepReading
): GaugeResult {
  const next = gaugeOf(reading);
  if (!last) return { gauge: next, stretch: NO_STRETCH };
  if (last.run !== next.run)
    return riseFrom({ count: 0, cm: 0, at: last.at }, next);

  const drop = last.count - next.count;
  if (drop > REORDERED_DROP) {
    const beforeDrop = { count: last.count, cm: last.cm, at: last.at };
    return { gauge: { ...next, beforeDrop }, stretch: NO_STRETCH };
  }
  const onlyDetectorMoved = drop === 0 && Boolean(reading.ahead);
  if (drop > 0 || onlyDetectorMoved)
    return { gauge: last, stretch: NO_STRETCH };

  const { beforeDrop } = last;
  return riseFrom(
    beforeDrop && next.count >= beforeDrop.count ? beforeDrop : last,
    next
  );
}

export function readCounterGauge(
  last: Gauge | null,
  reading: StepReading
): GaugeResult {
  const next = gaugeOf(reading);
  return !last || last.run !== next.run || next.count < last.count
    ? { gauge: next, stretch: NO_STRETCH }
    : riseFrom(last, next);
}
