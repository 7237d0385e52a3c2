// A pixel icon. It is decoration: whatever holds it carries the label.

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import ICONS from '../assets/icons.json';
import { useTheme } from '../context/ThemeContext';
import type { ThemeColor } from '../theme/theme';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ThemeColor;
  size?: 12 | 24 | 48;
}

export default memo(function Icon({ name, color = 'text', size = 24 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICONS[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
});
