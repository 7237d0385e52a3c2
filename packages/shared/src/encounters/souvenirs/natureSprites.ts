// Grids for the nature souvenirs, at most 14×14 to leave room for an outline.

import { PALETTE } from '../../pixels/palette';
import type { Sprite } from '../../room/furniture/painting/paletteGrid';

const { amber, ink, leaf, rose, teal, wood } = PALETTE;

export const NATURE_SPRITES: Readonly<Record<string, Sprite>> = {
  acorn: {
    edge: wood[0],
    grid: `
      ......hg....
      .....hg.....
      ..iiihhhhg..
      .ijhihihghg.
      ijhihihghghg
      hhghghghgggg
      .kkkkkkkkkk.
      .mnnmmmmllk.
      .mnommmmllk.
      .mnnmmmmllk.
      ..mnmmmllk..
      ...mmmllk...
      .....lk.....
    `,
  },
  ginkgoLeaf: {
    edge: amber[0],
    grid: `
      ...ooo..oon...
      .ooMoon.onnnn.
      ooMnoon.onnmnn
      oooonoonnnmnnm
      nooonoonnmnnnm
      .nnoononmnnmm.
      ...nnonnnmm...
      .....nnmm.....
      ......nm......
      ......m.......
      ......m.......
      .....m........
      ....m.........
    `,
  },
  mapleLeaf: {
    edge: rose[0],
    grid: `
      ......m......
      .....mmr.....
      .....mrr.....
      mm..mmqrr..rr
      .mmm.mqr.rrq.
      .mmqmrqrrqrq.
      ..mrqrqrqrq..
      ...rrqqqrq...
      ..mrrrqrrrq..
      .mrrqqqqqrqq.
      .rqq..l..qqq.
      ......l......
      .....l.......
    `,
  },
  cherryBlossom: {
    edge: rose[1],
    grid: `
      ....tt.tt....
      ....tetts....
      ....ttttt....
      .tt..tts..tt.
      tettt.s.tttts
      .tttssrsstts.
      ttttsrnrstsss
      .ss..srs..ss.
      ...tts.stt...
      ..tett.ttts..
      ..ttts.ttss..
      ...t.s.t.s...
    `,
  },
  pineCone: {
    edge: wood[0],
    grid: `
      .....ji.....
      ...jighih...
      ...ggjigg...
      .jjigihgiih.
      ..ggjjiggg..
      jjigiihgjiih
      .hgjjigjigg.
      jjigihgihgih
      .ggjjigjigg.
      .jighhgihgh.
      ..ggjjihgg..
      ....ihhg....
      .....hg.....
    `,
  },
  clover: {
    edge: leaf[0],
    grid: `
      ..xxw...xxw..
      .xxwww.xwwww.
      xxwwww.wwwwwv
      xwwwxw.wxwwwv
      .wwwwxvxwwvv.
      .....vvv.....
      .xxwwxvxwwww.
      xwwwxwvwxwwwv
      xwwwwvuwwwwvv
      .wwwvv.vwwvv.
      ..vvv.w.vvv..
      ......w......
      .......ww....
    `,
  },
  dandelion: {
    edge: wood[1],
    grid: `
      ....o.o.n....
      ...ooooonn...
      ..ooMononnn..
      ...oonmnon...
      ..oonmlmnnm..
      ...nnnmnnm...
      ....n.n.m....
      ......w......
      x.x...w...w.w
      xxwx..w..xwwv
      .wwwx.w.xwwv.
      ...wwwwwwv...
    `,
  },
  feather: {
    edge: teal[0],
    grid: `
      ..........eee
      ........eeee5
      .......FeeG55
      .....FFFFGC5.
      ....FGFFGCCC.
      ....FFFGCC...
      ..FFFFGCCCB..
      ..FGFGCCCB...
      ..FFGCCB.....
      ..FGCCBB.....
      ..eCB........
      .e...........
      e............
    `,
  },
  seashell: {
    edge: rose[0],
    grid: `
      ....eettee....
      ..teeseeseet..
      .eeseseesesed.
      teeseseesesdds
      eseesteetsedsd
      eeseseeesdesdd
      .eesestesdsdd.
      ..tesseessds..
      ...tssttsss...
      ....sttsss....
      ...ttsrrsss...
    `,
  },
  riverStone: {
    edge: ink[1],
    grid: `
      ....5555e....
      ..55e554ee4..
      .55e55444e44.
      555544444e443
      554444444e443
      44444444ee433
      .4444444e433.
      ..33333553...
    `,
  },
  persimmon: {
    edge: amber[0],
    grid: `
      ......g......
      ...xw.g.wv...
      ..mwxwwwwvm..
      .nnnvwvwvmmm.
      nnonmmvmmmmml
      nooemmmmmmmml
      nnnmmmmmmmmll
      mmmmmmmmmmmll
      .mmmmmmmmlll.
      ..lllllllll..
    `,
  },
  camellia: {
    edge: wood[0],
    grid: `
      ....srrr......
      ..rsrrrrqr....
      .srqrrrqrrq...
      .rrrqoonrrq...
      srrqoenonqrq..
      rrrqnonnmqrq..
      .qqrqnmmqrqq..
      .rrrrqqrrqq...
      ..rrrqrrrqwx..
      .xwqqqqqqwxww.
      xwwv.....vwxww
      wvv.......vvwv
    `,
  },
  snailShell: {
    edge: wood[1],
    grid: `
      ...ddddcc....
      .ddeecccccj..
      .dechhhhccjj.
      dechccccihcj.
      dchcdhhccihjj
      dchchcjhcihjj
      cchcchcjcihji
      .cchccjjihjbb
      .jcchhhhhjbgg
      ..jjjjjjiibgg
      ....iiiiiibb.
    `,
  },
  foxtail: {
    edge: leaf[0],
    grid: `
      .......x.x.x..
      ......xxLxLxx.
      .....xLxLxLxw.
      ....xxxLxwww..
      ....xLxww.w...
      ....xww.......
      ...w..........
      ..w...........
      ..w...xxw.....
      .w..xxw.......
      .w.xw.........
      .wxw..........
      .w............
    `,
  },
};
