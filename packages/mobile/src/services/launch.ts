// Starts the services once, whether a screen or a background event comes first.

import { languageFor } from '@pawchime/shared/text/language';
import type { i18n } from 'i18next';
import { createSignal } from '../helpers/signal';
import { createI18n } from '../i18n/i18n';
import type { Platform } from '../platform/types';
import { startServices, type Services } from './services';

type Outcome =
  | { status: 'starting' }
  | { status: 'running'; services: Services }
  | { status: 'failed'; cause: string; i18n: i18n };

export function launch(platform: Platform) {
  const outcome = createSignal<Outcome>({ status: 'starting' });

  function start(): void {
    outcome.set({ status: 'starting' });
    startServices(platform).then(
      services => outcome.set({ status: 'running', services }),
      (error: Error) =>
        outcome.set({
          status: 'failed',
          cause: String(error.cause ?? error),
          i18n: createI18n(languageFor(platform.system.locales())),
        })
    );
  }

  start();
  return { get: outcome.get, subscribe: outcome.subscribe, retry: start };
}

export type Launch = ReturnType<typeof launch>;
