// The app is honest about ringing in a pocket, and the bench shows the lock screen.

import { expect, test, WITH_BENCH } from './app';

test.use(WITH_BENCH);

const WILL_RING = 'Rings with the phone locked';

async function armAlarm(app) {
  await app.goTo('AlarmEditor');
  await app.button('Set alarm').click();
  await expect(app.button('Set alarm')).toBeHidden();
}

test('an armed alarm names one thing to change at a time', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.button(WILL_RING)).toBeHidden();
  await armAlarm(app);
  await expect(app.button(WILL_RING)).toBeVisible();

  await page.getByLabel('Battery use restricted').check();
  await page.getByLabel('Alarm volume muted').check();
  await expect(app.button(WILL_RING)).toBeHidden();
  await expect(app.button('Open app settings')).toBeHidden();
  await app.button('Open sound settings').click();
  await app.button('Open app settings').click();
  await app.button(WILL_RING).click();
  await expect(app.text('Ready for your pocket')).toBeVisible();
});

test('the test ring needs notifications, then arrives', async ({ app }) => {
  await app.open();
  await app.setPermission('notifications', 'denied');
  await app.goTo('PocketCheck');
  const ring = app.button('Test ring in 5 seconds');
  await expect(ring).toBeDisabled();

  await app.button('Turn on notifications').click();
  await ring.click();
  await expect(app.button('Lock your phone now')).toBeVisible();
  await app.screen.evaluate(() => window.pawchime.phone.wait(5000));
  await expect(ring).toBeVisible();
  expect(await app.posted('alarm')).toMatchObject([{ title: 'Test ring' }]);
});

test('the lock screen follows the steps and the toggle', async ({
  app,
  page,
}) => {
  await app.open();
  await armAlarm(app);
  await app.walk(100, 100);
  const ongoing = page.getByLabel('Ongoing notification');
  await expect(ongoing).toContainText('100 steps today');
  await expect(page.getByText('Wake lock: held')).toBeVisible();

  await app.change({ liveStatus: false });
  await expect(ongoing).toBeHidden();
  await expect(app.text('today’s count may be partial')).toBeVisible();
  await app.button('Count all day').click();
  await expect(ongoing).toBeVisible();
});

test('an iPhone without location promises only a guess', async ({
  app,
  page,
}) => {
  await app.open({ liveStatus: false });
  await page
    .getByRole('region', { name: 'Lock screen' })
    .getByLabel('System')
    .selectOption('iPhone');
  await app.reload();
  await app.setPermission('location', 'denied');
  await armAlarm(app);
  await expect(app.text('a reminder guessed from your pace')).toBeVisible();
  await expect(page.getByText('You may be there by now')).toBeVisible();
  await expect(app.text('may be partial')).toBeHidden();

  await app.button('Allow location').click();
  await expect(app.button(WILL_RING)).toBeVisible();
  await expect(page.getByText('GPS: coarse')).toBeVisible();
});
