import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
