// The format of a walk script: one timed event a line. docs/development.md describes it.

import { ALARM_TYPES } from '@pawchime/shared/alarms/alarm';
import { zoneOffset } from '@pawchime/shared/time/localTime';
import { STRIDE_CM } from '@pawchime/shared/walking/stride';
import { z } from 'zod';
import { parseJsonLines } from '../commands/parseJsonLines';

function isTimeZone(name: string): boolean {
  try {
    return Number.isFinite(zoneOffset(0, name));
  } catch {
    return false;
  }
}

const count = z.int().nonnegative();
const conditions = z.object({
  timeZone: z.string().refine(isTimeZone, 'not a known time zone'),
  strideCm: z.int().min(STRIDE_CM.min).max(STRIDE_CM.max),
  location: z.enum(['granted', 'denied']),
});

function line<const Name extends string, Fields extends z.ZodRawShape>(
  names: Name[],
  fields: Fields
) {
  return z.object({
    t: z.number().nonnegative(),
    event: z.literal(names),
    ...fields,
  });
}

const lineSchema = z.discriminatedUnion('event', [
  line(['setup'], {
    start: z.iso.datetime({ offset: true }).transform(Date.parse),
    ...conditions.shape,
  }),
  line(['change'], conditions.partial().shape),
  line(['steps'], {
    count,
    boot: z.union([z.number(), z.string()]),
    meters: z.number().nonnegative().nullish(),
    ahead: count.nullish(),
  }),
  line(['fix'], {
    at: z.number(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    accuracy: z.number(),
  }),
  line(['device'], { count }),
  line(['arm'], {
    label: z.string(),
    type: z.enum(ALARM_TYPES),
    target: z.number(),
    punctual: z.boolean().default(true),
    repeat: z.boolean().default(false),
  }),
  line(['pause', 'resume', 'dismiss', 'again'], { label: z.string() }),
  line(['deviceOff', 'startWalk', 'endWalk', 'restart'], {}),
]);

export type ScriptLine = z.infer<typeof lineSchema>;

export interface WalkScript {
  setup: Extract<ScriptLine, { event: 'setup' }>;
  lines: ScriptLine[];
}

export function parseWalkScript(text: string, name: string): WalkScript {
  let previous: ScriptLine | undefined;
  const inOrder = lineSchema.superRefine((next, context) => {
    if ((next.event === 'setup') !== (previous === undefined))
      context.addIssue('setup must be the first line, and only the first');
    if (next.t < (previous?.t ?? 0)) context.addIssue('t must never fall');
    previous = next;
  });
  const [setup, ...lines] = parseJsonLines(text, name, inOrder);
  if (setup?.event !== 'setup')
    throw new Error(`${name}:1: the script is empty`);
  return { setup, lines };
}
