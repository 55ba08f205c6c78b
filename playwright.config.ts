import { defineConfig } from '@playwright/test';
import { env } from 'node:process';
import { getLaunchOptions } from './harness/browser/launchOptions';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  forbidOnly: Boolean(env.CI),
  reporter: 'list',
  // One worker leaves cores idle while it waits on a readback or a page; more would only contend for the rasterizer.
  workers: 2,
  // Tests wait on simulated time or on state. These timeouts only bound a failure.
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: { launchOptions: getLaunchOptions() },
  projects: [
    { name: 'engine', testDir: 'harness' },
    {
      name: 'app',
      testDir: 'e2e',
      use: {
        viewport: { width: 360, height: 640 },
        locale: 'en-US',
        serviceWorkers: 'block',
        actionTimeout: 60_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
