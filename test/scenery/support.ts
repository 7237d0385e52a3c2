// The ambiences and picture measures that the scenery tests share.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import { LIGHTS, SEASONS, type Ambience } from '@pawchime/shared/room/ambience';

export const DAY: Ambience = {
  season: 'spring',
  light: 'day',
  sunStep: 3,
  temperature: 'mild',
};
export const NIGHT: Ambience = { ...DAY, light: 'night', sunStep: null };
export const COLD: Ambience = {
  ...NIGHT,
  season: 'winter',
  temperature: 'cold',
};
export const HOT: Ambience = { ...DAY, season: 'summer', temperature: 'hot' };

const SUN_STEP = { dawn: 0, day: 3, dusk: 7, night: null };

export const AMBIENCES: Ambience[] = [
  COLD,
  HOT,
  ...SEASONS.flatMap(season =>
    LIGHTS.map(light => ({ ...DAY, season, light, sunStep: SUN_STEP[light] }))
  ),
];

export const red = (color: number) => color >>> 24;
export const blue = (color: number) => (color >>> 8) & 0xff;
export const isOpaque = (color: number) => (color & 0xff) === 0xff;
export const brightness = (color: number) =>
  0.3 * red(color) + 0.59 * ((color >>> 16) & 0xff) + 0.11 * blue(color);

export function mean(
  { pixels }: PixelImage,
  measure: (color: number) => number
) {
  return pixels.reduce((sum, color) => sum + measure(color), 0) / pixels.length;
}

export function rectangleCount(image: PixelImage): number {
  return tracePaths(image).flatMap(path => path.d.match(/M/g)).length;
}
