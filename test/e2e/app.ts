// The app as browser tests hold it. A test fails if the console is not clean
// or if anything is requested from beyond the app's own origin.

import { test as base, expect, type Frame, type Page } from '@playwright/test';

/** With `test.use(WITH_BENCH)`, `page` is the bench and `app.screen` its phone. */
export const WITH_BENCH = { viewport: { width: 1280, height: 900 } };

const SPRING_MORNING = '2027-04-10T10:00:00+08:00';

export class App {
  screen!: Frame;

  constructor(readonly page: Page) {}

  private async attach() {
    await this.page.waitForFunction(() =>
      window.pawchime?.navigation.isReady()
    );
    this.screen = this.page.frame('phone') ?? this.page.mainFrame();
  }

  /** A fresh install, at its first screen. */
  async install(at = SPRING_MORNING) {
    await this.page.goto('/');
    await this.attach();
    await this.travelTo(at);
  }

  /** Past onboarding, with every permission granted. */
  async open({ at = SPRING_MORNING, samples = [], ...settings } = {}) {
    await this.install(at);
    for (const name of ['motion', 'location', 'notifications', 'bluetooth'])
      await this.setPermission(name, 'granted');
    // Every run then meets the same street cats.
    await this.screen.evaluate(() =>
      window.pawchime.phone.services.store.update(
        draft => void (draft.dice.seed = 1)
      )
    );
    for (const name of samples)
      await this.screen.evaluate(each => window.pawchime.addSample(each), name);
    await this.change({ ...settings, isOnboarded: true });
    await expect(this.screen.getByTestId('today')).toBeVisible();
  }

  /** The same as killing the app and starting it again. */
  async reload() {
    await this.page.reload();
    await this.attach();
  }

  change(settings) {
    return this.screen.evaluate(
      changes => window.pawchime.phone.services.settings.change(changes),
      settings
    );
  }

  setPermission(...args) {
    return this.screen.evaluate(
      ([name, status]) => window.pawchime.phone.setPermission(name, status),
      args
    );
  }

  travelTo(at, timeZone = 'Asia/Taipei') {
    return this.screen.evaluate(
      args => window.pawchime.travelTo(...args),
      [at, timeZone]
    );
  }

  walk(steps, perReading = 10) {
    return this.screen.evaluate(
      args => window.pawchime.walk(...args),
      [steps, perReading]
    );
  }

  goTo(...route) {
    return this.screen.evaluate(
      args => window.pawchime.navigation.navigate(...args),
      route
    );
  }

  state() {
    return this.screen.evaluate(() =>
      window.pawchime.phone.services.store.get()
    );
  }

  async posted(channel) {
    const notes = await this.screen.evaluate(() =>
      window.pawchime.phone.tray.posted.get()
    );
    return notes.filter(note => note.channel === channel);
  }

  role(role, name) {
    return this.screen
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  button(name) {
    return this.role('button', name);
  }

  text(text) {
    return this.screen.getByText(text).filter({ visible: true });
  }
}

export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, use) => {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.stack));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()))
        complaints.push(message.text());
    });
    context.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL)
        complaints.push(`Requested ${request.url()}`);
    });
    await use(new App(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
