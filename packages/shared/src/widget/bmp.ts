// BMP files, enlarged with hard edges. With no compression or checksum, the
// work grows with the art's pixels and not the file's, which suits Hermes.

import { getPixel, type PixelImage } from '../pixels/image';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PALETTE_START = FILE_HEADER_BYTES + INFO_HEADER_BYTES;

/** For an opaque image of at most 256 colours. */
export function encodeBmp(image: PixelImage, scale: number): Uint8Array {
  const palette = [...new Set(image.pixels)];
  const width = image.width * scale;
  const height = image.height * scale;
  const rowBytes = Math.ceil(width / 4) * 4;
  const pixelsStart = PALETTE_START + palette.length * 4;
  const bytes = new Uint8Array(pixelsStart + rowBytes * height);

  const fields = new DataView(bytes.buffer);
  fields.setUint16(0, 0x424d); // "BM"
  fields.setUint32(2, bytes.length, true);
  fields.setUint32(10, pixelsStart, true);
  fields.setUint32(14, INFO_HEADER_BYTES, true);
  fields.setUint32(18, width, true);
  fields.setUint32(22, height, true);
  fields.setUint16(26, 1, true); // Planes
  fields.setUint16(28, 8, true); // Bits per pixel
  fields.setUint32(34, rowBytes * height, true);
  fields.setUint32(46, palette.length, true);
  palette.forEach((color, index) =>
    fields.setUint32(PALETTE_START + index * 4, color >>> 8, true)
  );

  for (let y = 0; y < image.height; y++) {
    // The bottom row comes first.
    const row = bytes.length - (y + 1) * scale * rowBytes;
    for (let x = 0; x < image.width; x++) {
      const start = row + x * scale;
      bytes.fill(palette.indexOf(getPixel(image, x, y)), start, start + scale);
    }
    const firstCopy = bytes.slice(row, row + rowBytes);
    for (let copy = 1; copy < scale; copy++)
      bytes.set(firstCopy, row + copy * rowBytes);
  }
  return bytes;
}
