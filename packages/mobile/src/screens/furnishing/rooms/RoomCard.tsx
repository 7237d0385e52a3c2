// A room like one in a doll's house, with its name. A tap moves the user there.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { ROOM_HEIGHT, ROOM_WIDTH } from '@pawchime/shared/room/geometry';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import type { Cat } from '../../../db/schema/cats';
import type { Room } from '../../../db/schema/rooms';
import { pixelScale } from '../../../helpers/pixelScale';
import { useStore } from '../../../hooks/useStore';
import { catsIn, itemsIn } from '../../../services/roomLife/roomContents';
import { roomName } from '../../../services/rooms/roomName';
import type { Pose } from '../PosedCat';
import RoomPicture from '../RoomPicture';
import PictureChoice, { CHOICE_FRAME } from './PictureChoice';

const SCALE = pixelScale(1.2);
const MIDDLE = { x: ROOM_WIDTH / 2, y: ROOM_HEIGHT / 2 };
const MOST_CATS_SHOWN = 4;

export const ROOM_CARD_WIDTH = ROOM_WIDTH * SCALE + CHOICE_FRAME;

function seatCats(cats: Cat[], items: PlacedItem[]): Pose[] {
  const seats = items.flatMap(item => {
    const spot = furnitureKind(item.catalogId).spots.find(
      ({ place }) => place !== 'beside'
    );
    return spot ? { item, spot } : [];
  });
  return cats.slice(0, MOST_CATS_SHOWN).flatMap((cat, index) => {
    const seat = seats[index];
    return seat ? { cat, ...seat } : [];
  });
}

export default memo(function RoomCard({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { rooms, run } = useServices();
  const cats = useStore(state => catsIn(state, room.id));
  const items = useStore(state => itemsIn(state, room.id));
  const isCurrent = useStore(state => state.settings.currentRoomId === room.id);
  return (
    <PictureChoice
      title={roomName(room, t)}
      subtitle={`${t('furnishing.cats', { count: cats.length })} · ${t('furnishing.items', { count: items.length })}`}
      width={ROOM_CARD_WIDTH}
      isChosen={isCurrent}
      onPress={() => run(rooms.switchTo(room.id))}
    >
      <RoomPicture
        backgroundId={room.backgroundId}
        width={ROOM_WIDTH * SCALE}
        height={ROOM_HEIGHT * SCALE}
        scale={SCALE}
        focus={MIDDLE}
        items={items}
        poses={seatCats(cats, items)}
      />
    </PictureChoice>
  );
});
