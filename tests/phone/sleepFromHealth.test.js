import { currentPreferences } from '../../src/stores/preferences.js';
import { editSleep, readHealth, setHealthAccess, sleepEntry } from '../../src/stores/sleep.js';
import { currentTrip, wipeTrip } from '../../src/stores/trip.js';

jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/async-storage.js'));
jest.mock('../../src/services/health/healthSource', () => ({
  healthSource: require('../standIns/fixedHealthSource.js').fixedHealthSource(),
}));

const entered = () => sleepEntry(currentTrip(), Date.now()).sleep;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 9) });
  wipeTrip();
});

test("the health store's night fills an empty form, and can be edited", async () => {
  await readHealth();
  expect(entered()).toMatchObject({ hours: 7, source: 'health' });
  expect(currentPreferences().healthEnabled).toBe(true);

  editSleep({ bed: { hours: 1, minutes: 0 } });
  expect(entered()).toMatchObject({ hours: 5, source: 'health-edited' });
});

test('times that the driver has typed are left as they are', async () => {
  editSleep({ bed: { hours: 2, minutes: 0 }, wake: { hours: 8, minutes: 0 } });
  await readHealth();
  expect(entered()).toMatchObject({ hours: 6, source: 'manual' });
  expect(currentTrip().health.steps).toBe(4200);
});

test('turning health access off drops what was read, and keeps the times', async () => {
  await readHealth();
  setHealthAccess(false);
  expect(currentTrip().health).toBeNull();
  expect(entered()).toMatchObject({ hours: 7, source: 'manual' });
});
