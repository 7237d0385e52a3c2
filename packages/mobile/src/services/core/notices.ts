// The banner at the top of the app, and the one place where failures are shown.

import type { TFunction } from 'i18next';
import { SaveError } from '../../db/store';
import { createSignal, type Signal } from '../../helpers/signal';
import type { NotificationService } from './notifications';
import { Refusal } from './refusal';

interface Notice {
  text: string;
  tone: 'info' | 'problem';
  action?: { label: string; run(): Promise<unknown> };
}

export function createNotices(
  t: TFunction,
  notifications: NotificationService,
  isOpen: Signal<boolean>
) {
  const notice = createSignal<Notice | null>(null);
  // A full disk fails at every step, and must not buzz at each.
  let postedText: string | undefined;
  isOpen.subscribe(() => (postedText = undefined));

  function explain(error: unknown): string {
    if (error instanceof Refusal) return t(error.reason, error.values);
    return t(
      error instanceof SaveError ? 'problems.saveFailed' : 'problems.unexpected'
    );
  }

  return {
    get: notice.get,
    subscribe: notice.subscribe,
    show: notice.set,
    explain,
    report(error: unknown): void {
      const text = explain(error);
      notice.set({ text, tone: 'problem' });
      if (
        isOpen.get() ||
        text === postedText ||
        !(error instanceof SaveError || error instanceof Refusal)
      )
        return;
      postedText = text;
      // If posting fails as well, the banner is still there when the app opens.
      notifications
        .post({
          id: 'problem',
          channel: 'notice',
          title: t('problems.title'),
          body: text,
        })
        .catch(() => {});
    },
  };
}
