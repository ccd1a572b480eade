import { defineConfig } from '@playwright/test';

// One at a time: the filmed tests run on the real clock, and the face model needs a core.
export default defineConfig({
  testDir: 'tests/browser',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
});
