// Every copy of one souvenir. Years of walks leave thousands to look through,
// so it looks only when they change and not at every step.

import { useMemo } from 'react';
import type { FoundSouvenir } from '../../db/schema/encounters';
import { useStore } from '../../hooks/useStore';
import { stackOf } from '../../services/encounters/collection';

export function useStack(typeId: string): FoundSouvenir[] {
  const souvenirs = useStore(state => state.souvenirs);
  return useMemo(() => stackOf(souvenirs, typeId), [souvenirs, typeId]);
}
