// A card of rows with hairlines between them.

import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Card from './Card';

export default function RowList({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            style={
              index > 0 && [styles.divided, { borderColor: colors.border }]
            }
          >
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
