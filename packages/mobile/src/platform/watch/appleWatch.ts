// The link to an Apple Watch, through react-native-watch-connectivity.

import type * as Connectivity from 'react-native-watch-connectivity';
import { createInbox } from './inbox';
import type { WatchLink } from './types';

type Library = Pick<
  typeof Connectivity,
  | 'getIsWatchAppInstalled'
  | 'getReachability'
  | 'sendMessage'
  | 'updateApplicationContext'
  | 'watchEvents'
>;

export function createAppleWatchLink(library: Library): WatchLink {
  const { deliver, isPresent, onMessage } = createInbox();

  // First, because the library lets its held events go when anything listens.
  library.watchEvents.on('message', ({ text }) => void deliver(text));
  library.watchEvents.on('installed', isPresent.set);
  // Until the session is active this says no, and the event above corrects it.
  void library.getIsWatchAppInstalled().then(isInstalled => {
    if (isInstalled) isPresent.set(true);
  });

  const sendNow = (text: string) =>
    new Promise<boolean>(resolve =>
      library.sendMessage(
        { text },
        () => resolve(true),
        () => resolve(false)
      )
    );

  return {
    isPresent,
    onMessage,
    async send(text) {
      if (await library.getReachability()) return sendNow(text);
      // Nothing wakes the watch app, so leave the newest scene for it to find.
      library.updateApplicationContext({ text });
      return false;
    },
  };
}
