// Sample data for the bench, the tests and the benchmarks.

import { moveIn } from '@pawchime/mobile/src/services/cats/moveIn';
import type { Phone } from '../standIns/phone';
import { FURNISHED_ROOM } from './furnishedRoom';
import { addHistory } from './history';
import { sampleCats } from './sampleCats';

function addCats(
  { services: { store, platform } }: Phone,
  count: number
): Promise<void> {
  return store.update(draft =>
    sampleCats(count).forEach(cat => moveIn(draft, cat, platform))
  );
}

async function addHome(phone: Phone, cats: number): Promise<void> {
  await addCats(phone, cats);
  await phone.services.store.update(draft => {
    const roomId = draft.settings.currentRoomId;
    for (const item of Object.values(draft.furniture)) {
      if (item.roomId === roomId) item.roomId = null;
    }
    for (const item of FURNISHED_ROOM)
      draft.furniture[item.id] = { ...item, roomId };
  });
}

async function addYears(phone: Phone, years: number): Promise<void> {
  await addHome(phone, 20 * years);
  await addHistory(phone, years);
}

export const SAMPLES = {
  cat: { label: 'One cat', add: (phone: Phone) => addCats(phone, 1) },
  home: { label: 'Furnished home', add: (phone: Phone) => addHome(phone, 5) },
  crowd: { label: '24 cats', add: (phone: Phone) => addHome(phone, 24) },
  throng: { label: '120 cats', add: (phone: Phone) => addHome(phone, 120) },
  coins: {
    label: '500 coins',
    add: (phone: Phone) =>
      phone.services.store.update(draft => void (draft.wallet.coins += 500)),
  },
  halfYear: {
    label: 'Six months',
    add: (phone: Phone) => addYears(phone, 0.5),
  },
  year: { label: 'A year', add: (phone: Phone) => addYears(phone, 1) },
  decade: { label: 'Ten years', add: (phone: Phone) => addYears(phone, 10) },
};
