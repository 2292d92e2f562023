import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { APP_PORT, HOST } from './test/emulators/address';

const baseURL = `http://${HOST}:${APP_PORT}`;

const DISABLED_FEATURES = [
  // Each new window would load two pages for its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'PaintHolding',
];

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'season', testDir: 'test/season' },
    { name: 'bench', testDir: 'test/bench' },
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 375, height: 667 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      // No other host resolves, so nothing leaves the machine. Firestore probes one when it is offline.
      args: [
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/serve.ts',
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
