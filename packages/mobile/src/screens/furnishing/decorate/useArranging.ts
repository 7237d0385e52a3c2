// Which item is selected or being dragged, and what the user can do with it.

import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { shallowEqual } from 'fast-equals';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import { Refusal } from '../../../services/core/refusal';
import { itemsIn } from '../../../services/roomLife/roomContents';
import {
  nudged,
  whyNotThere,
  type Cell,
} from '../../../services/rooms/placing';

interface Selection {
  itemId?: string;
  /** Why the last move left it where it was. */
  refusal?: Refusal;
}

export function useArranging(firstItemId: string | undefined) {
  const { rooms, sound, run } = useServices();
  const items = useStore(state => itemsIn(state, state.settings.currentRoomId));
  const language = useStore(state => state.settings.language);
  const [selection, setSelection] = useState<Selection>({
    itemId: firstItemId,
  });
  const [dragged, setDragged] = useState<PlacedItem>();
  const selected = dragged ?? items.find(item => item.id === selection.itemId);
  const endDrag = () => setDragged(undefined);

  async function place(itemId: string, cell?: Cell): Promise<void> {
    await rooms.place(itemId, cell);
    setSelection({ itemId });
    sound.playEffect('thud');
  }

  async function drop(item: PlacedItem): Promise<void> {
    const refusal = whyNotThere(items, item, language);
    if (refusal) setSelection({ itemId: item.id, refusal });
    else await place(item.id, item);
  }

  return {
    items,
    dragged,
    selected,
    refusal: dragged
      ? whyNotThere(items, dragged, language)
      : selected && selection.refusal,
    select: (itemId?: string) =>
      setSelection(before => (before.itemId === itemId ? before : { itemId })),
    /** Renders again only when the item reaches another cell. */
    drag: (item: PlacedItem) =>
      setDragged(before => (shallowEqual(before, item) ? before : item)),
    /** It stays in the hand until it is saved, so it never jumps back in between. */
    drop: (item: PlacedItem) => run(drop(item).finally(endDrag)),
    cancelDrag: endDrag,
    takeOut: useAction((itemId: string) => place(itemId)),
    putAway: useAction(rooms.putAway),
    nudge: useAction(async (item: PlacedItem, direction: Cell) => {
      const moved = nudged(items, item, direction);
      if (moved) return place(item.id, moved);
      setSelection({
        itemId: item.id,
        refusal: new Refusal('furnishing.noSpaceThatWay'),
      });
    }),
  };
}

export type Arranging = ReturnType<typeof useArranging>;
