// Keeps alarms ringing in a locked pocket, and is honest when they may not.

import { SECOND } from '@pawchime/shared/time/localTime';
import { createSignal } from '../../helpers/signal';
import type { Note } from '../../platform/notifications/types';
import type { Core } from '../core/core';
import type { OdometerService } from '../walking/odometerService';
import type { SourceService } from '../walking/sourceService';
import { startGuesses } from './guesses';
import { createKeeper } from './keeper';
import { createLiveStatus } from './liveStatus';
import { createReadiness } from './readiness';
import { startWarnings } from './warnings';

/** Time enough to lock the phone. */
export const TEST_RING_SECONDS = 5;

export function createPocketService(
  core: Core & { odometer: OdometerService; sources: SourceService }
) {
  const { clock, notifications, run, t } = core;
  const { pocket } = core.platform;
  // The status comes first, because Android's service starts with it.
  const liveStatus = createLiveStatus(core);
  const keeper = createKeeper(core);
  const readiness = createReadiness(core, keeper);
  const isTracking = createSignal(false);
  const isTesting = createSignal(false);

  function nameChannels(): void {
    if (pocket.keepAlive !== 'service') return;
    pocket.nameChannels({
      alarm: t('pocket.alarmChannel'),
      meeting: t('pocket.meetingChannel'),
      quarter: t('pocket.quarterChannel'),
      notice: t('pocket.noticeChannel'),
      status: t('settings.liveStatus'),
    });
  }

  async function catchUp(): Promise<void> {
    await core.permissions.refresh();
    if (keeper.standing.get() === 'refused') keeper.askAgain();
    await core.sources.afterPendingSteps(() => {});
    liveStatus.updateWhenDue();
  }

  async function testRing(): Promise<void> {
    if (isTesting.get()) return;
    const waitMs = TEST_RING_SECONDS * SECOND;
    const note: Note = {
      id: 'test',
      channel: 'alarm',
      title: t('pocket.testTitle'),
      body: t('pocket.testBody'),
    };
    const maySuspend = pocket.keepAlive === 'location';
    if (maySuspend) await pocket.schedule(note, waitMs);
    else pocket.holdWakeLock('test', 2 * waitMs);
    isTesting.set(true);
    clock.after(waitMs, () => {
      isTesting.set(false);
      if (!maySuspend) run(notifications.post(note));
    });
    await readiness.recheck();
  }

  nameChannels();
  core.i18n.on('languageChanged', nameChannels);
  keeper.standing.subscribe(now => isTracking.set(now === 'tracking'));
  pocket.onWake(() => run(catchUp()));
  startWarnings(core, keeper);
  if (pocket.keepAlive === 'location') startGuesses(core, pocket, keeper);

  return {
    keepAlive: pocket.keepAlive,
    /** Whether an alarm or a walk is being followed even with the phone locked. */
    isTracking,
    holdAwake: keeper.holdAwake,
    readiness,
    isTesting,
    testRing,
  };
}
