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
    const others = (await notifee.getNotificationCategories())
      .filter(other => other.id !== id)
      .map(other => ({
        id: other.id,
        actions: (other.actions ?? []).map(action => ({
          id: action.id,
          title: action.title,
        })),
      }));
    await notifee.setNotificationCategories([...others, { id, actions }]);
  }

  return createNotifeeNotifier(library, async note => {
    if (note.actions?.length) await setCategory(note.actions);
    return iosNotification(note);
  });
}
