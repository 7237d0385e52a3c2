// What the watch's buttons do. Each names exactly what it acts on, so a tap
// that arrives late cannot end a later walk or dismiss a later round.

import type { WatchButton } from '@pawchime/shared/watch/protocol';
import { z } from 'zod';
import { ALARM_ANSWERS } from '../alarms/alarmService';

const MEETING_ANSWERS = ['feed', 'pet', 'pickUp'] as const;

export const actionSchema = z.union([
  z.tuple([z.literal('start'), z.string().describe('the walk before it')]),
  z.tuple([z.literal('end'), z.string().describe('walk')]),
  z.tuple([z.literal('choose'), z.string().describe('cat')]),
  z.tuple([z.literal('follow'), z.string().describe('alarm')]),
  z.tuple([z.enum(ALARM_ANSWERS), z.string(), z.int().describe('round')]),
  z.tuple([z.enum(MEETING_ANSWERS), z.int().describe('meeting')]),
  z.tuple([z.enum(['meet', 'replay']), z.int().describe('meeting')]),
  z.tuple([z.literal('cats'), z.int().min(0).describe('page')]),
  z.tuple([z.literal('back')]),
]);

export type Action = z.infer<typeof actionSchema>;

export function button(
  label: string,
  action: Action,
  look: Partial<Pick<WatchButton, 'isMain' | 'spriteId'>> = {}
): WatchButton {
  return { label, action: JSON.stringify(action), isMain: false, ...look };
}
