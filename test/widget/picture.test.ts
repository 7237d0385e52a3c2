// The widget's picture, for any cat at any size.

import { drawingFromLook } from '@pawchime/shared/cats/drawing';
import { PET_POSES, widgetPicture } from '@pawchime/shared/widget/picture';
import { fromGrid } from '@pawchime/shared/pixels/image';
import { encodeBmp } from '@pawchime/shared/widget/bmp';
import { MIKAN } from './support';

test.each([
  ['made', MIKAN],
  ['drawn', { ...MIKAN, drawing: drawingFromLook(MIKAN) }],
])('every pose of a %s cat differs, with and without a halo', (_, cat) => {
  const pictures = [false, true].flatMap(isAngel =>
    ['sitting', ...PET_POSES].map(pose =>
      widgetPicture({ ...cat, isAngel }, pose, {
        width: 47,
        height: 47,
      }).pixels.join()
    )
  );
  expect(new Set(pictures).size).toBe(pictures.length);
});

test.each([
  [47, 47],
  [48, 131],
  [190, 47],
])('no wallpaper shows through at %i by %i', (width, height) => {
  for (const isNight of [false, true]) {
    const { pixels } = widgetPicture(null, 'sitting', {
      width,
      height,
      isNight,
    });
    expect(pixels.filter(color => (color & 0xff) === 0xff)).toHaveLength(
      width * height
    );
  }
});

test('a BMP file has a blue-first palette, and padded rows from the bottom up', () => {
  const image = fromGrid('aab\nbaa', { a: '#112233', b: '#aabbcc' });
  const file = Buffer.from(encodeBmp(image, 2));
  const [size, pixelsStart, width, height] = [2, 10, 18, 22].map(at =>
    file.readUInt32LE(at)
  );
  expect([size, width, height]).toEqual([file.length, 6, 4]);
  expect(file.toString('hex', 54, pixelsStart)).toBe('33221100ccbbaa00');
  expect(file.subarray(pixelsStart).join('').match(/.{8}/g)).toEqual([
    '11000000',
    '11000000',
    '00001100',
    '00001100',
  ]);
});
