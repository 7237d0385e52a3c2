// A round 44-point button, which can also float over a scene.

import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TOUCH_TARGET } from '../theme/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, disabled }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
