// The empty, lit room, filling its parent. Children are placed from the room's
// own top left corner, at room pixels times `frame.scale`, and ordered by zIndex.

import { ROOM_HEIGHT, ROOM_WIDTH } from '@pawchime/shared/room/geometry';
import { drawBackdrop } from '@pawchime/shared/room/scenery/backdrop';
import type { Lighting } from '@pawchime/shared/room/scenery/itemLight';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import type { RoomFrame } from './roomFrame';

interface Props {
  frame: RoomFrame;
  lighting: Lighting;
  children?: ReactNode;
}

export default function RoomBackdrop({ frame, lighting, children }: Props) {
  const { scale } = frame;
  const { x, y, width, height } = frame.bounds;
  const backdrop = useMemo(
    () => drawBackdrop({ ...lighting, bounds: { x, y, width, height } }),
    [lighting, x, y, width, height]
  );
  return (
    <View style={styles.scene}>
      <PixelArt image={backdrop} scale={scale} />
      <View
        style={[
          styles.room,
          {
            left: -x * scale,
            top: -y * scale,
            width: ROOM_WIDTH * scale,
            height: ROOM_HEIGHT * scale,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden' },
  room: { position: 'absolute' },
});
