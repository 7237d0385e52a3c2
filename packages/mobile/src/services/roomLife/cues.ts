// What has just happened in the room that calls for a sound or a few words.

import type { CatView } from '@pawchime/shared/room/simulation/types';
import { activityOf } from '@pawchime/shared/speech/activityOf';
import type { Scene } from './stage';

const isGreeting = (cat: CatView) =>
  cat.hasArrived && activityOf(cat) === 'greeting';

/** The first cat to welcome the user home, as it gets there. */
export function newGreeter(scene: Scene, before: Scene): CatView | undefined {
  return before.cats.some(isGreeting) ? undefined : scene.cats.find(isGreeting);
}

export function newMeower(scene: Scene, before: Scene): CatView | undefined {
  return scene.cats.find(
    cat => cat.segment.animation === 'meow' && !before.cats.includes(cat)
  );
}

export function hasObjectLanded(scene: Scene, before: Scene): boolean {
  return before.objects.some(
    ({ state, motion: { arc, endAt } }) =>
      state === 'fallen' && arc > 0 && before.at < endAt && endAt <= scene.at
  );
}
