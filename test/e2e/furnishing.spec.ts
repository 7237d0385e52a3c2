// The shop, decorating, rooms and tapes, as a user meets them.

import { expect, test, type App } from './app';

/** Points for a cell, at the tests' screen size. */
const CELL = 32;

function setCoins(app: App, coins: number) {
  return app.screen.evaluate(
    amount =>
      window.pawchime.phone.services.store.update(
        draft => void (draft.wallet.coins = amount)
      ),
    coins
  );
}

function heard(app: App) {
  return expect.poll(() =>
    app.screen.evaluate(() =>
      window.pawchime.phone.audio.playing.get().map(cue => cue.sound)
    )
  );
}

/** Leaves the item in the hand. */
async function drag(app: App, name: RegExp, columns: number, rows: number) {
  const handle = app.role('radio', name);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(
    x + width / 2 + columns * CELL,
    y + height / 2 + rows * CELL,
    { steps: 30 }
  );
}

test('check 8: with 50 coins, buying the 40-coin cat tree leaves 10, and it can be placed', async ({
  app,
}) => {
  await app.open();
  await app.walk(5000, 500);
  await app.goTo('Tabs', { screen: 'LivingRoom' });
  await app.button('Shop').click();
  await expect(app.role('img', '50 fish coins')).toBeVisible();
  await app.role('radio', 'Climb').click();
  await app.button('Cat tree, Climbing, 40 fish coins').click();
  await app.button('Buy for 40 fish coins').click();
  await expect(app.role('img', '10 fish coins')).toBeVisible();

  await app.button('Place it now').click();
  await expect(app.role('radio', 'Cat tree: column 5, row 5')).toBeChecked();
  await drag(app, /Cat tree/, -3, 2);
  await expect(app.text('It fits here.')).toBeVisible();
  await app.page.mouse.up();
  await expect(app.role('radio', 'Cat tree: column 2, row 7')).toBeVisible();
  await app.button('Done').click();
  await expect(app.button('Tapes')).toBeVisible();

  await app.reload();
  const { furniture, wallet, settings } = await app.state();
  expect(wallet.coins).toBe(10);
  expect(Object.values(furniture)).toMatchObject([
    { catalogId: 'catTree', roomId: settings.currentRoomId, x: 1, y: 6 },
  ]);
});

test('a double tap buys once, and the shop shows what is owned and what is still far', async ({
  app,
}) => {
  await app.open();
  await setCoins(app, 60);
  await app.goTo('Shop');
  await app.button(/^Cat bed/).click();
  await app.button('Buy for 25 fish coins').dblclick();
  await expect.poll(async () => (await app.state()).wallet.coins).toBe(35);

  await app.goTo('Shop', undefined, { pop: true });
  await expect(app.button(/^Cat bed.*You have 1$/)).toBeVisible();
  await app.button(/^Wicker basket.*1,000 more steps/).click();
  await expect(app.text('35 of 45 fish coins')).toBeVisible();
  await expect(app.button(/^Buy/)).toHaveCount(0);
});

test('a blocked drag says why, and leaves the item where it was', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  const before = (await app.state()).furniture;
  await app.goTo('Decorate');
  await drag(app, /Cat bed/, 0, 4);
  await expect(app.text('Cardboard box is in the way.')).toBeVisible();
  await app.page.mouse.up();
  await drag(app, /Cat bed/, 0, -3);
  await app.page.mouse.up();
  await expect(app.text('This goes on the floor.')).toBeVisible();
  expect((await app.state()).furniture).toEqual(before);
});

test('furniture is moved, put away and brought back without dragging', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  await app.goTo('Decorate');
  await app.role('radio', 'Cat bed: column 9, row 2').click();
  await app.button('Move up').click();
  await expect(app.role('radio', 'Cat bed: column 9, row 1')).toBeChecked();
  await app.button('Move up').click();
  await expect(app.text('There’s no free place that way.')).toBeVisible();
  await app.button('Put away').click();
  await expect(app.role('radio', /Cat bed/)).toHaveCount(0);
  await app.button('Place Cat bed, 1 in storage').click();
  await expect(app.role('radio', /Cat bed/)).toBeChecked();
});

test('a room is added, given cats, and removed without losing them', async ({
  app,
}) => {
  await app.open({ samples: ['home'] });
  await app.goTo('Rooms');
  await app.button('Add a room').click();
  await app.role('textbox', 'Name').fill(' ');
  await app.button('Save').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.role('textbox', 'Name').fill('Attic');
  await app.role('radio', 'City loft').click();
  await expect(app.role('radio', 'Rooftops After Dark')).toBeChecked();
  await app.role('radio', 'Sandy Paws Bossa').click();
  await heard(app).toEqual(['music_seaside']);
  await app.button('Save').click();
  await expect(app.role('radio', 'Attic, 0 cats · 0 items')).toBeChecked();
  await heard(app).toEqual([]);
  expect(Object.values((await app.state()).rooms)[1]).toMatchObject({
    backgroundId: 'loft',
    musicTrackId: 'seaside',
  });

  await app.button('Move cats').click();
  await app.button('Choose all').click();
  await app
    .role('checkbox', /Living Room/)
    .first()
    .click();
  await app.button('Move 4 cats').click();
  await expect(app.role('radio', /^Attic, 4 cats/)).toBeVisible();
  await app.button('Close').click();

  await app.role('radio', /^Living Room, 1 cat/).click();
  await expect(app.role('radio', /^Living Room/)).toBeChecked();
  await app.button(/^Edit room/).click();
  await app.button('Remove room').click();
  await app.button('Remove').click();
  await expect(app.role('radio', /^Attic, 5 cats/)).toBeChecked();
});

test('the first room’s name follows the language until it is changed', async ({
  app,
}) => {
  await app.open();
  await app.goTo('Rooms');
  await app.button(/^Edit room/).click();
  await app.role('radio', 'Seaside house').click();
  await expect(app.button('Remove room')).toHaveCount(0);
  await app.button('Save').click();
  await expect(app.button('Decorate')).toBeVisible();
  await app.change({ language: 'ja' });
  await expect(app.role('radio', /^リビング/)).toBeVisible();

  await app.button(/^部屋を編集/).click();
  await app.role('textbox', '名前').fill('ねこ部屋');
  await app.button('保存').click();
  await expect(app.role('radio', /^ねこ部屋/)).toBeVisible();
});

test('the 21st room is refused before its form opens', async ({ app }) => {
  await app.open();
  await app.screen.evaluate(async () => {
    for (let number = 2; number <= 20; number++)
      await window.pawchime.phone.services.rooms.add({
        name: `Room ${number}`,
        backgroundId: 'loft',
        musicTrackId: 'loft',
      });
  });
  await app.goTo('Rooms');
  await expect(app.role('radio', /^Room 20/)).toBeInViewport();
  await app.button('Add a room').click();
  await expect(app.text('A home can have 20 rooms.')).toBeVisible();
  await expect(app.role('textbox', 'Name')).toHaveCount(0);
});

test('a tape sounds in the browser, is stopped from another screen, and obeys its timer', async ({
  app,
  page,
}) => {
  let sourcesStarted = 0;
  await page.exposeFunction('countSource', () => sourcesStarted++);
  await page.addInitScript(`
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      countSource();
      start.call(this);
    };`);
  await app.open();
  await app.goTo('Rooms');
  await app.goTo('Tapes');
  await app.button('Play Gentle Waves').click();
  await expect(app.text('Plays until you stop it')).toBeVisible();
  await expect.poll(() => sourcesStarted).toBe(2);
  await app.button('Back').click();
  await expect(app.text('“Gentle Waves” is playing.')).toBeVisible();
  await app.button('Stop the tape').click();
  await heard(app).toEqual([]);

  await app.goTo('Tapes');
  await app.role('radio', '30 min').click();
  await app.button('Play Rain on the Window').click();
  await expect(app.text(/Stops at 10:3\d/)).toBeVisible();
  await heard(app).toEqual(['tape_rain_a', 'tape_rain_b']);
  await app.screen.evaluate(() => window.pawchime.phone.wait(30 * 60_000));
  await heard(app).toEqual([]);
  await expect(app.button('Play Rain on the Window')).toBeVisible();
});
