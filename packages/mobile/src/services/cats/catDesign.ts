// What the user decides about a cat, and the rules that it must meet.

import { EMPTY_DRAWING } from '@pawchime/shared/cats/drawing';
import { drawingSchema, lookSchema } from '@pawchime/shared/cats/look';
import { correctionsSchema } from '@pawchime/shared/personality/corrections';
import { descriptionSchema, nameSchema } from '@pawchime/shared/text/length';
import { z } from 'zod';

export const catDesignSchema = lookSchema.extend({
  name: nameSchema,
  personality: descriptionSchema,
  habits: descriptionSchema,
  corrections: correctionsSchema,
  isAngel: z.boolean(),
  drawing: drawingSchema
    .refine(cells => cells !== EMPTY_DRAWING, 'board.empty')
    .nullable(),
  /** The capture of a drawing that is new or has changed, in base64. */
  png: z.string().nullable(),
});

export type CatDesign = z.infer<typeof catDesignSchema>;
