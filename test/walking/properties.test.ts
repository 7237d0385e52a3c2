// Whatever the sensors, the disk and the process do: totals never fall, no
// step counts twice, and each round rings exactly once.

import fc from 'fast-check';
import { SaveError } from '@pawchime/mobile/src/db/store';
import { Refusal } from '@pawchime/mobile/src/services/core/refusal';
import { startWalker } from '../support/walker';

const mishaps = (...names) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(
        'walk',
        'walk',
        'walk',
        'walk',
        'arm',
        'dismiss',
        'restart',
        'failWrites',
        ...names
      ),
      fc.integer({ min: 1, max: 160 })
    ),
    { minLength: 10, maxLength: 50, size: 'max' }
  );

function expected(error) {
  if (!(error instanceof SaveError || error instanceof Refusal)) throw error;
}

async function live(events) {
  const walker = await startWalker();
  const { phone } = walker;
  const world = { walked: 0, phone: 0, boot: 0, counter: 0 };
  const rounds = new Set();
  const readPhone = (seconds = 0) =>
    walker.read(world.phone, { seconds, run: String(world.boot) });
  const readCounter = () =>
    phone.services.sources
      .takeCounterReading({
        count: world.counter,
        run: '1',
        at: phone.clock.now(),
      })
      .catch(expected);

  const acts = {
    async walk(steps) {
      for (const count of ['walked', 'phone', 'counter']) world[count] += steps;
      await phone.wait(steps * 500);
      for (const read of steps % 2
        ? [readPhone, readCounter]
        : [readCounter, readPhone])
        await read();
    },
    arm: n =>
      walker.arm(100 + n, {
        repeat: n % 2 === 0,
        type: n % 3 ? 'steps' : 'distance',
      }),
    dismiss: () =>
      Promise.all(
        walker
          .alarms()
          .map(alarm =>
            phone.services.alarms.answer(alarm, 'dismiss').catch(expected)
          )
      ),
    async restart() {
      phone.disk.failNextWrites(0);
      await phone.restart();
    },
    failWrites: n => phone.disk.failNextWrites(1 + (n % 4)),
    reboot: () => Object.assign(world, { phone: 0, boot: world.boot + 1 }),
    resetPhone: () => ((world.phone = 0), readPhone(1)),
    resetCounter: () => ((world.counter = 0), readCounter()),
    loseCounter: () => phone.services.sources.loseCounter(),
    choose: n => phone.services.sources.choose(n % 3 ? 'device' : 'phone'),
  };

  await readPhone();
  for (const [name, amount] of [...events, ['restart'], ['walk', 1]]) {
    const before = walker.state().odometer;
    await Promise.resolve(acts[name](amount)).catch(expected);
    await phone.settle();
    const { odometer, wallet } = walker.state();
    expect(odometer.steps).toBeGreaterThanOrEqual(before.steps);
    expect(odometer.cm).toBeGreaterThanOrEqual(before.cm);
    expect(odometer.steps).toBeLessThanOrEqual(world.walked);
    expect(wallet.coins).toBe(Math.floor(odometer.steps / 100));
    for (const { id, round, reachedAt } of walker.alarms()) {
      for (let each = reachedAt ? round : round - 1; each > 0; each--)
        rounds.add(`alarm:${id}:${each}`);
    }
  }
  expect(
    walker
      .posted()
      .map(note => note.id)
      .sort()
  ).toEqual([...rounds].sort());
  return { counted: walker.steps(), walked: world.walked };
}

test('through resets, reboots, changes of source, restarts and failed writes', () =>
  fc.assert(
    fc.asyncProperty(
      mishaps('reboot', 'resetPhone', 'resetCounter', 'loseCounter', 'choose'),
      async events => {
        expect((await live(events)).walked).toBeGreaterThan(0);
      }
    ),
    { seed: 2027, numRuns: 80 }
  ));

test('restarts and failed writes alone lose no step', () =>
  fc.assert(
    fc.asyncProperty(mishaps(), async events => {
      const { counted, walked } = await live(events);
      expect(counted).toBe(walked);
    }),
    { seed: 2027, numRuns: 40 }
  ));
