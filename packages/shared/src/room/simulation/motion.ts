// A timed move in a straight line or an arc, and where it is at any instant.

import type { Point } from '../../pixels/image';

export interface Motion {
  startAt: number;
  endAt: number;
  /** The middle of the feet, in room pixels. At rest it is the same object as `to`. */
  from: Point;
  to: Point;
  /** Pixels above the straight line at half way; 0 unless it is a jump. */
  arc: number;
  fromDepth: number;
  toDepth: number;
}

export interface Position {
  point: Point;
  depth: number;
}

export function positionAt(motion: Motion, at: number): Position {
  const { startAt, endAt, from, to, arc, fromDepth, toDepth } = motion;
  const done =
    at >= endAt ? 1 : Math.max(0, (at - startAt) / (endAt - startAt));
  // A jump changes depth at its top, where it is clear of what it lands in.
  const depthDone = arc > 0 ? Math.round(done) : done;
  return {
    point: {
      x: from.x + (to.x - from.x) * done,
      y: from.y + (to.y - from.y) * done - 4 * arc * done * (1 - done),
    },
    depth: Math.round(fromDepth + (toDepth - fromDepth) * depthDone),
  };
}

export function motionBetween(
  from: Position,
  to: Position,
  startAt: number,
  ms: number,
  arc = 0
): Motion {
  return {
    startAt,
    endAt: startAt + ms,
    from: from.point,
    to: to.point,
    arc,
    fromDepth: from.depth,
    toDepth: to.depth,
  };
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}
