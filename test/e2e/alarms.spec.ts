// Setting alarms and walking until they ring.

import { expect, test, WITH_BENCH } from './app';

async function setAlarm(app, target, { type = 'Steps', label = '' } = {}) {
  await app.button('Add alarm').click();
  await app.role('radio', type).click();
  await app.role('textbox', 'Ring after').fill(target);
  await app.role('textbox', 'Label (optional)').fill(label);
  await app.button('Set alarm').click();
  await expect(app.button('Start walk')).toBeVisible();
}

const rung = async app => (await app.posted('alarm')).map(note => note.title);

test('check 2: a 2,000-step alarm rings within 10 steps of its target', async ({
  app,
}) => {
  await app.open();
  await app.button('2,000 steps').click();
  await app.button('Set alarm').click();
  await expect(app.text('2,000 steps to go')).toBeVisible();
  await app.walk(1995, 133);
  await expect(app.text('5 steps to go')).toBeVisible();
  expect(await rung(app)).toEqual([]);

  await app.walk(7);
  await expect(app.text('You walked 2,000 steps.')).toBeVisible();
  expect(await rung(app)).toHaveLength(1);
  expect(Object.values((await app.state()).alarms)).toMatchObject([
    { state: 'reached', punctual: true },
  ]);

  await app.button('Again').click();
  await expect(app.text('2,000 steps to go')).toBeVisible();
});

test('check 3: without location, 1 km rings at 1,429 steps', async ({
  app,
}) => {
  await app.open({ units: 'km' });
  await app.setPermission('location', 'denied');
  await setAlarm(app, '1', { type: 'Distance' });
  await app.walk(1428, 102);
  expect(await rung(app)).toEqual([]);
  await app.walk(1);
  await expect(app.text('You walked 1 km.')).toBeVisible();
  expect(await rung(app)).toHaveLength(1);
});

test('check 4: two alarms each ring once, at their own targets', async ({
  app,
}) => {
  await app.open();
  await setAlarm(app, '500', { label: 'Corner' });
  await setAlarm(app, '１，０００', { label: 'Park' });
  await app.walk(499, 100);
  expect(await rung(app)).toEqual([]);
  await app.walk(1);
  await app.walk(499, 100);
  expect(await rung(app)).toEqual(['Corner']);
  await app.walk(1);
  expect(await rung(app)).toEqual(['Corner', 'Park']);

  await app.reload();
  await app.walk(100, 100);
  await expect(app.text('2 alarms have rung')).toBeVisible();
  expect(await rung(app)).toEqual([]);
});

test('out and back rings at the turn and at home, and the walk is summed up', async ({
  app,
}) => {
  await app.open({ units: 'km' });
  await app.button('Out and back').click();
  await app.role('textbox', 'The whole way, there and back').fill('0,7');
  await app.button('Set alarm').click();
  await app.button('Start walk').click();
  await expect(app.button('End walk')).toBeVisible();
  for (const expected of [['Turn around'], ['Turn around', 'Home']]) {
    await app.walk(500, 100);
    expect(await rung(app)).toEqual(expected);
    await app.button('Dismiss').click();
  }
  await app.button('End walk').click();
  await expect(app.text('Welcome home')).toBeVisible();
  await expect(app.text('+10')).toBeVisible();
});

test('a walk that ends under an alert leaves the alert up', async ({ app }) => {
  await app.open();
  await setAlarm(app, '100');
  await app.button('Start walk').click();
  await expect(app.button('End walk')).toBeVisible();
  await app.walk(100, 100);
  await expect(app.button('Dismiss')).toBeVisible();
  await app.screen.evaluate(() => window.pawchime.phone.services.walks.end());
  await app.button('Dismiss').click();
  await expect(app.text('Welcome home')).toBeVisible();
});

test('a refused alarm names the cause and keeps what was typed', async ({
  app,
}) => {
  await app.open({ units: 'mi' });
  await app.button('Add alarm').click();
  await app.role('radio', 'Distance').click();
  const target = app.role('textbox', 'Ring after');
  await target.fill('40');
  await app.button('Set alarm').click();
  await expect(app.text('Choose from 0.07 mi to 31.06 mi.')).toBeVisible();

  await target.fill('4');
  await app.screen.evaluate(() => window.pawchime.phone.disk.failNextWrites(2));
  await app.button('Set alarm').click();
  await expect(app.text('That couldn’t be saved')).toBeVisible();
  await expect(target).toHaveValue('4');
  expect((await app.state()).alarms).toEqual({});
});

test('each missing permission says what it costs and can be put right', async ({
  app,
}) => {
  await app.open();
  await app.setPermission('notifications', 'denied');
  await app.setPermission('motion', 'unavailable');
  await setAlarm(app, '500');
  await expect(app.text('alarms will not sound')).toBeVisible();
  await expect(app.text('This phone has no step sensor')).toBeVisible();

  await app.setPermission('motion', 'denied');
  await app.button('Enable motion').first().click();
  await expect(app.button('Pause 500 steps')).toBeVisible();
});

test('onboarding can be skipped at every step', async ({ app }) => {
  await app.install();
  await app.button('Continue').click();
  for (const title of [
    'Count your steps',
    'Measure the way',
    'Hear the chime',
    'Bluetooth, if you like',
    'Who walks with you?',
  ]) {
    await expect(app.text(title)).toBeVisible();
    await app.button('Not now').click();
  }
  await expect(app.button('Start walk')).toBeVisible();
});

test.describe('on the bench', () => {
  test.use(WITH_BENCH);

  test('a scripted walk rings an alarm, whose notification opens Alerts', async ({
    app,
    page,
  }) => {
    await app.open({ units: 'km' });
    await setAlarm(app, '200 m', { type: 'Distance', label: 'Bridge' });
    await page.getByRole('button', { name: 'In pocket' }).click();
    await page.getByRole('button', { name: '100×' }).click();
    const chime = page.waitForRequest(/alarm_chime/);
    await page.getByRole('button', { name: 'Riverside, with GPS' }).click();
    await chime;
    await page
      .getByRole('article')
      .filter({ hasText: 'You walked 200 m' })
      .getByRole('button', { name: 'Open' })
      .click();
    await expect(app.button('Dismiss')).toBeVisible();
  });
});
