// Text limits, counted in what a reader sees as one character.

import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_NAME_LENGTH = 20;
export const MAX_SPEECH_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 300;

export const visibleLength = countGraphemes;

// A schema's message is a key in the translations.

/** One line that may be blank, such as an alarm's label. */
export const labelSchema = z
  .string()
  .overwrite(text => text.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim())
  .refine(
    text => visibleLength(text) <= MAX_NAME_LENGTH,
    'problems.nameTooLong'
  );

export const nameSchema = labelSchema.refine(
  text => /[^\p{Cf}\p{Z}\u3164]/u.test(text),
  'problems.nameBlank'
);

export const descriptionSchema = z
  .string()
  .trim()
  .refine(
    text => visibleLength(text) <= MAX_DESCRIPTION_LENGTH,
    'problems.descriptionTooLong'
  );
