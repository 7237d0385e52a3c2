// The dice of a walk. Each roll is seeded by the install and its own number,
// so neither a restart nor the batching of steps can change what it finds.

import { createRandom, pick, pickWeighted } from '../random/random';
import { SOUVENIRS } from './souvenirs/catalog';
import { STREET_CATS } from './streetCats/kinds';

export const STEPS_PER_ROLL = 250;
const CAT_CHANCE = 0.3;
const SOUVENIR_CHANCE = 0.15;
const RARITIES = [
  { rarity: 'common', weight: 60 },
  { rarity: 'uncommon', weight: 30 },
  { rarity: 'rare', weight: 10 },
] as const;

interface Dice {
  seed: number;
  rollCount: number;
  /** Walk steps since the last roll. */
  carriedSteps: number;
}

export interface Find {
  /** The number of the roll. */
  id: number;
  /** Null for a souvenir lying in the street. */
  kindId: number | null;
  /** That souvenir, or the cat's gift should it be a friend. */
  souvenirTypeId: string;
}

function roll(seed: number, id: number): Find | null {
  const random = createRandom(seed, id);
  const meetsCat = random() < CAT_CHANCE;
  if (!meetsCat && random() >= SOUVENIR_CHANCE) return null;

  const drawn = meetsCat
    ? pickWeighted(random, RARITIES, each => each.weight)
    : undefined;
  const kind = pick(
    random,
    STREET_CATS.filter(cat => cat.rarity === drawn?.rarity)
  );
  const souvenir = pick(random, SOUVENIRS);
  return souvenir
    ? { id, kindId: kind?.id ?? null, souvenirTypeId: souvenir.id }
    : null;
}

export function rollFor(
  steps: number,
  { seed, rollCount, carriedSteps }: Dice
): { dice: Dice; finds: Find[] } {
  const total = carriedSteps + steps;
  const rolls = Math.floor(total / STEPS_PER_ROLL);
  return {
    dice: {
      seed,
      rollCount: rollCount + rolls,
      carriedSteps: total % STEPS_PER_ROLL,
    },
    finds: Array.from({ length: rolls }, (_, index) =>
      roll(seed, rollCount + index + 1)
    ).filter(find => find !== null),
  };
}
