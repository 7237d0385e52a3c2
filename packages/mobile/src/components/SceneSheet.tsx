// The draggable sheet over a full-screen scene. A tap on its handle moves it too.

import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/theme';

export const SHEET_HANDLE_HEIGHT = 24;

interface Props {
  /** Heights in points or percent, lowest first. */
  stops: (number | string)[];
  initialStop?: number;
  children: ReactNode;
}

function Handle() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useBottomSheet();
  const pressedY = useRef(NaN);

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    // A drag with a mouse ends in a click, since the handle has come along.
    if (Math.abs(nativeEvent.pageY - pressedY.current) > SHEET_HANDLE_HEIGHT)
      return;
    if (sheet.animatedIndex.get() < 0.5) sheet.expand();
    else sheet.collapse();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('common.sheetHandle')}
      hitSlop={SPACE.m}
      onPressIn={event => (pressedY.current = event.nativeEvent.pageY)}
      onPress={handlePress}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.border }]} />
    </Pressable>
  );
}

function Background({ style }: Pick<ViewProps, 'style'>) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.sheet, { backgroundColor: colors.background }]}
    />
  );
}

export default function SceneSheet({
  stops,
  initialStop = 0,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <BottomSheet
      snapPoints={stops}
      index={initialStop}
      enableDynamicSizing={false}
      animateOnMount={false}
      // By default the sheet is one accessible element, which hides its contents.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
    >
      <BottomSheetScrollView
        contentContainerStyle={[
          styles.content,
          { backgroundColor: colors.background },
        ]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    pointerEvents: 'none',
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 40, height: 5, borderRadius: 3 },
  content: {
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.xl,
    gap: SPACE.l,
  },
});
