import { CLEAR, type PixelImage } from '@pawchime/shared/pixels/image';
import { litCat, litFurniture } from '@pawchime/shared/room/scenery/lighting';
import fc from 'fast-check';
import { brightness, DAY, HOT, mean, NIGHT } from './support';

function swatch(...colors: number[]): PixelImage {
  return { width: colors.length, height: 1, pixels: Uint32Array.from(colors) };
}

it('returns the same object by day', () => {
  const image = swatch(0xf29b42ff);
  for (const ambience of [DAY, HOT]) {
    expect(litCat(image, ambience)).toBe(image);
    expect(litFurniture(image, ambience, true)).toBe(image);
  }
});

it('makes each night variant once and leaves the original alone', () => {
  const image = swatch(0xf29b42ff);
  const dark = litFurniture(image, NIGHT, false);
  expect(litFurniture(image, NIGHT, true)).not.toBe(dark);
  expect(litFurniture(image, { ...NIGHT }, false)).toBe(dark);
  expect(litCat(image, { ...NIGHT })).toBe(litCat(image, NIGHT));
  expect([...image.pixels]).toEqual([0xf29b42ff]);
});

it('keeps clear and translucent pixels so', () => {
  const image = swatch(CLEAR, 0x3a203838, 0xffffffff);
  for (const { pixels } of [
    litCat(image, NIGHT),
    litFurniture(image, NIGHT, false),
  ]) {
    expect([...pixels].map(color => color & 0xff)).toEqual([0, 0x38, 0xff]);
  }
});

it('keeps cats and lamplit furniture brighter than furniture in the dark', () => {
  const anyColor = fc
    .integer({ min: 0, max: 0xffffff })
    .map(rgb => rgb * 256 + 0xff)
    .filter(color => brightness(color) > 24);
  fc.assert(
    fc.property(anyColor, color => {
      const image = swatch(color);
      const dark = mean(litFurniture(image, NIGHT, false), brightness);
      expect(mean(litCat(image, NIGHT), brightness)).toBeGreaterThan(dark);
      expect(
        mean(litFurniture(image, NIGHT, true), brightness)
      ).toBeGreaterThan(dark);
    }),
    { seed: 5 }
  );
});
