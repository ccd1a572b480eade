// The whole app on a mocked phone, with the things a driver does to it. A test must import no
// store or service ahead of this file, or that would load without these mocks.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { App } from '../../App.js';
import { SECOND } from '../../src/constants/time.js';
import { text } from '../../src/i18n/index.js';
import { endTrip, finishTrip } from '../../src/stores/drive.js';
import { usePreferences } from '../../src/stores/preferences.js';
import { storage } from './mocks/async-storage.js';
import { timePicker } from './mocks/datetimepicker.js';
import { lens } from './mocks/expo-camera.js';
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
export const sendLink = eventsOf(Linking);
export const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
export const cancelVibration = jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});

// In steps, because React renders only as each `act` ends.
export async function pass(ms) {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export async function press(label) {
  fireEvent.press(screen.getByText(label));
  await pass(2 * STEP_MS);
}

export function moveApp(state) {
  AppState.currentState = state;
  return sendAppState('change', state);
}

async function enterTime(label, hours) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${label}`)));
  await pass(STEP_MS);
  act(() => timePicker.choose({ hours, minutes: 0 }));
  if (Platform.OS === 'ios') await press('Done');
}

export async function reachCameraStep(renderOptions) {
  render(<App />, renderOptions);
  await pass(STEP_MS);
  await press(text.welcome.start);
  await press('Drive without a route');
  await press('Next');
  await enterTime('Bedtime', 23);
  await enterTime('Wake time', 7);
  await press('Next');
}

export async function startWatchedDrive(renderOptions) {
  await reachCameraStep(renderOptions);
  await press('Turn on camera');
  await pass(13 * SECOND);
  await press('Start drive');
  await pass(2 * SECOND);
}

export const shows = (words) => screen.queryByText(words) !== null;
export const isStatus = (words) => shows(words) || screen.queryByLabelText(words) !== null;

export const endTheTrip = () => act(() => endTrip());

beforeEach(() => {
  AppState.currentState = 'active';
  storage.items.clear();
  storage.fault = null;
  usePreferences.setState(usePreferences.getInitialState());
  lens.reset();
  readerPage.reset();
  jest.clearAllMocks();
});

afterEach(async () => {
  await act(async () => {
    endTrip();
    finishTrip();
  });
  await pass(SECOND);
});
