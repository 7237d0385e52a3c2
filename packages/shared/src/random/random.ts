// Seeded randomness: the same seed always gives the same draws.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

const GOLDEN_RATIO_32 = 0x9e3779b1;

/** Each `stream` of a seed is independent, such as one for every roll. */
export function createRandom(seed: number, stream = 0): Random {
  const generator = xoroshiro128plus(
    (seed + Math.imul(stream, GOLDEN_RATIO_32)) | 0
  );
  // Without a jump, neighbouring seeds give neighbouring first draws.
  generator.jump();
  return () => uniformFloat64(generator);
}

export function pick<T>(random: Random, items: readonly T[]): T | undefined {
  return items[Math.floor(random() * items.length)];
}

/** Undefined when no item has any weight. */
export function pickWeighted<T>(
  random: Random,
  items: readonly T[],
  weightOf: (item: T) => number
): T | undefined {
  const weights = items.map(weightOf);
  let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return items.find((_, index) => (left -= weights[index] ?? 0) < 0);
}
