// A pair of tied-back curtains on a rod. An open window blows their hems out.

import { mirrored, type PixelImage } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { outline } from '../../pixels/shapes';
import type { Ambience } from '../ambience';
import { WINDOW } from '../geometry';
import { legendOf } from './materials';
import { Painter, steps } from './painter';
import type { CurtainStyle } from './styles/types';

const LEFT = WINDOW.x - 13;
const RIGHT = WINDOW.x + WINDOW.width + 13;
const TOP = WINDOW.y - 5;
const LENGTH = 64;
const TIE_Y = 38;
const FOLDS = 3;
const DRAPE = { x: -8, y: 0, width: 28, height: LENGTH + 1 };

const VALANCE = `
  eeeeeeeee
  llbbllbbs
  llbbllbbs
  llbbllbbs
  lbbbbbbbs
  wbbbbbbsw
  .wsssssw.
  ..wwwww..`;

function widthAt(y: number): number {
  if (y < TIE_Y) return Math.round(18 - 11 * (y / TIE_Y) ** 2.6);
  return Math.min(11, 7 + Math.floor(Math.max(0, y - TIE_Y - 2) / 3));
}

function swingAt(y: number, breeze: number): number {
  const belowTie = Math.max(0, y - TIE_Y) / (LENGTH - TIE_Y);
  return Math.round(breeze * belowTie ** 2);
}

function drawDrape(style: CurtainStyle, breeze: number): PixelImage {
  const paint = new Painter(DRAPE);
  for (let y = 0; y < LENGTH; y++) {
    const width = widthAt(y);
    const { light, base, shade } = (y % 8 > 3 && style.stripe) || style.cloth;
    for (let x = 0; x < width; x++) {
      const fold = ((x * FOLDS) / width) % 1;
      if (y === LENGTH - 1 && fold > 0.6) continue;
      const hex = fold < 0.2 ? light : fold < 0.66 ? base : shade;
      paint.dot(x - swingAt(y, breeze), y, hex);
    }
  }
  outline(paint.image, style.cloth.edge);
  paint.block(-1, TIE_Y, 10, 4, style.tie, 1);
  return paint.image;
}

export function paintCurtains(
  paint: Painter,
  style: CurtainStyle,
  { temperature }: Ambience
): void {
  const breeze = temperature === 'hot' ? 6 : 0;
  const drape = drawDrape(style, breeze);
  for (let y = 2; y < LENGTH + 2; y++) {
    paint.shadow(RIGHT - 6 + swingAt(y, breeze), TOP + y, 9, 1);
  }
  paint.stamp(drape, LEFT + DRAPE.x, TOP);
  paint.stamp(mirrored(drape), RIGHT - DRAPE.x - DRAPE.width, TOP);

  const { rod, tie, cloth } = style;
  paint.box(LEFT - 3, TOP - 2, RIGHT - LEFT + 6, 3, rod.base, rod.edge);
  for (const x of [LEFT - 6, RIGHT + 1]) paint.block(x, TOP - 3, 5, 5, tie, 1);
  if (!style.hasValance) return;
  for (const x of steps(LEFT, RIGHT, 9)) {
    paint.grid(x, TOP - 3, VALANCE, {
      ...legendOf(cloth),
      w: PALETTE.cream[4],
    });
  }
}
