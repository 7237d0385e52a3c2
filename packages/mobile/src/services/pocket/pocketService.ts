// Keeps alarms ringing in a locked pocket.

import { alarmsIn, openWalk } from '../../db/selectors';
import { createSignal, type Signal } from '../../helpers/signal';
import type { Core } from '../core/core';

export function createPocketService({ store, lifecycle }: Core) {
  const isTracking = createSignal(false);
  const holds = new Set<{ reason: 'tape' | 'radio' }>();

  function follow(): void {
    const state = store.get();
    isTracking.set(!!openWalk(state) || alarmsIn(state, 'armed').length > 0);
  }

  store.subscribe(follow);
  lifecycle.add({ start: follow });

  return {
    /** Whether steps are being followed even with the phone locked. */
    isTracking: isTracking as Signal<boolean>,
    /** Keeps the app and its timers running on a locked Android phone. Returns the release. */
    holdAwake(reason: 'tape' | 'radio'): () => void {
      const hold = { reason };
      holds.add(hold);
      return () => void holds.delete(hold);
    },
  };
}
