// A framed glimpse of a room, with cats posed on its furniture.

import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import type { Point } from '@pawchime/shared/pixels/image';
import type { Ambience } from '@pawchime/shared/room/ambience';
import type { BackgroundId } from '@pawchime/shared/room/geometry';
import { lampsOf } from '@pawchime/shared/room/scenery/itemLight';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Deferred from '../../components/Deferred';
import { RADIUS } from '../../theme/theme';
import RoomBackdrop from '../room/RoomBackdrop';
import RoomItem from '../room/RoomItem';
import PosedCat, { type Pose } from './PosedCat';

// Not the clock's light: furniture and backgrounds are hard to judge in the dark.
const DAY: Ambience = {
  season: 'summer',
  light: 'day',
  sunStep: 2,
  temperature: 'mild',
};
const NIGHT: Ambience = { ...DAY, light: 'night', sunStep: null };
const NO_ITEMS: PlacedItem[] = [];

interface Props {
  backgroundId: BackgroundId;
  /** In points. */
  width: number;
  height: number;
  /** A size that `pixelScale` gave. */
  scale: number;
  /** The room pixel in the middle of the picture. */
  focus: Point;
  items?: readonly PlacedItem[];
  poses?: readonly Pose[];
  isNight?: boolean;
  /** Placed as in `RoomBackdrop`. */
  children?: ReactNode;
}

export default function RoomPicture({
  backgroundId,
  width,
  height,
  scale,
  focus,
  items = NO_ITEMS,
  poses,
  isNight,
  children,
}: Props) {
  const lighting = useMemo(
    () => ({
      backgroundId,
      ambience: isNight ? NIGHT : DAY,
      lights: lampsOf(items),
    }),
    [backgroundId, isNight, items]
  );
  const bounds = {
    x: Math.round(focus.x - width / scale / 2),
    y: Math.round(focus.y - height / scale / 2),
    width: Math.ceil(width / scale),
    height: Math.ceil(height / scale),
  };
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Deferred>
        <RoomBackdrop frame={{ scale, bounds }} lighting={lighting}>
          {items.map(item => (
            <RoomItem
              key={item.id}
              item={item}
              lighting={lighting}
              scale={scale}
            />
          ))}
          {poses?.map(pose => (
            <PosedCat key={pose.item.id} pose={pose} scale={scale} />
          ))}
          {children}
        </RoomBackdrop>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.m, overflow: 'hidden' },
});
