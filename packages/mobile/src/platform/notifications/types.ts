// The system's notifications.

import type { SoundId } from '@pawchime/shared/sound/catalog';

export const CHANNEL_SOUNDS = {
  alarm: 'alarm_chime',
  meeting: 'street_mew',
  quarter: 'soft_tick',
  notice: 'soft_tick',
} as const satisfies Record<string, SoundId>;

/** Decides the sound and the urgency. */
export type NoteChannel = keyof typeof CHANNEL_SOUNDS;

export interface NoteAction {
  id: string;
  title: string;
}

/** Title and body are plain text. Only Again on iOS opens the app. */
export interface Note {
  /** Posting an id that is already shown replaces it. */
  id: string;
  channel: NoteChannel;
  title: string;
  body: string;
  actions?: NoteAction[];
  /** On iOS, arrives without a sound. Android leaves that to the channel. */
  isQuiet?: boolean;
}

export interface NoteResponse {
  id: string;
  /** `open` for a press, `swipe` for clearing it, or an action's id. */
  action: string;
}

export interface Notifier {
  post(note: Note): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  shownIds(): Promise<string[]>;
  /** Responses that came earlier, such as the one that launched the app, are kept for it. */
  onResponse(listener: (response: NoteResponse) => Promise<void>): void;
}
