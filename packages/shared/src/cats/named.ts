// A name in the four languages, short enough to keep a table row on one line.

import type { Localized } from '../text/language';

export function named(
  en: string,
  traditional: string,
  simplified: string,
  ja: string
): Localized {
  return { en, 'zh-Hant': traditional, 'zh-Hans': simplified, ja };
}
