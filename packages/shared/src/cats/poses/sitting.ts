// What a cat does while it sits.

import {
  body,
  head,
  leg,
  paw,
  tail,
  type Animation,
  type Expression,
  type HeadPose,
  type Place,
  type Pose,
} from './pose';

const TAIL_IN = tail(
  'far',
  [25, 29],
  [27, 28],
  [29, 26],
  [29, 23],
  [28, 22],
  [28, 21]
);
const TAIL_UP = tail(
  'far',
  [25, 29],
  [27, 28],
  [28, 26],
  [28, 23],
  [29, 22],
  [29, 20]
);

const SIT: Pose = {
  head: head('front', 15, 16),
  body: body('sitting', 15, 30),
  frontRight: leg('near', [12, 26], [12, 30]),
  frontLeft: leg('near', [18, 26], [18, 30]),
  backRight: paw('near', 8, 30),
  backLeft: paw('near', 23, 30),
  tail: TAIL_IN,
};

function sitting(
  expression: Expression,
  noseY = 16,
  changes: Partial<Pose> = {}
): Pose {
  return { ...SIT, head: head('front', 15, noseY, expression), ...changes };
}

const SWISH = sitting({}, 16, { tail: TAIL_UP });
const GAPE = sitting({ eyes: 'squeezed', mouth: 'wide', ears: 'flat' }, 15, {
  tail: TAIL_UP,
});
const CALL = sitting({ eyes: 'happy', mouth: 'wide' }, 15, { tail: TAIL_UP });

function washing(expression: Expression, noseY: number, toe: Place): Pose {
  return sitting({ eyes: 'shut', ...expression }, noseY, {
    frontRight: leg('front', [9, 25], toe, toe[1] > 21 ? 'palm' : 'curled'),
  });
}

const LICK = washing({ mouth: 'lick', tilt: 1 }, 17, [11, 24]);
const SWALLOW = washing({ eyes: 'happy' }, 16, [10, 23]);

function lookingOut(gaze: HeadPose, ...line: Place[]): Pose {
  return {
    head: gaze,
    body: body('sittingAway', 15, 30),
    backLeft: paw('far', 7, 30),
    backRight: paw('far', 24, 30),
    tail: tail('front', [15, 28], ...line),
  };
}

const GAZE = head('back', 15, 16);
const SWISH_RIGHT = lookingOut(GAZE, [18, 29], [24, 29], [27, 26], [27, 24]);
const SWISH_LEFT = lookingOut(
  { ...GAZE, tilt: 1 },
  [12, 29],
  [6, 29],
  [3, 26],
  [3, 24]
);

function inBox(noseY: number, pawY: number, expression: Expression = {}): Pose {
  return {
    head: head('front', 15, noseY, expression),
    body: body('huddled', 15, 30, noseY < 20 ? 2 : 0),
    frontRight: paw('front', 9, pawY, 'curled'),
    frontLeft: paw('front', 22, pawY, 'curled'),
  };
}

const OVER_RIM = inBox(15, 21);
const EYES_OVER_RIM = inBox(20, 28);

export const SITTING = {
  sit: {
    frameMs: 280,
    poses: [SIT, SIT, SIT, SWISH, SWISH, SIT, sitting({ eyes: 'shut' }), SIT],
  },
  yawn: {
    frameMs: 220,
    poses: [
      SIT,
      sitting({ eyes: 'shut', mouth: 'open' }),
      GAPE,
      GAPE,
      GAPE,
      sitting({ eyes: 'shut', mouth: 'lick' }, 17),
      sitting({ eyes: 'shut' }),
    ],
  },
  meow: {
    frameMs: 180,
    poses: [
      SIT,
      sitting({ mouth: 'open' }),
      CALL,
      CALL,
      sitting({ mouth: 'open' }, 16, { tail: TAIL_UP }),
      SIT,
    ],
  },
  groom: {
    frameMs: 210,
    poses: [
      SWALLOW,
      LICK,
      SWALLOW,
      LICK,
      washing({ tilt: 1 }, 17, [8, 21]),
      washing({ tilt: 1, eyes: 'happy', ears: 'flat' }, 17, [6, 17]),
      washing({ tilt: 1, eyes: 'happy' }, 17, [8, 20]),
    ],
  },
  knead: {
    frameMs: 240,
    poses: [
      sitting({ eyes: 'happy' }, 16, {
        frontRight: paw('front', 11, 26, 'palm'),
      }),
      sitting({ eyes: 'happy' }, 17),
      sitting({ eyes: 'happy' }, 16, {
        frontLeft: paw('front', 20, 26, 'palm'),
        tail: TAIL_UP,
      }),
      sitting({ eyes: 'happy' }, 17, { tail: TAIL_UP }),
    ],
  },
  petted: {
    frameMs: 260,
    poses: [
      sitting({ eyes: 'happy', ears: 'flat' }, 17),
      sitting({ eyes: 'happy', tilt: 1 }, 16, { tail: TAIL_UP }),
      sitting({ eyes: 'shut', ears: 'flat' }, 17),
      sitting({ eyes: 'happy', mouth: 'open', tilt: -1 }, 16, {
        tail: TAIL_UP,
      }),
    ],
  },
  watchWindow: {
    frameMs: 240,
    poses: [
      SWISH_RIGHT,
      SWISH_RIGHT,
      lookingOut(GAZE, [17, 29], [20, 28], [22, 25], [22, 23], [24, 21]),
      lookingOut(GAZE, [13, 29], [10, 28], [8, 25], [8, 23], [10, 21]),
      SWISH_LEFT,
      SWISH_LEFT,
      lookingOut(GAZE, [13, 29], [10, 28], [8, 25], [8, 23], [6, 21]),
      lookingOut(
        { ...GAZE, ears: 'twitch' },
        [17, 29],
        [20, 28],
        [22, 25],
        [22, 23],
        [20, 21]
      ),
    ],
  },
  peek: {
    frameMs: 360,
    poses: [
      OVER_RIM,
      inBox(15, 21, { eyes: 'shut' }),
      OVER_RIM,
      inBox(15, 21, { tilt: 1 }),
      EYES_OVER_RIM,
      inBox(25, 30),
      inBox(24, 30, { ears: 'twitch' }),
      EYES_OVER_RIM,
    ],
  },
} satisfies Record<string, Animation>;
