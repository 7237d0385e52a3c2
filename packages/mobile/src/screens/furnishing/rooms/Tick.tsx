// The round mark of something that is chosen, or could be.

import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';

const SIZE = 30;

export default function Tick({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.ring,
        isOn
          ? { backgroundColor: colors.progress, borderColor: colors.progress }
          : { borderColor: colors.muted },
      ]}
    >
      {isOn && <Icon name="check" color="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SIZE / 2,
  },
});
