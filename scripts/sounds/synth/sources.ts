// The raw material: an oscillator, and seeded noise both fast and slow.

import type { Random } from '@pawchime/shared/random/random';
import { ease } from './envelopes';
import { RATE, TAU, type Source } from './signal';

const { floor } = Math;

/** Gives the next phase in radians, so the pitch may glide without a jump. */
export function oscillator(rate = RATE): (hertz: number) => number {
  let phase = 0;
  return hertz => (phase = (phase + (TAU * hertz) / rate) % TAU);
}

export function between(random: Random, low: number, high: number): number {
  return low + (high - low) * random();
}

/** A 32-bit xorshift: the tapes need millions of draws, and only cheap ones. */
export function whiteNoise(random: Random): () => number {
  const register = Int32Array.of((random() * 2 ** 32) | 1);
  return () => {
    let bits = register[0] ?? 1;
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    register[0] = bits;
    return bits / 2 ** 31;
  };
}

/** Drifts between -1 and 1, and repeats exactly after `seconds`. */
export function wander(
  random: Random,
  turnsPerSecond: number,
  seconds: number
): Source {
  const count = Math.max(2, Math.round(turnsPerSecond * seconds));
  const turns = Array.from({ length: count }, () => between(random, -1, 1));
  return time => {
    const position = (time / seconds) * count;
    const index = floor(position);
    const from = turns[index % count] ?? 0;
    const to = turns[(index + 1) % count] ?? 0;
    return from + (to - from) * ease(position - index);
  };
}
