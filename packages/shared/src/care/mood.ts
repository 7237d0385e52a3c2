// A cat's mood. It rises with care and settles back to content, never lower.

import { HOUR } from '../time/localTime';

export const STARTING_MOOD = 60;
export const MAX_MOOD = 100;
export const PETTING_POINTS = 5;
const RESTING_MOOD = 50;
const DRIFT_MS_PER_POINT = 2 * HOUR;

interface Mood {
  mood: number;
  /** When `mood` was last true. */
  moodAt: number;
}

type MoodyCat = Mood & { isAngel: boolean };

export function moodOf(
  { mood, moodAt, isAngel }: MoodyCat,
  now: number
): number {
  if (isAngel) return mood;
  const drift = Math.floor(Math.max(0, now - moodAt) / DRIFT_MS_PER_POINT);
  return Math.max(RESTING_MOOD, mood - drift);
}

export function cheered(cat: MoodyCat, points: number, now: number): Mood {
  return { mood: Math.min(MAX_MOOD, moodOf(cat, now) + points), moodAt: now };
}
