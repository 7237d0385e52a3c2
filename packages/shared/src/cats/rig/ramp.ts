// Turns any colour into the tones that fur of that colour is drawn with.

import { colorOf, hexOf, type Color } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { FUR, FUR_TONES } from '../art/furColors';
import { clamp } from './grid';

export interface Ramp {
  outline: Color;
  shade: Color;
  base: Color;
  light: Color;
  /** Dark fur takes rim light, bright irises and pale lids. */
  isDark: boolean;
}

export const INK = colorOf(PALETTE.ink[0]);
export const WHITE = colorOf(FUR.white);
const PLUM = colorOf(FUR.black);
const WARM_SHADOW = colorOf('#e8c8b8');
const COOL_SHADOW = colorOf('#c4bcd4');
const DARK_BELOW = 0.4;

export function channelsOf(color: Color): [number, number, number] {
  return [color >>> 24, (color >>> 16) & 255, (color >>> 8) & 255];
}

function combine(
  a: Color,
  b: Color,
  blend: (a: number, b: number) => number
): Color {
  const channel = (shift: number) =>
    Math.round(blend((a >>> shift) & 255, (b >>> shift) & 255)) << shift;
  return (channel(24) | channel(16) | channel(8) | 255) >>> 0;
}

export function mix(from: Color, to: Color, share: number): Color {
  return combine(from, to, (a, b) => a + (b - a) * share);
}

export function multiply(color: Color, tint: Color): Color {
  return combine(color, tint, (a, b) => (a * b) / 255);
}

/** From 0 for black to 1 for white. */
export function lightness(color: Color): number {
  const [red, green, blue] = channelsOf(color);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

export function isWarm(color: Color): boolean {
  const [red, , blue] = channelsOf(color);
  return red > blue + 8;
}

/** Pure black would swallow its outline, and pure white looks cold. */
function softened(color: Color): Color {
  const level = lightness(color);
  return level < 0.5
    ? mix(color, PLUM, clamp((0.23 - level) * 9, 0, 1))
    : mix(color, WHITE, clamp((level - 0.92) * 25, 0, 1));
}

function paletteRamp(base: Color): Ramp | undefined {
  const tones = FUR_TONES[hexOf(base)];
  if (!tones) return undefined;
  return {
    outline: colorOf(tones[0]),
    shade: colorOf(tones[1]),
    base,
    light: colorOf(tones[2]),
    isDark: lightness(base) < DARK_BELOW,
  };
}

function derivedRamp(base: Color): Ramp {
  const isDark = lightness(base) < DARK_BELOW;
  const shadow = isWarm(base) ? WARM_SHADOW : COOL_SHADOW;
  const shade = multiply(base, shadow);
  return {
    outline: mix(multiply(shade, shadow), INK, isDark ? 0.75 : 0.4),
    shade: isDark ? mix(base, shade, 0.5) : shade,
    base,
    light: mix(base, WHITE, isDark ? 0.15 : 0.4),
    isDark,
  };
}

export function rampOf(color: Color): Ramp {
  const base = softened(color);
  return paletteRamp(color) ?? paletteRamp(base) ?? derivedRamp(base);
}
