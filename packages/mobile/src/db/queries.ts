// All of the app's SQL: loading the state, saving what changed in it, and
// reading or filling whole tables.

import {
  desc,
  eq,
  getTableColumns,
  inArray,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../platform/database/types';
import {
  hasOneRow,
  TABLE_NAMES,
  TABLES,
  type Contents,
  type Row,
  type State,
  type TableName,
} from './state';

const RECENT_DAYS = 14;
const RECENT_WALKS = 20;
const RECENT_ALERTS = 10;
const ROWS_PER_INSERT = 200;

const { alarms, days, walks } = TABLES;
const rowid = sql`rowid`;

type RowsById = Record<string, Row>;

function rowsOf(state: State, name: TableName): RowsById {
  return hasOneRow(name) ? { only: state[name] } : state[name];
}

export function createQueries(connection: SqlConnection) {
  const db = drizzle(async (text, params) => ({
    rows: await connection.query(text, params),
  }));

  // History stays on disk, so that years of it cost nothing at launch or on a step.
  const RECENT: Partial<Record<TableName, SQL>> = {
    days: inArray(
      days.id,
      db
        .select({ id: days.id })
        .from(days)
        .orderBy(desc(days.id))
        .limit(RECENT_DAYS)
    ),
    walks: inArray(
      walks.id,
      db
        .select({ id: walks.id })
        .from(walks)
        .orderBy(desc(rowid))
        .limit(RECENT_WALKS)
    ),
    alarms: or(
      ne(alarms.state, 'dismissed'),
      inArray(
        alarms.id,
        db
          .select({ id: alarms.id })
          .from(alarms)
          .orderBy(desc(alarms.reachedAt))
          .limit(RECENT_ALERTS)
      )
    ),
  };

  function read(filters: typeof RECENT) {
    return Promise.all(
      TABLE_NAMES.map(async name => {
        const rows = await db
          .select()
          .from(TABLES[name])
          .where(filters[name])
          .orderBy(rowid);
        return [name, rows as Row[]] as const;
      })
    );
  }

  // These run at every step, and building SQL costs more than running it.
  const updates: Partial<Record<TableName, { run(row: Row): unknown }>> = {};
  const dayAddition = db
    .insert(days)
    .values({
      id: sql.placeholder('id'),
      steps: sql.placeholder('steps'),
      cm: sql.placeholder('cm'),
    })
    .onConflictDoUpdate({
      target: days.id,
      set: { steps: sql`steps + excluded.steps`, cm: sql`cm + excluded.cm` },
    })
    .prepare();

  function prepareUpdate(name: TableName) {
    const { id, ...columns } = getTableColumns(TABLES[name]);
    return db
      .update(TABLES[name])
      .set(
        Object.fromEntries(
          Object.keys(columns).map(key => [key, sql.placeholder(key)])
        )
      )
      .where(eq(id, sql.placeholder('id')))
      .prepare();
  }

  /** Adds, because the day's row may be one that was left on disk. */
  function addToDay(day: Row<'days'>, before: Row<'days'> | undefined) {
    return dayAddition.run({
      id: day.id,
      steps: day.steps - (before?.steps ?? 0),
      cm: day.cm - (before?.cm ?? 0),
    });
  }

  async function saveTable(name: TableName, before: State, after: State) {
    const table = TABLES[name];
    const oldRows = rowsOf(before, name);
    const newRows = rowsOf(after, name);
    for (const [key, row] of Object.entries(oldRows)) {
      if (!newRows[key]) await db.delete(table).where(eq(table.id, row.id));
    }
    for (const [key, row] of Object.entries(newRows)) {
      if (row === oldRows[key]) continue;
      if (name === 'days') await addToDay(row as Row<'days'>, before.days[key]);
      else if (oldRows[key])
        await (updates[name] ??= prepareUpdate(name)).run(row);
      else await db.insert(table).values(row);
    }
  }

  return {
    async loadState(): Promise<State> {
      const tables = (await read(RECENT)).map(([name, rows]) => {
        if (!hasOneRow(name))
          return [name, Object.fromEntries(rows.map(row => [row.id, row]))];
        if (rows.length !== 1)
          throw new Error(`The table ${name} must have one row`);
        return [name, rows[0]];
      });
      return Object.fromEntries(tables) as State;
    },

    async saveChanges(before: State, after: State): Promise<void> {
      for (const name of TABLE_NAMES) {
        if (before[name] !== after[name]) await saveTable(name, before, after);
      }
    },

    async readContents(): Promise<Contents> {
      return Object.fromEntries(await read({})) as Contents;
    },

    async insertContents(contents: Partial<Contents>): Promise<void> {
      for (const name of TABLE_NAMES) {
        const rows: Row[] = contents[name] ?? [];
        for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
          await db
            .insert(TABLES[name])
            .values(rows.slice(start, start + ROWS_PER_INSERT));
        }
      }
    },
  };
}
