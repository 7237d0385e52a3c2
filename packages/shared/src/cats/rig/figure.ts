// Fits a pose to a breed's build and stacks its parts into one frame.

import { remembered } from '../../cache/remembered';
import { stamp, type PixelImage, type Point } from '../../pixels/image';
import { BODIES } from '../art/bodies';
import { HALO } from '../art/halo';
import type { Breed } from '../breeds';
import {
  LEG_IDS,
  type BodyPose,
  type Depth,
  type HeadPose,
  type LegPose,
  type Place,
  type Pose,
} from '../poses/pose';
import type { Coat } from './coat';
import { drawHead } from './head';
import { flatten, LAST_FUR, type Layer } from './layer';
import { drawLeg } from './leg';
import { drawTail } from './tail';
import { depthGain, drawRuff, drawTrunk } from './trunk';

interface Figure {
  layers: Layer[];
  /** The top left corner of the halo. */
  halo: Point;
}

/** How far a build moves the parts that hang on the trunk. */
interface Fit {
  rise: number;
  tailRise: number;
  spread(x: number): number;
}

const HALO_ABOVE_CROWN = 7;
/** A paw this low is on or near the floor, and stays there on any legs. */
const PLANTED_ROW = 28;
/** Parts farther than this from an upright trunk's middle sit on its flanks. */
const FLANK_OFFSET = 5;

function fitOf({ body }: Pose, breed: Breed): Fit {
  if (!body) return { rise: 0, tailRise: 0, spread: x => x };
  const { view, isOnLegs } = BODIES[body.id];
  const rise = isOnLegs ? breed.legs : 0;
  if (view === 'level')
    return { rise, tailRise: rise + depthGain(breed), spread: x => x };
  const girth = view === 'profile' ? depthGain(breed) : breed.girth;
  const spread = (x: number) => {
    const offset = x - body.at[0];
    return Math.abs(offset) > FLANK_OFFSET ? x + Math.sign(offset) * girth : x;
  };
  return { rise, tailRise: 0, spread };
}

function fittedLeg(leg: LegPose, fit: Fit, isHind: boolean): LegPose {
  const place = ([x, y]: Place): Place => [
    isHind ? fit.spread(x) : x,
    y >= PLANTED_ROW ? y : Math.min(LAST_FUR, y - fit.rise),
  ];
  return { ...leg, hip: place(leg.hip), toe: place(leg.toe) };
}

/** Frames of a clip often share a head or a trunk, which are slow to draw. */
export function partsOf(breed: Breed, coat: Coat) {
  return {
    breed,
    coat,
    head: remembered(
      ([pose, rise]: [HeadPose, number]) => drawHead(pose, rise, breed, coat),
      JSON.stringify
    ),
    trunk: remembered(
      (pose: BodyPose) => drawTrunk(pose, breed, coat),
      JSON.stringify
    ),
  };
}

export function figureOf(
  pose: Pose,
  parts: ReturnType<typeof partsOf>
): Figure {
  const { breed, coat } = parts;
  const fit = fitOf(pose, breed);
  const limbs: Record<Depth, Layer[]> = { far: [], near: [], front: [] };
  for (const id of LEG_IDS) {
    const leg = pose[id];
    if (!leg) continue;
    const fitted = fittedLeg(leg, fit, id.startsWith('back'));
    limbs[leg.depth].push(drawLeg(id, fitted, breed, coat));
  }
  if (pose.tail) {
    const line = pose.tail.line.map(([x, y]) => ({
      x: fit.spread(x),
      y: y >= PLANTED_ROW ? y : y - fit.tailRise,
    }));
    limbs[pose.tail.depth].push(drawTail(line, breed, coat));
  }
  const { layer: head, crown } = parts.head([pose.head, fit.rise]);
  const hasRuff =
    breed.fur === 'long' && pose.body && pose.head.view !== 'back';
  const trunk = [
    ...limbs.far,
    pose.body ? parts.trunk(pose.body) : [],
    ...limbs.near,
    hasRuff ? drawRuff(crown, coat) : [],
  ];
  return {
    layers: [
      ...(pose.head.isBehind ? [head, ...trunk] : [...trunk, head]),
      ...limbs.front,
    ],
    halo: { x: crown.x - (HALO.width >> 1), y: crown.y - HALO_ABOVE_CROWN },
  };
}

export function figureImage(
  { layers, halo }: Figure,
  isAngel: boolean
): PixelImage {
  const image = flatten(layers);
  if (isAngel) stamp(image, HALO, halo.x, halo.y);
  return image;
}
