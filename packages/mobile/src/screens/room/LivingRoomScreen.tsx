// The current room, alive while it is in view, under a sheet of things to do.

import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import SceneSheet, { SHEET_HANDLE_HEIGHT } from '../../components/SceneSheet';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useStore } from '../../hooks/useStore';
import CatList from './CatList';
import EmptyRoomCard from './EmptyRoomCard';
import RoomControls, { CONTROLS_HEIGHT } from './RoomControls';
import RoomScene from './RoomScene';

const LOW_SHEET = SHEET_HANDLE_HEIGHT + CONTROLS_HEIGHT;
const SHEET_STOPS = [LOW_SHEET, '68%'];

export default function LivingRoomScreen() {
  const { roomLife } = useServices();
  const isVisible = useIsVisible();
  const room = useStore(state => state.rooms[state.settings.currentRoomId]);
  const [size, setSize] = useState<{ width: number; height: number }>();

  // Before the first paint, so that no cat is seen where it was last time.
  useLayoutEffect(() => {
    if (isVisible) return roomLife.watch();
  }, [isVisible, roomLife]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen may report no size.
    if (layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="living-room" style={styles.stage} onLayout={handleLayout}>
      {room && size && (
        <>
          <RoomScene room={room} {...size} bottom={LOW_SHEET} />
          <EmptyRoomCard bottom={LOW_SHEET} />
          <SceneSheet stops={SHEET_STOPS}>
            <RoomControls room={room} />
            <CatList roomId={room.id} />
          </SceneSheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
