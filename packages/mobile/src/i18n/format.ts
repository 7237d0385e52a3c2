// Amounts and times in the user's language and units. Unit names come from
// our own text, because Hermes on iOS converts the units that Intl is given.

import {
  lateAmount,
  type Alarm,
  type AlarmPlan,
  type AlarmType,
} from '@pawchime/shared/alarms/alarm';
import type { TargetRange } from '@pawchime/shared/alarms/target';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { METERS_IN } from '@pawchime/shared/walking/units';
import type { TFunction } from 'i18next';
import type { Settings } from '../db/schema/settings';
import type { Clock } from '../platform/system/types';

type Target = Pick<AlarmPlan, 'type' | 'target'>;

const DATE = { month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export function createFormat(
  t: TFunction,
  { units }: Pick<Settings, 'units'>,
  clock: Clock
) {
  const steps = (count: number) => t('common.steps', { count });
  const inUnits = (meters: number, round: (value: number) => number) =>
    t(`common.${units}`, {
      value: round((meters * 100) / METERS_IN[units]) / 100,
    });

  function distance(cm: number): string {
    const meters = Math.floor(cm / 100);
    return units === 'km' && meters < METERS_IN.km
      ? t('common.meters', { value: meters })
      : inUnits(meters, Math.round);
  }

  const amount = (type: AlarmType, value: number) =>
    type === 'steps' ? steps(value) : distance(value);
  const target = (alarm: Target) =>
    alarm.type === 'steps' ? steps(alarm.target) : distance(alarm.target * 100);
  const moment = (at: number, parts: Intl.DateTimeFormatOptions) =>
    t('common.moment', {
      at: new Date(at),
      formatParams: { at: { ...parts, timeZone: clock.timeZone() } },
    });

  return {
    number: (value: number) => t('common.number', { value }),
    steps,
    distance,
    /** Steps or centimetres. */
    amount,
    target,
    alarmName: (alarm: AlarmPlan) => alarm.label || target(alarm),
    time: (at: number) => moment(at, TIME),
    date: (at: number) => moment(at, DATE),
    dateTime: (at: number) => moment(at, { ...DATE, ...TIME }),
    fullDateTime: (at: number) =>
      moment(at, { year: 'numeric', ...DATE, ...TIME }),

    duration(ms: number): string {
      const total = Math.max(1, Math.round(ms / MINUTE));
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      return minutes === 0
        ? t('common.hours', { hours })
        : t('common.hoursAndMinutes', { hours, minutes });
    },

    /** Rounded inwards, so that both ends can be typed. */
    range: (type: AlarmType, { min, max }: TargetRange) =>
      type === 'steps'
        ? { min: steps(min), max: steps(max) }
        : { min: inUnits(min, Math.ceil), max: inUnits(max, Math.floor) },

    arrival(alarm: Alarm): string {
      const late = lateAmount(alarm);
      return t(late > 0 ? 'alerts.reachedLate' : 'alerts.reached', {
        target: target(alarm),
        late: amount(alarm.type, late),
      });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
