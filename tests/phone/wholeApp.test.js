import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { App } from '../../App.js';
import { MINUTE, SECOND } from '../../src/constants/time.js';
import { text } from '../../src/i18n/index.js';
import { endTrip, finishTrip } from '../../src/stores/drive.js';
import { usePreferences } from '../../src/stores/preferences.js';
import { storage } from './mocks/async-storage.js';
import { timePicker } from './mocks/datetimepicker.js';
import { audio } from './mocks/expo-audio.js';
import { lens } from './mocks/expo-camera.js';
import { files, Paths } from './mocks/expo-file-system.js';
import { notifications } from './mocks/expo-notifications.js';
import { readerPage } from './mocks/react-native-webview.js';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: () => null,
}));
jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/async-storage.js'));
jest.mock('expo-asset', () => require('./mocks/expo-asset.js'));
jest.mock('expo-camera', () => require('./mocks/expo-camera.js'));
jest.mock('expo-file-system', () => require('./mocks/expo-file-system.js'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: async () => ({ type: 'CELLULAR' }),
}));
jest.mock('react-native-maps', () => require('./mocks/react-native-maps.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => require('./mocks/react-native-webview.js'));
jest.mock('../../generated/face-reader.html', () => 'face-reader.html');

// The app's clock compares itself with the phone's from the moment that it is imported.
jest.mock('../../src/services/clock.js', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 8, 0) });
  return jest.requireActual('../../src/services/clock.js');
});

const STEP_MS = 250;

/** Gives a function that sends an event to whoever listens to `module` at the time. */
function eventsOf(module) {
  const listeners = new Set();
  module.addEventListener = (type, listener) => {
    const entry = { type, listener };
    listeners.add(entry);
    return {
      remove() {
        listeners.delete(entry);
      },
    };
  };
  return (type, event) =>
    act(async () => [...listeners].forEach((each) => each.type === type && each.listener(event)));
}

const sendAppState = eventsOf(AppState);
const sendLink = eventsOf(Linking);
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
const cancelVibration = jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});

// In steps, because React renders only as each `act` ends.
async function pass(ms) {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

async function press(label) {
  fireEvent.press(screen.getByText(label));
  await pass(2 * STEP_MS);
}

function moveApp(state) {
  AppState.currentState = state;
  return sendAppState('change', state);
}

async function enterTime(label, hours) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${label}`)));
  await pass(STEP_MS);
  act(() => timePicker.choose({ hours, minutes: 0 }));
  if (Platform.OS === 'ios') await press('Done');
}

async function reachCameraStep() {
  render(<App />);
  await pass(STEP_MS);
  await press(text.welcome.start);
  await press('Drive without a route');
  await press('Next');
  await enterTime('Bedtime', 23);
  await enterTime('Wake time', 7);
  await press('Next');
}

async function startWatchedDrive() {
  await reachCameraStep();
  await press('Turn on camera');
  await pass(13 * SECOND);
  await press('Start drive');
  await pass(2 * SECOND);
}

const shows = (words) => screen.queryByText(words) !== null;
const isStatus = (words) => shows(words) || screen.queryByLabelText(words) !== null;
const textsOf = (list) => list.map((each) => each.text);

beforeEach(() => {
  AppState.currentState = 'active';
  storage.items.clear();
  storage.fault = null;
  usePreferences.setState(usePreferences.getInitialState());
  lens.reset();
  readerPage.isBroken = false;
  jest.clearAllMocks();
});

afterEach(async () => {
  await act(async () => {
    endTrip();
    finishTrip();
  });
  await pass(SECOND);
});

test('one camera view lasts from calibration through the drive, and ends with it', async () => {
  await reachCameraStep();
  expect(lens.mounts).toBe(0);
  await press('Turn on camera');
  await pass(13 * SECOND);
  expect(shows(text.camera.hints.ready)).toBe(true);

  await press('Start drive');
  const takenBefore = lens.taken;
  await pass(5 * SECOND);
  expect(isStatus('Watching')).toBe(true);
  expect(lens.taken - takenBefore).toBeGreaterThanOrEqual(9);
  expect(lens).toMatchObject({ mounts: 1, isOn: true });

  act(() => endTrip());
  expect(lens.isOn).toBe(false);
});

test('shut eyes bring the overlay, the tone and vibration, until they are answered', async () => {
  await startWatchedDrive();
  expect(shows('Wake up!')).toBe(false);
  expect(vibrate).not.toHaveBeenCalled();

  lens.scene = { eyeOpening: 0.05 };
  await pass(2 * SECOND);
  expect(shows('Your eyes were closed.')).toBe(true);
  expect(audio.heard()).toEqual(['alarm']);
  expect(vibrate).toHaveBeenCalled();

  lens.scene = { eyeOpening: 0.3 };
  await pass(2 * SECOND);
  expect(audio.heard()).toEqual(['alarm']);
  await press("I'm OK");
  expect(shows('Wake up!')).toBe(false);
  expect(audio.heard()).not.toContain('alarm');
  expect(cancelVibration).toHaveBeenCalled();
});

test('no still stays on disk: left by a crash, read, unreadable or late', async () => {
  files.add(`${Paths.cache.uri}/Camera/left-by-a-crash.jpg`);
  await startWatchedDrive();
  expect(lens.stillsOnDisk()).toEqual([]);

  const takenBefore = lens.taken;
  readerPage.isBroken = true;
  await pass(3 * SECOND);
  expect(lens.taken).toBeGreaterThan(takenBefore);
  expect(lens.stillsOnDisk()).toEqual([]);

  lens.captureMs = 3 * SECOND;
  await pass(5 * SECOND);
  expect(lens.stillsOnDisk()).toEqual([]);
});

test('a full disk does not blind the camera where the picture still comes', async () => {
  await startWatchedDrive();
  lens.hasFile = false;
  lens.scene = { eyeOpening: 0.05 };
  await pass(2 * SECOND);
  expect(shows('Wake up!')).toBe(true);
});

test('leaving the app stops the camera and reminds; coming back undoes both', async () => {
  await startWatchedDrive();
  await moveApp('background');
  expect(lens.isOn).toBe(false);
  expect(textsOf(notifications.shown)).toEqual([text.reminder.cameraStopped]);
  expect(textsOf(notifications.pending)).toEqual([text.reminder.breakDue]);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  await moveApp('active');
  await pass(3 * SECOND);
  expect(notifications).toMatchObject({ shown: [], pending: [] });
  expect(lens).toMatchObject({ mounts: 2, isOn: true });

  lens.scene = { eyeOpening: 0.05 };
  await pass(2 * SECOND);
  expect(shows('Wake up!')).toBe(true);
});

test("the car's warning link shows the break card, and no other link does", async () => {
  await startWatchedDrive();
  await sendLink('url', { url: 'driverfatiguebreak://car-warnings' });
  expect(shows('Your car warned you.')).toBe(false);
  await sendLink('url', { url: 'driverfatiguebreak://car-warning' });
  expect(shows('Your car warned you.')).toBe(true);
});

test('a denied camera gives a timer-only drive', async () => {
  lens.permission.answer = 'denied';
  await reachCameraStep();
  await press('Turn on camera');
  expect(shows(text.camera.problems.denied)).toBe(true);
  await press('Start drive');
  expect(isStatus('Timer-only mode')).toBe(true);
  expect(lens.mounts).toBe(0);
});

test('a drive starts although the storage fails', async () => {
  storage.fault = 'fails';
  await startWatchedDrive();
  expect(isStatus('Watching')).toBe(true);
});
