// A pixel image as one path for each colour. It fills its parent, since Svg cuts
// a size given to it down to whole points.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

interface Props {
  image: PixelImage;
  columns?: number;
}

export default memo(function PixelPaths({
  image,
  columns = image.width,
}: Props) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${columns} ${image.height}`}>
      {tracePaths(image).map(path => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
});
