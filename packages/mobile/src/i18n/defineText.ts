// One area's words in every language. A missing or stray key is a type error.

import type { Language } from '@pawchime/shared/text/language';

/** Chinese and Japanese have a single plural form, `_other`. */
type Translation<English> = Record<
  Exclude<keyof English, `${string}_one`>,
  string
>;

export function defineText<English extends Record<string, string>>(
  text: { en: English } & Record<
    Exclude<Language, 'en'>,
    Translation<NoInfer<English>>
  >
) {
  return text;
}
