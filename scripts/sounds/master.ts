// How loud each kind of sound is, and the last step for those that play once.

import { atLoudness } from './levels';
import { hold } from './synth/envelopes';
import { highPass } from './synth/filters';
import { secondsOf, transform, type Signal } from './synth/signal';

export const LOUDNESS = {
  alarm: -12.5,
  notice: -15,
  meow: -18,
  reward: -19,
  quiet: -25,
  music: -22,
  tapeLayer: -28,
} as const;

/** No file, and no pair of tape layers, may peak above this. */
export const PEAK_CEILING = -1;

/** Removes any offset, starts and ends on silence, and sets the loudness. */
export function master(signal: Signal, loudness: number): Signal {
  const seconds = secondsOf(signal);
  const centre = highPass(30, signal.rate);
  const faded = transform(
    signal,
    (sample, time) => centre(sample) * hold(time, seconds, 0.001, 0.08)
  );
  return atLoudness(faded, loudness);
}
