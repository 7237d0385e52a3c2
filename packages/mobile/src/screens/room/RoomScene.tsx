// The living room as a picture that fills its parent, with its cats and its toy.

import { useDeferredValue, useMemo } from 'react';
import Deferred from '../../components/Deferred';
import StatusBarTint from '../../components/StatusBarTint';
import { useServices } from '../../context/ServicesContext';
import type { Room } from '../../db/schema/rooms';
import { useSignal, useStore } from '../../hooks/useStore';
import { itemsIn } from '../../services/roomLife/roomContents';
import FeatherWand from './FeatherWand';
import RoomBackdrop from './RoomBackdrop';
import RoomBubble from './RoomBubble';
import { frameRoom, type Viewport } from './roomFrame';
import RoomFurniture from './RoomFurniture';
import RoomLife from './RoomLife';
import RoomTopBar from './RoomTopBar';
import { useLighting } from './useLighting';
import WindowWeather from './WindowWeather';

interface Props extends Omit<Viewport, 'top'> {
  room: Room;
}

export default function RoomScene({ room, width, height, bottom }: Props) {
  const { roomLife } = useServices();
  const isToyOut = useSignal(roomLife.toy) !== null;
  const items = useStore(state => itemsIn(state, room.id));
  // A change of light repaints everything, so it is done in slices.
  const lighting = useDeferredValue(useLighting(room.backgroundId, items));
  // The wall runs on behind the status bar, which spares a small phone a size.
  const frame = useMemo(
    () => frameRoom({ width, height, top: 0, bottom }),
    [width, height, bottom]
  );

  const { scale } = frame;
  const { ambience } = lighting;
  const isWallPale =
    ambience.light === 'day' && lighting.backgroundId !== 'loft';
  return (
    <>
      <StatusBarTint isOverPale={isWallPale} />
      <RoomBackdrop frame={frame} lighting={lighting}>
        <Deferred>
          <WindowWeather lighting={lighting} scale={scale} />
          <RoomLife roomId={room.id} ambience={ambience} scale={scale} />
          <RoomFurniture items={items} lighting={lighting} scale={scale} />
        </Deferred>
      </RoomBackdrop>
      {isToyOut && <FeatherWand frame={frame} />}
      <RoomTopBar />
      <RoomBubble frame={frame} />
    </>
  );
}
