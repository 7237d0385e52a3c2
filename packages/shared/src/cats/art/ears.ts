// The ear on the picture's left; the other is its mirror image.
// E fur, e fur in shade, I inner ear, X fur that a notch cuts away, # crease.

import { grid, type Grid } from '../rig/grid';

interface Ear {
  /** The grid's top left corner, from the nose. */
  x: number;
  y: number;
  shape: Grid;
}

export const EARS = {
  pointed: {
    x: -9,
    y: -10,
    shape: grid`
      .XX...
      EXXE..
      EIXEE.
      EIIIEE
      EII...
    `,
  },
  rounded: {
    x: -9,
    y: -10,
    shape: grid`
      .XXX..
      EXXEE.
      EIXIEE
      EIIIEE
      EEI...
    `,
  },
  small: {
    x: -9,
    y: -9,
    shape: grid`
      .XXE..
      EXXEE.
      EIIEEE
      EII...
      .E....
    `,
  },
  tiny: {
    x: -10,
    y: -8,
    shape: grid`
      .XXE..
      EXXEE.
      EIIE..
      .EI...
      .E....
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
    x: -11,
    y: -11,
    shape: grid`
      XX......
      XXXE....
      EIXEEE..
      .EIIIEE.
      .EIIIIEE
      ..EIII..
      ..EE....
    `,
  },
  cupped: {
    x: -10,
    y: -12,
    shape: grid`
      .XX....
      XXXE...
      EIXEE..
      EIIIEE.
      EIIIIEE
      EIIIIEE
      .EIII..
      ..E....
    `,
  },
  bat: {
    x: -12,
    y: -12,
    shape: grid`
      .XX......
      XXXEE....
      EIXIEE...
      EIIIIEE..
      EIIIIIEE.
      .EIIIIIE.
      ..EIIII..
      ...EE....
    `,
  },
} satisfies Record<string, Ear>;

export type EarId = keyof typeof EARS;
