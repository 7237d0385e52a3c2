// Posts notes through Notifee, and hands on the user's responses to them.

import type * as Notifee from '@notifee/react-native';
import pLimit from 'p-limit';
import type { Note, NoteResponse, Notifier } from './types';

export type NotifeeLibrary = typeof Notifee;

type Listener = (response: NoteResponse) => Promise<void>;

export function createNotifeeNotifier(
  { default: notifee, EventType }: NotifeeLibrary,
  prepare: (note: Note) => Promise<Notifee.Notification>
): Notifier {
  // Notifee works on several threads, where a cancel could overtake its post.
  const inTurn = pLimit(1);
  let setListener: (listener: Listener) => void;
  const listening = new Promise<Listener>(resolve => (setListener = resolve));

  function actionOf({ type, detail }: Notifee.Event): string | undefined {
    if (type === EventType.PRESS) return 'open';
    if (type === EventType.DISMISSED) return 'swipe';
    return type === EventType.ACTION_PRESS ? detail.pressAction?.id : undefined;
  }

  async function respond(event: Notifee.Event): Promise<void> {
    const id = event.detail.notification?.id;
    const action = actionOf(event);
    if (!id || !action) return;
    const listener = await listening;
    await listener({ id, action });
  }

  notifee.onBackgroundEvent(respond);
  notifee.onForegroundEvent(event => void respond(event));

  return {
    post: note =>
      inTurn(async () => {
        await notifee.displayNotification(await prepare(note));
      }),
    cancel: id => inTurn(() => notifee.cancelDisplayedNotification(id)),
    cancelAll: () => inTurn(() => notifee.cancelDisplayedNotifications()),
    shownIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(
        shown => shown.id ?? []
      ),
    onResponse: listener => setListener(listener),
  };
}
