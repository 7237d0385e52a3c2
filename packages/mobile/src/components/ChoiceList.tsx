// A few choices side by side, of which one is selected. They wrap when long.

import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/theme';
import Chip from './Chip';

interface Props<Value> {
  label: string;
  choices: readonly Value[];
  nameOf(choice: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
  /** The most choices in a line; by default as many as fit. */
  columns?: number;
}

export default function ChoiceList<Value extends string | number>({
  label,
  choices,
  nameOf,
  value,
  onChange,
  columns,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {choices.map(choice => (
        <Chip
          key={choice}
          label={nameOf(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
          style={[
            styles.choice,
            columns !== undefined && { minWidth: `${92 / columns}%` },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  choice: { flexGrow: 1 },
});
