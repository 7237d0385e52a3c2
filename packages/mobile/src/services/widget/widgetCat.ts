// Which cat the widget shows.

import type { Cat } from '../../db/schema/cats';
import { ownCats } from '../../db/selectors';
import type { State } from '../../db/state';

/** The chosen cat, or the first one until one is chosen. */
export function widgetCatOf(state: State): Cat | null {
  return (
    state.cats[state.settings.widgetCatId ?? ''] ?? ownCats(state)[0] ?? null
  );
}
