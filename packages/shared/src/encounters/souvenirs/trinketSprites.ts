// Grids for the trinket souvenirs, at most 14×14 to leave room for an outline.

import { PALETTE } from '../../pixels/palette';
import type { Sprite } from '../../room/furniture/painting/paletteGrid';

const { amber, ink, rose, teal, wood } = PALETTE;

export const TRINKET_SPRITES: Readonly<Record<string, Sprite>> = {
  ramuneMarble: {
    edge: teal[1],
    grid: `
      ...GGGF...
      .GGeeGFFF.
      .GeeGFFFF.
      GGeGFFrFFC
      GGFFFrsFFC
      GFFFrsFFFC
      FFFFrFFFCC
      .FFFFrFGC.
      .CFFFGGGC.
      ...CCCC...
    `,
  },
  bottleCap: {
    edge: ink[1],
    grid: `
      ....e.55....
      ..5e5555545.
      ..5rrrrqq4..
      .e5rrreqqq44
      e5rrrreqqqq4
      .5reeeeeeeq.
      55rqeeeeeqp4
      .5qqqeeeqqp3
      .54qeeqeep3.
      ..44qqppp33.
      ..4.4343.3..
    `,
  },
  shrineCharm: {
    edge: rose[0],
    grid: `
      ..ee.ee..
      ..e.e.e..
      ...eee...
      ..rrerq..
      .rreeeqq.
      rrerqqeqq
      rrqooonqq
      rnqoglnqq
      rrqooonnq
      rrqoglnqq
      rnqooonqq
      rrqnnnnnq
      .qqqqqqq.
    `,
  },
  luckyCoin: {
    edge: amber[0],
    grid: `
      ....oooo....
      ..ooMnnnnn..
      .oMnnllnnnm.
      .onnnnnnnnm.
      onnnllllnnnm
      onlnl..onlnm
      onlnl..onlnm
      onnnnooonnml
      .nnnnnnnnml.
      .nnnnllnmml.
      ..mmnnmmll..
      ....llll....
    `,
  },
  tinyBell: {
    edge: amber[0],
    grid: `
      .rr....rr.
      .rsrqqrsq.
      ..rq..qq..
      ...onnn...
      .ooeonnnm.
      .oeonnnnm.
      oonnnnnnnm
      llllllllll
      onnnnnnnmm
      .nnnffnmm.
      .nnnffmml.
      ...mfml...
    `,
  },
  paperCrane: {
    edge: rose[0],
    grid: `
      .........e....
      ........ee....
      ..e....eet....
      .ees..eett...e
      ee.s..ettt..et
      ...es.etts..es
      ...eseetts.es.
      ...esettss.es.
      ...ettrtssesr.
      ....ettrsrsr..
      ....tttsrrsr..
      .....tssrrr...
    `,
  },
  trainTicket: {
    edge: teal[0],
    grid: `
      EEEEEEEEEEEEEE
      EeeeeeeeeeeeeD
      EeBeeeBBBBeeeD
      .eBeeeBeeBere.
      .eBBBBBBBBeee.
      EeBBBBBBBBereD
      EeeqqeeqqeeeeD
      EeeeeeeeeeeeeD
      DDDDDDDDDDDDDD
    `,
  },
  capsuleToy: {
    edge: ink[1],
    grid: `
      ....GGGG....
      ..GeeGGGGF..
      .GeeGnnnGGF.
      .GeGn0n0nGF.
      GGGGnnlnnGFF
      GGGnnnnnnmFF
      tttsssssssrr
      srrrrrrrrrqq
      .rsrrrrrrqq.
      .rrrrrrrqqq.
      ..qrrrqqqq..
      ....qqqq....
    `,
  },
  oldKey: {
    edge: wood[1],
    grid: `
      .ooon.........
      oMnnnn........
      on..nmoooooonn
      on..nmmmmmmmmm
      nnnnmm...nm.nm
      .mmmm....nm.ml
      .........ml...
    `,
  },
  coatButton: {
    edge: teal[0],
    grid: `
      ...EEEED...
      ..EDDDDDD..
      .EDCCCCCDC.
      EDCDDDDDEDC
      EDCDADADEDC
      EDCDDDDDEDC
      DDCDADADEDC
      DDCDDDDDECB
      .DDEEEEECB.
      ..CDDDCCB..
      ...CCBBB...
    `,
  },
  pinwheel: {
    edge: ink[1],
    grid: `
      .....s.....
      ....sr.....
      ...srq.....
      ...rrqoon..
      ...rqqnnnm.
      FFFCCemmmml
      .FGFCvvw...
      ..FFCvwx...
      .....vwx...
      .....wx....
      .....j.....
      .....j.....
      .....i.....
    `,
  },
  lostMitten: {
    edge: rose[0],
    grid: `
      ..srrr....
      .srrrrq...
      srrrrrrq..
      srrerrrq..
      sreeerrq.r
      rrrerrrqsq
      rrrrrrrrrq
      rererereq.
      .rrrrrqq..
      .qqqqqqq..
      .eeeeedd..
      .ececece..
      .ececdcd..
    `,
  },
  candy: {
    edge: rose[0],
    grid: `
      .....sser.....
      tt..seerre..ts
      test.eerreetss
      .tssqerreeqss.
      tts.rrreerr.sr
      ts..rreerq..rr
      .....edqq.....
    `,
  },
  soyFish: {
    edge: ink[2],
    grid: `
      ......ee5.....
      ....eeeee5..e5
      ...ee0e4e45ee5
      rrqeeeee4e455.
      rqqhhhghghgg5.
      ...hhggggg5.54
      ....5gggg5..44
      ......54......
    `,
  },
};
