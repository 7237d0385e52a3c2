// The odometer against the ways that phones' counters misbehave.

import { startWalker } from '../support/walker';

test.each([
  ['takes the first reading as a reference', [5000, 5100], 100],
  ['keeps the highest value through a reordered event', [0, 100, 70, 110], 110],
  ['counts on from a reset', [1000, 1100, 0, 40], 140],
  [
    'credits only the excess after a dip that recovers',
    [1000, 1100, 0, 1120],
    120,
  ],
  ['takes a large batch whole', [0, 622], 622],
  [
    'skips an impossible rise and counts on from it',
    [0, 100, 90_000, 90_050],
    150,
  ],
])('%s', async (_name, counts, steps) => {
  const walker = await startWalker();
  await walker.readAll(...counts);
  expect(walker.steps()).toBe(steps);
});

test('credits the count since a reboot, even one that passed the old count', async () => {
  const walker = await startWalker();
  await walker.readAll(0, 100);
  await walker.read(130, { run: '2' });
  expect(walker.steps()).toBe(230);
});

test('pays a coin for each hundred lifetime steps, however they arrive', async () => {
  const walker = await startWalker();
  await walker.readAll(0, 60, 120, 199, 350);
  expect(walker.state().wallet.coins).toBe(3);
});

test('gives steps to the local date of their reading', async () => {
  const at = Date.parse('2027-03-01T23:35:00+08:00');
  const walker = await startWalker({ clock: { at, timeZone: 'Asia/Taipei' } });
  await walker.readAll(0, 100, 130);
  walker.phone.clock.setTimeZone('America/Los_Angeles');
  await walker.read(137);
  const { days } = await walker.phone.services.store.readContents();
  expect(days.map(day => [day.id, day.steps])).toEqual([
    ['2027-03-01', 107],
    ['2027-03-02', 30],
  ]);
});

test('applies a new stride to later steps only', async () => {
  const walker = await startWalker();
  await walker.readAll(0, 100);
  await walker.phone.services.settings.change({ strideCm: 100 });
  await walker.read(200);
  expect(walker.state().odometer.cm).toBe(17_000);
});

test.each([
  ['granted', 8150],
  ['denied', 7000],
])('with location %s, a pedometer distance gives %i cm', async (status, cm) => {
  const walker = await startWalker();
  await walker.phone.setPermission('location', status);
  await walker.read(0, { meters: 0 });
  await walker.read(100, { meters: 81.5 });
  expect(walker.state().odometer.cm).toBe(cm);
});

test('keeps a walk through a restart, and closes it two hours after its last step', async () => {
  const { phone, read, state } = await startWalker();
  await read(0);
  await phone.services.walks.start();
  await read(100);
  await phone.restart();
  await read(240);
  const lastStepAt = phone.clock.now();
  await read(900, { seconds: 7201 });
  expect(Object.values(state().walks)).toMatchObject([
    { steps: 240, coinsEarned: 2, endAt: lastStepAt },
  ]);
});

test('does not import earlier steps again after all data is deleted', async () => {
  const walker = await startWalker();
  await walker.readAll(0, 800);
  await walker.phone.services.settings.deleteAllData();
  await walker.readAll(800, 810);
  expect(walker.steps()).toBe(10);
});

test('distance goes on after the pedometer resets its metres alone', async () => {
  const walker = await startWalker();
  for (const [count, meters] of [
    [0, 500],
    [100, 580],
    [200, 0],
    [300, 80],
  ])
    await walker.read(count, { meters });
  expect(walker.state().odometer.cm).toBe(8000 + 7000 + 8000);
});

test('a sensor that failed to start is tried again when the app opens', async () => {
  const { phone, readAll, steps } = await startWalker();
  jest
    .spyOn(phone.pedometer.adapter, 'start')
    .mockRejectedValueOnce(new Error('busy'));
  await phone.restart();
  phone.isOpen.set(false);
  phone.isOpen.set(true);
  await readAll(0, 100);
  expect(steps()).toBe(100);
});
