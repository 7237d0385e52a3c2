// Shorthand for tests that drive a whole headless phone.

import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';

export const plan = (target, more = {}) => ({
  type: 'steps',
  target,
  label: '',
  punctual: true,
  repeat: false,
  ...more,
});

export async function startWalker(options = {}) {
  const phone = await startHeadlessPhone(options);
  const state = () => phone.services.store.get();
  const alarms = () => Object.values(state().alarms);

  /** The phone's cumulative count, `seconds` after the last thing that happened. */
  async function read(count, { seconds = 600, run = '1', ...more } = {}) {
    await phone.wait(seconds * 1000);
    phone.pedometer.report({ count, run, ...more });
    await phone.settle();
  }

  return {
    phone,
    state,
    alarms,
    read,
    steps: () => state().odometer.steps,
    posted: (channel = 'alarm') =>
      phone.tray.posted.get().filter(note => note.channel === channel),
    async arm(...args) {
      await phone.services.alarms.arm(plan(...args));
      return alarms().at(-1);
    },
    async readAll(...counts) {
      for (const count of counts) await read(count);
    },
  };
}
