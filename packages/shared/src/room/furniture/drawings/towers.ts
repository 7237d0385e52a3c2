// Cat trees, perches and scratching posts.

import { PALETTE } from '../../../pixels/palette';
import {
  GREEN,
  HONEY,
  MINT,
  OAK,
  ORANGE,
  PINE,
  PINK,
  WALNUT,
  type Material,
} from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';
import { BLOSSOM } from './ornaments';
import { ball, sisalPost } from './parts';

const { amber, cream, leaf, rose, teal, wood } = PALETTE;

const BLUEBIRD: Sprite = {
  edge: teal[0],
  grid: `
    ..FFF....
    .F0FFF...
    mFFFFFF.C
    .eeFCCFCC
    .eeeFCCF.
    ..eeeFF..
  `,
};

const CACTUS_FLOWER: Sprite = {
  edge: rose[0],
  grid: `
    s.t.s
    stnts
    .rsr.
  `,
};

const STITCHED_PAW = `
  ..e.e..
  e.....e
  ..eee..
  .eeeee.
`;

/** A round wooden platform under a cushion. */
function deck(
  paint: Painter,
  x: number,
  y: number,
  width: number,
  cushion: Material
): void {
  paint.solid(oval(x, y + 3, width, 10, 3), PINE);
  paint.solid(oval(x, y, width, 10, 3), cushion, 2);
  paint.grid(x + Math.floor(width / 2) - 3, y + 2, STITCHED_PAW);
}

export const catTree: Drawing = {
  height: 64,
  draw(paint) {
    paint.shadow(box(3, 52, 48, 14, 4));
    paint.solid(
      box(1, 50, 46, 13, 3),
      [wood[1], wood[3], cream[3], cream[4]],
      3
    );
    paint.darken(oval(34, 53, 11, 5).plus(box(7, 55, 22, 4)));
    sisalPost(paint, 36, 32, 6, 23);
    paint.solid(box(4, 37, 22, 20, 2), [wood[2], cream[2], cream[3], cream[4]]);
    paint.solid(box(4, 33, 22, 7, 2), MINT);
    const door = oval(9, 43, 12, 12).plus(box(9, 49, 12, 6));
    paint.fill(door.grown(), cream[1]);
    paint.fill(door, wood[0]);
    paint.face(door.within(box(8, 52, 14, 4)), MINT);
    sisalPost(paint, 11, 12, 6, 24);
    paint.darken(box(11, 14, 6, 3));
    deck(paint, 26, 23, 23, PINK);
    paint.fill(path('3,13 3,21'), wood[1]);
    ball(paint, 1, 22, HONEY);
    deck(paint, -1, 1, 30, PINK);
  },
};

function blossomCloud(paint: Painter, x: number, y: number): void {
  const puffs = [
    oval(4, 0, 11, 10),
    oval(12, 1, 10, 10),
    oval(-1, 6, 11, 10),
    oval(15, 7, 10, 9),
    oval(6, 8, 12, 10),
  ].map(puff => puff.moved(x, y));
  paint.solid(
    puffs.reduce((cloud, puff) => cloud.plus(puff)),
    PINK,
    2
  );
  for (const puff of puffs)
    paint.fill(puff.minus(puff.moved(1, 3)).within(puff.moved(0, -3)), rose[4]);
  dots('8,3 2,9 17,4 11,11').forEach((right, down) =>
    paint.grid(x + right, y + down, BLOSSOM)
  );
  paint.fill(dots('13,6 7,13 20,11').moved(x, y), rose[2]);
}

export const blossomTree: Drawing = {
  height: 96,
  draw(paint) {
    paint.shadow(oval(4, 83, 63, 15, 3));
    paint.solid(oval(2, 84, 60, 11, 3), OAK);
    paint.solid(oval(2, 81, 60, 11, 3), GREEN);
    const trunk = area('28,34 37,34 37,80 42,88 23,88 27,80')
      .plus(area('29,80 10,75 12,70 29,75'))
      .plus(area('36,72 55,62 51,58 36,66'))
      .plus(area('29,54 8,34 11,31 29,48'))
      .plus(area('36,47 56,29 53,26 36,42'));
    paint.darken(oval(25, 85, 22, 6));
    paint.solid(trunk, WALNUT);
    paint.darken(
      path('34,42 34,49 33,50 33,55')
        .plus(path('30,84 29,87'))
        .plus(path('35,83 36,87'))
    );
    sisalPost(paint, 28, 58, 9, 22);
    dots('20,1 6,6 34,6 20,11 0,19 40,18').forEach((x, y) =>
      blossomCloud(paint, x, y)
    );
    deck(paint, 17, 23, 30, GREEN);
    deck(paint, 41, 50, 24, GREEN);
    deck(paint, 0, 62, 24, GREEN);
    paint.fill(path('59,64 59,69'), wood[1]);
    ball(paint, 57, 70, HONEY);
    const petals = dots('9,85 16,88 19,84 47,87 53,84 42,83');
    paint.fill(petals, rose[4]);
    paint.fill(petals.moved(1, 0), rose[3]);
  },
};

export const windowPerch: Drawing = {
  height: 52,
  draw(paint) {
    paint.shadow(box(0, 46, 36, 8, 3));
    paint.solid(box(0, 42, 32, 2), OAK);
    for (const x of [-1, 31]) {
      paint.solid(box(x, 12, 2, 37), PINE);
      paint.solid(box(x - 1, 48, 4, 3), OAK);
    }
    const sling = oval(0, -2, 32, 36, 2.6)
      .minus(oval(0, 8, 32, 11))
      .where((_, y) => y > 13);
    paint.solid(sling, HONEY, 2);
    paint.fill(
      sling.where(x => x % 6 < 2),
      cream[3]
    );
    paint.darken(sling.minus(sling.moved(0, -2)));
    const hollow = oval(1, 3, 30, 24, 2.8);
    const farSide = sling.within(hollow);
    paint.fill(sling.within(hollow.moved(0, 1)), cream[4]);
    paint.fill(farSide, cream[2]);
    paint.fill(
      farSide.where(x => x % 6 > 1),
      amber[2]
    );
    paint.fill(farSide.minus(hollow.moved(0, -1)), amber[1]);
    paint.solid(box(-2, 10, 4, 3), OAK);
    paint.sprite(28, 6, BLUEBIRD);
  },
};

export const scratchingPost: Drawing = {
  height: 38,
  draw(paint) {
    paint.shadow(oval(1, 31, 19, 9));
    paint.solid(oval(0, 31, 16, 6, 3), OAK);
    paint.solid(oval(0, 29, 16, 6, 3), MINT);
    sisalPost(paint, 4, 5, 8, 27);
    paint.fill(path('6,15 6,20').plus(path('9,16 9,22')), wood[3]);
    paint.fill(dots('2,18 3,19 13,23 12,24'), cream[3]);
    paint.fill(path('14,4 17,6 17,11'), wood[1]);
    ball(paint, 15, 12, PINK);
    paint.solid(oval(2, 1, 12, 5, 3), MINT, 2);
  },
};

export const cactusScratcher: Drawing = {
  height: 43,
  draw(paint) {
    paint.shadow(oval(2, 37, 18, 8));
    const cactus = box(4, 4, 8, 32, 3)
      .plus(box(-3, 14, 5, 11, 2))
      .plus(box(-2, 21, 8, 4, 1))
      .plus(box(14, 9, 5, 11, 2))
      .plus(box(10, 16, 8, 4, 1));
    paint.solid(area('2,34 14,34 13,42 3,42'), ORANGE);
    paint.solid(cactus, GREEN);
    paint.fill(path('7,7 7,31').plus(path('10,7 10,31')), leaf[1]);
    paint.fill(
      dots('5,10 8,13 5,17 9,20 6,24 8,28 9,8 -1,17 0,22 16,12 15,17'),
      cream[3]
    );
    paint.solid(box(1, 34, 14, 2), ORANGE);
    paint.fill(
      box(3, 38, 10, 2).where((x, y) => (x + y) % 2 === 0),
      cream[3]
    );
    paint.sprite(6, 1, CACTUS_FLOWER);
  },
};
