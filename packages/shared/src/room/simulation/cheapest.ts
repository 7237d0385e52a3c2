// Picks the best of several candidates.

/** The first with the lowest cost. A cost of Infinity rules one out. */
export function cheapest<T>(
  candidates: readonly T[],
  costOf: (candidate: T) => number
): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const candidate of candidates) {
    const cost = costOf(candidate);
    if (cost < lowest) {
      best = candidate;
      lowest = cost;
    }
  }
  return best;
}
