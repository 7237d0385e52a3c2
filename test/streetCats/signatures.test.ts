// Checks that a wrist can tell the street cats apart, and from other buzzes.

import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import {
  signatureOf,
  type Beat,
} from '@pawchime/shared/encounters/streetCats/signature';

const signatures = STREET_CATS.map(kind => kind.signature);

// The gap after the last beat cannot be felt.
const gapsOf = (beats: readonly Beat[]) =>
  beats
    .slice(0, -1)
    .map(beat => beat.gapMs)
    .join();

const strengthsOf = (beats: readonly Beat[]) =>
  beats.map(beat => beat.strength).join();

it('reads a written rhythm', () => {
  expect(signatureOf('oO o')).toEqual([
    { strength: 'light', gapMs: 200 },
    { strength: 'strong', gapMs: 600 },
    { strength: 'light', gapMs: 200 },
  ]);
});

it("uses two to five beats, so none is a quarter's single one", () => {
  const lengths = signatures.map(beats => beats.length);
  expect(new Set(lengths)).toEqual(new Set([2, 3, 4, 5]));
});

it('uses two gap lengths, both long enough to feel', () => {
  const gaps = new Set(signatures.flat().map(beat => beat.gapMs));
  expect(gaps.size).toBe(2);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(150);
});

it.each([
  ['gaps', gapsOf],
  ['strengths', strengthsOf],
])('tells all sixteen and the arrival apart by %s alone', (_, feel) => {
  const arrival = signatureOf('OOO');
  expect(new Set([...signatures, arrival].map(feel)).size).toBe(17);
});
