import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const MAIN_STATES = /@main/;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  reporter: 'dot',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', grep: MAIN_STATES, use: { viewport: { width: 360, height: 640 } } },
    {
      name: 'small-dark',
      grep: MAIN_STATES,
      use: { viewport: { width: 360, height: 640 }, colorScheme: 'dark' },
    },
    { name: 'landscape', grep: MAIN_STATES, use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', grep: MAIN_STATES, use: { viewport: { width: 1180, height: 820 } } },
    { name: 'tablet-portrait', grep: MAIN_STATES, use: { viewport: { width: 820, height: 1180 } } },
  ],
});
