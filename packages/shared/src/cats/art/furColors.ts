// The named fur colours, and the palette ramp that shades each of them.

import { PALETTE } from '../../pixels/palette';

const { amber, cream, ink, straw, wood } = PALETTE;

export const FUR = {
  white: cream[4],
  ivory: cream[3],
  cream: cream[2],
  fawn: cream[1],
  apricot: amber[3],
  ginger: amber[2],
  red: amber[1],
  golden: wood[4],
  sand: straw[1],
  brown: wood[3],
  cinnamon: wood[2],
  chocolate: wood[1],
  seal: wood[0],
  silver: ink[5],
  grey: ink[4],
  blue: ink[3],
  smoke: ink[2],
  black: ink[1],
} as const;

type Tones = readonly [outline: string, shade: string, light: string];

export const FUR_TONES: Readonly<Record<string, Tones>> = {
  [FUR.white]: [wood[2], cream[2], cream[4]],
  [FUR.ivory]: [wood[2], cream[2], cream[4]],
  [FUR.cream]: [wood[2], cream[1], cream[3]],
  [FUR.fawn]: [wood[1], cream[0], cream[2]],
  [FUR.apricot]: [amber[0], amber[2], amber[4]],
  [FUR.ginger]: [amber[0], amber[1], amber[3]],
  [FUR.red]: [wood[0], amber[0], amber[2]],
  [FUR.golden]: [wood[1], wood[3], cream[2]],
  [FUR.sand]: [wood[0], wood[2], straw[2]],
  [FUR.brown]: [wood[0], wood[2], wood[4]],
  [FUR.cinnamon]: [wood[0], wood[1], wood[3]],
  [FUR.chocolate]: [wood[0], wood[1], wood[2]],
  [FUR.seal]: [ink[0], wood[0], wood[1]],
  [FUR.silver]: [ink[2], ink[4], cream[4]],
  [FUR.grey]: [ink[2], ink[3], ink[5]],
  [FUR.blue]: [ink[1], ink[2], ink[4]],
  [FUR.smoke]: [ink[0], ink[1], ink[3]],
  [FUR.black]: [ink[0], ink[1], ink[2]],
};
