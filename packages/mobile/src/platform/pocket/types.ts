// What keeps the app counting in a locked pocket, and shows that it does.

import type { PhoneSetting } from '@pawchime/shared/pocket/checks';
import type { Duty } from '@pawchime/shared/pocket/duty';
import type { Note, NoteChannel } from '../notifications/types';

export interface LiveStatus {
  /**
   * `live` follows a walk or an alarm, `daily` is the day's count, and
   * `private` only says that the app is running.
   */
  kind: 'live' | 'daily' | 'private';
  title: string;
  body: string;
  /** A few characters for the status bar or the Dynamic Island. */
  chip: string;
  /** Of the nearest alarm, from 0 to 1. */
  progress?: number;
}

/** True for each setting that could keep an alarm from being heard. */
export type Faults = Partial<Record<PhoneSetting, boolean>>;

interface AnyPocket {
  /** Resolves to whether the system lets the app run on while locked. */
  keep(duty: Duty): Promise<boolean>;
  /** The screen lit up, the phone moved or a permission changed. */
  onWake(listener: () => void): void;
  /** `staleNote` is added where the status can outlive the app. */
  show(status: LiveStatus, staleNote: () => string): Promise<void>;
  findFaults(): Promise<Faults>;
  openSetting(setting: PhoneSetting): Promise<void>;
}

export interface AndroidPocket extends AnyPocket {
  keepAlive: 'service';
  /** Keeps the processor awake for that long; 0 releases the lock. */
  holdWakeLock(name: 'walk' | 'test', ms: number): void;
  nameChannels(names: Record<NoteChannel | 'status', string>): void;
}

export interface IosPocket extends AnyPocket {
  keepAlive: 'location';
  /** Has the system post the note, whether or not the app is running by then. */
  schedule(note: Note, inMs: number): Promise<void>;
  /** Takes the note down too, if it has been posted. */
  unschedule(id: string): Promise<void>;
}

export type Pocket = AndroidPocket | IosPocket;
