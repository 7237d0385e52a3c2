// Devices and Nearby, with the bench playing the counter and the passers-by.

import { expect, test, WITH_BENCH, type App } from './app';

test.use(WITH_BENCH);

const HALO_COLORS = ['#f29b42', '#ffc06a', '#ffe391'];

const onBench = (app: App, name: string) =>
  app.page.getByRole('button', { name, exact: true }).click();

async function openFromSettings(app: App, name: string) {
  await app.goTo('Tabs', { screen: 'Settings' }, { pop: true });
  await app.button(name).click();
}

const openRoom = (app: App) =>
  app.goTo('Tabs', { screen: 'LivingRoom' }, { pop: true });

async function pair(app: App) {
  await openFromSettings(app, 'Devices');
  await app.button('Scan for counters').click();
  await app.button('Pawchime 3F2A, Pair').click();
  await expect(app.text(/^Connected$/)).toBeVisible();
}

async function switchNearbyOn(app: App) {
  await openFromSettings(app, 'Nearby');
  await app.role('textbox', 'Nickname').fill(' Tuna ');
  await app.role('switch', 'Meet people nearby').click();
  await expect(app.text('Nobody yet')).toBeVisible();
}

test('check 10: a counter switched off mid-walk hands over to the phone, with a notice', async ({
  app,
}) => {
  await app.open();
  await pair(app);
  await expect(app.text('80%')).toBeVisible();
  await app.goTo('Tabs', { screen: 'Home' }, { pop: true });
  await app.button('Start walk').click();
  await app.walk(100);
  expect((await app.state()).odometer.sources.counter.isLeading).toBe(true);

  await onBench(app, 'Counter off');
  await expect(
    app.text('The step counter stopped, so the phone is counting your steps.')
  ).toBeVisible();
  await app.walk(100);
  expect((await app.state()).odometer).toMatchObject({
    steps: 200,
    sources: { counter: { isLeading: false } },
  });
  expect(await app.posted('notice')).toMatchObject([{ id: 'counter' }]);

  await app.reload();
  await app.goTo('Devices');
  await expect(app.text('Not connected')).toBeVisible();
  await onBench(app, 'Counter off');
  await app.walk(20);
  await expect(app.text('The counter is counting.')).toBeVisible();
});

test('Devices explains each mishap, and forgets a counter after asking', async ({
  app,
}) => {
  await app.open();
  await app.setPermission('bluetooth', 'denied');
  await app.goTo('Devices');
  await app.button('Allow Bluetooth').click();
  await onBench(app, 'Counter off');
  await app.button('Scan for counters').click();
  await expect(app.text('Scanning…')).toBeVisible();
  await app.walk(50);
  await expect(app.text('No counter was found.')).toBeVisible();

  await onBench(app, 'Counter off');
  await pair(app);
  await onBench(app, 'Malformed packet');
  await expect(app.text('Unreadable data')).toBeVisible();
  await app.page.getByLabel('Counter battery').selectOption('No gauge');
  await expect(app.text('Not reported')).toBeVisible();
  await onBench(app, 'Bluetooth off');
  await expect(app.text('Bluetooth is off.')).toBeVisible();

  await app.button('Forget this counter').click();
  await app.button('Forget').click();
  await expect(app.button('Scan for counters')).toBeDisabled();
  expect((await app.state()).devices).toEqual({});
});

test('check 6: an angel wears a halo and is no longer offered in Nearby', async ({
  app,
}) => {
  await app.open();
  await onBench(app, 'Befriend a street cat');
  await switchNearbyOn(app);
  await onBench(app, 'Befriend a street cat');
  const offered = app.screen.getByTestId('may-visit');
  await expect(offered).toContainText('Parcel');

  const [friend, angel] = Object.values((await app.state()).cats);
  const colorsInRoom = () =>
    app.screen
      .getByTestId(`room-cat-${angel.id}`)
      .locator('..')
      .evaluate(cat =>
        [...cat.querySelectorAll('path')].map(path => path.getAttribute('fill'))
      );
  await openRoom(app);
  expect(await colorsInRoom()).not.toEqual(expect.arrayContaining(HALO_COLORS));

  await app.goTo('CatEditor', { catId: angel.id });
  await app.role('switch', 'Angel cat').click();
  await app.button('Save').click();
  await expect(app.role('switch', 'Angel cat')).toBeHidden();
  await expect.poll(colorsInRoom).toEqual(expect.arrayContaining(HALO_COLORS));

  await openFromSettings(app, 'Nearby');
  await expect(offered).toContainText(friend.name);
  await expect(offered).not.toContainText(angel.name);
  await onBench(app, 'Your cat follows');
  await expect(app.button(`Call home: ${friend.name}`)).toBeVisible();
  await expect(offered).toContainText('None at the moment');
});

test('a visitor lives in the room, and a cat that is away can be called home', async ({
  app,
}) => {
  await app.open();
  await onBench(app, 'Befriend a street cat');
  await app.goTo('Nearby');
  await app.role('switch', 'Meet people nearby').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.role('switch', 'Meet people nearby')).not.toBeChecked();

  await switchNearbyOn(app);
  await onBench(app, 'Your cat follows');
  await expect(app.text('Out visiting')).toBeVisible();
  await onBench(app, 'Their cat visits');
  await expect(app.text('Staying with you')).toBeVisible();

  await app.reload();
  const [own, visitor] = Object.values((await app.state()).cats);
  const inRoom = cat => app.screen.getByTestId(`room-cat-${cat.id}`);
  await openRoom(app);
  await expect(inRoom(visitor)).toBeVisible();
  await expect(inRoom(own)).toBeHidden();

  await app.goTo('Nearby');
  await expect(app.role('textbox', 'Nickname')).toHaveValue('Tuna');
  await expect(
    app.text(`${own.name} followed ${own.visitPeer} home`)
  ).toBeVisible();
  await expect(
    app.text(`${visitor.visitPeer}’s cat came to visit`)
  ).toBeVisible();
  await app.button(`Call home: ${own.name}`).click();
  await openRoom(app);
  await expect(inRoom(own)).toBeVisible();
});
