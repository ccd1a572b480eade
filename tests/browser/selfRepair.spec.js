import { expect } from '@playwright/test';
import { test } from './fixture.js';

/** Runs in every frame, and keeps the means to lose its WebGL context as a GPU reset would. */
function exposeContextLoss() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function exposed(kind, ...options) {
    const context = getContext.call(this, kind, ...options);
    if (kind.startsWith('webgl')) window.loss = context.getExtension('WEBGL_lose_context');
    return context;
  };
}

test('A lost WebGL context turns the dot amber, and the next closure alarms', async ({ open }) => {
  const app = await open({ clip: 'eyes-close.mp4' });
  await app.context.addInitScript(exposeContextLoss);
  await app.driveOnCamera();
  await expect(app.shown('Watching')).toBeVisible();

  const amber = app.page.waitForFunction(() => document.querySelector('[data-testid=dot-warn]'));
  const reader = app.page.frames().find((frame) => frame.url().includes('face-reader'));
  await reader.evaluate(() => window.loss.loseContext());
  await amber;
  await expect(app.shown('Watching')).toBeVisible();
  await expect(app.shown('Your eyes were closed.')).toBeVisible({ timeout: 80_000 });
});

test('A camera stream that ends turns the dot amber, and is started again', async ({ open }) => {
  const app = await open({ clip: 'eyes-close.mp4' });
  await app.driveOnCamera();
  await expect(app.shown('Watching')).toBeVisible();

  await app.page.locator('video').evaluate((video) => video.srcObject.getTracks()[0].stop());
  await expect(app.shown('Camera restarting')).toBeVisible();
  await expect(app.shown('Watching')).toBeVisible();
});
