// When the drawing order next changes. Between those instants a screen can
// leave every depth as it is, however much is moving.

import { positionAt, type Motion } from './motion';

interface Layer {
  depth: number;
  /** Depths a millisecond. */
  speed: number;
}

function layerAt(motion: Motion, at: number): Layer {
  const { startAt, endAt, arc, fromDepth, toDepth } = motion;
  return {
    depth: positionAt(motion, at).depth,
    speed:
      at < endAt && arc === 0 ? (toDepth - fromDepth) / (endAt - startAt) : 0,
  };
}

/** Until `own` is one depth beyond `other`; Infinity if they are not closing. */
function msToPass(own: Layer, other: Layer): number {
  const closing = own.speed - other.speed;
  const gap = other.depth - own.depth;
  return closing === 0 || gap * closing < 0
    ? Infinity
    : Math.ceil((gap + Math.sign(closing)) / closing);
}

/** Infinity if nothing will pass anything, or land, on its present course. */
export function nextRestackAt(
  motions: readonly Motion[],
  fixedDepths: readonly number[],
  at: number
): number {
  const layers = [
    ...motions.map(motion => layerAt(motion, at)),
    ...fixedDepths.map(depth => ({ depth, speed: 0 })),
  ];
  let soonest = Infinity;
  for (const motion of motions) {
    const { startAt, endAt, arc, fromDepth, toDepth } = motion;
    if (endAt <= at || fromDepth === toDepth) continue;
    const own = layerAt(motion, at);
    const topAt = Math.ceil((startAt + endAt) / 2);
    soonest = Math.min(
      soonest,
      arc > 0 && topAt > at ? topAt : endAt,
      ...layers.map(other => at + msToPass(own, other))
    );
  }
  return soonest;
}
