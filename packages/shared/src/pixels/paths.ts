// Turns pixels into one SVG path a colour, which stays sharp at any scale.

import { CLEAR, hexOf, type Color, type PixelImage } from './image';

export interface ColorPath {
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
  const outlines = new Map<Color, string>();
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
    let down = 0;
    for (
      let row = start;
      y + down < height && runLength(row, color, across) === across;
      row += width
    ) {
      left.fill(CLEAR, row, row + across);
      down++;
    }
    outlines.set(
      color,
      `${outlines.get(color) ?? ''}M${x} ${y}h${across}v${down}h-${across}z`
    );
  }
  return [...outlines].map(([color, d]) => ({ fill: hexOf(color), d }));
}
