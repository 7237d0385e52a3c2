// The widget's picture, for any cat at any size.

import { drawingFromLook } from '@pawchime/shared/cats/drawing';
import {
  PET_POSES,
  widgetFigure,
  widgetPicture,
} from '@pawchime/shared/widget/picture';
import { MIKAN } from './support';

test.each([
  ['made', MIKAN],
  ['drawn', { ...MIKAN, drawing: drawingFromLook(MIKAN) }],
])('every pose of a %s cat differs, with and without a halo', (_, cat) => {
  const figures = [false, true].flatMap(isAngel =>
    ['sitting', ...PET_POSES].map(pose =>
      widgetFigure({ ...cat, isAngel }, pose).pixels.join()
    )
  );
  expect(new Set(figures).size).toBe(figures.length);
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
