// The bench's watch, driven by its own buttons while the phone is in a pocket.

import type { Page } from '@playwright/test';
import { expect, test, WITH_BENCH, type App } from './app';

test.use(WITH_BENCH);

// With this seed the first roll meets Crumpet, and the next three find nothing.
const DICE_SEED = 147;

function benchWatch(page: Page) {
  const panel = page.getByRole('region', { name: 'Watch', exact: true });
  const button = (name: string) =>
    panel.getByRole('button', { name, exact: true });
  return {
    button,
    press: (name: string) => button(name).click(),
    face: panel.getByTestId('watch'),
    buzzes: panel.getByRole('log').getByRole('paragraph'),
  };
}

async function setOut(app: App) {
  await app.open({ samples: ['home'] });
  await app.screen.evaluate(async seed => {
    const { phone } = window.pawchime;
    await phone.services.store.update(draft => {
      draft.dice.seed = seed;
      draft.streetCats[1] = {
        id: 1,
        familiarity: 60,
        state: 'met',
        metCount: 2,
      };
    });
    await phone.services.alarms.arm({
      type: 'steps',
      target: 800,
      label: '',
      punctual: true,
      repeat: false,
    });
    await phone.settle();
    phone.isOpen.set(false);
  }, DICE_SEED);
}

test('watch: picks a cat, feels the quarters and the arrival, and befriends a street cat', async ({
  app,
  page,
}) => {
  const { face, buzzes, press } = benchWatch(page);
  await setOut(app);
  await press('Choose a cat');
  await press('Latte');
  await press('Start walk');
  await expect(face).toContainText('End walk');

  await app.walk(250, 50);
  await expect(buzzes).toHaveText([
    'Crumpet on the watch',
    'quarter on the watch',
  ]);
  await press('Feed');
  await expect(
    face.getByRole('img', { name: 'Familiarity 80%' })
  ).toBeVisible();
  await press('Pet');
  await expect(face).toContainText('Coming home with you!');
  await press('Done');
  await expect(face.getByRole('img', { name: 'Latte, 31%' })).toBeVisible();

  await app.walk(550, 50);
  await expect(buzzes).toHaveText([/^arrival/, /^quarter/, /^quarter/]);
  await press('Again');
  await expect(face).toContainText('800 steps to go');

  const { cats } = await app.state();
  expect(Object.values(cats).at(-1)).toMatchObject({ name: 'Crumpet' });
  expect(await app.posted('meeting')).toEqual([]);
  expect(await app.posted('quarter')).toEqual([]);
});

test('out of reach, the watch shows its age and keeps a tap through a restart', async ({
  app,
  page,
}) => {
  const { face, button, press } = benchWatch(page);
  await setOut(app);
  await press('Start walk');
  await expect(face).toContainText('End walk');
  await app.walk(250, 50);
  await press('Out of reach');
  await press('Feed');
  await app.walk(250, 50);
  await expect(face.getByRole('status')).toContainText('Updated 2 min ago');
  expect(await app.posted('quarter')).toHaveLength(1);

  await app.reload();
  await expect(button('Feed')).toBeDisabled();
  await expect(face).toContainText('Your taps are kept');
  await press('Out of reach');
  await expect(
    face.getByRole('img', { name: 'Familiarity 80%' })
  ).toBeVisible();
});

test('a lowered Apple Watch buzzes only with its switch on', async ({
  app,
  page,
}) => {
  const { face, buzzes, press } = benchWatch(page);
  await setOut(app);
  await press('watchOS');
  await press('Start walk');
  await expect(face).toContainText('End walk');
  await press('Wrist down');
  await app.walk(200, 50);
  expect(await app.posted('quarter')).toHaveLength(1);

  await press('Wrist down');
  await face.getByRole('switch').check();
  await press('Wrist down');
  await app.walk(50);
  await expect(buzzes).toHaveText(['Crumpet on the watch']);
  expect(await app.posted('meeting')).toEqual([]);
});
