// The phone's speaker.

import type { SoundId } from '@pawchime/shared/sound/catalog';

export interface Cue {
  sound: SoundId;
  /** How many times it plays, up to Infinity. They are counted without a timer. */
  laps: number;
  /** Otherwise it must leave other apps' sound playing. */
  playsWhenLocked: boolean;
}

export interface Audio {
  /**
   * Returns the function that stops it. `onEnd` is called if it runs out or
   * fails first. The player is released either way.
   */
  play(cue: Cue, onEnd: (error?: Error) => void): () => void;
}
