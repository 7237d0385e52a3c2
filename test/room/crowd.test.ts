// Which cats hold still in a crowded room.

import { keepsStill } from '@pawchime/shared/room/crowd';

const stillShare = (animation, effect, cats) =>
  Array.from({ length: 240 }, (_, endAt) =>
    keepsStill({ animation, effect, endAt }, cats)
  ).filter(Boolean).length / 240;

test('every sleeper stirs in a small home, and a few at a time in a crowd', () => {
  expect([6, 24, 120].map(cats => stillShare('sleep', 'sleep', cats))).toEqual([
    0, 0.875, 0.975,
  ]);
});

test('a cat that moves or reacts never holds still', () => {
  expect([
    stillShare('walk', null, 120),
    stillShare('sit', 'hearts', 120),
  ]).toEqual([0, 0]);
});
