// Mends an English word that is one slip of the finger from a keyword.

import { OFTEN_JUMBLED, OFTEN_MISSPELLED } from '../vocabulary/en/wordForms';
import { once } from './once';

const SHORTEST = 6;

const keywords = once(() => OFTEN_MISSPELLED.split(/\s+/));

const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

const jumbles = once(() => {
  const words = new Map<string, string>();
  for (const word of OFTEN_JUMBLED.split(/\s+/)) {
    words.set(undoubled(word), word);
    for (let at = 1; at < word.length - 1; at++) {
      const pair = word.charAt(at + 1) + word.charAt(at);
      words.set(undoubled(word.slice(0, at) + pair + word.slice(at + 2)), word);
    }
  }
  return words;
});

export function respell(word: string): string {
  const unjumbled = jumbles().get(undoubled(word));
  if (unjumbled) return unjumbled;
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
