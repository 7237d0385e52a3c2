// The production wiring on both systems, from a reading to the answered alert.

import { BOTH_SYSTEMS, useFakeTime } from './realPhone';

useFakeTime();

describe.each(BOTH_SYSTEMS)('on %s, with no screen', (_, start) => {
  async function ringInPocket(plan) {
    const phone = await start();
    await phone.arm(100, plan);
    await phone.setOpen(false);
    await phone.walk(100);
    return { phone, id: phone.posted('alarm')[0].id };
  }

  test('an alarm is posted once, at its target, and not again after a restart', async () => {
    const phone = await start();
    await phone.arm(200);
    await phone.setOpen(false);
    expect(phone.services.pocket.isTracking.get()).toBe(true);

    await phone.walk(190);
    expect(phone.posted('alarm')).toEqual([]);
    await phone.walk(10);
    expect(phone.posted('alarm')).toHaveLength(1);

    await phone.walk(50);
    await phone.launch({ isOpen: false });
    expect(phone.posted('alarm')).toHaveLength(1);
    expect(phone.posted('pocket')).toEqual([]);
    expect(phone.state().odometer.steps).toBe(250);
    expect(phone.services.pocket.isTracking.get()).toBe(false);
  });

  test('a repeating alarm, swiped away in the pocket, rings again', async () => {
    const { phone, id } = await ringInPocket({ repeat: true });
    await phone.respond(id, 'swipe');
    await phone.walk(100);
    expect(phone.posted('alarm')).toHaveLength(2);
    expect(phone.posted('pocket')).toEqual([]);
  });

  test('a press that comes before the services are up opens Alerts', async () => {
    const { phone, id } = await ringInPocket();
    await phone.launch({
      whileLoading: notifee => notifee.respond(id, 'open'),
    });
    expect(phone.services.requestedScreen.get()).toBe('Alerts');
  });

  test('steps taken while the app was dead ring late, and say so', async () => {
    const phone = await start();
    await phone.arm(300);
    await phone.walk(100);
    phone.kill();
    jest.advanceTimersByTime(600_000);
    phone.device.step(700);

    await phone.launch();
    expect(phone.state().odometer.steps).toBe(800);
    expect(phone.posted('alarm')).toMatchObject([
      { body: expect.stringContaining('500 steps') },
    ]);
  });

  test('fixes from the module reach the app', async () => {
    const phone = await start();
    const fix = { at: Date.now(), lat: 25, lon: 121.5, accuracy: 5 };
    const listener = jest.fn();
    phone.services.platform.location.onFix(listener);
    phone.device.emit('onFix', fix);
    expect(listener.mock.calls).toEqual([[fix]]);
  });

  test('with notifications revoked mid-walk, the alarm is reached in silence', async () => {
    const phone = await start();
    await phone.arm(100);
    await phone.setOpen(false);
    phone.shade.authorization = 'denied';
    phone.device.emit('onWake');
    await phone.walk(100);
    expect(phone.alarm().state).toBe('reached');
    expect(phone.shade.posted).toEqual([]);
    expect(phone.failing()).toEqual(['notifications']);
  });

  test('deleting all data clears the notifications and imports no earlier step', async () => {
    const { phone } = await ringInPocket({ repeat: true });
    await phone.setOpen(true);
    await phone.arm(500);
    await phone.services.settings.deleteAllData();
    await phone.walk(20);
    expect(phone.state().odometer.steps).toBe(20);
    expect(phone.services.pocket.isTracking.get()).toBe(false);
    expect([...phone.shade.shown, ...phone.shade.triggers]).toEqual([]);
  });
});
