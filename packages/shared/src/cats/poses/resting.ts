// What a cat does while it lies on the floor.

import {
  body,
  head,
  leg,
  paw,
  tail,
  type Animation,
  type Expression,
  type Pose,
} from './pose';

function loafing(expression: Expression, swell: number, tipY = 29): Pose {
  return {
    head: head('front', 12, 22, expression),
    body: body('lying', 17, 30, swell),
    frontRight: paw('front', 8, 30),
    frontLeft: paw('front', 14, 30),
    tail: tail('front', [28, 26], [28, 28], [27, 29], [22, 29], [20, tipY]),
  };
}

function sleeping(swell: number, expression: Expression = {}): Pose {
  return {
    head: head('front', 12, 24, { eyes: 'shut', tilt: 1, ...expression }),
    body: body('lying', 17, 30, swell - 1),
    frontRight: paw('front', 5, 30),
    frontLeft: paw('front', 18, 30),
    tail: tail('near', [28, 25], [29, 26], [29, 28], [28, 29], [23, 29]),
  };
}

function curledUp(swell: number, expression: Expression = {}): Pose {
  return {
    head: head('side', 10, 24, { eyes: 'shut', ...expression }),
    body: body('curled', 19, 29, swell - 1),
    frontLeft: paw('front', 7, 30),
    tail: tail('front', [28, 25], [28, 27], [25, 29], [14, 29]),
  };
}

function sprawling(
  wave: number,
  kick: number,
  expression: Expression = {}
): Pose {
  return {
    head: head('front', 12, 15, { eyes: 'happy', tilt: 1, ...expression }),
    body: body('bellyUp', 16, 29),
    frontLeft: leg('far', [22, 20], [26, 16 - wave], 'palm'),
    frontRight: leg('near', [8, 22], [4, 25 + wave], 'palm'),
    backLeft: paw('front', 27, 25 - kick, 'sole'),
    backRight: paw('front', 13 - kick, 30, 'sole'),
    tail: tail('far', [22, 28], [24, 29], [28, 29], [29, 29 - wave]),
  };
}

function crouching(noseX: number, tipX: number, expression: Expression): Pose {
  return {
    head: head('side', noseX, 23, expression),
    body: body('lying', 14, 29, -1),
    frontRight: paw('front', 6, 30),
    frontLeft: paw('front', 13, 30),
    backLeft: paw('near', 22, 30),
    tail: tail('far', [26, 28], [27, 28], [29, 26], [29, 23], [tipX, 20]),
  };
}

export const CROUCH = crouching(10, 28, { eyes: 'wide' });

const WARY = crouching(10, 29, { eyes: 'wide', ears: 'flat' });
const SHRINKING = crouching(11, 28, { eyes: 'wide', ears: 'flat' });
const LOAF_OUT = loafing({ eyes: 'happy' }, 0);
const LOAF_IN = loafing({ eyes: 'happy' }, 1);
const LOAF_AWAKE = loafing({}, 0, 27);

/** Two slow breaths, with a dreaming twitch of the ear in the second. */
function slumber(
  pose: (swell: number, expression?: Expression) => Pose
): Animation {
  const [out, full] = [pose(0), pose(1)];
  return {
    frameMs: 480,
    poses: [out, out, full, full, out, out, full, pose(1, { ears: 'twitch' })],
  };
}

export const RESTING = {
  loaf: {
    frameMs: 420,
    poses: [
      LOAF_OUT,
      LOAF_OUT,
      LOAF_IN,
      LOAF_IN,
      LOAF_AWAKE,
      LOAF_AWAKE,
      loafing({}, 1),
      LOAF_IN,
    ],
  },
  sleep: slumber(sleeping),
  curl: slumber(curledUp),
  sprawl: {
    frameMs: 380,
    poses: [
      sprawling(0, 0),
      sprawling(1, 0),
      sprawling(1, 1, { mouth: 'open' }),
      sprawling(0, 1),
    ],
  },
  crouch: {
    frameMs: 240,
    poses: [
      WARY,
      WARY,
      SHRINKING,
      SHRINKING,
      crouching(11, 29, { eyes: 'wide', ears: 'twitch' }),
      WARY,
    ],
  },
} satisfies Record<string, Animation>;
