// What a cat does on four feet without going anywhere.

import {
  body,
  head,
  leg,
  tail,
  type Animation,
  type Expression,
  type Pose,
  type TailPose,
} from './pose';

/** A contented question mark above the rump; `sway` uncurls its tip. */
export function raisedTail(rumpY: number, sway: number): TailPose {
  return tail(
    'far',
    [25, rumpY],
    [28, rumpY - 3],
    [28, rumpY - 7],
    [26 + sway, rumpY - 9],
    [25 + 2 * sway, rumpY - 9 - Math.sign(sway)]
  );
}

const HIND_LEGS = {
  backLeft: leg('near', [24, 24], [25, 30]),
  backRight: leg('far', [21, 24], [21, 30]),
};

function feeding(noseY: number, sway: number, expression: Expression): Pose {
  return {
    head: head('side', 9, noseY, expression),
    body: body('bowing', 18, 28),
    frontLeft: leg('near', [15, 26], [15, 30]),
    frontRight: leg('far', [11, 26], [10, 30]),
    ...HIND_LEGS,
    tail: raisedTail(16, sway),
  };
}

function stretching(reach: number, expression: Expression): Pose {
  return {
    head: head('side', 10, 21 + Math.min(1, reach), expression),
    body: body('bowing', 18, 28, reach + 1),
    frontLeft: leg('near', [16, 28], [11 - reach, 30], 'flat'),
    frontRight: leg('near', [10, 28], [5 - reach, 30], 'flat'),
    ...HIND_LEGS,
    tail: raisedTail(15 - reach, 0),
  };
}

function bunting(
  noseX: number,
  noseY: number,
  sway: number,
  expression: Expression
): Pose {
  return {
    head: head('side', noseX, noseY, { eyes: 'happy', ...expression }),
    body: body('standing', 16, 25),
    frontLeft: leg('near', [13, 25], [14, 30]),
    frontRight: leg('far', [10, 25], [10, 30]),
    ...HIND_LEGS,
    tail: raisedTail(16, sway),
  };
}

const BITE = feeding(24, 0, { eyes: 'shut', mouth: 'open' });
const CHEW = feeding(22, 1, { eyes: 'happy' });
const LAP = feeding(24, 0, { eyes: 'shut', mouth: 'lick' });
const SIP = feeding(23, 0, { eyes: 'shut' });
const EASING = stretching(1, { eyes: 'shut' });
const FULL_STRETCH = stretching(2, {
  eyes: 'squeezed',
  mouth: 'wide',
  ears: 'flat',
});

export const STANDING = {
  eat: {
    frameMs: 200,
    poses: [
      BITE,
      SIP,
      BITE,
      CHEW,
      feeding(22, 2, { eyes: 'happy', mouth: 'open' }),
      CHEW,
    ],
  },
  drink: {
    frameMs: 150,
    poses: [
      LAP,
      SIP,
      LAP,
      SIP,
      LAP,
      feeding(23, 1, { mouth: 'lick' }),
      feeding(23, 1, {}),
    ],
  },
  stretch: {
    frameMs: 240,
    poses: [
      stretching(0, {}),
      EASING,
      FULL_STRETCH,
      FULL_STRETCH,
      FULL_STRETCH,
      EASING,
      stretching(0, { eyes: 'happy' }),
    ],
  },
  rub: {
    frameMs: 220,
    poses: [
      bunting(12, 18, 0, { eyes: 'shut' }),
      bunting(10, 20, 1, { tilt: 1, eyes: 'shut' }),
      bunting(9, 18, 2, { tilt: 1, ears: 'flat' }),
      bunting(9, 16, 1, { tilt: -1 }),
      bunting(11, 17, 0, {}),
    ],
  },
} satisfies Record<string, Animation>;
