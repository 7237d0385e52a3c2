// Each time the app is opened, and a piece at a time, does the work that would
// slow the room's opening: reading personalities, painting furniture, seating cats.

import { personalityOf } from '@pawchime/shared/personality/corrections';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import { SECOND } from '@pawchime/shared/time/localTime';
import type { Core } from '../core/core';
import { catsIn, itemsIn } from './roomContents';

const AFTER_OPENING_MS = 0.5 * SECOND;
const BETWEEN_PIECES_MS = 4;

export function warmUpOnOpening(
  { store, clock, platform, lifecycle }: Core,
  seatCats: () => void
) {
  const { isOpen } = platform.system;
  let cancel = () => {};
  let unsubscribe = () => {};

  function workThrough([piece, ...rest]: (() => unknown)[], afterMs: number) {
    if (!piece) return;
    cancel = clock.after(afterMs, () => {
      piece();
      workThrough(rest, BETWEEN_PIECES_MS);
    });
  }

  function warmUpIfOpen(): void {
    cancel();
    if (!isOpen.get()) return;
    const state = store.get();
    const roomId = state.settings.currentRoomId;
    const readings = catsIn(state, roomId).map(cat => () => personalityOf(cat));
    const paintings = itemsIn(state, roomId).map(
      item => () => furnitureArt(item.catalogId)
    );
    const seating = readings.length > 0 ? [seatCats] : [];
    workThrough([...readings, ...paintings, ...seating], AFTER_OPENING_MS);
  }

  lifecycle.add({
    start() {
      unsubscribe = isOpen.subscribe(warmUpIfOpen);
      warmUpIfOpen();
    },
    stop() {
      unsubscribe();
      cancel();
    },
  });
}
