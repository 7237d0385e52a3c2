// What the room's simulation is given: the cats, furniture and souvenirs there.

import { personalityOf } from '@pawchime/shared/personality/corrections';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import type { RoomContents } from '@pawchime/shared/room/simulation/types';
import type { Cat } from '../../db/schema/cats';
import { isAway } from '../../db/selectors';
import type { State } from '../../db/state';

/** With the visitors, and without the cats that are away. */
export function catsIn(state: State, roomId: string): Cat[] {
  return Object.values(state.cats).filter(
    cat => cat.roomId === roomId && !isAway(cat)
  );
}

export function itemsIn(state: State, roomId: string): PlacedItem[] {
  return Object.values(state.furniture).filter(item => item.roomId === roomId);
}

/** Cheap to call again: `personalityOf` remembers what it has read. */
export function roomContents(state: State, roomId: string): RoomContents {
  return {
    cats: catsIn(state, roomId).map(cat => ({
      id: cat.id,
      personality: personalityOf(cat),
      isAngel: cat.isAngel,
    })),
    items: itemsIn(state, roomId),
    souvenirIds: Object.values(state.souvenirs)
      .filter(souvenir => souvenir.roomId === roomId)
      .map(souvenir => souvenir.typeId),
  };
}
