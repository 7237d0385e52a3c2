// Holds a watch's messages until the services are there to read them.

import { createSignal } from '../../helpers/signal';
import type { WatchListener } from './types';

export function createInbox() {
  const isPresent = createSignal(false);
  let setListener: (listener: WatchListener) => void;
  const listener = new Promise<WatchListener>(
    resolve => (setListener = resolve)
  );

  return {
    isPresent,
    onMessage: (next: WatchListener) => setListener(next),
    async deliver(text: unknown): Promise<void> {
      if (typeof text !== 'string') return;
      // Neither system reports every change of presence, but a message proves it.
      isPresent.set(true);
      await listener.then(read => read(text));
    },
  };
}
