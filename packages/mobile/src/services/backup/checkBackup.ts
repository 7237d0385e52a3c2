// Lets a backup in only if the app could have saved it: every row by itself,
// and then the rows against one another.

import { hasRoomFor } from '@pawchime/shared/alarms/alarm';
import { TARGET_RANGE } from '@pawchime/shared/alarms/target';
import { MAX_WAITING_MEETINGS } from '@pawchime/shared/encounters/friendship';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { MAX_VISITORS } from '@pawchime/shared/nearby/visits';
import { canPlace } from '@pawchime/shared/room/layout';
import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { hasOneRow, TABLES } from '../../db/state';
import { MAX_CUSTOM_CATS } from '../cats/catService';
import { Refusal } from '../core/refusal';
import { MAX_ROOMS } from '../rooms/roomService';
import {
  SAVED_TABLES,
  type Backup,
  type SavedTable,
  type SavedTables,
} from './backup';
import { rowSchemaOf, timeSchema } from './rowSchemas';
import { isPng } from './sprites';

const MOST_CATS = {
  custom: MAX_CUSTOM_CATS,
  street: STREET_CATS.length,
  visitor: MAX_VISITORS,
};

const outlineSchema = z.object({
  savedAt: timeSchema,
  tables: z.record(z.string(), z.unknown()),
  sprites: z.record(z.string(), z.unknown()),
});

/** `place` names the table, and the column where there is one. */
function demand(isSound: boolean, ...place: PropertyKey[]): asserts isSound {
  if (!isSound) throw new Refusal('backup.invalid', { place: place.join('.') });
}

function parsed<T>(schema: z.ZodType<T>, value: unknown, place: string): T {
  const result = schema.safeParse(value);
  demand(
    result.success,
    place,
    ...(result.error?.issues[0]?.path.slice(0, 1) ?? [])
  );
  return result.data;
}

/** Row by row, so that a million bad rows cost no more than one. */
function checkRows(name: SavedTable, rows: unknown): unknown[] {
  demand(Array.isArray(rows) && (!hasOneRow(name) || rows.length === 1), name);
  const schema = rowSchemaOf(name);
  return rows.map(row => parsed(schema, row, name));
}

function checkKeys(tables: SavedTables): void {
  const ids = new Map<string, Set<unknown>>(
    SAVED_TABLES.map(name => [name, new Set(tables[name].map(row => row.id))])
  );
  for (const name of SAVED_TABLES) {
    const rows: Record<string, unknown>[] = tables[name];
    demand(ids.get(name)?.size === rows.length, name, 'id');
    for (const key of getTableConfig(TABLES[name]).foreignKeys) {
      const { columns, foreignTable } = key.reference();
      const targets = ids.get(getTableName(foreignTable));
      for (const { name: column } of columns)
        demand(
          rows.every(row => row[column] === null || targets?.has(row[column])),
          name,
          column
        );
    }
  }
}

function checkAlarms({ alarms }: SavedTables): void {
  demand(hasRoomFor(0, alarms), 'alarms');
  for (const { type, target, state, awaitsSource } of alarms) {
    const { min, max } = TARGET_RANGE[type];
    demand(target >= min && target <= max, 'alarms', 'target');
    demand(!awaitsSource || state === 'paused', 'alarms', 'awaitsSource');
  }
}

function checkHome({ rooms, furniture, cats }: SavedTables): void {
  demand(rooms.length <= MAX_ROOMS, 'rooms');
  for (const room of rooms) {
    const placed = furniture.filter(item => item.roomId === room.id);
    demand(
      placed.every((item, index) => canPlace(placed.slice(0, index), item)),
      'furniture'
    );
  }
  for (const [origin, most] of Object.entries(MOST_CATS))
    demand(cats.filter(cat => cat.origin === origin).length <= most, 'cats');
}

function checkMeetings({ meetings, dice }: SavedTables): void {
  demand(meetings.length <= MAX_WAITING_MEETINGS, 'meetings');
  for (const { rollCount } of dice)
    demand(
      meetings.every(({ id }) => id <= rollCount),
      'meetings',
      'id'
    );
}

/** Keeps only the sprites that a cat names, whose paths are checked with its row. */
function checkSprites(
  { cats }: SavedTables,
  sprites: Record<string, unknown>
): Backup['sprites'] {
  const named: Backup['sprites'] = {};
  for (const path of cats.flatMap(cat => cat.sprite ?? [])) {
    const png = sprites[path];
    demand(typeof png === 'string' && isPng(png), 'sprites');
    named[path] = png;
  }
  return named;
}

export function checkBackup(unchecked: unknown): Backup {
  const outline = parsed(outlineSchema, unchecked, 'backup');
  const tables = Object.fromEntries(
    SAVED_TABLES.map(name => [name, checkRows(name, outline.tables[name])])
  ) as SavedTables;
  checkKeys(tables);
  checkAlarms(tables);
  checkHome(tables);
  checkMeetings(tables);
  return {
    savedAt: outline.savedAt,
    tables,
    sprites: checkSprites(tables, outline.sprites),
  };
}
