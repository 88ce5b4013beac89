import { defineConfig } from '@playwright/test';

import { chromiumPath, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/browser/acceptance' },
    { name: 'screens', testIgnore: '**/acceptance/**' },
  ],
});
