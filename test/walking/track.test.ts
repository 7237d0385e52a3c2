// The length of a step as GPS measures it.

import {
  addFix,
  measuredStepCm,
  NO_TRACK,
} from '@pawchime/shared/walking/track';
import { startWalker } from '../support/walker';

const METERS_IN_A_DEGREE = 111_319;
const SECONDS = 60;

const fixAt = (at, meters, accuracy = 5) => ({
  at,
  lat: 25 + meters / METERS_IN_A_DEGREE,
  lon: 121.5,
  accuracy,
});

function stepAfter({ metersAt, stepsPerSecond = 2, accuracy, silence = 0 }) {
  let track = NO_TRACK;
  for (let second = 0; second <= SECONDS; second++) {
    const at = second * 1000;
    track = addFix(
      track,
      fixAt(at, metersAt(second), accuracy),
      second * stepsPerSecond,
      at
    );
  }
  return measuredStepCm(track, (SECONDS + silence) * 1000);
}

const walking = second => second * 1.6;

test('measures a straight walk, and shrugs off one wild fix', () => {
  expect(stepAfter({ metersAt: walking })).toBeCloseTo(80, 0);
  expect(
    stepAfter({
      metersAt: second => walking(second) + (second === 30 ? 200 : 0),
    })
  ).toBeCloseTo(80, 0);
});

test.each([
  ['standing while fixes drift', { metersAt: walking, stepsPerSecond: 0 }],
  ['a bus ride that shakes out steps', { metersAt: second => second * 12 }],
  ['a treadmill', { metersAt: second => second % 3 }],
  ['poor fixes', { metersAt: walking, accuracy: 60 }],
  ['16 seconds of silence', { metersAt: walking, silence: 16 }],
])('leaves %s to the stride', (_name, walk) => {
  expect(stepAfter(walk)).toBeNull();
});

test('a walk takes its distance from GPS, and keeps neither coordinates nor gait', async () => {
  const { phone, read, state } = await startWalker();
  await read(0);
  await phone.services.walks.start();
  for (let second = 1; second <= 200; second++) {
    await read(second * 2, { seconds: 1 });
    phone.gps.report(fixAt(phone.clock.now(), walking(second)));
  }
  expect(Math.abs(state().odometer.cm - 32_000)).toBeLessThan(600);
  expect(JSON.stringify(await phone.services.store.readContents())).not.toMatch(
    /121\.5|25\.00/
  );

  const { cm } = state().odometer;
  await phone.wait(600_000);
  phone.gps.report(fixAt(phone.clock.now(), 0));
  await read(500, { seconds: 1 });
  expect(state().odometer.cm - cm).toBe(7000);
});
