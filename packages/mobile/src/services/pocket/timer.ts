// One timer that can be asked for at every step without being set again.

import type { Clock } from '../../platform/system/types';

export function createTimer(clock: Clock, run: () => void) {
  let pending: { at: number; cancel(): void } | undefined;

  function cancel(): void {
    pending?.cancel();
    pending = undefined;
  }

  return {
    cancel,
    /** An earlier run that is already due stays as it is. */
    runWithin(ms: number): void {
      const at = clock.now() + ms;
      if (pending && pending.at <= at) return;
      cancel();
      pending = {
        at,
        cancel: clock.after(ms, () => {
          pending = undefined;
          run();
        }),
      };
    },
  };
}
