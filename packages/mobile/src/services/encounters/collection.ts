// What the walker has collected so far.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import type { Cat } from '../../db/schema/cats';
import type { FoundSouvenir } from '../../db/schema/encounters';
import type { State } from '../../db/state';

/** The cat that a kind became when it moved in, unless it was deleted since. */
export function residentOf(state: State, kindId: number): Cat | undefined {
  return Object.values(state.cats).find(
    cat => cat.origin === 'street' && cat.streetKindId === kindId
  );
}

/** A friend keeps the drawing or halo that it was given at home. */
export function streetCatAppearance(
  state: State,
  kindId: number
): CatAppearance {
  return (
    residentOf(state, kindId) ?? {
      ...streetCatKind(kindId).look,
      drawing: null,
      isAngel: false,
    }
  );
}

/** Every copy of one souvenir, in the order they were picked up. */
export function stackOf(
  souvenirs: State['souvenirs'],
  typeId: string
): FoundSouvenir[] {
  return Object.values(souvenirs).filter(each => each.typeId === typeId);
}

export function countByType(
  souvenirs: readonly FoundSouvenir[]
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { typeId } of souvenirs)
    counts.set(typeId, (counts.get(typeId) ?? 0) + 1);
  return counts;
}
