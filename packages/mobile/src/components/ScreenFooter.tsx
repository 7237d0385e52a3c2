// Holds a screen's main action under the thumb, clear of the home bar.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/theme';

export default function ScreenFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = Math.max(SPACE.m, isTab ? 0 : insets.bottom);
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.background },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, gap: SPACE.xs },
});
