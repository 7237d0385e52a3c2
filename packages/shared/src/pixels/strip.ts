// Lays a clip's frames side by side. A frame that comes up again is drawn once.

import { createImage, stamp, type Clip, type PixelImage } from './image';

interface Strip {
  /** Differs from clip to clip. */
  id: number;
  image: PixelImage;
  /** For each frame of the clip, the column where it starts. */
  lefts: number[];
}

const strips = new WeakMap<Clip, Strip>();
let stripCount = 0;

export function sideBySide(frames: readonly PixelImage[]): PixelImage {
  const { width = 0, height = 0 } = frames[0] ?? {};
  const image = createImage(width * frames.length, height);
  frames.forEach((frame, index) => stamp(image, frame, index * width, 0));
  return image;
}

function layOut({ frames }: Clip): Strip {
  const distinct = [...new Set(frames)];
  const lefts = frames.map(frame => distinct.indexOf(frame) * frame.width);
  return { id: stripCount++, image: sideBySide(distinct), lefts };
}

export function stripOf(clip: Clip): Strip {
  const strip = strips.get(clip) ?? layOut(clip);
  strips.set(clip, strip);
  return strip;
}
