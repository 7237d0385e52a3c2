// Dice whose next rolls are known, for tests that walk into a given meeting.

import { rollFor } from '@pawchime/shared/encounters/rolls';

/** A seed whose first rolls meet these kinds; null stands for a souvenir. */
export function seedMeeting(...kindIds: (number | null)[]): number {
  for (let seed = 0; ; seed++) {
    const { finds } = rollFor(250 * kindIds.length, {
      seed,
      rollCount: 0,
      carriedSteps: 0,
    });
    if (kindIds.every((kindId, index) => finds[index]?.kindId === kindId))
      return seed;
  }
}
