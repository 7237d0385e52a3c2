// Dims the street behind a new friend or a souvenir held up, since confetti
// and small things are lost against the shops.

import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import type { MeetingStage } from './useMeetingStage';

const FADE = {
  transitionProperty: 'opacity',
  transitionDuration: 300,
} as const;

interface Props {
  stage: MeetingStage | null;
  /** Points that it reaches below its parent. */
  overhang?: number;
}

export default function Dimming({ stage, overhang = 0 }: Props) {
  const { colors } = useTheme();
  const isCelebrating =
    stage?.phase === 'present' &&
    (stage.isMovingIn || stage.answer === 'pickUp');
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        FADE,
        {
          bottom: -overhang,
          backgroundColor: colors.scrim,
          opacity: isCelebrating ? 0.7 : 0,
        },
      ]}
    />
  );
}
