// The four-colour ramps that scenery is built from.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../ambience';
import { glowing } from './tones';

const { amber, cream, ink, leaf, rose, teal, wood } = PALETTE;

export interface Material {
  edge: string;
  shade: string;
  base: string;
  light: string;
}

export function material(
  edge: string,
  shade: string,
  base: string,
  light: string
): Material {
  return { edge, shade, base, light };
}

export const PINE = material(wood[1], wood[2], wood[3], wood[4]);
export const WALNUT = material(wood[0], wood[1], wood[2], wood[3]);
export const IVORY = material(cream[0], cream[2], cream[3], cream[4]);
export const RED = material(rose[0], rose[1], rose[1], rose[2]);
export const PINK = material(rose[1], rose[2], rose[3], rose[4]);
export const BRASS = material(amber[0], amber[2], amber[3], amber[4]);
export const TEAL = material(teal[0], teal[1], teal[2], teal[3]);
export const MINT = material(teal[1], teal[2], teal[3], teal[4]);
export const GREEN = material(...leaf);
export const IRON = material(ink[0], ink[1], ink[2], ink[3]);
export const STEEL = material(ink[2], ink[3], ink[4], ink[5]);
export const SNOW = material('#8fa3c8', '#c2d2ea', '#e6eef9', '#ffffff');

/** Names a material's colours for a text grid: e, s, b and l. */
export function legendOf({ edge, shade, base, light }: Material) {
  return { e: edge, s: shade, b: base, l: light };
}

const MOONLIT_SNOW = material(
  glowing('#7488c0'),
  glowing('#96a8d8'),
  glowing('#b8c8ec'),
  glowing('#d6e0f8')
);

/** Snow stays pale at night, when everything around it dims. */
export function snowOf({ light }: Ambience): Material {
  return light === 'night' ? MOONLIT_SNOW : SNOW;
}

/** Whether built-in lanterns, bulbs and other people's windows are on. */
export function lightsAreOn({ light }: Ambience): boolean {
  return light === 'night' || light === 'dusk';
}

/** `off` by day, and a glowing `on` in the evening. */
export function lampColor(
  ambience: Ambience,
  off: string,
  on: string = amber[4]
): string {
  return lightsAreOn(ambience) ? glowing(on) : off;
}
