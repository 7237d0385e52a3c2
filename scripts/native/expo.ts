// Runs Expo's command line on the phone app, with no network.

import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const MOBILE = join(__dirname, '../../packages/mobile');

export function expo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
