// The first frame of a cat's clip by itself, without the cost of the others.

import { BREEDS } from '../../cats/breeds';
import { catClip } from '../../cats/catClip';
import { PATTERNS } from '../../cats/patterns';
import { ANIMATIONS } from '../../cats/poses/animations';
import { coatOf } from '../../cats/rig/coat';
import { figureImage, figureOf } from '../../cats/rig/figure';
import { mirrored } from '../../pixels/image';

export const stillClip: typeof catClip = (cat, animation, facing = 'left') => {
  const { poses, frameMs } = ANIMATIONS[animation];
  const [pose] = poses;
  // A drawn cat's whole clip is cheap.
  if (cat.drawing || !pose) return catClip(cat, animation, facing);
  const coat = coatOf(cat, PATTERNS[cat.patternId].layout, facing);
  const image = figureImage(
    figureOf(pose, BREEDS[cat.breedId], coat),
    cat.isAngel
  );
  const frame = facing === 'left' ? image : mirrored(image);
  return { frames: [frame], frameMs, loops: false };
};
