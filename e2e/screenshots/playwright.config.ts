import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  timeout: 1_200_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
