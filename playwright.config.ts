import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/build.ts',
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: ['screenshots.ts', 'everyScreen.spec.ts'],
      use: { deviceScaleFactor: 2 },
    },
  ],
});
