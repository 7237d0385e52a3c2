// The two messages between phone and watch. The Swift and Kotlin types are
// generated from these schemas by scripts/watch/build.ts.

import { z } from 'zod';
import { LANGUAGES } from '../text/language';

export const PROTOCOL_VERSION = 1;
export const MAX_MESSAGE_BYTES = 32 * 1024;
export const MAX_COMMANDS_PER_REPORT = 32;
export const MAX_KEPT_CUES = 16;
export const MAX_KEPT_SPRITES = 120;
/** While its screen is on. */
export const REPORT_EVERY_MS = 5000;
/** Longer than any gap within a rhythm, so that two are never felt as one. */
export const REST_BETWEEN_CUES_MS = 1200;

// Swift's Int has 32 bits on most watches, so times are not declared as integers.
const largeNumber = z
  .number()
  .min(0)
  .max(2 ** 52);

const beatSchema = z
  .object({
    strength: z.enum(['light', 'strong']).meta({ id: 'WatchStrength' }),
    /** From the start of this beat to the start of the next. */
    gapMs: z.int(),
  })
  .meta({ id: 'WatchBeat' });

const cueSchema = z
  .object({
    id: z.string(),
    beats: z.array(beatSchema).readonly(),
    /** After this the watch stays still, as the phone is about to take over. */
    expiresAt: largeNumber,
  })
  .meta({ id: 'WatchCue' });

const spriteSchema = z
  .object({
    id: z.string(),
    frameMs: z.int(),
    /** Square frames side by side, in base64. */
    png: z.string(),
  })
  .meta({ id: 'WatchSprite' });

const buttonSchema = z
  .object({
    label: z.string(),
    /** Means nothing to the watch, which sends it back in a command. */
    action: z.string(),
    isMain: z.boolean(),
    spriteId: z.string().optional(),
  })
  .meta({ id: 'WatchButton' });

const dialSchema = z
  .object({
    spriteId: z.string(),
    /** How much of the ring round the sprite is filled. */
    percent: z.int(),
    segments: z.int(),
    /** 0xRRGGBB. */
    color: z.int(),
    /** For screen readers. */
    label: z.string(),
  })
  .meta({ id: 'WatchDial' });

/** One scrolling screen, drawn in this order. */
const cardSchema = z
  .object({
    /** The watch scrolls back to the top when this changes. */
    id: z.string(),
    title: z.string(),
    dial: dialSchema.optional(),
    detail: z.string().optional(),
    /** At most two, side by side. */
    choices: z.array(buttonSchema),
    footnote: z.string().optional(),
    menu: z.array(buttonSchema),
    /** Whether the watch's own settings go at the end. */
    hasSettings: z.boolean().optional(),
  })
  .meta({ id: 'WatchCard' });

/** From phone to watch. */
export const sceneSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  /** A watch drops any scene that is not newer than the one it has. */
  revision: largeNumber,
  /** Changes when the data is deleted, and the watch then forgets everything. */
  install: z.string(),
  sentAt: largeNumber,
  language: z.enum(LANGUAGES).meta({ id: 'WatchLanguage' }),
  isWalking: z.boolean(),
  card: cardSchema,
  cues: z.array(cueSchema),
  acknowledged: z.array(z.string()),
  /** What the card shows, or may be about to. */
  spriteIds: z.array(z.string()),
  /** Only those that the watch has just said it lacks. */
  sprites: z.array(spriteSchema),
});

const commandSchema = z
  .object({ id: z.guid(), action: z.string(), tappedAt: largeNumber })
  .meta({ id: 'WatchCommand' });

/** From watch to phone, which answers each with a scene. */
export const reportSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  /** Of the watch's scene; 0 and blank while it has none. */
  revision: largeNumber,
  install: z.string(),
  /** Every tap that has not been acknowledged, oldest first. */
  commands: z.array(commandSchema).max(MAX_COMMANDS_PER_REPORT),
  playedCueIds: z.array(z.string()),
  lackedSpriteIds: z.array(z.string()),
});

export type Cue = z.infer<typeof cueSchema>;
export type WatchSprite = z.infer<typeof spriteSchema>;
export type WatchButton = z.infer<typeof buttonSchema>;
export type Dial = z.infer<typeof dialSchema>;
export type WatchCard = z.infer<typeof cardSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Command = z.infer<typeof commandSchema>;
export type Report = z.infer<typeof reportSchema>;

/** Undefined for text that is too long, malformed or of another version. */
export function decode<T>(schema: z.ZodType<T>, text: string): T | undefined {
  if (text.length > MAX_MESSAGE_BYTES) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
