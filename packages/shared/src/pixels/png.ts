// PNG files for the places that cannot draw paths, enlarged with hard edges.

import UPNG from '@pdf-lib/upng';
import { getPixel, type PixelImage } from './image';

export function encodePng(image: PixelImage, scale = 1): Uint8Array {
  const width = image.width * scale;
  const height = image.height * scale;
  const rgba = new DataView(new ArrayBuffer(width * height * 4));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = getPixel(
        image,
        Math.floor(x / scale),
        Math.floor(y / scale)
      );
      rgba.setUint32((y * width + x) * 4, color);
    }
  }
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0));
}
