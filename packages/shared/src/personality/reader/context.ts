// Rereads the trait words whose neighbours give them a narrower sense.

import type { Meaning } from '../vocabulary/entries';
import type { Cue } from './cues';
import type { Routine } from './times';

const NOTHING: Meaning = { kind: 'unrelated' };

export function inContext(
  cues: readonly Cue[],
  routines: readonly Routine[]
): Cue[] {
  const timed = new Set(routines.map(routine => routine.deeds[0]));
  return cues.map((cue, at) => {
    const { meaning } = cue;
    if (meaning.kind !== 'trait') return cue;
    // "Lively at dusk" tells when the cat is up, not how lively it is.
    if (meaning.trait === 'energy' && timed.has(cue)) {
      return { ...cue, meaning: NOTHING };
    }
    const before = cue.distance <= 1 ? cues[at - 1]?.meaning : undefined;
    if (meaning.trait !== 'affection' || !before) return cue;
    // Affection aimed at cats, or at a heater, is not affection for people.
    if (before.kind === 'topic' && before.topic === 'cats') {
      return { ...cue, meaning: { ...meaning, trait: 'catSociability' } };
    }
    const isForThing =
      before.kind === 'interest' &&
      ['heater', 'window'].includes(before.interest);
    return isForThing ? { ...cue, meaning: NOTHING } : cue;
  });
}
