// The in-memory picture that all art is drawn into, and its basic operations.

/** 0xRRGGBBAA. */
export type Color = number;

export const CLEAR: Color = 0;

export interface PixelImage {
  readonly width: number;
  readonly height: number;
  /** Row by row from the top left. */
  readonly pixels: Uint32Array;
}

export interface Point {
  x: number;
  y: number;
}

/** Frames of one size, shown one after another. */
export interface Clip {
  frames: readonly PixelImage[];
  frameMs: number;
  loops: boolean;
}

/** From `#rrggbb` or `#rrggbbaa`. */
export function colorOf(hex: string): Color {
  return parseInt(hex.slice(1).padEnd(8, 'f'), 16);
}

/** As `#rrggbb`, with the alpha added only when it is not opaque. */
export function hexOf(color: Color): string {
  return `#${color.toString(16).padStart(8, '0').replace(/ff$/, '')}`;
}

export function createImage(width: number, height: number): PixelImage {
  return { width, height, pixels: new Uint32Array(width * height) };
}

function contains(image: PixelImage, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < image.width && y < image.height;
}

export function getPixel(image: PixelImage, x: number, y: number): Color {
  return contains(image, x, y)
    ? (image.pixels[y * image.width + x] ?? CLEAR)
    : CLEAR;
}

export function setPixel(
  image: PixelImage,
  x: number,
  y: number,
  color: Color
): void {
  if (contains(image, x, y)) image.pixels[y * image.width + x] = color;
}

/** Copies every pixel of `source` that is not clear onto `target`. */
export function stamp(
  target: PixelImage,
  source: PixelImage,
  left: number,
  top: number
): void {
  const { pixels, width, height } = source;
  const firstX = Math.max(0, -left);
  const endX = Math.min(width, target.width - left);
  const endY = Math.min(height, target.height - top);
  for (let y = Math.max(0, -top); y < endY; y++) {
    const row = (top + y) * target.width + left;
    for (let x = firstX; x < endX; x++) {
      const color = pixels[y * width + x];
      if (color) target.pixels[row + x] = color;
    }
  }
}

export function mirrored(image: PixelImage): PixelImage {
  const pixels = image.pixels.slice();
  for (let start = 0; start < pixels.length; start += image.width) {
    pixels.subarray(start, start + image.width).reverse();
  }
  return { ...image, pixels };
}

/** Clear pixels stay clear. */
export function recolored(
  image: PixelImage,
  swap: (color: Color) => Color
): PixelImage {
  return {
    ...image,
    pixels: image.pixels.map(color => (color === CLEAR ? CLEAR : swap(color))),
  };
}

/** The rows of a text grid, without its indentation and blank edge lines. */
export function gridRows(grid: string): string[] {
  return grid.trim().split(/\s*\n\s*/);
}

/** Reads a text grid. `legend` maps letters to hex colours; `.` is clear. */
export function fromGrid(
  grid: string,
  legend: Readonly<Record<string, string>>
): PixelImage {
  const rows = gridRows(grid);
  const image = createImage(
    Math.max(...rows.map(row => row.length)),
    rows.length
  );
  rows.forEach((row, y) => {
    [...row].forEach((letter, x) => {
      if (letter === '.') return;
      const hex = legend[letter];
      if (!hex) throw new Error(`No colour for "${letter}" in row ${y}`);
      setPixel(image, x, y, colorOf(hex));
    });
  });
  return image;
}
