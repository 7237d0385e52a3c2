// Subscriptions that render again only when the slice they show has changed.

import { useSyncExternalStore } from 'react';
import { shallowEqual } from 'fast-equals';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useServices } from '../context/ServicesContext';
import type { State } from '../db/state';
import type { Signal } from '../helpers/signal';

/** `select` may build a new array or object; its members are compared. */
export function useStore<Slice>(select: (state: State) => Slice): Slice {
  const { store } = useServices();
  return useSyncExternalStoreWithSelector(
    store.subscribe,
    store.get,
    null,
    select,
    shallowEqual
  );
}

export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(signal.subscribe, signal.get);
}
