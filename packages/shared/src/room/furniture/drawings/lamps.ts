// Paper lamps for the floor and the wall.

import { PALETTE } from '../../../pixels/palette';
import { CORAL, HONEY, WALNUT } from '../painting/materials';
import type { Drawing, Painter } from '../painting/painter';
import { box, oval, path } from '../painting/shape';

const { cream, rose, straw, wood } = PALETTE;

/** A paper globe whose ribs curve down towards the viewer. */
function paperShade(
  paint: Painter,
  top: number,
  width: number,
  height: number
): void {
  const globe = oval(8 - width / 2, top, width, height, 2.4);
  paint.solid(globe, [wood[2], cream[2], cream[4], cream[4]], 2);
  paint.fill(oval(4, top + 4, 8, height - 7), straw[5]);
  paint.fill(
    globe.where(
      (x, y) => (y - top - (Math.abs(x - 7.5) < 6 ? 1 : 0)) % 4 === 2
    ),
    cream[2]
  );
  paint.solid(box(5, top - 1, 6, 1), WALNUT);
  paint.solid(box(5, top + height, 6, 1), WALNUT);
}

export const paperLantern: Drawing = {
  height: 23,
  draw(paint) {
    paint.shadow(oval(1, 18, 18, 6));
    for (const x of [4, 11]) paint.solid(box(x, 17, 1, 4), WALNUT);
    paperShade(paint, 2, 16, 15);
  },
};

export const floorLamp: Drawing = {
  height: 60,
  draw(paint) {
    paint.shadow(oval(2, 55, 17, 6));
    paint.solid(oval(2, 54, 12, 4), WALNUT);
    paint.solid(box(7, 22, 2, 33), [wood[0], wood[2], wood[3], wood[3]]);
    paperShade(paint, 2, 18, 20);
    paint.fill(box(12, 22, 1, 7), rose[0]);
    paint.fill(box(12, 29, 1, 3), rose[1]);
  },
};

export const lanternString: Drawing = {
  height: 16,
  draw(paint) {
    paint.fill(path('0,0 6,2 18,4 29,4 41,2 47,0'), wood[1]);
    [CORAL, HONEY, CORAL, HONEY].forEach((paper, index) => {
      const x = 3 + index * 11;
      const y = index === 0 || index === 3 ? 4 : 6;
      const lantern = oval(x, y, 8, 7, 2.4);
      paint.shadow(lantern.moved(2, 2));
      paint.solid(lantern, paper);
      paint.lighten(box(x + 3, y + 1, 2, 5));
      paint.fill(box(x + 3, y + 2, 2, 3), straw[5]);
      paint.fill(
        box(x + 2, y - 1, 4, 1).plus(box(x + 2, y + 7, 4, 1)),
        wood[0]
      );
      paint.fill(box(x + 3, y + 8, 2, 2), rose[1]);
    });
  },
};
