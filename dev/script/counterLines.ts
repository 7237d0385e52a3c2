// What a walk script's external counter does.

import type { Phone } from '../standIns/phone';

export async function sendCounterPacket(
  { services, clock }: Phone,
  count: number
): Promise<void> {
  if (services.store.get().settings.stepSource !== 'device')
    await services.sources.choose('device');
  await services.sources.takeCounterReading({
    count,
    run: '1',
    at: clock.now(),
  });
}

export function switchCounterOff(phone: Phone): Promise<void> {
  return phone.services.sources.loseCounter();
}

/** A counter that is being worn counts the walker's steps as well. */
export function carryCounter(phone: Phone, steps: number): void {
  void [phone, steps];
}
