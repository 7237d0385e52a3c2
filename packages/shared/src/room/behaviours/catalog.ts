// Every behaviour by its id, and which ones lead straight on to another.

import type { Behaviour } from './contract';
import { EVERYDAY } from './everyday';
import { EXPLORING } from './exploring';
import { MISCHIEF } from './mischief';
import { PLAYING } from './playing';
import { RESTING } from './resting';
import { SOCIAL } from './social';
import { WITH_KEEPER } from './withKeeper';

const ALL = {
  ...RESTING,
  ...EVERYDAY,
  ...EXPLORING,
  ...PLAYING,
  ...MISCHIEF,
  ...SOCIAL,
  ...WITH_KEEPER,
};

export type BehaviourId = keyof typeof ALL;

export const BEHAVIOURS: Readonly<Record<BehaviourId, Behaviour>> = ALL;

export const BEHAVIOUR_IDS = Object.keys(ALL) as readonly BehaviourId[];

/** When the first ends, the second follows if it is possible. */
export const SEQUELS: Readonly<Partial<Record<BehaviourId, BehaviourId>>> = {
  startle: 'hideAway',
  enjoyStrokes: 'comeCloser',
  chaseToy: 'chaseToy',
  waitByBowl: 'eat',
};
