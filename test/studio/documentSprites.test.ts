// The phone's sprite adapter, on doubles that throw where expo-file-system and
// react-native-view-shot do.

import { createDocumentSprites } from '@pawchime/mobile/src/platform/sprites/documentSprites';
import { basename, dirname, join } from 'node:path/posix';

function spritesOnEmptyPhone(captureRef = jest.fn()) {
  const folders = new Set(['/documents']);
  const files = new Map<string, Uint8Array>();

  class Entry {
    path: string;
    constructor(...parts: string[]) {
      this.path = join(...parts);
    }
    get name() {
      return basename(this.path);
    }
    get exists() {
      return files.has(this.path) || folders.has(this.path);
    }
    mustExist() {
      if (!this.exists) throw new Error(`${this.path} does not exist`);
    }
  }

  class File extends Entry {
    create({ intermediates = false, overwrite = false } = {}) {
      if (this.exists && !overwrite) throw new Error('It already exists');
      if (intermediates) folders.add(dirname(this.path));
      this.write(new Uint8Array());
    }
    write(bytes: Uint8Array) {
      new Entry(dirname(this.path)).mustExist();
      files.set(this.path, bytes);
    }
    async bytes() {
      this.mustExist();
      return files.get(this.path);
    }
    delete() {
      this.mustExist();
      files.delete(this.path);
    }
  }

  class Directory extends Entry {
    list() {
      this.mustExist();
      return [...files.keys()]
        .filter(path => dirname(path) === this.path)
        .map(path => new File(path));
    }
  }

  const library = { File, Directory, Paths: { document: '/documents' } };
  return createDocumentSprites(library as never, captureRef);
}

test('before the first drawing there is nothing to list, read or remove', async () => {
  const sprites = spritesOnEmptyPhone();
  expect(await sprites.list()).toEqual([]);
  await expect(sprites.read('sprites/a.png')).rejects.toThrow('does not exist');
  await expect(sprites.remove('sprites/a.png')).resolves.toBeUndefined();
});

test('files are written, replaced and removed by relative path', async () => {
  const sprites = spritesOnEmptyPhone();
  await sprites.write('sprites/a.png', Uint8Array.of(1));
  await sprites.write('sprites/b.png', Uint8Array.of(2));
  await sprites.write('sprites/b.png', Uint8Array.of(3));
  await sprites.remove('sprites/a.png');
  expect(await sprites.list()).toEqual(['sprites/b.png']);
  expect(await sprites.read('sprites/b.png')).toEqual(Uint8Array.of(3));
});

test('a capture asks for a PNG in memory, so it leaves no temporary file', async () => {
  const captureRef = jest.fn().mockResolvedValue('cG5n');
  const view = {} as never;
  expect(await spritesOnEmptyPhone(captureRef).capture(view)).toBe('cG5n');
  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    result: 'base64',
  });
});
