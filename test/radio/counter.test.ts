// The external counter through its real bytes: pairing, outages and bad packets.

import { pairedCounter } from '@pawchime/mobile/src/services/devices/deviceService';
import { decodeBattery, decodePacket } from '@pawchime/shared/counter/packet';
import { MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { leadingSource } from '@pawchime/shared/walking/sources';
import fc from 'fast-check';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { PRETEND_COUNTER } from '../../dev/standIns/radio/counter';
import { settleRadio } from '../../dev/standIns/radio/settle';
import { countCommits, stateOf } from './support';

const stepsOf = (phone: Phone) => stateOf(phone).odometer.steps;
const sourceOf = (phone: Phone) =>
  leadingSource(stateOf(phone).odometer.sources);
const noticesOf = (phone: Phone) =>
  phone.tray.posted.get().filter(note => note.id === 'counter');

async function walkWithCounter(): Promise<Phone> {
  const phone = await startHeadlessPhone();
  phone.radio.counter.change({ count: 5000 });
  await phone.services.devices.pair(PRETEND_COUNTER);
  await settleRadio(phone);
  await stroll(phone, 100);
  return phone;
}

describe('the packet', () => {
  const example = [1, 0, 0x34, 0x12, 0xd0, 0x07, 0, 0];

  test('reads as published, wherever it lies in a buffer and whatever follows it', () => {
    const padded = Uint8Array.of(9, 9, ...example, 9).subarray(2);
    expect(decodePacket(padded)).toEqual({ run: 0x1234, count: 2000 });
  });

  test('is refused when short or of another version', () => {
    expect(decodePacket(Uint8Array.from(example.slice(0, 7)))).toBeNull();
    expect(decodePacket(Uint8Array.from(example.with(0, 2)))).toBeNull();
  });

  test('has a battery from 0 to 100, or none', () => {
    const levels = [[0], [100], [101], []].map(each => Uint8Array.from(each));
    expect(levels.map(decodeBattery)).toEqual([0, 100, null, null]);
  });
});

test('the radio sleeps until a scan asks for it, and the scan ends by itself', async () => {
  const phone = await startHeadlessPhone();
  const { search } = phone.services.devices;
  expect(phone.radio.adapter.power.get()).toBe('unknown');

  await search.start();
  await settleRadio(phone);
  await phone.wait(MINUTE);
  expect(search.found.get()).toEqual([PRETEND_COUNTER]);
  expect(search.status.get()).toBe('finished');
});

test('a paired counter is the source, from its count at pairing', async () => {
  const phone = await walkWithCounter();
  phone.radio.counter.change({ battery: 79 });
  await phone.settle();
  expect([stepsOf(phone), sourceOf(phone)]).toEqual([100, 'device']);
  expect(pairedCounter(stateOf(phone))).toMatchObject({ battery: 79 });
});

const OUTAGES: Record<string, (phone: Phone, isOut: boolean) => unknown> = {
  'the counter is switched off': ({ radio }, isOut) =>
    isOut ? radio.counter.change({ isOn: false }) : radio.counter.switchOn(),
  'the counter lies on a desk': ({ radio }, isOut) =>
    radio.counter.change({ place: isOut ? 'desk' : 'worn' }),
  'Bluetooth is switched off': ({ radio }, isOut) => radio.isOn.set(!isOut),
  'the permission is taken away': (phone, isOut) =>
    phone.setPermission('bluetooth', isOut ? 'denied' : 'granted'),
};

describe.each(Object.entries(OUTAGES))('when %s', (_name, setOut) => {
  test.each(['running', 'killed'])(
    'while the app is %s, the phone stands in with one notice and no step is lost',
    async app => {
      const phone = await walkWithCounter();
      if (app === 'killed') phone.kill();
      void setOut(phone, true);
      if (app === 'killed') await phone.restart();
      await settleRadio(phone);
      await stroll(phone, 200);
      expect([stepsOf(phone), sourceOf(phone)]).toEqual([300, 'phone']);

      await setOut(phone, false);
      await settleRadio(phone);
      await stroll(phone, 100);
      expect([stepsOf(phone), sourceOf(phone)]).toEqual([400, 'device']);
      expect(noticesOf(phone)).toHaveLength(1);
    }
  );
});

test('a restart reconnects quietly, and takes in what was counted meanwhile', async () => {
  const phone = await walkWithCounter();
  phone.kill();
  await phone.wait(5 * MINUTE);
  phone.radio.counter.send(5700);
  await phone.restart();
  await settleRadio(phone);
  expect([stepsOf(phone), sourceOf(phone)]).toEqual([700, 'device']);
  expect(noticesOf(phone)).toEqual([]);
});

test('when even a pending attempt fails, it tries again after a pause', async () => {
  const phone = await walkWithCounter();
  const { air, counter } = phone.radio;
  const { connect } = air;
  air.connect = jest.fn((id, _mode, ...rest) => connect(id, 'now', ...rest));
  counter.change({ isOn: false });
  await settleRadio(phone);
  expect(air.connect).toHaveBeenCalledTimes(1);

  counter.switchOn();
  await phone.wait(5 * SECOND);
  await settleRadio(phone);
  expect(phone.services.devices.status.get()).toBe('connected');
});

test('a pending attempt that breaks at the edge of reach is renewed with no timer', async () => {
  const phone = await walkWithCounter();
  const { air, counter } = phone.radio;
  const connect = jest.spyOn(air, 'connect');
  counter.change({ isOn: false });
  await settleRadio(phone);
  await phone.wait(MINUTE);

  const [, , , onClose] = connect.mock.lastCall;
  onClose();
  expect(connect.mock.calls.map(([, mode]) => mode)).toEqual([
    'whenInReach',
    'whenInReach',
  ]);
});

test('a locked phone with no other source keeps running until the counter is back', async () => {
  const phone = await walkWithCounter();
  const alarmState = () => Object.values(stateOf(phone).alarms)[0].state;
  await phone.setPermission('motion', 'denied');
  await phone.services.alarms.arm({
    type: 'steps',
    target: 100,
    label: '',
    repeat: false,
    punctual: true,
  });
  phone.isOpen.set(false);
  await phone.settle();
  const keep = jest.spyOn(phone.pocket.adapter, 'keep');

  phone.radio.counter.change({ isOn: false });
  await settleRadio(phone);
  await phone.restart();
  await settleRadio(phone);
  expect(alarmState()).toBe('paused');
  const asked = keep.mock.calls.map(([duty]) => duty.reasons.join());
  expect(new Set(asked)).toEqual(new Set(['radio']));

  phone.radio.counter.switchOn();
  await settleRadio(phone);
  await stroll(phone, 150);
  expect(alarmState()).toBe('reached');
  expect(phone.pocket.duty.get().reasons).toEqual([]);
});

test('heartbeats commit nothing, yet a jump after them is still a glitch', async () => {
  const phone = await walkWithCounter();
  const beat = async (count: number) => {
    await phone.wait(5 * SECOND);
    phone.radio.counter.send(count);
    await phone.settle();
  };
  await phone.wait(MINUTE);
  await beat(5100);
  expect(pairedCounter(stateOf(phone))).toMatchObject({ lastCount: 5100 });

  const commits = countCommits(phone);
  for (let beats = 0; beats < 200; beats++) await beat(5100);
  expect(commits.count).toBe(0);

  // Five seconds allow 45 steps.
  await beat(5100 + 46);
  await beat(5146);
  await beat(5146 + 45);
  expect(stepsOf(phone)).toBe(145);
});

test('changing the source either way loses and doubles no step', async () => {
  const phone = await walkWithCounter();
  for (const source of ['phone', 'device'] as const) {
    await phone.services.devices.chooseSource(source);
    await stroll(phone, 100);
    expect(sourceOf(phone)).toBe(source);
  }
  expect(stepsOf(phone)).toBe(300);
  expect(noticesOf(phone)).toEqual([]);
});

test.each([
  ['Forget', ({ services }: Phone) => services.devices.forget()],
  [
    'Delete all data',
    ({ services }: Phone) => services.settings.deleteAllData(),
  ],
])('%s drops the pairing and the link, with no notice', async (_name, drop) => {
  const phone = await walkWithCounter();
  await drop(phone);
  await settleRadio(phone);
  await stroll(phone, 20);
  expect(stateOf(phone).devices).toEqual({});
  expect(stateOf(phone).settings.stepSource).toBe('phone');
  expect(phone.services.devices.latest.get()).toBeNull();
  expect(noticesOf(phone)).toEqual([]);
});

test('random bytes never crash the app or add a step, and a good packet recovers', async () => {
  const phone = await walkWithCounter();
  const { devices, notices } = phone.services;
  const packets = fc
    .tuple(fc.nat(2), fc.uint8Array({ maxLength: 24 }))
    .map(([version, rest]) => Uint8Array.of(version, ...rest));

  for (const bytes of fc.sample(packets, { seed: 8, numRuns: 600 })) {
    const before = stateOf(phone);
    phone.radio.counter.sendBytes(bytes);
    await phone.settle();
    if (bytes[0] === 1 && bytes.length >= 8) continue;
    expect(devices.status.get()).toBe('unreadable');
    expect(stateOf(phone)).toBe(before);
  }
  expect([stepsOf(phone), notices.get()]).toEqual([100, null]);

  phone.radio.counter.send(0);
  await stroll(phone, 50);
  expect([stepsOf(phone), devices.status.get()]).toEqual([150, 'connected']);
});
