// Something the user should know, with the one button that deals with it.

import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/theme';
import AppText from './AppText';
import Card from './Card';
import Chip from './Chip';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: string;
  isProblem?: boolean;
  action?: { label: string; onPress(): void };
}

export default function Callout({ icon, text, isProblem, action }: Props) {
  return (
    <Card
      fill={isProblem ? 'dangerSurface' : 'noticeSurface'}
      style={styles.callout}
    >
      <Icon name={icon} color={isProblem ? 'danger' : 'link'} />
      <View style={styles.body}>
        <AppText>{text}</AppText>
        {action && <Chip {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', paddingVertical: SPACE.m },
  body: { flex: 1, gap: SPACE.s },
  action: { alignSelf: 'flex-start' },
});
