// Where a cat is: the name of its room, whom it is visiting, or whose guest it is.

import { useTranslation } from 'react-i18next';
import type { Cat } from '../../db/schema/cats';
import { isAway } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';
import { roomName } from '../../services/rooms/roomName';

export function useWhereabouts(cat: Cat): string {
  const { t } = useTranslation();
  const room = useStore(state => state.rooms[cat.roomId]);
  if (cat.origin === 'visitor')
    return t('room.guestOf', { peer: cat.visitPeer });
  if (isAway(cat)) return t('cats.visiting', { peer: cat.visitPeer });
  return room ? roomName(room, t) : '';
}
