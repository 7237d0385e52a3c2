// A bar that shows how full something is, such as mood or familiarity.

import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/theme';

const FILLING = {
  transitionProperty: 'width',
  transitionDuration: 400,
} as const;

interface Props {
  label: string;
  /** From 0 to 100. */
  value: number;
}

export default function MeterBar({ label, value }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.progressTrack }]}
    >
      <Animated.View
        style={[
          styles.bar,
          FILLING,
          { width: `${value}%`, backgroundColor: colors.progress },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.s, borderRadius: SPACE.xs },
});
