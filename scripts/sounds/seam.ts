// Measures the place where a loop's end meets its start.

import { meanOf, windowPowers } from './levels';
import type { Signal } from './synth/signal';

const { abs } = Math;

/** Divides a second exactly at every sample rate in use. */
const WINDOW_SECONDS = 0.04;

/** The change from the last value to the first, over the mean change. */
function changeRoundTheEnd(values: Float64Array): number {
  const changes = values
    .subarray(1)
    .map((value, index) => abs(value - (values[index] ?? 0)));
  return abs((values[0] ?? 0) - (values.at(-1) ?? 0)) / meanOf(changes);
}

/**
 * The jump in sample value and in short-time level across the seam, each as
 * a multiple of its mean elsewhere in the loop.
 */
export function seamOf(loop: Signal): { step: number; level: number } {
  const levels = Float64Array.from(
    windowPowers(loop, WINDOW_SECONDS),
    Math.log10
  );
  return {
    step: changeRoundTheEnd(loop.samples),
    level: changeRoundTheEnd(levels),
  };
}
