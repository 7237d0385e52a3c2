// An iPhone behind the Pocket module and expo-widgets, as their Swift sources
// present it.

import { EventEmitter } from 'node:events';

const STEP_METERS = 0.75;

export function createIosDevice() {
  const events = new EventEmitter();
  const history: { at: number; steps: number }[] = [];
  let updatesFrom: number | null = null;

  function between(from: number, at: number) {
    const count = history
      .filter(entry => entry.at > from && entry.at <= at)
      .reduce((sum, entry) => sum + entry.steps, 0);
    return { from, at, count, meters: count * STEP_METERS };
  }

  const device = {
    isOpen: true,
    permissions: {
      motion: 'granted',
      location: 'granted',
      bluetooth: 'askable',
    },
    settings: { isSoundOff: false, isTimeSensitiveOff: false },
    openedSettings: 0,
    location: 'off',
    historyFails: false,
    historyLagMs: 0,
    allowsActivities: true,
    activity: null,
    emit: (name: string, event = {}) => events.emit(name, event),

    /** A suspended app hears nothing. */
    report(): void {
      const isRunning = device.isOpen || device.location !== 'off';
      if (isRunning && updatesFrom !== null)
        device.emit('onSteps', between(updatesFrom, Date.now()));
    },
    step(steps: number): void {
      history.push({ at: Date.now(), steps });
      device.report();
    },
    endProcess(): void {
      events.removeAllListeners();
      updatesFrom = null;
      device.location = 'off';
    },

    native: {
      addListener: (name, listener) => events.on(name, listener),
      getPermissions: async () => device.permissions,
      askPermission: async name => void (device.permissions[name] = 'granted'),
      startSteps: async from => void (updatesFrom = from),
      stopSteps: async () => void (updatesFrom = null),
      async querySteps(from, to) {
        if (device.historyFails) throw new Error('Core Motion gave no history');
        const known = Math.min(to, Date.now() - device.historyLagMs);
        return { ...between(from, known), at: to };
      },
      async setLocation(mode) {
        const canRun =
          (device.isOpen || device.location !== 'off') &&
          device.permissions.location === 'granted';
        device.location = canRun ? mode : 'off';
        return device.location !== 'off';
      },
      describeSettings: async () => device.settings,
      openNotificationSettings: async () => void device.openedSettings++,
    },

    activities: {
      getInstances: () => (device.activity ? [device.activity] : []),
      start(props, _url, staleAt) {
        if (!device.allowsActivities || !device.isOpen)
          throw new Error('Live Activities are not supported');
        device.activity = {
          props,
          staleAt,
          update: async (next, nextStaleAt) =>
            Object.assign(device.activity, {
              props: next,
              staleAt: nextStaleAt,
            }),
          end: async () => void (device.activity = null),
        };
      },
    },
  };
  return device;
}
