// The phone's adapter, against doubles that behave as Expo's native sources do.

import { createPickedFiles } from '@pawchime/mobile/src/platform/backup/pickedFiles';

const BYTES = Uint8Array.of(1, 2, 3);

function phoneWith({
  os = 'android',
  folderError = '',
  isFull = false,
  picked = '',
}) {
  const disk = new Map<string, Uint8Array>(picked ? [[picked, BYTES]] : []);
  class File {
    constructor(readonly uri: string) {}
    get exists() {
      return disk.has(this.uri);
    }
    bytes = async () => disk.get(this.uri);
    delete = () => void disk.delete(this.uri);
    write(bytes: Uint8Array) {
      if (isFull) throw new Error('No space left on device');
      disk.set(this.uri, bytes);
    }
  }
  const Directory = {
    async pickDirectoryAsync() {
      if (folderError) throw Object.assign(new Error(), { code: folderError });
      return {
        createFile(name: string) {
          disk.set(name, new Uint8Array());
          return new File(name);
        },
      };
    },
  };
  async function getDocumentAsync({ copyToCacheDirectory = true }) {
    if (!picked) return { canceled: true, assets: null };
    // iOS opens its picker with `asCopy`, whatever the option says.
    let uri = os === 'ios' ? `tmp/${picked}` : picked;
    disk.set(uri, BYTES);
    if (copyToCacheDirectory) disk.set((uri = `cache/${picked}`), BYTES);
    return { canceled: false, assets: [{ uri, size: BYTES.length }] };
  }
  return {
    disk,
    files: createPickedFiles({ Directory, File }, getDocumentAsync, os),
  };
}

test('writes straight into the chosen folder', async () => {
  const { disk, files } = phoneWith({});
  expect(await files.save('a.zip', BYTES)).toBe(true);
  expect([...disk]).toEqual([['a.zip', BYTES]]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s is no failure',
  async folderError => {
    expect(await phoneWith({ folderError }).files.save('a.zip', BYTES)).toBe(
      false
    );
  }
);

test.each([{ folderError: 'ERR_PICKING_IN_PROGRESS' }, { isFull: true }])(
  '%j fails and leaves no file',
  async trouble => {
    const { disk, files } = phoneWith(trouble);
    await expect(files.save('a.zip', BYTES)).rejects.toThrow();
    expect(disk.size).toBe(0);
  }
);

test.each(['android', 'ios'])(
  'choosing on %s keeps the original and no copy',
  async os => {
    const { disk, files } = phoneWith({ os, picked: 'a.zip' });
    const chosen = await files.choose();
    expect([chosen.size, await chosen.read()]).toEqual([3, BYTES]);
    chosen.release();
    expect([...disk.keys()]).toEqual(['a.zip']);
  }
);

test('a cancelled choice gives no file', async () => {
  expect(await phoneWith({}).files.choose()).toBeNull();
});
