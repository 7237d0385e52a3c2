// Shapes over time, for loudness, pitch and tone.

const { exp } = Math;

export type Point = readonly [at: number, value: number];

/** Rises from 0 to 1 with no corner, which would be heard as a click. */
export function ease(progress: number): number {
  if (progress <= 0) return 0;
  return progress >= 1 ? 1 : progress * progress * (3 - 2 * progress);
}

/** A quick rise, then a fall to about a third every `decay` seconds. */
export function strike(time: number, attack: number, decay: number): number {
  return time <= 0 ? 0 : ease(time / attack) * exp(-time / decay);
}

/** Rises, holds at 1, and is back at 0 by `length`. */
export function hold(
  time: number,
  length: number,
  attack: number,
  release: number
): number {
  return ease(time / attack) * ease((length - time) / release);
}

/** Glides through the points, and stays level outside them. */
export function curve(points: readonly Point[]): (at: number) => number {
  return at => {
    let from: Point | undefined;
    for (const to of points) {
      if (at < to[0]) {
        if (!from) return to[1];
        const progress = ease((at - from[0]) / (to[0] - from[0]));
        return from[1] + (to[1] - from[1]) * progress;
      }
      from = to;
    }
    return from?.[1] ?? 0;
  };
}
