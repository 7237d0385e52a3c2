// Brings a database of any released format up to the current one.
// `PRAGMA user_version` is the number of migrations applied.

import type { SqlConnection } from '../platform/database/types';
import MIGRATIONS from './migrations/bundled.json';
import { TABLE_NAMES } from './state';

export const FORMAT_VERSION = MIGRATIONS.length;

/** Call inside a transaction. Returns the version found, 0 for a new database. */
export async function migrate(connection: SqlConnection): Promise<number> {
  const found = Number(
    (await connection.query('PRAGMA user_version', []))[0]?.[0]
  );
  if (found > FORMAT_VERSION) {
    throw new Error(
      `The database has format ${found}; this version reads up to ${FORMAT_VERSION}`
    );
  }
  if (found < FORMAT_VERSION) {
    await connection.execute(
      `${MIGRATIONS.slice(found).join('\n')}\nPRAGMA user_version = ${FORMAT_VERSION}`
    );
  }
  return found;
}

export function dropTables(connection: SqlConnection): Promise<void> {
  const drops = TABLE_NAMES.map(name => `DROP TABLE "${name}";`);
  return connection.execute(`${drops.join('\n')}\nPRAGMA user_version = 0`);
}
