// Flattens a reading into labels such as `energy:low` and `likes:box`.

import type { Personality } from '@pawchime/shared/personality/types';

export function labelsOf(reading: Omit<Personality, 'habitTimes'>): string[] {
  return [
    ...Object.entries(reading.traits).map(pair => pair.join(':')),
    ...(['likes', 'dislikes', 'activeAt'] as const).flatMap(key =>
      reading[key].map(value => `${key}:${value}`)
    ),
  ];
}
