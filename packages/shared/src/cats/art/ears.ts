// The ear on the picture's left; the other is its mirror image.
// E fur, e fur in shade, I inner ear, X fur that a notch cuts away, # crease.

import { grid, type Grid } from '../rig/grid';

export interface Ear {
  /** The grid's top left corner, from the nose. */
  x: number;
  y: number;
  shape: Grid;
  /** The ear turned out sideways, in bliss or in fear. */
  laidBack?: Ear;
}

const LAID_BACK = {
  short: {
    x: -11,
    y: -9,
    shape: grid`
      XXXE....
      XXIEEE..
      .EIIIEEE
      .EEIII..
      ..EEI...
    `,
  },
  long: {
    x: -12,
    y: -10,
    shape: grid`
      XXX......
      XXXEEE...
      .EIIIEEE.
      .EIIIIIEE
      ..EIIII..
      ...EE....
    `,
  },
} satisfies Record<string, Ear>;

export const EARS = {
  pointed: {
    x: -9,
    y: -10,
    laidBack: LAID_BACK.short,
    shape: grid`
      .XX...
      EXXE..
      EIIEE.
      EIIIEE
      EII...
    `,
  },
  wideSet: {
    x: -9,
    y: -10,
    laidBack: LAID_BACK.short,
    shape: grid`
      XXX...
      EXXEE.
      EIIEEE
      EIIIEE
      EEI...
    `,
  },
  small: {
    x: -9,
    y: -10,
    laidBack: LAID_BACK.short,
    shape: grid`
      .XX....
      .XXEE..
      EEIIEEE
      EEIIIE.
      .EII...
    `,
  },
  tiny: {
    x: -10,
    y: -9,
    shape: grid`
      XX....
      XXXE..
      EIIEE.
      EIIIEE
      .EI...
    `,
  },
  folded: {
    x: -10,
    y: -8,
    shape: grid`
      ..XXEE.
      .XXEEE.
      EEEEE#.
      Eeee#..
      .e##...
    `,
  },
  tall: {
    x: -9,
    y: -11,
    laidBack: LAID_BACK.short,
    shape: grid`
      .X....
      XXX...
      EXXE..
      EIIEE.
      EIIIEE
      EIII..
      .E....
    `,
  },
  lynx: {
    x: -9,
    y: -13,
    laidBack: LAID_BACK.long,
    shape: grid`
      .X....
      .X....
      .XX...
      EXXE..
      EIIEE.
      EIIIEE
      EI+IEE
      EII...
    `,
  },
  flared: {
    x: -10,
    y: -11,
    laidBack: LAID_BACK.long,
    shape: grid`
      XX.....
      XXXE...
      EIXEE..
      EIIIEE.
      .EIIIEE
      .EIII..
      ..E....
    `,
  },
  cupped: {
    x: -9,
    y: -12,
    laidBack: LAID_BACK.long,
    shape: grid`
      .X.....
      XXX....
      EXXE...
      EIIEE..
      EIIIEE.
      EIIIIEE
      EIII...
      .E.....
    `,
  },
  bat: {
    x: -11,
    y: -12,
    shape: grid`
      XX......
      XXXE....
      EIXEE...
      EIIIEE..
      EIIIIEE.
      .EIIIIEE
      .EEIII..
      ...E....
    `,
  },
} satisfies Record<string, Ear>;

export type EarId = keyof typeof EARS;
