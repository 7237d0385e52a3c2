// The watch's commands that have been applied, and the alarm chosen on it.

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const watchCommands = sqliteTable('watchCommands', {
  id: text().primaryKey(),
});

/** At most one row. It may name an alarm that is gone. */
export const watchAlarm = sqliteTable('watchAlarm', {
  id: text().primaryKey(),
});
