// How many taps of each of the widget's tallies have been applied.

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { whole } from '../columns';

export const widgetTaps = sqliteTable('widgetTaps', {
  id: text().primaryKey(),
  applied: whole(),
});
