// The link by which a widget with no cat opens the app.

import type { AppState, Linking } from 'react-native';

export const INVITATION_URL = 'pawchime://make-cat';

export interface LinkSources {
  Linking: Pick<typeof Linking, 'getInitialURL' | 'addEventListener'>;
  AppState: Pick<typeof AppState, 'addEventListener'>;
}

export function followInvitations(
  { Linking, AppState }: LinkSources,
  listener: () => void
): void {
  let launchUrl: string | null = null;

  function follow(url: string | null): void {
    if (url?.startsWith(INVITATION_URL)) listener();
  }

  async function followLaunchUrl(): Promise<void> {
    // If the link cannot be read, the app opens where it usually does.
    const url = await Linking.getInitialURL().catch(() => null);
    if (url !== launchUrl) follow(url);
    launchUrl = url;
  }

  Linking.addEventListener('url', ({ url }) => follow(url));
  // Android sends no event when a link starts a new activity in a running process.
  AppState.addEventListener('change', state => {
    if (state === 'active') void followLaunchUrl();
  });
  void followLaunchUrl();
}
