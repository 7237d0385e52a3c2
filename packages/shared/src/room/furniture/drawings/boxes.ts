// Things to hide in. Each front reaches the chin of a cat peeking out.

import { PALETTE } from '../../../pixels/palette';
import { BAMBOO, CORAL, HONEY, INDIGO, OAK, PINE } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import type { Sprite } from '../painting/paletteGrid';
import { area, box, dots, oval, path } from '../painting/shape';
import { TANGERINE } from './ornaments';
import { cubby } from './parts';

const { amber, cream, leaf, straw, teal, wood } = PALETTE;

const FISH_STAMP = `
  ..gggg...g
  .gggggg.gg
  ggigggggg.
  .gggggg.gg
  ..gggg...g
`;

const SHIPPING_LABEL = `
  eeeeeee
  eqqqeee
  eeeeeee
  e2e22e2
`;

const CARP_EYE = `
  ..eee..
  .eeeee.
  ee0e0ee
  ee000ee
  ee000ee
  .eeeee.
  ..eee..
`;

const CARP_SCALE = `
  t..
  .t.
  .ts
  .ts
  .t.
  t..
`;

const LUCKY_SEAL = `
  ..q..
  .qqq.
  qqnqq
  .qqq.
  ..q..
`;

const DUMPLING: Sprite = {
  edge: cream[0],
  grid: `
    ...ec...
    ..ecec..
    .eceecd.
    eeeeeedc
    eeeeeddc
    .dddddc.
  `,
};

export const cardboardBox: Drawing = {
  height: 24,
  draw(paint) {
    paint.shadow(box(4, 14, 30, 12, 2));
    paint.solid(area('5,0 27,0 29,4 3,4'), PINE);
    paint.solid(box(2, 4, 28, 7), [wood[1], wood[2], wood[2], wood[1]]);
    paint.fill(area('3,4 7,7 29,7 29,11 3,11'), wood[1]);
    paint.solid(area('-2,2 2,4 2,11 -2,7'), PINE);
    paint.solid(area('34,2 30,4 30,11 34,7'), OAK);
    paint.solid(box(2, 11, 28, 12), [wood[0], wood[2], wood[3], wood[4]]);
    paint.fill(box(14, 11, 4, 4).plus(dots('14,15 16,15')), cream[2]);
    paint.fill(box(14, 0, 4, 3), cream[3]);
    paint.grid(4, 16, FISH_STAMP);
    paint.grid(21, 17, SHIPPING_LABEL);
  },
  front: () => box(0, 10, 32, 14),
};

export const tangerineCrate: Drawing = {
  height: 24,
  draw(paint) {
    paint.shadow(box(3, 13, 32, 13, 2));
    paint.solid(box(2, 1, 28, 10), PINE);
    cubby(paint, box(4, 3, 24, 7));
    for (const x of [6, 19, 12]) paint.sprite(x, x === 12 ? 6 : 5, TANGERINE);
    for (const y of [10, 15, 19]) paint.solid(box(2, y, 28, 4), PINE);
    for (const x of [1, 28]) {
      paint.solid(box(x, 10, 3, 13), OAK);
      paint.fill(dots('1,12 1,20').moved(x, 0), wood[0]);
    }
    paint.solid(box(9, 13, 14, 8), [teal[1], cream[3], cream[4], cream[4]]);
    paint.grid(10, 14, TANGERINE.grid);
    paint.fill(
      path('18,15 21,15').plus(path('18,17 21,17')).plus(path('18,19 19,19')),
      teal[2]
    );
  },
  front: () => box(0, 9, 32, 15),
};

const steamerMouth = () => oval(3, 5, 26, 8, 2.8);

export const bambooSteamer: Drawing = {
  height: 27,
  draw(paint) {
    paint.shadow(oval(2, 17, 34, 12));
    const rim = oval(1, 3, 30, 12, 2.6);
    const drum = rim.plus(box(1, 9, 30, 11)).plus(rim.moved(0, 11));
    paint.solid(drum, BAMBOO);
    paint.fill(
      drum.where((x, y) => x > 25 && y > 9),
      straw[3]
    );
    const hoop = (down: number) =>
      rim.moved(0, down).minus(rim.moved(0, down - 1));
    paint.fill(hoop(1), wood[3]);
    paint.fill(hoop(5), wood[4]);
    paint.fill(hoop(6), wood[2]);
    paint.fill(dots('7,16 7,17 9,16 9,17 22,22 22,23 24,21 24,22'), wood[2]);
    paint.fill(steamerMouth(), wood[2]);
    paint.fill(steamerMouth().within(steamerMouth().moved(0, 3)), leaf[3]);
    for (const x of [7, 17]) paint.sprite(x, 6, DUMPLING);
    paint.grid(14, 18, LUCKY_SEAL);
  },
  front: () => box(0, 11, 32, 16).minus(steamerMouth()),
};

const tunnelHatch = () => oval(22, 2, 24, 7, 2.8);

export const carpTunnel: Drawing = {
  height: 26,
  draw(paint) {
    paint.shadow(oval(2, 17, 64, 11, 3));
    paint.solid(area('50,7 64,1 60,13 64,25 50,20'), INDIGO);
    for (const ray of ['55,9 60,6', '55,13 58,13', '55,17 60,20'])
      paint.fill(path(ray), teal[4]);
    const body = box(5, 1, 30, 24).plus(oval(14, 1, 41, 24, 2.8));
    paint.solid(body, CORAL, 3);
    dots('24,10 24,16 29,13 34,10 34,16 39,13 44,10 44,16 49,12').forEach(
      (x, y) => paint.grid(x, y, CARP_SCALE)
    );
    const gill = path('18,1 20,6 21,13 20,19 18,24');
    paint.fill(gill, cream[4]);
    paint.fill(gill.moved(1, 0), amber[3]);
    paint.grid(12, 6, CARP_EYE);
    paint.fill(tunnelHatch().grown(), cream[3]);
    cubby(paint, tunnelHatch());
    paint.solid(oval(0, 1, 11, 24, 2.3), HONEY);
    cubby(paint, oval(2, 4, 6, 18, 2.3));
  },
  front: () => box(14, 7, 42, 19).minus(tunnelHatch()),
};
