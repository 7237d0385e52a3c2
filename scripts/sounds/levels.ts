// Measures a signal's level, and sets it.

import { highPass, highShelf, inSeries } from './synth/filters';
import { transform, type Signal } from './synth/signal';

const { abs } = Math;

export function meanOf(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index] ?? 0;
  return sum / values.length;
}

/** In decibels below full scale. */
export function peakOf({ samples }: Signal): number {
  let peak = 0;
  for (const sample of samples) if (abs(sample) > peak) peak = abs(sample);
  return 20 * Math.log10(peak);
}

/** The mean square of each whole window, in order. */
export function windowPowers(signal: Signal, seconds: number): number[] {
  const size = Math.round(seconds * signal.rate);
  const squares = transform(signal, sample => sample * sample).samples;
  return Array.from({ length: Math.floor(squares.length / size) }, (_, index) =>
    meanOf(squares.subarray(index * size, (index + 1) * size))
  );
}

/**
 * Close to LUFS: weighted for the ear, with pauses left out. Its windows last
 * 100 ms rather than 400, so that a tick can be measured too.
 */
export function loudnessOf(signal: Signal): number {
  const ear = inSeries(
    highShelf(1682, 1.585, signal.rate),
    highPass(38, signal.rate, 0.5)
  );
  const powers = windowPowers(transform(signal, ear), 0.1);
  const gate = meanOf(powers) / 10;
  return 10 * Math.log10(meanOf(powers.filter(power => power > gate))) - 0.691;
}

export function atLoudness(signal: Signal, loudness: number): Signal {
  const gain = 10 ** ((loudness - loudnessOf(signal)) / 20);
  return transform(signal, sample => sample * gain);
}
