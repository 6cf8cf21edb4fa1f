import { defineConfig, devices } from '@playwright/test';

import { findChromiumPath } from './test/e2e/chromium';

const PORT = 8123;

// With PREVIEW_URL, the tests use a running preview instead of serving dev/dist.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    viewport: { width: 390, height: 844 },
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `node scripts/expo.mjs serve dev/dist --port ${PORT}`,
        port: PORT,
        cwd: __dirname,
      },
});
