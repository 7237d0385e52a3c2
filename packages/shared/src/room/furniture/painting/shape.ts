// Sets of pixels that can be combined, moved and patterned before painting.

import { createImage, type PixelImage } from '../../../pixels/image';
import { line, polygon, rect, type Vertex } from '../../../pixels/shapes';

type PixelTest = (x: number, y: number) => boolean;

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A mask only tells drawn from clear, so any colour will do. */
const MARK = '#ffffff';

export class Shape {
  constructor(
    private readonly left: number,
    private readonly top: number,
    private readonly mask: PixelImage
  ) {}

  has(x: number, y: number): boolean {
    // Asked several times for each painted pixel, so it reads the mask directly.
    const { width, height, pixels } = this.mask;
    const column = x - this.left;
    const row = y - this.top;
    if (column < 0 || row < 0 || column >= width || row >= height) return false;
    return Boolean(pixels[row * width + column]);
  }

  forEach(visit: (x: number, y: number) => void): void {
    const { width, height, pixels } = this.mask;
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (pixels[y * width + x]) visit(this.left + x, this.top + y);
      }
    }
  }

  moved(right: number, down: number): Shape {
    return new Shape(this.left + right, this.top + down, this.mask);
  }

  where(test: PixelTest): Shape {
    return select(this.bounds(), (x, y) => this.has(x, y) && test(x, y));
  }

  within(other: Shape): Shape {
    return this.where((x, y) => other.has(x, y));
  }

  minus(other: Shape): Shape {
    return this.where((x, y) => !other.has(x, y));
  }

  plus(other: Shape): Shape {
    const ours = this.bounds();
    const theirs = other.bounds();
    const both = {
      left: Math.min(ours.left, theirs.left),
      top: Math.min(ours.top, theirs.top),
      right: Math.max(ours.right, theirs.right),
      bottom: Math.max(ours.bottom, theirs.bottom),
    };
    return select(both, (x, y) => this.has(x, y) || other.has(x, y));
  }

  /** One pixel larger all round, with the corners left soft. */
  grown(): Shape {
    return select(
      this.bounds(1),
      (x, y) =>
        this.has(x, y) ||
        this.has(x - 1, y) ||
        this.has(x + 1, y) ||
        this.has(x, y - 1) ||
        this.has(x, y + 1)
    );
  }

  private bounds(margin = 0): Bounds {
    return {
      left: this.left - margin,
      top: this.top - margin,
      right: this.left + this.mask.width + margin,
      bottom: this.top + this.mask.height + margin,
    };
  }
}

function select({ left, top, right, bottom }: Bounds, test: PixelTest): Shape {
  const mask = createImage(right - left, bottom - top);
  let index = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++)
      mask.pixels[index++] = test(x, y) ? 1 : 0;
  }
  return new Shape(left, top, mask);
}

/** Corners follow a circle, which looks softer on upholstery than a bevel. */
export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0
): Shape {
  return symmetric(x, y, width, height, row => {
    const rise = radius - Math.min(row, height - 1 - row);
    return rise > 0
      ? Math.ceil(radius - Math.sqrt(radius ** 2 - rise ** 2))
      : 0;
  });
}

/** A `plumpness` of 2 is an ellipse; more fills the corners, like a pillow. */
export function oval(
  x: number,
  y: number,
  width: number,
  height: number,
  plumpness = 2
): Shape {
  return symmetric(x, y, width, height, row => {
    const rise = Math.abs((2 * row + 1) / height - 1);
    const reach = (1 - rise ** plumpness) ** (1 / plumpness);
    return Math.round((width / 2) * (1 - reach));
  });
}

function symmetric(
  x: number,
  y: number,
  width: number,
  height: number,
  insetOf: (row: number) => number
): Shape {
  const mask = createImage(width, height);
  for (let row = 0; row < height; row++) {
    const inset = insetOf(row);
    rect(mask, inset, row, width - 2 * inset, 1, MARK);
  }
  return new Shape(x, y, mask);
}

/** The area inside pixel corners written as in SVG: `0,0 4,0 2,3`. */
export function area(points: string): Shape {
  return traced(points, (mask, vertices) => polygon(mask, vertices, MARK));
}

/** A one-pixel line through pixels written as in SVG: `0,0 4,0 2,3`. */
export function path(points: string): Shape {
  return traced(points, (mask, vertices) =>
    vertices.forEach((from, index) => {
      const to = vertices[index + 1] ?? from;
      line(mask, ...from, ...to, MARK);
    })
  );
}

/** Single pixels written as in SVG: `0,0 4,0 2,3`. */
export function dots(points: string): Shape {
  return traced(points, (mask, vertices) =>
    vertices.forEach(([x, y]) => rect(mask, x, y, 1, 1, MARK))
  );
}

function traced(
  points: string,
  trace: (mask: PixelImage, vertices: Vertex[]) => void
): Shape {
  const vertices = points.split(' ').map(point => {
    const [x = 0, y = 0] = point.split(',').map(Number);
    return { x, y };
  });
  const across = vertices.map(({ x }) => x);
  const down = vertices.map(({ y }) => y);
  const left = Math.min(...across);
  const top = Math.min(...down);
  const mask = createImage(
    Math.max(...across) - left + 1,
    Math.max(...down) - top + 1
  );
  trace(
    mask,
    vertices.map(({ x, y }) => [x - left, y - top])
  );
  return new Shape(left, top, mask);
}
