// Draws in scene coordinates onto an image that shows any part of the scene.

import { remembered } from '../../cache/remembered';
import {
  CLEAR,
  createImage,
  fromGrid,
  getPixel,
  setPixel,
  stamp,
  type PixelImage,
} from '../../pixels/image';
import * as shapes from '../../pixels/shapes';
import type { Material } from './materials';
import { hasOwnLight, TONES } from './tones';

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Area = [x: number, y: number, width: number, height: number];

const shadowOf = remembered(TONES.shadow);

/** `from`, `from + step` and so on, stopping short of `to`. */
export function steps(from: number, to: number, step: number): number[] {
  const length = Math.max(0, Math.ceil((to - from) / step));
  return Array.from({ length }, (_, index) => from + index * step);
}

/** A whole number below `limit`, fixed for a place whatever the bounds are. */
export function scatter(x: number, y: number, limit: number): number {
  const mixed = Math.imul(x + 131, 0x27d4eb2d) ^ Math.imul(y + 71, 0x165667b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 9) % limit;
}

/** The item at `index`, going round the list in either direction. */
export function cycle<const Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  index: number
): Items[number] {
  const { length } = items;
  return items[((Math.floor(index) % length) + length) % length] ?? items[0];
}

export class Painter {
  readonly image: PixelImage;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;

  constructor(
    { x, y, width, height }: Bounds,
    image = createImage(width, height)
  ) {
    this.image = image;
    this.left = x;
    this.top = y;
    this.right = x + width;
    this.bottom = y + height;
  }

  /** A painter for the same image whose origin is at this point. */
  from(x: number, y: number): Painter {
    const { width, height } = this.image;
    const bounds = { x: this.left - x, y: this.top - y, width, height };
    return new Painter(bounds, this.image);
  }

  /** Each x at which a pattern repeats, enough to cover the image. */
  across(period: number, offset = 0): number[] {
    const first = Math.floor((this.left - offset) / period) - 1;
    return steps(first * period + offset, this.right + period, period);
  }

  /** A stripe across the whole image. */
  band(y: number, height: number, hex: string): void {
    this.rect(this.left, y, this.image.width, height, hex);
  }

  /** One-pixel stripes across the whole image, from `y` down. */
  moulding(y: number, rows: readonly string[]): void {
    rows.forEach((hex, row) => this.band(y + row, 1, hex));
  }

  dot(x: number, y: number, hex: string): void {
    shapes.dot(this.image, x - this.left, y - this.top, hex);
  }

  rect(x: number, y: number, width: number, height: number, hex: string): void {
    shapes.rect(this.image, x - this.left, y - this.top, width, height, hex);
  }

  rounded(...[x, y, ...rest]: [...Area, hex: string, radius?: number]): void {
    shapes.roundedRect(this.image, x - this.left, y - this.top, ...rest);
  }

  box(
    ...[x, y, ...rest]: [...Area, fill: string, edge: string, radius?: number]
  ): void {
    shapes.box(this.image, x - this.left, y - this.top, ...rest);
  }

  ellipse(...[x, y, ...rest]: [...Area, hex: string]): void {
    shapes.ellipse(this.image, x - this.left, y - this.top, ...rest);
  }

  line(x: number, y: number, toX: number, toY: number, hex: string): void {
    const { image, left, top } = this;
    shapes.line(image, x - left, y - top, toX - left, toY - top, hex);
  }

  /** A shape centred on `x` that widens evenly from top to bottom. */
  taper(
    x: number,
    y: number,
    [topWidth, bottomWidth]: readonly [number, number],
    height: number,
    hex: string
  ): void {
    const growth = (bottomWidth - topWidth) / Math.max(1, height - 1);
    for (let row = 0; row < height; row++) {
      const half = Math.round((topWidth + growth * row) / 2);
      this.rect(x - half, y + row, half * 2, 1, hex);
    }
  }

  /** A string that droops by `sag` between two level points. */
  swag(x: number, y: number, width: number, sag: number, hex: string): void {
    for (let along = 0; along < width; along++) {
      this.dot(x + along, y + droop(along, width, sag), hex);
    }
  }

  /** An outlined box, lit from the top left. */
  block(
    ...[x, y, width, height, material, radius = 0]: [
      ...Area,
      material: Material,
      radius?: number,
    ]
  ): void {
    const { edge, shade, base, light } = material;
    this.box(x, y, width, height, shade, edge, radius);
    this.rounded(x + 1, y + 1, width - 3, height - 3, light, radius - 1);
    this.rounded(x + 2, y + 2, width - 4, height - 4, base, radius - 1);
  }

  stamp(image: PixelImage, x: number, y: number): void {
    stamp(this.image, image, x - this.left, y - this.top);
  }

  grid(
    x: number,
    y: number,
    grid: string,
    legend: Readonly<Record<string, string>>
  ): void {
    this.stamp(fromGrid(grid, legend), x, y);
  }

  /** Darkens what is already painted, except lights and the outdoors. */
  shadow(x: number, y: number, width: number, height: number): void {
    const { image, left, top } = this;
    for (let row = y - top; row < y - top + height; row++) {
      for (let column = x - left; column < x - left + width; column++) {
        const color = getPixel(image, column, row);
        if (color === CLEAR || hasOwnLight(color)) continue;
        setPixel(image, column, row, shadowOf(color));
      }
    }
  }

  shadowBand(y: number, height: number): void {
    this.shadow(this.left, y, this.image.width, height);
  }
}

/** How far a swag hangs at a point along it. */
export function droop(along: number, width: number, sag: number): number {
  return Math.round((4 * sag * along * (width - along)) / width ** 2);
}
