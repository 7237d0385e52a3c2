// Anything that can be tapped: it dims when pressed or disabled.

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  TOUCH_TARGET,
} from '../theme/theme';

interface Props extends PressableProps {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export default function Touchable({ label, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
