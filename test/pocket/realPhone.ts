// The app with no screen, on the production adapters and doubles of their
// libraries. Time is Jest's, so call `useFakeTime` first.

import {
  createAndroidEssentials,
  createIosEssentials,
} from '@pawchime/mobile/src/platform/essentials/essentials';
import { randomUUID, webcrypto } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase';
import { createAndroidDevice } from './doubles/android';
import { createIosDevice } from './doubles/ios';
import { createShade, loadNotifee } from './doubles/notifee';

export function useFakeTime(): void {
  beforeEach(() =>
    jest.useFakeTimers({
      now: Date.parse('2027-03-01T10:00:00+08:00'),
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    })
  );
  afterEach(() => jest.useRealTimers());
}

async function createSqlite() {
  const { execute, query } = await (await createMemoryDatabase()).open();
  return {
    openDatabaseAsync: async () => ({
      execAsync: execute,
      prepareAsync: async sql => ({
        async executeForRawResultAsync(values) {
          const rows = await query(sql, values);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
    }),
  };
}

async function start(os: 'android' | 'ios', device) {
  const shade = createShade();
  const sqlite = await createSqlite();
  const appState = new EventEmitter();
  let notifee, process;

  const phone = {
    device,
    shade,
    timeZone: 'Asia/Taipei',
    get services() {
      return process.services;
    },
    state: () => phone.services.store.get(),
    alarm: () => Object.values(phone.state().alarms).at(-1),
    failing: () => phone.services.pocket.readiness.failing.get(),
    posted: (subject: string) =>
      shade.posted.filter(note => note.id.startsWith(subject)),

    async settle() {
      await nextTurn();
      await process.settle();
    },

    kill() {
      process?.kill();
      device.endProcess();
      appState.removeAllListeners();
    },

    /** `whileLoading` runs once the bundle has, and before the services start. */
    async launch({ isOpen = true, whileLoading = () => {} } = {}) {
      phone.kill();
      device.isOpen = isOpen;
      notifee = loadNotifee(os, shade);
      const create =
        os === 'android' ? createAndroidEssentials : createIosEssentials;
      const adapters = create({
        native: device.native,
        activities: device.activities,
        notifee: notifee.library,
        sqlite,
        appState: {
          currentState: isOpen ? 'active' : 'background',
          addEventListener: (name, listener) => appState.on(name, listener),
        },
        crypto: {
          randomUUID,
          getRandomValues: array => webcrypto.getRandomValues(array),
        },
        localization: {
          getLocales: () => [{ languageTag: 'en-GB' }],
          getCalendars: () => [{ timeZone: phone.timeZone }],
        },
        linking: {
          openSettings: async () => shade.openedSettings.push('app'),
          sendIntent: async action => shade.openedSettings.push(action),
        },
      });
      whileLoading(notifee);
      process = await startHeadlessPhone({ adapters });
      await phone.settle();
    },

    async setOpen(isOpen: boolean) {
      device.isOpen = isOpen;
      // Held-back steps can arrive ahead of the news that the app is open.
      if (isOpen) device.report();
      appState.emit('change', isOpen ? 'active' : 'background');
      await phone.settle();
    },

    async wait(ms: number) {
      await jest.advanceTimersByTimeAsync(ms);
      await phone.settle();
    },

    /** Two steps a second, reported `perReading` at a time. */
    async walk(steps: number, perReading = 10) {
      for (let taken = 0; taken < steps; taken += perReading) {
        await phone.wait(perReading * 500);
        device.step(perReading);
        await phone.settle();
      }
    },

    async arm(target: number, plan = {}) {
      await phone.services.alarms.arm({
        type: 'steps',
        target,
        label: '',
        punctual: true,
        repeat: false,
        ...plan,
      });
      await phone.settle();
    },

    async change(settings) {
      await phone.services.settings.change(settings);
      await phone.settle();
    },

    async respond(id: string, action: string) {
      await notifee.respond(id, action, device.isOpen);
      await phone.settle();
    },
  };

  await phone.launch();
  await phone.change({ isOnboarded: true });
  return phone;
}

export const startAndroid = facts =>
  start('android', createAndroidDevice(facts));
export const startIphone = () => start('ios', createIosDevice());

export const BOTH_SYSTEMS = [
  ['Android', startAndroid],
  ['iOS', startIphone],
];
