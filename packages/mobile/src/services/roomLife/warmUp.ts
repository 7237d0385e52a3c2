// Once after launch, and a piece at a time, does the work that would slow the
// room's first opening: reading personalities, painting furniture, seating cats.

import { personalityOf } from '@pawchime/shared/personality/corrections';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import { SECOND } from '@pawchime/shared/time/localTime';
import type { Core } from '../core/core';
import { catsIn, itemsIn } from './roomContents';

const AFTER_LAUNCH_MS = 1.5 * SECOND;
const BETWEEN_PIECES_MS = 16;

export function warmUpAfterLaunch(
  { store, clock, platform, lifecycle }: Core,
  seatCats: () => void
) {
  let cancel = () => {};

  function workThrough([piece, ...rest]: (() => unknown)[], afterMs: number) {
    if (!piece) return;
    cancel = clock.after(afterMs, () => {
      if (!platform.system.isOpen.get()) return;
      piece();
      workThrough(rest, BETWEEN_PIECES_MS);
    });
  }

  lifecycle.add({
    start() {
      const state = store.get();
      const roomId = state.settings.currentRoomId;
      const readings = catsIn(state, roomId).map(
        cat => () => personalityOf(cat)
      );
      const paintings = itemsIn(state, roomId).map(
        item => () => furnitureArt(item.catalogId)
      );
      const seating = readings.length > 0 ? [seatCats] : [];
      workThrough([...readings, ...paintings, ...seating], AFTER_LAUNCH_MS);
    },
    stop: () => cancel(),
  });
}
