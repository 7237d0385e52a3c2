// The one way to the database: one connection, one queue, one transaction for
// each change. Memory takes a change only once the disk has it.

import { Immer } from 'immer';
import pLimit from 'p-limit';
import { createSignal, type Signal } from '../helpers/signal';
import type { SqlConnection } from '../platform/database/types';
import { dropTables, migrate } from './migrate';
import { createQueries } from './queries';
import type { Contents, State } from './state';

// Freezing would look through every large table at every step.
const { produce } = new Immer({ autoFreeze: false });

/** A write that failed twice. Nothing of it was kept. */
export class SaveError extends Error {
  constructor(
    cause: unknown,
    /** What the state would have become. */
    readonly refused?: State
  ) {
    super('The change could not be saved', { cause });
  }
}

export interface Store extends Signal<State> {
  /**
   * Saves whatever `change` does to its draft, or nothing if it throws.
   * The draft ends with the call, so return only plain values from it.
   */
  update<T>(change: (draft: State) => T): Promise<T>;
  readContents(): Promise<Contents>;
  /** Drops every table and fills new ones, all or nothing. */
  replaceContents(contents: Partial<Contents>): Promise<void>;
}

export async function openStore(
  connection: SqlConnection,
  freshContents: () => Partial<Contents>
): Promise<Store> {
  const queries = createQueries(connection);
  const enqueue = pLimit(1);

  async function transact<T>(work: () => Promise<T>): Promise<T> {
    try {
      await connection.execute('BEGIN; PRAGMA defer_foreign_keys = ON');
      const result = await work();
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already.
      await connection.execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  function save<T>(work: () => Promise<T>, refused?: State): Promise<T> {
    return transact(work)
      .catch(() => transact(work))
      .catch(error => Promise.reject(new SaveError(error, refused)));
  }

  async function prepare(contents: () => Partial<Contents>): Promise<State> {
    if ((await migrate(connection)) === 0)
      await queries.insertContents(contents());
    return queries.loadState();
  }

  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'
  );
  const state = createSignal(await save(() => prepare(freshContents)));

  return {
    get: state.get,
    subscribe: state.subscribe,

    update: <T>(change: (draft: State) => T) =>
      enqueue(async () => {
        const before = state.get();
        let result: T | undefined;
        const after = produce(before, draft => {
          result = change(draft);
        });
        if (after !== before)
          await save(() => queries.saveChanges(before, after), after);
        state.set(after);
        return result as T;
      }),

    readContents: () => enqueue(queries.readContents),

    replaceContents: contents =>
      enqueue(async () => {
        state.set(
          await save(() =>
            dropTables(connection).then(() => prepare(() => contents))
          )
        );
        // The log would otherwise keep copies of the old rows.
        await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}
