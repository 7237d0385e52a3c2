// The watch link and the phone's haptics.

import type { Beat } from '@pawchime/shared/encounters/streetCats/signature';
import type { Signal } from '../../helpers/signal';

export type WatchListener = (text: string) => Promise<void>;

export interface WatchLink {
  /** Whether there is a watch with the app on it. */
  isPresent: Signal<boolean>;
  /** False if the text could not be handed to the watch app just now. */
  send(text: string): Promise<boolean>;
  /** A message that woke the app is kept for it. */
  onMessage(listener: WatchListener): void;
}

export interface Wrist extends WatchLink {
  buzzPhone(beats: readonly Beat[]): void;
}
