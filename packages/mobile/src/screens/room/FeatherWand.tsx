// The toy on its string. While it is out, a drag anywhere in the room waves it.

import {
  FLOOR_TOP,
  ROOM_HEIGHT,
  ROOM_WIDTH,
} from '@pawchime/shared/room/geometry';
import { WAND_TOY } from '@pawchime/shared/room/scenery/effects';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Sprite from '../../components/Sprite';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import type { RoomFrame } from './roomFrame';
import { mirrored, type Point } from '@pawchime/shared/pixels/image';

export const WAND_START = {
  x: ROOM_WIDTH / 2,
  y: (FLOOR_TOP + ROOM_HEIGHT) / 2 - 16,
};
/** Room pixels from the floor to the toy's top: paw height, and clear of the finger. */
const DANGLE = 34;
const TWIRL = {
  frames: [WAND_TOY, mirrored(WAND_TOY)],
  frameMs: 260,
  loops: true,
};

export default function FeatherWand({ frame }: { frame: RoomFrame }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { moveToy } = useServices().roomLife;
  const { scale, bounds } = frame;
  const spot = useSharedValue(WAND_START);
  const [isUntouched, setIsUntouched] = useState(true);

  const drag = useMemo(() => {
    const follow = (touch: Point) => {
      'worklet';
      const point = {
        x: Math.round(bounds.x + touch.x / scale),
        y: Math.round(bounds.y + touch.y / scale),
      };
      spot.set(point);
      scheduleOnRN(moveToy, point);
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(follow)
      .onStart(() => scheduleOnRN(setIsUntouched, false))
      .onUpdate(follow);
  }, [bounds, moveToy, scale, spot]);
  const held = useAnimatedStyle(() => ({
    transform: [
      { translateX: (spot.get().x - bounds.x) * scale },
      { translateY: (spot.get().y - DANGLE - bounds.y) * scale },
    ],
  }));

  const stringLength = bounds.height * scale;
  return (
    <GestureDetector gesture={drag}>
      <View testID="room-wand" collapsable={false} style={styles.field}>
        <Animated.View
          style={[
            styles.wand,
            { left: (-WAND_TOY.width / 2) * scale, top: -stringLength },
            held,
          ]}
        >
          <View
            style={{
              width: scale,
              height: stringLength,
              backgroundColor: colors.paper,
            }}
          />
          <Sprite clip={TWIRL} scale={scale} />
        </Animated.View>
        {isUntouched && (
          <Card
            style={[
              styles.hint,
              { top: (WAND_START.y + 40 - bounds.y) * scale },
            ]}
          >
            <AppText variant="label" centered>
              {t('room.toyHint')}
            </AppText>
          </Card>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', inset: 0, alignItems: 'center' },
  wand: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  hint: {
    paddingVertical: SPACE.s,
    marginHorizontal: SPACE.l,
    pointerEvents: 'none',
  },
});
