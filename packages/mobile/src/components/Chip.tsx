// A small pill: a shortcut, or one of several choices when `selected` is given.

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Chip({ label, onPress, selected, style }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.accent : colors.card,
          borderColor: selected ? colors.accentEdge : colors.border,
        },
        style,
      ]}
    >
      <AppText variant="label" color={selected ? 'onAccent' : 'text'} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.m,
    borderWidth: 1,
  },
});
