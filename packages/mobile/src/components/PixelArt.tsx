// Draws a pixel image sharply.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pixelScale } from '../helpers/pixelScale';
import PixelPaths from './PixelPaths';

interface Props {
  image: PixelImage;
  /** Points for each pixel, rounded down to whole device pixels. */
  scale: number;
  /** Shows only this many pixels from the left. */
  columns?: number;
  style?: StyleProp<ViewStyle>;
}

export default memo(function PixelArt({
  image,
  scale,
  columns = image.width,
  style,
}: Props) {
  const size = pixelScale(scale);
  return (
    <View
      aria-hidden
      style={[
        styles.art,
        { width: columns * size, height: image.height * size },
        style,
      ]}
    >
      <PixelPaths image={image} columns={columns} />
    </View>
  );
});

const styles = StyleSheet.create({ art: { pointerEvents: 'none' } });
