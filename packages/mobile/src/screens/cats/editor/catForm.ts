// The cat form's fields, and how its panels read and change them.

import { pickedColorsOf } from '@pawchime/shared/cats/coatColors';
import type { CatAppearance } from '@pawchime/shared/cats/look';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import { NO_CORRECTIONS } from '@pawchime/shared/personality/corrections';
import { useCallback } from 'react';
import {
  useFormContext,
  useWatch,
  type FieldPath,
  type FieldPathValue,
} from 'react-hook-form';
import { z } from 'zod';
import type { Cat } from '../../../db/schema/cats';
import { catDesignSchema } from '../../../services/cats/catDesign';

export const catFormSchema = catDesignSchema.extend({
  /** The fur colours that stay when the pattern changes. They are not saved. */
  pickedColors: z.array(z.string().nullable()),
});

export type CatFields = z.infer<typeof catFormSchema>;

export const AS_EDIT = { shouldDirty: true };

export function fieldsOf(cat: Cat | undefined): CatFields {
  const look = cat ?? DEFAULT_LOOK;
  return {
    name: cat?.name ?? '',
    breedId: look.breedId,
    patternId: look.patternId,
    colors: look.colors,
    pickedColors: pickedColorsOf(look),
    markings: look.markings,
    personality: cat?.personality ?? '',
    habits: cat?.habits ?? '',
    corrections: cat?.corrections ?? NO_CORRECTIONS,
    isAngel: cat?.isAngel ?? false,
    drawing: cat?.drawing ?? null,
    png: null,
  };
}

/** One field's value and its setter, like `useState`. */
export function useCatField<Name extends FieldPath<CatFields>>(name: Name) {
  const { control, setValue } = useFormContext<CatFields>();
  const change = useCallback(
    (next: FieldPathValue<CatFields, Name>) => setValue(name, next, AS_EDIT),
    [name, setValue]
  );
  return [useWatch({ control, name }), change] as const;
}

export function appearanceOf(fields: CatFields): CatAppearance {
  const { breedId, patternId, colors, markings, drawing, isAngel } = fields;
  // The form changes nested values in place, so a change shows only in a copy.
  return {
    breedId,
    patternId,
    colors: [...colors],
    markings: { ...markings },
    drawing,
    isAngel,
  };
}

/** How the cat in the form looks now. Typing does not render this again. */
export function useAppearance(): CatAppearance {
  return useWatch({ compute: appearanceOf });
}
