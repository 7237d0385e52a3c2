// Paints shapes and grids in the room's style: coloured outlines, light from
// the top left, shadows to the lower right.

import {
  colorOf,
  getPixel,
  setPixel,
  stamp,
  type Color,
  type PixelImage,
} from '../../../pixels/image';
import { PALETTE } from '../../../pixels/palette';
import type { Material } from './materials';
import { paletteGrid, spriteImage, type Sprite } from './paletteGrid';
import type { Shape } from './shape';

/** Translucent, so it suits any floor, rug or wall. */
export const CONTACT_SHADOW = `${PALETTE.ink[0]}40`;

/**
 * How one item is painted. x runs from the footprint's left edge, and y runs
 * down to `height` at its bottom edge, so a spot's lift is `height - y`.
 */
export interface Drawing {
  height: number;
  draw(paint: Painter, state: { empty: boolean }): void;
  /** The part of the picture that covers a cat inside the item. */
  front?(): Shape;
}

const RAMPS: readonly (readonly string[])[] = Object.values(PALETTE);

function rampNeighbours(direction: 1 | -1): Map<Color, Color> {
  return new Map(
    RAMPS.flatMap(ramp =>
      ramp.map(
        (hex, step) =>
          [colorOf(hex), colorOf(ramp[step + direction] ?? hex)] as const
      )
    )
  );
}

const DARKER = rampNeighbours(-1);
const LIGHTER = rampNeighbours(1);

export class Painter {
  /** `margin` is the room left of x = 0 and above y = 0, for overhangs. */
  constructor(
    private readonly image: PixelImage,
    private readonly margin: number
  ) {}

  fill(shape: Shape, hex: string): void {
    const color = colorOf(hex);
    shape.forEach((x, y) => this.set(x, y, color));
  }

  /** An outlined, lit form whose lowest `depth` rows are in shade. */
  solid(shape: Shape, material: Material, depth = 1): void {
    this.fill(shape.grown(), material[0]);
    this.face(shape, material, depth);
  }

  /** Like `solid`, without the outline. */
  face(shape: Shape, material: Material, depth = 1): void {
    const shade = colorOf(material[1]);
    const base = colorOf(material[2]);
    const light = colorOf(material[3]);
    shape.forEach((x, y) => {
      const isShaded = !shape.has(x, y + depth) || !shape.has(x + 1, y);
      const isLit = !shape.has(x - 1, y - 1) || !shape.has(x, y - 1);
      this.set(x, y, isShaded ? shade : isLit ? light : base);
    });
  }

  /** Paint it first: it replaces whatever is under it. */
  shadow(shape: Shape): void {
    this.fill(shape, CONTACT_SHADOW);
  }

  darken(shape: Shape): void {
    this.swap(shape, DARKER);
  }

  lighten(shape: Shape): void {
    this.swap(shape, LIGHTER);
  }

  /** Stamps a grid in the letters of `paletteGrid`. */
  grid(x: number, y: number, grid: string): void {
    stamp(this.image, paletteGrid(grid), x + this.margin, y + this.margin);
  }

  /** x and y place the grid; the outline falls outside it. */
  sprite(x: number, y: number, sprite: Sprite): void {
    const offset = this.margin - 1;
    stamp(this.image, spriteImage(sprite), x + offset, y + offset);
  }

  private swap(shape: Shape, swaps: Map<Color, Color>): void {
    shape.forEach((x, y) => {
      const color = swaps.get(
        getPixel(this.image, x + this.margin, y + this.margin)
      );
      if (color !== undefined) this.set(x, y, color);
    });
  }

  private set(x: number, y: number, color: Color): void {
    setPixel(this.image, x + this.margin, y + this.margin, color);
  }
}
