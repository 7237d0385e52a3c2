// Android's service, sensors and lock screen, through the production adapters.

import { HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { startAndroid, useFakeTime } from './realPhone';

useFakeTime();

const holdsLock = ({ lockEnds }) =>
  Object.values(lockEnds).some(end => end > Date.now());

describe('the battery', () => {
  test('counting all day takes no GPS, wake lock or timer', async () => {
    const phone = await startAndroid();
    await phone.setOpen(false);
    await phone.wait(HOUR);
    await phone.walk(22, 2);
    expect(phone.device).toMatchObject({
      service: ['steps'],
      isGpsOn: false,
      batchMs: 45_000,
    });
    expect(holdsLock(phone.device)).toBe(false);
    expect(phone.device.timers.size).toBe(0);
  });

  test('GPS and the wake lock follow the feet, without touching the service', async () => {
    const phone = await startAndroid();
    const { device } = phone;
    await phone.arm(5000, { type: 'distance' });
    await phone.setOpen(false);
    const { serviceRequests } = device;

    await phone.walk(600);
    expect([device.isGpsOn, holdsLock(device)]).toEqual([true, true]);
    await phone.wait(2 * MINUTE);
    expect([device.isGpsOn, holdsLock(device)]).toEqual([false, false]);
    await phone.walk(10);
    expect([device.isGpsOn, holdsLock(device)]).toEqual([true, true]);
    expect(device).toMatchObject({
      service: ['steps', 'location'],
      serviceRequests,
    });
  });

  test('with live status off, the service runs only while something holds it', async () => {
    const phone = await startAndroid();
    await phone.change({ liveStatus: false });
    expect(phone.device.service).toEqual([]);

    const { holdAwake } = phone.services.pocket;
    const [first, second] = [holdAwake('tape'), holdAwake('tape')];
    first();
    await phone.settle();
    expect(phone.device.service).toEqual(['tape']);
    second();
    await phone.settle();
    expect(phone.device.service).toEqual([]);
  });

  test('deleting all data lets go of everything', async () => {
    const phone = await startAndroid();
    await phone.services.walks.start();
    await phone.services.settings.deleteAllData();
    await phone.settle();
    expect(phone.device).toMatchObject({ service: [], isGpsOn: false });
    expect(holdsLock(phone.device)).toBe(false);
  });
});

describe('the sensors', () => {
  async function detect(phone, steps: number) {
    for (let step = 0; step < steps; step++) {
      await phone.wait(500);
      phone.device.report([Date.now()]);
    }
    await phone.settle();
  }

  test('the detector rings a punctual alarm while the counter lags', async () => {
    const phone = await startAndroid();
    await phone.arm(100);
    await phone.walk(80);
    await detect(phone, 19);
    expect(phone.posted('alarm')).toEqual([]);
    await detect(phone, 1);
    expect(phone.posted('alarm')).toHaveLength(1);
    expect(phone.state().odometer.steps).toBe(80);
  });

  test('detections that the counter never confirms do not delay a later alarm', async () => {
    const phone = await startAndroid();
    await detect(phone, 8);
    await phone.wait(MINUTE);
    await phone.arm(100);
    expect(phone.alarm().baseline).toBe(0);
  });

  test('a wake-up collects the steps of a sleeping phone', async () => {
    const phone = await startAndroid();
    await phone.arm(100);
    await phone.setOpen(false);
    await phone.wait(HOUR);
    phone.device.step(104, { isAsleep: true });
    phone.device.emit('onWake');
    await phone.settle();
    expect(phone.posted('alarm')).toHaveLength(1);
  });

  test('a reboot keeps the progress and adds the steps since', async () => {
    const phone = await startAndroid();
    await phone.arm(500);
    await phone.walk(100);
    await phone.wait(MINUTE);
    Object.assign(phone.device, { count: 40, countedAt: Date.now() });
    phone.device.facts.bootId = '8';
    await phone.launch({ isOpen: false });
    expect(phone.state().odometer.steps).toBe(140);
    expect(phone.device.service).toEqual(['steps']);
  });
});

describe('when tracking stops', () => {
  test('a refused start keeps Again, asks once to open the app, and recovers there', async () => {
    const phone = await startAndroid();
    await phone.change({ liveStatus: false });
    await phone.arm(100);
    await phone.setOpen(false);
    await phone.walk(100);
    phone.device.refusesService = true;

    await phone.respond(phone.posted('alarm')[0].id, 'again');
    await phone.wait(10 * MINUTE);
    expect(phone.alarm()).toMatchObject({ state: 'armed', round: 2 });
    expect(phone.posted('pocket')).toMatchObject([
      { title: 'Open Pawchime to keep counting' },
    ]);
    expect(phone.failing()).toEqual(['running']);

    phone.device.refusesService = false;
    await phone.setOpen(true);
    expect(phone.device.service).toEqual(['steps']);
    expect(phone.shade.shown.has('pocket')).toBe(false);
    expect(phone.failing()).toEqual([]);
  });

  test('a start refused before the boot broadcast recovers without opening the app', async () => {
    const phone = await startAndroid();
    await phone.arm(100);
    // After a reboot, the widget can start JavaScript ahead of the broadcast.
    phone.device.refusesService = true;
    await phone.launch({ isOpen: false });
    phone.device.emit('onWake');
    await phone.settle();
    expect(phone.posted('pocket')).toHaveLength(1);

    phone.device.refusesService = false;
    phone.device.emit('onWake');
    await phone.settle();
    expect(phone.device.service).toEqual(['steps']);
    expect(phone.shade.shown.has('pocket')).toBe(false);
    expect(phone.failing()).toEqual([]);
  });

  // Android ends the process when a permission is taken away, then restarts the service.
  async function revokeMidWalk(permission: string) {
    const phone = await startAndroid();
    await phone.services.walks.start();
    await phone.arm(140, { type: 'distance' });
    await phone.walk(100);
    phone.device.withheld.set(permission, false);
    await phone.launch({ isOpen: false });
    await phone.walk(100);
    return phone;
  }

  test('motion revoked mid-walk pauses the alarm and says so', async () => {
    const phone = await revokeMidWalk('ACTIVITY_RECOGNITION');
    expect(phone.alarm()).toMatchObject({ state: 'paused', keptAmount: 7000 });
    expect(phone.shade.shown.get('pocket').body).toMatch(/stay paused/);
    expect(phone.device).toMatchObject({ service: [], isGpsOn: false });
  });

  test('location revoked mid-walk leaves the alarm to the stride', async () => {
    const phone = await revokeMidWalk('ACCESS_FINE_LOCATION');
    expect(phone.posted('alarm')).toHaveLength(1);
    expect(phone.device).toMatchObject({ service: ['steps'], isGpsOn: false });
  });
});

describe('the ongoing notification', () => {
  test('shows the nearest alarm, 5 s apart at most, and ends on the last step', async () => {
    const phone = await startAndroid();
    await phone.arm(1000);
    await phone.arm(400, { label: 'Bakery' });
    const { statuses } = phone.device;
    statuses.splice(0, statuses.length - 1);

    await phone.walk(44, 1);
    await phone.wait(HOUR);
    const gaps = statuses.slice(1).map(({ at }, i) => at - statuses[i].at);
    expect(gaps).toEqual(Array(5).fill(5 * SECOND));
    expect(statuses.at(-1)).toMatchObject({
      kind: 'live',
      title: '44 steps today',
      body: '356 steps to go · Bakery',
      progress: 0.11,
    });
  });

  test('starts the new day when the screen lights', async () => {
    const phone = await startAndroid();
    await phone.walk(30);
    await phone.setOpen(false);
    await phone.wait(20 * HOUR);
    phone.device.emit('onWake');
    await phone.settle();
    expect(phone.device.statuses.at(-1).title).toBe('0 steps today');
  });

  test('gives nothing away with live status off', async () => {
    const phone = await startAndroid();
    await phone.arm(400, { label: 'Bakery' });
    await phone.change({ liveStatus: false });
    await phone.walk(30);
    expect(phone.device.service).toEqual(['steps']);
    expect(phone.device.statuses.at(-1)).toMatchObject({
      kind: 'private',
      title: 'Running in the background',
      body: '',
    });
  });
});

test('the test ring holds the phone awake until it has rung', async () => {
  const phone = await startAndroid();
  await phone.services.pocket.testRing();
  await phone.services.pocket.testRing();
  await phone.setOpen(false);
  await phone.wait(5 * SECOND);
  expect(holdsLock(phone.device)).toBe(true);
  expect(phone.posted('test')).toMatchObject([
    { android: { channelId: 'alarm.1' } },
  ]);
});
