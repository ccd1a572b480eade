import { getNetworkStateAsync } from 'expo-network';
import { geoService } from '../../src/services/geo/index.js';

jest.mock('expo-network', () => require('./mocks/expo-network.js'));

const route = () => geoService.route({ lat: 47, lon: 2 }, { lat: 48, lon: 2 }, []);

afterEach(() => jest.useRealTimers());

test('the app finds its town list', async () => {
  expect((await geoService.suggest('lyon', null)).matches[0].label).toBe('Lyon, France');
});

test('no network is offline', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ type: 'NONE', isConnected: false });
  expect(await route()).toEqual({ ok: false, problem: 'offline' });
});

test('a network of unknown kind is not offline', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ type: 'UNKNOWN', isConnected: false });
  expect((await route()).ok).toBe(true);
});

test('a check that fails is not offline', async () => {
  getNetworkStateAsync.mockRejectedValueOnce(new Error());
  expect((await route()).ok).toBe(true);
});

test('a check that hangs is not offline', async () => {
  jest.useFakeTimers();
  getNetworkStateAsync.mockReturnValueOnce(new Promise(() => {}));
  const result = route();
  await jest.advanceTimersByTimeAsync(1000);
  expect((await result).ok).toBe(true);
});
