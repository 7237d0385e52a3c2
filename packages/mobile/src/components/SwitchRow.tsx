// A row that turns something on or off. The whole row is the touch target.

import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../theme/theme';
import Row, { type RowProps } from './Row';
import Touchable from './Touchable';

const THUMB = 20;
const SLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 120,
} as const;

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <View
            style={[
              styles.track,
              {
                backgroundColor: value ? colors.progress : colors.inset,
                borderColor: value ? colors.progress : colors.muted,
              },
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                SLIDE,
                {
                  backgroundColor: value ? colors.card : colors.muted,
                  transform: [{ translateX: value ? THUMB : 0 }],
                },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * THUMB + 10,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.l,
  },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
});
