// The write queue, and databases that will not open.

import { SaveError } from '@pawchime/mobile/src/db/store';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase';

const earn = draft => {
  draft.wallet.coins++;
  draft.odometer.steps += 100;
};

async function savedTotals(phone) {
  const { wallet, odometer } = await phone.services.store.readContents();
  const inMemory = phone.services.store.get();
  expect([inMemory.wallet, inMemory.odometer]).toEqual([
    ...wallet,
    ...odometer,
  ]);
  return [wallet[0].coins, odometer[0].steps];
}

test('retries a failed write once', async () => {
  const phone = await startHeadlessPhone();
  phone.disk.failNextWrites(1);
  await phone.services.store.update(earn);
  expect(await savedTotals(phone)).toEqual([1, 100]);
});

test('keeps nothing of a write that fails twice, and goes on with those behind it', async () => {
  const phone = await startHeadlessPhone();
  phone.disk.failNextWrites(2);
  const writes = await Promise.allSettled(
    [1, 2, 3].map(() => phone.services.store.update(earn))
  );
  expect(writes.map(write => write.reason instanceof SaveError)).toEqual([
    true,
    false,
    false,
  ]);
  expect(await savedTotals(phone)).toEqual([2, 200]);
});

test('refuses a reference to a row that does not exist', async () => {
  const phone = await startHeadlessPhone();
  await expect(
    phone.services.settings.change({ widgetCatId: 'nobody' })
  ).rejects.toThrow(SaveError);
});

test.each([
  ['a newer format', 'PRAGMA user_version = 99', /format 99/],
  ['a missing table', 'DROP TABLE wallet', /wallet/],
  ['a lost version number', 'PRAGMA user_version = 0', /already exists/],
])('a database with %s is reported and kept', async (_name, damage, cause) => {
  const { open } = await createMemoryDatabase();
  const phone = await startHeadlessPhone({ openDatabase: open });
  await phone.services.store.update(earn);
  const connection = await open();
  await connection.execute(damage);
  await expect(phone.restart()).rejects.toThrow(cause);
  expect(await connection.query('SELECT steps FROM odometer', [])).toEqual([
    [100],
  ]);
});

test('a file that is no database is reported', async () => {
  const database = await createMemoryDatabase(new Uint8Array(8192).fill(7));
  await expect(
    startHeadlessPhone({ openDatabase: database.open })
  ).rejects.toThrow(/not a database/);
});
