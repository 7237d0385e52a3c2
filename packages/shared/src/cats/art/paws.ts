// Paws. P fur, p fur in shade, @ pad.

import { grid } from '../rig/grid';

export const PAWS = {
  /** Held up or hooked over an edge. */
  curled: grid`
    .PP.
    PPPP
    PPPp
    .pp.
  `,
  /** Lying along the floor. */
  flat: grid`
    PPPP
    PPPp
  `,
  palm: grid`
    .PP.
    P@@P
    P@@p
    .pp.
  `,
  sole: grid`
    .PPP.
    P@P@P
    PPPPP
    P@@@p
    PP@Pp
    .ppp.
  `,
};

export type PawShapeId = keyof typeof PAWS;
