import { expect } from '@playwright/test';
import { DEFAULT_PREFERENCES } from '../../src/rules/preferences.js';
import { SAMPLE_TRIPS } from '../../src/services/geo/sampleTrips.js';
import { test } from './fixture.js';

const { origin, destination } = SAMPLE_TRIPS[1];

const along = (share) => ({
  latitude: origin.lat + (destination.lat - origin.lat) * share,
  longitude: origin.lon + (destination.lon - origin.lon) * share,
});

test("A car's warning leads to a stop and a finished break", async ({ open }) => {
  const app = await open({ at: '10:00' });
  await app.driveOnTimer({ sample: 'Paris' });
  await app.pass(40);
  await app.tap('My car warned me');
  await expect(app.shown('Your car warned you.')).toBeVisible();
  await app.tap('Later');
  await app.pass(2);
  await app.tap('My car warned me');
  await expect(app.shown('Stop as soon as it is safe')).toBeVisible();
  await expect(app.button('Later')).toHaveCount(0);
  await app.tap('Navigate');
  await expect(app.shown(/ away · about /)).toBeVisible();
  await app.tap("I'm taking a break");
  await app.pass(16);
  await expect(app.shown('That is a good break')).toBeVisible();
  await app.tap('Resume driving');
  await expect(app.button(/^Fatigue 0 of 100, OK/)).toBeVisible();
});

test('A whole trip arrives, asks no other host, and stores only preferences', async ({ open }) => {
  const app = await open({ at: '10:00', geolocation: along(0) });
  await app.driveOnTimer({ sample: 'Orléans' });
  await expect(app.shown('Arrive in 68 km')).toBeVisible();
  await app.context.setGeolocation(along(0.5));
  await expect(app.shown('Arrive in 34 km')).toBeVisible();

  await app.tap('Show stops');
  await app
    .button(/^Add to trip/)
    .first()
    .click();
  await expect(app.shown(/^Via /)).toBeVisible();
  await app.tap('Back');

  await app.tap("I'm taking a break");
  await app.page.clock.runFor(40_000);
  await app.pass(16);
  await app.tap('Resume driving');
  await app.context.setGeolocation(along(1));
  await expect(app.shown('You have arrived')).toBeVisible();
  await expect(app.shown('Breaks taken').locator('../..')).toContainText('1');
  await expect(app.shown('68 km')).toBeVisible();
  await app.tap('Done');

  expect(app.requests.filter((url) => /^http/.test(url) && !url.startsWith(app.url))).toEqual([]);
  const { cookies, origins } = await app.context.storageState({ indexedDB: true });
  const stored = origins.flatMap(({ localStorage, indexedDB }) => [...localStorage, ...indexedDB]);
  const preferences = {
    ...DEFAULT_PREFERENCES,
    categories: ['pharmacy', 'restArea'],
    noticeSeen: true,
  };
  expect([...cookies, ...stored]).toEqual([
    { name: 'preferences', value: JSON.stringify({ version: 1, preferences }) },
  ]);
});
