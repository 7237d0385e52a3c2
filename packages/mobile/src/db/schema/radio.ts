// The paired step counter, and the log of Nearby visits.

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { whole } from '../columns';

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  lastSyncAt: integer(),
  lastCount: integer(),
  battery: integer(),
});

export const nearbyEvents = sqliteTable('nearbyEvents', {
  id: text().primaryKey(),
  peerNick: text().notNull(),
  catId: text().notNull(),
  direction: text({ enum: ['sent', 'received'] }).notNull(),
  at: whole(),
});
