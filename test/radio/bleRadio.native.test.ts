// The real adapter on the real ble-plx JavaScript, over doubles of the two
// native modules.

import { createBleRadio } from '@pawchime/mobile/src/platform/radio/bleRadio';
import {
  COUNTER_BATTERY,
  COUNTER_STEPS,
} from '@pawchime/shared/counter/packet';
import { NEARBY_MAILBOX } from '@pawchime/shared/nearby/messages';
import { NativeModules, Platform } from 'react-native';
import { createNativeBlePlx } from './nativeBlePlx';

// The library takes hold of its native module when it is loaded.
NativeModules.BlePlx = {};
const blePlx = require('react-native-ble-plx');

const ID = 'AA:BB';
const flush = () => new Promise(resolve => setTimeout(resolve));

function setUp(peripheral = {}) {
  const { module, world } = createNativeBlePlx();
  Object.assign(NativeModules.BlePlx, module);
  world.services = [COUNTER_STEPS.service];
  world.values = { [COUNTER_STEPS.characteristic]: 'AQI=' };
  const radio = createBleRadio(blePlx, peripheral);
  const [onOpen, onClose] = [jest.fn(), jest.fn()];
  const connect = (mode = 'now') => radio.connect(ID, mode, onOpen, onClose);

  async function open() {
    const stop = connect();
    await flush();
    world.accept();
    await flush();
    return { link: onOpen.mock.lastCall[0], stop };
  }
  return { radio, module, world, onOpen, onClose, connect, open };
}

afterEach(() => new blePlx.BleManager().destroy());

test('the manager is made only on waking, and power follows its state', async () => {
  const { radio, module, world } = setUp();
  const powers = [];
  radio.power.subscribe(power => powers.push(power));
  expect(module.createClient).not.toHaveBeenCalled();

  radio.wake();
  radio.wake();
  world.switchTo('Unknown');
  await flush();
  ['Resetting', 'PoweredOff', 'PoweredOn'].forEach(world.switchTo);
  expect(module.createClient.mock.calls).toEqual([['pawchime']]);
  expect(powers).toEqual(['on', 'off', 'on']);
});

test('Devices and Nearby share one scan, and each sees only its own kind', () => {
  const { radio, world } = setUp();
  const [counters, phones] = [[], []];
  const stopFirst = radio.scan(COUNTER_STEPS.service, seen =>
    counters.push(seen)
  );
  const stopSecond = radio.scan(NEARBY_MAILBOX.service, seen =>
    phones.push(seen)
  );
  const nearby = [NEARBY_MAILBOX.service];
  world.advertise({
    id: 'esp',
    localName: 'Mine',
    rssi: -60,
    serviceUUIDs: [COUNTER_STEPS.service],
  });
  world.advertise({ id: 'far', rssi: -97, serviceUUIDs: nearby });
  stopFirst();
  stopFirst();
  world.advertise({
    id: 'pocket',
    rssi: -70,
    serviceUUIDs: null,
    overflowServiceUUIDs: nearby,
  });
  expect(world.scans).toBe(1);

  stopSecond();
  expect(world.scans).toBe(0);
  expect(counters).toEqual([{ id: 'esp', name: 'Mine' }]);
  expect(phones).toEqual([{ id: 'pocket', name: '' }]);
});

test('a failed scan is reported once, and can be started again', () => {
  const { radio, world } = setUp();
  const onFailure = jest.fn();
  for (const times of [1, 2]) {
    radio.scan(COUNTER_STEPS.service, jest.fn(), onFailure);
    expect(world.scans).toBe(1);
    world.failScan(blePlx.BleErrorCode.LocationServicesDisabled);
    expect(onFailure).toHaveBeenCalledTimes(times);
  }
});

test('a link carries bytes both ways, and says what it cannot watch', async () => {
  const { world, open, onClose } = setUp();
  const { link } = await open();
  expect(link).toMatchObject({ services: world.services, packetBytes: 182 });
  expect(await link.read(COUNTER_STEPS)).toEqual(Uint8Array.of(1, 2));
  await link.write(COUNTER_STEPS, Uint8Array.of(255, 0, 7));
  expect(world.values[COUNTER_STEPS.characteristic]).toBe('/wAH');

  const [onValue, onFailure] = [jest.fn(), jest.fn()];
  link.watch(COUNTER_STEPS, onValue);
  link.watch(COUNTER_BATTERY, onValue, onFailure);
  await flush();
  world.notify('CQ==');
  expect(onValue.mock.calls).toEqual([[Uint8Array.of(9)]]);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['breaks', ({ world }) => world.drop(ID), 1],
  ['is stopped', ({ stop }) => stop(), 0],
])(
  'a watched link that %s leaves nothing behind',
  async (_name, end, closes) => {
    const { world, open, onClose } = setUp();
    const { link, stop } = await open();
    const onFailure = jest.fn();
    link.watch(COUNTER_STEPS, jest.fn(), onFailure);
    end({ world, stop });
    await flush();
    expect(world.hasConnection()).toBe(false);
    expect(onClose).toHaveBeenCalledTimes(closes);
    expect(onFailure).not.toHaveBeenCalled();
    await expect(link.read(COUNTER_STEPS)).rejects.toThrow('not connected');
  }
);

test('a patient attempt has no timeout, and a failed one closes once', async () => {
  const { module, world, connect, onClose } = setUp();
  connect('whenInReach');
  await flush();
  expect(module.connectToDevice.mock.calls).toEqual([
    [ID, { autoConnect: true }],
  ]);
  world.drop(ID);
  await flush();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an attempt stopped before Android has begun it is hung up when it opens', async () => {
  const { world, connect, onOpen } = setUp();
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  connect()();
  await flush();
  android.restore();
  world.accept();
  await flush();
  expect(world.hasConnection()).toBe(false);
  expect(onOpen).not.toHaveBeenCalled();
});

test('each write is answered to its caller, even if advertising fails', async () => {
  const remove = jest.fn();
  const peripheral = {
    start: jest.fn(() => Promise.reject(new Error('SecurityException'))),
    stop: jest.fn(async () => {}),
    answer: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove })),
  };
  const { radio } = setUp(peripheral);
  const stop = radio.serve(NEARBY_MAILBOX, async (_id, bytes) =>
    bytes.reverse()
  );
  peripheral.addListener.mock.lastCall[1]({ caller: ID, value: 'AQI=' });
  await flush();
  expect(peripheral.start.mock.calls).toEqual([Object.values(NEARBY_MAILBOX)]);
  expect(peripheral.answer.mock.calls).toEqual([[ID, 'AgE=']]);

  stop();
  expect(remove).toHaveBeenCalled();
  expect(peripheral.stop).toHaveBeenCalled();
});
