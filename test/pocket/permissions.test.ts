// Permissions and system settings on each system and Android version.

import { startAndroid, startIphone, useFakeTime } from './realPhone';

useFakeTime();

const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];
const NEARBY = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE'];
const ALL = [
  'ACTIVITY_RECOGNITION',
  'POST_NOTIFICATIONS',
  ...LOCATION,
  ...NEARBY,
];

describe('Android', () => {
  async function withNothingGranted(facts, canAskAgain = true) {
    const phone = await startAndroid(facts);
    ALL.forEach(name => phone.device.withheld.set(name, canAskAgain));
    phone.shade.authorization = 'denied';
    await phone.launch();
    return phone;
  }

  test.each([
    [28, 'motion', []],
    [29, 'motion', ['ACTIVITY_RECOGNITION']],
    [30, 'bluetooth', LOCATION],
    [31, 'bluetooth', NEARBY],
    [32, 'notifications', []],
    [33, 'notifications', ['POST_NOTIFICATIONS']],
    [36, 'location', LOCATION],
  ])('API %i asks for %s as %j', async (apiLevel, permission, names) => {
    const phone = await withNothingGranted({ apiLevel });
    await phone.services.permissions.ask(permission);
    expect(phone.device.asked).toEqual(names);
  });

  test('opens the settings once it may no longer ask', async () => {
    const phone = await withNothingGranted({}, false);
    await phone.services.pocket.readiness.fix('steps');
    await phone.services.pocket.readiness.fix('notifications');
    expect(phone.device.asked).toEqual([]);
    expect(phone.shade.openedSettings).toEqual(['app', 'notifications']);
  });

  test('offers a counter where there is no step sensor', async () => {
    const phone = await startAndroid({ hasStepCounter: false });
    expect(phone.failing()).toEqual(['steps']);
    expect(phone.device.service).toEqual([]);
    await phone.services.pocket.readiness.fix('steps');
    expect(phone.services.requestedScreen.get()).toBe('Devices');
  });

  test.each([
    ['Google', 'isChannelSilent', 'sound', 'alarm.1'],
    ['Google', 'isAlarmMuted', 'volume', 'android.settings.SOUND_SETTINGS'],
    ['Google', 'isBackgroundRestricted', 'battery', 'app'],
    ['Xiaomi', 'isBatteryOptimized', 'battery', 'app'],
  ])('on a %s, %s is the one fault', async (maker, setting, check, page) => {
    const phone = await startAndroid({ maker });
    await phone.setOpen(false);
    phone.device.settings[setting] = true;
    await phone.setOpen(true);
    expect(phone.failing()).toEqual([check]);
    await phone.services.pocket.readiness.fix(check);
    expect(phone.shade.openedSettings).toEqual([page]);
  });
});

describe('iOS', () => {
  test('prompts for nothing at launch, and for each permission on request', async () => {
    const phone = await startIphone();
    phone.shade.authorization = 'askable';
    await phone.launch();
    const { permissions } = phone.services;
    for (const name of ['bluetooth', 'notifications']) {
      expect(permissions.get()[name]).toBe('askable');
      await permissions.ask(name);
      expect(permissions.get()[name]).toBe('granted');
    }
  });

  test('puts the gravest fault first', async () => {
    const phone = await startIphone();
    phone.device.settings = { isSoundOff: true, isTimeSensitiveOff: true };
    phone.device.permissions.location = 'denied';
    await phone.launch();
    expect(phone.failing()).toEqual(['location', 'sound', 'focus']);
    await phone.services.pocket.readiness.fix('focus');
    expect(phone.device.openedSettings).toBe(1);
  });
});
