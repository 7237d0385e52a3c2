// Plays an animation's poses on a cat made of a breed, a pattern and markings.

import { remembered } from '../../cache/remembered';
import { mirrored, type Clip } from '../../pixels/image';
import type { AnimationId } from '../animationIds';
import { BREEDS } from '../breeds';
import type { CatLook, Facing } from '../look';
import { PATTERNS } from '../patterns';
import { ANIMATIONS } from '../poses/animations';
import type { Pose } from '../poses/pose';
import { coatOf } from './coat';
import { figureImage, figureOf, partsOf } from './figure';

export function riggedClip(
  look: CatLook,
  isAngel: boolean,
  animation: AnimationId,
  facing: Facing,
  mostFrames?: number
): Clip {
  const { poses, frameMs, playsOnce } = ANIMATIONS[animation];
  const coat = coatOf(look, PATTERNS[look.patternId].layout, facing);
  const parts = partsOf(BREEDS[look.breedId], coat);
  const draw = remembered((pose: Pose) => {
    const image = figureImage(figureOf(pose, parts), isAngel);
    return facing === 'left' ? image : mirrored(image);
  });
  const frames = poses.slice(0, mostFrames).map(draw);
  return { frames, frameMs, loops: !playsOnce };
}
