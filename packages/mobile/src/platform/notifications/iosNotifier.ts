// Notes as iOS shows them.

import type { Notification } from '@notifee/react-native';
import { createNotifeeNotifier, type NotifeeLibrary } from './notifeeNotifier';
import {
  CHANNEL_SOUNDS,
  type Note,
  type NoteAction,
  type Notifier,
} from './types';

const categoryIdOf = (actions: NoteAction[]) =>
  actions.map(action => action.id).join('+');

// Again needs a new location session, which only an open app can begin.
const iosAction = ({ id, title }: NoteAction) => ({
  id,
  title,
  foreground: id === 'again',
});

export function iosNotification(note: Note): Notification {
  const { id, title, body, channel, actions = [] } = note;
  const urgency = channel === 'alarm' ? 'timeSensitive' : 'active';
  return {
    id,
    title,
    body,
    ios: {
      threadId: channel,
      ...(note.isQuiet
        ? { interruptionLevel: 'passive' }
        : {
            interruptionLevel: urgency,
            sound: `${CHANNEL_SOUNDS[channel]}.wav`,
          }),
      ...(actions.length > 0 && { categoryId: categoryIdOf(actions) }),
    },
  };
}

export function createIosNotifier(library: NotifeeLibrary): Notifier {
  const notifee = library.default;

  // Buttons belong to a category. Setting it at each post keeps their language
  // current, and the others are set again because iOS replaces them all.
  async function setCategory(actions: NoteAction[]): Promise<void> {
    const id = categoryIdOf(actions);
    const others = (await notifee.getNotificationCategories()).filter(
      other => other.id !== id
    );
    await notifee.setNotificationCategories(
      [...others, { id, actions }].map(category => ({
        id: category.id,
        actions: (category.actions ?? []).map(iosAction),
      }))
    );
  }

  return createNotifeeNotifier(library, async note => {
    if (note.actions?.length) await setCategory(note.actions);
    return iosNotification(note);
  });
}
