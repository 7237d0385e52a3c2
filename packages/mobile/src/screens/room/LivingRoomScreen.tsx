// The current room, alive while it is in view, under a sheet of things to do.

import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Deferred from '../../components/Deferred';
import SceneSheet, { SHEET_HANDLE_HEIGHT } from '../../components/SceneSheet';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useStore } from '../../hooks/useStore';
import PlayingTapeCallout from '../furnishing/tapes/PlayingTapeCallout';
import CatList from './CatList';
import EmptyRoomCard from './EmptyRoomCard';
import RoomControls, { CONTROLS_HEIGHT } from './RoomControls';
import RoomScene from './RoomScene';
import { useHasPainted } from './useHasPainted';
import WhileRaised from './WhileRaised';

/** The lines of text in the controls, which grow with the user's text size. */
const CONTROLS_TEXT_HEIGHT = 60;
const HIGH_SHEET = '68%';

/** By itself, so that coming and going does not render the whole screen. */
function Watcher() {
  const { roomLife, sound } = useServices();
  const isVisible = useIsVisible();
  // Before the first paint, so that no cat is seen where it was last time.
  useLayoutEffect(() => {
    if (isVisible) return roomLife.watch();
  }, [isVisible, roomLife]);
  // The picture comes first: starting a tune can take a while.
  const mayPlayMusic = useHasPainted(isVisible) && isVisible;
  useEffect(() => {
    if (mayPlayMusic) return sound.enterRoom();
  }, [mayPlayMusic, sound]);
  return null;
}

export default function LivingRoomScreen() {
  const room = useStore(state => state.rooms[state.settings.currentRoomId]);
  const { width, height, fontScale } = useWindowDimensions();
  const tabBarHeight = useBottomTabBarHeight();
  const lowSheet =
    SHEET_HANDLE_HEIGHT +
    CONTROLS_HEIGHT +
    CONTROLS_TEXT_HEIGHT * Math.max(0, fontScale - 1);
  if (!room) return null;
  return (
    <View testID="living-room" style={styles.stage}>
      <RoomScene
        room={room}
        width={width}
        height={height - tabBarHeight}
        bottom={lowSheet}
      />
      <EmptyRoomCard bottom={lowSheet} />
      <Deferred>
        <SceneSheet stops={[lowSheet, HIGH_SHEET]}>
          <RoomControls room={room} />
          <PlayingTapeCallout />
          <WhileRaised>
            <CatList roomId={room.id} />
          </WhileRaised>
        </SceneSheet>
        <Watcher />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
