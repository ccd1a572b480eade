import { Platform, Vibration } from 'react-native';
import { startAlarm, stopAlarm } from '../../src/services/sound/alarm.js';
import { prepareSound } from '../../src/services/sound/players.js';
import { audio } from './mocks/expo-audio.js';
import { mediaVolume } from './mocks/react-native-volume-manager.js';

const LOUD = { volume: 1, vibration: true };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Vibration, 'vibrate').mockClear();
  jest.spyOn(Vibration, 'cancel').mockClear();
  mediaVolume.level = 0.8;
  prepareSound();
});

afterEach(() => stopAlarm());

test('preparing loads the sounds once, for the silent switch, and plays none', () => {
  prepareSound();
  expect(audio.loadedCount()).toBe(3);
  expect(audio.mode.playsInSilentMode).toBe(true);
  expect(audio.playing()).toEqual([]);
});

test('the tone loops from the moment of the call, and ducks other audio until it stops', async () => {
  startAlarm(LOUD);
  expect(audio.playing()).toMatchObject([{ source: 'alarm', loop: true, volume: 1 }]);
  expect(audio.isDuckingOthers()).toBe(true);
  stopAlarm();
  await pass(2000);
  expect(audio.isDuckingOthers()).toBe(false);
  expect(audio.loadedCount()).toBe(3);
});

test('a second start applies its settings, and volume 0 can still be heard', async () => {
  startAlarm(LOUD);
  startAlarm({ volume: 0, vibration: false });
  expect(audio.playing()).toMatchObject([{ volume: 0.35 }]);
  expect(Vibration.cancel).toHaveBeenCalled();
  Vibration.vibrate.mockClear();
  await pass(2000);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  stopAlarm();
  expect(jest.getTimerCount()).toBe(0);
});

test('the vibration repeats until the alarm stops', async () => {
  startAlarm(LOUD);
  await pass(2000);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(5);
  const buzz = Platform.select({ ios: 400, android: [0, 400, 100] });
  expect(Vibration.vibrate).toHaveBeenLastCalledWith(buzz, true);
  stopAlarm();
  expect(Vibration.cancel).toHaveBeenCalled();
});

test.each(['loseFocus', 'halveVolume'])('the tone is whole within a second of %s', async (blow) => {
  startAlarm(LOUD);
  audio[blow]();
  await pass(1000);
  expect(audio.playing()).toMatchObject([{ source: 'alarm', volume: 1 }]);
});

test('a phone call leaves the vibration going, and the tone is whole after it', async () => {
  startAlarm(LOUD);
  audio.startCall();
  Vibration.vibrate.mockClear();
  await pass(60_000);
  expect(Vibration.vibrate).toHaveBeenCalled();
  audio.endCall();
  await pass(1000);
  expect(audio.playing()).toMatchObject([{ source: 'alarm', volume: 1 }]);
});

test.each([
  ['startCall', 'endCall'],
  ['leaveApp', 'returnToApp'],
])('an alarm answered between %s and %s stays silent', async (before, after) => {
  startAlarm(LOUD);
  audio[before]();
  stopAlarm();
  audio[after]();
  await pass(1000);
  expect(audio.playing()).toEqual([]);
});

describe('the media volume', () => {
  test.each([0, 1, 2, 3, 4, 5, 6, 7])('is raised from step %i and put back', async (step) => {
    mediaVolume.level = step / 25;
    startAlarm(LOUD);
    await pass(0);
    expect(mediaVolume.level).toBe(0.6);
    stopAlarm();
    expect(mediaVolume).toEqual({ level: expect.closeTo(step / 25, 5), isDisplayHidden: false });
  });

  test('is left alone when it can be heard', async () => {
    startAlarm(LOUD);
    await pass(0);
    expect(mediaVolume.level).toBe(0.8);
  });

  test('is not raised by an alarm that stopped before it was read', async () => {
    mediaVolume.level = 0;
    startAlarm(LOUD);
    stopAlarm();
    await pass(0);
    expect(mediaVolume.level).toBe(0);
  });

  test('returns to the level that the driver set, after alarms in quick succession', async () => {
    mediaVolume.level = 0;
    startAlarm(LOUD);
    stopAlarm();
    startAlarm(LOUD);
    await pass(0);
    stopAlarm();
    startAlarm(LOUD);
    await pass(0);
    expect(mediaVolume.level).toBe(0.6);
    stopAlarm();
    expect(mediaVolume.level).toBe(0);
  });
});
