// Nothing leaves the phone, and deleting leaves nothing on it.

import { drawnIn } from '../studio/support';
import { expect, test, WITH_BENCH } from './app';
import { beMidWalk, tour } from './tour';

test('the app requests nothing but its own assets', async ({
  app,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  context.on('request', request =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`)
  );
  await app.open({ samples: ['halfYear'] });
  await beMidWalk(app);
  await tour(app, async () => []);
  expect(requests).toContain('GET /');
  expect(
    requests.filter(
      each => !/^GET \/(favicon\.ico|(_expo|assets)\/[^?]+)?$/.test(each)
    )
  ).toEqual([]);
});

test.describe('with the bench', () => {
  test.use(WITH_BENCH);

  const whatIsKept = app =>
    app.screen.evaluate(async () => {
      const { services, sprites, tray, audio, widget } = window.pawchime.phone;
      await services.idle();
      const rows = await services.store.readContents();
      return {
        rowCounts: Object.entries(rows).map(([name, all]) => [
          name,
          all.length,
        ]),
        settings: { ...rows.settings[0], currentRoomId: null },
        totals: [rows.odometer[0].steps, rows.wallet[0].coins],
        files: sprites.files.get(),
        notifications: tray.shown.get(),
        sounds: audio.playing.get(),
        widget: widget.view.get(),
        isTracking: services.pocket.isTracking.get(),
      };
    });

  test('check 12: Delete all data returns the app to a fresh install', async ({
    app,
    page,
  }) => {
    await app.install();
    const fresh = await whatIsKept(app);
    const watch = page.getByTestId('watch');
    const freshWatch = await watch.getByRole('button').allInnerTexts();

    await app.open({ samples: ['halfYear'], nickname: 'Tuna', nearbyOn: true });
    await app.goTo('Devices');
    await app.button('Scan for counters').click();
    await app.button('Pawchime 3F2A, Pair').click();
    await expect(app.text(/^Connected$/)).toBeVisible();
    await beMidWalk(app);
    await app.screen.evaluate(async drawnCat => {
      const { cats, sound } = window.pawchime.phone.services;
      await cats.add(drawnCat);
      await window.pawchime.phone.wait(10_000);
      sound.tapes.play('rain');
    }, drawnIn('a'));
    const livedIn = await whatIsKept(app);
    for (const part of Object.keys(fresh))
      expect(livedIn[part], part).not.toEqual(fresh[part]);

    await app.role('tab', 'Settings').click();
    await app.button('Delete all data').click();
    await app.button('Delete everything').click();
    await expect(app.button('Continue')).toBeVisible();
    expect(await whatIsKept(app)).toEqual(fresh);
    await expect(watch.getByRole('button')).toHaveText(freshWatch);

    await app.reload();
    await expect(app.button('Continue')).toBeVisible();
    await app.walk(10);
    expect((await app.state()).odometer.steps).toBe(10);
  });
});
