import { expect } from '@playwright/test';
import { LEAD_IN_S } from '../../scripts/lib/webApp.js';
import { test } from './fixture.js';

const PARIS = { latitude: 48.85341, longitude: 2.3488 };

async function chooseDestination(app, typed, label) {
  await app.field('Destination').fill(typed);
  await app.button(label).click();
}

test('1. Fresh install', async ({ open }) => {
  const app = await open();
  await expect(app.shown('advisory only')).toBeVisible();
  await app.tap('Start');
  await expect(app.field('Destination')).toHaveValue('');
  await expect(app.button('Next')).toBeDisabled();
});

test('2. Route calculation', async ({ open }) => {
  const app = await open({ geolocation: PARIS });
  await app.tap('Start');
  await chooseDestination(app, 'POITIERS ', 'Poitiers, France');
  await expect(app.shown('294 km')).toBeVisible();
  await expect(app.shown('3 h 40 min')).toBeVisible();
  await expect(app.page.getByTestId('route-line')).toBeVisible();
  await expect(app.button('Next')).toBeEnabled();
});

test('3. Offline routing', async ({ open }) => {
  const app = await open({ geolocation: PARIS });
  await app.tap('Start');
  await app.field('Destination').fill('poitiers');
  await app.button('Poitiers, France').waitFor();
  await app.context.setOffline(true);
  await app.tap('Poitiers, France');
  await expect(app.shown('Route needs a connection')).toBeVisible();
  await app.context.setOffline(false);
  await app.tap('Retry');
  await expect(app.shown('294 km')).toBeVisible();
});

test('4. Sleep validation', async ({ open }) => {
  const app = await open({ at: '10:00' });
  await app.toSleep();
  await app.enterSleep('23:00', '06:00');
  await expect(app.shown('7 h of sleep')).toBeVisible();
  await app.enterSleep('23:00', '11:00');
  await app.tap('Next');
  await expect(app.shown('The wake time is later than now')).toBeVisible();
});

test('5. Camera permission denied', async ({ open }) => {
  const app = await open({ at: '12:30' });
  await app.toCamera();
  await app.tap('Turn on camera');
  await expect(app.shown('Camera access was denied')).toBeVisible();
  await expect(app.shown('Timer-only mode: breaks')).toBeVisible();
  await app.tap('Start drive');
  await expect(app.shown('Timer-only mode')).toBeVisible();
  await app.pass(125);
  await expect(app.shown('Time for a break')).toBeVisible();
  await expect(app.page.getByRole('alertdialog')).toHaveCount(0);
});

test('6. Long eye closure', async ({ open }) => {
  const app = await open({ clip: 'eyes-close.mp4' });
  await app.driveOnCamera();
  await expect(app.shown('Watching')).toBeVisible();
  // The monitor goes on under any screen.
  await app.tap('Settings');
  await expect(app.shown('Your eyes were closed.')).toBeVisible({ timeout: 40_000 });

  // In the film the eyes are shut from 4.4 s to 8.9 s, and only blink before that.
  const outputs = await app.outputs();
  const firstAt = (kind) => outputs.find((output) => output.kind === kind).at / 1000;
  for (const kind of ['tone', 'buzz']) {
    expect(firstAt(kind) - firstAt('camera') - LEAD_IN_S).toBeGreaterThan(4.4);
    expect(firstAt(kind) - firstAt('camera') - LEAD_IN_S).toBeLessThan(8.9);
  }
  await app.tap('Nearest stop');
  await expect(app.shown('Pull over where it is safe')).toBeVisible();
  expect(app.requests.filter((url) => /^http/.test(url) && !url.startsWith(app.url))).toEqual([]);
});

test('7. Face lost', async ({ open }) => {
  const app = await open({ clip: 'covered.mp4' });
  await app.driveOnCamera();
  await expect(app.page.getByTestId('dot-ok')).toBeVisible();
  await expect(app.shown("Can't see your face")).toBeVisible({ timeout: 50_000 });
  await expect(app.page.getByTestId('dot-warn')).toBeVisible();
  expect((await app.outputs()).map(({ kind }) => kind)).not.toContain('tone');
});

test('8. Low-sleep break schedule', async ({ open }) => {
  const app = await open({ at: '09:00' });
  await app.toSleep({ sample: 'Paris', departure: '10:00' });
  await app.enterSleep('02:00', '07:00');
  await expect(app.shown('Break at 11:30')).toBeVisible();
});

test('9. High-risk window', async ({ open }) => {
  const app = await open({ at: '12:00' });
  await app.driveOnTimer();
  await expect(app.shown('Next break 13:00')).toBeVisible();
  await app.pass(58);
  await expect(app.shown('58 min')).toBeVisible();
  await expect(app.shown('Time for a break')).toHaveCount(0);
  await app.pass(2);
  await expect(app.shown('The drowsy hours of the day have begun.')).toBeVisible();
});

test('10. Adding a stop', async ({ open }) => {
  const app = await open({ at: '10:00' });
  await app.driveOnTimer({ sample: 'Paris' });
  await app.tap('Show stops');
  await app.page.getByRole('radio', { name: 'Pharmacy' }).click();
  const rows = app.page.getByText(/^[\d.]+ km · \+/);
  await rows.nth(2).waitFor();
  const ahead = (await rows.allTextContents()).map(parseFloat);
  expect(ahead).toEqual([...ahead].sort((a, b) => a - b));

  await app
    .button(/^Add to trip/)
    .first()
    .click();
  await expect(app.shown(/^Via .* Pharmacy$/)).toBeVisible();
  await app.tap('Back');
  await expect(app.page.getByTestId('route-line')).toBeVisible();
});

test('11. Trip end wipes data', async ({ open }) => {
  const app = await open({ at: '10:00' });
  await app.driveOnTimer({ sample: 'Paris' });
  await app.tap('End trip');
  await app.shown('End this trip?').waitFor();
  await app.tap('End trip');
  await app.tap('Done');
  await expect(app.field('Destination')).toHaveValue('');
  await app.page.reload();
  await app.tap('Drive without a route');
  await expect(app.page.getByRole('checkbox', { name: 'Pharmacy' })).toBeChecked();
  await app.tap('Next');
  await expect(app.field('Bedtime')).toHaveValue('');
});
