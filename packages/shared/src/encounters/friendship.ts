// How a street cat comes to know the walker.

/** A `friend` was befriended and then let go; it can be invited `home` again. */
export const FRIENDSHIP_STATES = ['unknown', 'met', 'friend', 'home'] as const;
export const FAMILIARITY_PER_CARE = 20;
export const FULL_FAMILIARITY = 100;
export const MAX_WAITING_MEETINGS = 20;

export type Care = 'feed' | 'pet';

export function isFriend(
  progress: { familiarity: number } | undefined
): boolean {
  return progress?.familiarity === FULL_FAMILIARITY;
}

export function chaptersTold(familiarity: number): number {
  return Math.floor(familiarity / FAMILIARITY_PER_CARE);
}
