// The empty, lit room, filling its parent. Children are placed from the room's
// own top left corner, at room pixels times `frame.scale`, and ordered by zIndex.

import {
  ROOM_HEIGHT,
  ROOM_WIDTH,
  WINDOW,
} from '@pawchime/shared/room/geometry';
import { drawBackdrop } from '@pawchime/shared/room/scenery/backdrop';
import { windowWeather } from '@pawchime/shared/room/scenery/effects';
import type { Lighting } from '@pawchime/shared/room/scenery/itemLight';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import Sprite from '../../components/Sprite';
import type { RoomFrame } from './roomFrame';

interface Props {
  frame: RoomFrame;
  lighting: Lighting;
  children?: ReactNode;
}

export default function RoomBackdrop({ frame, lighting, children }: Props) {
  const { scale } = frame;
  const { x, y, width, height } = frame.bounds;
  const { backgroundId, ambience } = lighting;
  const backdrop = useMemo(
    () => drawBackdrop({ ...lighting, bounds: { x, y, width, height } }),
    [lighting, x, y, width, height]
  );
  const weather = useMemo(
    () => windowWeather(backgroundId, ambience),
    [backgroundId, ambience]
  );
  return (
    <View style={styles.scene}>
      <PixelArt image={backdrop} scale={scale} />
      <View
        style={[
          styles.placed,
          {
            left: -x * scale,
            top: -y * scale,
            width: ROOM_WIDTH * scale,
            height: ROOM_HEIGHT * scale,
          },
        ]}
      >
        {weather && (
          <View
            style={[
              styles.placed,
              { left: WINDOW.x * scale, top: WINDOW.y * scale },
            ]}
          >
            <Sprite clip={weather} scale={scale} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden' },
  placed: { position: 'absolute' },
});
