import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1440, height: 900 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  timeout: 1_200_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: VIEWPORTS.map((viewport) => {
    const isPhone = viewport.width < viewport.height;
    return {
      name: `${viewport.width}x${viewport.height}`,
      use: { viewport, hasTouch: isPhone, isMobile: isPhone },
    };
  }),
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
