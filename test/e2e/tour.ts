// Every screen that the navigator has, so that a new one cannot be left out.

import { MASCOT } from '@pawchime/mobile/src/config/mascot';
import type { App } from './app';

const TABS = ['LivingRoom', 'Collection', 'Settings', 'Home'];

/** Each screen's name, with the arguments that open it. */
export async function everyScreen(app: App) {
  const { cats, walks, settings } = await app.state();
  const [catId] = Object.keys(cats);
  const [walkId] = Object.keys(walks);
  const params = {
    CatProfile: catId ? { catId } : null,
    WalkSummary: walkId ? { walkId } : null,
    PixelBoard: { cat: MASCOT },
    RoomEditor: { roomId: settings.currentRoomId },
    ShopItem: { catalogId: 'catTree' },
    Souvenir: { typeId: 'acorn' },
    StreetCat: { kindId: 1 },
  };
  const names = await app.screen.evaluate(
    () => window.pawchime.navigation.getRootState().routeNames
  );
  return [
    ...TABS.map(screen => ({ name: screen, route: ['Tabs', { screen }] })),
    ...names
      .filter(name => name !== 'Tabs' && params[name] !== null)
      .map(name => ({ name, route: [name, params[name]] })),
  ];
}

export const goHome = (app: App) =>
  app.goTo('Tabs', { screen: 'Home' }, { pop: true });

/** Collects what `inspect` finds on each screen, under the screen's name. */
export async function tour(
  app: App,
  inspect: (name: string) => Promise<string[]>
) {
  const findings = [];
  for (const { name, route } of await everyScreen(app)) {
    await app.goTo(...route);
    await app.screen.waitForFunction(
      wanted => window.pawchime.navigation.getCurrentRoute().name === wanted,
      name
    );
    // Some parts are drawn just after the first paint.
    await app.page.waitForTimeout(300);
    findings.push(...(await inspect(name)).map(each => `${name}: ${each}`));
    await goHome(app);
  }
  return findings;
}

/** A walk under way, with one alarm that has rung and one that has not. */
export async function beMidWalk(app: App) {
  await app.screen.evaluate(async () => {
    const { alarms, walks } = window.pawchime.phone.services;
    const usual = { label: '', punctual: true, repeat: false };
    await alarms.arm(
      { ...usual, type: 'steps', target: 200 },
      { ...usual, type: 'distance', target: 500 }
    );
    await walks.start();
  });
  await app.walk(210, 70);
  await app.screen.waitForFunction(
    () => window.pawchime.navigation.getCurrentRoute().name === 'Alerts'
  );
  await goHome(app);
}
