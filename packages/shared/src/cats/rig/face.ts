// Draws eyes, nose, mouth and blush in colours that show on the fur beneath.

import { colorOf, type Color } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { EYES, MOUTHS, WRINKLES } from '../art/faces';
import type { Breed } from '../breeds';
import type { HeadPose } from '../poses/pose';
import type { Coat } from './coat';
import { letterAt } from './grid';
import { toneOf } from './layer';
import { INK, lightness, mix, multiply, WHITE, type Ramp } from './ramp';

/** A head being drawn, in pixels from its nose. */
export interface HeadCanvas {
  /** How much nearer the nose each eye is on a narrow or turned head. */
  squeeze: number;
  furAt(x: number, y: number): Ramp;
  paint(x: number, y: number, color: Color, fur: Ramp): void;
}

const THROAT = colorOf(PALETTE.rose[0]);
const NOSE = colorOf(PALETTE.rose[2]);
const PINK = colorOf(PALETTE.rose[3]);
const PALE_LID = colorOf(PALETTE.ink[5]);
const EYE_CORNER = { x: 7, y: -3 };
const BROW_ROW = -6;
const DUSKY_FUR = 0.54;

function eyeColor(letter: string, iris: Color, fur: Ramp): Color {
  if (letter === '*') return WHITE;
  if (letter === 'O') return INK;
  if (letter === '-') return fur.isDark ? PALE_LID : INK;
  const bright = lightness(iris) < 0.5 ? mix(iris, WHITE, 0.25) : iris;
  if (fur.isDark) return bright;
  const deep = mix(iris, multiply(iris, iris), 0.6);
  if (letter === 'U') return mix(deep, INK, 0.88);
  if (lightness(fur.base) < DUSKY_FUR) return bright;
  // An iris as pale as the fur around it flattens the eye and looks tearful.
  const palest = Math.min(0.52, lightness(fur.base) - 0.27);
  const shown = mix(
    deep,
    INK,
    Math.max(0.1, 1.15 * (1 - palest / lightness(deep)))
  );
  return letter === 'Q' ? mix(shown, INK, 0.5) : shown;
}

function drawEye(
  canvas: HeadCanvas,
  side: 1 | -1,
  pose: HeadPose,
  breed: Breed,
  coat: Coat
): void {
  const iris = colorOf(coat.markings[side === 1 ? 'leftEye' : 'rightEye']);
  const corner = EYE_CORNER.x - canvas.squeeze;
  const fur = canvas.furAt(side * (corner - 1), EYE_CORNER.y + 1);
  // On dark fur the whole rim is bright, and an almond's corner would square it.
  const isAlmond = breed.face === 'almondEyed' && !fur.isDark;
  const shape = EYES[pose.eyes ?? (isAlmond ? 'almond' : 'open')];
  const colors: Record<string, Color> = {};
  for (const { x, y, letter } of shape.cells) {
    // The eyes mirror each other, but both glints face the same light.
    const isPupil = letter === '*' || letter === 'O';
    const shown =
      isPupil && side === 1 ? letterAt(shape, shape.width - 1 - x, y) : letter;
    canvas.paint(
      side * (corner - x),
      EYE_CORNER.y + y,
      (colors[shown] ??= eyeColor(shown, iris, fur)),
      fur
    );
  }
  for (const x of [side * corner, side * (corner + 1)]) {
    const cheek = canvas.furAt(x, 1);
    canvas.paint(x, 1, cheek.isDark ? mix(cheek.base, PINK, 0.4) : PINK, cheek);
  }
}

function drawMuzzle(
  canvas: HeadCanvas,
  pose: HeadPose,
  breed: Breed,
  coat: Coat
): void {
  const shape = MOUTHS[pose.mouth ?? 'closed'];
  const top = breed.face === 'flat' ? -2 : -1;
  const marked = coat.marking('muzzle');
  for (const cell of shape.cells) {
    const x = cell.x - (shape.width >> 1);
    const fur = marked ?? canvas.furAt(x, cell.y - 1);
    canvas.paint(x, top + cell.y, muzzleColor(cell.letter, fur), fur);
  }
}

function muzzleColor(letter: string, fur: Ramp): Color {
  switch (letter) {
    case 'N':
      return fur.isDark ? PINK : NOSE;
    case '~':
      return fur.outline;
    case 'R':
      return THROAT;
    case '@':
      return NOSE;
    case 'm':
      return fur.shade;
    default:
      return fur.base;
  }
}

function drawWrinkles(canvas: HeadCanvas): void {
  for (const cell of WRINKLES.cells) {
    const x = cell.x - (WRINKLES.width >> 1);
    const fur = canvas.furAt(x, BROW_ROW + cell.y);
    canvas.paint(x, BROW_ROW + cell.y, toneOf(fur, cell), fur);
  }
}

export function drawFace(
  canvas: HeadCanvas,
  pose: HeadPose,
  breed: Breed,
  coat: Coat
): void {
  if (breed.fur === 'bare') drawWrinkles(canvas);
  drawMuzzle(canvas, pose, breed, coat);
  drawEye(canvas, -1, pose, breed, coat);
  drawEye(canvas, 1, pose, breed, coat);
}
