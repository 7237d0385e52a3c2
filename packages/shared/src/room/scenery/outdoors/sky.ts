// The sky of each hour, for the window and the street: bands, sun, moon,
// stars and clouds. It is painted in its final colours, tagged as glowing.

import { PALETTE } from '../../../pixels/palette';
import { SUN_STEPS, type Ambience, type Light } from '../../ambience';
import { Painter, scatter } from '../painter';
import { glowing } from '../tones';

const { amber, cream, night, rose, sky, straw } = PALETTE;

interface Sky {
  /** From overhead down to the horizon. */
  bands: readonly [string, string, string, string];
  cloud: string;
  cloudShade: string;
}

const SKIES: Record<Light | 'winterDay' | 'summerDay', Sky> = {
  dawn: {
    bands: ['#6a70ae', '#b4a4d0', rose[4], straw[5]],
    cloud: '#fff0e6',
    cloudShade: rose[3],
  },
  day: {
    bands: [sky[0], '#a8daee', sky[1], '#eaf2e4'],
    cloud: cream[4],
    cloudShade: '#dfe2f0',
  },
  summerDay: {
    bands: ['#74bfec', '#92d0f0', '#b4e2f4', '#dcf3f2'],
    cloud: cream[4],
    cloudShade: '#d3e4f4',
  },
  winterDay: {
    bands: ['#a6c6e4', '#bcd5ea', '#d3e2ee', '#eeeaea'],
    cloud: '#fbfbff',
    cloudShade: '#d8dcee',
  },
  dusk: {
    bands: ['#7c6aa6', '#c07f9c', '#f09a80', amber[3]],
    cloud: '#fbc0a4',
    cloudShade: '#dd8a8c',
  },
  night: {
    bands: [night[0], '#2d2e5a', night[1], night[2]],
    cloud: '#45457a',
    cloudShade: '#3a3b6c',
  },
};

const MOON = `
  ...mmm....
  .mmmm.....
  .mmm......
  mmmm......
  mmmm......
  mmmmm.....
  mmmmmm...m
  .smmmmmmm.
  .ssmmmmms.
  ...ssss...`;

export function skyOf({ light, season }: Ambience): Sky {
  if (light === 'day' && season === 'winter') return SKIES.winterDay;
  if (light === 'day' && season === 'summer') return SKIES.summerDay;
  return SKIES[light];
}

/** Each band starts `spacing` lower, with a thin line to ease the step. */
export function paintSkyBands(
  paint: Painter,
  ambience: Ambience,
  spacing: number
): void {
  skyOf(ambience).bands.forEach((hex, index) => {
    const top = index === 0 ? paint.top : index * spacing;
    paint.band(top, paint.bottom - top, glowing(hex));
    paint.band(top - 2, 1, glowing(hex));
  });
}

export function paintStar(paint: Painter, x: number, y: number, hex: string) {
  paint.rect(x - 1, y, 3, 1, hex);
  paint.rect(x, y - 1, 1, 3, hex);
}

export function paintStars(paint: Painter, count: number, bottom: number) {
  for (let star = 0; star < count; star++) {
    const x = 2 + scatter(star, 1, paint.right - 4);
    const y = paint.top + 2 + scatter(star, 2, bottom - paint.top);
    if (star % 9 === 4) paintStar(paint, x, y, glowing(straw[5]));
    else paint.dot(x, y, glowing(star % 2 ? straw[5] : '#9c9ad0'));
  }
}

export function paintMoon(paint: Painter, x: number, y: number): void {
  paint.grid(x - 5, y - 5, MOON, {
    m: glowing(straw[5]),
    s: glowing(amber[4]),
  });
}

export function paintSun(
  paint: Painter,
  x: number,
  y: number,
  { light, temperature }: Ambience
): void {
  const disc = (radius: number, hex: string) =>
    paint.ellipse(x - radius, y - radius, radius * 2 + 1, radius * 2 + 1, hex);
  const isBlazing = temperature === 'hot';
  if (isBlazing) {
    for (let ray = 0; ray < 8; ray++) {
      const angle = (ray * Math.PI) / 4;
      const at = (reach: number): [number, number] => [
        x + Math.round(Math.cos(angle) * reach),
        y + Math.round(Math.sin(angle) * reach),
      ];
      paint.line(...at(8), ...at(11), glowing(straw[5]));
    }
  }
  const radius = isBlazing || light !== 'day' ? 6 : 4;
  disc(radius, glowing(amber[4]));
  disc(radius - 1, glowing(light === 'day' ? cream[4] : straw[5]));
}

/** A flat-bottomed heap whose bottom left corner is at the point. */
export function paintCloud(
  paint: Painter,
  x: number,
  y: number,
  width: number,
  ambience: Ambience
): void {
  const { cloud, cloudShade } = skyOf(ambience);
  const heap = new Painter({ x: 0, y: -width, width, height: width });
  const puffs = [
    { left: 0, size: 0.28, rise: 0.17 },
    { left: 0.17, size: 0.42, rise: 0.4 },
    { left: 0.48, size: 0.34, rise: 0.28 },
    { left: 0.72, size: 0.28, rise: 0.15 },
  ].map(({ left, size, rise }) => ({
    left: Math.round(left * width),
    size: Math.round(size * width),
    top: -Math.round(rise * width),
  }));
  for (const { left, top, size } of puffs) {
    heap.ellipse(left, top, size, size + 2, glowing(cloudShade));
  }
  heap.rect(2, -2, width - 4, 2, glowing(cloudShade));
  for (const { left, top, size } of puffs) {
    heap.ellipse(left, top, size - 1, -top - 1, glowing(cloud));
  }
  paint.stamp(heap.image, x, y - width);
}

/** The sun crosses from left to right, opposite to its beam on the floor. */
export function paintWindowSky(paint: Painter, ambience: Ambience): void {
  const { light, sunStep, temperature } = ambience;
  paintSkyBands(paint, ambience, 9);
  if (light === 'night') {
    if (ambience.season !== 'winter') paintStars(paint, 13, 22);
    paintMoon(paint, 14, 13);
    return;
  }
  if (sunStep !== null) {
    const fromNoon = (2 * sunStep) / (SUN_STEPS - 1) - 1;
    const x = Math.round(31 + fromNoon * 19);
    paintSun(paint, x, Math.round(10 + fromNoon ** 4 * 13), ambience);
  }
  if (temperature === 'hot') return;
  paintCloud(paint, 3, 20, 18, ambience);
  paintCloud(paint, 34, 9, 14, ambience);
}
