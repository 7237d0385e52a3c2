// The shape of something that has not been found yet.

import {
  colorOf,
  recolored,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { useMemo } from 'react';
import PixelArt from '../../components/PixelArt';
import { useTheme } from '../../context/ThemeContext';

interface Props {
  image: PixelImage;
  scale: number;
}

export default function Silhouette({ image, scale }: Props) {
  const shade = colorOf(useTheme().colors.border);
  const shape = useMemo(() => recolored(image, () => shade), [image, shade]);
  return <PixelArt image={shape} scale={scale} />;
}
