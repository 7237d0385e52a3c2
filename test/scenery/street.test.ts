import {
  CLEAR,
  createImage,
  getPixel,
  hexOf,
  stamp,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import type { Ambience } from '@pawchime/shared/room/ambience';
import { TILE } from '@pawchime/shared/street/geometry';
import {
  STREET_HEIGHT,
  streetGround,
  streetLayers,
  streetSky,
} from '@pawchime/shared/street/streetLayers';
import {
  AMBIENCES,
  brightness,
  DAY,
  isOpaque,
  mean,
  NIGHT,
  rectangleCount,
} from './support';

function flattened(ambience: Ambience): PixelImage {
  const scene = createImage(TILE.width, STREET_HEIGHT);
  for (const { image, top } of streetLayers(ambience)) {
    stamp(scene, image, 0, top);
  }
  return scene;
}

function colorsInRow({ pixels, width }: PixelImage, y: number): string[] {
  return [...new Set(pixels.subarray(y * width, (y + 1) * width))].map(hexOf);
}

/** In how many rows a column differs from the next one, going round. */
function changesAfter(image: PixelImage, x: number): number {
  return Array.from({ length: image.height }).filter(
    (_, y) =>
      getPixel(image, x, y) !== getPixel(image, (x + 1) % image.width, y)
  ).length;
}

describe.each(AMBIENCES)(
  'the street in $temperature $season $light',
  ambience => {
    it('has no gaps, and meets the colours above and below it', () => {
      const scene = flattened(ambience);
      expect(scene.pixels.every(isOpaque)).toBe(true);
      expect(colorsInRow(scene, 0)).toEqual([streetSky(ambience)]);
      expect(colorsInRow(scene, STREET_HEIGHT - 1)).toEqual([
        streetGround(ambience),
      ]);
    });

    it('has hard-edged layers within the rectangle budget', () => {
      for (const { image } of streetLayers(ambience)) {
        expect(
          image.pixels.every(color => color === CLEAR || isOpaque(color))
        ).toBe(true);
        expect(rectangleCount(image)).toBeLessThan(6200);
      }
    });
  }
);

it.each([DAY, NIGHT])(
  'tiles by $light with a seam that does not stand out',
  ambience => {
    for (const { image } of streetLayers(ambience)) {
      const inside = Array.from({ length: image.width - 1 }, (_, x) =>
        changesAfter(image, x)
      ).sort((a, b) => a - b);
      const ordinary = inside[Math.floor(inside.length * 0.95)] ?? 0;
      expect(changesAfter(image, image.width - 1)).toBeLessThanOrEqual(
        ordinary
      );
    }
  }
);

it('scrolls nearer layers faster, and the lane at walking pace', () => {
  const speeds = streetLayers(DAY).map(layer => layer.speed);
  expect(speeds).toEqual([...new Set(speeds)].sort((a, b) => a - b));
  expect(speeds.at(-1)).toBe(1);
});

it('is darker at night', () => {
  expect(mean(flattened(NIGHT), brightness)).toBeLessThan(
    mean(flattened(DAY), brightness) * 0.7
  );
});

it('is not drawn again when only the sun has moved', () => {
  expect(streetLayers({ ...DAY, sunStep: 5 })).toBe(streetLayers(DAY));
});
