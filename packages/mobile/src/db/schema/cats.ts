// The cats who live in the user's rooms.

import {
  BREED_IDS,
  coatColorsSchema,
  markingsSchema,
  PATTERN_IDS,
} from '@pawchime/shared/cats/look';
import { correctionsSchema } from '@pawchime/shared/personality/corrections';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, json, whole } from '../columns';
import { rooms } from './rooms';

export const cats = sqliteTable('cats', {
  id: text().primaryKey(),
  name: text().notNull(),
  breedId: text({ enum: BREED_IDS }).notNull(),
  patternId: text({ enum: PATTERN_IDS }).notNull(),
  colors: json(coatColorsSchema),
  markings: json(markingsSchema),
  /** The Pixel Board's cells, which are a drawing's source. */
  drawing: text(),
  /** The drawing's PNG, relative to the document folder. */
  sprite: text(),
  personality: text().notNull(),
  habits: text().notNull(),
  corrections: json(correctionsSchema),
  isAngel: flag(),
  roomId: text()
    .notNull()
    .references(() => rooms.id),
  mood: whole(),
  moodAt: whole(),
  origin: text({ enum: ['custom', 'street', 'visitor'] }).notNull(),
  streetKindId: integer(),
  /** On a visitor, whose cat it is; on the user's own cat, whom it is visiting. */
  visitPeer: text(),
  visitEndsAt: integer(),
  createdAt: whole(),
});

export type Cat = typeof cats.$inferSelect;
