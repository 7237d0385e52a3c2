// Lets the real database's commits be failed or interrupted on demand.

import type { SqlConnection } from '@pawchime/mobile/src/platform/database/types';

export function createDiskStandIn(openDatabase: () => Promise<SqlConnection>) {
  const disk = {
    /** Runs in place of each commit, and decides whether it happens. */
    aroundCommit: (commit: () => Promise<void>) => commit(),

    failNextWrites(count: number): void {
      disk.aroundCommit = commit =>
        count-- > 0
          ? Promise.reject(new Error('database or disk is full'))
          : commit();
    },

    async open(): Promise<SqlConnection> {
      const { query, execute } = await openDatabase();
      // A killed process loses its open transaction. The savepoint makes sure there is one to end.
      await execute('SAVEPOINT killed; ROLLBACK');
      return {
        query,
        execute: sql =>
          sql === 'COMMIT'
            ? disk.aroundCommit(() => execute(sql))
            : execute(sql),
      };
    },
  };
  return disk;
}
