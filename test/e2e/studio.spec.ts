// Cat Studio, the Pixel Board and each cat's page, as a keeper uses them.

import type { Locator } from '@playwright/test';
import { expect, test, type App } from './app';

const BOARD_BLUE = '#5a90a0';

const onlyCat = async (app: App) => Object.values((await app.state()).cats)[0];
const choose = (app: App, name: string) => app.role('radio', name).click();
const openTab = (app: App, name: string) => app.role('tab', name).click();
const press = async (app: App, ...names: string[]) => {
  for (const name of names) await app.button(name).click();
};

async function paint(app: App, part: string, color: string) {
  await choose(app, part);
  await app
    .role('radiogroup', part)
    .getByRole('radio', { name: color, exact: true })
    .click();
}

/** One jump from cell to cell, as the fastest finger makes. */
async function stroke(app: App, from: number[], to = from) {
  const board = app.role('img', 'Drawing board, 32 by 32 squares');
  const { x, y, width } = await board.boundingBox();
  const moveTo = ([column, row]: number[]) =>
    app.page.mouse.move(
      x + ((column + 0.5) * width) / 32,
      y + ((row + 0.5) * width) / 32
    );
  await moveTo(from);
  await app.page.mouse.down();
  if (to !== from) await moveTo(to);
  await app.page.mouse.up();
}

function colorsOf(picture: Locator) {
  return picture
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('fill')));
}

async function openPage(app: App, name: string) {
  await app.goTo('CatStudio');
  await press(app, `${name}, Living Room`);
}

test('a cat is made, edited, drawn, reloaded and deleted', async ({ app }) => {
  await app.open();
  await app.goTo('CatStudio');
  await expect(app.text('No cats yet')).toBeVisible();
  await press(app, 'Make a cat');

  await choose(app, 'Scottish Fold');
  await openTab(app, 'Colours');
  await paint(app, 'Main colour', 'Smoke');
  await paint(app, 'Left eye', 'Blue');
  await openTab(app, 'Pattern');
  await choose(app, 'Tuxedo');
  await openTab(app, 'Marks');
  await paint(app, 'Tail tip', 'Ginger');
  await choose(app, 'Kinked');
  await expect
    .poll(() => colorsOf(app.role('img', 'Preview: Scottish Fold, Tuxedo')))
    .toEqual(expect.arrayContaining(['#574b68', '#8ccbea', '#f29b42']));

  await press(app, 'Save');
  await expect(app.text('Enter a name.')).toBeInViewport();
  await app.role('textbox', 'Name').fill('  Sumi ');
  await press(app, 'Save');
  await expect(app.text('Welcome home, Sumi.')).toBeVisible();
  const made = await onlyCat(app);
  await expect(app.screen.getByTestId(`room-cat-${made.id}`)).toBeVisible();
  expect(made).toMatchObject({
    name: 'Sumi',
    breedId: 'scottishFold',
    patternId: 'tuxedo',
    colors: ['#574b68', '#fffaf0', '#fffaf0'],
    markings: {
      leftEye: '#8ccbea',
      rightEye: '#ffc06a',
      tailTip: '#f29b42',
      tail: 'kinked',
    },
  });
  await app.reload();

  await openPage(app, 'Sumi');
  await press(app, 'Edit');
  await app.role('switch', 'Angel cat').click();
  await press(app, 'Draw', 'Blank board');
  await choose(app, 'Blue');
  await stroke(app, [0, 0], [31, 0]);
  await app.role('switch', 'Mirror').click();
  await stroke(app, [0, 1]);
  await stroke(app, [5, 5], [9, 20]);
  await press(app, 'Undo', 'Undo', 'Redo', 'Use this drawing', 'Save');
  await expect(app.button('Edit')).toBeVisible();

  await app.reload();
  const drawing = `${'f'.repeat(33)}${'.'.repeat(30)}f`.padEnd(1024, '.');
  expect(await onlyCat(app)).toMatchObject({
    drawing,
    isAngel: true,
    markings: made.markings,
  });

  // Reopening gives the same cells, so one more dot changes one cell.
  await openPage(app, 'Sumi');
  await press(app, 'Edit', 'Draw');
  await stroke(app, [31, 31]);
  await press(app, 'Use this drawing', 'Save', 'Delete this cat', 'Cancel');
  const { sprite, ...drawn } = await onlyCat(app);
  expect(drawn.drawing).toBe(`${drawing.slice(0, -1)}0`);
  const files = () =>
    app.screen.evaluate(() => window.pawchime.phone.sprites.adapter.list());
  expect(await files()).toEqual([sprite]);

  await press(app, 'Delete this cat', 'Delete', 'Undo', 'Sumi, Living Room');
  expect(await onlyCat(app)).toMatchObject(drawn);
  // The diary comes a moment later, and moves the button.
  await expect(app.text('Favourite spot')).toBeVisible();
  await press(app, 'Delete this cat', 'Delete');
  await expect(app.text('No cats yet')).toBeVisible();
  await app.reload();
  expect([(await app.state()).cats, await files()]).toEqual([{}, []]);
});

test('check 7: the cat in the room uses the drawn sprite', async ({ app }) => {
  await app.open();
  await app.goTo('CatEditor');
  await app.role('textbox', 'Name').fill('Puddle');
  await press(app, 'Draw', 'Blank board', 'Use this drawing');
  await expect(app.text('The board is empty.')).toBeVisible();
  await choose(app, 'Blue');
  await stroke(app, [0, 16], [31, 16]);
  await choose(app, 'Fill');
  await stroke(app, [9, 25]);
  await press(app, 'Use this drawing', 'Save');

  await expect(app.text('Welcome home, Puddle.')).toBeVisible();
  const { id, sprite } = await onlyCat(app);
  const inRoom = app.screen.getByTestId(`room-cat-${id}`).locator('..');
  await expect.poll(() => colorsOf(inRoom)).toContain(BOARD_BLUE);
  expect(await colorsOf(inRoom)).not.toContain('#f29b42');

  const pixels = await app.screen.evaluate(async path => {
    const png = await window.pawchime.phone.sprites.adapter.read(path);
    const context = new OffscreenCanvas(32, 32).getContext('2d');
    context.drawImage(await createImageBitmap(new Blob([png.slice()])), 0, 0);
    return [...context.getImageData(0, 0, 32, 32).data];
  }, sprite);
  const half = (pixel: number[]) => Array(512).fill(pixel).flat();
  expect(pixels).toEqual([
    ...half([0, 0, 0, 0]),
    ...half([0x5a, 0x90, 0xa0, 255]),
  ]);
});

test('chips follow the text, and corrections outlast edits and a restart', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  await openPage(app, 'Mikan');
  await press(app, 'Edit');
  await openTab(app, 'Personality');
  await app.role('textbox', 'Personality').clear();
  await press(app, 'Very chatty.');
  await app
    .role('textbox', 'Habits')
    .fill('怕生，不喜歡紙箱，早上在窗邊曬太陽');
  await expect(app.button('Loves sunbathing (morning)')).toBeVisible();

  await press(
    app,
    'Avoids boxes',
    'Remove: Chatty',
    'Add a trait',
    'Big eater'
  );
  await app.role('textbox', 'Habits').fill('Shy. Hates boxes.');
  await press(app, 'Save');
  await expect(app.button('Edit')).toBeVisible();

  await app.reload();
  await openPage(app, 'Mikan');
  for (const chip of [/^Shy$/, /^Big eater$/, /^Loves boxes$/])
    await expect(app.text(chip)).toBeVisible();
  await expect(app.text(/^Chatty$/)).toBeHidden();

  await press(app, 'Edit');
  await openTab(app, 'Personality');
  await press(app, 'Reset the tags to my words');
  await expect(app.button('Avoids boxes')).toBeVisible();
});

test('leaving asks only when work would be lost', async ({ app }) => {
  await app.open({ samples: ['cat'] });
  const before = await onlyCat(app);
  await openPage(app, 'Mikan');
  await press(app, 'Edit');
  for (const tab of ['Pattern', 'Colours', 'Marks', 'Personality'])
    await openTab(app, tab);
  await press(app, 'Draw', 'Blank board', 'Back', 'Back', 'Edit');

  await app.role('textbox', 'Name').fill('Yuzu');
  await press(
    app,
    'Draw',
    'From this cat',
    'Back',
    'Keep editing',
    'Back',
    'Leave'
  );
  await press(app, 'Back', 'Keep editing');
  await expect(app.role('textbox', 'Name')).toHaveValue('Yuzu');
  await press(app, 'Back', 'Leave');
  await expect(app.role('heading', 'Mikan')).toBeVisible();
  expect(await onlyCat(app)).toEqual(before);
});

test('a failed save keeps the form and its drawing for another try', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  await openPage(app, 'Mikan');
  await press(app, 'Edit', 'Draw', 'From this cat', 'Use this drawing');
  await app.screen.evaluate(() => window.pawchime.phone.disk.failNextWrites(2));
  await press(app, 'Save');
  await expect(app.text('That couldn’t be saved')).toBeVisible();
  await press(app, 'Close', 'Save', 'Edit');
  expect((await onlyCat(app)).sprite).not.toBeNull();

  await press(app, 'Remove the drawing', 'Delete', 'Save');
  await expect
    .poll(() => onlyCat(app))
    .toMatchObject({ drawing: null, sprite: null, patternId: 'tabbyWhite' });
});

test('a cat’s page tells its day and takes it on walks', async ({ app }) => {
  await app.open({ samples: ['home'], at: '2027-04-10T22:30:00+08:00' });
  await openPage(app, 'Latte');
  await expect(app.role('group', /^Favourite spot: \w/)).toBeVisible();
  await expect(
    app.role('group', /^Closest friend: (Mikan|Sumi|Mochi|Ash|You)$/)
  ).toBeVisible();
  await expect(app.text(/^Began the morning \w/)).toBeVisible();
  await press(app, 'Walk with me');
  await expect(app.text('Latte walks with you')).toBeVisible();
  const { cats, settings } = await app.state();
  expect(cats[settings.companionCatId].name).toBe('Latte');
});

test('a full studio refuses another cat before the form opens', async ({
  app,
}) => {
  await app.open({ samples: ['throng', 'throng'] });
  await app.goTo('CatStudio');
  await press(app, 'Make a cat');
  await expect(app.text('You have made 200 cats')).toBeVisible();
  await expect(app.role('textbox', 'Name')).toBeHidden();
  expect(await app.button(/, Living Room$/).count()).toBeLessThan(60);
});

test('a visitor has a page with nothing to change, and is not in the studio', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  const { id: catId } = await onlyCat(app);
  await app.screen.evaluate(id => {
    const { store, clock } = window.pawchime.phone.services;
    const visit = {
      origin: 'visitor',
      visitPeer: 'Momo',
      visitEndsAt: clock.now() + 3_600_000,
    };
    return store.update(draft => void Object.assign(draft.cats[id], visit));
  }, catId);
  await app.goTo('CatStudio');
  await expect(app.text('No cats yet')).toBeVisible();
  await app.goTo('CatProfile', { catId });
  await expect(app.text('Momo')).toBeVisible();
  await expect(app.button(/Edit|Delete|Walk/)).toHaveCount(0);
});
