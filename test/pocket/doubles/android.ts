// An Android phone behind the Pocket module, as its Kotlin source presents it.

import { EventEmitter } from 'node:events';

export function createAndroidDevice(facts = {}) {
  const events = new EventEmitter();
  const timers = new Map();
  const short = (name: string) => name.replace('android.permission.', '');

  const device = {
    facts: {
      apiLevel: 36,
      maker: 'Google',
      bootId: '7',
      hasStepCounter: true,
      hasGps: true,
      hasBluetooth: true,
      ...facts,
    },
    settings: {
      isChannelSilent: false,
      isAlarmMuted: false,
      isBatteryOptimized: true,
      isBackgroundRestricted: false,
    },
    /** Those that are not granted, and whether each may be asked for again. */
    withheld: new Map<string, boolean>(),
    asked: [],
    channels: new Map(),
    refusesService: false,
    service: [],
    serviceRequests: 0,
    statuses: [],
    lockEnds: {},
    isGpsOn: false,
    isListening: false,
    batchMs: 0,
    count: 5000,
    countedAt: Date.now(),
    timers,
    emit: (name: string, event = {}) => events.emit(name, event),

    report(detectedAt: number[] = []): void {
      const { count, countedAt: at } = device;
      if (device.isListening) device.emit('onSteps', { count, at, detectedAt });
    },
    /** A sleeping phone counts, but reports nothing until it is flushed. */
    step(steps: number, { isAsleep = false } = {}): void {
      device.count += steps;
      device.countedAt = Date.now();
      if (!isAsleep) device.report();
    },
    endProcess(): void {
      events.removeAllListeners();
      timers.forEach(timer => clearTimeout(timer));
      timers.clear();
      Object.assign(device, { isListening: false, isGpsOn: false });
      Object.assign(device, { service: [], lockEnds: {} });
    },

    native: {
      addListener: (name, listener) => events.on(name, listener),
      describePhone: () => device.facts,
      describeSettings: () => device.settings,
      createChannel: channel => device.channels.set(channel.id, channel),
      nameStatusChannel: name => device.channels.set('status.1', { name }),
      holdWakeLock: (name, ms) => (device.lockEnds[name] = Date.now() + ms),
      setTimer(id, ms) {
        const fire = () => timers.delete(id) && device.emit('onTimer', { id });
        timers.set(id, setTimeout(fire, ms));
      },
      clearTimer(id) {
        clearTimeout(timers.get(id));
        timers.delete(id);
      },
      getPermissions: async names => ({
        granted: names.every(name => !device.withheld.has(short(name))),
        canAskAgain: names.every(
          name => device.withheld.get(short(name)) ?? true
        ),
      }),
      async askPermissions(names) {
        device.asked.push(...names.map(short));
        names.forEach(name => device.withheld.delete(short(name)));
      },
      async startSteps() {
        device.isListening = true;
        device.report();
      },
      stopSteps: async () => void (device.isListening = false),
      flushSteps: async () => device.report(),
      tuneSteps: async batchMs => void (device.batchMs = batchMs),
      setGps: async isOn => void (device.isGpsOn = isOn),
      async runService(reasons) {
        device.serviceRequests++;
        device.service = device.refusesService ? [] : reasons;
        return device.service.length > 0;
      },
      showStatus: async status =>
        void device.statuses.push({ ...status, at: Date.now() }),
    },
  };
  return device;
}
