// What one frame says about a cat of the middling build that faces left.
// Places are pixels of the 32×32 cell; paws on the ground are on row 30.

import type { BodyId } from '../art/bodies';
import type { EyesId, MouthId } from '../art/faces';
import type { PawShapeId } from '../art/paws';

export type Place = readonly [x: number, y: number];

/** Behind the trunk, on it, or in front of the head as well. */
export type Depth = 'far' | 'near' | 'front';

export interface HeadPose {
  nose: Place;
  view: 'front' | 'side' | 'back';
  eyes?: EyesId;
  mouth?: MouthId;
  ears?: 'flat' | 'twitch';
  /** 1 dips the side that the cat faces; -1 lifts it. */
  tilt?: 1 | -1;
  /** The rump hides the chin, as when the cat walks away. */
  isBehind?: true;
}

export interface LegPose {
  hip: Place;
  toe: Place;
  depth: Depth;
  paw?: PawShapeId;
}

export interface TailPose {
  /** From the root to the tip. */
  line: readonly Place[];
  depth: Depth;
}

export interface BodyPose {
  id: BodyId;
  /** The middle of its bottom row. */
  at: Place;
  /** Rows gained by a breath in, or lost to a squat. */
  swell?: number;
}

/** In drawing order, among legs of one depth. */
export const LEG_IDS = [
  'backRight',
  'backLeft',
  'frontRight',
  'frontLeft',
] as const;

export type LegId = (typeof LEG_IDS)[number];

export interface Pose extends Partial<Record<LegId, LegPose>> {
  head: HeadPose;
  body?: BodyPose;
  tail?: TailPose;
}

export interface Animation {
  /** Naming one pose twice holds it. */
  poses: readonly Pose[];
  frameMs: number;
  playsOnce?: true;
}

export type Expression = Omit<HeadPose, 'nose' | 'view'>;

export function head(
  view: HeadPose['view'],
  x: number,
  y: number,
  expression: Expression = {}
): HeadPose {
  return { view, nose: [x, y], ...expression };
}

export function body(id: BodyId, x: number, y: number, swell = 0): BodyPose {
  return { id, at: [x, y], swell };
}

export function leg(
  depth: Depth,
  hip: Place,
  toe: Place,
  paw?: PawShapeId
): LegPose {
  return { depth, hip, toe, paw };
}

/** A paw whose leg is tucked out of sight. */
export function paw(
  depth: Depth,
  x: number,
  y: number,
  shape: PawShapeId = 'flat'
): LegPose {
  return leg(depth, [x, y], [x, y], shape);
}

export function tail(depth: Depth, ...line: Place[]): TailPose {
  return { depth, line };
}
