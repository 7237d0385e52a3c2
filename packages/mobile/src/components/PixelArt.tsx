// Draws a pixel image sharply, as one path for each colour.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pixelScale } from '../helpers/pixelScale';

interface Props {
  image: PixelImage;
  /** Points for each pixel, rounded down to whole device pixels. */
  scale: number;
  /** Shows only this many pixels from the left. */
  columns?: number;
}

export default memo(function PixelArt({
  image,
  scale,
  columns = image.width,
}: Props) {
  const size = pixelScale(scale);
  return (
    // Svg cuts a size given to it down to whole points, so a view holds the size.
    <View
      aria-hidden
      style={[
        styles.art,
        { width: columns * size, height: image.height * size },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columns} ${image.height}`}
      >
        {tracePaths(image).map(path => (
          <Path key={path.fill} {...path} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ art: { pointerEvents: 'none' } });
