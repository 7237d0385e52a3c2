// A small button on the room's sheet: a picture over a word.

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/theme';

export const TILE_HEIGHT = 52;
/** Four tiles share a row, which leaves a word little room to grow. */
const MOST_TEXT_GROWTH = 1.3;

interface Props {
  label: string;
  isAccented?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function RoomTile({
  label,
  isAccented,
  onPress,
  style,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          backgroundColor: isAccented ? colors.accent : colors.card,
          borderColor: isAccented ? colors.accentEdge : colors.border,
        },
        style,
      ]}
    >
      <View style={styles.picture}>{children}</View>
      <AppText
        variant="small"
        color={isAccented ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        centered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_HEIGHT,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderBottomWidth: 3,
  },
  picture: {
    height: 26,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
