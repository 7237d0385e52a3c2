// Turns pixels into one SVG path a colour, which stays sharp at any scale.

import { CLEAR, hexOf, type Color, type PixelImage } from './image';

interface ColorPath {
  fill: string;
  d: string;
}

const traced = new WeakMap<PixelImage, ColorPath[]>();

/** Remembered per image, so do not draw into an image after tracing it. */
export function tracePaths(image: PixelImage): ColorPath[] {
  const paths = traced.get(image) ?? traceRectangles(image);
  traced.set(image, paths);
  return paths;
}

function traceRectangles({ width, height, pixels }: PixelImage): ColorPath[] {
  const left = pixels.slice();
  const outlines = new Map<Color, string[]>();
  const runLength = (start: number, color: Color, most: number) => {
    let length = 0;
    while (length < most && left[start + length] === color) length++;
    return length;
  };

  for (let start = 0; start < left.length; start++) {
    const color = left[start] ?? CLEAR;
    if (color === CLEAR) continue;
    const x = start % width;
    const y = (start - x) / width;
    const across = runLength(start, color, width - x);
    let down = 1;
    for (
      let row = start + width;
      y + down < height && runLength(row, color, across) === across;
      row += width
    ) {
      for (let at = row; at < row + across; at++) left[at] = CLEAR;
      down++;
    }
    let rectangles = outlines.get(color);
    if (!rectangles) outlines.set(color, (rectangles = []));
    rectangles.push(`M${x} ${y}h${across}v${down}h-${across}z`);
    start += across - 1;
  }
  // A string grown piece by piece would keep every piece in memory.
  return [...outlines].map(([color, rectangles]) => ({
    fill: hexOf(color),
    d: rectangles.join(''),
  }));
}
