// One colour to choose from several. The chosen one wears a ring.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, TOUCH_TARGET } from '../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  /** Null offers no colour at all. */
  color: string | null;
  label: string;
  isChosen: boolean;
  onChoose(color: string | null): void;
}

export default memo(function ColorSwatch({
  color,
  label,
  isChosen,
  onChoose,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChosen}
      onPress={() => onChoose(color)}
      style={[styles.ring, isChosen && { borderColor: colors.progress }]}
    >
      <View
        style={[
          styles.paint,
          {
            backgroundColor: color ?? colors.background,
            borderColor: colors.muted,
          },
        ]}
      >
        {color === null && <Icon name="close" color="muted" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.m,
  },
  paint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
});
