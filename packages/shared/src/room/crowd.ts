// In a crowd, resting cats take turns to stir. The room looks calmer, and the
// still ones cost nothing to draw.

import type { AnimationId } from '../cats/animationIds';
import type { EffectId } from './scenery/effects';
import type { Segment } from './simulation/types';

const SMALLEST_CROWD = 9;
const STIRRING_AT_ONCE = 3;
const RESTING: readonly AnimationId[] = [
  'sit',
  'loaf',
  'sleep',
  'curl',
  'sprawl',
  'watchWindow',
];
const LASTING_EFFECTS: readonly EffectId[] = ['sleep', 'heat', 'shiver'];

export function keepsStill(
  { animation, effect, endAt }: Segment,
  catCount: number
): boolean {
  const isResting =
    RESTING.includes(animation) &&
    (!effect || LASTING_EFFECTS.includes(effect));
  return (
    isResting &&
    catCount >= SMALLEST_CROWD &&
    Math.round(endAt) % catCount >= STIRRING_AT_ONCE
  );
}
