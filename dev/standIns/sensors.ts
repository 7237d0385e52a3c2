// The pretend phone's step counter and GPS receiver.

import type { LocationSource } from '@pawchime/mobile/src/platform/location/types';
import type { StepSource } from '@pawchime/mobile/src/platform/steps/types';
import type { StepReading } from '@pawchime/shared/walking/gauge';
import type { Fix } from '@pawchime/shared/walking/track';
import type { Host } from './host';

type Count = Omit<StepReading, 'at'>;

export function createPedometerStandIn({ clock, remember, permissions }: Host) {
  const latest = remember<Count | null>('pedometer', null);
  let listener: ((reading: StepReading) => void) | undefined;

  function report(count: Count): void {
    latest.set(count);
    if (permissions.get().motion === 'granted')
      listener?.({ ...count, at: clock.now() });
  }

  const adapter: StepSource = {
    start: async onReading => void (listener = onReading),
    stop: async () => (listener = undefined),
    // Every reading is delivered at once, so none is ever pending.
    flush: async () => {},
  };

  return {
    adapter,
    report,
    /** Adds to the count as it stands; 0 repeats it, as a sensor does when it wakes. */
    add(steps: number): void {
      const { count, run } = latest.get() ?? { count: 0, run: '1' };
      report({ count: count + steps, run });
    },
  };
}

export function createGpsStandIn({ permissions }: Host) {
  let listener: ((fix: Fix) => void) | undefined;
  const adapter: LocationSource = { onFix: next => (listener = next) };
  return {
    adapter,
    report(fix: Fix): void {
      if (permissions.get().location === 'granted') listener?.(fix);
    },
  };
}
