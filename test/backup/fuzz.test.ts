// Seeded damage to a backup's bytes and to its values.

import { decodeBackup } from '@pawchime/mobile/src/services/backup/backupFile';
import { Refusal } from '@pawchime/mobile/src/services/core/refusal';
import fc from 'fast-check';
import { stroll } from '../../dev/script/stroll';
import {
  altered,
  everythingOn,
  livedInPhone,
  restoreFile,
  saveFile,
} from './support';

const SEED = 20270301;

let file: Uint8Array;

beforeAll(async () => {
  // A few rows of history are enough, and keep each run short.
  file = altered(await saveFile(await livedInPhone()), ({ tables }) => {
    tables.days.splice(3);
    tables.souvenirs.splice(3);
  });
});

test('damaged bytes are refused, or read as the very same backup', () => {
  const original = decodeBackup(file);
  // Most of a zip's structure lies in its first and last hundred bytes.
  const place = fc.oneof(
    fc.nat(file.length - 1),
    fc.nat(60),
    fc.nat(99).map(back => file.length - 1 - back)
  );
  const splice = fc.tuple(
    place,
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom(0, 0, 0, -1, 1, 500)
  );
  fc.assert(
    fc.property(fc.array(splice, { minLength: 1, maxLength: 3 }), splices => {
      const bytes = [...file];
      for (const [at, put, lost] of splices)
        bytes.splice(at, put.length + lost, ...put);
      let read;
      try {
        read = decodeBackup(Uint8Array.from(bytes));
      } catch (error) {
        return expect(error).toBeInstanceOf(Refusal);
      }
      expect(read).toEqual(original);
    }),
    { seed: SEED, numRuns: 600 }
  );
});

test('any value either changes nothing or leaves an app that walks and saves', async () => {
  const phone = await livedInPhone(2);
  const outcomes = { refused: 0, restored: 0 };
  const cells = Object.entries(decodeBackup(file).tables).flatMap(
    ([table, [row = {}]]) => Object.keys(row).map(column => [table, column])
  );
  const value = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      true,
      false,
      '',
      'toString',
      0,
      1,
      -1,
      100,
      2 ** 31,
      1e13,
      2 ** 53
    ),
    fc.nat(300),
    fc.jsonValue({ maxDepth: 1 })
  );
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...cells)),
      fc.nat(),
      value,
      async ([table, column], index, odd) => {
        const bytes = altered(
          file,
          ({ tables }) =>
            (tables[table][index % tables[table].length][column] = odd)
        );
        const before = await everythingOn(phone);
        const error = await restoreFile(phone, bytes).catch(thrown => thrown);
        outcomes[error ? 'refused' : 'restored']++;
        if (error) {
          expect(error).toBeInstanceOf(Refusal);
          expect(await everythingOn(phone)).toEqual(before);
          return;
        }
        await phone.services.walks.start();
        await stroll(phone, 500, 500);
        await phone.services.backup.save();
        expect(phone.services.notices.get()?.tone).not.toBe('problem');
      }
    ),
    { seed: SEED, numRuns: 120 }
  );
  expect(Math.min(outcomes.refused, outcomes.restored)).toBeGreaterThan(10);
});
