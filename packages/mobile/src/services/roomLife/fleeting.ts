// A value that is shown for a while and then goes back to null.

import { createSignal } from '../../helpers/signal';
import type { Clock } from '../../platform/system/types';

export function createFleeting<T>(clock: Clock) {
  const shown = createSignal<T | null>(null);
  let cancel = () => {};

  function hide(): void {
    cancel();
    shown.set(null);
  }

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    hide,
    show(value: T, ms: number): void {
      cancel();
      cancel = clock.after(ms, hide);
      shown.set(value);
    },
  };
}
