// Food and water. A food dish is also drawn empty.

import { PALETTE } from '../../../pixels/palette';
import { CHINA } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';

const { amber, cream, leaf, rose, sky, teal, wood } = PALETTE;

const FOOD_BOWL: Sprite = {
  edge: rose[0],
  grid: `
    ...ssssssss...
    .ssppppppppsr.
    .spqqqqqqqqpr.
    .ssqqrrrrqqrr.
    srsssssssrrrrq
    srrrreerrerrrq
    rrrreeeeerrrqq
    .rrrreerreqqq.
    ...qqqqqqqq...
  `,
};

const KIBBLE = `
  ....gg....
  ..ggjigg..
  .gjihgjig.
  gihgjihghg
  hgjihgjigh
  .hihgjhih.
`;

const WATER_BOWL: Sprite = {
  edge: teal[0],
  grid: `
    ...eeeeeeee...
    .eeCCCCCCCCed.
    .eCFGeeFFFFCd.
    .eeFFFFFGGFdd.
    edeeeeeeeddddb
    edddddCddddddb
    dddddCFCddddbb
    .ddddCCCddbbb.
    ...bbbbbbbb...
  `,
};

const SEA_BREAM: Sprite = {
  edge: rose[0],
  grid: `
    ...srrr....r
    .ssrrrrr..rr
    se0srsrsrrr.
    tttstssr..rq
    ..eettt....q
  `,
};

const FISH_BONES = `
  .33.3.3.3..3
  3e3333333333
  .33.3.3.3..3
`;

const FOUNTAIN_FLOWER: Sprite = {
  edge: cream[0],
  grid: `
    ..ee.ee..
    eeeonneee
    eednnmdee
    ..ed.ed..
  `,
};

export const foodBowl: Drawing = {
  height: 14,
  draw(paint, { empty }) {
    paint.shadow(oval(1, 9, 18, 6));
    paint.sprite(1, 3, FOOD_BOWL);
    if (!empty) paint.grid(3, 1, KIBBLE);
  },
};

export const waterBowl: Drawing = {
  height: 14,
  draw(paint) {
    paint.shadow(oval(1, 9, 18, 6));
    paint.sprite(1, 3, WATER_BOWL);
  },
};

export const fishDish: Drawing = {
  height: 16,
  draw(paint, { empty }) {
    paint.shadow(oval(1, 11, 19, 6));
    paint.solid(area('4,10 12,10 14,15 2,15'), [
      wood[0],
      rose[0],
      rose[1],
      rose[2],
    ]);
    paint.fill(path('4,13 11,13'), amber[3]);
    paint.solid(oval(-1, 4, 18, 7, 2.4), CHINA);
    if (empty) paint.grid(2, 6, FISH_BONES);
    else paint.sprite(2, 1, SEA_BREAM);
  },
};

export const fountain: Drawing = {
  height: 24,
  draw(paint) {
    paint.shadow(oval(1, 18, 19, 8));
    paint.solid(box(0, 10, 16, 13, 3), [teal[0], teal[2], teal[3], teal[4]], 2);
    paint.fill(oval(0, 9, 16, 8, 2.5), cream[4]);
    paint.fill(oval(2, 10, 12, 5), sky[0]);
    paint.fill(path('4,9 11,9'), teal[1]);
    paint.fill(box(7, 5, 2, 8), leaf[2]);
    paint.fill(box(8, 5, 1, 8), leaf[1]);
    for (const stream of ['4,5 3,7 3,12', '11,5 12,7 12,12']) {
      paint.fill(path(stream).moved(1, 0), sky[0]);
      paint.fill(path(stream), sky[1]);
    }
    paint.fill(dots('5,13 10,13'), cream[4]);
    paint.sprite(4, 1, FOUNTAIN_FLOWER);
    paint.fill(box(6, 18, 4, 3, 1), teal[1]);
    paint.fill(box(7, 19, 2, 1), sky[1]);
  },
};
