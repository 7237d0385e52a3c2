// Turns the widget's tallies into mood. The mood and the count of applied taps
// change in one draft, so that both are saved or neither is.

import { cheered, PETTING_POINTS } from '@pawchime/shared/care/mood';
import type { State } from '../../db/state';
import { TALLIES_KEPT, type Tally } from '../../platform/widget/types';

export function applyTaps(draft: State, tallies: Tally[], now: number): void {
  for (const { id, catId, count } of tallies) {
    const cat = draft.cats[catId];
    const newTaps = count - (draft.widgetTaps[id]?.applied ?? 0);
    if (!cat || newTaps <= 0) continue;
    Object.assign(cat, cheered(cat, newTaps * PETTING_POINTS, now));
    draft.widgetTaps[id] = { id, applied: count };
  }

  // The latest counts outlast their tallies, as Android repeats a killed task's tap.
  for (const id of Object.keys(draft.widgetTaps).slice(0, -TALLIES_KEPT)) {
    if (!tallies.some(tally => tally.id === id)) delete draft.widgetTaps[id];
  }
}
