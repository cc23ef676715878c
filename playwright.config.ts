import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 5725);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    // A development build keeps React's warnings, and loads far faster than unbundled modules.
    command: `vite build --mode development && vite preview --port ${PORT} --strictPort`,
    env: { NODE_ENV: 'development' },
    cwd: __dirname,
    timeout: 300_000,
    port: PORT,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
