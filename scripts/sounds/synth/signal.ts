// Mono audio, and the ways to make and combine it.

/** Samples a second, for everything but the duller tapes. */
export const RATE = 22_050;

export const TAU = 2 * Math.PI;

export interface Signal {
  readonly rate: number;
  /** Full scale is -1 to 1. */
  readonly samples: Float64Array;
}

/** Called once for each sample, in order, so it may keep state. */
export type Source = (time: number) => number;

export function silence(seconds: number, rate = RATE): Signal {
  return { rate, samples: new Float64Array(Math.round(seconds * rate)) };
}

export function secondsOf({ samples, rate }: Signal): number {
  return samples.length / rate;
}

export function transform(
  { samples, rate }: Signal,
  change: (sample: number, time: number) => number
): Signal {
  const changed = new Float64Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    changed[index] = change(samples[index] ?? 0, index / rate);
  }
  return { rate, samples: changed };
}

export function record(seconds: number, source: Source, rate = RATE): Signal {
  return transform(silence(seconds, rate), (_, time) => source(time));
}

/** Adds `part` to `track` in place, dropping what runs past the end. */
export function mixInto(track: Signal, part: Signal, at = 0, gain = 1): void {
  const target = track.samples.subarray(Math.round(at * track.rate));
  const length = Math.min(target.length, part.samples.length);
  for (let index = 0; index < length; index++) {
    target[index] = (target[index] ?? 0) + gain * (part.samples[index] ?? 0);
  }
}
