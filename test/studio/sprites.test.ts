// Sprite files and cats' rows change together, whatever goes wrong.

import { SaveError } from '@pawchime/mobile/src/db/store';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { drawnIn, PLAIN, remove } from './support';

const [OLD, NEW] = [drawnIn('1'), drawnIn('2')];

let phone: Phone;
let id: string;

beforeEach(async () => {
  phone = await startHeadlessPhone();
  id = await phone.services.cats.add(OLD);
});

const cat = () => phone.services.store.get().cats[id];
const files = () => phone.sprites.files.get();

function expectOnly({ drawing, png }: typeof OLD) {
  expect(cat().drawing).toBe(drawing);
  expect(cat().sprite).toMatch(/^sprites\/[^/]+\.png$/);
  expect(files()).toEqual({ [cat().sprite]: png });
}

/** A full disk leaves the start of the file behind. */
function failFileWrites(count: number) {
  const { write } = phone.sprites.adapter;
  phone.sprites.adapter.write = async (path, bytes) => {
    if (count-- <= 0) return write(path, bytes);
    await write(path, bytes.slice(0, 2));
    throw new Error('No space left on device');
  };
}

test('a new drawing replaces the file, even if its first write fails', async () => {
  failFileWrites(1);
  await phone.services.cats.edit(id, NEW);
  expectOnly(NEW);
});

test('an edit that leaves the drawing alone keeps its file', async () => {
  await phone.services.cats.edit(id, { ...OLD, name: 'Yuzu', png: null });
  expectOnly(OLD);
});

test('a removed drawing leaves no file, even one just captured', async () => {
  await phone.services.cats.edit(id, PLAIN);
  await phone.services.cats.add({ ...NEW, drawing: null });
  expect([cat().sprite, files()]).toEqual([null, {}]);
});

test.each([
  ['file', () => failFileWrites(2)],
  ['row', () => phone.disk.failNextWrites(2)],
])('a %s that cannot be saved keeps the old drawing', async (_, fail) => {
  fail();
  await expect(phone.services.cats.edit(id, NEW)).rejects.toThrow(SaveError);
  expectOnly(OLD);
});

test.each([
  ['before', OLD],
  ['after', NEW],
])(
  'a kill just %s the row is saved leaves one whole drawing',
  async (when, kept) => {
    await new Promise<void>(killed => {
      phone.disk.aroundCommit = async commit => {
        if (when === 'after') await commit();
        phone.kill();
        killed();
        return new Promise(() => {});
      };
      void phone.services.cats.edit(id, NEW);
    });
    expect(Object.keys(files())).toHaveLength(2);
    phone.disk.failNextWrites(0);
    await phone.restart();
    expectOnly(kept);
  }
);

test('saves that overlap do not sweep each other’s files', async () => {
  const { cats, store } = phone.services;
  await Promise.all([
    cats.add(drawnIn('3')),
    cats.edit(id, NEW),
    cats.add(drawnIn('4')),
  ]);
  const pngs = Object.values(store.get().cats).map(each =>
    atob(files()[each.sprite])
  );
  expect(pngs).toEqual(['png 2', 'png 3', 'png 4']);
});

test('a file that will not go does not fail the save, and goes at the next launch', async () => {
  const { adapter } = phone.sprites;
  const { remove: removeFile } = adapter;
  adapter.remove = () => Promise.reject(new Error('Busy'));
  await phone.services.cats.edit(id, NEW);
  adapter.remove = removeFile;
  await phone.restart();
  expectOnly(NEW);
});

test('deleting removes the file at once, and undo brings it back', async () => {
  const undo = await remove(phone, id);
  expect(files()).toEqual({});
  await undo();
  await phone.restart();
  expectOnly(OLD);
});

test('a cat whose file was lost can still be deleted and brought back', async () => {
  phone.sprites.files.set({});
  const undo = await remove(phone, id);
  await undo();
  expect(cat()).toMatchObject({ drawing: OLD.drawing, sprite: null });
});

test('Delete all data leaves no file and nothing to undo', async () => {
  await phone.services.cats.add(NEW);
  await remove(phone, id);
  await phone.services.settings.deleteAllData();
  expect([files(), phone.services.notices.get()]).toEqual([{}, null]);
});
