// Notes as Android shows them.

import { LIGHT_THEME } from '../../theme/theme';
import { androidChannel } from './androidChannels';
import { createNotifeeNotifier, type NotifeeLibrary } from './notifeeNotifier';
import type { Notifier } from './types';

/** The press action with which Notifee opens the app. */
const OPEN_APP = 'default';

// On Android, Notifee reads every text as HTML.
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

export function createAndroidNotifier(library: NotifeeLibrary): Notifier {
  const { AndroidCategory, AndroidStyle, AndroidVisibility } = library;

  const notifier = createNotifeeNotifier(library, async note => {
    const body = escapeHtml(note.body);
    return {
      id: note.id,
      title: escapeHtml(note.title),
      body,
      android: {
        channelId: androidChannel(note.channel).id,
        smallIcon: 'notification_icon',
        color: LIGHT_THEME.colors.accentEdge,
        visibility: AndroidVisibility.PUBLIC,
        // Do Not Disturb lets this category through unless told otherwise.
        ...(note.channel === 'alarm' && { category: AndroidCategory.ALARM }),
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
        showTimestamp: true,
        pressAction: { id: OPEN_APP },
        actions: (note.actions ?? []).map(action => ({
          title: escapeHtml(action.title),
          pressAction: { id: action.id },
        })),
      },
    };
  });

  return {
    ...notifier,
    onResponse(listener) {
      notifier.onResponse(listener);
      // The event of a press that starts the app can be sent before anything
      // listens. Opening twice does no harm, which is not true of an action.
      void library.default.getInitialNotification().then(initial => {
        const id = initial?.notification.id;
        if (id && initial.pressAction?.id === OPEN_APP)
          return listener({ id, action: 'open' });
      });
    },
  };
}
