// The widget on the bench's home screen, and the screen that chooses its cat.

import { expect, test, WITH_BENCH } from './app';

test.use(WITH_BENCH);

const widgetOn = page =>
  page
    .getByRole('group', { name: 'On a light home screen' })
    .getByRole('button');

async function moods(app) {
  const { cats } = await app.state();
  return Object.fromEntries(
    Object.values(cats).map(cat => [cat.name, cat.mood])
  );
}

test('check 11: tapping the widget cat plays the pet animation and raises its mood by 5', async ({
  app,
  page,
}) => {
  await app.open({ samples: ['home'] });
  const widget = widgetOn(page);
  const firstCat = await widget.innerHTML();
  await app.goTo('Tabs', { screen: 'Settings' });
  await app.button('Widget cat').click();
  await app.role('radio', 'Sumi').click();
  await expect(app.role('img', 'The widget, showing Sumi')).toBeVisible();
  await expect.poll(() => widget.innerHTML()).not.toBe(firstCat);
  const sitting = await widget.innerHTML();
  const before = await moods(app);

  const frames = await widget.evaluateHandle(button => {
    const seen = [];
    new MutationObserver(() => seen.push(button.innerHTML)).observe(button, {
      subtree: true,
      attributes: true,
    });
    return seen;
  });
  await widget.click();
  await expect
    .poll(async () => (await frames.jsonValue()).at(-1))
    .toBe(sitting);
  expect(new Set(await frames.jsonValue()).size).toBe(5);
  await expect(page.getByText(`Sumi's mood: ${before.Sumi + 5}`)).toBeVisible();

  await app.reload();
  expect(await moods(app)).toEqual({ ...before, Sumi: before.Sumi + 5 });
});

test('with no cat, the widget invites the user to make one', async ({
  app,
  page,
}) => {
  await app.open({ language: 'ja' });
  await expect(widgetOn(page)).toHaveText('猫をつくる');
  await widgetOn(page).click();
  await expect
    .poll(() =>
      app.screen.evaluate(
        () => window.pawchime.navigation.getCurrentRoute().name
      )
    )
    .toBe('CatEditor');
});

test('among hundreds of cats, only those near the screen are drawn', async ({
  app,
}) => {
  await app.open({ samples: ['throng', 'throng'] });
  await app.goTo('WidgetCat');
  await app.role('radio', 'Latte').click();
  await expect(app.role('radio', 'Latte')).toBeChecked();
  expect(await app.screen.getByRole('radio').count()).toBeLessThan(60);
});
