// A cat's arrival in the user's home, whoever brings it.

import { STARTING_MOOD } from '@pawchime/shared/care/mood';
import type { CatLook } from '@pawchime/shared/cats/look';
import { NO_CORRECTIONS } from '@pawchime/shared/personality/corrections';
import { canPlace, firstFreePlace } from '@pawchime/shared/room/layout';
import type { Cat } from '../../db/schema/cats';
import type { State } from '../../db/state';
import type { Platform } from '../../platform/types';

const FIRST_CAT_BRINGS = [
  { id: 'first-bed', catalogId: 'catBed', x: 8, y: 1 },
  { id: 'first-box', catalogId: 'cardboardBox', x: 9, y: 5 },
  { id: 'first-bowl', catalogId: 'foodBowl', x: 2, y: 7 },
];

export type Newcomer = CatLook & Pick<Cat, 'name' | 'origin'> & Partial<Cat>;

/** Adds the cat to the current room, and returns its id. */
export function moveIn(
  draft: State,
  newcomer: Newcomer,
  { clock, system }: Platform
): string {
  const cat: Cat = {
    id: system.newId(),
    drawing: null,
    sprite: null,
    personality: '',
    habits: '',
    corrections: NO_CORRECTIONS,
    isAngel: false,
    roomId: draft.settings.currentRoomId,
    mood: STARTING_MOOD,
    moodAt: clock.now(),
    streetKindId: null,
    visitPeer: null,
    visitEndsAt: null,
    createdAt: clock.now(),
    ...newcomer,
  };
  draft.cats[cat.id] = cat;

  for (const gift of FIRST_CAT_BRINGS) {
    if (cat.origin === 'visitor' || draft.furniture[gift.id]) continue;
    const placed = Object.values(draft.furniture).filter(
      item => item.roomId === cat.roomId
    );
    const place = canPlace(placed, gift)
      ? gift
      : firstFreePlace(placed, gift.catalogId);
    draft.furniture[gift.id] = {
      ...gift,
      ...place,
      roomId: place ? cat.roomId : null,
    };
  }
  return cat.id;
}
