// What each row of a backup may hold. Shapes and types come from the tables
// themselves; the rules here add the values that the app relies on.

import { MAX_MOOD } from '@pawchime/shared/care/mood';
import { FULL_FAMILIARITY } from '@pawchime/shared/encounters/friendship';
import { STEPS_PER_ROLL } from '@pawchime/shared/encounters/rolls';
import { SOUVENIRS } from '@pawchime/shared/encounters/souvenirs/catalog';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import {
  descriptionSchema,
  labelSchema,
  nameSchema,
} from '@pawchime/shared/text/length';
import { STRIDE_CM } from '@pawchime/shared/walking/stride';
import { getTableColumns, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { TABLES, type Row } from '../../db/state';
import { SPRITE_FOLDER } from '../../platform/sprites/types';
import { catDesignSchema } from '../cats/catDesign';
import type { SavedTable } from './backup';

/** Far beyond a lifetime's centimetres, and far from losing precision. */
const LARGEST_AMOUNT = 1e13;
/** Spares counting the characters of a text that is plainly too long. */
const LONGEST_TEXT = 100_000;

export const timeSchema = z.int().min(0).max(Date.UTC(9000, 0));

const upTo = (most: number) => z.int().min(0).max(most);
const amount = upTo(LARGEST_AMOUNT);
const oneOf = (catalog: readonly { id: string | number }[]) =>
  z.literal(catalog.map(({ id }) => id));
const text = (schema: z.ZodString) => z.string().max(LONGEST_TEXT).pipe(schema);
/** Ids become keys of plain objects, and parts of notification ids. */
const id = z
  .string()
  .regex(/^[\w-]{1,100}$/)
  .refine(key => !(key in {}));

const RULES: {
  [Name in SavedTable]?: Partial<Record<keyof Row<Name>, z.ZodType>>;
} = {
  settings: {
    strideCm: upTo(STRIDE_CM.max).min(STRIDE_CM.min),
    nickname: text(labelSchema),
  },
  odometer: { steps: amount, cm: amount },
  days: { id: z.iso.date(), steps: amount, cm: amount },
  walks: {
    id,
    steps: amount,
    cm: amount,
    coinsEarned: amount,
    gpsSteps: amount,
    gpsCm: amount,
  },
  alarms: {
    id,
    label: text(labelSchema),
    // Resuming subtracts the kept amount, which can take it just below zero.
    baseline: z.int().min(-LARGEST_AMOUNT).max(LARGEST_AMOUNT),
    keptAmount: amount,
    round: amount,
  },
  wallet: { coins: amount },
  rooms: { id, name: text(labelSchema) },
  furniture: { id, catalogId: oneOf(FURNITURE) },
  cats: {
    id,
    name: text(nameSchema),
    personality: text(descriptionSchema),
    habits: text(descriptionSchema),
    drawing: catDesignSchema.shape.drawing,
    sprite: z
      .string()
      .regex(new RegExp(`^${SPRITE_FOLDER}/[\\w-]{1,100}\\.png$`)),
    mood: upTo(MAX_MOOD),
    streetKindId: oneOf(STREET_CATS),
    visitPeer: text(labelSchema),
  },
  dice: { rollCount: amount, carriedSteps: upTo(STEPS_PER_ROLL - 1) },
  streetCats: {
    id: oneOf(STREET_CATS),
    familiarity: upTo(FULL_FAMILIARITY),
    metCount: amount,
  },
  meetings: { id: amount.min(1), souvenirTypeId: oneOf(SOUVENIRS) },
  souvenirs: { id, typeId: oneOf(SOUVENIRS) },
  nearbyEvents: { peerNick: text(labelSchema), catId: id },
};

/** A JSON column checks its value as it writes it. */
function isWritable(column: Column, value: unknown): boolean {
  try {
    column.mapToDriverValue(value);
    return true;
  } catch {
    return false;
  }
}

function impliedRule(key: string, column: Column): z.ZodType {
  switch (column.dataType) {
    case 'boolean':
      return z.boolean();
    case 'number':
      return /^at$|At$/.test(key) ? timeSchema : z.int();
    case 'string':
      return column.enumValues ? z.enum(column.enumValues) : z.string();
    default:
      return z.custom(value => isWritable(column, value));
  }
}

export function rowSchemaOf(name: SavedTable): z.ZodType {
  const table: SQLiteTable = TABLES[name];
  const rules: Partial<Record<string, z.ZodType>> = RULES[name] ?? {};
  const shape: Record<string, z.ZodType> = {};
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    const rule = rules[key] ?? impliedRule(key, column);
    shape[key] = column.notNull ? rule : rule.nullable();
  }
  return z.object(shape);
}
