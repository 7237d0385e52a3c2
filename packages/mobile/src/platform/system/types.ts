// Time, chance and the app's place on the screen, handed in so that any day
// can be replayed.

import type { Signal } from '../../helpers/signal';

export interface Clock {
  now(): number;
  /** An IANA name. */
  timeZone(): string;
  /** Returns the function that cancels. A suspended app's timers run late. */
  after(ms: number, run: () => void): () => void;
}

export interface System {
  newId(): string;
  /** A random 32-bit integer. */
  newSeed(): number;
  /** BCP 47 tags, most preferred first. */
  locales(): string[];
  /** Whether the app is on the screen. */
  isOpen: Signal<boolean>;
}
