// Picks the canned line that a tapped cat says.

import { pick, pickWeighted, type Random } from '../random/random';
import { LINE_BOOKS } from './lines/lineBooks';
import { topicsFor } from './topics';
import type { SpeechContext } from './types';

/** A line is not said again until this many others have been. */
export const REMEMBERED_LINES = 20;

/** `recentLines` runs from oldest to newest. */
export function chooseLine(
  context: SpeechContext,
  recentLines: readonly string[],
  random: Random
): string {
  const remembered = new Set(recentLines.slice(-REMEMBERED_LINES));
  const freshTopics = topicsFor(context)
    .map(({ weight, lines }) => ({
      weight,
      lines: lines.filter(line => !remembered.has(line)),
    }))
    .filter(({ lines }) => lines.length > 0);
  const topic = pickWeighted(random, freshTopics, ({ weight }) => weight);
  return (
    pick(random, topic?.lines ?? []) ?? LINE_BOOKS[context.language].general[0]
  );
}
