// Meeting street cats and finding souvenirs, on a walk and afterwards.

import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { seedMeeting } from '../encounters/support';
import { expect, test, type App } from './app';

const CRUMPET = streetCatKind(1);

/** Starts a walk whose first rolls meet these kinds; null is a souvenir. */
async function setOut(app: App, kindIds: (number | null)[], familiarity = 0) {
  await app.screen.evaluate(
    ([seed, known]) =>
      window.pawchime.phone.services.store.update(draft => {
        draft.dice.seed = seed;
        if (known > 0)
          draft.streetCats[1] = {
            id: 1,
            familiarity: known,
            state: 'met',
            metCount: 2,
          };
      }),
    [seedMeeting(...kindIds), familiarity]
  );
  await app.button('Start walk').click();
  await expect(app.button('End walk')).toBeVisible();
}

const card = (app: App) =>
  app.screen.getByTestId('meeting').filter({ visible: true });

test('check 5: a street cat at 80 is fed, becomes a friend and appears in the room', async ({
  app,
}) => {
  await app.open();
  await setOut(app, [1], 80);
  await app.walk(250, 50);
  const familiarity = app.role('progressbar', 'Familiarity');
  await expect(familiarity).toHaveAttribute('aria-valuenow', '80');

  await app.button('Feed').click();
  await expect(familiarity).toHaveAttribute('aria-valuenow', '100');
  await expect(card(app)).toContainText('Crumpet is moving in!');
  await expect(card(app)).toContainText(CRUMPET.story.en[4]);
  await app.button('End walk').click();
  await app.button('Done').click();

  await app.role('tab', 'Collection').click();
  await app.button('Crumpet, Friend').click();
  await app.button('Visit at home').click();
  const [id] = Object.keys((await app.state()).cats);
  await expect(app.screen.getByTestId(`room-cat-${id}`)).toBeVisible();
});

test('a cat takes one feed and one pet, and is left behind by walking on', async ({
  app,
}) => {
  await app.open({ samples: ['cat'] });
  await setOut(app, [1]);
  await app.walk(250, 50);
  await app.button('Pet').click();
  await expect(app.text(CRUMPET.pettedLine.en)).toBeVisible();
  await expect(card(app)).toContainText(CRUMPET.story.en[0]);
  await expect(app.button('Pet')).toBeDisabled();

  await app.button('Feed').dblclick();
  await expect(app.text(CRUMPET.fedLine.en)).toBeVisible();
  await expect(card(app)).toContainText(CRUMPET.story.en[1]);
  await app.walk(100, 50);
  await expect(card(app)).toBeHidden();
});

test('an answer from the watch or a notification shows on the phone', async ({
  app,
}) => {
  await app.open();
  await setOut(app, [1]);
  await app.walk(250, 50);
  await expect(app.button('Feed')).toBeEnabled();
  await app.screen.evaluate(() =>
    window.pawchime.phone.services.encounters.answer(1, 'feed')
  );
  await expect(app.button('Feed')).toBeDisabled();
  await expect(card(app)).toContainText('20 / 100');
});

test('unanswered meetings wait in the summary and on Home, and a souvenir reaches the room', async ({
  app,
}) => {
  await app.open();
  await setOut(app, [1, null]);
  await app.walk(250, 50);
  await app.button('Later').click();
  await expect(card(app)).toBeHidden();
  await app.walk(250, 50);
  await expect(app.button('Pick up')).toBeVisible();
  await app.button('End walk').click();
  const waiting = app.button('Waiting for you, 1 meeting, 1 souvenir');
  await expect(waiting).toBeVisible();

  await app.reload();
  await waiting.click();
  const name = await card(app).getByRole('heading').innerText();
  for (const label of ['Pick up', 'Continue', 'Feed', 'Pet', 'Continue'])
    await app.button(label).click();
  await expect(app.text('Nobody is waiting')).toBeVisible();
  await app.button('Done').click();

  await app.role('tab', 'Collection').click();
  await expect(app.button('Crumpet, Familiarity 40')).toBeVisible();
  await expect(app.button(/^Not met yet/)).toHaveCount(15);
  await app.role('radio', 'Souvenirs').click();
  await app.button(`${name}, Your first one`).click();
  await app.button('Put in Living Room').click();
  await expect(app.button('Back on the shelf')).toBeVisible();
  const { souvenirs, settings } = await app.state();
  expect(Object.values(souvenirs)).toMatchObject([
    { roomId: settings.currentRoomId },
  ]);
});

test('a friend who left brings a present, and can be invited back', async ({
  app,
}) => {
  await app.open();
  await setOut(app, [1], 100);
  await app.walk(250, 50);
  await expect(card(app)).toContainText('Crumpet brought you a present.');
  await app.goTo('StreetCat', { kindId: 1 });
  await app.button('Invite back').click();
  await expect(app.button('Visit at home')).toBeVisible();
  expect(Object.values((await app.state()).cats)).toMatchObject([
    { name: 'Crumpet' },
  ]);
});

test('the companion is chosen from a crowd, of which only a part is drawn', async ({
  app,
}) => {
  await app.open();
  await setOut(app, []);
  await expect(app.button('Make a cat')).toBeVisible();
  await app.screen.evaluate(() => window.pawchime.addSample('throng'));
  await app.button('Walking with, Mikan').click();
  await expect(app.role('radio', 'Mikan')).toBeChecked();
  expect(await app.screen.getByRole('radio').count()).toBeLessThan(60);
  await app.role('radio', 'Sumi').click();
  await expect(app.button('Walking with, Sumi')).toBeVisible();
});

test("a cat's page plays its buzz on the phone", async ({ app }) => {
  await app.open();
  await app.goTo('StreetCat', { kindId: CRUMPET.id });
  await app.button('Feel it on the phone').click();
  expect(
    await app.screen.evaluate(() => window.pawchime.phone.watch.buzzes.get())
  ).toMatchObject([{ on: 'phone', beats: CRUMPET.signature }]);
});
