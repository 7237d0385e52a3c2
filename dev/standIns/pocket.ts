// The pretend phone's power management and lock screen, as Android or iOS.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type { Note } from '@pawchime/mobile/src/platform/notifications/types';
import type {
  AndroidPocket,
  Faults,
  IosPocket,
  LiveStatus,
} from '@pawchime/mobile/src/platform/pocket/types';
import { OFF_DUTY, type KeepAlive } from '@pawchime/shared/pocket/duty';
import type { Host } from './host';

const NO_LOCKS = { walk: 0, test: 0 };

export function createPocketStandIn({
  clock,
  remember,
  isOpen,
  isRunning,
}: Host) {
  const keepAlive = remember<KeepAlive>('keepAlive', 'service');
  const faults = remember<Faults>('pocketFaults', {});
  const refusesToRun = remember('refusesToRun', false);
  const scheduled = remember<(Note & { at: number })[]>('scheduled', []);
  /** What the system has granted, which is nothing when it refuses. */
  const duty = createSignal(OFF_DUTY);
  const status = createSignal<LiveStatus | null>(null);
  /** When each lock ends. */
  const wakeLocks = createSignal(NO_LOCKS);
  let onWake = () => {};

  isRunning.subscribe(() => {
    duty.set(OFF_DUTY);
    wakeLocks.set(NO_LOCKS);
  });

  const without = (id: string) =>
    scheduled.get().filter(note => note.id !== id);

  // One object plays both systems, so that the bench can switch between them.
  const adapter: Omit<AndroidPocket, 'keepAlive'> &
    Omit<IosPocket, 'keepAlive'> & { keepAlive: KeepAlive } = {
    get keepAlive() {
      return keepAlive.get();
    },
    async keep(wanted) {
      const startsSessionUnseen =
        keepAlive.get() === 'location' &&
        !isOpen.get() &&
        duty.get().location === 'off' &&
        !wanted.reasons.includes('radio');
      duty.set(refusesToRun.get() || startsSessionUnseen ? OFF_DUTY : wanted);
      return duty.get().reasons.length > 0;
    },
    holdWakeLock: (name, ms) =>
      wakeLocks.set({ ...wakeLocks.get(), [name]: clock.now() + ms }),
    onWake: listener => (onWake = listener),
    show: async next => status.set(next),
    schedule: async (note, inMs) =>
      scheduled.set([...without(note.id), { ...note, at: clock.now() + inMs }]),
    unschedule: async id => scheduled.set(without(id)),
    // The pretend tray has no settings page that would list them.
    nameChannels() {},
    findFaults: async () => faults.get(),
    openSetting: async setting =>
      faults.set({ ...faults.get(), [setting]: false }),
  };

  return {
    adapter,
    keepAlive,
    faults,
    refusesToRun,
    scheduled,
    duty,
    status,
    wakeLocks,
    lightScreen: () => onWake(),
  };
}
