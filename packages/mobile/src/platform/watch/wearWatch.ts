// The link to a Wear OS watch, through the app's own wear-link module.

import type { AppRegistry } from 'react-native';
import { createInbox } from './inbox';
import type { WatchLink } from './types';

export interface WearLinkModule {
  hasWatch(): Promise<boolean>;
  /** False when no watch is within Bluetooth range. */
  send(text: string): Promise<boolean>;
  addListener(
    event: 'onWatchChange',
    listener: (change: { hasWatch: boolean }) => void
  ): unknown;
}

/** Started by the module for each message, with or without a screen. */
const MESSAGE_TASK = 'WearMessage';

export function createWearLink(
  native: WearLinkModule,
  registry: Pick<typeof AppRegistry, 'registerHeadlessTask'>
): WatchLink {
  const { deliver, isPresent, onMessage } = createInbox();

  registry.registerHeadlessTask(
    MESSAGE_TASK,
    () => (message: { text: string }) => deliver(message.text)
  );
  native.addListener('onWatchChange', ({ hasWatch }) =>
    isPresent.set(hasWatch)
  );
  // A phone without Play services refuses every call, which means no watch.
  native.hasWatch().then(isPresent.set, () => {});

  return {
    isPresent,
    onMessage,
    send: text => native.send(text).catch(() => false),
  };
}
