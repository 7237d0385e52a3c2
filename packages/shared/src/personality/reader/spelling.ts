// Mends a long English word that is one slip of the finger from a keyword.

import { OFTEN_MISSPELLED } from '../vocabulary/en/wordForms';
import { once } from './once';

const SHORTEST = 6;

const keywords = once(() => OFTEN_MISSPELLED.split(/\s+/));

export function respell(word: string): string {
  if (word.length < SHORTEST) return word;
  return keywords().find(keyword => isOneSlipApart(word, keyword)) ?? word;
}

/** One letter after the first is added, dropped, changed or swapped. */
function isOneSlipApart(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0] || Math.abs(typed.length - meant.length) > 1) {
    return false;
  }
  let at = 1;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const restAgrees = (inTyped: number, inMeant: number) =>
    typed.slice(at + inTyped) === meant.slice(at + inMeant);
  const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at];
  return (
    restAgrees(1, 0) ||
    restAgrees(0, 1) ||
    restAgrees(1, 1) ||
    (swapped && restAgrees(2, 2))
  );
}
