// Everything that decides how a cat looks, as it is stored and sent.

import { z } from 'zod';

export const CAT_SIZE = 32;

export const BREED_IDS = [
  'mixed',
  'americanShorthair',
  'britishShorthair',
  'scottishFold',
  'siamese',
  'persian',
  'exotic',
  'ragdoll',
  'maineCoon',
  'norwegianForest',
  'munchkin',
  'bengal',
  'abyssinian',
  'russianBlue',
  'sphynx',
  'japaneseBobtail',
] as const;

export const PATTERN_IDS = [
  'solid',
  'mackerel',
  'classic',
  'spotted',
  'ticked',
  'tabbyWhite',
  'tuxedo',
  'bicolor',
  'cow',
  'van',
  'calico',
  'tortoiseshell',
  'pointed',
] as const;

const hex = z.string().regex(/^#[0-9a-f]{6}$/);

export const coatColorsSchema = z.tuple([hex, hex, hex]);

/** Left and right are the cat's own. A null colour leaves the coat showing. */
export const markingsSchema = z.object({
  frontLeftPaw: hex.nullable(),
  frontRightPaw: hex.nullable(),
  backLeftPaw: hex.nullable(),
  backRightPaw: hex.nullable(),
  chest: hex.nullable(),
  muzzle: hex.nullable(),
  tailTip: hex.nullable(),
  leftEye: hex,
  rightEye: hex,
  notchedEar: z.enum(['none', 'left', 'right']),
  tail: z.enum(['natural', 'kinked', 'short']),
});

export const lookSchema = z.object({
  breedId: z.enum(BREED_IDS),
  patternId: z.enum(PATTERN_IDS),
  /** The main, second and third colour; a pattern may use fewer. */
  colors: coatColorsSchema,
  markings: markingsSchema,
});

/** 1,024 cells, row by row: a hex digit for a board colour, `.` for clear. */
export const drawingSchema = z.string().regex(/^[0-9a-f.]{1024}$/);

export type BreedId = (typeof BREED_IDS)[number];
export type PatternId = (typeof PATTERN_IDS)[number];
export type Markings = z.infer<typeof markingsSchema>;
export type CatLook = z.infer<typeof lookSchema>;

export interface CatAppearance extends CatLook {
  /** Shown in place of the look when present. */
  drawing: string | null;
  isAngel: boolean;
}

export type Facing = 'left' | 'right';
