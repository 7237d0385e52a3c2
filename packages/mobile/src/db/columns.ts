// Column types that several tables share.

import { customType, integer } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

export const whole = () => integer().notNull();

export const flag = () => integer({ mode: 'boolean' }).notNull();

/** The key of a table that has exactly one row. */
export const onlyRow = () => integer().primaryKey();

/** JSON that is checked against `schema` whenever it is written. */
export function json<T>(schema: z.ZodType<T>) {
  return customType<{ data: T; driverData: string }>({
    dataType: () => 'text',
    toDriver: value => JSON.stringify(schema.parse(value)),
    fromDriver: text => JSON.parse(text) as T,
  })().notNull();
}
