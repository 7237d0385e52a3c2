// What a release stored must open, whole, in every later one. The files in
// format-1/ are never rewritten; a new format gets a folder of its own.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase';
import { everythingOn, restoreFile } from '../backup/support';

describe.each(['format-1'])('%s', folder => {
  const read = file =>
    new Uint8Array(readFileSync(join(__dirname, folder, file)));
  const { savedAt, rows, sprites } = require(`./${folder}/contents.json`);
  const clock = { at: savedAt, timeZone: 'Asia/Taipei' };

  test('its database opens', async () => {
    const { open } = await createMemoryDatabase(read('pawchime.db'));
    const phone = await startHeadlessPhone({ clock, openDatabase: open });
    expect(await phone.services.store.readContents()).toMatchObject(rows);
  });

  test('its backup restores', async () => {
    const phone = await startHeadlessPhone({ clock });
    await phone.services.settings.change({ isOnboarded: true });
    await restoreFile(phone, read('backup.zip'));
    // The pairing, the widget's taps and the sensor's last reading stay behind.
    const { devices, widgetTaps, odometer, ...carried } = rows;
    const [{ steps, cm }] = odometer;
    expect(await everythingOn(phone)).toMatchObject({
      rows: { ...carried, odometer: [{ steps, cm }] },
      files: sprites,
    });
  });
});
