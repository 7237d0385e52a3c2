// Draws a head: the breed's skull and ears, the pattern and the face.

import { colorOf, type Color, type Point } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { EARS, type Ear } from '../art/ears';
import { MAP_NOSE } from '../art/faceMaps';
import { NOSE_ROW, SKULLS } from '../art/skulls';
import type { Breed } from '../breeds';
import type { HeadPose } from '../poses/pose';
import type { Coat } from './coat';
import { drawFace, type HeadCanvas } from './face';
import { letterAt, widened } from './grid';
import { LAST_FUR, nudgeInside, toneOf, type Dab, type Layer } from './layer';
import type { Ramp } from './ramp';

interface Head {
  layer: Layer;
  /** The middle of the skull's top row, which the halo hangs from. */
  crown: Point;
}

const NARROW_SKULL = 19;
/** Columns this near the nose stay together when the head turns or tilts. */
const MUZZLE_REACH = 2;
const CHIN_ROW = 4;
const INNER_EAR = colorOf(PALETTE.rose[3]);
const DARK_INNER_EAR = colorOf(PALETTE.rose[2]);

function sideOfMuzzle(x: number): number {
  return x > MUZZLE_REACH ? 1 : x < -MUZZLE_REACH ? -1 : 0;
}

function drawEar(
  canvas: HeadCanvas,
  side: 1 | -1,
  pose: HeadPose,
  breed: Breed,
  coat: Coat
): void {
  const pricked: Ear = EARS[breed.ears];
  const isFlat = pose.ears === 'flat' || (pose.ears === 'twitch' && side === 1);
  const ear = isFlat ? (pricked.laidBack ?? pricked) : pricked;
  const isOwnLeft = (side === 1) !== (pose.view === 'back');
  const isNotched = coat.markings.notchedEar === (isOwnLeft ? 'left' : 'right');
  // A turned head carries its near ear inwards and foreshortens the far one.
  const overhang = Math.min(2, -ear.x - (NARROW_SKULL >> 1));
  const inset =
    pose.view !== 'side' ? 0 : side === 1 ? 1 : Math.max(1, overhang);
  const middle = pose.view === 'side' ? 1 : 0;
  for (const cell of ear.shape.cells) {
    if (isNotched && cell.letter === 'X') continue;
    const x = middle - side * (ear.x + cell.x + inset);
    const y = ear.y + cell.y;
    const fur = coat.layout.ears
      ? coat.dye(coat.layout.ears)
      : canvas.furAt(x, y);
    const isOuterEdge =
      cell.x === 0 || letterAt(ear.shape, cell.x - 1, cell.y) === '.';
    const isShaded = side === 1 && isOuterEdge && !cell.isTop;
    const outer = isShaded ? fur.shade : toneOf(fur, cell);
    const pink = fur.isDark ? DARK_INNER_EAR : INNER_EAR;
    const showsPink = cell.letter === 'I' && pose.view !== 'back';
    canvas.paint(x, y, showsPink ? pink : outer, fur);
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
  const noseY = Math.min(nose[1] - rise, LAST_FUR - CHIN_ROW - 1);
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
        y: noseY + y - tilt * sideOfMuzzle(x),
        color,
        outline: fur.outline,
        joins: y === CHIN_ROW && Math.abs(x) <= 3,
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
    crown: { x: nose[0] + turn + nudge, y: noseY - NOSE_ROW },
  };
}
