// Street cats, the meetings that wait for an answer, and souvenirs.

import { FRIENDSHIP_STATES } from '@pawchime/shared/encounters/friendship';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, onlyRow, whole } from '../columns';
import { rooms } from './rooms';
import { walks } from './walking';

export const dice = sqliteTable('dice', {
  id: onlyRow(),
  /** Drawn once for each install. */
  seed: whole(),
  rollCount: whole(),
  carriedSteps: whole(),
});

/** A kind with no row is unknown. */
export const streetCats = sqliteTable('streetCats', {
  /** The kind. */
  id: integer().primaryKey(),
  familiarity: whole(),
  state: text({ enum: FRIENDSHIP_STATES }).notNull(),
  metCount: whole(),
});

export const meetings = sqliteTable('meetings', {
  /** The number of the roll that found it. */
  id: integer().primaryKey(),
  kindId: integer().references(() => streetCats.id),
  souvenirTypeId: text().notNull(),
  walkId: text()
    .notNull()
    .references(() => walks.id),
  at: whole(),
  isFed: flag(),
  isPetted: flag(),
});

export const souvenirs = sqliteTable(
  'souvenirs',
  {
    id: text().primaryKey(),
    typeId: text().notNull(),
    foundAt: whole(),
    walkId: text()
      .notNull()
      .references(() => walks.id),
    /** The room whose floor it lies on; null on the shelf. */
    roomId: text().references(() => rooms.id),
  },
  // Without it, dropping the walks scans every souvenir once for each walk.
  table => [index('souvenirsByWalk').on(table.walkId)]
);

export type Meeting = typeof meetings.$inferSelect;
export type FoundSouvenir = typeof souvenirs.$inferSelect;
