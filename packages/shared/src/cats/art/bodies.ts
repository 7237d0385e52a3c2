// Trunks of the middling build, facing left, without legs or tail.
// B back, C chest, V belly, lower case in shade, + sheen, # crease.

import { grid, type Grid } from '../rig/grid';

export interface Body {
  /** A level trunk shows its flank; the others are upright. */
  view: 'level' | 'front' | 'back' | 'profile';
  /** Whether longer legs raise the head. */
  isOnLegs: boolean;
  shape: Grid;
}

const CHEST_ON = grid`
  ...bcccccccb...
  .BBcccccccccBb.
  BBBCCcccccCCBBb
  BBBCCCCCCCCCBBb
  BBBBCCCCCCCBBBb
  BBBBBCCCCCBBBBb
  BBBBBBCCCBBBBbb
  .bBBBBvvvBBBbb.
  ..bbbbvvvbbbb..
`;

export const BODIES = {
  sitting: {
    view: 'front',
    isOnLegs: true,
    shape: grid`
      ....bbcccccccbb....
      ...BbcccccccccbB...
      ..BBBCCcccccCCBBb..
      .BBBBCCCCCCCCCBBBb.
      .BBBBBCCCCCCCBBBBb.
      BBBBBBBCCCCCBBBBBBb
      BBBBBBBBCCCBBBBBBBb
      BBBBBBBVvvvVBBBBBBb
      BBBBBBBVvvvVBBBBBbb
      .bBBBBBvvvvvBBBBbb.
      ..bbbbbvvvvvbbbbb..
    `,
  },
  sittingAway: {
    view: 'back',
    isOnLegs: true,
    shape: grid`
      .....bbbbbbbbb.....
      ....BbbbbbbbbbB....
      ...BBBBBBBBBBBBb...
      ..BB+BBBBBBBBBBBb..
      .BB+BBBBBBBBBBBBBb.
      .B+BBBBBBBBBBBBBBb.
      BBBBBBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBBBBbb
      .BBBBBBBBBBBBBBBbb.
      ..bbbbbbbbbbbbbbb..
    `,
  },
  sittingSideways: {
    view: 'profile',
    isOnLegs: true,
    shape: grid`
      .ccccccbbb.......
      cccccccbbBBB.....
      CCcccccBBBB+B....
      CCCCCCBBBBBB+B...
      CCCCCCBBBBBBBBb..
      .CCCCBBBBBBBBBBb.
      .CCCBBBBBbbBBBBBb
      ..CVVBBBbBBBBBBBb
      ..VVVVBbBBBBBBBBb
      ...vvvvbBBBBBBBbb
      ....vvvbbbbbbbbb.
    `,
  },
  approaching: {
    view: 'front',
    isOnLegs: true,
    shape: CHEST_ON,
  },
  huddled: {
    view: 'front',
    isOnLegs: false,
    shape: CHEST_ON,
  },
  leaving: {
    view: 'back',
    isOnLegs: true,
    shape: grid`
      ....BBBBBBB....
      ..B++BBBBBBBb..
      .B+BBBBBBBBBBb.
      BBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBb
      BBBBBBBbBBBBBbb
      .BBBBBbbbBBBBb.
      ..bbbbbbbbbbb..
    `,
  },
  rearing: {
    view: 'profile',
    isOnLegs: true,
    shape: grid`
      .ccccccbbb...
      cccccccbbbb..
      CCcccccBBBBb.
      CCCCCBBBBBBb.
      CCCCBBBBBBBb.
      .VVVBBBBBBBBb
      .VVVVBBBBBBBb
      .VVVVBBBBBBBb
      .VVVBBBBBBBBb
      ..vvBBBBBBBbb
      ...vbbbbbbbb.
    `,
  },
  standing: {
    view: 'level',
    isOnLegs: true,
    shape: grid`
      .......BBBBBB+++++...
      .....BBBBBBBBBBBBBBB.
      ...BBBBBBBBBBBBBBBBBb
      .ccccccBBBBBBBBBBBBBb
      ccccccccbBBBBBBBBBBBb
      ccccccccbbbBBBBBBBBBb
      cccccccbbbbBBBBBBBBBb
      CCCCCCCBBBBBBBBBBBBBb
      .CCCCCBBBBBBBBBBBBBBb
      ..ccccbbbvvvvvvbbbbb.
    `,
  },
  /** Chest down and rump up. */
  bowing: {
    view: 'level',
    isOnLegs: true,
    shape: grid`
      .............++++..
      ...........++BBBBB.
      .........BBBBBBBBBb
      .......BBBBBBBBBBBb
      .....BBBBBBBBBBBBBb
      ...BBBBBBBBBBBBBBBb
      .BBBBBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBBBBBb
      ccccBBBBBBBBBBBBBb.
      cccccBBBBBBVVbbbbb.
      CCCCCBBBBVVvv......
      CCCCBBBVvvv........
      .cccbbvv...........
    `,
  },
  leaping: {
    view: 'level',
    isOnLegs: false,
    shape: grid`
      ...BBBBBBB.........
      .BBBBBBBBBBB+......
      ccccBBBBBBBBB++....
      cccccBBBBBBBBBB+B..
      ccccccbBBBBBBBBBBb.
      CCCCCCBBBBBBBBBBBb.
      .CCCCBBBBBBBBBBBBBb
      ..cccVVVBBBBBBBBBBb
      .....vvVVVBBBBBBBBb
      .......vvVVBBBBBBBb
      .........vvBBBBBBb.
      ...........bbbbbb..
    `,
  },
  lying: {
    view: 'level',
    isOnLegs: false,
    shape: grid`
      .............B+++++B.....
      .........BBBBBBBBBBBBB...
      ......BBBBBBBBBBBBBBBBb..
      ....BBBBBBBBBBBBBBBBBBBb.
      ..BBBBBBBBBBBBBBBBBBBBBb.
      .BBBBBBBBBBBBBBBBBBBBBBBb
      BBBBBBBBBBBBBBBBBBBBBBBBb
      bccccccccccccbbBBBBBBBBBb
      BccccccccccccbbbBBBBBBBBb
      BCCccccccccccbbBBBBBBBBbb
      BCCCCCCCCCCCCBBBBBBBBBbb.
      .bccccccccccbbbbbbbbbbb..
    `,
  },
  curled: {
    view: 'level',
    isOnLegs: false,
    shape: grid`
      ........++++++........
      ......++BBBBBBBBB.....
      ....B+BBBBBBBBBBBBB...
      ...BBBBBBBBBBBBBBBBb..
      ..BBBBBBBBBBBBBBBBBBb.
      .BBBBBBBBBBBBBBBBBBBb.
      .BBBBBBBBBBBBBbbbBBBBb
      BBBBBBBBBBBBBbBBBBBBBb
      BBBBBBBBBBBBbBBBBBBBBb
      BBBBBBBBBBBBbBBBBBBBBb
      BBBBBBBBBBBBbBBBBBBBbb
      ccccccBBBBBBbBBBBBBBbb
      cccccccBBBBBbBBBBBBbb.
      .ccccccbbbbbbbbbbbbbb.
      ..cccccbbbbbbbbbbbb...
    `,
  },
  bellyUp: {
    view: 'front',
    isOnLegs: false,
    shape: grid`
      .....BBBBBBBBBBB.....
      ...BBccccccccccBBB...
      ..BBccccccccccCCBBB..
      .BBBcccccccccCVVVBBb.
      .BBBCCCCCCCVVVVVVVBb.
      .BBBCCCCVVVVVVVVVVVBb
      .BBBCCCVVVVVVVVVVVVBb
      .BBBBVVVVVVVVVVVVVVBb
      ..BBBVVVVVVVVVVVVVvBb
      ..bBBBVVVVVVVVVVVvvBb
      ...bBBBBvVVVVVVvvvBb.
      .....bbBBBvvvvvvBbb..
      ........bbbbbbbbb....
    `,
  },
} satisfies Record<string, Body>;

export type BodyId = keyof typeof BODIES;

/** The bib of a long coat, which hangs from under the chin. */
export const RUFF = grid`
  CCCCcccccccCCCc
  CCCCCcccccCCCCc
  .CCCCCCCCCCCCc.
  .CcCCCCCCCCcCc.
  ...CCcCCCcCc...
  ......CCc......
`;
