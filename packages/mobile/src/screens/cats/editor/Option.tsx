// One choice in the cat form: a picture with its name, tinted when chosen.

import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACE } from '../../../theme/theme';

interface Props {
  label: string;
  isChosen: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Option({
  label,
  isChosen,
  onPress,
  style,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: isChosen ? colors.progressTrack : colors.card,
          borderColor: isChosen ? colors.progress : colors.inset,
        },
        style,
      ]}
    >
      {children}
      <AppText variant="small" centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.m,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
});
