// Waits until phones have finished everything that their shared air set off.

import type { Phone } from '../phone';

export async function settleRadio(
  phone: Phone,
  ...others: Phone[]
): Promise<void> {
  const { air } = phone.radio;
  let awaited;
  while (awaited !== air.lastDelivery()) {
    await (awaited = air.lastDelivery());
    for (const each of [phone, ...others]) await each.settle();
  }
}
