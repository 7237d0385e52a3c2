// The ways a cat gets about: walking, running, jumping and climbing.

import {
  body,
  head,
  leg,
  paw,
  tail,
  type Animation,
  type Depth,
  type LegPose,
  type Place,
  type Pose,
} from './pose';
import { CROUCH } from './resting';
import { raisedTail } from './standing';

/** A paw pushes back along the floor, then lifts and swings forward. */
const STRIDE: readonly Place[] = [
  [-3, 0],
  [-1, 0],
  [1, 0],
  [2, 0],
  [1, -1],
  [-2, -1],
];

function striding(depth: Depth, hipX: number, phase: number): LegPose {
  const [dx, dy] = STRIDE[phase % STRIDE.length] ?? [0, 0];
  return leg(depth, [hipX, 26], [hipX + dx, 30 + dy]);
}

function walking(phase: number): Pose {
  const dip = phase % 3 === 0 ? 1 : 0;
  return {
    head: head('side', 9, 17 + dip),
    body: body('standing', 16, 25 + dip),
    frontLeft: striding('near', 13, phase),
    frontRight: striding('far', 10, phase + 3),
    backLeft: striding('near', 24, phase + 3),
    backRight: striding('far', 22, phase),
    tail: raisedTail(16 + dip, phase > 1 && phase < 5 ? 1 : 0),
  };
}

/** `step` is 1 or -1 while one diagonal pair of paws is up, and 0 between. */
function approaching(step: number, sway: number): Pose {
  const bob = Math.abs(step);
  return {
    head: head('front', 15, 17 - bob),
    body: body('approaching', 15, 27 - bob),
    frontRight:
      step > 0
        ? paw('front', 12, 27, 'curled')
        : leg('near', [12, 25], [12, 30]),
    frontLeft:
      step < 0
        ? paw('front', 19, 27, 'curled')
        : leg('near', [18, 25], [18, 30]),
    backRight: leg('far', [10, 24], [10, step < 0 ? 28 : 29]),
    backLeft: leg('far', [20, 24], [20, step > 0 ? 28 : 29]),
    tail: tail('far', [23, 24], [26, 23], [29, 20], [29, 15], [28 + sway, 12]),
  };
}

function leaving(step: number, sway: number): Pose {
  const bob = Math.abs(step);
  return {
    head: head('back', 13, 17 - bob, { isBehind: true }),
    body: body('leaving', 17, 27 - bob),
    backLeft:
      step > 0 ? paw('front', 15, 28, 'palm') : leg('near', [14, 26], [14, 30]),
    backRight:
      step < 0 ? paw('front', 22, 28, 'palm') : leg('near', [21, 26], [21, 30]),
    frontLeft: leg('far', [10, 22], [9, step < 0 ? 26 : 28]),
    frontRight: leg('far', [17, 24], [17, step > 0 ? 27 : 29]),
    tail: tail(
      'front',
      [19, 21],
      [21, 18],
      [25 + sway, 15],
      [25 + sway, 11],
      [23 + 2 * sway, 8]
    ),
  };
}

/** `spread` is how far the paws reach from under the hips. */
function galloping(
  lift: number,
  spread: number,
  frontY: number,
  backY: number
): Pose {
  const hipY = 25 - lift;
  return {
    head: head('side', 9, 19 - lift),
    body: body('standing', 15, 26 - lift, spread < 0 ? 0 : -1),
    frontLeft: leg('near', [12, hipY], [12 - spread, frontY]),
    frontRight: leg('far', [10, hipY], [9 - spread, frontY - 1]),
    backLeft: leg('near', [23, hipY], [23 + spread, backY]),
    backRight: leg(
      'far',
      [21, hipY],
      [19 + Math.abs(spread), Math.min(30, backY + 1)]
    ),
    tail: tail('far', [25, 18 - lift], [27, 15 - lift], [27, 12], [29, 9]),
  };
}

export const LEAP: Pose = {
  head: head('side', 10, 14, { eyes: 'wide' }),
  body: body('leaping', 16, 25),
  frontLeft: leg('near', [12, 20], [6, 24]),
  frontRight: leg('far', [8, 19], [2, 22]),
  backLeft: leg('near', [23, 24], [27, 30]),
  backRight: leg('far', [20, 24], [22, 30]),
  tail: tail('far', [25, 19], [28, 16], [28, 13], [27, 10]),
};

export const LANDING: Pose = {
  head: head('side', 9, 21),
  body: body('bowing', 17, 26),
  frontLeft: leg('near', [13, 26], [11, 30]),
  frontRight: leg('far', [9, 26], [6, 30]),
  backLeft: leg('near', [24, 22], [26, 27]),
  backRight: leg('far', [21, 22], [22, 27]),
  tail: raisedTail(14, 2),
};

/** `reach` is 1 with the left paws high, -1 with the right, and 0 between. */
function clinging(reach: number, sway: number): Pose {
  const heave = Math.abs(reach);
  return {
    head: head('side', 18 - heave, 16, { tilt: -1 }),
    body: body('rearing', 19, 28 - heave, -1),
    frontLeft: leg('near', [16, 23], [8, 23 - reach], 'curled'),
    frontRight: leg('far', [13, 19], [7, 15 + 2 * reach], 'curled'),
    backLeft: leg('near', [18, 25], [13, 29 + reach]),
    backRight: leg('far', [15, 25], [10, 28 - reach]),
    tail: tail(
      'far',
      [23, 25],
      [24, 28],
      [26, 29],
      [28, 29],
      [29, 28],
      [29, 27 - sway]
    ),
  };
}

export const MOVING = {
  walk: { frameMs: 120, poses: STRIDE.map((_, phase) => walking(phase)) },
  walkToward: {
    frameMs: 170,
    poses: [
      approaching(1, 1),
      approaching(0, 1),
      approaching(-1, 0),
      approaching(0, 0),
    ],
  },
  walkAway: {
    frameMs: 170,
    poses: [leaving(1, 2), leaving(0, 2), leaving(-1, 1), leaving(0, 1)],
  },
  run: {
    frameMs: 85,
    poses: [
      galloping(3, 5, 26, 26),
      galloping(1, 3, 30, 27),
      galloping(0, -2, 30, 29),
      galloping(1, -3, 28, 30),
      galloping(2, 3, 27, 30),
    ],
  },
  jump: {
    frameMs: 120,
    playsOnce: true,
    poses: [CROUCH, LEAP, LEAP, galloping(4, 4, 26, 26), LANDING],
  },
  climb: {
    frameMs: 170,
    poses: [clinging(1, 1), clinging(0, 1), clinging(-1, 0), clinging(0, 0)],
  },
} satisfies Record<string, Animation>;
