// What the user can do with alarms, from a screen, a notification or a watch.

import {
  amountLeft,
  edited,
  hasRoomFor,
  MAX_ARMED_ALARMS,
  nextRound,
  paused,
  resumed,
  type Alarm,
  type AlarmPlan,
} from '@pawchime/shared/alarms/alarm';
import { TARGET_RANGE } from '@pawchime/shared/alarms/target';
import { alarmsIn } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import type { OdometerService } from '../walking/odometerService';
import type { SourceService } from '../walking/sourceService';

/** Dismissing a repeating alarm arms it again; stopping it does not. */
export const ALARM_ANSWERS = ['dismiss', 'again', 'stop'] as const;
export type AlarmAnswer = (typeof ALARM_ANSWERS)[number];

export type AlarmRound = Pick<Alarm, 'id' | 'round'>;

export function answersFor(alarm: Alarm): AlarmAnswer[] {
  return ['dismiss', alarm.repeat ? 'stop' : 'again'];
}

export function createAlarmService(
  core: Core & { odometer: OdometerService; sources: SourceService }
) {
  const { store, clock, odometer, sources, t } = core;
  const limit = { count: MAX_ARMED_ALARMS };

  function requireRoom(draft: State, count: number): void {
    if (!hasRoomFor(count, Object.values(draft.alarms)))
      throw new Refusal('alarms.tooMany', limit);
  }

  function requireRange({ type, target }: AlarmPlan): void {
    const range = TARGET_RANGE[type];
    if (Number.isInteger(target) && target >= range.min && target <= range.max)
      return;
    throw new Refusal('alarms.outOfRange', core.format().range(type, range));
  }

  function isOutOfStep(alarm: Alarm, hasSource: boolean): boolean {
    return hasSource ? alarm.awaitsSource : alarm.state === 'armed';
  }

  function followSource(draft: State): void {
    const hasSource = sources.isUsable(draft);
    const position = odometer.position(draft);
    for (const alarm of Object.values(draft.alarms)) {
      if (isOutOfStep(alarm, hasSource))
        draft.alarms[alarm.id] = hasSource
          ? resumed(alarm, position)
          : paused(alarm, position, true);
    }
  }

  function change(
    draft: State,
    id: string,
    next: (alarm: Alarm) => Alarm
  ): void {
    const alarm = draft.alarms[id];
    if (!alarm) return;
    draft.alarms[id] = next(alarm);
    followSource(draft);
    odometer.checkAlarms(draft);
  }

  function arm(...plans: AlarmPlan[]): Promise<void> {
    return sources.afterPendingSteps(draft => {
      plans.forEach(requireRange);
      requireRoom(draft, plans.length);
      for (const plan of plans) {
        const id = core.platform.system.newId();
        draft.alarms[id] = nextRound(
          { ...plan, id, round: 0, createdAt: clock.now() },
          odometer.position(draft),
          clock.now()
        );
      }
      followSource(draft);
    });
  }

  /** An answer to a round that is over changes nothing. */
  function answerIn(
    draft: State,
    { id, round }: AlarmRound,
    answer: AlarmAnswer
  ): void {
    change(draft, id, alarm => {
      if (alarm.round !== round || alarm.reachedAt === null) return alarm;
      const position = odometer.position(draft);
      const rearmed = nextRound(alarm, position, clock.now());
      if (answer === 'again') {
        requireRoom(draft, 1);
        return rearmed;
      }
      if (answer === 'stop' || !alarm.repeat || alarm.state === 'dismissed')
        return { ...alarm, state: 'dismissed' };
      return hasRoomFor(1, Object.values(draft.alarms))
        ? rearmed
        : paused(rearmed, position);
    });
  }

  core.permissions.subscribe(() =>
    core.run(sources.afterPendingSteps(followSource))
  );
  store.subscribe((state, before) => {
    const hasSource = sources.isUsable(state);
    if (
      Object.values(state.alarms).some(alarm => isOutOfStep(alarm, hasSource))
    )
      core.run(store.update(followSource));
    const couldNotRepeat = alarmsIn(state, 'paused').some(
      alarm =>
        !alarm.awaitsSource && before.alarms[alarm.id]?.state === 'reached'
    );
    if (couldNotRepeat)
      core.notices.report(new Refusal('alarms.repeatPaused', limit));
  });
  core.lifecycle.add({ start: () => sources.afterPendingSteps(followSource) });

  return {
    arm,
    answerIn,

    /** Given the whole way, arms one alarm for the turn and one for the end. */
    armRoundTrip: ({ type, target, punctual }: AlarmPlan) =>
      arm(
        {
          type,
          punctual,
          repeat: false,
          target: Math.round(target / 2),
          label: t('alarms.turnAround'),
        },
        { type, punctual, repeat: false, target, label: t('alarms.backHome') }
      ),

    edit: (id: string, plan: AlarmPlan) =>
      sources.afterPendingSteps(draft => {
        requireRange(plan);
        change(draft, id, alarm => {
          const position = odometer.position(draft);
          const next = edited(alarm, plan, position);
          if (next.reachedAt === null || amountLeft(next, position) === 0)
            return next;
          // It rang while its target was being raised.
          requireRoom(draft, 1);
          return {
            ...nextRound(next, position, next.armedAt),
            baseline: next.baseline,
          };
        });
      }),

    pause: (id: string) =>
      sources.afterPendingSteps(draft =>
        change(draft, id, alarm =>
          alarm.reachedAt === null
            ? paused(alarm, odometer.position(draft))
            : alarm
        )
      ),

    resume: (id: string) =>
      sources.afterPendingSteps(draft =>
        change(draft, id, alarm => {
          if (alarm.state !== 'paused' || alarm.awaitsSource) return alarm;
          requireRoom(draft, 1);
          return resumed(alarm, odometer.position(draft));
        })
      ),

    answer: (round: AlarmRound, answer: AlarmAnswer) =>
      sources.afterPendingSteps(draft => answerIn(draft, round, answer)),

    remove: (id: string) => store.update(draft => void delete draft.alarms[id]),
  };
}

export type AlarmService = ReturnType<typeof createAlarmService>;
