// A line of choices that scrolls sideways, to stay above a long list.

import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { SPACE } from '../../theme/theme';

interface Props<Value> {
  label: string;
  choices: readonly Value[];
  nameOf(choice: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export default function ChoiceStrip<Value extends string>({
  label,
  choices,
  nameOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {choices.map(choice => (
          <Chip
            key={choice}
            label={nameOf(choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
            style={styles.choice}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  choice: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
