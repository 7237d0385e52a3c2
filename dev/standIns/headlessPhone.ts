// A pretend phone in Node, already started: a fresh database, a clock that
// stands still, and ids and dice that follow from one seed.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import { createMemoryDatabase } from './memoryDatabase';
import { createPhone, type Phone, type PhoneOptions } from './phone';

export async function startHeadlessPhone({
  seed = 1,
  ...options
}: Partial<PhoneOptions> & { seed?: number } = {}): Promise<Phone> {
  let ids = 0;
  let seeds = 0;
  const phone = createPhone({
    clock: {
      at: Date.parse('2027-03-01T10:00:00+08:00'),
      timeZone: 'Asia/Taipei',
    },
    remember: (_key, initial) => createSignal(initial),
    openDatabase: options.openDatabase ?? (await createMemoryDatabase()).open,
    system: {
      newId: () => `${seed}-${++ids}`,
      newSeed: () => seed + 7919 * seeds++,
      locales: () => ['en'],
    },
    permission: 'granted',
    ...options,
  });
  await phone.restart();
  return phone;
}
