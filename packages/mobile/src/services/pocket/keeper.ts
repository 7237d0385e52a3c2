// Tells the phone how hard to stay awake, and learns whether it agreed.

import { stepsLeft } from '@pawchime/shared/alarms/alarm';
import {
  OFF_DUTY,
  planDuty,
  STILL_AFTER_MS,
  type Duty,
  type HoldReason,
  type Situation,
} from '@pawchime/shared/pocket/duty';
import { SECOND } from '@pawchime/shared/time/localTime';
import { leadingSource } from '@pawchime/shared/walking/sources';
import { deepEqual } from 'fast-equals';
import pLimit from 'p-limit';
import { alarmsIn, openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import { createSignal } from '../../helpers/signal';
import type { Core } from '../core/core';
import { createTimer } from './timer';

const RENEW_LOCK_MS = 30 * SECOND;
// Outlasts the timer that releases it, and ends by itself should the app hang.
const LOCK_MS = STILL_AFTER_MS + 2 * RENEW_LOCK_MS;

/** `unable` lacks a permission; `refused` asked, and the system said no. */
type Standing = 'idle' | 'tracking' | 'resting' | 'unable' | 'refused';

function standingOf(duty: Duty, isResting: boolean, isKept: boolean): Standing {
  if (!duty.isFollowing) return 'idle';
  if (isKept) return 'tracking';
  if (isResting) return 'resting';
  return duty.reasons.length > 0 ? 'refused' : 'unable';
}

/** A reached alarm counts until it is posted, and for as long as it waits to repeat. */
function followedAlarms(state: State): Situation['alarms'] {
  return alarmsIn(state, 'armed', 'reached')
    .filter(alarm => !alarm.isPosted || alarm.repeat)
    .map(alarm => ({
      type: alarm.type,
      punctual: alarm.punctual,
      stepsLeft: stepsLeft(alarm, state.odometer, state.settings.strideCm),
    }));
}

function isSettingOff(state: State, before: State): boolean {
  return (
    (openWalk(state) !== undefined && openWalk(before) === undefined) ||
    alarmsIn(state, 'armed').some(
      alarm => before.alarms[alarm.id]?.state !== 'armed'
    )
  );
}

export function createKeeper(core: Core) {
  const { store, clock, permissions, run } = core;
  const { pocket, system } = core.platform;
  const standing = createSignal<Standing>('idle');
  const holds = new Set<{ reason: HoldReason }>();
  const inTurn = pLimit(1);
  const review = createTimer(clock, follow);
  let isStarted = false;
  let asked: { duty: Duty; isResting: boolean } | undefined;
  let lockedAt: number | undefined;
  let movedAt = 0;
  let openAt = 0;

  function situation(): Situation {
    const state = store.get();
    return {
      keepAlive: pocket.keepAlive,
      alarms: followedAlarms(state),
      hasWalk: openWalk(state) !== undefined,
      countsAllDay: state.settings.isOnboarded && state.settings.liveStatus,
      counterLeads: leadingSource(state.odometer.sources) === 'device',
      holds: [...holds].map(hold => hold.reason),
      granted: {
        motion: permissions.isGranted('motion'),
        location: permissions.isGranted('location'),
        bluetooth: permissions.isGranted('bluetooth'),
      },
      isOpen: system.isOpen.get(),
      // A clock that was set back must not leave GPS on until it catches up.
      sinceMovedMs: Math.abs(clock.now() - movedAt),
      sinceOpenMs: Math.abs(clock.now() - openAt),
    };
  }

  function holdWakeLock(isWanted: boolean): void {
    const isAsWanted =
      lockedAt === undefined
        ? !isWanted
        : isWanted && Math.abs(clock.now() - lockedAt) < RENEW_LOCK_MS;
    if (isAsWanted || pocket.keepAlive !== 'service') return;
    lockedAt = isWanted ? clock.now() : undefined;
    pocket.holdWakeLock('walk', isWanted ? LOCK_MS : 0);
  }

  function ask(duty: Duty, isResting: boolean): Promise<void> {
    asked = { duty, isResting };
    return inTurn(async () =>
      standing.set(standingOf(duty, isResting, await pocket.keep(duty)))
    );
  }

  function follow(): void {
    if (!isStarted) return;
    const { duty, isResting, holdsWakeLock, reviewInMs } =
      planDuty(situation());
    if (!deepEqual(asked, { duty, isResting })) run(ask(duty, isResting));
    holdWakeLock(holdsWakeLock);
    if (reviewInMs === null) review.cancel();
    else review.runWithin(reviewInMs);
  }

  function askAgain(): void {
    asked = undefined;
    follow();
  }

  store.subscribe((state, before) => {
    const hasStepped = state.odometer.steps > before.odometer.steps;
    if (hasStepped || isSettingOff(state, before)) movedAt = clock.now();
    follow();
  });
  permissions.subscribe(follow);
  system.isOpen.subscribe(isOpen => {
    openAt = clock.now();
    // Both systems grant an open app what they refuse one in the background.
    if (isOpen) askAgain();
    else follow();
  });
  core.lifecycle.add({
    start() {
      isStarted = true;
      movedAt = clock.now();
      askAgain();
    },
    stop() {
      isStarted = false;
      review.cancel();
      holdWakeLock(false);
      return ask(OFF_DUTY, false);
    },
  });

  return {
    standing,
    askAgain,
    /** Keeps the app and its timers running on a locked Android phone. Returns the release. */
    holdAwake(reason: HoldReason): () => void {
      const hold = { reason };
      holds.add(hold);
      follow();
      return () => {
        holds.delete(hold);
        follow();
      };
    },
  };
}

export type Keeper = ReturnType<typeof createKeeper>;
