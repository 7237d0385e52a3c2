// The cats' favourite shop: the day's catch on ice under a giant sea bream.

import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../../room/ambience';
import {
  BRASS,
  IVORY,
  lampColor,
  legendOf,
  material,
  MINT,
  PINE,
  PINK,
} from '../../room/scenery/materials';
import { steps, type Painter } from '../../room/scenery/painter';
import { paintAwning, paintSnow } from './parts';

const { amber, cream, ink, rose, sky, teal, wood } = PALETTE;

const WIDTH = 64;
const BLUE = material(teal[0], '#4478a8', '#5a94c4', '#86b8dc');

const SEA_BREAM = `
  ..........eeeeeeee............
  ........eesbsbsbsse...........
  .....eeeeeeeeeeeeeee......eee.
  ...eebbbbbbbbbbbbbbee....ebbe.
  ..ebbbbbsbblbbblbbbbbe..ebbse.
  .ebwwbbbbsbblbbblbbbbbeebbse..
  ebbwkbbbbsblbbblbbblbbbbbsse..
  ebbbbbbbbsbbbsssbbbblbbbbse...
  eellllllsllllsslllllllbbbsse..
  .ellllllsllllllllllllleebbse..
  ..ewwwwswwwwwwwwwwwwee..ebbse.
  ...eewwwwwwwwwwwweee.....ebbe.
  .....eeeeeeeeeeee.........eee.`;

const FISH = `
  ...eeeee......
  .eesssssee..ee
  ebbbsbbbbbeese
  ebkbsbbbbbbsse
  ellllllllleese
  .eelllllee..ee
  ...eeeee......`;

const DRIED_FISH = `
  .t.
  b.b
  .b.
  bbl
  bbl
  kbl
  .b.`;

function paintCatch(paint: Painter): void {
  paint.block(4, -9, 56, 11, MINT);
  for (const x of steps(11, 58, 7)) paint.rect(x, -7, 1, 7, teal[2]);
  [BLUE, PINK, BRASS].forEach((scales, index) => {
    const tray = paint.from(5 + index * 18, -18);
    tray.box(0, 0, 18, 12, cream[4], wood[1]);
    tray.rect(1, 1, 16, 1, sky[1]);
    tray.grid(2, 2, FISH, { ...legendOf(scales), k: ink[0] });
    tray.block(0, 9, 18, 4, PINE);
  });
}

export function paintFishmonger(paint: Painter, ambience: Ambience): void {
  paint.block(0, -56, WIDTH, 56, IVORY);
  for (const y of steps(-52, -40, 4)) paint.rect(1, y, WIDTH - 2, 1, cream[2]);
  paint.block(-1, -59, WIDTH + 2, 5, BLUE);
  paintSnow(paint.from(-1, -59), WIDTH + 2, ambience);

  paint.box(4, -36, 56, 36, lampColor(ambience, '#a8c8c8', amber[3]), teal[0]);
  for (const x of steps(9, 56, 6)) {
    const legend = { t: wood[1], b: teal[1], l: cream[4], k: ink[0] };
    if (x < 26 || x > 40) paint.grid(x, -27, DRIED_FISH, legend);
  }
  paint.rounded(31, -26, 4, 4, lampColor(ambience, cream[4], cream[4]));
  paint.taper(33, -28, [2, 8], 3, rose[1]);
  paintCatch(paint);
  paintAwning(paint.from(-1, -40), WIDTH + 2, [BLUE, IVORY], ambience);

  const lit = (hex: string) => lampColor(ambience, hex, hex);
  const scales = material(rose[0], lit(rose[1]), lit(rose[2]), lit(rose[3]));
  paint.grid(18, -55, SEA_BREAM, {
    ...legendOf(scales),
    w: lit(cream[4]),
    k: ink[0],
  });
}
