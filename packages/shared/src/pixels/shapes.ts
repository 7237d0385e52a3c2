// The drawing kit for scenery and furniture. Colours are hex strings,
// coordinates are whole pixels, and whatever leaves the image is clipped.

import {
  CLEAR,
  colorOf,
  getPixel,
  setPixel,
  type Color,
  type PixelImage,
} from './image';

export type Vertex = readonly [x: number, y: number];

function fillRow(
  image: PixelImage,
  x: number,
  y: number,
  width: number,
  color: Color
): void {
  const from = Math.max(0, x);
  const to = Math.min(image.width, x + width);
  if (y < 0 || y >= image.height || from >= to) return;
  image.pixels.fill(color, y * image.width + from, y * image.width + to);
}

export function rect(
  image: PixelImage,
  x: number,
  y: number,
  width: number,
  height: number,
  hex: string
): void {
  const color = colorOf(hex);
  for (let row = y; row < y + height; row++) {
    fillRow(image, x, row, width, color);
  }
}

export function dot(
  image: PixelImage,
  x: number,
  y: number,
  hex: string
): void {
  setPixel(image, x, y, colorOf(hex));
}

/** `radius` is how many pixels each corner loses along an edge. */
export function roundedRect(
  image: PixelImage,
  x: number,
  y: number,
  width: number,
  height: number,
  hex: string,
  radius = 1
): void {
  const color = colorOf(hex);
  for (let row = 0; row < height; row++) {
    const fromEdge = Math.min(row, height - 1 - row);
    const inset =
      fromEdge < radius ? Math.ceil((radius - fromEdge) ** 2 / radius) : 0;
    fillRow(image, x + inset, y + row, width - 2 * inset, color);
  }
}

/** A filled box whose one-pixel `edge` lies inside the given size. */
export function box(
  image: PixelImage,
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  edge: string,
  radius = 0
): void {
  roundedRect(image, x, y, width, height, edge, radius);
  roundedRect(image, x + 1, y + 1, width - 2, height - 2, fill, radius - 1);
}

/** The ellipse that fits the given box. */
export function ellipse(
  image: PixelImage,
  x: number,
  y: number,
  width: number,
  height: number,
  hex: string
): void {
  const color = colorOf(hex);
  for (let row = 0; row < height; row++) {
    const rise = (2 * row + 1) / height - 1;
    const inset = Math.round((width / 2) * (1 - Math.sqrt(1 - rise * rise)));
    fillRow(image, x + inset, y + row, width - 2 * inset, color);
  }
}

/** Both ends are drawn. */
export function line(
  image: PixelImage,
  fromX: number,
  fromY: number,
  toX: number,
  toY: number,
  hex: string
): void {
  const color = colorOf(hex);
  const steps = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1);
  for (let step = 0; step <= steps; step++) {
    setPixel(
      image,
      fromX + Math.round(((toX - fromX) * step) / steps),
      fromY + Math.round(((toY - fromY) * step) / steps),
      color
    );
  }
}

/** Vertices are pixel corners: (0,0) (2,0) (2,2) (0,2) fills four pixels. */
export function polygon(
  image: PixelImage,
  vertices: readonly Vertex[],
  hex: string
): void {
  const color = colorOf(hex);
  const heights = vertices.map(([, y]) => y);
  const bottom = Math.max(...heights);
  for (let y = Math.floor(Math.min(...heights)); y < bottom; y++) {
    const edges = edgesCrossing(vertices, y + 0.5);
    for (let index = 0; index < edges.length; index += 2) {
      const [from = 0, to = 0] = edges.slice(index);
      fillRow(image, from, y, to - from, color);
    }
  }
}

function edgesCrossing(vertices: readonly Vertex[], y: number): number[] {
  const crossings: number[] = [];
  vertices.forEach(([fromX, fromY], index) => {
    const [toX, toY] = vertices[(index + 1) % vertices.length] ?? [0, 0];
    if (fromY < y === toY < y) return;
    crossings.push(
      Math.round(fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY))
    );
  });
  return crossings.sort((a, b) => a - b);
}

/** Rings everything drawn so far, so leave the layer a one-pixel margin. */
export function outline(layer: PixelImage, hex: string): void {
  const color = colorOf(hex);
  const before = { ...layer, pixels: layer.pixels.slice() };
  const isDrawn = (x: number, y: number) => getPixel(before, x, y) !== CLEAR;
  for (let y = 0; y < layer.height; y++) {
    for (let x = 0; x < layer.width; x++) {
      if (isDrawn(x, y)) continue;
      const touches =
        isDrawn(x - 1, y) ||
        isDrawn(x + 1, y) ||
        isDrawn(x, y - 1) ||
        isDrawn(x, y + 1);
      if (touches) setPixel(layer, x, y, color);
    }
  }
}
