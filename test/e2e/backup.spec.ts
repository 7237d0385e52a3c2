// Saving a backup as a real download, and restoring it through a file picker.

import { expect, test, type App } from './app';

async function choose(app: App, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button(/^Restore from a file/).click();
  await (await chooser).setFiles(file);
}

const rowsOf = (app: App) =>
  app.screen.evaluate(() =>
    window.pawchime.phone.services.store.readContents()
  );

test('a saved file brings everything back after all data was deleted', async ({
  app,
}) => {
  await app.open({ samples: ['halfYear'], units: 'mi' });
  const before = await rowsOf(app);
  await app.role('tab', 'Settings').click();
  await app.button('Backup').click();
  const downloading = app.page.waitForEvent('download');
  await app.button('Save a backup').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^pawchime-2027-04-10-10\d{4}\.zip$/
  );
  await expect(app.text(download.suggestedFilename())).toBeVisible();

  await app.screen.evaluate(() =>
    window.pawchime.phone.services.settings.deleteAllData()
  );
  await app.change({ isOnboarded: true });
  await expect(app.screen.getByTestId('today')).toBeVisible();
  await app.goTo('Backup');
  // The download is kept under a name without an extension, as a renamed file would be.
  await choose(app, await download.path());
  await expect(app.text(`${before.cats.length} cats · 1 room`)).toBeVisible();
  await app.button('Cancel').click();
  expect((await app.state()).cats).toEqual({});

  await choose(app, await download.path());
  await app.button('Restore').click();
  await expect(app.text('Everyone is home')).toBeVisible();
  await app.reload();
  expect(await rowsOf(app)).toEqual(before);
});

test('a newer file is refused with its cause, and changes nothing', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  const before = await rowsOf(app);
  await app.goTo('Backup');
  await choose(app, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"app":"pawchime","format":999}'),
  });
  await expect(app.screen.getByRole('alert')).toContainText(
    'from a newer Pawchime'
  );
  expect(await rowsOf(app)).toEqual(before);
});
