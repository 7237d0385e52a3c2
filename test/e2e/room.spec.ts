// The Living Room: its empty states, care, weather, habits and stillness.

import type { Locator } from '@playwright/test';
import { expect, test, type App } from './app';

const enterRoom = (app: App) => app.role('tab', 'Living Room').click();
const catsDoing = (app: App, doing: RegExp) =>
  app.screen.getByTestId(/^room-cat-/).and(app.button(doing));

/** Playwright's own click would wait for a walking cat to stand still. */
async function tap(app: App, target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  await app.page.mouse.click(x + width / 2, y + height / 2);
}

function runningAnimations(app: App) {
  return app.screen.evaluate(
    () =>
      document.getAnimations().filter(each => each.playState === 'running')
        .length
  );
}

test('check 1: a fresh install has an empty room that asks for a first cat', async ({
  app,
}) => {
  await app.open();
  await enterRoom(app);
  await expect(app.button('Make your first cat')).toBeVisible();
  await expect(catsDoing(app, /./)).toHaveCount(0);
  await app.button('Make your first cat').click();
  await expect(app.role('textbox', 'Name')).toBeVisible();
});

test('a room without cats says that they are elsewhere', async ({ app }) => {
  await app.open({ samples: ['cat'] });
  await enterRoom(app);
  await app.screen.evaluate(() =>
    window.pawchime.phone.services.store.update(({ rooms, settings }) => {
      rooms.den = { ...rooms[settings.currentRoomId], id: 'den', name: 'Den' };
      settings.currentRoomId = 'den';
    })
  );
  await expect(app.role('heading', 'Den')).toBeVisible();
  await expect(app.text('Your cats are in other rooms.')).toBeVisible();
  await expect(catsDoing(app, /./)).toHaveCount(0);
});

test('a tap pets a cat, which answers in a bubble that fits the screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ samples: ['cat'] });
  await enterRoom(app);
  await tap(app, catsDoing(app, /^Mikan/));
  await expect(catsDoing(app, /^Mikan, purring/)).toBeVisible();
  await expect(app.screen.getByTestId('room-bubble')).toBeInViewport({
    ratio: 1,
  });

  await app.button('Raise or lower the panel').click();
  await app.button('Pet Mikan').click();
  await expect(app.button(/Mood 70 of 100/)).toBeVisible();
  await app.reload();
  await enterRoom(app);
  await app.button('Raise or lower the panel').click();
  await app.button(/Mood 70 of 100/).click();
  await expect(app.button('Edit')).toBeVisible();
});

test('cats curl up on a cold night and sprawl on a hot noon', async ({
  app,
}) => {
  await app.open({ samples: ['cat'], at: '2027-01-10T22:00:00+08:00' });
  await enterRoom(app);
  await expect(catsDoing(app, /curling up in bed/)).toBeVisible();
  await expect(app.text('Cold · Winter')).toBeVisible();
  await app.travelTo('2027-07-10T13:00:00+08:00');
  await expect(catsDoing(app, /sprawling/)).toBeVisible();
  await expect(app.text('Hot · Summer')).toBeVisible();
});

test('a cat follows the dragged toy, and comes to a filled bowl', async ({
  app,
  page,
}) => {
  await app.open({ samples: ['cat'] });
  await enterRoom(app);
  await app.button('Play').click();
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(330, 600, { steps: 8 });
  await page.mouse.up();
  await expect
    .poll(async () => {
      const { x, y } = (await catsDoing(app, /feather wand/).boundingBox())!;
      return x > 200 && y > 480;
    })
    .toBe(true);

  await app.button('Feed').click();
  await expect(catsDoing(app, /having a meal/)).toBeVisible();
});

test('a written habit gets its chip, and the cat acts on it', async ({
  app,
}) => {
  await app.open({ samples: ['home'] });
  await enterRoom(app);
  const [catId] = Object.keys((await app.state()).cats);
  await app.goTo('CatEditor', { catId });
  await app.role('tab', 'Personality').click();
  await app.role('textbox', 'Habits').fill('Always chewing on my houseplants.');
  await expect(app.button('Loves plants')).toBeVisible();
  await app.button('Save').click();
  await expect(catsDoing(app, /^Mikan, .* a plant/)).toBeVisible();
});

test('what a cat pushes off the table is put back with a tap', async ({
  app,
}) => {
  await app.open({ samples: ['home'] });
  await enterRoom(app);
  await expect(catsDoing(app, /^Mochi/)).toBeVisible();
  await app.screen.waitForFunction(() => {
    const { clock, services } = window.pawchime.phone;
    clock.advance(2000);
    return services.roomLife.scene.get()!.objects[0].state === 'fallen';
  });
  await app.button(/^Put back/).click();
  await expect(app.button(/^Put back/)).toBeHidden();
});

test('music can be muted, and nothing runs once the room is left', async ({
  app,
}) => {
  await app.open({ samples: ['home'] });
  await enterRoom(app);
  await app.button('Mute the music').click();
  await expect(app.button('Play the music')).toBeVisible();
  await expect.poll(() => runningAnimations(app)).toBeGreaterThan(0);
  await app.role('tab', 'Settings').click();
  await expect.poll(() => runningAnimations(app)).toBe(0);
});

test('with reduced motion the cats are still, and still answer', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ samples: ['cat'] });
  await enterRoom(app);
  await app.button('Feed').click();
  await expect(catsDoing(app, /having a meal/)).toBeVisible();
  expect(await runningAnimations(app)).toBe(0);
});

test('a room that was left carries on, and takes up a change of weather', async ({
  app,
}) => {
  await app.open({ samples: ['cat'], at: '2027-01-10T17:50:00+08:00' });
  await enterRoom(app);
  await app.button('Feed').click();
  await app.role('tab', 'Settings').click();
  await enterRoom(app);
  await expect(catsDoing(app, /having a meal/)).toBeVisible();
  await expect.poll(() => runningAnimations(app)).toBeGreaterThan(0);

  await app.role('tab', 'Settings').click();
  await app.screen.evaluate(() => window.pawchime.phone.wait(15 * 60_000));
  await enterRoom(app);
  await expect(catsDoing(app, /curling up in bed/)).toBeVisible();
  await expect(app.text('Cold · Winter')).toBeVisible();
});

test('the sheet stays where its handle drags it, and lists the cats there', async ({
  app,
  page,
}) => {
  await app.open({ samples: ['cat'] });
  await enterRoom(app);
  const handle = app.button('Raise or lower the panel');
  await expect(handle).toBeInViewport();
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 280, { steps: 20 });
  await expect(app.button('Pet Mikan')).toBeInViewport();
  await page.mouse.up();
  await app.button('Pet Mikan').click();
  await expect(app.button(/Mood 65 of 100/)).toBeInViewport();
  await handle.press('Enter');
  await expect(app.button('Pet Mikan')).toBeHidden();
});
