// The Alarm Editor's fields, and how they become a plan.

import { ALARM_TYPES } from '@pawchime/shared/alarms/alarm';
import {
  readTarget,
  roundTripRange,
  TARGET_RANGE,
} from '@pawchime/shared/alarms/target';
import { labelSchema } from '@pawchime/shared/text/length';
import type { Units } from '@pawchime/shared/walking/units';
import { z } from 'zod';

const fieldsSchema = z.object({
  type: z.enum(ALARM_TYPES),
  target: z.string(),
  label: labelSchema,
  punctual: z.boolean(),
  repeat: z.boolean(),
  isRoundTrip: z.boolean(),
});

type AlarmFields = z.input<typeof fieldsSchema>;

export function rangeFor({ type, isRoundTrip }: AlarmFields) {
  return isRoundTrip ? roundTripRange(type) : TARGET_RANGE[type];
}

export function alarmFormSchema(units: Units) {
  return fieldsSchema.transform((fields, context) => {
    const read = readTarget(
      fields.target,
      fields.type,
      units,
      rangeFor(fields)
    );
    if ('target' in read) return { ...fields, target: read.target };
    context.addIssue({
      code: 'custom',
      path: ['target'],
      message: `alarms.${read.problem}`,
    });
    return z.NEVER;
  });
}
