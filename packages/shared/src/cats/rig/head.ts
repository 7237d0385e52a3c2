// Draws a head: the breed's skull and ears, the pattern and the face.

import { colorOf, type Color, type Point } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { EARS } from '../art/ears';
import { MAP_NOSE } from '../art/faceMaps';
import { NOSE_ROW, SKULLS } from '../art/skulls';
import type { Breed } from '../breeds';
import type { HeadPose } from '../poses/pose';
import type { Coat } from './coat';
import { drawFace, type HeadCanvas } from './face';
import { letterAt, widened } from './grid';
import { nudgeInside, toneOf, type Dab, type Layer } from './layer';
import type { Ramp } from './ramp';

export interface Head {
  layer: Layer;
  /** The middle of the skull's top row, which the halo hangs from. */
  crown: Point;
}

const NARROW_SKULL = 19;
/** Columns this near the nose stay together when the head turns or tilts. */
const MUZZLE_REACH = 2;
const EAR_ROOT_ROW = -5;
const CHIN_ROW = 4;
const INNER_EAR = colorOf(PALETTE.rose[3]);
const DARK_INNER_EAR = colorOf(PALETTE.rose[2]);

function sideOfMuzzle(x: number): number {
  return Math.abs(x) > MUZZLE_REACH ? Math.sign(x) : 0;
}

function drawEar(
  canvas: HeadCanvas,
  side: 1 | -1,
  pose: HeadPose,
  breed: Breed,
  coat: Coat
): void {
  const ear = EARS[breed.ears];
  const isOwnLeft = (side === 1) !== (pose.view === 'back');
  const isNotched = coat.markings.notchedEar === (isOwnLeft ? 'left' : 'right');
  const isFlat = pose.ears === 'flat' || (pose.ears === 'twitch' && side === 1);
  const turn = pose.view === 'side' ? 1 : 0;
  for (const cell of ear.shape.cells) {
    if (isNotched && cell.letter === 'X') continue;
    const height = Math.max(0, EAR_ROOT_ROW - ear.y - cell.y);
    const droop = isFlat ? Math.min(2, height >> 1) : 0;
    const x = turn - side * (ear.x + cell.x + turn - droop);
    const y = ear.y + cell.y + (isFlat ? 1 : 0);
    const fur = coat.layout.ears
      ? coat.dye(coat.layout.ears)
      : canvas.furAt(x, y);
    const isShaded =
      side === 1 &&
      !cell.isTop &&
      ear.shape.rows[cell.y]?.search(/[^.]/) === cell.x;
    const inner = fur.isDark ? DARK_INNER_EAR : INNER_EAR;
    const outer = isShaded ? fur.shade : toneOf(fur, cell);
    canvas.paint(x, y, cell.letter === 'I' ? inner : outer, fur);
  }
}

export function drawHead(
  pose: HeadPose,
  rise: number,
  breed: Breed,
  coat: Coat
): Head {
  const { view, nose, tilt = 0 } = pose;
  const fullSkull = SKULLS[breed.skull];
  // A turned head is narrower, and its face slides a pixel across the skull.
  const turn = view === 'side' ? 1 : 0;
  const skull =
    fullSkull.width > NARROW_SKULL ? widened(fullSkull, 8, -turn) : fullSkull;
  const squeeze = skull.width <= NARROW_SKULL ? 1 : turn;
  const map = view === 'back' ? coat.layout.nape : coat.layout.face;
  const across = view === 'back' ? -coat.across : coat.across;
  const layer: Dab[] = [];

  const canvas: HeadCanvas = {
    squeeze,
    furAt(x: number, y: number) {
      const mapX = MAP_NOSE.x + across * (x + squeeze * sideOfMuzzle(x));
      return coat.dye(map ? letterAt(map, mapX, MAP_NOSE.y + y) : '.');
    },
    paint(x: number, y: number, color: Color, fur: Ramp) {
      layer.push({
        x: nose[0] + x,
        y: nose[1] - rise + y - tilt * sideOfMuzzle(x),
        color,
        outline: fur.outline,
        joins: y === CHIN_ROW && Math.abs(x) <= (view === 'back' ? 5 : 3),
      });
    },
  };

  for (const cell of skull.cells) {
    const x = cell.x - (skull.width >> 1) + turn;
    const y = cell.y - NOSE_ROW;
    const fur = canvas.furAt(x, y);
    canvas.paint(x, y, toneOf(fur, cell), fur);
  }
  drawEar(canvas, -1, pose, breed, coat);
  drawEar(canvas, 1, pose, breed, coat);
  if (view !== 'back') drawFace(canvas, pose, breed, coat);

  const nudge = nudgeInside(layer);
  for (const dab of layer) dab.x += nudge;
  return {
    layer,
    crown: { x: nose[0] + turn + nudge, y: nose[1] - rise - NOSE_ROW },
  };
}
