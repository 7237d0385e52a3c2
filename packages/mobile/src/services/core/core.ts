// What every service is built on: the store, the platform, words and notices.

import { openStore } from '../../db/store';
import { createSignal } from '../../helpers/signal';
import { createFormat } from '../../i18n/format';
import { createI18n } from '../../i18n/i18n';
import type { Platform } from '../../platform/types';
import { freshContents } from './freshContents';
import { createLifecycle } from './lifecycle';
import { createNotices } from './notices';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';

type RequestedScreen = 'Alerts' | 'Walk' | 'Meetings' | 'Devices' | 'CatEditor';

export async function createCore(platform: Platform) {
  const { clock, system, notifier } = platform;
  const store = await openStore(await platform.openDatabase(), () =>
    freshContents(system)
  );
  const i18n = createI18n(store.get().settings.language);
  const permissions = await createPermissionService(platform.permissions);
  const notifications = createNotificationService(notifier, permissions);
  const notices = createNotices(i18n.t, notifications, system.isOpen);
  const lifecycle = createLifecycle(notices.report);
  const running = new Set<Promise<unknown>>();

  /** For work that nobody awaits: its failure is shown to the user. */
  function run(work: Promise<unknown>): void {
    const done = work.catch(notices.report).finally(() => running.delete(done));
    running.add(done);
  }

  store.subscribe(({ settings }, before) => {
    if (settings.language !== before.settings.language)
      run(i18n.changeLanguage(settings.language));
  });
  system.isOpen.subscribe(isOpen => isOpen && run(permissions.refresh()));
  lifecycle.add({
    forget() {
      notices.show(null);
      return notifier.cancelAll();
    },
  });

  return {
    platform,
    clock,
    store,
    i18n,
    t: i18n.t,
    format: () => createFormat(i18n.t, store.get().settings, clock),
    permissions,
    notifications,
    notices,
    /** Waits here until a navigator is there to open it. */
    requestedScreen: createSignal<RequestedScreen | null>(null),
    lifecycle,
    run,
    /** Resolves when nothing is left running, so that a background task may end. */
    async idle(): Promise<void> {
      while (running.size > 0) await Promise.all(running);
    },
  };
}

export type Core = Awaited<ReturnType<typeof createCore>>;
