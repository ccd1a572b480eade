import { expect } from '@playwright/test';
import { SECOND } from '../../src/constants/time.js';
import { bearingBetween, pointFrom } from '../../src/rules/geometry.js';
import { sampleSpots } from '../../src/services/geo/samplePlaces.js';
import { SAMPLE_TRIPS } from '../../src/services/geo/sampleTrips.js';
import { test } from './fixture.js';

const { id, origin } = SAMPLE_TRIPS[1];
const [stop] = sampleSpots(id, 'pharmacy');

function shortOfStop(metres) {
  const { lat, lon } = pointFrom(stop, bearingBetween(stop, origin), metres);
  return { latitude: lat, longitude: lon };
}

/** The position wanders by a metre, as a standing car's does. */
async function standShortOfStop(app, metres, minutes) {
  for (let fix = 0; fix < minutes * 3; fix += 1) {
    await app.context.setGeolocation(shortOfStop(metres + (fix % 2)));
    await app.page.clock.runFor(20 * SECOND);
  }
}

async function setOff(open) {
  const app = await open({ at: '10:00', geolocation: shortOfStop(8000) });
  await app.driveOnTimer({ sample: 'Orléans' });
  await standShortOfStop(app, 7000, 1);
  return app;
}

for (const [metres, isNamed] of [
  [200, true],
  [1000, false],
]) {
  test(`A break ${metres} m from the stop is ${isNamed ? '' : 'not '}at it`, async ({ open }) => {
    const app = await setOff(open);
    await app.tap('My car warned me');
    await app.tap('Navigate');
    await expect(app.shown(stop.name)).toBeVisible();
    await standShortOfStop(app, metres, 1);
    await app.tap("I'm taking a break");
    await expect(app.shown('Rest for at least 15 minutes')).toBeVisible();
    await expect(app.shown(stop.name)).toBeVisible({ visible: isNamed });
  });
}

for (const hasCard of [false, true]) {
  test(`"Taking a break?" is ${hasCard ? 'not said under a card' : 'said'}`, async ({ open }) => {
    const app = await setOff(open);
    if (hasCard) await app.tap('My car warned me');
    await standShortOfStop(app, 7000, 10);
    if (hasCard) await app.tap('Later');
    await expect(app.shown('Taking a break?')).toBeVisible();
    const heard = (await app.outputs()).map(({ kind }) => kind);
    expect(heard.includes('Taking a break?')).toBe(!hasCard);
  });
}
