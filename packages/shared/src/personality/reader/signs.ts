// Turns ticks and crosses toward their items. The first sign of a sentence
// shows whether the writer puts them before the items or after.

import { endsSentence, isObject } from './clauses';
import type { Cue } from './cues';

export function orientSigns(cues: readonly Cue[]): Cue[] {
  let first: 'sign' | 'item' | undefined;
  return cues.map(cue => {
    const { meaning } = cue;
    if (endsSentence(cue)) first = undefined;
    if (isObject(cue) || meaning.kind === 'trait') first ??= 'item';
    if (meaning.kind !== 'attitude' || !meaning.isSign) return cue;
    first ??= cue.distance > 0 ? 'item' : 'sign';
    return first === 'sign'
      ? { ...cue, meaning: { ...meaning, side: 'ahead' } }
      : cue;
  });
}
