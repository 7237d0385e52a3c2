// Whether an alarm's chime is sounding, so that other sound can give way.

import { SOUND_FILES } from '@pawchime/shared/sound/catalog';
import { alarmsIn } from '../../db/selectors';
import { createSignal, type Signal } from '../../helpers/signal';
import type { Core } from '../core/core';

/** The system plays the chime, and gets a second to start it. */
const CHIME_MS = (SOUND_FILES.alarm_chime.seconds + 1) * 1000;

export function watchChime({ store, clock }: Core): Signal<boolean> {
  const isChiming = createSignal(false);
  let cancelEnd: (() => void) | undefined;

  store.subscribe((state, before) => {
    const hasNewAlert = alarmsIn(state, 'reached').some(
      ({ id }) => before.alarms[id]?.state !== 'reached'
    );
    if (!hasNewAlert) return;
    cancelEnd?.();
    cancelEnd = clock.after(CHIME_MS, () => isChiming.set(false));
    isChiming.set(true);
  });
  return isChiming;
}
