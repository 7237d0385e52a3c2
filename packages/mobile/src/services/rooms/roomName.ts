// What a room is called on screen.

import type { TFunction } from 'i18next';
import type { Room } from '../../db/schema/rooms';

export function roomName(room: Pick<Room, 'name'>, t: TFunction): string {
  return room.name || t('common.firstRoom');
}
