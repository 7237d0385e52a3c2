// The Pixel Board's sixteen colours, in two rows that scroll on a narrow phone.

import { BOARD_COLORS } from '@pawchime/shared/cats/drawing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ColorSwatch from '../../components/ColorSwatch';
import { useSignal } from '../../hooks/useStore';
import { TOUCH_TARGET } from '../../theme/theme';
import type { Board } from './board';

/** In the order of `BOARD_COLORS`. */
const NAMES = [
  'ink',
  'black',
  'slate',
  'grey',
  'white',
  'cream',
  'brown',
  'chocolate',
  'rust',
  'red',
  'ginger',
  'yellow',
  'pink',
  'coral',
  'green',
  'blue',
] as const;

export default memo(function BoardPalette({ board }: { board: Board }) {
  const { t } = useTranslation();
  const chosen = useSignal(board.color);
  return (
    <ScrollView
      horizontal
      style={styles.window}
      contentContainerStyle={styles.centered}
    >
      <View
        role="radiogroup"
        aria-label={t('board.colors')}
        style={styles.palette}
      >
        {NAMES.map((name, index) => (
          <ColorSwatch
            key={name}
            color={BOARD_COLORS[index] ?? null}
            label={t(`board.${name}`)}
            isChosen={index === chosen}
            onChoose={() => board.chooseColor(index)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  window: { flexGrow: 0, flexShrink: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The spare point keeps rounding to device pixels from wrapping a row early.
    width: (NAMES.length / 2) * TOUCH_TARGET + 1,
  },
});
