// Every animation's poses and pace.

import type { AnimationId } from '../animationIds';
import { MOVING } from './moving';
import { PLAYING } from './playing';
import type { Animation } from './pose';
import { RESTING } from './resting';
import { SITTING } from './sitting';
import { STANDING } from './standing';

export const ANIMATIONS: Readonly<Record<AnimationId, Animation>> = {
  ...MOVING,
  ...SITTING,
  ...RESTING,
  ...STANDING,
  ...PLAYING,
};
