// Browser tests run against a production web build of the dev entry point.
// Set PAWCHIME_URL to use a server that is already running.

import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

const PORT = 8082;
const runningUrl = process.env.PAWCHIME_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
  webServer: runningUrl
    ? undefined
    : {
        command: `npm run dev:export && npm run serve --workspace dev -- --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
