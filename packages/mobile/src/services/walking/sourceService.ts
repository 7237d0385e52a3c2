// Runs the phone's step counter while motion is allowed, lets the external
// counter in when it is the chosen source, and says when that one drops out.

import type { StepReading } from '@pawchime/shared/walking/gauge';
import {
  leadingSource,
  type StepSourceId,
} from '@pawchime/shared/walking/sources';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import type { OdometerService } from './odometerService';

export function createSourceService(
  core: Core & { odometer: OdometerService }
) {
  const { store, clock, permissions, platform, odometer, run, t } = core;
  let isListening = false;

  async function listen(wanted: boolean): Promise<void> {
    if (wanted === isListening) return;
    isListening = wanted;
    if (!wanted) return platform.steps.stop();
    try {
      await platform.steps.start(
        reading => run(odometer.take({ from: 'phone', ...reading })),
        store.get().odometer.sources.phone?.at ?? null
      );
    } catch (error) {
      isListening = false;
      throw error;
    }
  }

  async function takeInPendingSteps(): Promise<void> {
    if (isListening) await platform.steps.flush();
    await odometer.save();
  }

  /** For changes that start or stop counting, so that earlier steps stay out of them. */
  async function afterPendingSteps<T>(change: (draft: State) => T): Promise<T> {
    await takeInPendingSteps();
    return store.update(change);
  }

  function announceFallback(): void {
    const body = t('walk.counterLostBody');
    core.notices.show({ text: body, tone: 'info' });
    run(
      core.notifications.post({
        id: 'counter',
        channel: 'notice',
        title: t('walk.counterLostTitle'),
        body,
      })
    );
  }

  const listenIfAllowed = () => listen(permissions.isGranted('motion'));
  permissions.subscribe(() => run(listenIfAllowed()));
  platform.system.isOpen.subscribe(
    isOpen => isOpen && run(listenIfAllowed().then(takeInPendingSteps))
  );
  store.subscribe((state, before) => {
    const wasLeading = before.odometer.sources.counter?.isLeading;
    const isLeading = state.odometer.sources.counter?.isLeading;
    if (wasLeading === true && isLeading === false) announceFallback();
    if (wasLeading === false && isLeading !== false)
      run(core.notifications.cancel('counter'));
  });
  core.notifications.handle('counter', action => {
    if (action === 'open') core.requestedScreen.set('Devices');
  });
  core.lifecycle.add({
    start: listenIfAllowed,
    stop: () => listen(false),
  });

  return {
    afterPendingSteps,

    isUsable: (state: State) =>
      permissions.isGranted('motion') ||
      leadingSource(state.odometer.sources) === 'device',

    async choose(source: StepSourceId): Promise<void> {
      await afterPendingSteps(
        draft => void (draft.settings.stepSource = source)
      );
      await odometer.take({ from: 'counterDropped', at: clock.now() });
    },

    async takeCounterReading(reading: StepReading): Promise<void> {
      if (store.get().settings.stepSource === 'device')
        await odometer.take({ from: 'counter', ...reading });
    },

    loseCounter: () => odometer.take({ from: 'counterLost', at: clock.now() }),
  };
}

export type SourceService = ReturnType<typeof createSourceService>;
