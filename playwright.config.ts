import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'made', testMatch: '*.spec.ts', testIgnore: '*.{real,installed}.spec.ts' },
    // This packs the project and installs it elsewhere, so it needs the npm registry.
    { name: 'installed', testMatch: '*.installed.spec.ts' },
    // These read real files from the folder that SAMPLES_DIR names.
    { name: 'real', testMatch: '*.real.spec.ts' },
  ],
});
