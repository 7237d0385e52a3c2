// How hard a locked phone must work for the alarms and the walk in progress,
// and when it may let go.

import type { AlarmPlan } from '../alarms/alarm';
import { HOUR, MINUTE, SECOND } from '../time/localTime';

/** Longer than the wait at a crossing. */
export const STILL_AFTER_MS = 2 * MINUTE;
const RESTING_AFTER_MS = 2 * HOUR;
/** With the counter's own lag, this keeps a relaxed alarm within a minute. */
const RELAXED_BATCH_MS = 45 * SECOND;
/** More than can be walked between two wake-ups of a sleeping phone. */
const NEARLY_THERE_STEPS = 1500;

/** Android runs a service for as long as it is asked; iOS only spares an app that uses location. */
export type KeepAlive = 'service' | 'location';

export type HoldReason = 'tape' | 'radio';
export type RunReason = HoldReason | 'steps' | 'location';

export interface Duty {
  /** Why the app must keep running. With none, the system may stop it. */
  reasons: RunReason[];
  /** An alarm or a walk needs every step, so moving should wake the phone. */
  isFollowing: boolean;
  /** How long the step sensor may hold readings back. */
  batchMs: number;
  /** `coarse` measures nothing. It only keeps an iPhone from suspending the app. */
  location: 'off' | 'coarse' | 'precise';
}

export const OFF_DUTY: Duty = {
  reasons: [],
  isFollowing: false,
  batchMs: RELAXED_BATCH_MS,
  location: 'off',
};

export interface Situation {
  keepAlive: KeepAlive;
  alarms: (Pick<AlarmPlan, 'type' | 'punctual'> & { stepsLeft: number })[];
  hasWalk: boolean;
  countsAllDay: boolean;
  counterLeads: boolean;
  holds: HoldReason[];
  granted: Record<'motion' | 'location' | 'bluetooth', boolean>;
  isOpen: boolean;
  /** Since the last step, or since the user armed an alarm or started a walk. */
  sinceMovedMs: number;
  sinceOpenMs: number;
}

interface DutyPlan {
  duty: Duty;
  holdsWakeLock: boolean;
  /** The phone has lain still for so long that following it is not worth the battery. */
  isResting: boolean;
  /** When time alone will change the plan; null if it will not. */
  reviewInMs: number | null;
}

function wanted(reasons: Partial<Record<RunReason, boolean>>): RunReason[] {
  return (Object.keys(reasons) as RunReason[]).filter(each => reasons[each]);
}

function needsOf(situation: Situation) {
  const { alarms, hasWalk, granted } = situation;
  const hasSource = granted.motion || situation.counterLeads;
  return {
    isFollowing: hasSource && (hasWalk || alarms.length > 0),
    measuresDistance:
      hasSource &&
      granted.location &&
      (hasWalk || alarms.some(alarm => alarm.type === 'distance')),
    untilStillMs: STILL_AFTER_MS - situation.sinceMovedMs,
  };
}

function planService(situation: Situation): DutyPlan {
  const { alarms, hasWalk, granted, holds } = situation;
  const { isFollowing, measuresDistance, untilStillMs } = needsOf(situation);
  const usesGps = measuresDistance && untilStillMs > 0;
  const isPrompt = hasWalk || usesGps || alarms.some(alarm => alarm.punctual);
  const holdsWakeLock =
    isFollowing &&
    untilStillMs > 0 &&
    (isPrompt || alarms.some(alarm => alarm.stepsLeft <= NEARLY_THERE_STEPS));
  return {
    duty: {
      reasons: wanted({
        steps: granted.motion && (isFollowing || situation.countsAllDay),
        // Kept through a rest, because only an open app can claim it again.
        location: measuresDistance,
        radio:
          granted.bluetooth &&
          (holds.includes('radio') || (isFollowing && situation.counterLeads)),
        tape: holds.includes('tape'),
      }),
      isFollowing,
      batchMs: isPrompt || situation.isOpen ? 0 : RELAXED_BATCH_MS,
      location: usesGps ? 'precise' : 'off',
    },
    holdsWakeLock,
    isResting: false,
    reviewInMs: holdsWakeLock ? untilStillMs : null,
  };
}

function planLocationSession(situation: Situation): DutyPlan {
  const { granted, isOpen, sinceMovedMs, sinceOpenMs } = situation;
  const { isFollowing, measuresDistance, untilStillMs } = needsOf(situation);
  const untilRestMs =
    RESTING_AFTER_MS - (isOpen ? 0 : Math.min(sinceMovedMs, sinceOpenMs));
  const hasSession = isFollowing && granted.location && untilRestMs > 0;
  const session =
    measuresDistance && untilStillMs > 0
      ? ({ location: 'precise', lastsMs: untilStillMs } as const)
      : ({ location: 'coarse', lastsMs: untilRestMs } as const);
  return {
    duty: {
      ...OFF_DUTY,
      reasons: wanted({
        location: hasSession,
        radio: isFollowing && situation.counterLeads,
      }),
      isFollowing,
      location: hasSession ? session.location : 'off',
    },
    holdsWakeLock: false,
    isResting: untilRestMs <= 0,
    reviewInMs: hasSession ? session.lastsMs : null,
  };
}

export function planDuty(situation: Situation): DutyPlan {
  return situation.keepAlive === 'service'
    ? planService(situation)
    : planLocationSession(situation);
}
