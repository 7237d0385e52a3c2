// A strip holds each frame of its clip, and none of them twice.

import { ANIMATION_IDS } from '@pawchime/shared/cats/animationIds';
import { catClip } from '@pawchime/shared/cats/catClip';
import { createImage, stamp } from '@pawchime/shared/pixels/image';
import { stripOf } from '@pawchime/shared/pixels/strip';
import { catWith } from './appearances';

const CAT = catWith({ isAngel: true });

test.each(ANIMATION_IDS)('%s can be read back from its strip', animation => {
  const clip = catClip(CAT, animation);
  const { image, lefts } = stripOf(clip);
  const shown = lefts.map(left => {
    const window = createImage(32, 32);
    stamp(window, image, -left, 0);
    return window;
  });
  expect(shown).toEqual(clip.frames);
  expect(image.width).toBe(32 * new Set(clip.frames).size);
});
