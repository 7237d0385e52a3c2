// Invented cats for trying the app.

import type { Newcomer } from '@pawchime/mobile/src/services/cats/moveIn';
import {
  BREED_IDS,
  PATTERN_IDS,
  type BreedId,
  type PatternId,
} from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';

function cat(
  name: string,
  breedId: BreedId,
  patternId: PatternId,
  personality: string,
  habits: string
): Newcomer {
  const [main, second, third] = PATTERNS[patternId].defaultColors;
  return {
    name,
    origin: 'custom',
    breedId,
    patternId,
    colors: [main, second, third],
    markings: DEFAULT_LOOK.markings,
    personality,
    habits,
  };
}

const FAMILY: Newcomer[] = [
  {
    ...cat(
      'Mikan',
      'mixed',
      'tabbyWhite',
      'Affectionate, talkative and always hungry.',
      'Loves lying in the sun.'
    ),
    colors: DEFAULT_LOOK.colors,
  },
  cat('Sumi', 'exotic', 'tuxedo', 'Shy and quiet.', 'Hides in boxes.'),
  {
    ...cat(
      'Latte',
      'ragdoll',
      'pointed',
      'Gentle and calm.',
      'Naps on the sofa.'
    ),
    isAngel: true,
  },
  cat(
    'Mochi',
    'japaneseBobtail',
    'calico',
    'Playful and mischievous.',
    'Knocks things off the table.'
  ),
  cat(
    'Ash',
    'britishShorthair',
    'solid',
    'Bold and independent.',
    'Climbs the cat tree and watches birds from the window.'
  ),
];

/** The family first, then relatives in every breed and pattern. */
export function sampleCats(count: number): Newcomer[] {
  return Array.from({ length: count }, (_, index) => {
    const {
      name,
      personality = '',
      habits = '',
    } = FAMILY[index % FAMILY.length]!;
    return (
      FAMILY[index] ??
      cat(
        `${name} ${index}`,
        BREED_IDS[index % BREED_IDS.length]!,
        PATTERN_IDS[index % PATTERN_IDS.length]!,
        personality,
        habits
      )
    );
  });
}
