// What the duty rule promises in every situation.

import { planDuty, STILL_AFTER_MS } from '@pawchime/shared/pocket/duty';
import { HOUR } from '@pawchime/shared/time/localTime';
import fc from 'fast-check';

const elapsed = fc.oneof(fc.nat(2 * STILL_AFTER_MS), fc.nat(4 * HOUR));
const situations = fc.record({
  keepAlive: fc.constantFrom('service', 'location'),
  alarms: fc.array(
    fc.record({
      type: fc.constantFrom('steps', 'distance'),
      punctual: fc.boolean(),
      stepsLeft: fc.nat(4000),
    }),
    { maxLength: 2 }
  ),
  hasWalk: fc.boolean(),
  countsAllDay: fc.boolean(),
  counterLeads: fc.boolean(),
  holds: fc.subarray(['tape', 'radio']),
  granted: fc.record({
    motion: fc.boolean(),
    location: fc.boolean(),
    bluetooth: fc.boolean(),
  }),
  isOpen: fc.boolean(),
  sinceMovedMs: elapsed,
  sinceOpenMs: elapsed,
});

function always(fixed, check) {
  fc.assert(
    fc.property(situations, situation => {
      const given = { ...situation, ...fixed };
      check(planDuty(given), given);
    }),
    { seed: 3, numRuns: 300 }
  );
}

test('with nothing armed and no walk, there is no GPS, wake lock or timer', () =>
  always({ alarms: [], hasWalk: false }, plan =>
    expect(plan).toMatchObject({
      duty: { location: 'off', isFollowing: false },
      holdsWakeLock: false,
      reviewInMs: null,
    })
  ));

test('a still phone takes no precise fix and may sleep', () =>
  always({ sinceMovedMs: STILL_AFTER_MS }, ({ duty, holdsWakeLock }) =>
    expect([duty.location === 'precise', holdsWakeLock]).toEqual([false, false])
  ));

test('whatever costs battery has a time to be reviewed', () =>
  always({}, ({ duty, holdsWakeLock, reviewInMs }) =>
    expect(reviewInMs > 0).toBe(holdsWakeLock || duty.location !== 'off')
  ));

test('a service never claims a type whose permission is missing', () =>
  always({ keepAlive: 'service' }, ({ duty }, { granted }) => {
    const isAllowed = {
      steps: granted.motion,
      location: granted.location,
      radio: granted.bluetooth,
      tape: true,
    };
    expect(duty.reasons.filter(reason => !isAllowed[reason])).toEqual([]);
  }));

test.each([
  [1501, false],
  [1500, true],
])('a relaxed alarm %i steps away holds the lock: %s', (stepsLeft, holds) =>
  always(
    {
      keepAlive: 'service',
      alarms: [{ type: 'steps', punctual: false, stepsLeft }],
      hasWalk: false,
      granted: { motion: true },
      isOpen: false,
      sinceMovedMs: 0,
    },
    plan =>
      expect(plan).toMatchObject({
        duty: { batchMs: 45_000 },
        holdsWakeLock: holds,
      })
  )
);
