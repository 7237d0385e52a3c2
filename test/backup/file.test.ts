// Which files are taken for a backup, and the cause given for each that is not.

import { decodeBackup } from '@pawchime/mobile/src/services/backup/backupFile';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import { altered, livedInPhone, saveFile } from './support';

const NAME = 'pawchime-backup.json';
const JUNK = strToU8('junk');

let file: Uint8Array;
let text: string;

beforeAll(async () => {
  file = await saveFile(await livedInPhone());
  text = strFromU8(unzipSync(file)[NAME]);
});

const zipped = (document: string) => zipSync({ [NAME]: strToU8(document) });

function refusalOf(bytes: Uint8Array) {
  try {
    decodeBackup(bytes);
  } catch ({ reason, values }) {
    return { reason, ...values };
  }
}

test.each(
  Object.entries({
    unzipped: () => strToU8(text),
    'with its document renamed': () =>
      zipSync({ 'ねこ 2.JSON': strToU8(text) }),
    'zipped again by macOS inside a folder': () =>
      zipSync({
        cats: { '.DS_Store': JUNK, [NAME]: strToU8(text) },
        __MACOSX: { cats: { [`._${NAME}`]: JUNK } },
      }),
    'zipped again with backslashes, uncompressed': () =>
      zipSync({ [`cats\\${NAME}`]: strToU8(text) }, { level: 0 }),
    'zipped twice': () => zipSync({ 'a.zip': file, '__MACOSX/._a.zip': JUNK }),
    'with a byte order mark': () => zipped(`\ufeff${text}`),
    'indented with CRLF': () =>
      zipped(
        JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')
      ),
  })
)('a backup %s reads the same', (_, variant) => {
  expect(decodeBackup(variant())).toEqual(decodeBackup(file));
});

/** A zip whose directory gives this unpacked size. */
function claiming(size: number): Uint8Array {
  const zip = Buffer.from(zipSync({ [NAME]: strToU8(text) }, { level: 0 }));
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['no bytes', 'empty', () => new Uint8Array()],
  ['some text', 'notABackup', () => JUNK],
  ['other JSON', 'notABackup', () => zipped('{"app":"other","format":9}')],
  ['a zip of photos', 'notABackup', () => zipSync({ 'cat.png': JUNK })],
  ['two backups', 'several', () => zipSync({ 'a.zip': file, 'b.zip': file })],
  ['half a zip', 'damaged', () => file.slice(0, file.length / 2)],
  ['half a document', 'damaged', () => zipped(text.slice(0, -500))],
  [
    'one changed digit',
    'damaged',
    () => zipped(text.replace('"strideCm":70', '"strideCm":71')),
  ],
  [
    'a later format',
    'newer',
    () => zipped('{"app":"pawchime","format":999,"other":[]}'),
  ],
  ['over 100 MB', 'tooLarge', () => new Uint8Array(100_000_001)],
  ['over 100 MB unzipped', 'tooLarge', () => claiming(100_000_001)],
])('%s: %s', (_, cause, bytes) => {
  expect(refusalOf(bytes()).reason).toBe(`backup.${cause}`);
});

test('an oversized file is released without being read', async () => {
  const chosen = { size: 100_000_001, read: jest.fn(), release: jest.fn() };
  const { services, backup } = await startHeadlessPhone();
  backup.adapter.choose = async () => chosen;
  expect(
    await services.backup.choose().catch(services.notices.explain)
  ).toContain('up to 100 MB');
  expect(chosen.read).not.toHaveBeenCalled();
  expect(chosen.release).toHaveBeenCalled();
});

test.each([
  ['settings.strideCm', 0],
  ['settings.language', 'fr'],
  ['settings.currentRoomId', 'gone'],
  ['settings.widgetCatId', 'gone'],
  ['wallet.coins', -1],
  ['odometer.steps', 1.5],
  ['days.id', '2027-02-30'],
  ['walks.startAt', 9e15],
  ['alarms.target', 0],
  ['alarms.id', 'a:b'],
  ['cats.id', '__proto__'],
  ['cats.name', ' '],
  ['cats.habits', 'x'.repeat(301)],
  ['cats.colors', ['red']],
  ['cats.corrections', null],
  ['cats.drawing', 'z'.repeat(1024)],
  ['cats.drawing', '.'.repeat(1024)],
  ['cats.sprite', 'sprites/../SQLite/pawchime.db'],
  ['cats.sprite', '/sprites/1.png'],
  ['cats.mood', 101],
  ['cats.streetKindId', 17],
  ['furniture.catalogId', 'throne'],
  ['dice.carriedSteps', 1e12],
  ['streetCats.familiarity', 120],
  ['meetings.kindId', 99],
  ['souvenirs.typeId', 'constructor'],
  ['souvenirs.walkId', 'gone'],
])('a bad %s is named', (place, value) => {
  const [table, column] = place.split('.');
  const bytes = altered(
    file,
    ({ tables }) => (tables[table][0][column] = value)
  );
  expect(refusalOf(bytes)).toEqual({ reason: 'backup.invalid', place });
});

const copies = (rows: object[], count: number) =>
  rows.push(
    ...Array.from({ length: count }, (_, index) => ({
      ...rows[0],
      id: `copy${index}`,
    }))
  );

test.each([
  ['a missing table', 'walks', ({ tables }) => delete tables.walks],
  ['no settings', 'settings', ({ tables }) => tables.settings.pop()],
  [
    'a repeated id',
    'cats.id',
    ({ tables }) => tables.cats.push(tables.cats[0]),
  ],
  ['too many cats', 'cats', ({ tables }) => copies(tables.cats, 200)],
  ['too many rooms', 'rooms', ({ tables }) => copies(tables.rooms, 20)],
  ['too many alarms', 'alarms', ({ tables }) => copies(tables.alarms, 10)],
  [
    'furniture outside the room',
    'furniture',
    ({ tables }) => (tables.furniture.at(-1).x = 99),
  ],
  ['a missing sprite', 'sprites', backup => (backup.sprites = {})],
])('%s is named', (_, place, change) => {
  expect(refusalOf(altered(file, change))).toEqual({
    reason: 'backup.invalid',
    place,
  });
});
