// Looks for step counters for a little while, when the user asks.

import { COUNTER_STEPS } from '@pawchime/shared/counter/packet';
import { SECOND } from '@pawchime/shared/time/localTime';
import { createSignal } from '../../helpers/signal';
import type { Sighting, Stop } from '../../platform/radio/types';
import type { Core } from '../core/core';
import { keepRadioTask } from './radioTask';

const SEARCH_MS = 20 * SECOND;

type SearchStatus = 'idle' | 'scanning' | 'finished' | 'failed';

export function createCounterSearch(core: Core) {
  const status = createSignal<SearchStatus>('idle');
  const found = createSignal<Sighting[]>([]);

  function sight(sighting: Sighting): void {
    const known = found.get();
    const index = known.findIndex(each => each.id === sighting.id);
    if (index < 0) found.set([...known, sighting]);
    // A name comes in a packet of its own, sometimes later.
    else if (sighting.name && !known[index]?.name)
      found.set(known.with(index, sighting));
  }

  function scan(service: string): Stop {
    const stops = [
      core.platform.radio.scan(service, sight, () => status.set('failed')),
      core.clock.after(SEARCH_MS, () => status.set('finished')),
    ];
    return () => stops.forEach(stop => stop());
  }

  const review = keepRadioTask(
    core,
    () => (status.get() === 'scanning' ? COUNTER_STEPS.service : null),
    scan
  );
  status.subscribe(now => {
    if (now !== 'finished') found.set([]);
    review();
  });

  return {
    status,
    found,
    async start(): Promise<void> {
      await core.permissions.ask('bluetooth');
      if (core.permissions.isGranted('bluetooth')) status.set('scanning');
    },
    stop: () => status.set('idle'),
  };
}
