// A strip of wall and floor across the screen, for cats to pose on.

import { drawStudioBackdrop } from '@pawchime/shared/cats/studioBackdrop';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import { useTheme } from '../../context/ThemeContext';
import { pixelScale } from '../../helpers/pixelScale';

const ROWS_BELOW_PAWS = 3;

interface Props {
  scale: number;
  children: ReactNode;
}

export default function CatStage({ scale, children }: Props) {
  const { isDark } = useTheme();
  const size = pixelScale(scale);
  const width = Math.ceil(useWindowDimensions().width / size);
  const backdrop = useMemo(
    () => drawStudioBackdrop(width, isDark),
    [width, isDark]
  );
  return (
    <View style={styles.stage}>
      <PixelArt image={backdrop} scale={scale} />
      <View style={[styles.cats, { bottom: ROWS_BELOW_PAWS * size }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  cats: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
