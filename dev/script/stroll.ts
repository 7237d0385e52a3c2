// Ordinary walking on a pretend phone, at two steps a second.

import type { Phone } from '../standIns/phone';
import { carryCounter } from './counterLines';

export const MS_PER_STEP = 500;

/** Moves the clock with the steps, and reports them `perReading` at a time. */
export async function stroll(
  phone: Phone,
  steps: number,
  perReading = 10,
  msPerStep = MS_PER_STEP
): Promise<void> {
  // The app takes a source's first reading only as a reference.
  if (!phone.services.store.get().odometer.sources.phone)
    phone.pedometer.add(0);
  for (let left = steps; left > 0; left -= perReading) {
    const taken = Math.min(left, perReading);
    await phone.wait(Math.round(taken * msPerStep));
    phone.pedometer.add(taken);
    carryCounter(phone, taken);
    await phone.wait(0);
  }
}
