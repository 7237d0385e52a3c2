// A phone with cats, and the links that can open the app.

import { moveIn } from '@pawchime/mobile/src/services/cats/moveIn';
import { sampleCats } from '../../dev/samples/sampleCats';

export const [MIKAN, SUMI] = sampleCats(2).map(cat => ({
  ...cat,
  id: cat.name,
  drawing: null,
  isAngel: false,
}));

export async function addCats(phone) {
  const { store, platform } = phone.services;
  await store.update(draft =>
    [MIKAN, SUMI].forEach(cat => moveIn(draft, cat, platform))
  );
  await phone.settle();
}

/** React Native's Linking and AppState. An activity keeps the link that launched it. */
export function createLinks(launchUrl: string | null = null) {
  const listeners = {};
  const addEventListener = (name, listener) => (listeners[name] = listener);
  return {
    Linking: { getInitialURL: async () => launchUrl, addEventListener },
    AppState: { addEventListener },
    send: (url: string) => listeners.url({ url }),
    activate(newLaunchUrl = launchUrl) {
      launchUrl = newLaunchUrl;
      listeners.change('active');
    },
  };
}
