// The user's choices.

import { LANGUAGES } from '@pawchime/shared/text/language';
import { STEP_SOURCES } from '@pawchime/shared/walking/sources';
import { UNITS } from '@pawchime/shared/walking/units';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, onlyRow, whole } from '../columns';
import { cats } from './cats';
import { rooms } from './rooms';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const settings = sqliteTable('settings', {
  id: onlyRow(),
  isOnboarded: flag(),
  language: text({ enum: LANGUAGES }).notNull(),
  units: text({ enum: UNITS }).notNull(),
  strideCm: whole(),
  theme: text({ enum: THEME_CHOICES }).notNull(),
  stepSource: text({ enum: STEP_SOURCES }).notNull(),
  liveStatus: flag(),
  nearbyOn: flag(),
  nickname: text().notNull(),
  isMusicMuted: flag(),
  currentRoomId: text()
    .notNull()
    .references(() => rooms.id),
  widgetCatId: text().references(() => cats.id),
  /** Walks with the user, on the phone and on the watch. */
  companionCatId: text().references(() => cats.id),
});

export type Settings = typeof settings.$inferSelect;
