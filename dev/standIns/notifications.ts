// The pretend phone's notification tray, which records what is posted.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type {
  Note,
  NoteResponse,
  Notifier,
} from '@pawchime/mobile/src/platform/notifications/types';
import type { Host } from './host';

export function createTrayStandIn({ remember }: Host) {
  const shown = remember<Note[]>('tray', []);
  const posted = createSignal<Note[]>([]);
  let listener: ((response: NoteResponse) => Promise<void>) | undefined;

  const without = (id: string) => shown.get().filter(note => note.id !== id);

  const adapter: Notifier = {
    async post(note) {
      shown.set([note, ...without(note.id)]);
      posted.set([...posted.get(), note]);
    },
    cancel: async id => shown.set(without(id)),
    cancelAll: async () => shown.set([]),
    shownIds: async () => shown.get().map(note => note.id),
    onResponse: next => (listener = next),
  };

  return {
    adapter,
    shown,
    /** Every post, oldest first. */
    posted,
    async respond(id: string, action: string): Promise<void> {
      shown.set(without(id));
      await listener?.({ id, action });
    },
  };
}
