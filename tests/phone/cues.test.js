import { startAlarm, stopAlarm } from '../../src/services/sound/alarm.js';
import { announce, silenceCues } from '../../src/services/sound/cues.js';
import { audio } from './mocks/expo-audio.js';
import { voice } from './mocks/expo-speech.js';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const said = () => voice.said.map(({ text }) => text);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(voice, { said: [], isStuck: false });
});

afterEach(() => silenceCues());

test('the line follows the chime, and other audio is ducked until it is said', async () => {
  announce('Time for a break', { volume: 1, chime: true });
  expect(audio.heard()).toEqual(['chime']);
  expect(said()).toEqual([]);
  await pass(1000);
  expect(voice.said).toEqual([{ text: 'Time for a break', language: 'en', volume: 1 }]);
  expect(audio.heard()).toEqual([]);
  expect(audio.isDuckingOthers()).toBe(true);
  await pass(2000);
  expect(audio.isDuckingOthers()).toBe(false);
});

test('two lines take turns', async () => {
  announce('First', { volume: 1, chime: false });
  announce('Second', { volume: 1, chime: true });
  expect(said()).toEqual(['First']);
  expect(audio.heard()).toEqual([]);
  await pass(3000);
  expect(said()).toEqual(['First', 'Second']);
});

test('silencing drops the chime and every line still to come', async () => {
  announce('First', { volume: 1, chime: true });
  announce('Second', { volume: 1, chime: false });
  silenceCues();
  await pass(20_000);
  expect(said()).toEqual([]);
  expect(audio.playing()).toEqual([]);
});

test('the end of a silenced line does not end the next one', async () => {
  announce('First', { volume: 1, chime: false });
  silenceCues();
  announce('Second', { volume: 1, chime: false });
  await pass(100);
  expect(audio.isDuckingOthers()).toBe(true);
});

test('a voice that never finishes does not leave other audio ducked', async () => {
  voice.isStuck = true;
  announce('First', { volume: 1, chime: false });
  await pass(15_000);
  expect(audio.isDuckingOthers()).toBe(false);
});

test('silencing the cues leaves the alarm sounding', () => {
  announce('First', { volume: 1, chime: true });
  startAlarm({ volume: 1, vibration: false });
  silenceCues();
  expect(audio.heard()).toEqual(['alarm']);
  stopAlarm();
});
