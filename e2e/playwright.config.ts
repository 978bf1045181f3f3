import { defineConfig } from '@playwright/test';
import { chromiumWith } from './support/chromium.ts';

// Workers load this file too, and inherit the name. Runs side by side keep their results apart.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'specs',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  globalSetup: './support/copy-build.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each has a server and a database of its own.
  workers: '50%',
  reporter: 'list',
  // Generous, since they only bound a failure: nothing here measures speed.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumWith(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
