// What a screen sees of the room. Whatever has not changed keeps its identity,
// so that only the cats that changed are drawn again.

import type { Cat, Room } from './state';
import type { CatView, RoomView } from './types';

function catView({ id, steps: [step], activity }: Cat): CatView | undefined {
  if (!step || !activity) return undefined;
  step.view ??= {
    id,
    segment: step.segment,
    behaviourId: activity.behaviourId,
    hasArrived: step.segment.endAt > activity.startAt,
    interests: activity.interests,
    partnerId: activity.partnerId,
  };
  return step.view;
}

function reuse<T>(
  list: readonly T[],
  previous: readonly T[] | undefined
): readonly T[] {
  const isSame =
    previous?.length === list.length &&
    list.every((each, index) => each === previous[index]);
  return isSame ? previous : list;
}

export function viewOf(room: Room, previous: RoomView | undefined): RoomView {
  const { ambience } = room.conditions;
  const hasFood = room.servings > 0;
  const cats = reuse(
    room.cats.map(catView).filter(cat => cat !== undefined),
    previous?.cats
  );
  const objects = reuse(
    room.objects.map(object => object.view),
    previous?.objects
  );
  const isSame =
    previous?.cats === cats &&
    previous.objects === objects &&
    previous.ambience === ambience &&
    previous.hasFood === hasFood;
  return isSame ? previous : { ambience, hasFood, cats, objects };
}
