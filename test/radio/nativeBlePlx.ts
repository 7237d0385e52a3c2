// ble-plx's Android module as BlePlxModule.java and BleModule.java behave, with
// one device in reach. The library's own JavaScript runs on top of it.

import { DeviceEventEmitter } from 'react-native';

const CANCELLED = 2;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;
const NO_CHARACTERISTIC = 404;

const errorText = (errorCode: number) => JSON.stringify({ errorCode });
const failure = (code: number) => new Error(errorText(code));

export function createNativeBlePlx() {
  const monitors = new Map();
  let attempt;
  let connected;

  function disconnect(id: string, code: number): void {
    attempt?.reject(failure(code));
    attempt = connected = undefined;
    monitors.forEach(monitor => monitor.reject(failure(DISCONNECTED)));
    monitors.clear();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
  }

  function valueOf(characteristic: string) {
    if (!connected) throw failure(NOT_CONNECTED);
    if (!(characteristic in world.values)) throw failure(NO_CHARACTERISTIC);
    return { value: world.values[characteristic] };
  }

  const world = {
    /** Base64, by characteristic. */
    values: {} as Record<string, string>,
    services: [] as string[],
    scans: 0,
    hasConnection: () => Boolean(attempt ?? connected),
    switchTo: (state: string) =>
      DeviceEventEmitter.emit('StateChangeEvent', state),
    advertise: (device: object) =>
      DeviceEventEmitter.emit('ScanEvent', [null, device]),
    failScan: (code: number) =>
      DeviceEventEmitter.emit('ScanEvent', [errorText(code), null]),
    accept(): void {
      connected = { id: attempt.id, mtu: attempt.options.requestMTU ?? 23 };
      attempt.resolve(connected);
      attempt = undefined;
    },
    drop: (id: string) => disconnect(id, DISCONNECTED),
    notify(value: string): void {
      for (const transaction of monitors.keys())
        DeviceEventEmitter.emit('ReadEvent', [null, { value }, transaction]);
    },
  };

  const module = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    RestoreStateEvent: 'RestoreStateEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient: jest.fn(),
    destroyClient: async () => {},
    state: async () => 'PoweredOn',
    // A second start leaves the first scan running, with no way to stop it.
    startDeviceScan: async () => void world.scans++,
    stopDeviceScan: async () => void world.scans--,
    isDeviceConnected: async () => Boolean(connected),
    connectToDevice: jest.fn(
      (id, options) =>
        new Promise(
          (resolve, reject) => (attempt = { id, options, resolve, reject })
        )
    ),
    async cancelDeviceConnection(id) {
      if (!world.hasConnection()) throw failure(NOT_CONNECTED);
      disconnect(id, CANCELLED);
      return { id };
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      if (!connected) throw failure(NOT_CONNECTED);
      return connected;
    },
    servicesForDevice: async () => world.services.map(uuid => ({ uuid })),
    readCharacteristicForDevice: async (_id, _service, uuid) => valueOf(uuid),
    async writeCharacteristicForDevice(_id, _service, uuid, value) {
      valueOf(uuid);
      world.values[uuid] = value;
      return { value };
    },
    async monitorCharacteristicForDevice(_id, _service, uuid, transaction) {
      valueOf(uuid);
      await new Promise((_, reject) => monitors.set(transaction, { reject }));
    },
    async cancelTransaction(transaction) {
      monitors.get(transaction)?.reject(failure(CANCELLED));
      monitors.delete(transaction);
    },
  };

  return { module, world };
}
