// The paired step counter, the last day's Nearby meetings, and the log of visits.

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { whole } from '../columns';

export const devices = sqliteTable('devices', {
  /** The address by which this phone's radio knows the counter. */
  id: text().primaryKey(),
  name: text().notNull(),
  lastSyncAt: integer(),
  lastCount: integer(),
  battery: integer(),
});

export const nearbyMeetings = sqliteTable('nearbyMeetings', {
  /** The local date and the peer's nickname. */
  id: text().primaryKey(),
  at: whole(),
  /** The cat that the roll chose, until the peer has taken or refused it. */
  leaverId: text(),
});

export const nearbyEvents = sqliteTable('nearbyEvents', {
  id: text().primaryKey(),
  peerNick: text().notNull(),
  /** Outlives the cat. */
  catId: text().notNull(),
  direction: text({ enum: ['sent', 'received'] }).notNull(),
  at: whole(),
});

export type Device = typeof devices.$inferSelect;
export type NearbyEvent = typeof nearbyEvents.$inferSelect;
