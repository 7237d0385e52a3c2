// The home-screen widget: it shows a cat and counts the taps on it.

import type { CatAppearance } from '@pawchime/shared/cats/look';

/** As in plugins/withWidgets.js. */
export const WIDGET_NAME = 'CatWidget';
export const TALLIES_KEPT = 20;

export interface WidgetView {
  /** With none, the widget invites the user to make one. */
  cat: (CatAppearance & { id: string }) | null;
  /** What a screen reader says. The invitation also shows it. */
  label: string;
}

/** A count of taps on one cat. It only rises, so reading it twice is harmless. */
export interface Tally {
  id: string;
  catId: string;
  count: number;
}

export interface Widget {
  /** Keeps the tallies. */
  show(view: WidgetView): Promise<void>;
  /** The latest ones, oldest first. */
  tallies(): Promise<Tally[]>;
  /** Drops the tallies and whatever was stored for the last view. */
  clear(): Promise<void>;
  /** Only where a tap wakes the app, which stays awake until the listener is done. */
  onTap(listener: () => Promise<void>): void;
  onInvitationOpened(listener: () => void): void;
  /** Only where an app may offer its widget. False if the launcher cannot take it. */
  requestPin?(): Promise<boolean>;
}
