// The commands from the watch that have been applied.

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { whole } from '../columns';

export const watchCommands = sqliteTable('watchCommands', {
  id: text().primaryKey(),
  at: whole(),
});
