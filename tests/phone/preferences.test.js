import { SECOND } from '../../src/constants/time.js';
import { DEFAULT_PREFERENCES } from '../../src/rules/preferences.js';
import {
  currentPreferences,
  restorePreferences,
  setPreferences,
  usePreferences,
} from '../../src/stores/preferences.js';
import { storage } from './mocks/async-storage.js';

jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/async-storage.js'));

// As phones hold it. Never edit it: a new format gets a new literal beside this one.
const VERSION_1 =
  '{"version":1,"preferences":{"categories":["food","fuel"],"breakIntervalMin":90,' +
  '"sensitivity":"high","alertVolume":0,"vibration":false,"healthEnabled":true,"noticeSeen":true}}';

const CHOSEN = {
  categories: ['food', 'fuel'],
  breakIntervalMin: 90,
  sensitivity: 'high',
  alertVolume: 0,
  vibration: false,
  healthEnabled: true,
  noticeSeen: true,
};

const stored = () => JSON.parse(storage.items.get('preferences'));

beforeEach(() => {
  jest.useFakeTimers();
  storage.items = new Map([['preferences', VERSION_1]]);
  storage.fault = null;
  usePreferences.setState(usePreferences.getInitialState());
});

test('a version 1 value opens whole, and a change keeps the rest', async () => {
  await restorePreferences();
  expect(currentPreferences()).toEqual(CHOSEN);
  await setPreferences({ vibration: true });
  expect(stored()).toEqual({ version: 1, preferences: { ...CHOSEN, vibration: true } });
});

test.each(['{"version":1,"pref', 'null', '[]'])('%s opens as the defaults', async (json) => {
  storage.items.set('preferences', json);
  await restorePreferences();
  expect(currentPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test.each(['fails', 'hangs'])('storage that %s does not hold up the launch', async (fault) => {
  storage.fault = fault;
  restorePreferences();
  await jest.advanceTimersByTimeAsync(2 * SECOND);
  expect(usePreferences.getState()).toMatchObject({
    isLoaded: true,
    preferences: DEFAULT_PREFERENCES,
  });
});

test('a refused change applies, and is stored with the next at no cost to the rest', async () => {
  storage.fault = 'fails';
  await restorePreferences();
  await setPreferences({ sensitivity: 'low' });
  expect(currentPreferences().sensitivity).toBe('low');
  expect(usePreferences.getState().unsaved).toEqual({ sensitivity: 'low' });

  storage.fault = null;
  await setPreferences({ alertVolume: 0.5 });
  expect(usePreferences.getState().unsaved).toBeNull();
  expect(stored().preferences).toEqual({ ...CHOSEN, sensitivity: 'low', alertVolume: 0.5 });
});
