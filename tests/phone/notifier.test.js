import { AppState, Platform } from 'react-native';
import { notifier } from '../../src/services/notifier';
import { notifications } from './mocks/expo-notifications.js';
import { createPermission } from './mocks/permission.js';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const shown = () => notifications.shown.map(({ text }) => text);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(notifications, { permission: createPermission(), pending: [], shown: [] });
  AppState.currentState = 'background';
});

test.each([
  ['granted', true],
  ['denied', false],
])('permission that is %s is asked for once', async (answer, result) => {
  notifications.permission.answer = answer;
  await notifier.requestPermission();
  expect(await notifier.requestPermission()).toBe(result);
  expect(notifications.permission.requests).toBe(1);
});

test('one reminder shows at once and another at its time', async () => {
  await notifier.requestPermission();
  notifier.schedule('Reopen', 0);
  notifier.schedule('Break', 60_000);
  await pass(0);
  expect(shown()).toEqual(['Reopen']);
  await pass(60_000);
  expect(shown()).toEqual(['Reopen', 'Break']);
  const channels = notifications.shown.map(({ channelId }) => notifications.channels[channelId]);
  const channel = Platform.select({ android: { name: 'Drive reminders', importance: 6 } });
  expect(channels).toEqual([channel, channel]);
});

test.each([
  ['once they are placed', () => pass(0)],
  ['while they are still on their way', () => {}],
])('cancel removes reminders %s', async (_when, wait) => {
  await notifier.requestPermission();
  notifier.schedule('Reopen', 0);
  notifier.schedule('Break', 60_000);
  await wait();
  notifier.cancel();
  await pass(60_000);
  expect(shown()).toEqual([]);
});

test('a reminder scheduled right after a cancel survives it', async () => {
  await notifier.requestPermission();
  notifier.schedule('Old', 60_000);
  notifier.cancel();
  notifier.schedule('New', 60_000);
  await pass(60_000);
  expect(shown()).toEqual(['New']);
});

test('after a refusal nothing shows and nothing fails', async () => {
  notifications.permission.answer = 'denied';
  await notifier.requestPermission();
  await notifier.schedule('Reopen', 0);
  expect(shown()).toEqual([]);
});
