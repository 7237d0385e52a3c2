// An alarm's life, through the real services and database.

import { plan, startWalker } from '../support/walker';

async function startAtZero() {
  const walker = await startWalker();
  await walker.read(0);
  return walker;
}

test('counts only the steps after it was armed, pending ones taken in first', async () => {
  const walker = await startAtZero();
  await walker.phone.wait(600_000);
  walker.phone.pedometer.adapter.flush = async () =>
    walker.phone.pedometer.report({ count: 400, run: '1' });
  expect(await walker.arm(100)).toMatchObject({
    baseline: 400,
    state: 'armed',
  });
});

test('a punctual alarm counts detector steps, which are never stored', async () => {
  const walker = await startAtZero();
  await walker.arm(100, { label: 'punctual' });
  await walker.arm(100, { label: 'relaxed', punctual: false });
  await walker.read(60, { ahead: 90 });
  expect(walker.posted()).toEqual([]);
  await walker.read(80, { ahead: 20 });
  expect(walker.posted().map(note => note.title)).toEqual(['punctual']);
  expect(walker.steps()).toBe(80);
});

test('a late alert says by how much, and the earliest target rings first', async () => {
  const walker = await startAtZero();
  await walker.arm(500);
  await walker.arm(200);
  await walker.read(505);
  expect(walker.posted().map(note => note.body)).toEqual([
    'You walked 200 steps. This alert is 305 steps late.',
    'You walked 500 steps.',
  ]);
});

test('a repeating alarm starts again from its dismissal, until it is stopped', async () => {
  const { phone, arm, read, posted, alarms } = await startAtZero();
  await arm(100, { repeat: true });
  await read(150);
  await phone.tray.respond(posted()[0].id, 'swipe');
  await phone.tray.respond(posted()[0].id, 'stop');
  expect(alarms()).toMatchObject([{ state: 'armed', baseline: 150, round: 2 }]);
  await read(250);
  await phone.tray.respond(posted()[1].id, 'stop');
  expect(alarms()).toMatchObject([{ state: 'dismissed' }]);
});

test('a pause keeps progress and leaves out the steps taken meanwhile', async () => {
  const { phone, arm, read, posted } = await startAtZero();
  const { id } = await arm(100);
  await read(60);
  await phone.services.alarms.pause(id);
  await read(1000);
  await phone.services.alarms.resume(id);
  await read(1039);
  expect(posted()).toHaveLength(0);
  await read(1040);
  expect(posted()).toHaveLength(1);
});

test('without motion an alarm waits, and resumes unless the user paused it', async () => {
  const { phone, arm, alarms } = await startAtZero();
  await phone.services.alarms.pause((await arm(100)).id);
  await phone.setPermission('motion', 'denied');
  expect(await arm(200)).toMatchObject({ state: 'paused', awaitsSource: true });
  await phone.setPermission('motion', 'granted');
  expect(alarms().map(alarm => alarm.state)).toEqual(['paused', 'armed']);
});

test('posts nothing while notifications are denied', async () => {
  const { phone, arm, read, alarms } = await startAtZero();
  await phone.setPermission('notifications', 'denied');
  await arm(100);
  await read(100);
  expect(alarms()).toMatchObject([{ state: 'reached' }]);
  expect(phone.tray.posted.get()).toEqual([]);
});

test('editing keeps progress unless the type changes', async () => {
  const { phone, arm, read, alarms } = await startAtZero();
  const { id } = await arm(1000);
  await read(300);
  await phone.services.alarms.edit(id, plan(2000));
  expect(alarms()[0].baseline).toBe(0);
  await phone.services.alarms.edit(id, plan(2000, { type: 'distance' }));
  expect(alarms()[0].baseline).toBe(21_000);
});

test('arming, again, resume and repeat all respect the limit of ten', async () => {
  const { phone, arm, read, alarms } = await startAtZero();
  const service = phone.services.alarms;
  const [once, repeating, resting] = [
    await arm(100),
    await arm(100, { repeat: true }),
    await arm(900),
  ];
  await service.pause(resting.id);
  await read(100);
  await service.arm(...Array(9).fill(plan(5000)));
  const tooMany = { reason: 'alarms.tooMany' };
  await expect(service.armRoundTrip(plan(2000))).rejects.toMatchObject(tooMany);
  await arm(5000);

  await expect(arm(5000)).rejects.toMatchObject(tooMany);
  await expect(service.answer(once, 'again')).rejects.toMatchObject(tooMany);
  await expect(service.resume(resting.id)).rejects.toMatchObject(tooMany);
  await service.answer(repeating, 'dismiss');
  expect(alarms().filter(alarm => alarm.state === 'armed')).toHaveLength(10);
  expect(phone.services.notices.get().text).toMatch(/repeating one is paused/);
});

test('rings and reports the failure when the disk refuses twice, then only once', async () => {
  const { phone, arm, read, posted, steps } = await startAtZero();
  await arm(100);
  phone.isOpen.set(false);
  await phone.wait(60_000);
  phone.disk.failNextWrites(2);
  await read(100, { seconds: 0 });
  expect(steps()).toBe(0);
  expect(posted('notice')).toMatchObject([
    { body: expect.stringMatching(/couldn’t be saved/) },
  ]);
  await read(110);
  expect(steps()).toBe(110);
  expect(posted()).toHaveLength(1);
});

test('posts at launch a round that was saved but not posted', async () => {
  const { phone, arm, posted } = await startAtZero();
  await arm(100);
  await phone.wait(60_000);
  await new Promise(killed => {
    phone.disk.aroundCommit = commit => commit().then(phone.kill).then(killed);
    phone.pedometer.add(100);
  });
  expect(posted()).toHaveLength(0);
  phone.disk.failNextWrites(0);
  await phone.restart();
  await phone.restart();
  expect(posted()).toHaveLength(1);
});

test('a disk that stays full is reported once, not at every reading', async () => {
  const { phone, readAll, posted } = await startAtZero();
  phone.isOpen.set(false);
  phone.disk.failNextWrites(Infinity);
  await readAll(10, 20, 30);
  expect(posted('notice')).toHaveLength(1);
});

test('a target raised just as the alarm rang still rings', async () => {
  const { phone, arm, read, posted } = await startAtZero();
  const { id } = await arm(100);
  await read(120);
  await phone.services.alarms.edit(id, plan(300));
  await read(300);
  expect(posted().at(-1).body).toBe('You walked 300 steps.');
});
