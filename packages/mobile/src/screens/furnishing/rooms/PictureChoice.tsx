// One of several choices, shown as a picture above its name.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACE } from '../../../theme/theme';
import Tick from './Tick';

const BORDER = 2;
/** How much narrower than the choice its picture is. */
export const CHOICE_FRAME = 4 * BORDER;

interface Props {
  title: string;
  subtitle?: string;
  width: number;
  isChosen: boolean;
  onPress(): void;
  children: ReactNode;
}

export default function PictureChoice({
  title,
  subtitle,
  width,
  isChosen,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={[
        styles.choice,
        {
          width,
          backgroundColor: colors.card,
          borderColor: isChosen ? colors.progress : colors.inset,
        },
      ]}
    >
      {children}
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isChosen && (
        <View style={styles.corner}>
          <Tick isOn />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { padding: BORDER, borderWidth: BORDER, borderRadius: RADIUS.l },
  words: { padding: SPACE.s },
  corner: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});
