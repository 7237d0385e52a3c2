// Rugs, kept quiet so that cats stand out on them.

import { PALETTE } from '../../../pixels/palette';
import { MINT } from '../painting/materials';
import type { Drawing } from '../painting/painter';
import { area, box, dots, oval, path } from '../painting/shape';

const { amber, cream, leaf, rose, teal } = PALETTE;

export const waveRug: Drawing = {
  height: 48,
  draw(paint) {
    const ring = (inset: number) =>
      oval(1 + inset, 1 + inset, 94 - 2 * inset, 45 - 2 * inset, 2.6);
    paint.shadow(ring(0).moved(1, 2));
    paint.fill(ring(0).grown(), teal[0]);
    paint.fill(ring(0), teal[1]);
    paint.fill(ring(2), cream[3]);
    paint.fill(ring(3), teal[1]);
    const sea = ring(5);
    paint.fill(sea, teal[2]);
    const crest = path('1,2 2,1 3,1 4,0 7,0 8,1 9,1 10,2').plus(
      dots('5,2 6,2')
    );
    for (let row = 0; row < 8; row++) {
      for (let x = (row % 2) * 6; x < 90; x += 12) {
        paint.fill(crest.moved(x, 3 + row * 5).within(sea), teal[3]);
      }
    }
  },
};

const ROSEBUD = `
  ..s..
  xsrsx
  ..s..
`;

export const braidedRug: Drawing = {
  height: 48,
  draw(paint) {
    const ring = (inset: number) =>
      oval(1 + inset, 1 + inset, 78 - 2 * inset, 45 - 2 * inset, 2.4);
    const braid = (inset: number, hex: string) => {
      paint.fill(ring(inset), hex);
      // The twist follows the curve, so it leans the other way in each quarter.
      paint.lighten(
        ring(inset).where(
          (x, y) => (x < 40 === y < 24 ? x - y + 50 : x + y) % 5 < 2
        )
      );
    };
    paint.shadow(ring(0).moved(1, 2));
    paint.fill(ring(0).grown(), leaf[1]);
    braid(0, leaf[2]);
    paint.fill(ring(3), cream[3]);
    braid(5, rose[3]);
    paint.fill(ring(8), cream[3]);
    braid(15, teal[3]);
    paint.fill(ring(17), cream[3]);
    dots(
      '37,11 25,12 49,12 15,16 60,16 10,22 65,22 15,28 60,28 25,32 49,32 37,33 37,22'
    ).forEach((x, y) => paint.grid(x, y, ROSEBUD));
  },
};

const MAT_SCALE = `
  E.
  .E
  .E
  E.
`;

const MAT_EYE = `
  .eee.
  eeAAe
  eeAAe
  .eee.
`;

export const fishRug: Drawing = {
  height: 32,
  draw(paint) {
    const body = oval(1, 5, 37, 22);
    const fins = area('33,15 46,5 47,7 44,16 47,25 46,27 33,17')
      .plus(area('15,7 21,1 29,2 29,9'))
      .plus(area('18,25 23,30 28,30 28,23'));
    paint.shadow(body.plus(fins).moved(1, 2));
    paint.solid(fins, [teal[1], amber[3], amber[3], amber[4]]);
    for (const ray of [
      '39,14 44,9',
      '39,16 42,16',
      '39,18 44,23',
      '22,4 23,2',
      '25,5 26,3',
    ])
      paint.fill(path(ray), amber[2]);
    paint.solid(body, MINT);
    paint.fill(body.within(oval(-8, 2, 24, 28)), teal[2]);
    paint.fill(body.within(oval(-9, 2, 24, 28)), cream[3]);
    dots('18,9 18,14 18,19 23,11 23,17 28,9 28,14 28,19 32,14').forEach(
      (x, y) => paint.grid(x, y, MAT_SCALE)
    );
    paint.grid(6, 11, MAT_EYE);
    paint.fill(box(9, 17, 3, 2), rose[3]);
    paint.fill(path('2,18 4,19 5,18'), teal[1]);
  },
};
