import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  retries: 0,
  // Each worker runs its own server, with its own database connections.
  workers: Math.min(availableParallelism(), 3),
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
