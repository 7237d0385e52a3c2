// Light as a palette swap. A tone maps brightness onto its own ramp and keeps
// part of the hue, so night turns indigo where multiplying would give mud.

import { colorOf, type Color, type PixelImage } from '../../pixels/image';

export type Tone = (color: Color) => Color;

/** Alpha values that tag pixels while a scene is painted. No tone dims them. */
export const GLOWING = 0xfe;
export const OUTDOORS = 0xfd;

export const alphaOf = (color: Color) => color & 0xff;
export const withAlpha = (color: Color, alpha: number): Color =>
  ((color & ~0xff) | alpha) >>> 0;

/** Tags a colour as a light source, such as a bulb or the sky. */
export const glowing = (hex: string) => `${hex}${GLOWING.toString(16)}`;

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
  dawn: rampTone('#14102a #423c5a #7a7090 #b8a8be #f2e0ec', 0.8),
  dusk: rampTone('#1c1028 #46304e #7a5a74 #b48e9c #ecc6c0', 0.66),
  night: rampTone('#100d20 #201d3c #33305e #484888 #6e6eae', 0.28),
  shadow: filterTone(0.87, 0.82, 0.85),
  cold: filterTone(0.88, 1.04, 1.1),
  hot: filterTone(1.06, 1, 0.88),
  sunlight: rampTone('#402820 #94684a #dcb078 #fbe8b4 #fffbe6', 0.4),
  lowSunlight: rampTone('#402020 #94583e #dc9660 #ffcb8c #ffe8b8', 0.4),
  sunFringe: rampTone('#301810 #80502e #c88c54 #f6c67e #ffeab8', 0.5),
  moonlight: rampTone('#1c1c38 #32355c #4b5388 #6672b2 #94a2d8', 0.28),
  nightGlow: rampTone('#120e24 #252042 #3c3668 #544f90 #7c76b4', 0.32),
  lampFar: rampTone('#181228 #2e2344 #503c64 #76587e #9e84a4', 0.38),
  lampNear: rampTone('#20142a #422a40 #724e5c #a67c7a #d2aa9c', 0.46),
  lampCore: rampTone('#261626 #50303a #8c5e52 #cea07c #fcdcaa', 0.56),
  furnitureDark: rampTone('#120f26 #2a2648 #494472 #6a669c #9894c2', 0.5),
  furnitureLit: rampTone('#1e1224 #46303e #7e6260 #c4a184 #fff2c4', 0.82),
  catTwilight: filterTone(1, 0.96, 0.93),
  catNight: rampTone('#100c20 #433e54 #787288 #b2abbc #ebe4ee', 0.9),
  lanternLit: rampTone('#161028 #342a4a #5e5074 #8e7a9c #c4b0c4', 0.62),
} satisfies Record<string, Tone>;

/** Works each colour out once, as a picture has few colours and many pixels. */
export function remembered(tone: Tone): Tone {
  const known = new Map<Color, Color>();
  return color => {
    const swapped = known.get(color) ?? tone(color);
    known.set(color, swapped);
    return swapped;
  };
}

/** Tagged pixels keep their colour and lose their tag. */
export function sparingLights(tone: Tone): Tone {
  return color => {
    const alpha = alphaOf(color);
    if (alpha === 0) return color;
    return alpha === GLOWING || alpha === OUTDOORS
      ? withAlpha(color, 0xff)
      : tone(color);
  };
}

/** Gives each pixel, in place, the tone that its entry in `zones` indexes. */
export function applyTones(
  { pixels }: PixelImage,
  tones: readonly Tone[],
  zones?: Uint8Array
): void {
  const swaps = tones.map(tone => remembered(sparingLights(tone)));
  for (let start = 0, end = 0; start < pixels.length; start = end) {
    const color = pixels[start] ?? 0;
    const zone = zones?.[start];
    while (pixels[end] === color && zones?.[end] === zone) end++;
    pixels.fill(swaps[zone ?? 0]?.(color) ?? color, start, end);
  }
}
