// Rooms and the furniture that the user owns.

import { BACKGROUND_IDS } from '@pawchime/shared/room/geometry';
import { MUSIC_IDS } from '@pawchime/shared/sound/catalog';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { whole } from '../columns';

export const rooms = sqliteTable('rooms', {
  id: text().primaryKey(),
  /** Blank for the first room until it is renamed, so its name follows the language. */
  name: text().notNull(),
  backgroundId: text({ enum: BACKGROUND_IDS }).notNull(),
  musicTrackId: text({ enum: MUSIC_IDS }).notNull(),
});

export const furniture = sqliteTable('furniture', {
  id: text().primaryKey(),
  catalogId: text().notNull(),
  /** Null while the item is put away. */
  roomId: text().references(() => rooms.id),
  x: whole(),
  y: whole(),
});

export type Room = typeof rooms.$inferSelect;
