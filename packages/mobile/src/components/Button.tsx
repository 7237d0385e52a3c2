// A full-width button. Each screen has one `primary`, for its main action.

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', edge: 'accentEdge', ink: 'onAccent' },
  secondary: { fill: 'card', edge: 'border', ink: 'text' },
  danger: { fill: 'dangerSurface', edge: 'danger', ink: 'danger' },
  quiet: { fill: null, edge: null, ink: 'link' },
} as const;

interface Props {
  label: string;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: Props) {
  const { colors } = useTheme();
  const { fill, edge, ink } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        fill && [
          styles.raised,
          { backgroundColor: colors[fill], borderColor: colors[edge] },
        ],
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <AppText variant="strong" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  raised: {
    minHeight: 52,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderBottomWidth: 4,
  },
  label: { flexShrink: 1 },
});
