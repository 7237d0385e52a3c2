// Keeps the lock screen's status current, with as few updates as will do.

import { SECOND } from '@pawchime/shared/time/localTime';
import { shallowEqual } from 'fast-equals';
import { openWalk } from '../../db/selectors';
import type { LiveStatus } from '../../platform/pocket/types';
import type { Core } from '../core/core';
import { currentStatus, privateStatus } from './statusText';
import { createTimer } from './timer';

// iOS rations the updates of a Live Activity.
const UPDATE_EVERY_MS = { service: 5 * SECOND, location: 15 * SECOND };

export function createLiveStatus(core: Core) {
  const { store, clock, run, t } = core;
  const { pocket, system } = core.platform;
  const nextUpdate = createTimer(clock, update);
  let isStarted = false;
  let shown: LiveStatus | undefined;
  let shownAt = 0;

  function show(status: LiveStatus): Promise<void> {
    shown = status;
    shownAt = clock.now();
    return pocket.show(status, () =>
      t('pocket.asOf', { time: core.format().time(shownAt) })
    );
  }

  function update(): void {
    nextUpdate.cancel();
    if (!isStarted) return;
    const status = currentStatus(core);
    if (!shallowEqual(status, shown)) run(show(status));
  }

  function updateWhenDue(): void {
    const waitMs =
      UPDATE_EVERY_MS[pocket.keepAlive] - Math.abs(clock.now() - shownAt);
    if (waitMs <= 0) update();
    // The day's count needs no timer: it catches up when the screen lights.
    else if (shown?.kind === 'live') nextUpdate.runWithin(waitMs);
  }

  store.subscribe((state, before) => {
    const isNews =
      state.alarms !== before.alarms ||
      state.settings !== before.settings ||
      openWalk(state)?.id !== openWalk(before)?.id;
    if (isNews) update();
    else if (state.days !== before.days) updateWhenDue();
  });
  core.i18n.on('languageChanged', update);
  system.isOpen.subscribe(isOpen => {
    // Brings back a status that was swiped away or has expired.
    if (isOpen) shown = undefined;
    update();
  });
  core.lifecycle.add({
    start() {
      isStarted = true;
      update();
    },
    stop() {
      isStarted = false;
      nextUpdate.cancel();
      return show(privateStatus(core));
    },
  });

  return { updateWhenDue };
}
