// A rounded surface with a thin border.

import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE, type ThemeColor } from '../theme/theme';

interface Props extends ViewProps {
  fill?: ThemeColor;
}

export default function Card({ fill = 'card', style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[fill], borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.l,
    borderWidth: 1,
    padding: SPACE.l,
    gap: SPACE.m,
  },
});
