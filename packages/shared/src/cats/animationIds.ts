// The animations that every cat has, whether rigged or drawn.

export const ANIMATION_IDS = [
  'walk',
  'walkToward',
  'walkAway',
  'run',
  'sit',
  'loaf',
  'sleep',
  'curl',
  'sprawl',
  'stretch',
  'yawn',
  'groom',
  'knead',
  'eat',
  'drink',
  'jump',
  'climb',
  'peek',
  'scratch',
  'push',
  'pounce',
  'playFight',
  'petted',
  'watchWindow',
  'meow',
  'crouch',
  'rub',
] as const;

export type AnimationId = (typeof ANIMATION_IDS)[number];
