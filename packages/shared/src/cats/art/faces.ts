// Eyes and mouths, shared by every head.

import { grid } from '../rig/grid';

/**
 * The eye on the picture's left. O pupil, U upper rim, Q iris at the side,
 * q iris below, * glint, - lid.
 */
export const EYES = {
  open: grid`
    .UU.
    U*OU
    QOOQ
    .qq.
  `,
  almond: grid`
    UUU.
    U*OU
    QOOQ
    .qq.
  `,
  wide: grid`
    .UU.
    U*OU
    UOOU
    .Qq.
  `,
  shut: grid`
    ....
    ....
    -..-
    .--.
  `,
  happy: grid`
    ....
    .--.
    -..-
    ....
  `,
  squeezed: grid`
    ....
    --..
    ..--
    --..
  `,
};

/**
 * The nose is in the middle of the second row. M muzzle, m muzzle in shade,
 * N nose, ~ lip, R open mouth, @ tongue.
 */
export const MOUTHS = {
  closed: grid`
    ...MMM...
    ..MMNMM..
    MM~M~M~MM
    MMm~m~mMM
    .MMMMMMM.
    ..mmmmm..
  `,
  open: grid`
    ...MMM...
    ..MMNMM..
    MM~M~M~MM
    MMM~R~MMM
    .MM~@~MM.
    ..mm~mm..
  `,
  wide: grid`
    ...MMM...
    ..MMNMM..
    MMM~~~MMM
    MM~RRR~MM
    .M~@@@~M.
    ..m~~~m..
  `,
  lick: grid`
    ...MMM...
    ..MMNMM..
    MM~M~M~MM
    MMm~R~mMM
    .MM@@MMM.
    ..m@@mm..
  `,
};

/** The folds on a hairless brow, from the row under the crown. */
export const WRINKLES = grid`
  .hhhhh.
  .......
  ..hhh..
`;

export type EyesId = keyof typeof EYES;
export type MouthId = keyof typeof MOUTHS;
