// The widget's picture, as a home screen would show it.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import { widgetPicture } from '@pawchime/shared/widget/picture';
import { USUAL_SIZE } from '@pawchime/shared/widget/windowSeat';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/theme';

interface Props {
  cat: CatAppearance | null;
}

export default memo(function WidgetPreview({ cat }: Props) {
  const { isDark } = useTheme();
  const setting = { ...USUAL_SIZE, isNight: isDark };
  return (
    <View style={styles.widget}>
      <PixelArt image={widgetPicture(cat, 'sitting', setting)} scale={3} />
    </View>
  );
});

const styles = StyleSheet.create({
  widget: { alignSelf: 'center', borderRadius: RADIUS.xl, overflow: 'hidden' },
});
