// The round glimpse of street inside the watch's ring. Without it a black cat
// would vanish on a black screen.

import {
  CLEAR,
  createImage,
  stamp,
  type Clip,
  type PixelImage,
} from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { dot, ellipse, rect } from '../pixels/shapes';

export const PORTHOLE_SIZE = 44;

const PAVEMENT_TOP = 32;
const SLAB_WIDTH = 12;

const { cream, leaf, rose, sky } = PALETTE;

export interface Figure {
  frames: readonly PixelImage[];
  x: number;
  y: number;
}

function drawStreet(scroll: number): PixelImage {
  const street = createImage(PORTHOLE_SIZE, PORTHOLE_SIZE);
  rect(street, 0, 0, PORTHOLE_SIZE, PAVEMENT_TOP, sky[0]);
  rect(street, 0, 14, PORTHOLE_SIZE, 1, sky[1]);
  rect(street, 0, 16, PORTHOLE_SIZE, PAVEMENT_TOP, sky[1]);
  ellipse(street, 29, 7, 7, 5, cream[4]);
  ellipse(street, 25, 9, 15, 3, cream[4]);
  for (let x = -SLAB_WIDTH - scroll; x < PORTHOLE_SIZE; x += SLAB_WIDTH) {
    ellipse(street, x, 23, 14, 12, leaf[3]);
    ellipse(street, x - 5, 27, 14, 10, leaf[2]);
    dot(street, x + 8, 26, rose[4]);
  }
  rect(street, 0, PAVEMENT_TOP, PORTHOLE_SIZE, PORTHOLE_SIZE, cream[2]);
  rect(street, 0, PAVEMENT_TOP, PORTHOLE_SIZE, 1, cream[3]);
  rect(street, 0, 38, PORTHOLE_SIZE, 1, cream[1]);
  for (let x = -scroll; x < PORTHOLE_SIZE; x += SLAB_WIDTH) {
    rect(street, x, 33, 1, 5, cream[1]);
    rect(street, x + SLAB_WIDTH / 2, 39, 1, 5, cream[1]);
  }
  return street;
}

/** A moving street passes by one slab in each loop, so that it has no seam. */
export function drawPorthole(
  figures: readonly Figure[],
  { frames, frameMs }: Omit<Clip, 'loops'>,
  isMoving = false
): Clip {
  const opening = createImage(PORTHOLE_SIZE, PORTHOLE_SIZE);
  ellipse(opening, 0, 0, PORTHOLE_SIZE, PORTHOLE_SIZE, sky[0]);

  function drawFrame(loop: number): PixelImage {
    const view = drawStreet(isMoving ? Math.floor(loop * SLAB_WIDTH) : 0);
    for (const figure of figures) {
      const frame = figure.frames[Math.floor(loop * figure.frames.length)];
      if (frame) stamp(view, frame, figure.x, figure.y);
    }
    const pixels = view.pixels.map((color, index) =>
      opening.pixels[index] ? color : CLEAR
    );
    return { ...view, pixels };
  }

  return {
    frames: frames.map((_, index) => drawFrame((index + 0.5) / frames.length)),
    frameMs,
    loops: true,
  };
}
