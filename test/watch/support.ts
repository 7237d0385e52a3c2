// A pretend phone in a pocket, and someone who wears its watch.

import { rollFor, type Find } from '@pawchime/shared/encounters/rolls';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Device, Wearing } from '../../dev/standIns/watch';

/** With `wearing` null, the phone has no watch. */
export async function startWalker(
  wearing: Partial<Wearing> | null = {},
  options: Parameters<typeof startHeadlessPhone>[0] = {}
) {
  const phone = await startHeadlessPhone(options);
  const { watch } = phone;
  const sent: { to: Device; text: string }[] = [];
  watch.link.carry = (to, text, deliver) => {
    sent.push({ to, text });
    deliver(text);
  };
  if (wearing) {
    watch.pair();
    await phone.settle();
    watch.change(wearing);
    await phone.settle();
  }

  const state = () => phone.services.store.get();
  const card = () => watch.app.scene.get().card;
  const buttons = () => [...card().choices, ...card().menu];

  return {
    phone,
    watch,
    sent,
    state,
    card,
    labels: () => buttons().map(button => button.label),
    walk: (steps: number, perReading = 50) => stroll(phone, steps, perReading),
    buzzes: (on: Device) =>
      watch.buzzes.get().flatMap(buzz => (buzz.on === on ? [buzz.beats] : [])),
    notes: (channel: string) =>
      phone.tray.posted.get().filter(note => note.channel === channel),

    async pocketPhone() {
      await phone.settle();
      phone.isOpen.set(false);
      await phone.settle();
    },

    async press(label: string) {
      const button = buttons().find(each => each.label === label);
      if (!button)
        throw new Error(`No "${label}" on ${JSON.stringify(card())}`);
      watch.app.tap(button.action);
      await phone.settle();
    },

    async change(changes: Partial<Wearing>) {
      watch.change(changes);
      await phone.settle();
    },

    async glance() {
      watch.app.poll();
      await phone.settle();
    },

    async arm(target: number, plan = {}) {
      await phone.services.alarms.arm({
        type: 'steps',
        target,
        label: '',
        punctual: true,
        repeat: false,
        ...plan,
      });
      await phone.settle();
    },

    /** Winds the dice on to the next roll that finds it, and walks into it. */
    async meet(isWanted: (find: Find) => boolean = isCat(1)) {
      let roll = rollFor(250, state().dice);
      while (!roll.finds.some(isWanted)) roll = rollFor(250, roll.dice);
      const [find] = roll.finds;
      await phone.services.walks.start();
      await phone.services.store.update(draft => {
        Object.assign(draft.dice, {
          rollCount: find.id - 1,
          carriedSteps: 240,
        });
      });
      await stroll(phone, 10);
      return find;
    },
  };
}

export const isCat = (kindId: number | null) => (find: Find) =>
  find.kindId === kindId;

export type Walker = Awaited<ReturnType<typeof startWalker>>;
