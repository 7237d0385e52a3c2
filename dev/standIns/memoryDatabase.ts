// SQLite in memory, for Node.

import type { SqlConnection } from '@pawchime/mobile/src/platform/database/types';
import initSqlJs from 'sql.js';

const sqlite = initSqlJs();

export async function createMemoryDatabase(file?: Uint8Array) {
  const { Database } = await sqlite;
  const database = new Database(file);

  return {
    /** The file's bytes. It resets the connection, so stop the app first. */
    file: () => database.export(),
    async open(): Promise<SqlConnection> {
      return {
        execute: async sql => void database.exec(sql),
        query: async (sql, values) =>
          database.exec(sql, values)[0]?.values ?? [],
      };
    },
  };
}
