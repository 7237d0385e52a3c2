// Furniture pictures for the room and the shop, each drawn on first use.

import {
  CLEAR,
  colorOf,
  createImage,
  getPixel,
  recolored,
  setPixel,
  type PixelImage,
} from '../../pixels/image';
import { CELL } from '../geometry';
import { furnitureKind, holdsFood } from './catalog';
import { drawingOf } from './drawings/drawingOf';
import { CONTACT_SHADOW, Painter } from './painting/painter';
import type { Shape } from './painting/shape';

export interface FurnitureArt {
  /** The whole item, with its contact shadow. */
  back: PixelImage;
  /** Drawn again over a cat that is `inside`. The same size as `back`. */
  front: PixelImage | null;
  /** The images' offset from the footprint's top left corner. */
  left: number;
  top: number;
}

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How far leaves, flaps and shadows may reach past a drawing's edges. */
const OVERHANG = 10;

const artCache = new Map<string, FurnitureArt>();
const pictureCache = new Map<string, PixelImage>();

/** `empty` shows a food dish after the meal; other items ignore it. */
export function furnitureArt(
  id: string,
  { empty = false }: { empty?: boolean } = {}
): FurnitureArt {
  const isEaten = empty && holdsFood(id);
  const key = isEaten ? `${id} empty` : id;
  const art = artCache.get(key) ?? drawArt(id, isEaten);
  artCache.set(key, art);
  return art;
}

/** The item alone, cropped and without its shadow. */
export function furniturePicture(id: string): PixelImage {
  const picture = pictureCache.get(id) ?? drawPicture(id);
  pictureCache.set(id, picture);
  return picture;
}

function drawArt(id: string, empty: boolean): FurnitureArt {
  const { columns, rows } = furnitureKind(id);
  const drawing = drawingOf(id);
  const canvas = createImage(
    columns * CELL + 2 * OVERHANG,
    drawing.height + 2 * OVERHANG
  );
  drawing.draw(new Painter(canvas, OVERHANG), { empty });

  const frame = frameAround(canvas);
  const cover = drawing.front?.().moved(OVERHANG, OVERHANG);
  return {
    back: cropped(canvas, frame),
    front: cover ? cropped(cutOut(canvas, cover), frame) : null,
    left: frame.x - OVERHANG,
    top: frame.y - OVERHANG + rows * CELL - drawing.height,
  };
}

function drawPicture(id: string): PixelImage {
  const shadow = colorOf(CONTACT_SHADOW);
  const item = recolored(furnitureArt(id).back, color =>
    color === shadow ? CLEAR : color
  );
  return cropped(item, frameAround(item));
}

function cutOut(image: PixelImage, shape: Shape): PixelImage {
  const piece = createImage(image.width, image.height);
  const shadow = colorOf(CONTACT_SHADOW);
  shape.forEach((x, y) => {
    const color = getPixel(image, x, y);
    // A translucent shadow drawn twice would show as a darker patch.
    if (color !== shadow) setPixel(piece, x, y, color);
  });
  return piece;
}

function frameAround({ width, height, pixels }: PixelImage): Frame {
  let [left, top, right, bottom] = [width, height, 0, 0];
  pixels.forEach((color, index) => {
    if (color === CLEAR) return;
    const x = index % width;
    bottom = (index - x) / width;
    top = Math.min(top, bottom);
    left = Math.min(left, x);
    right = Math.max(right, x);
  });
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

function cropped(image: PixelImage, frame: Frame): PixelImage {
  const piece = createImage(frame.width, frame.height);
  for (let row = 0; row < frame.height; row++) {
    const start = (frame.y + row) * image.width + frame.x;
    piece.pixels.set(
      image.pixels.subarray(start, start + frame.width),
      row * frame.width
    );
  }
  return piece;
}
