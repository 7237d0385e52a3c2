// Draws the trunk, reshaped to the breed's build, and a long coat's ruff.

import type { Point } from '../../pixels/image';
import { BODIES, RUFF, type Body } from '../art/bodies';
import type { Breed } from '../breeds';
import type { BodyPose } from '../poses/pose';
import type { Coat } from './coat';
import {
  clamp,
  heightened,
  letterAt,
  widened,
  type Cell,
  type Grid,
} from './grid';
import { FIRST_FUR, LAST_FUR, toneOf, type Dab, type Layer } from './layer';
import type { Ramp } from './ramp';

/** Columns at the rump, where the back rounds off and a pattern stays level. */
const RUMP_CURVE = 5;
const SPINE_REACH = 2;
const TUFT_SPACING = 3;
const RUFF_BELOW_CROWN = 11;

/** Rows that a build adds to a level trunk. */
export function depthGain(breed: Breed): number {
  return Math.max(-1, breed.girth);
}

function builtShape({ id, swell = 0 }: BodyPose, breed: Breed): Grid {
  const { view, isOnLegs, shape } = BODIES[id];
  const waist = shape.height >> 1;
  if (view === 'level')
    return heightened(shape, waist, depthGain(breed) + swell);
  const taller = heightened(
    shape,
    waist - 1,
    (isOnLegs ? breed.legs : 0) + swell
  );
  return widened(
    taller,
    3,
    view === 'profile' ? depthGain(breed) : breed.girth
  );
}

function patternDye(
  { x, y }: Cell,
  shape: Grid,
  view: Body['view'],
  coat: Coat
): string {
  if (!coat.layout.body) return '.';
  const { flank, upright } = coat.layout.body;
  if (view === 'level') {
    // Patterns hang from the spine, so they follow an arched or sloping back.
    const spine = shape.tops[clamp(x, 0, shape.width - RUMP_CURVE)] ?? 0;
    return letterAt(flank, x + flank.width - shape.width, y - spine);
  }
  const row = y - clamp(shape.height - upright.height - 1, 0, y);
  const middle = upright.width >> 1;
  if (view === 'profile') {
    const reach = clamp(middle - (shape.width - 1 - x), SPINE_REACH, middle);
    return letterAt(upright, middle + coat.across * reach, row);
  }
  // The flanks hang from the edges, so a slim build keeps its side stripes.
  const offset = x - (shape.width >> 1);
  const side = offset > SPINE_REACH ? 1 : offset < -SPINE_REACH ? -1 : 0;
  const reach = offset + side * (middle - (shape.width >> 1));
  const across = view === 'back' ? -coat.across : coat.across;
  return letterAt(upright, middle + across * reach, row);
}

function undersideFur({ letter }: Cell, coat: Coat): Ramp | undefined {
  const { chest, belly } = coat.layout;
  if (letter === 'C' || letter === 'c')
    return coat.marking('chest') ?? (chest && coat.dye(chest));
  if (letter === 'V' || letter === 'v') return belly && coat.dye(belly);
  return undefined;
}

/** The lock of long fur that sticks out from this cell, if it has one. */
function tuftOf({ x, y }: Cell, dab: Dab, shape: Grid): Dab | undefined {
  const isBare = (dx: number, dy: number) =>
    (shape.rows[y + dy]?.[x + dx] ?? '.') === '.';
  if (y % TUFT_SPACING === 2) {
    if (isBare(1, 0) && dab.x < LAST_FUR) return { ...dab, x: dab.x + 1 };
    if (isBare(-1, 0) && dab.x > FIRST_FUR) return { ...dab, x: dab.x - 1 };
  }
  const hangs = x % TUFT_SPACING !== 0 && dab.y < LAST_FUR && isBare(0, 1);
  return hangs ? { ...dab, y: dab.y + 1 } : undefined;
}

export function drawTrunk(pose: BodyPose, breed: Breed, coat: Coat): Layer {
  const { view, isOnLegs } = BODIES[pose.id];
  const shape = builtShape(pose, breed);
  const lift = view === 'level' && isOnLegs ? breed.legs : 0;
  const left = pose.at[0] - (shape.width >> 1);
  const top = Math.min(LAST_FUR, pose.at[1] - lift) - shape.height + 1;
  const layer: Dab[] = [];
  for (const cell of shape.cells) {
    const fur =
      undersideFur(cell, coat) ?? coat.dye(patternDye(cell, shape, view, coat));
    const dab = {
      x: left + cell.x,
      y: top + cell.y,
      color: toneOf(fur, cell),
      outline: fur.outline,
      joins: false,
    };
    const tuft = breed.fur === 'long' && tuftOf(cell, dab, shape);
    layer.push(dab);
    if (tuft) layer.push(tuft);
  }
  return layer;
}

export function drawRuff(crown: Point, coat: Coat): Layer {
  const fur = coat.marking('chest') ?? coat.dye(coat.layout.chest ?? '.');
  return RUFF.cells
    .map(cell => ({
      x: crown.x - (RUFF.width >> 1) + cell.x,
      y: crown.y + RUFF_BELOW_CROWN + cell.y,
      color: toneOf(fur, cell),
      outline: fur.outline,
      joins: cell.y < 4,
    }))
    .filter(dab => dab.y < LAST_FUR - 2);
}
