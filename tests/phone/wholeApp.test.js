import { act } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/constants/time.js';
import { text } from '../../src/i18n/index.js';
import {
  cancelVibration,
  endTheTrip,
  isStatus,
  moveApp,
  pass,
  press,
  reachCameraStep,
  sendLink,
  shows,
  startWatchedDrive,
  vibrate,
} from './app.js';
import { storage } from './mocks/async-storage.js';
import { audio } from './mocks/expo-audio.js';
import { lens } from './mocks/expo-camera.js';
import { files, Paths } from './mocks/expo-file-system.js';
import { notifications } from './mocks/expo-notifications.js';
import { readerPage } from './mocks/react-native-webview.js';

const textsOf = (list) => list.map((each) => each.text);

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

  endTheTrip();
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
