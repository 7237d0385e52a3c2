// The phone's ids, chance and languages, and whether the app is on its screen.

import type * as ExpoCrypto from 'expo-crypto';
import type * as ExpoLocalization from 'expo-localization';
import type { AppState, AppStateStatus } from 'react-native';
import { createSignal } from '../../helpers/signal';
import type { System } from './types';

export interface SystemLibraries {
  appState: Pick<AppState, 'currentState' | 'addEventListener'>;
  crypto: Pick<typeof ExpoCrypto, 'randomUUID' | 'getRandomValues'>;
  localization: Pick<typeof ExpoLocalization, 'getLocales' | 'getCalendars'>;
}

// An iPhone app is inactive, yet still in sight, behind a permission prompt.
const isInSight = (state: AppStateStatus) =>
  state === 'active' || state === 'inactive';

export function createSystem({
  appState,
  crypto,
  localization,
}: SystemLibraries): System {
  const isOpen = createSignal(isInSight(appState.currentState));
  appState.addEventListener('change', state => isOpen.set(isInSight(state)));
  return {
    newId: () => crypto.randomUUID(),
    newSeed: () => crypto.getRandomValues(new Int32Array(1))[0] ?? 0,
    locales: () => localization.getLocales().map(each => each.languageTag),
    isOpen,
  };
}
