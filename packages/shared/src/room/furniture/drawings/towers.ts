// Cat trees, perches and scratching posts.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  GREEN,
  HONEY,
  LINEN,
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

const { cream, ink, leaf, rose, teal, wood } = PALETTE;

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

const TOY_FISH: Sprite = {
  edge: teal[0],
  grid: `
    .D.
    E0D
    EDC
    DDC
    .C.
    D.C
  `,
};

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
    sisalPost(paint, 34, 40, 6, 15);
    paint.solid(box(4, 37, 22, 20, 2), [wood[2], cream[2], cream[3], cream[4]]);
    paint.solid(box(4, 33, 22, 7, 2), PINK);
    const door = oval(9, 43, 12, 12);
    paint.fill(door.grown(), cream[1]);
    paint.fill(door, wood[0]);
    paint.face(door.within(oval(8, 51, 14, 8)), CORAL);
    sisalPost(paint, 11, 12, 6, 24);
    paint.darken(box(11, 14, 6, 3));
    deck(paint, 27, 31, 22, PINK);
    paint.fill(path('3,13 3,21'), wood[1]);
    ball(paint, 2, 22, HONEY);
    deck(paint, -1, 1, 30, PINK);
  },
};

function blossomCloud(paint: Painter, x: number, y: number): void {
  const cloud = oval(5, 0, 13, 11)
    .plus(oval(0, 5, 12, 10))
    .plus(oval(12, 4, 12, 10))
    .plus(oval(6, 8, 13, 9))
    .moved(x, y);
  paint.solid(cloud, PINK, 3);
  paint.fill(
    oval(7, 1, 8, 5)
      .plus(oval(2, 6, 6, 4))
      .moved(x, y),
    rose[4]
  );
  dots('9,2 3,8 16,6').forEach((right, down) =>
    paint.grid(x + right, y + down, BLOSSOM)
  );
  paint.fill(dots('11,9 12,10 13,10 14,9 8,12 20,9').moved(x, y), rose[2]);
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
    dots('20,0 5,7 35,6 -3,21 43,18 12,17 28,16').forEach((x, y) =>
      blossomCloud(paint, x, y)
    );
    deck(paint, 17, 23, 30, LINEN);
    deck(paint, 41, 50, 24, PINK);
    deck(paint, 0, 62, 24, PINK);
    paint.fill(path('59,64 59,69'), wood[1]);
    ball(paint, 58, 70, HONEY);
    const petals = dots('9,85 16,88 19,84 47,87 53,84 42,83');
    paint.fill(petals, rose[4]);
    paint.fill(petals.moved(1, 0), rose[3]);
  },
};

export const windowPerch: Drawing = {
  height: 52,
  draw(paint) {
    paint.shadow(oval(2, 45, 33, 9));
    paint.fill(path('29,19 32,14 32,7'), ink[2]);
    paint.sprite(28, 2, BLUEBIRD);
    paint.solid(area('27,22 30,22 6,51 3,51'), OAK);
    paint.solid(area('2,22 5,22 29,51 26,51'), PINE);
    paint.fill(box(15, 37, 2, 1), wood[0]);
    const sling = oval(2, 14, 28, 19);
    paint.solid(
      sling.where((_, y) => y > 21),
      MINT,
      2
    );
    paint.fill(
      sling.where((x, y) => y > 21 && x % 6 < 2),
      cream[3]
    );
    paint.solid(oval(0, 15, 32, 12, 2.5), PINE);
    const seat = oval(2, 17, 28, 8, 2.5);
    paint.fill(seat, teal[3]);
    paint.fill(
      seat.where(x => x % 6 < 2),
      cream[3]
    );
    paint.darken(seat.minus(seat.moved(1, 3)));
    paint.darken(seat.minus(seat.moved(0, 1)));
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
    paint.fill(path('14,5 16,7 16,11'), wood[1]);
    paint.sprite(15, 12, TOY_FISH);
    paint.solid(oval(2, 1, 12, 5, 3), MINT, 2);
  },
};

export const cactusScratcher: Drawing = {
  height: 43,
  draw(paint) {
    paint.shadow(oval(2, 37, 18, 8));
    const cactus = box(4, 4, 8, 30, 3)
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
    paint.solid(box(1, 32, 14, 3), ORANGE);
    paint.fill(
      box(3, 38, 10, 2).where((x, y) => (x + y) % 2 === 0),
      cream[3]
    );
    paint.sprite(6, 1, CACTUS_FLOWER);
  },
};
