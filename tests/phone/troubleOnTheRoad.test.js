import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '../../src/constants/time.js';
import { text } from '../../src/i18n/index.js';
import { isStatus, moveApp, pass, press, shows, startWatchedDrive } from './app.js';
import { audio } from './mocks/expo-audio.js';
import { lens } from './mocks/expo-camera.js';
import { voice } from './mocks/expo-speech.js';
import { readerPage } from './mocks/react-native-webview.js';

async function setEyes(eyeOpening) {
  lens.scene = { ...lens.scene, eyeOpening };
  await pass(2 * SECOND);
}

async function expectAlarmOnClosure() {
  expect([isStatus('Watching'), shows('Wake up!')]).toEqual([true, false]);
  await setEyes(0.05);
  expect([shows('Wake up!'), audio.heard()]).toEqual([true, ['alarm']]);
}

test('a WebView that the system kills is replaced within 5 s, and the dot says so', async () => {
  await startWatchedDrive();
  act(readerPage.kill);
  await pass(SECOND - 250);
  expect(isStatus('Camera restarting')).toBe(true);
  await pass(4 * SECOND);
  await expectAlarmOnClosure();
});

describe('a phone call', () => {
  afterEach(audio.endCall);

  test('under a banner leaves the driver watched, and its alarm is heard once it ends', async () => {
    await startWatchedDrive();
    audio.startCall();
    await moveApp('inactive');
    await setEyes(0.05);
    expect(shows('Wake up!')).toBe(true);

    audio.endCall();
    await moveApp('active');
    await pass(SECOND);
    expect([audio.heard(), lens.mounts]).toEqual([['alarm'], 1]);
  });

  test.each([3, 11, 40])(
    'that takes the camera for %i s is never shown green, and watching is back within 5 s',
    async (seconds) => {
      await startWatchedDrive();
      lens.isTaken = true;
      for (let second = 0; second < seconds; second += 1) {
        await pass(SECOND);
        expect(isStatus('Watching')).toBe(false);
      }
      lens.isTaken = false;
      await pass(5 * SECOND);
      await expectAlarmOnClosure();
    },
  );
});

test('a slipped mount turns the dot amber, and a tap on the dot mends it', async () => {
  await startWatchedDrive();
  lens.scene = { ...lens.scene, x: 20 };
  await pass(12 * SECOND);
  await press("Can't see your face");
  await pass(13 * SECOND);
  expect(shows(text.camera.hints.ready)).toBe(true);
  await press('Back to the drive');
  await pass(SECOND);
  await expectAlarmOnClosure();
});

test('a calibration that fails in mid-drive is said aloud, and the earlier one stands', async () => {
  await startWatchedDrive();
  lens.scene = { eyeOpening: 0.05, x: 20 };
  await pass(12 * SECOND);
  await press("Can't see your face");
  await pass(14 * SECOND);
  expect(shows(text.camera.problems.eyesShut)).toBe(true);
  expect(voice.said.at(-1).text).toContain(text.camera.problems.eyesShut);

  lens.scene = { eyeOpening: 0.3 };
  await press('Back to the drive');
  await pass(2 * SECOND);
  await expectAlarmOnClosure();
});

test('a calibration that finds no face soon lets the monitor go on', async () => {
  await startWatchedDrive();
  lens.scene = { isEmpty: true };
  await pass(12 * SECOND);
  await press("Can't see your face");
  await pass(12 * SECOND);
  expect(voice.said.at(-1).text).toContain(text.camera.problems.noFace);

  lens.scene = { eyeOpening: 0.05 };
  await pass(2 * SECOND);
  expect(shows('Wake up!')).toBe(true);
});

test('"Nearest stop" shows its answer each time that it is pressed over Settings', async () => {
  await startWatchedDrive();
  for (let time = 0; time < 2; time += 1) {
    fireEvent.press(screen.getByLabelText(text.settings.title));
    await setEyes(0.05);
    await setEyes(0.3);
    await press('Nearest stop');
    await pass(SECOND);
    expect([shows(text.drive.pullOver), shows(text.settings.volume)]).toEqual([true, false]);
  }
});
