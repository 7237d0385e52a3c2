// The window: its view, frame and sill, frosted when cold and open when hot.

import { fromGrid, mirrored, type PixelImage } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../ambience';
import { SILL_Y, WINDOW } from '../geometry';
import { snowOf, type Material } from './materials';
import { paintWindowSky } from './outdoors/sky';
import { Painter, scatter, steps } from './painter';
import type { Background, WindowStyle } from './styles/types';
import { applyTones, glowing, OUTDOORS, tagAll, TONES } from './tones';

const { width: WIDTH, height: HEIGHT } = WINDOW;
const GLASS = { x: 0, y: 0, width: WIDTH, height: HEIGHT };

const FROST = `
  m...........
  dm..........
  dm..d.......
  dmm.d.d.....
  ddmmdd......
  wdmdwddd....
  wddwmm......
  wdwddmm..d..
  wwdmmmm.dwd.
  wwddmmmm.d..
  wwwddmmmm...
  wwwwddmmmm..
  wwwwwdddmmm.
  wwwwwwdddmmm
  wwwwwwwdddmm
  wwwwwwwwdddd`;

function drawView({ paintView }: Background, ambience: Ambience): PixelImage {
  const paint = new Painter(GLASS);
  paintWindowSky(paint, ambience);
  paintView(paint, ambience);
  applyTones(paint.image, [
    TONES[ambience.light === 'night' ? 'starlit' : ambience.light],
  ]);
  tagAll(paint.image, OUTDOORS);
  return paint.image;
}

function paintBars(glass: Painter, style: WindowStyle): void {
  const { light, shade } = style.frame;
  for (const y of style.rails) {
    glass.rect(0, y - 1, WIDTH, 1, light);
    glass.rect(0, y, WIDTH, 1, shade);
  }
  for (const x of style.uprights) {
    glass.rect(x - 1, 0, 1, HEIGHT, light);
    glass.rect(x, 0, 1, HEIGHT, shade);
  }
}

/** Both casements swung outwards, so they shorten towards the middle. */
function paintOpenCasements(glass: Painter, frame: Material): void {
  const width = 13;
  const casement = new Painter({ ...GLASS, width });
  for (let x = 0; x < width; x++) {
    const inset = Math.floor(x / 2);
    const height = HEIGHT - 2 * inset;
    casement.rect(x, inset, 1, height, frame.edge);
    if (x === width - 1) continue;
    casement.rect(x, inset + 1, 1, height - 2, frame.light);
    if (x < 1 || x > width - 4) continue;
    casement.rect(x, inset + 3, 1, height - 6, glowing(PALETTE.sky[1]));
    casement.rect(x, 36 - x, 1, 2, PALETTE.cream[4]);
    casement.rect(x, HEIGHT / 2 - 1, 1, 2, frame.shade);
  }
  glass.stamp(casement.image, 0, 0);
  glass.stamp(mirrored(casement.image), WIDTH - width, 0);
}

/** Snow banks up in the corners of every pane. */
function paintDrifts(glass: Painter, style: WindowStyle, ambience: Ambience) {
  const { light: bright, shade: dim } = snowOf(ambience);
  const edges = [0, ...style.uprights, WIDTH];
  for (let x = 0; x < WIDTH; x++) {
    const fromEdge = Math.min(...edges.map(edge => Math.abs(x + 0.5 - edge)));
    const depth = Math.round(2 + 4 * Math.exp(-fromEdge / 5));
    glass.rect(x, HEIGHT - depth, 1, depth, bright);
    glass.rect(x, HEIGHT - depth + 2, 1, depth - 2, dim);
    for (const y of style.rails) {
      glass.rect(x, y - 1 - (depth >> 1), 1, depth >> 1, bright);
    }
  }
}

function paintFrost(glass: Painter, ambience: Ambience): void {
  const { light: bright, shade: dim, edge } = snowOf(ambience);
  glass.rect(0, 0, WIDTH, 1, bright);
  for (const x of steps(1, WIDTH - 2, 5)) {
    const length = 2 + scatter(x, 0, 4);
    glass.rect(x - 1, 1, 3, length >> 1, dim);
    glass.rect(x, 1, 1, length, bright);
  }
  const fern = fromGrid(FROST, { w: bright, d: dim, m: edge });
  glass.stamp(fern, 0, HEIGHT - 18);
  glass.stamp(mirrored(fern), WIDTH - fern.width, HEIGHT - 18);
}

export function paintWindow(
  paint: Painter,
  background: Background,
  ambience: Ambience
): void {
  const style = background.window;
  const glass = paint.from(WINDOW.x, WINDOW.y);
  glass.block(-4, -4, WIDTH + 8, HEIGHT + 8, style.frame);
  glass.rect(-1, -1, WIDTH + 2, HEIGHT + 2, style.frame.edge);
  glass.stamp(drawView(background, ambience), 0, 0);
  if (ambience.temperature === 'hot') {
    paintOpenCasements(glass, style.frame);
    return;
  }
  if (ambience.temperature === 'cold') paintFrost(glass, ambience);
  if (ambience.season === 'winter') paintDrifts(glass, style, ambience);
  paintBars(glass, style);
}

export function paintSill(paint: Painter, { sill }: WindowStyle): void {
  const width = WIDTH + 12;
  const ledge = paint.from(WINDOW.x - 6, SILL_Y);
  ledge.shadow(2, 4, width - 1, 3);
  for (const x of [9, width - 14]) ledge.block(x, 2, 5, 7, sill, 1);
  ledge.box(0, -2, width, 7, sill.shade, sill.edge, 1);
  ledge.rect(1, -1, width - 2, 2, sill.base);
  ledge.rect(1, 1, width - 2, 1, sill.light);
}
