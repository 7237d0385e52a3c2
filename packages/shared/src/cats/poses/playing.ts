// Mischief: scratching, pushing things, pouncing and play-fighting.

import { LANDING, LEAP } from './moving';
import {
  body,
  head,
  leg,
  paw,
  tail,
  type Animation,
  type Expression,
  type LegPose,
  type Place,
  type Pose,
} from './pose';
import { raisedTail } from './standing';

function rearing(
  noseX: number,
  noseY: number,
  sway: number,
  expression: Expression
): Pose {
  return {
    head: head('side', noseX, noseY, expression),
    body: body('rearing', 16, 28),
    backLeft: leg('near', [19, 27], [18, 30], 'flat'),
    backRight: leg('far', [14, 27], [12, 30], 'flat'),
    tail: tail('far', [23, 26], [25, 26], [28, 23], [28, 20], [28 + sway, 17]),
  };
}

function scratching(leftY: number, rightY: number, noseY: number): Pose {
  return {
    ...rearing(15, noseY, leftY < rightY ? 1 : 0, { eyes: 'happy' }),
    frontLeft: leg('front', [13, 23], [5, leftY], 'curled'),
    frontRight: leg('far', [11, 20], [4, rightY], 'curled'),
  };
}

function sparring(
  noseX: number,
  left: Place,
  right: Place,
  expression: Expression
): Pose {
  return {
    ...rearing(noseX, 16, noseX < 15 ? 1 : 0, expression),
    frontLeft: leg('front', [14, 23], left, 'palm'),
    frontRight: leg('far', [11, 21], right, 'palm'),
  };
}

function pushing(
  frontRight: LegPose,
  noseX: number,
  expression: Expression = {}
): Pose {
  return {
    head: head('side', noseX, 16, expression),
    body: body('sittingSideways', 17, 30),
    frontRight,
    frontLeft: leg('near', [14, 26], [14, 30]),
    backLeft: paw('near', 19, 30),
    tail: tail(
      'far',
      [25, 29],
      [26, 29],
      [29, 26],
      [29, 23],
      [noseX < 13 ? 29 : 27, 20]
    ),
  };
}

function stalking(wiggle: number): Pose {
  return {
    head: head('side', 9, 24, { eyes: 'wide' }),
    body: body('bowing', 17 + wiggle, 29, wiggle),
    frontRight: paw('front', 5, 30),
    frontLeft: paw('front', 13, 30),
    backLeft: leg('near', [24 + wiggle, 26], [25, 30]),
    backRight: leg('far', [21 + wiggle, 26], [21, 30]),
    tail: raisedTail(17 - wiggle, 2 * wiggle),
  };
}

const RUMP_LOW = stalking(0);
const RUMP_HIGH = stalking(1);
const PAW_POISED = pushing(leg('near', [11, 23], [7, 25], 'curled'), 13);
const INNOCENT = pushing(leg('far', [10, 25], [10, 30]), 13);

export const PLAYING = {
  scratch: {
    frameMs: 140,
    poses: [
      scratching(25, 16, 15),
      scratching(23, 18, 16),
      scratching(19, 24, 15),
      scratching(22, 17, 16),
    ],
  },
  push: {
    frameMs: 220,
    poses: [
      INNOCENT,
      PAW_POISED,
      pushing(leg('near', [11, 24], [5, 28], 'curled'), 12, { tilt: 1 }),
      PAW_POISED,
      pushing(leg('near', [11, 24], [3, 28], 'curled'), 11, {
        tilt: 1,
        eyes: 'wide',
      }),
      pushing(leg('near', [11, 23], [4, 25], 'palm'), 12, { eyes: 'happy' }),
    ],
  },
  pounce: {
    frameMs: 150,
    poses: [
      RUMP_LOW,
      RUMP_HIGH,
      RUMP_LOW,
      RUMP_HIGH,
      LEAP,
      LEAP,
      LANDING,
      { ...RUMP_LOW, head: head('side', 9, 24, { eyes: 'happy' }) },
    ],
  },
  playFight: {
    frameMs: 130,
    poses: [
      sparring(16, [10, 25], [6, 21], { eyes: 'wide' }),
      sparring(16, [11, 25], [5, 16], { eyes: 'wide', ears: 'flat', tilt: -1 }),
      sparring(14, [11, 26], [3, 22], {
        eyes: 'squeezed',
        mouth: 'open',
        ears: 'flat',
      }),
      sparring(16, [7, 20], [7, 26], { eyes: 'wide', mouth: 'open' }),
      sparring(13, [3, 24], [8, 27], {
        eyes: 'squeezed',
        mouth: 'open',
        ears: 'flat',
        tilt: 1,
      }),
      sparring(15, [8, 26], [6, 22], { eyes: 'happy' }),
    ],
  },
} satisfies Record<string, Animation>;
