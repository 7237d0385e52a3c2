// Everything that two phones can say to each other, and its form on the air.

import { z } from 'zod';
import { EMPTY_DRAWING } from '../cats/drawing';
import { drawingSchema, lookSchema, type CatAppearance } from '../cats/look';
import { DEFAULT_LOOK } from '../cats/swatches';
import { nameSchema } from '../text/length';

/** A change that older phones could not read takes a new service. */
export const NEARBY_MAILBOX = {
  service: '6a4a0101-df34-4739-b9db-ccfe0884a0ac',
  characteristic: '6a4a0102-df34-4739-b9db-ccfe0884a0ac',
};

// These could reorder the sentence that a nickname is shown in.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const HALF_CHARACTERS = /\p{Cs}/gu;
// One character can stack any number of accents. Twenty of the longest emoji still fit.
const MAX_NICKNAME_UNITS = 300;

/** For the user's own nickname and a stranger's alike. */
export const nicknameSchema = z
  .string()
  .overwrite(text =>
    text.replace(HALF_CHARACTERS, '').replace(DIRECTION_MARKS, '')
  )
  .normalize()
  .refine(text => text.length <= MAX_NICKNAME_UNITS, 'problems.nameTooLong')
  .pipe(nameSchema);

/** A drawn cat's cells, or the shape and coat from which any other is drawn. */
const spriteSchema = z.union([
  drawingSchema.refine(drawing => drawing !== EMPTY_DRAWING),
  lookSchema,
]);

const messageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('hello'), nickname: nicknameSchema }),
  z.object({ kind: z.literal('offer'), sprite: spriteSchema }),
  z.object({
    kind: z.literal(['welcome', 'refused', 'left', 'arrived', 'done']),
  }),
]);

export type VisitSprite = z.infer<typeof spriteSchema>;
export type Message = z.infer<typeof messageSchema>;

export function spriteOf(cat: CatAppearance): VisitSprite {
  // Parsing leaves out whatever else the cat's object holds.
  return cat.drawing ?? lookSchema.parse(cat);
}

export function appearanceOf(sprite: VisitSprite): CatAppearance {
  return typeof sprite === 'string'
    ? { ...DEFAULT_LOOK, drawing: sprite, isAngel: false }
    : { ...sprite, drawing: null, isAngel: false };
}

/** JSON in ASCII, which needs no text decoder on the other side. */
export function encodeMessage(message: Message): Uint8Array {
  const json = JSON.stringify(message).replace(
    /[^ -~]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  return Uint8Array.from([...json], letter => letter.charCodeAt(0));
}

/** Throws unless the bytes are a whole, valid message. */
export function decodeMessage(bytes: Iterable<number>): Message {
  return messageSchema.parse(JSON.parse(String.fromCharCode(...bytes)));
}
