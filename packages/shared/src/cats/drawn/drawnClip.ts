// Brings a Pixel Board drawing to life by squashing, leaning and lifting it.

import {
  CLEAR,
  createImage,
  getPixel,
  mirrored,
  setPixel,
  stamp,
  type Clip,
  type PixelImage,
} from '../../pixels/image';
import type { AnimationId } from '../animationIds';
import { HALO } from '../art/halo';
import { drawingImage } from '../drawing';
import { CAT_SIZE, type Facing } from '../look';
import { ANIMATIONS } from '../poses/animations';
import { clamp } from '../rig/grid';
import { MOTIONS, type Motion } from './motions';
import { squasher } from './squash';

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Cutout {
  art: PixelImage;
  source: Box;
  rowsToKeep(count: number): number[];
}

const HALO_ROOM = HALO.height + 1;
/** The first row that a box's front hides. */
const RIM_ROW = 21;
/** The halo is centred on this many rows at the top, taken to be the head. */
const HEAD_ROWS = 6;

function boundsOf(image: PixelImage, lastRow = CAT_SIZE): Box {
  let [left, top, right, bottom] = [CAT_SIZE, CAT_SIZE, -1, -1];
  image.pixels.forEach((color, index) => {
    const y = Math.floor(index / CAT_SIZE);
    if (color === CLEAR || y > lastRow) return;
    left = Math.min(left, index % CAT_SIZE);
    right = Math.max(right, index % CAT_SIZE);
    top = Math.min(top, y);
    bottom = y;
  });
  return {
    left,
    top,
    width: Math.max(0, right - left + 1),
    height: Math.max(0, bottom - top + 1),
  };
}

/** Where the drawing goes. One too tall to hop or wear the halo is squashed. */
function placed(source: Box, motion: Motion, headroom: number): Box {
  const room = CAT_SIZE - headroom;
  const squashed = Math.floor(Math.min(source.height, room) * motion.height);
  const height = clamp(
    squashed - (motion.exhales ? 1 : 0),
    1,
    room - motion.hop
  );
  const width = Math.min(source.width, CAT_SIZE - Math.abs(motion.lean));
  const left = clamp(
    (CAT_SIZE - width) >> 1,
    Math.max(0, motion.lean),
    CAT_SIZE - width + Math.min(0, motion.lean)
  );
  const top =
    motion.overRim === undefined
      ? CAT_SIZE - motion.hop - height
      : Math.max(headroom, RIM_ROW - Math.ceil(height * motion.overRim));
  return { left, top, width, height };
}

/** Keeps the first and last of `from` pixels, so that outlines survive. */
function sample(index: number, count: number, from: number): number {
  return count > 1 ? Math.round((index * (from - 1)) / (count - 1)) : 0;
}

function drawFrame(
  { art, source, rowsToKeep }: Cutout,
  motion: Motion,
  isAngel: boolean
): PixelImage {
  const frame = createImage(CAT_SIZE, CAT_SIZE);
  const { left, top, width, height } = placed(
    source,
    motion,
    isAngel ? HALO_ROOM : 0
  );
  rowsToKeep(height).forEach((row, y) => {
    // The head end moves as one piece, since a sheared face is unreadable.
    const lean = Math.round(motion.lean * Math.min(1, 2.5 * (1 - y / height)));

    for (let x = 0; x < width; x++) {
      const color = getPixel(
        art,
        source.left + sample(x, width, source.width),
        row
      );
      setPixel(frame, left + x - lean, top + y, color);
    }
  });
  if (isAngel) {
    const head = boundsOf(frame, top + HEAD_ROWS);
    const centred = head.left + ((head.width - HALO.width) >> 1);
    stamp(
      frame,
      HALO,
      clamp(centred, 0, CAT_SIZE - HALO.width),
      top - HALO_ROOM
    );
  }
  return frame;
}

export function drawnClip(
  drawing: string,
  isAngel: boolean,
  animation: AnimationId,
  facing: Facing
): Clip {
  const art = drawingImage(drawing);
  const source = boundsOf(art);
  const cutout = {
    art,
    source,
    rowsToKeep: squasher(art, source.top, source.height),
  };
  const { frameMs, playsOnce } = ANIMATIONS[animation];
  const frames = MOTIONS[animation].map(motion => {
    const frame = drawFrame(cutout, motion, isAngel);
    return facing === 'left' ? frame : mirrored(frame);
  });
  return { frames, frameMs, loops: !playsOnce };
}
