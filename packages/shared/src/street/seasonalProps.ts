// What the neighbours leave by the garden wall, one thing for each season.

import { fromGrid } from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import type { Ambience, Season } from '../room/ambience';
import { snowOf } from '../room/scenery/materials';
import type { Painter } from '../room/scenery/painter';

const { amber, ink, leaf, rose, wood } = PALETTE;

const TULIPS = `
  .....y.y.....
  .....yyy.....
  .r.r.yyy.p.p.
  .rrr..g..ppp.
  .rrr..g..ppp.
  ..g.l.g.l.g..
  l.g.llgll.g.l
  llgl.lgl.lgll
  .lgllggglggl.
  ddddddddddddd
  dbbbbbbbbbbbd
  .ddddddddddd.
  .dbbbbbbbbbd.
  .ddddddddddd.`;

const SUNFLOWERS = `
  ..oyo........
  .yyyyy.......
  oydddyo......
  yydbdyy......
  oydddyo.oyo..
  .yyyyy.yyyyy.
  ..oyo.oydddyo
  ...g..yydbdyy
  ll.g..oydddyo
  lllg...yyyyy.
  .ggg.ll.oyo..
  ...glll..g.ll
  ...ggg...glll
  ...g.....ggg.
  ddddddddddddd
  dbbbbbbbbbbbd
  .ddddddddddd.
  .dbbbbbbbbbd.
  .ddddddddddd.`;

const PUMPKIN = `
  ......gg.ll..
  ......g.lll..
  ..aaaagaaaa..
  .ayyoaoaoooa.
  ayyoayooaoooa
  ayooayooaoooa
  aoooaoooaoooa
  aoooaoooaoooa
  .aoooaoaoooa.
  ..aaaaaaaaa..`;

const SNOW_CAT = `
  .ee.......ee.
  .ewe.....ewe.
  .ewweeeeewwe.
  .ewwwwwwwwse.
  ewwwwwwwwwwse
  ewwkwwwwwkwse
  ewwkwwowwkwse
  ewpwwwwwwwpse
  .ewwwwwwwsse.
  ..rrrrrrrrr..
  .ewwwwwwrrse.
  ewwwwwkwrrsse
  ewwwwwwwwwsse
  ewwwwwkwwwsse
  eswwwwwwwssse
  .essssssssse.
  ..eeeeeeeee..`;

const PROPS: Record<Season, string> = {
  spring: TULIPS,
  summer: SUNFLOWERS,
  autumn: PUMPKIN,
  winter: SNOW_CAT,
};

/** The origin is the prop's bottom left corner. */
export function paintSeasonalProp(paint: Painter, ambience: Ambience): void {
  const snow = snowOf(ambience);
  const prop = fromGrid(PROPS[ambience.season], {
    a: amber[0],
    o: amber[2],
    y: amber[3],
    r: rose[1],
    p: rose[3],
    g: leaf[1],
    l: leaf[2],
    d: wood[1],
    b: wood[3],
    k: ink[0],
    e: ink[3],
    s: snow.shade,
    w: snow.light,
  });
  paint.stamp(prop, 0, -prop.height);
}
