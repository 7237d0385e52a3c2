// Where a cat is: the name of its room, or whom it is visiting.

import { useTranslation } from 'react-i18next';
import type { Cat } from '../../db/schema/cats';
import { isAway } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';
import { roomName } from '../../services/rooms/roomName';

export function useWhereabouts(cat: Cat): string {
  const { t } = useTranslation();
  const room = useStore(state => state.rooms[cat.roomId]);
  if (isAway(cat)) return t('cats.visiting', { peer: cat.visitPeer });
  return room ? roomName(room, t) : '';
}
