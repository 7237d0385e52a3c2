// Targets and strides as people type them.

import { readTarget, targetText } from '@pawchime/shared/alarms/target';
import { readStride } from '@pawchime/shared/walking/stride';
import fc from 'fast-check';

test.each([
  '2000',
  '2,000',
  ' 2000 ',
  '２０００',
  '2.000',
  '2 000',
  '2\u202f000',
  '２，０００歩',
  '2k',
  '2千步',
  '2000 steps',
])('%j is 2,000 steps', text =>
  expect(readTarget(text, 'steps', 'km')).toEqual({ target: 2000 })
);

test.each([
  '1.5',
  '1,5',
  '１．５',
  '1。5',
  '1.5 km',
  '1500m',
  '1,500 m',
  '1.5公里',
])('%j is 1.5 km', text =>
  expect(readTarget(text, 'distance', 'km')).toEqual({ target: 1500 })
);

test.each([
  ['', 'steps', 'notANumber'],
  ['-500', 'steps', 'notANumber'],
  ['1e3', 'steps', 'notANumber'],
  ['2 km', 'steps', 'notANumber'],
  ['250.5', 'steps', 'notWhole'],
  ['99', 'steps', 'outOfRange'],
  ['100,001', 'steps', 'outOfRange'],
  ['1,500', 'distance', 'ambiguousNumber'],
  ['500', 'distance', 'outOfRange'],
])('%j as %s is refused: %s', (text, type, problem) => {
  expect(readTarget(text, type, 'km')).toEqual({ problem });
});

test('an untouched field saves the same target, in miles too', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 50_000 }),
      fc.constantFrom('km', 'mi'),
      (target, units) => {
        expect(
          readTarget(targetText(target, 'distance', units), 'distance', units)
        ).toEqual({ target });
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});

test('a stride is whole centimetres within its range', () => {
  expect(
    ['７２', '72 cm', '71,6', '29', '151', 'long'].map(readStride)
  ).toEqual([72, 72, 72, null, null, null]);
});
