// The chips that show what was understood, and the keeper's corrections to
// them. A correction is kept apart from the text, so it outlasts edits.

import { z } from 'zod';
import { readPersonality, type Description } from './readPersonality';
import {
  DAY_PARTS,
  INTERESTS,
  TRAITS,
  type DayPart,
  type Interest,
  type Level,
  type Personality,
  type Trait,
} from './types';

export const correctionsSchema = z.object({
  traits: z.partialRecord(z.enum(TRAITS), z.enum(['high', 'low', 'removed'])),
  interests: z.partialRecord(
    z.enum(INTERESTS),
    z.enum(['likes', 'dislikes', 'removed'])
  ),
  activeAt: z.partialRecord(z.enum(DAY_PARTS), z.boolean()),
});

export type Corrections = z.infer<typeof correctionsSchema>;

export const NO_CORRECTIONS: Corrections = {
  traits: {},
  interests: {},
  activeAt: {},
};

export type Chip =
  | { kind: 'trait'; trait: Trait; level: Level }
  | { kind: 'likes' | 'dislikes'; interest: Interest }
  | { kind: 'activeAt'; dayPart: DayPart };

export function chipsOf(personality: Personality): Chip[] {
  const { traits, likes, dislikes, activeAt } = personality;
  return [
    ...TRAITS.flatMap((trait): Chip[] => {
      const level = traits[trait];
      return level ? [{ kind: 'trait', trait, level }] : [];
    }),
    ...likes.map((interest): Chip => ({ kind: 'likes', interest })),
    ...dislikes.map((interest): Chip => ({ kind: 'dislikes', interest })),
    ...activeAt.map((dayPart): Chip => ({ kind: 'activeAt', dayPart })),
  ];
}

/** Shows the chip whatever the text says, in place of its opposite. */
export function addChip(corrections: Corrections, chip: Chip): Corrections {
  return withChip(corrections, chip, true);
}

/** Hides the chip, and its opposite, whatever the text says. */
export function removeChip(corrections: Corrections, chip: Chip): Corrections {
  return withChip(corrections, chip, false);
}

/** Replaces the chip with its opposite. A time of day has none, and stays. */
export function flipChip(corrections: Corrections, chip: Chip): Corrections {
  if (chip.kind === 'activeAt') return corrections;
  return addChip(
    corrections,
    chip.kind === 'trait'
      ? { ...chip, level: chip.level === 'high' ? 'low' : 'high' }
      : { ...chip, kind: chip.kind === 'likes' ? 'dislikes' : 'likes' }
  );
}

function withChip(
  corrections: Corrections,
  chip: Chip,
  shown: boolean
): Corrections {
  const traits = { ...corrections.traits };
  const interests = { ...corrections.interests };
  const activeAt = { ...corrections.activeAt };
  if (chip.kind === 'trait')
    traits[chip.trait] = shown ? chip.level : 'removed';
  else if (chip.kind === 'activeAt') activeAt[chip.dayPart] = shown;
  else interests[chip.interest] = shown ? chip.kind : 'removed';
  return { traits, interests, activeAt };
}

function corrected(read: Personality, corrections: Corrections): Personality {
  const interestsThatIt = (kind: 'likes' | 'dislikes') =>
    INTERESTS.filter(interest => {
      const correction = corrections.interests[interest];
      return correction ? correction === kind : read[kind].includes(interest);
    });
  const result: Personality = {
    traits: {},
    likes: interestsThatIt('likes'),
    dislikes: interestsThatIt('dislikes'),
    activeAt: DAY_PARTS.filter(
      part => corrections.activeAt[part] ?? read.activeAt.includes(part)
    ),
    habitTimes: {},
  };
  for (const trait of TRAITS) {
    const level = corrections.traits[trait] ?? read.traits[trait];
    if (level && level !== 'removed') result.traits[trait] = level;
  }
  for (const interest of result.likes) {
    const parts = read.habitTimes[interest];
    if (parts) result.habitTimes[interest] = parts;
  }
  return result;
}

const CACHE_SIZE = 256;
const recent = new Map<string, Personality>();

/** A cat's text as read and corrected. Callers share the result: don't edit it. */
export function personalityOf(
  cat: Description & { corrections: Corrections }
): Personality {
  const key = JSON.stringify([cat.personality, cat.habits, cat.corrections]);
  const result =
    recent.get(key) ?? corrected(readPersonality(cat), cat.corrections);
  // A Map keeps insertion order, so its first key is the least recently used.
  recent.delete(key);
  recent.set(key, result);
  if (recent.size > CACHE_SIZE) {
    const [oldest = key] = recent.keys();
    recent.delete(oldest);
  }
  return result;
}
