// What every stand-in knows about the pretend phone that it is part of.

import type { createSignal, Signal } from '@pawchime/mobile/src/helpers/signal';
import type { PermissionStatuses } from '@pawchime/mobile/src/platform/permissions/types';
import type { ScriptedClock } from './clock';

/** A JSON value that outlives the app, as hardware does. In a browser it survives a reload. */
export type Remember = <T>(
  key: string,
  initial: T
) => ReturnType<typeof createSignal<T>>;

export interface Host {
  clock: ScriptedClock;
  remember: Remember;
  permissions: Signal<PermissionStatuses>;
  isOpen: Signal<boolean>;
  /** False from the moment the app is killed until it starts again. */
  isRunning: Signal<boolean>;
}
