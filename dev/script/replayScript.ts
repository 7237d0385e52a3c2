// Plays a whole walk script through the real services on a fresh database.

import { startHeadlessPhone } from '../standIns/headlessPhone';
import { playLine } from './playLine';
import type { WalkScript } from './walkScript';

export async function replayScript({ setup, lines }: WalkScript) {
  const phone = await startHeadlessPhone({
    clock: { at: setup.start, timeZone: setup.timeZone },
  });
  const alerts: { label: string; steps: number; meters: number }[] = [];

  function odometer() {
    const { steps, cm } = phone.services.store.get().odometer;
    return { steps, meters: Math.floor(cm / 100) };
  }

  phone.tray.posted.subscribe(notes => {
    const note = notes.at(-1);
    const alarm =
      phone.services.store.get().alarms[note?.id.split(':')[1] ?? ''];
    if (alarm && note?.id.startsWith('alarm:'))
      alerts.push({ label: alarm.label, ...odometer() });
  });

  for (const line of [setup, ...lines]) {
    await phone.wait(Math.round(setup.start + line.t) - phone.clock.now());
    await playLine(phone, line);
  }

  const { store } = phone.services;
  const { days } = await store.readContents();
  return {
    ...odometer(),
    coins: store.get().wallet.coins,
    days: Object.fromEntries(days.map(day => [day.id, day.steps])),
    alerts,
  };
}
