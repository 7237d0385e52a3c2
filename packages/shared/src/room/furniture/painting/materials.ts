// The four tones that each wood, cloth and metal is painted with.

import { PALETTE } from '../../../pixels/palette';

export type Material = readonly [
  edge: string,
  shade: string,
  base: string,
  light: string,
];

const { amber, cream, ink, leaf, rose, straw, teal, wood } = PALETTE;

export const WALNUT: Material = [wood[0], wood[1], wood[2], wood[3]];
export const OAK: Material = [wood[1], wood[2], wood[3], wood[4]];
export const PINE: Material = [wood[1], wood[3], wood[4], cream[2]];
export const BAMBOO: Material = [wood[1], wood[4], straw[4], straw[5]];
export const SISAL: Material = [wood[2], wood[4], cream[2], cream[3]];
export const LINEN: Material = [cream[0], cream[2], cream[3], cream[4]];
export const IVORY: Material = [wood[1], cream[1], cream[3], cream[4]];
export const CHINA: Material = [teal[0], ink[5], cream[4], cream[4]];
export const STEEL: Material = [ink[2], ink[4], ink[5], cream[4]];
export const IRON: Material = [ink[0], ink[1], ink[2], ink[3]];
export const INDIGO: Material = [teal[0], teal[1], teal[2], teal[3]];
export const MINT: Material = [teal[1], teal[2], teal[3], teal[4]];
export const CORAL: Material = [rose[0], rose[1], rose[2], rose[3]];
export const PINK: Material = [rose[1], rose[2], rose[3], rose[4]];
export const ORANGE: Material = [amber[0], amber[1], amber[2], amber[3]];
export const HONEY: Material = [amber[0], amber[2], amber[3], amber[4]];
export const GREEN: Material = [leaf[0], leaf[1], leaf[2], leaf[3]];
