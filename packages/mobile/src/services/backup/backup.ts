// What a backup holds, and its limit.

import { TABLE_NAMES, type Contents, type TableName } from '../../db/state';
import { Refusal } from '../core/refusal';

const MAX_MEGABYTES = 100;

/** These describe one phone's radio and home screen, and mean nothing on another. */
const PHONE_TABLES = ['devices', 'widgetTaps'] as const;

export type SavedTable = Exclude<TableName, (typeof PHONE_TABLES)[number]>;
export type SavedTables = Pick<Contents, SavedTable>;

export const SAVED_TABLES = TABLE_NAMES.filter((name): name is SavedTable =>
  PHONE_TABLES.every(each => each !== name)
);

export interface Backup {
  savedAt: number;
  tables: SavedTables;
  /** PNG files in base64, by the path that a cat's row names. */
  sprites: Record<string, string>;
}

export function requireSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1_000_000)
    throw new Refusal('backup.tooLarge', { megabytes: MAX_MEGABYTES });
}
