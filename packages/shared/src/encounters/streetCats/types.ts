// What a kind of street cat is: its look, its words and its manner.

import type { AnimationId } from '../../cats/animationIds';
import type { CatLook } from '../../cats/look';
import type { Localized } from '../../text/language';
import type { Beat } from './signature';

export type Rarity = 'common' | 'uncommon' | 'rare';

export interface StreetCatKind {
  /** Stored with the walker's progress, so it never changes. */
  id: number;
  rarity: Rarity;
  look: CatLook;
  names: Localized;
  /** With `habits`, what the cat brings home; both are worded for the reader. */
  personality: Localized;
  habits: Localized;
  /** Each 20 familiarity unlocks a chapter. In the last, the cat comes home. */
  story: Localized<readonly [string, string, string, string, string]>;
  fedLine: Localized;
  pettedLine: Localized;
  fedAnimation: AnimationId;
  pettedAnimation: AnimationId;
  idleAnimation: AnimationId;
  /** Unique by its gaps alone, as some watches have one strength of buzz. */
  signature: readonly Beat[];
}
