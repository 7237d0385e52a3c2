// Credits each stretch of walking to exactly one source: the external counter
// while it keeps up, and otherwise the phone.

import { z } from 'zod';
import { SECOND } from '../time/localTime';
import {
  gaugeSchema,
  MAX_STEPS_PER_SECOND,
  NO_STRETCH,
  readCounterGauge,
  readPhoneGauge,
  type StepReading,
  type Stretch,
} from './gauge';

export const STEP_SOURCES = ['phone', 'device'] as const;
export type StepSourceId = (typeof STEP_SOURCES)[number];

const SILENT_COUNTER_STEPS = 30;
/** How far two sensors on one walker may disagree. */
const DRIFT = 0.1;

const counterSchema = z.object({
  gauge: gaugeSchema,
  isLeading: z.boolean(),
  roseAt: z.number().nullable(),
  /** The phone's walking since then: held while the counter leads, else credited. */
  phoneSinceRise: z.object({
    steps: z.number(),
    pedometerCm: z.number().nullable(),
  }),
  /** Credited steps that the phone, which reports later, has yet to report. */
  unreported: z.number(),
});

export const sourcesSchema = z.object({
  phone: gaugeSchema.nullable(),
  counter: counterSchema.nullable(),
});

type Counter = z.infer<typeof counterSchema>;
type Sources = z.infer<typeof sourcesSchema>;

export const NO_SOURCES: Sources = { phone: null, counter: null };

export type SourceEvent =
  | ({ from: 'phone' | 'counter' } & StepReading)
  | { from: 'counterLost' | 'counterDropped'; at: number };

interface SourceResult {
  sources: Sources;
  credit: Stretch;
}

const NOTHING_YET: Stretch = { steps: 0, pedometerCm: 0 };

export function leadingSource(sources: Sources): StepSourceId {
  return sources.counter?.isLeading ? 'device' : 'phone';
}

export function applySourceEvent(
  sources: Sources,
  event: SourceEvent
): SourceResult {
  switch (event.from) {
    case 'phone':
      return applyPhoneReading(sources, event);
    case 'counter':
      return applyCounterReading(sources, event);
    case 'counterLost':
      return fallBack(sources);
    case 'counterDropped':
      return {
        sources: { ...sources, counter: null },
        credit: fallBack(sources).credit,
      };
  }
}

function fallBack(sources: Sources): SourceResult {
  const { counter } = sources;
  if (!counter?.isLeading) return { sources, credit: NO_STRETCH };
  return {
    sources: { ...sources, counter: { ...counter, isLeading: false } },
    credit: counter.phoneSinceRise,
  };
}

/** The part of a phone stretch that the counter has not already counted. */
function afterRise(
  stretch: Stretch,
  from: number,
  to: number,
  { roseAt, unreported }: Counter
): Stretch {
  if (roseAt === null || from >= roseAt) return stretch;
  const possible = Math.floor((MAX_STEPS_PER_SECOND * (to - roseAt)) / SECOND);
  const excess = stretch.steps - unreported;
  const tolerance = SILENT_COUNTER_STEPS + DRIFT * unreported;
  const wasCounterLeftBehind = excess > tolerance;
  const wasPhoneLeftBehind = excess < -tolerance;
  const steps = wasCounterLeftBehind
    ? excess
    : Math.max(
        0,
        Math.min(wasPhoneLeftBehind ? stretch.steps : excess, possible)
      );
  return steps === stretch.steps ? stretch : { steps, pedometerCm: null };
}

function joined(first: Stretch, second: Stretch): Stretch {
  if (second.steps === 0) return first;
  return {
    steps: first.steps + second.steps,
    pedometerCm:
      first.pedometerCm === null || second.pedometerCm === null
        ? null
        : first.pedometerCm + second.pedometerCm,
  };
}

function applyPhoneReading(
  { phone, counter }: Sources,
  reading: StepReading
): SourceResult {
  const { gauge, stretch } = readPhoneGauge(phone, reading);
  if (!counter || !phone || gauge === phone) {
    return { sources: { phone: gauge, counter }, credit: stretch };
  }
  const uncounted = afterRise(stretch, phone.at, reading.at, counter);
  const phoneSinceRise = joined(counter.phoneSinceRise, uncounted);
  const hasCaughtUp = reading.at >= (counter.roseAt ?? 0);
  const unreported = hasCaughtUp
    ? 0
    : Math.max(0, counter.unreported - stretch.steps);
  const sources = {
    phone: gauge,
    counter: { ...counter, phoneSinceRise, unreported },
  };

  if (!counter.isLeading) return { sources, credit: uncounted };
  if (phoneSinceRise.steps > SILENT_COUNTER_STEPS) return fallBack(sources);
  return { sources, credit: NO_STRETCH };
}

function applyCounterReading(
  { phone, counter }: Sources,
  reading: StepReading
): SourceResult {
  const { gauge, stretch } = readCounterGauge(counter?.gauge ?? null, reading);
  if (counter && stretch.steps === 0) {
    // After a reset or a glitch, the count no longer holds what the phone covered.
    const startsOver =
      !counter.isLeading &&
      (gauge.count !== counter.gauge.count || gauge.run !== counter.gauge.run);
    const phoneSinceRise = startsOver ? NOTHING_YET : counter.phoneSinceRise;
    return {
      sources: { phone, counter: { ...counter, gauge, phoneSinceRise } },
      credit: NO_STRETCH,
    };
  }
  const beyondPhone = stretch.steps - (counter?.phoneSinceRise.steps ?? 0);
  const leading: Counter = {
    gauge,
    isLeading: true,
    roseAt: counter ? reading.at : null,
    phoneSinceRise: NOTHING_YET,
    unreported: Math.max(0, (counter?.unreported ?? 0) + beyondPhone),
  };
  const steps = counter?.isLeading ? stretch.steps : Math.max(0, beyondPhone);
  return {
    sources: { phone, counter: leading },
    credit: { steps, pedometerCm: null },
  };
}
