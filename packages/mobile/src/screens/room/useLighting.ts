// The light in a room now. It is the same object until the light changes.

import type { BackgroundId } from '@pawchime/shared/room/geometry';
import type { Placement } from '@pawchime/shared/room/layout';
import {
  lampsOf,
  type Lighting,
} from '@pawchime/shared/room/scenery/itemLight';
import { deepEqual } from 'fast-equals';
import { useState } from 'react';
import { useAmbience } from '../../hooks/useNow';

export function useLighting(
  backgroundId: BackgroundId,
  items: readonly Placement[]
): Lighting {
  const ambience = useAmbience();
  const lights = ambience.light === 'day' ? [] : lampsOf(items);
  const latest = { backgroundId, ambience, lights };
  const [kept, keep] = useState(latest);
  if (deepEqual(kept, latest)) return kept;
  keep(latest);
  return latest;
}
