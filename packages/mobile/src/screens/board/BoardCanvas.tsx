// The square that is drawn on, as large as the space allows.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useTheme } from '../../context/ThemeContext';
import { pixelScale } from '../../helpers/pixelScale';
import { SPACE } from '../../theme/theme';
import type { Board } from './board';
import BoardCells from './BoardCells';

export default memo(function BoardCanvas({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, setSize] = useState(0);

  const gesture = useMemo(() => {
    const fingers = ({ allTouches }: GestureTouchEvent) =>
      allTouches.map(({ x, y }) => ({ x: x / size, y: y / size }));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(event => board.press(fingers(event)))
      .onTouchesMove(event => board.slide(fingers(event)))
      .onFinalize(() => board.release());
  }, [board, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const side = Math.min(layout.width, layout.height);
    setSize(CAT_SIZE * pixelScale(side / CAT_SIZE));
  }

  return (
    <View style={styles.space} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('board.canvas')}
          style={{
            width: size,
            height: size,
            backgroundColor: colors.progressTrack,
          }}
        >
          {size > 0 && <BoardCells board={board} size={size} />}
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  space: {
    flex: 1,
    // A stroke that starts at the very edge is Android's back gesture.
    marginHorizontal: SPACE.l,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
