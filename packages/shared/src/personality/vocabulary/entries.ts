// What a phrase can mean to the reader, and the helpers that word lists are
// written with. docs/personality.md explains the pattern syntax.

import type { DayPart, Interest, Level, Trait } from '../types';

/** Proves a trait only once the cat is said to like or dislike it. */
export type Topic =
  | 'cats'
  | 'people'
  | 'strangers'
  | 'closeness'
  | 'solitude'
  | 'food'
  | 'exercise'
  | 'talking';

/** Where a word looks first for what it applies to. */
export type Side = 'ahead' | 'behind';

/** `use` is a plain verb (sit, enter); the last two apply only to company. */
export type Attitude =
  'like' | 'dislike' | 'fear' | 'use' | 'friendly' | 'hostile';

export type Marker =
  | 'filler'
  | 'adverb'
  | 'and'
  | 'or'
  | 'colon'
  | 'pause'
  | 'then'
  | 'contrast'
  | 'stop'
  | 'past'
  | 'now'
  | 'noLonger'
  | 'late'
  | 'name'
  | 'seeming'
  | 'seemed'
  | 'thisCat'
  | 'otherCat'
  | 'someoneElse'
  | 'bystander'
  | 'offered'
  | 'misgiving'
  | 'awake'
  | 'unrelated';

/** A `hint` is too vague to count unless an attitude points at it. */
export type InterestForm = 'thing' | 'act' | 'hint';

export type Meaning =
  | { kind: 'trait'; trait: Trait; level: Level }
  | { kind: 'interest'; interest: Interest; form: InterestForm }
  | { kind: 'shunned'; interest: Interest }
  | { kind: 'topic'; topic: Topic }
  | {
      kind: 'attitude';
      attitude: Attitude;
      side: Side;
      state?: 'asleep' | 'playing';
      isSign?: true;
    }
  | { kind: 'negation'; side: Side }
  | { kind: 'time'; parts: DayPart[]; awake?: true }
  | { kind: Marker };

export interface Entry {
  meaning: Meaning;
  /** Patterns separated by commas or line breaks. */
  patterns: string;
}

export const high = (trait: Trait, patterns: string): Entry => ({
  meaning: { kind: 'trait', trait, level: 'high' },
  patterns,
});

export const low = (trait: Trait, patterns: string): Entry => ({
  meaning: { kind: 'trait', trait, level: 'low' },
  patterns,
});

export const thing = (interest: Interest, patterns: string): Entry => ({
  meaning: { kind: 'interest', interest, form: 'thing' },
  patterns,
});

export const act = (interest: Interest, patterns: string): Entry => ({
  meaning: { kind: 'interest', interest, form: 'act' },
  patterns,
});

export const hint = (interest: Interest, patterns: string): Entry => ({
  meaning: { kind: 'interest', interest, form: 'hint' },
  patterns,
});

/** A phrase that states a dislike all by itself. */
export const shunned = (interest: Interest, patterns: string): Entry => ({
  meaning: { kind: 'shunned', interest },
  patterns,
});

export const topic = (name: Topic, patterns: string): Entry => ({
  meaning: { kind: 'topic', topic: name },
  patterns,
});

export const attitude = (
  name: Attitude,
  side: Side,
  patterns: string
): Entry => ({ meaning: { kind: 'attitude', attitude: name, side }, patterns });

/** A tick or a cross, which a writer may put on either side of an item. */
export const sign = (name: Attitude, patterns: string): Entry => ({
  meaning: { kind: 'attitude', attitude: name, side: 'behind', isSign: true },
  patterns,
});

/** Verbs of rest: they use a place, and make no time of day an active one. */
export const sleeping = (side: Side, patterns: string): Entry => ({
  meaning: { kind: 'attitude', attitude: 'use', side, state: 'asleep' },
  patterns,
});

export const playing = (side: Side, patterns: string): Entry => ({
  meaning: { kind: 'attitude', attitude: 'use', side, state: 'playing' },
  patterns,
});

export const negation = (side: Side, patterns: string): Entry => ({
  meaning: { kind: 'negation', side },
  patterns,
});

export const time = (parts: DayPart[], patterns: string): Entry => ({
  meaning: { kind: 'time', parts },
  patterns,
});

/** A phrase that says by itself when the cat is up, such as "night owl". */
export const activeTime = (parts: DayPart[], patterns: string): Entry => ({
  meaning: { kind: 'time', parts, awake: true },
  patterns,
});

export const marker = (kind: Marker, patterns: string): Entry => ({
  meaning: { kind },
  patterns,
});
