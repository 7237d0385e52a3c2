// An iPhone's session, history, guesses and Live Activity, through the
// production adapters.

import { DAY, HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { startIphone, useFakeTime } from './realPhone';

useFakeTime();

/** Time passes and no timer runs, as in a suspended app. */
const suspendFor = (ms: number) => jest.setSystemTime(Date.now() + ms);
const guesses = phone => [...phone.shade.triggers.values()];
const dailySteps = phone =>
  Object.values(phone.state().days).map(day => [day.id, day.steps]);

describe('the history', () => {
  test.each([
    ['suspended', phone => phone.setOpen(true)],
    ['ended', phone => phone.launch()],
  ])('gives each day its steps after the app was %s', async (_, comeBack) => {
    const phone = await startIphone();
    await phone.walk(50);
    await phone.setOpen(false);
    for (const steps of [1000, 2000, 3000]) {
      suspendFor(steps === 1000 ? HOUR : DAY);
      phone.device.step(steps);
    }
    await comeBack(phone);
    await phone.walk(10);
    expect(dailySteps(phone)).toEqual([
      ['2027-03-01', 1050],
      ['2027-03-02', 2000],
      ['2027-03-03', 3010],
    ]);
    expect(phone.state().odometer.cm).toBe(6060 * 75);
  });

  test('a long walk taken while suspended stays one walk', async () => {
    const phone = await startIphone();
    await phone.services.walks.start();
    await phone.setOpen(false);
    for (let stretch = 0; stretch < 6; stretch++) {
      suspendFor(35 * MINUTE);
      phone.device.step(2500);
    }
    await phone.setOpen(true);
    expect(Object.values(phone.state().walks)).toMatchObject([
      { steps: 15_000, endAt: null },
    ]);
  });

  test('counts nothing twice when it trails the live count', async () => {
    const phone = await startIphone();
    phone.device.historyLagMs = MINUTE;
    await phone.walk(200);
    await phone.arm(500);
    await phone.arm(600);
    await phone.walk(100, 100);
    expect(phone.state().odometer.steps).toBe(300);
  });

  test('loses nothing when it trails at a launch in mid-walk', async () => {
    const phone = await startIphone();
    phone.device.historyLagMs = MINUTE;
    phone.kill();
    for (const steps of [1000, 100]) {
      suspendFor(10 * MINUTE);
      phone.device.step(steps);
    }
    await phone.launch();
    expect(phone.state().odometer.steps).toBe(1000);
    await phone.walk(100);
    expect(phone.state().odometer).toMatchObject({ steps: 1200, cm: 90_000 });
  });

  test('counts nothing twice when a new time zone moves midnight back', async () => {
    const phone = await startIphone();
    suspendFor(7 * HOUR);
    await phone.walk(100);
    phone.timeZone = 'America/Los_Angeles';
    await phone.walk(100, 100);
    expect(phone.state().odometer.steps).toBe(200);
  });

  test('can fail without stopping an alarm', async () => {
    const phone = await startIphone();
    phone.device.historyFails = true;
    suspendFor(DAY);
    await phone.arm(100);
    await phone.walk(100);
    expect(phone.posted('alarm')).toHaveLength(1);
  });
});

describe('the location session', () => {
  test('is precise only while distance is being walked', async () => {
    const phone = await startIphone();
    expect(phone.device.location).toBe('off');
    await phone.arm(5000);
    expect(phone.device.location).toBe('coarse');
    await phone.arm(5000, { type: 'distance' });
    await phone.setOpen(false);
    expect(phone.device.location).toBe('precise');
    await phone.wait(2 * MINUTE);
    expect(phone.device.location).toBe('coarse');
    await phone.walk(10);
    expect(phone.device.location).toBe('precise');
  });

  test('ends quietly after two still hours, and resumes when the app opens', async () => {
    const phone = await startIphone();
    await phone.arm(5000);
    await phone.setOpen(false);
    await phone.wait(2 * HOUR);
    expect(phone.device.location).toBe('off');
    expect(guesses(phone)).toEqual([]);
    expect(phone.posted('pocket')).toMatchObject([
      { ios: { interruptionLevel: 'passive' } },
    ]);

    await phone.setOpen(true);
    await phone.setOpen(false);
    expect(phone.device.location).toBe('coarse');
    expect(guesses(phone)).toHaveLength(1);
  });

  test('cannot begin in the pocket, so an alarm armed there asks to open the app', async () => {
    const phone = await startIphone();
    await phone.arm(100);
    await phone.setOpen(false);
    await phone.walk(100);
    expect(phone.device.location).toBe('off');

    await phone.respond(phone.posted('alarm')[0].id, 'again');
    expect(phone.alarm()).toMatchObject({ state: 'armed', round: 2 });
    expect(phone.posted('pocket')).toHaveLength(1);
    expect(guesses(phone)).toHaveLength(1);
  });

  test('begins anew because Again, alone among the buttons, opens the app', async () => {
    const phone = await startIphone();
    await phone.arm(100);
    await phone.arm(200, { repeat: true });
    await phone.setOpen(false);
    await phone.walk(200);
    const openers = phone.shade.categories
      .flatMap(category => category.actions)
      .filter(action => action.foreground);
    expect(openers).toMatchObject([{ id: 'again' }]);

    const [single, repeating] = phone.posted('alarm');
    await phone.respond(repeating.id, 'stop');
    expect(phone.device.location).toBe('off');
    await phone.setOpen(true);
    await phone.respond(single.id, 'again');
    expect(phone.device.location).toBe('coarse');
  });

  test('says so when location is revoked mid-walk', async () => {
    const phone = await startIphone();
    await phone.arm(500);
    await phone.setOpen(false);
    phone.device.permissions.location = 'denied';
    phone.device.emit('onWake');
    await phone.settle();
    expect(phone.posted('pocket')).toHaveLength(1);
    expect(phone.failing()).toEqual(['location']);
  });
});

describe('the guess', () => {
  test('stays ahead for as long as the app runs', async () => {
    const phone = await startIphone();
    await phone.arm(100);
    await phone.setOpen(false);
    await phone.walk(90);
    for (let check = 0; check < 40; check++) {
      await phone.wait(7 * SECOND);
      expect(guesses(phone)[0].timestamp - Date.now()).toBeGreaterThan(29_000);
    }
    await phone.walk(10);
    expect(guesses(phone)).toEqual([]);
  });

  test.each([
    ['before', 15 * MINUTE],
    ['after', 6 * HOUR],
  ])('keeps its time if iOS wakes the app %s it', async (_, asleepMs) => {
    const phone = await startIphone();
    phone.device.permissions.location = 'denied';
    await phone.launch();
    await phone.arm(2000);
    await phone.setOpen(false);
    const timestamp = Date.now() + 20 * MINUTE;
    suspendFor(asleepMs);
    await phone.wait(30 * SECOND);
    expect(guesses(phone)).toMatchObject([{ timestamp }]);
  });

  test('is withdrawn even while Notifee is still scheduling it', async () => {
    const phone = await startIphone();
    const { pocket } = phone.services.platform;
    const { triggers } = phone.shade;
    const add = triggers.set.bind(triggers);
    triggers.set = (id, note) => nextTurn().then(() => add(id, note));
    const note = { id: 'guess:1', channel: 'alarm', title: 'Near', body: '' };
    await Promise.all([
      pocket.schedule(note, MINUTE),
      pocket.unschedule(note.id),
    ]);
    expect(guesses(phone)).toEqual([]);
  });

  test('stands in for a suspended app, which then catches up and rings', async () => {
    const phone = await startIphone();
    phone.device.permissions.location = 'denied';
    await phone.launch();
    await phone.arm(2000, { label: 'Bakery' });
    await phone.setOpen(false);
    expect(guesses(phone)).toMatchObject([
      {
        timestamp: Date.now() + 20 * MINUTE,
        body: expect.stringMatching(/^Bakery: this is a guess/),
      },
    ]);

    suspendFor(20 * MINUTE);
    phone.device.step(2100);
    await phone.settle();
    expect(phone.alarm().state).toBe('armed');
    await phone.setOpen(true);
    expect(phone.posted('alarm')).toHaveLength(1);
    expect(guesses(phone)).toEqual([]);
  });
});

describe('the Live Activity', () => {
  test('follows an alarm in the pocket, and ends with it', async () => {
    const phone = await startIphone();
    expect(phone.device.activity).toBeNull();
    await phone.arm(100);
    await phone.setOpen(false);
    await phone.walk(50);
    await phone.wait(5 * SECOND);
    expect(phone.device.activity).toMatchObject({
      props: {
        chip: '50',
        progress: 0.5,
        staleNote: expect.stringMatching(/^As of 10:00/),
      },
      staleAt: new Date(Date.now() + 2 * MINUTE),
    });
    await phone.walk(60);
    expect(phone.device.activity).toBeNull();
  });

  test('obeys the toggle, and comes back with the app after a swipe', async () => {
    const phone = await startIphone();
    await phone.services.walks.start();
    await phone.change({ liveStatus: false });
    expect(phone.device.activity).toBeNull();
    await phone.change({ liveStatus: true });
    await phone.setOpen(false);
    phone.device.activity = null;
    await phone.walk(60);
    await phone.setOpen(true);
    expect(phone.device.activity.props.title).toBe('60 steps this walk');
  });

  test('may be switched off in iOS without an error', async () => {
    const phone = await startIphone();
    phone.device.allowsActivities = false;
    await phone.arm(100);
    expect(phone.services.notices.get()).toBeNull();
  });
});

test('the test ring is left to the system', async () => {
  const phone = await startIphone();
  await phone.services.pocket.testRing();
  expect(phone.shade.triggers.get('test')).toMatchObject({
    timestamp: Date.now() + 5 * SECOND,
    ios: { sound: 'alarm_chime.wav' },
  });
  await phone.wait(MINUTE);
  expect(phone.posted('test')).toEqual([]);
});
