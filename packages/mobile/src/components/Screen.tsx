// The frame of an ordinary screen: a header, content that scrolls, and a
// footer that stays above the keyboard and the home bar.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_TARGET } from '../theme/theme';
import AppText from './AppText';
import LeaveButton from './LeaveButton';
import ScreenFooter from './ScreenFooter';

interface Props {
  title: string;
  headerEnd?: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list or a board that handles its own space. */
  scrolls?: boolean;
  children: ReactNode;
}

export default function Screen({
  title,
  headerEnd,
  footer,
  scrolls = true,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isTab || footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        {!isTab && <LeaveButton />}
        <AppText role="heading" variant="title" style={styles.fill}>
          {title}
        </AppText>
        {headerEnd}
      </View>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACE.xl + bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: bottom }]}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH_TARGET + 2 * SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, gap: SPACE.l },
});
