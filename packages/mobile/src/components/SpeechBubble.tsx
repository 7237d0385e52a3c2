// A cat's words in a paper bubble.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';

const LINE = 2;
const TAIL_WIDTHS = [12, 8, 4];

interface Props {
  text: string;
  /** Points from the bubble's middle to its tail, for a speaker near an edge. */
  tailOffset?: number;
}

export default function SpeechBubble({ text, tailOffset = 0 }: Props) {
  const { colors } = useTheme();
  const paper = { backgroundColor: colors.paper, borderColor: colors.onPaper };
  return (
    <View style={styles.frame}>
      <View style={[styles.bubble, paper]}>
        <AppText variant="speech" color="onPaper" centered>
          {text}
        </AppText>
      </View>
      {TAIL_WIDTHS.map(width => (
        <View
          key={width}
          style={[styles.tail, paper, { width, left: tailOffset }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', maxWidth: '100%', pointerEvents: 'none' },
  bubble: {
    maxWidth: '100%',
    borderWidth: LINE,
    borderRadius: RADIUS.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    marginBottom: -LINE,
  },
  tail: { height: LINE + 1, borderLeftWidth: LINE, borderRightWidth: LINE },
});
