// What a cat in the room would say that it is doing.

import { BEHAVIOURS, type BehaviourId } from '../room/behaviours/catalog';
import type { CatView } from '../room/simulation/types';
import type { SpeechActivity } from './types';

const OWN_TOPICS: Partial<Record<BehaviourId, SpeechActivity>> = {
  eat: 'eat',
  sprawl: 'sprawl',
  playFight: 'wrestling',
};

export function activityOf(cat: CatView): SpeechActivity {
  const { behaviourId, hasArrived, interests, partnerId } = cat;
  if (behaviourId === 'greet' || behaviourId === 'greetFromAfar')
    return 'greeting';
  if (!hasArrived) return 'idle';
  const ownTopic = OWN_TOPICS[behaviourId];
  if (ownTopic) return ownTopic;
  if (BEHAVIOURS[behaviourId].pace === 'asleep') return 'sleep';
  return partnerId === null ? (interests[0] ?? 'idle') : 'friend';
}
