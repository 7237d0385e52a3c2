// A pretend phone: every stand-in, with the real app running on them.
// The bench page, the dev commands, the benchmarks and the tests all use it.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type { SqlConnection } from '@pawchime/mobile/src/platform/database/types';
import type {
  Permission,
  PermissionStatus,
  PermissionStatuses,
} from '@pawchime/mobile/src/platform/permissions/types';
import type { Platform } from '@pawchime/mobile/src/platform/types';
import { launch, type Launch } from '@pawchime/mobile/src/services/launch';
import { createAudioStandIn } from './audio';
import { createBackupStandIn } from './backup';
import { createScriptedClock, type ClockStart } from './clock';
import { createDiskStandIn } from './disk';
import type { Host, Remember } from './host';
import { mortal } from './mortal';
import { createTrayStandIn } from './notifications';
import { createPocketStandIn } from './pocket';
import { createRadioStandIn } from './radio';
import { createGpsStandIn, createPedometerStandIn } from './sensors';
import { createSpeechStandIn } from './speech';
import { createSpritesStandIn } from './sprites';
import { createWatchStandIn } from './watch';
import { createWidgetStandIn } from './widget';

export interface PhoneOptions {
  clock: ClockStart;
  remember: Remember;
  openDatabase(): Promise<SqlConnection>;
  system: Omit<Platform['system'], 'isOpen'>;
  /** What every permission starts as. */
  permission: PermissionStatus;
  /** Adapters to use in place of their stand-ins. */
  adapters?: Partial<Platform>;
}

export function createPhone(options: PhoneOptions) {
  const { remember, permission } = options;
  const clock = createScriptedClock(options.clock, remember);
  const permissions = remember<PermissionStatuses>('permissions', {
    motion: permission,
    location: permission,
    notifications: permission,
    bluetooth: permission,
  });
  const isOpen = createSignal(true);
  const isRunning = createSignal(false);
  const host: Host = { clock, remember, permissions, isOpen, isRunning };
  const standIns = {
    disk: createDiskStandIn(options.openDatabase),
    pedometer: createPedometerStandIn(host),
    gps: createGpsStandIn(host),
    tray: createTrayStandIn(host),
    pocket: createPocketStandIn(host),
    sprites: createSpritesStandIn(host),
    speech: createSpeechStandIn(host),
    audio: createAudioStandIn(host),
    watch: createWatchStandIn(host),
    radio: createRadioStandIn(host),
    widget: createWidgetStandIn(host),
    backup: createBackupStandIn(host),
  };
  const setStatus = (name: Permission, status: PermissionStatus) =>
    permissions.set({ ...permissions.get(), [name]: status });
  const grant = async (name: Permission) => setStatus(name, 'granted');
  const platform: Platform = {
    openDatabase: standIns.disk.open,
    clock,
    system: { ...options.system, isOpen },
    permissions: {
      check: async () => permissions.get(),
      request: grant,
      openSettings: grant,
    },
    steps: standIns.pedometer.adapter,
    location: standIns.gps.adapter,
    notifier: standIns.tray.adapter,
    pocket: standIns.pocket.adapter,
    sprites: standIns.sprites.adapter,
    speechModel: standIns.speech.adapter,
    audio: standIns.audio.adapter,
    wrist: standIns.watch.adapter,
    radio: standIns.radio.adapter,
    widget: standIns.widget.adapter,
    backupFiles: standIns.backup.adapter,
    ...options.adapters,
  };
  const app = createSignal<Launch | null>(null);
  let runs = 0;

  function kill(): void {
    runs++;
    clock.cancelTimers();
    isRunning.set(false);
  }

  /** Kills the app if it is running, without warning. */
  function start(): Launch {
    kill();
    const run = runs;
    const isAlive = () => runs === run;
    const openDatabase = async () =>
      mortal(await platform.openDatabase(), isAlive);
    isRunning.set(true);
    const launched = launch(mortal({ ...platform, openDatabase }, isAlive));
    app.set(launched);
    return launched;
  }

  function services() {
    const outcome = app.get()?.get();
    if (outcome?.status === 'running') return outcome.services;
    throw new Error(
      outcome?.status === 'failed' ? outcome.cause : 'The app has not started'
    );
  }

  return {
    ...standIns,
    clock,
    permissions,
    isOpen,
    isRunning,
    app,
    start,
    kill,
    get services() {
      return services();
    },
    settle: () => services().idle(),

    async restart(): Promise<void> {
      await new Promise(resolve => start().subscribe(resolve));
      await services().idle();
    },

    /** Lets time pass, stopping at each timer until its work is done. */
    async wait(ms: number): Promise<void> {
      const end = clock.now() + ms;
      do {
        clock.advance(
          Math.max(0, Math.min(end, clock.nextTimerAt()) - clock.now())
        );
        if (isRunning.get()) await services().idle();
      } while (clock.now() < end);
    },

    async setPermission(
      name: Permission,
      status: PermissionStatus
    ): Promise<void> {
      setStatus(name, status);
      await services().permissions.refresh();
      await services().idle();
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
