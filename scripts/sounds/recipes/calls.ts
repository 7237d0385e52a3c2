// What the cats say: the pitch and mouth movement of each call.

import type { Call } from '../synth/meow';

const MIAOW: Call['mouth'] = [
  [0.06, 'm'],
  [0.2, 'i'],
  [0.42, 'a'],
  [0.52, 'a'],
  [0.76, 'o'],
  [0.95, 'w'],
];
const MEW: Call['mouth'] = [
  [0.03, 'm'],
  [0.22, 'i'],
  [0.4, 'i'],
  [0.66, 'a'],
  [1, 'w'],
];

export const CALLS = {
  plain: {
    seconds: 0.8,
    pitch: [
      [0, 480],
      [0.3, 740],
      [0.55, 700],
      [1, 450],
    ],
    mouth: MIAOW,
    seed: 1,
  },
  high: {
    seconds: 0.55,
    pitch: [
      [0, 760],
      [0.38, 1080],
      [1, 740],
    ],
    mouth: MIAOW,
    seed: 2,
  },
  low: {
    seconds: 1.05,
    pitch: [
      [0, 320],
      [0.32, 480],
      [0.6, 440],
      [1, 290],
    ],
    mouth: MIAOW,
    seed: 3,
  },
  trill: {
    seconds: 0.7,
    pitch: [
      [0, 360],
      [0.5, 490],
      [0.92, 820],
    ],
    mouth: [
      [0, 'm'],
      [0.2, 'w'],
      [0.55, 'o'],
      [0.75, 'a'],
      [1, 'w'],
    ],
    rolledUntil: 0.68,
    seed: 4,
  },
  greeting: {
    seconds: 0.26,
    pitch: [
      [0, 720],
      [0.45, 920],
      [1, 780],
    ],
    mouth: MEW,
    seed: 5,
  },
  question: {
    seconds: 0.44,
    pitch: [
      [0, 700],
      [0.3, 900],
      [0.75, 1060],
      [1, 940],
    ],
    mouth: MEW,
    seed: 6,
  },
} as const satisfies Record<string, Call>;
