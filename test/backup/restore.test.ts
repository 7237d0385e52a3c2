// What a restore brings back, and what it leaves to the phone.

import { decodeBackup } from '@pawchime/mobile/src/services/backup/backupFile';
import { DAY } from '@pawchime/shared/time/localTime';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import {
  addDrawnCat,
  altered,
  arm,
  everythingOn,
  livedInPhone,
  restoreFile,
  saveFile,
} from './support';

test('save, delete all, restore gives the same rows and pixels', async () => {
  const phone = await livedInPhone();
  const before = await everythingOn(phone);
  const file = await saveFile(phone);
  await phone.services.settings.deleteAllData();
  expect((await everythingOn(phone)).files).toEqual({});

  await restoreFile(phone, file);
  await phone.restart();
  expect(await everythingOn(phone)).toEqual(before);
  expect(Object.keys(before.files)).toHaveLength(1);
  // More than the app keeps in memory.
  expect(before.rows.walks).toHaveLength(40);
});

test('a lost sprite file costs neither the backup nor the drawing', async () => {
  const phone = await startHeadlessPhone();
  const id = await addDrawnCat(phone, 'abc');
  phone.sprites.files.set({});
  await restoreFile(phone, await saveFile(phone));
  expect(phone.services.store.get().cats[id]).toMatchObject({
    drawing: expect.stringMatching(/^abc\.+$/),
    sprite: null,
  });
});

test('a backup that would not restore is not saved', async () => {
  const phone = await startHeadlessPhone();
  await phone.services.store.update(draft => void (draft.wallet.coins = -1));
  await expect(phone.services.backup.save()).rejects.toMatchObject({
    values: { place: 'wallet.coins' },
  });
  expect(phone.backup.saved.size).toBe(0);
});

describe('on a phone whose counter differs', () => {
  test.each([
    { count: 9000, run: '1' },
    { count: 9000, run: 'another boot' },
    { count: 3, run: '1' },
  ])('%j credits nothing and rings only at the target', async reading => {
    const old = await startHeadlessPhone();
    await arm(old, 1000);
    await stroll(old, 900, 100);
    const phone = await startHeadlessPhone({ seed: 2 });
    await phone.wait(DAY);
    phone.pedometer.report(reading);

    await restoreFile(phone, await saveFile(old));
    await stroll(phone, 99);
    expect(phone.services.store.get().odometer.steps).toBe(999);
    const rings = () =>
      phone.tray.posted.get().filter(note => note.channel === 'alarm');
    expect(rings()).toHaveLength(0);
    await stroll(phone, 1);
    expect(rings()).toHaveLength(1);
  });

  test('old arrivals stay silent, and the open walk is closed', async () => {
    const old = await startHeadlessPhone();
    await arm(old, 100);
    await arm(old, 100, true);
    await old.services.walks.start();
    await stroll(old, 120);
    const file = altered(await saveFile(old), ({ tables }) =>
      tables.alarms.forEach(alarm => (alarm.isPosted = false))
    );

    const phone = await startHeadlessPhone({ seed: 2 });
    await restoreFile(phone, file);
    const { rows } = await everythingOn(phone);
    expect(rows.alarms).toMatchObject([
      { state: 'dismissed' },
      { state: 'paused', keptAmount: 0, repeat: true },
    ]);
    expect(rows.walks).toMatchObject([{ steps: 120, endAt: old.clock.now() }]);
    expect(phone.tray.posted.get()).toEqual([]);
    expect(phone.services.requestedScreen.get()).toBeNull();
  });
});

test('the pairing belongs to the phone, not to the backup', async () => {
  const paired = await startHeadlessPhone();
  const unpaired = await startHeadlessPhone({ seed: 2 });
  await paired.services.store.update(draft => {
    draft.devices.aa = {
      id: 'aa',
      name: 'Counter',
      lastSyncAt: null,
      lastCount: 5,
      battery: null,
    };
    draft.settings.stepSource = 'device';
  });
  const files = [await saveFile(paired), await saveFile(unpaired)];
  await restoreFile(unpaired, files[0]);
  await restoreFile(paired, files[1]);

  expect((await everythingOn(unpaired)).rows).toMatchObject({
    devices: [],
    settings: [{ stepSource: 'phone' }],
  });
  expect((await everythingOn(paired)).rows).toMatchObject({
    devices: [{ id: 'aa' }],
    settings: [{ stepSource: 'device' }],
  });
});

test('watch commands from before and after the backup stay applied', async () => {
  const phone = await startHeadlessPhone();
  const record = (id: string) =>
    phone.services.store.update(
      draft => void (draft.watchCommands[id] = { id })
    );
  await record('before');
  await record('both');
  const file = await saveFile(phone);
  await phone.services.settings.deleteAllData();
  await record('both');
  await record('after');
  await restoreFile(phone, file);
  expect(Object.keys(phone.services.store.get().watchCommands)).toEqual([
    'before',
    'both',
    'after',
  ]);
});

test('old widget taps do not count again, and the next one does', async () => {
  const phone = await startHeadlessPhone();
  const id = await addDrawnCat(phone, 'abc');
  const mood = () => phone.services.store.get().cats[id].mood;
  await phone.settle();
  await phone.widget.tap();
  await phone.widget.tap();
  const file = await saveFile(phone);
  await phone.widget.tap();

  await restoreFile(phone, file);
  expect(mood()).toBe(70);
  await phone.widget.tap();
  expect(mood()).toBe(75);
});

describe('all or nothing', () => {
  /** The file's sprite has the name of the phone's, and other pixels. */
  async function clash() {
    const phone = await startHeadlessPhone();
    const twin = await startHeadlessPhone();
    await addDrawnCat(phone, '111');
    await addDrawnCat(twin, '222');
    return {
      phone,
      before: await everythingOn(phone),
      file: await saveFile(twin),
    };
  }

  test('a full disk changes nothing', async () => {
    const { phone, before, file } = await clash();
    phone.disk.failNextWrites(2);
    await expect(restoreFile(phone, file)).rejects.toThrow(
      'could not be saved'
    );
    expect(await everythingOn(phone)).toEqual(before);
  });

  test('a sprite that cannot be written changes nothing', async () => {
    const { phone, before, file } = await clash();
    phone.sprites.adapter.write = () => Promise.reject(new Error('ENOSPC'));
    await expect(restoreFile(phone, file)).rejects.toThrow(
      'could not be saved'
    );
    expect(await everythingOn(phone)).toEqual(before);
  });

  async function killAtCommit(isCommitted: boolean) {
    const { phone, before, file } = await clash();
    await new Promise<void>(killed => {
      phone.disk.aroundCommit = async commit => {
        if (isCommitted) await commit();
        phone.kill();
        killed();
        await new Promise(() => {});
      };
      void restoreFile(phone, file);
    });
    phone.disk.failNextWrites(0);
    await phone.restart();
    return { before, file, after: await everythingOn(phone) };
  }

  test('killed before the commit, the old data stands', async () => {
    const { before, after } = await killAtCommit(false);
    expect(after).toEqual(before);
  });

  test('killed after the commit, the backup stands', async () => {
    const { file, after } = await killAtCommit(true);
    const [cat] = after.rows.cats;
    const [png] = Object.values(decodeBackup(file).sprites);
    expect(cat.drawing).toMatch(/^222/);
    expect(after.files).toEqual({ [cat.sprite]: png });
  });
});
