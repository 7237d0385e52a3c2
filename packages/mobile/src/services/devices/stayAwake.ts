// Keeps a locked Android phone listening while a walk or an alarm relies on the
// counter. With no other step source, an outage would stop the service, and
// Android lets no app start one again from the background.

import type { Alarm } from '@pawchime/shared/alarms/alarm';
import { openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Store } from '../../db/store';
import type { Keeper } from '../pocket/keeper';

export type Pocket = Pick<Keeper, 'holdAwake'>;

function expectsSteps({ state, awaitsSource, repeat }: Alarm): boolean {
  return (
    state === 'armed' ||
    (state === 'paused' && awaitsSource) ||
    (state === 'reached' && repeat)
  );
}

function reliesOnCounter(state: State): boolean {
  return (
    state.settings.stepSource === 'device' &&
    (openWalk(state) !== undefined ||
      Object.values(state.alarms).some(expectsSteps))
  );
}

export function stayAwakeForCounter(store: Store, pocket: Pocket): void {
  let release: (() => void) | undefined;

  function review(state: State): void {
    if (reliesOnCounter(state)) {
      release ??= pocket.holdAwake('radio');
    } else {
      release?.();
      release = undefined;
    }
  }

  // Before the services start, or a service that Android has just restarted would stop.
  review(store.get());
  store.subscribe(review);
}
