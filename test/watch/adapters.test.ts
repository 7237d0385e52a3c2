// The real adapters, against doubles that behave as each library's source does.

import { createAppleWatchLink } from '@pawchime/mobile/src/platform/watch/appleWatch';
import { createPhoneBuzzer } from '@pawchime/mobile/src/platform/watch/haptics';
import { createWearLink } from '@pawchime/mobile/src/platform/watch/wearWatch';
import { signatureOf } from '@pawchime/shared/encounters/streetCats/signature';
import { EventEmitter } from 'node:events';

const settle = () => new Promise(resolve => setImmediate(resolve));

describe('Apple Watch', () => {
  // After ios/WatchConnectivity.mm: events are held until the first listener of
  // any kind, and sendMessage settles by the watch's reply or by an error.
  function createLibrary() {
    const emitter = new EventEmitter();
    let held = [];
    const session = {
      isInstalled: false,
      isReachable: false,
      replies: true,
      messages: [],
      context: null,
      emit: (...event: [string, unknown]) =>
        held ? held.push(event) : emitter.emit(...event),
    };
    const library = {
      getIsWatchAppInstalled: async () => session.isInstalled,
      getReachability: async () => session.isReachable,
      updateApplicationContext: context => (session.context = context),
      sendMessage(message, onReply, onError) {
        session.messages.push(message);
        setImmediate(() =>
          session.replies ? onReply({}) : onError(new Error('7012'))
        );
      },
      watchEvents: {
        on(name, listener) {
          emitter.on(name, listener);
          const events = held ?? [];
          held = null;
          events.forEach(event => session.emit(...event));
        },
      },
    };
    return { session, start: () => createAppleWatchLink(library as never) };
  }

  it('keeps the message that woke the app until the services listen', async () => {
    const { session, start } = createLibrary();
    session.emit('message', { text: 'early' });
    const link = start();
    session.emit('message', { text: 7 });
    await settle();
    const listener = jest.fn();
    link.onMessage(listener);
    await settle();
    expect(listener.mock.calls).toEqual([['early']]);
    expect(link.isPresent.get()).toBe(true);
  });

  it.each([true, false])(
    'follows the app’s installation from %s',
    async was => {
      const { session, start } = createLibrary();
      session.isInstalled = was;
      const link = start();
      await settle();
      expect(link.isPresent.get()).toBe(was);
      session.emit('installed', !was);
      expect(link.isPresent.get()).toBe(!was);
    }
  );

  it('leaves the newest scene for a watch app that is not running', async () => {
    const { session, start } = createLibrary();
    const link = start();
    expect([await link.send('a'), await link.send('b')]).toEqual([
      false,
      false,
    ]);
    expect(session).toMatchObject({ messages: [], context: { text: 'b' } });
  });

  it.each([true, false])(
    'says whether a message was answered: %s',
    async replies => {
      const { session, start } = createLibrary();
      Object.assign(session, { isReachable: true, replies });
      expect(await start().send('a')).toBe(replies);
      expect(session.messages).toEqual([{ text: 'a' }]);
    }
  );
});

describe('Wear OS', () => {
  function start(native: { hasWatch; send? }) {
    const events = new EventEmitter();
    const tasks = {};
    const link = createWearLink(
      { send: undefined, ...native, addListener: events.on.bind(events) },
      { registerHeadlessTask: (name, provide) => (tasks[name] = provide) }
    );
    return { link, events, runTask: data => tasks['WearMessage']()(data) };
  }

  it('keeps the waking task alive until its message has been handled', async () => {
    const { link, runTask } = start({ hasWatch: async () => false });
    const order = [];
    const task = runTask({ text: 'tap' }).then(() => order.push('finished'));
    await settle();
    link.onMessage(text => settle().then(() => void order.push(text)));
    await task;
    expect(order).toEqual(['tap', 'finished']);
  });

  it('follows the watch’s coming and going', async () => {
    const send = jest.fn(async () => true);
    const { link, events } = start({ hasWatch: async () => true, send });
    await settle();
    expect(link.isPresent.get()).toBe(true);
    expect(await link.send('scene')).toBe(true);
    expect(send).toHaveBeenCalledWith('scene');
    events.emit('onWatchChange', { hasWatch: false });
    expect(link.isPresent.get()).toBe(false);
  });

  it('takes a phone without Play services as having no watch', async () => {
    const refuse = () => Promise.reject(new Error('17: API_UNAVAILABLE'));
    const { link } = start({ hasWatch: refuse, send: refuse });
    expect(await link.send('scene')).toBe(false);
    expect(link.isPresent.get()).toBe(false);
  });
});

it('plays a rhythm as timed pulses that never run together', () => {
  const triggerPattern = jest.fn();
  createPhoneBuzzer({ triggerPattern })(signatureOf('Oo O'));
  const [pulses] = triggerPattern.mock.calls[0];
  expect(pulses.map(pulse => pulse.time)).toEqual([0, 200, 800]);
  const [strong, light] = pulses;
  // Android's VibrateFactory rests for whatever is left until the next time.
  expect(light.time - strong.duration).toBeGreaterThan(50);
  expect(strong.duration).toBeGreaterThan(2 * light.duration);
  expect(strong.intensity).toBeGreaterThan(light.intensity);
});
