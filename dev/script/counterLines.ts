// What a walk script's external counter does.

import { pairedCounter } from '@pawchime/mobile/src/services/devices/deviceService';
import type { Phone } from '../standIns/phone';
import { PRETEND_COUNTER } from '../standIns/radio/counter';
import { settleRadio } from '../standIns/radio/settle';

export async function sendCounterPacket(
  phone: Phone,
  count: number
): Promise<void> {
  const { devices, store } = phone.services;
  phone.radio.counter.change({ isOn: true, place: 'script' });
  if (!pairedCounter(store.get())) await devices.pair(PRETEND_COUNTER);
  await settleRadio(phone);
  phone.radio.counter.send(count);
}

export function switchCounterOff(phone: Phone): Promise<void> {
  phone.radio.counter.change({ isOn: false });
  return settleRadio(phone);
}

/** A counter that is being worn counts the walker's steps as well. */
export function carryCounter({ radio }: Phone, steps: number): void {
  const { isOn, place, count } = radio.counter.state.get();
  if (isOn) radio.counter.send(place === 'desk' ? count : count + steps);
}
