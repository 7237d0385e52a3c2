// How a drawing, which has no parts to pose, acts out each animation.

import type { AnimationId } from '../animationIds';

export interface Motion {
  /** The share of its height that the drawing keeps. */
  height: number;
  /** Pixels that its top leans towards the side it faces. */
  lean: number;
  /** Pixels off the ground. */
  hop: number;
  /** A breath out takes one more row, however small the drawing is. */
  exhales?: true;
  /** The share of it that shows over a box's rim, in place of standing. */
  overRim?: number;
}

function move(height: number, lean = 0, hop = 0): Motion {
  return { height, lean, hop };
}

function peeking(overRim: number, lean = 0): Motion {
  return { ...move(1, lean), overRim };
}

function breathing(height: number, lean = 0): Motion[] {
  const full = move(height, lean);
  const empty: Motion = { ...full, exhales: true };
  return [full, full, empty, empty];
}

const STILL = move(1);

export const MOTIONS: Readonly<Record<AnimationId, readonly Motion[]>> = {
  walk: [move(0.92), move(1, 1, 1), move(1, 0, 3), move(1, -1, 1)],
  walkToward: [move(0.92), move(1, 1, 2), move(0.96), move(1, -1, 2)],
  walkAway: [move(0.96), move(1, -1, 1), move(0.92), move(1, 1, 1)],
  run: [move(0.84, 1), move(0.96, 3, 2), move(1, 2, 4), move(0.92, 0, 1)],
  sit: [STILL, STILL, ...breathing(1)],
  loaf: breathing(0.84),
  sleep: breathing(0.76, 1),
  curl: breathing(0.72, -1),
  sprawl: [move(0.68, -3), move(0.72, -1), move(0.68, 2), move(0.72)],
  stretch: [
    move(0.92, 1),
    move(0.8, 3),
    move(0.68, 4),
    move(0.64, 4),
    move(0.84, 2),
    move(1, -1),
  ],
  yawn: [
    STILL,
    move(1, -1),
    move(1, -2),
    move(0.96, -2),
    move(0.88),
    move(0.96),
  ],
  groom: [move(0.96, 1), move(0.88, 2), move(0.92, 1), move(0.88, -1)],
  knead: [move(0.92, 1), move(0.96), move(0.92, -1), STILL],
  eat: [move(0.88, 2), move(0.76, 4), move(0.8, 3), move(0.76, 3)],
  drink: [move(0.8, 3), move(0.76, 4), move(0.8, 4), move(0.84, 3)],
  jump: [move(0.84), move(0.72), move(1, 2, 2), move(1, 0, 3), move(0.8, -1)],
  climb: [move(1, 2, 1), move(0.88, 1, 3), move(1, 1, 3), move(0.92, 2, 1)],
  peek: [
    peeking(0.15),
    peeking(0.4),
    peeking(0.62),
    peeking(0.62, 1),
    peeking(0.62, -1),
    peeking(0.3),
  ],
  scratch: [move(1, 3), move(0.92, 2), move(1, 4), move(0.88, 2)],
  push: [STILL, move(0.96, -1), move(0.96, 2), move(0.92, 4), move(1, 1)],
  pounce: [
    move(0.76, -1),
    move(0.76, 1),
    move(0.72, -2),
    move(1, 3, 4),
    move(0.84, 2),
  ],
  playFight: [move(1, -2), move(1, 3, 2), move(0.88, 4), move(0.96, 0, 1)],
  petted: [move(0.96, -1), move(0.88, -2), move(0.96, 1), move(0.88, 2)],
  watchWindow: [...breathing(1, 1), ...breathing(1, -1)],
  meow: [move(0.92), move(1, -1, 1), move(1, -2, 1), STILL],
  crouch: breathing(0.76, -2),
  rub: [move(0.96, 1), move(0.92, 3), move(1, 4), move(1, 2)],
};
