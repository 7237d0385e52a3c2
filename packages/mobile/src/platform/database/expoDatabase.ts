// The app's database file, through expo-sqlite's asynchronous API.

import type * as ExpoSqlite from 'expo-sqlite';
import type { SqlConnection } from './types';

export async function openExpoDatabase(
  sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>
): Promise<SqlConnection> {
  const database = await sqlite.openDatabaseAsync('pawchime.db');
  return {
    execute: sql => database.execAsync(sql),
    async query(sql, values) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(values);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement throws too, which would hide the cause.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
