import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './support/browser';

export default defineConfig({
  outputDir: 'results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    { name: 'install', testMatch: 'install.check.ts', timeout: 600_000 },
  ],
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
