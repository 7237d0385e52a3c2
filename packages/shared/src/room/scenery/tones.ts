// Light as a palette swap. A tone maps brightness onto its own ramp and keeps
// part of the hue, so night turns indigo where multiplying would give mud.

import { remembered } from '../../cache/remembered';
import {
  CLEAR,
  colorOf,
  type Color,
  type PixelImage,
} from '../../pixels/image';

export type Tone = (color: Color) => Color;

// While a scene is painted, a pixel's alpha is a tag for how to light it.
/** A light source, which no tone dims. */
const GLOWING = 0xfe;
/** The view through the glass, which is lit already. */
export const OUTDOORS = 0xfd;
/** Bare wall or floor, which night dims more than the fittings. */
export const SHELL = 0xfc;

export const alphaOf = (color: Color) => color & 0xff;
export const hasOwnLight = (color: Color) =>
  alphaOf(color) === GLOWING || alphaOf(color) === OUTDOORS;
export const withAlpha = (color: Color, alpha: number): Color =>
  ((color & ~0xff) | alpha) >>> 0;

/** Tags a colour as a light source, such as a bulb or the sky. */
export const glowing = (hex: string) => `${hex}${GLOWING.toString(16)}`;

export function tagAll({ pixels }: PixelImage, tag: number): void {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = ((pixels[index] ?? CLEAR) & ~0xff) | tag;
  }
}

function channelsOf(color: Color): [red: number, green: number, blue: number] {
  return [color >>> 24, (color >>> 16) & 0xff, (color >>> 8) & 0xff];
}

function mapChannels(
  color: Color,
  change: (value: number, channel: number) => number
): Color {
  const [red = 0, green = 0, blue = 0] = channelsOf(color).map(
    (value, channel) =>
      Math.max(0, Math.min(255, Math.round(change(value, channel))))
  );
  return ((red << 24) | (green << 16) | (blue << 8) | alphaOf(color)) >>> 0;
}

/** `ramp` is what black through white become; `hueKept` runs from 0 to 1. */
function rampTone(ramp: string, hueKept: number): Tone {
  const stops = ramp.split(' ').map(hex => channelsOf(colorOf(hex)));
  return color => {
    const [red, green, blue] = channelsOf(color);
    const brightness = 0.3 * red + 0.59 * green + 0.11 * blue;
    const position = (brightness / 255) * (stops.length - 1);
    const below = Math.min(Math.floor(position), stops.length - 2);
    return mapChannels(color, (value, channel) => {
      const from = stops[below]?.[channel] ?? 0;
      const to = stops[below + 1]?.[channel] ?? 0;
      const base = from + (to - from) * (position - below);
      return base + (value - brightness) * hueKept;
    });
  };
}

function filterTone(...gains: [number, number, number]): Tone {
  return color =>
    mapChannels(color, (value, channel) => value * (gains[channel] ?? 1));
}

export const TONES = {
  day: (color: Color) => color,
  dawn: rampTone('#100e24 #423e58 #7a768e #b6b0c0 #f2e8ee', 0.86),
  dusk: rampTone('#160e22 #403048 #725c6c #ae9094 #e8c8b8', 0.76),
  night: rampTone('#100d20 #201d3c #2e2b58 #484888 #6c6cac', 0.28),
  shadow: filterTone(0.87, 0.82, 0.85),
  cold: filterTone(0.88, 1.04, 1.1),
  hot: filterTone(1.05, 1, 0.9),
  sunlight: rampTone('#402820 #94684a #dcb078 #fbe8b4 #fffbe6', 0.4),
  lowSunlight: rampTone('#301820 #784a3c #c08862 #f4c490 #ffecc4', 0.34),
  sunOnCloth: rampTone('#30302c #7c7a6c #c4bca0 #f8ecc4 #fffbe6', 0.9),
  sunFringe: rampTone('#301810 #80502e #c88c54 #f6c67e #ffeab8', 0.5),
  moonlight: rampTone('#1c1c38 #30345e #484e88 #6670b0 #949ed4', 0.2),
  nightGlow: rampTone('#120e24 #252042 #363162 #544f90 #7c76b4', 0.32),
  lampFar: rampTone('#181228 #2e2344 #503c64 #76587e #9e84a4', 0.38),
  lampNear: rampTone('#20142a #422a40 #724e5c #a67c7a #d2aa9c', 0.46),
  lampCore: rampTone('#261626 #50303a #8c5e54 #cc9e7e #eec89c', 0.52),
  furnitureDark: rampTone('#08061c #2c284e #544e82 #8078b0 #b0aada', 0.58),
  furnitureLit: rampTone('#160e22 #40324a #746470 #b8a090 #fff0c8', 0.9),
  catTwilight: filterTone(1, 0.96, 0.95),
  catNight: rampTone('#0a0814 #383446 #7c7888 #bebac6 #f4eef4', 0.92),
  lanternLit: rampTone('#161028 #362a4c #64547a #9c84a4 #dcc8d8', 0.66),
  starlit: rampTone('#120f26 #28244a #443e76 #5e589c #8480c4', 0.4),
} satisfies Record<string, Tone>;

/** Applies the tone to all but the lights, and removes the tags. */
function finishing(tone: Tone): Tone {
  return color => {
    if (color === CLEAR) return CLEAR;
    return withAlpha(hasOwnLight(color) ? color : tone(color), 0xff);
  };
}

/** Gives each pixel, in place, the tone that its entry in `zones` indexes. */
export function applyTones(
  { pixels }: PixelImage,
  tones: readonly Tone[],
  zones?: Uint8Array
): void {
  const swaps = tones.map(tone => remembered(finishing(tone)));
  for (let start = 0, end = 0; start < pixels.length; start = end) {
    const color = pixels[start] ?? 0;
    const zone = zones?.[start];
    while (pixels[end] === color && zones?.[end] === zone) end++;
    const toned = swaps[zone ?? 0]?.(color) ?? color;
    if (toned !== color) pixels.fill(toned, start, end);
  }
}
