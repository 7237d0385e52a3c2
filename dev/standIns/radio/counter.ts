// A pretend ESP32, which sends the bytes that docs/step-counter.md publishes.

import type { Stop } from '@pawchime/mobile/src/platform/radio/types';
import {
  COUNTER_BATTERY,
  COUNTER_STEPS,
  type CounterPacket,
} from '@pawchime/shared/counter/packet';
import type { Remember } from '../host';
import type { Air } from './air';

export const PRETEND_COUNTER = { id: 'counter', name: 'Pawchime 3F2A' };

interface CounterState extends CounterPacket {
  isOn: boolean;
  /** A scripted counter's count is known only at its lines, so it answers no read. */
  place: 'worn' | 'desk' | 'script';
  /** Null without a gauge. */
  battery: number | null;
}

function encodePacket({ run, count }: CounterPacket): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint8(0, 1);
  view.setUint16(2, run, true);
  view.setUint32(4, count, true);
  return new Uint8Array(view.buffer);
}

export function createCounterStandIn(air: Air, remember: Remember) {
  const state = remember<CounterState>('counter', {
    isOn: true,
    place: 'worn',
    battery: 80,
    run: 1,
    count: 0,
  });
  let leaveAir: Stop | undefined;

  const change = (changes: Partial<CounterState>) =>
    state.set({ ...state.get(), ...changes });
  const sendBytes = (bytes: Uint8Array) =>
    air.notify(PRETEND_COUNTER.id, COUNTER_STEPS, bytes);

  function send(count: number): void {
    change({ count });
    sendBytes(encodePacket(state.get()));
  }

  function boot({ isOn, battery }: CounterState): void {
    leaveAir?.();
    if (!isOn) return;
    const gauge = battery === null ? [] : [COUNTER_BATTERY.service];
    leaveAir = air.advertise({
      ...PRETEND_COUNTER,
      services: [COUNTER_STEPS.service, ...gauge],
      read({ service }) {
        const now = state.get();
        if (service === COUNTER_BATTERY.service)
          return Uint8Array.of(now.battery ?? 0);
        if (now.place === 'script') throw new Error('The count is not known');
        return encodePacket(now);
      },
    });
  }

  state.subscribe((now, before) => {
    const hasNewServices = (now.battery === null) !== (before.battery === null);
    if (now.isOn !== before.isOn || hasNewServices) boot(now);
    else if (now.battery !== null && now.battery !== before.battery)
      air.notify(
        PRETEND_COUNTER.id,
        COUNTER_BATTERY,
        Uint8Array.of(now.battery)
      );
  });
  boot(state.get());

  return {
    state,
    change,
    send,
    sendBytes,
    /** Like the sketch, it starts a new run at zero. */
    switchOn: () => change({ isOn: true, count: 0, run: state.get().run + 1 }),
  };
}
