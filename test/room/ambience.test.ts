// Season, light and temperature by clock and hemisphere.

import { ambienceAt, SUN_STEPS, sunbeam } from '@pawchime/shared/room/ambience';
import { FLOOR_TOP, ROOM_WIDTH } from '@pawchime/shared/room/geometry';
import { taipei } from './support';

test.each([
  ['12-01', '17:59', 'mild'],
  ['12-01', '18:00', 'cold'],
  ['02-28', '05:59', 'cold'],
  ['02-28', '06:00', 'mild'],
  ['03-01', '00:00', 'mild'],
  ['06-01', '10:59', 'mild'],
  ['06-01', '11:00', 'hot'],
  ['08-31', '15:59', 'hot'],
  ['08-31', '16:00', 'mild'],
  ['09-01', '12:00', 'mild'],
])('%s at %s is %s', (day, time, temperature) => {
  expect(ambienceAt(taipei(day, time), 'Asia/Taipei').temperature).toBe(
    temperature
  );
});

test.each([
  ['Australia/Sydney', 'summer'],
  ['America/Buenos_Aires', 'summer'],
  ['Asia/Calcutta', 'winter'],
  ['Africa/Asmera', 'winter'],
  ['UTC', 'winter'],
])('January in %s is %s', (timeZone, season) => {
  expect(ambienceAt(taipei('01-15', '12:00'), timeZone).season).toBe(season);
});

test.each([
  ['03:00', 'night', null],
  ['06:00', 'dawn', 0],
  ['12:00', 'day', SUN_STEPS / 2],
  ['17:59', 'dusk', SUN_STEPS - 1],
  ['18:00', 'dusk', null],
])('%s in spring is %s with the sun at step %s', (time, light, sunStep) => {
  expect(ambienceAt(taipei('04-10', time), 'Asia/Taipei')).toMatchObject({
    light,
    sunStep,
  });
});

test('the sunbeam stays on the floor all day', () => {
  for (let step = 0; step < SUN_STEPS; step++) {
    const { top, topLeft, bottomLeft, width } = sunbeam(step);
    expect(top).toBeGreaterThan(FLOOR_TOP);
    expect(Math.min(topLeft, bottomLeft)).toBeGreaterThanOrEqual(0);
    expect(Math.max(topLeft, bottomLeft) + width).toBeLessThan(ROOM_WIDTH);
  }
});
