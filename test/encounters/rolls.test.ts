// The odds of a walk's dice, and their independence from how steps arrive.

import { rollFor, type Find } from '@pawchime/shared/encounters/rolls';
import { SOUVENIRS } from '@pawchime/shared/encounters/souvenirs/catalog';
import {
  STREET_CATS,
  streetCatKind,
} from '@pawchime/shared/encounters/streetCats/kinds';
import { createRandom } from '@pawchime/shared/random/random';

const ROLLS = 100_000;
const STEPS = ROLLS * 250;
const RARITIES = { common: [0.6, 8], uncommon: [0.3, 5], rare: [0.1, 3] };

const fresh = (seed: number) => ({ seed, rollCount: 0, carriedSteps: 0 });

/** Within four standard errors, which a fair sample misses once in 16,000. */
function expectShare(count: number, total: number, share: number) {
  const error = Math.sqrt((share * (1 - share)) / total);
  expect(Math.abs(count / total - share)).toBeLessThan(4 * error);
}

describe.each([1, -20270301])('100,000 rolls from seed %d', seed => {
  const all = rollFor(STEPS, fresh(seed));
  const cats = all.finds
    .filter(find => find.kindId !== null)
    .map(find => streetCatKind(find.kindId));

  test('meet a cat 30% of the time, and find a souvenir in 15% of the rest', () => {
    expectShare(cats.length, ROLLS, 0.3);
    expectShare(all.finds.length - cats.length, ROLLS - cats.length, 0.15);
  });

  test('draw rarities 60/30/10, and kinds evenly within them', () => {
    for (const [rarity, [share]] of Object.entries(RARITIES))
      expectShare(
        cats.filter(cat => cat.rarity === rarity).length,
        cats.length,
        share
      );
    for (const kind of STREET_CATS) {
      const [share, kinds] = RARITIES[kind.rarity];
      expectShare(
        cats.filter(cat => cat === kind).length,
        cats.length,
        share / kinds
      );
    }
  });

  test('draw souvenirs evenly', () => {
    for (const { id } of SOUVENIRS)
      expectShare(
        all.finds.filter(find => find.souvenirTypeId === id).length,
        all.finds.length,
        1 / SOUVENIRS.length
      );
  });

  test('are the same however the steps are batched', () => {
    const random = createRandom(seed);
    const finds: Find[] = [];
    let dice = fresh(seed);
    for (let left = STEPS; left > 0;) {
      // From single steps to 2,000 at once.
      const steps = Math.min(left, Math.floor(2000 ** random()));
      const result = rollFor(steps, dice);
      finds.push(...result.finds);
      dice = result.dice;
      left -= steps;
    }
    expect(JSON.stringify({ dice, finds })).toBe(JSON.stringify(all));
  });
});
