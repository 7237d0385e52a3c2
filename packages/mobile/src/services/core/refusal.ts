// A request that the rules turn down, with the reason to show the user.

import type { TextKey } from '../../i18n/i18n';

export class Refusal extends Error {
  constructor(
    readonly reason: TextKey,
    readonly values: Record<string, string | number> = {}
  ) {
    super(reason);
  }
}
