// What a screen shows when it has nothing yet, and what to do next.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/theme';
import AppText from './AppText';

interface Props {
  picture: ReactNode;
  title: string;
  body: string;
}

export default function EmptyState({ picture, title, body }: Props) {
  return (
    <View style={styles.state}>
      {picture}
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="muted" centered>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.l,
    paddingHorizontal: SPACE.s,
  },
});
