// The current room, alive while it is in view, under a sheet of things to do.

import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import SceneSheet, { SHEET_HANDLE_HEIGHT } from '../../components/SceneSheet';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useStore } from '../../hooks/useStore';
import PlayingTapeCallout from '../furnishing/tapes/PlayingTapeCallout';
import CatList from './CatList';
import EmptyRoomCard from './EmptyRoomCard';
import RoomControls, { CONTROLS_HEIGHT } from './RoomControls';
import RoomScene from './RoomScene';

const LOW_SHEET = SHEET_HANDLE_HEIGHT + CONTROLS_HEIGHT;
const SHEET_STOPS = [LOW_SHEET, '68%'];

/** By itself, so that coming and going does not render the whole screen. */
function Watcher() {
  const { roomLife } = useServices();
  const isVisible = useIsVisible();
  // Before the first paint, so that no cat is seen where it was last time.
  useLayoutEffect(() => {
    if (isVisible) return roomLife.watch();
  }, [isVisible, roomLife]);
  return null;
}

export default function LivingRoomScreen() {
  const room = useStore(state => state.rooms[state.settings.currentRoomId]);
  const { width, height } = useWindowDimensions();
  const tabBarHeight = useBottomTabBarHeight();
  if (!room) return null;
  return (
    <View testID="living-room" style={styles.stage}>
      <RoomScene
        room={room}
        width={width}
        height={height - tabBarHeight}
        bottom={LOW_SHEET}
      />
      <EmptyRoomCard bottom={LOW_SHEET} />
      <SceneSheet stops={SHEET_STOPS}>
        <RoomControls room={room} />
        <PlayingTapeCallout />
        <CatList roomId={room.id} />
      </SceneSheet>
      <Watcher />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
