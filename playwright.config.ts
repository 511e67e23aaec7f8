import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** Set PREVIEW_PORT to use a running `npm run dev`. Otherwise the tests start their own server. */
const port = process.env.PREVIEW_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath)
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

const devServer = {
  command: `npm run dev -- --localhost --port ${port}`,
  url: baseURL,
  timeout: 120_000,
  // CI=1 turns file watching off.
  env: { CI: '1', BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `output/playwright/${port}`,
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  // The first test also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  reportSlowTests: null,
  webServer: process.env.PREVIEW_PORT ? undefined : devServer,
  use: {
    baseURL,
    viewport: { width: 1280, height: 920 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // No other host resolves, so a request that fails a test never leaves the machine either.
      args: [
        '--disable-gpu',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/*' },
    { name: 'screenshots', testMatch: 'screenshots/states.spec.ts', teardown: 'contact-sheets' },
    { name: 'contact-sheets', testMatch: 'screenshots/contact-sheets.spec.ts' },
  ],
});
