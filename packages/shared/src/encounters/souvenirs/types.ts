// A small thing found on a walk.

import type { Localized } from '../../text/language';

export interface Souvenir {
  id: string;
  names: Localized;
  /** One short line about it. */
  notes: Localized;
}
