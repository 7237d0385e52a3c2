// The database as the rest of the app sees it: one immutable value, with each
// table's rows keyed by id in the order they were added.

import * as cats from './schema/cats';
import * as encounters from './schema/encounters';
import * as radio from './schema/radio';
import * as rooms from './schema/rooms';
import { settings } from './schema/settings';
import * as walking from './schema/walking';
import * as watch from './schema/watch';
import * as widget from './schema/widget';

export const TABLES = {
  settings,
  ...walking,
  ...rooms,
  ...cats,
  ...encounters,
  ...radio,
  ...watch,
  ...widget,
};

export type TableName = keyof typeof TABLES;
export type Row<Name extends TableName = TableName> =
  (typeof TABLES)[Name]['$inferSelect'];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

const ONE_ROW_TABLES = ['settings', 'odometer', 'wallet', 'dice'] as const;
type OneRowTable = (typeof ONE_ROW_TABLES)[number];

export function hasOneRow(name: TableName): name is OneRowTable {
  return ONE_ROW_TABLES.some(each => each === name);
}

/** Of days, walks and dismissed alarms it holds only the recent ones. */
export type State = {
  [Name in TableName]: Name extends OneRowTable
    ? Row<Name>
    : Record<string, Row<Name>>;
};

/** Every row of every table. */
export type Contents = { [Name in TableName]: Row<Name>[] };
