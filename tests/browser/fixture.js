import { test as base, expect } from '@playwright/test';
import { openApp } from '../../scripts/lib/webApp.js';

/** `open` starts the app for one test, which fails if the page throws anything. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  open: async ({}, provide) => {
    let app;
    await provide(async (options) => {
      base.skip(Boolean(options?.clip) && !process.env.FOOTAGE_DIR, 'FOOTAGE_DIR is not set');
      return (app = await openApp(options));
    });
    await app?.close();
    expect(app?.errors ?? []).toEqual([]);
  },
});
