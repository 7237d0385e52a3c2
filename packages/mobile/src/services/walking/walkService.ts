// Starts and ends walks. One is open at a time, and it closes itself after
// two hours without a step.

import { leadingSource } from '@pawchime/shared/walking/sources';
import { openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { closeIdleWalk, WALK_CLOSES_AFTER_MS } from './credit';
import type { SourceService } from './sourceService';

export function createWalkService({
  store,
  clock,
  platform,
  lifecycle,
  run,
  sources,
}: Core & { sources: SourceService }) {
  let cancelIdleCheck = () => {};

  async function checkIdle(): Promise<void> {
    if (openWalk(store.get()))
      await sources.afterPendingSteps(draft =>
        closeIdleWalk(draft, clock.now())
      );
    scheduleIdleCheck();
  }

  function scheduleIdleCheck(): void {
    cancelIdleCheck();
    const walk = openWalk(store.get());
    if (walk)
      cancelIdleCheck = clock.after(
        walk.lastStepAt + WALK_CLOSES_AFTER_MS - clock.now(),
        () => run(checkIdle())
      );
  }

  function startIn(draft: State): void {
    const now = clock.now();
    closeIdleWalk(draft, now);
    if (openWalk(draft)) return;
    const id = platform.system.newId();
    const source = leadingSource(draft.odometer.sources);
    draft.walks[id] = {
      id,
      startAt: now,
      endAt: null,
      lastStepAt: now,
      steps: 0,
      cm: 0,
      source,
      coinsEarned: 0,
      gpsSteps: 0,
      gpsCm: 0,
    };
  }

  function endIn(draft: State): void {
    closeIdleWalk(draft, clock.now());
    const walk = openWalk(draft);
    if (walk) walk.endAt = Math.max(walk.startAt, clock.now());
  }

  store.subscribe((state, before) => {
    if (openWalk(state)?.id !== openWalk(before)?.id) scheduleIdleCheck();
  });
  platform.system.isOpen.subscribe(isOpen => isOpen && run(checkIdle()));
  lifecycle.add({ start: checkIdle });

  return {
    start: () => sources.afterPendingSteps(startIn),
    end: () => sources.afterPendingSteps(endIn),
    // For a caller that saves more in the same transaction.
    startIn,
    endIn,
  };
}

export type WalkService = ReturnType<typeof createWalkService>;
