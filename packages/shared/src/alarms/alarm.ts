// An alarm's life: armed, paused, reached and dismissed, one round at a time.
// Amounts are steps for a step alarm and centimetres for a distance alarm.

export const ALARM_TYPES = ['steps', 'distance'] as const;
export const ALARM_STATES = [
  'armed',
  'reached',
  'dismissed',
  'paused',
] as const;
export const MAX_ARMED_ALARMS = 10;
export const MAX_STEPS_AHEAD = 30;

export type AlarmType = (typeof ALARM_TYPES)[number];

export interface AlarmPlan {
  type: AlarmType;
  /** Steps or metres. */
  target: number;
  label: string;
  punctual: boolean;
  repeat: boolean;
}

export interface Alarm extends AlarmPlan {
  id: string;
  state: (typeof ALARM_STATES)[number];
  baseline: number;
  /** The amount walked when it last stopped counting, by a pause or a ring. */
  keptAmount: number;
  /** Paused for want of a step source, and not by the user. */
  awaitsSource: boolean;
  round: number;
  isPosted: boolean;
  createdAt: number;
  armedAt: number;
  reachedAt: number | null;
}

/** A point on the odometer. */
export interface Position {
  steps: number;
  cm: number;
}

function amountAt(position: Position, type: AlarmType): number {
  return type === 'steps' ? position.steps : position.cm;
}

function targetAmount({ type, target }: AlarmPlan): number {
  return type === 'steps' ? target : target * 100;
}

function walkedAmount(alarm: Alarm, position: Position): number {
  if (alarm.state !== 'armed') return alarm.keptAmount;
  return Math.max(0, amountAt(position, alarm.type) - alarm.baseline);
}

export function amountLeft(alarm: Alarm, position: Position): number {
  return Math.max(0, targetAmount(alarm) - walkedAmount(alarm, position));
}

/** From 0 to 1. */
export function progressOf(alarm: Alarm, position: Position): number {
  return Math.min(1, walkedAmount(alarm, position) / targetAmount(alarm));
}

export function stepsLeft(
  alarm: Alarm,
  position: Position,
  strideCm: number
): number {
  return Math.ceil(
    amountLeft(alarm, position) / (alarm.type === 'steps' ? 1 : strideCm)
  );
}

const ON_TIME: Position = { steps: 10, cm: 1000 };

/** How far past its target a reached alarm rang; 0 when it was on time. */
export function lateAmount(alarm: Alarm): number {
  const past = alarm.keptAmount - targetAmount(alarm);
  return past > amountAt(ON_TIME, alarm.type) ? past : 0;
}

/** An alarm that awaits a source keeps its place, so that it can resume. */
export function hasRoomFor(count: number, alarms: readonly Alarm[]): boolean {
  const taken = alarms.filter(
    alarm => alarm.state === 'armed' || alarm.awaitsSource
  );
  return taken.length + count <= MAX_ARMED_ALARMS;
}

export function nextRound(
  alarm: AlarmPlan & Pick<Alarm, 'id' | 'round' | 'createdAt'>,
  position: Position,
  now: number
): Alarm {
  return {
    ...alarm,
    state: 'armed',
    baseline: amountAt(position, alarm.type),
    keptAmount: 0,
    awaitsSource: false,
    round: alarm.round + 1,
    isPosted: false,
    armedAt: now,
    reachedAt: null,
  };
}

export function paused(
  alarm: Alarm,
  position: Position,
  awaitsSource = false
): Alarm {
  return {
    ...alarm,
    state: 'paused',
    keptAmount: walkedAmount(alarm, position),
    awaitsSource,
  };
}

export function resumed(alarm: Alarm, position: Position): Alarm {
  const baseline = amountAt(position, alarm.type) - alarm.keptAmount;
  return { ...alarm, state: 'armed', baseline, awaitsSource: false };
}

export function edited(
  alarm: Alarm,
  plan: AlarmPlan,
  position: Position
): Alarm {
  if (plan.type === alarm.type) return { ...alarm, ...plan };
  return {
    ...alarm,
    ...plan,
    baseline: amountAt(position, plan.type),
    keptAmount: 0,
  };
}

/** The same alarm, unless it is armed and `position` is at its target. */
export function checked(alarm: Alarm, position: Position, now: number): Alarm {
  if (alarm.state !== 'armed' || amountLeft(alarm, position) > 0) return alarm;
  return {
    ...alarm,
    state: 'reached',
    keptAmount: walkedAmount(alarm, position),
    reachedAt: now,
  };
}
