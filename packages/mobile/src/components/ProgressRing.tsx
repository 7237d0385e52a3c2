// A ring that fills clockwise from the top, round whatever it is given.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const SIZE = 56;
const STROKE = 6;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;

interface Props {
  /** From 0 to 1. */
  progress: number;
  isMuted?: boolean;
  children: ReactNode;
}

export default function ProgressRing({ progress, isMuted, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...RING}
            stroke={isMuted ? colors.inset : colors.progressTrack}
          />
          <Circle
            {...RING}
            stroke={isMuted ? colors.muted : colors.progress}
            strokeLinecap="round"
            strokeDasharray={`${progress * LENGTH} ${LENGTH}`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
