// When the drawing order next changes. Between those instants a screen can
// leave every depth as it is, however much is moving.

import { CAT_SIZE } from '../../cats/look';
import { itemDepth } from '../depth';
import type { PlacedItem } from '../furniture/types';
import { footprint } from '../layout';
import { positionAt, type Motion } from './motion';

interface Layer {
  depth: number;
  /** Depths a millisecond. */
  speed: number;
  /** How far its base reaches to each side, on its whole course. */
  left: number;
  right: number;
}

function layerAt(motion: Motion, at: number): Layer {
  const { startAt, endAt, from, to, arc, fromDepth, toDepth } = motion;
  return {
    depth: positionAt(motion, at).depth,
    speed:
      at < endAt && arc === 0 ? (toDepth - fromDepth) / (endAt - startAt) : 0,
    left: Math.min(from.x, to.x),
    right: Math.max(from.x, to.x),
  };
}

function layersOf(item: PlacedItem): Layer[] {
  const { left, right } = footprint(item);
  const { back, front } = itemDepth(item);
  return [back, front].map(depth => ({ depth, speed: 0, left, right }));
}

/** Until `own` is one depth beyond `other`; Infinity if nobody would see it happen. */
function msToPass(own: Layer, other: Layer): number {
  const closing = own.speed - other.speed;
  const gap = other.depth - own.depth;
  const apart = Math.max(own.left - other.right, other.left - own.right);
  return closing === 0 || gap * closing < 0 || apart >= CAT_SIZE
    ? Infinity
    : Math.ceil((gap + Math.sign(closing)) / closing);
}

/** Infinity if nothing will pass anything, or land, on its present course. */
export function nextRestackAt(
  motions: readonly Motion[],
  items: readonly PlacedItem[],
  at: number
): number {
  const layers = [
    ...motions.map(motion => layerAt(motion, at)),
    ...items.flatMap(layersOf),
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
