// The odometer, daily totals, walks, alarms and coins.
// Distances are whole centimetres, and times are epoch milliseconds.

import { ALARM_STATES, ALARM_TYPES } from '@pawchime/shared/alarms/alarm';
import { sourcesSchema, STEP_SOURCES } from '@pawchime/shared/walking/sources';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, json, onlyRow, whole } from '../columns';

export const odometer = sqliteTable('odometer', {
  id: onlyRow(),
  steps: whole(),
  cm: whole(),
  sources: json(sourcesSchema),
});

export const days = sqliteTable('days', {
  /** The local date, as YYYY-MM-DD. */
  id: text().primaryKey(),
  steps: whole(),
  cm: whole(),
});

export const walks = sqliteTable('walks', {
  id: text().primaryKey(),
  startAt: whole(),
  endAt: integer(),
  lastStepAt: whole(),
  steps: whole(),
  cm: whole(),
  source: text({ enum: STEP_SOURCES }).notNull(),
  coinsEarned: whole(),
  /** The part of the walk that GPS measured, from which a stride is offered. */
  gpsSteps: whole(),
  gpsCm: whole(),
});

export const alarms = sqliteTable('alarms', {
  id: text().primaryKey(),
  type: text({ enum: ALARM_TYPES }).notNull(),
  target: whole(),
  baseline: whole(),
  label: text().notNull(),
  punctual: flag(),
  repeat: flag(),
  state: text({ enum: ALARM_STATES }).notNull(),
  keptAmount: whole(),
  awaitsSource: flag(),
  round: whole(),
  isPosted: flag(),
  createdAt: whole(),
  armedAt: whole(),
  reachedAt: integer(),
});

export const wallet = sqliteTable('wallet', { id: onlyRow(), coins: whole() });

export type Walk = typeof walks.$inferSelect;
