// A list row: picture, title over subtitle, and a trailing value or control.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** In place of the chevron. A row that has a control here takes no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export default function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
}: RowProps) {
  const content = (
    <>
      {icon ? (
        <Icon name={icon} color={isDestructive ? 'danger' : 'link'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ??
        (onPress && !isDestructive && (
          <Icon name="chevron-right" color="muted" />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 54,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
