import {
  currentPosition,
  requestPositionPermission,
  watchPosition,
} from '../../src/services/position.js';
import { gps } from './mocks/expo-location.js';
import { createPermission } from './mocks/permission.js';

const BOURGES = { lat: 47.08, lon: 2.4 };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(gps, { permission: createPermission(), point: BOURGES, accuracy: 8 });
});

describe('the current position', () => {
  test('is given even when approximate, and permission is asked for once', async () => {
    gps.accuracy = 3000;
    expect(await currentPosition()).toEqual({ ok: true, point: BOURGES });
    expect(await requestPositionPermission()).toBe(true);
    expect(gps.permission.requests).toBe(1);
  });

  test('is denied after a refusal', async () => {
    gps.permission.answer = 'denied';
    expect(await currentPosition()).toEqual({ ok: false, problem: 'denied' });
    expect(await requestPositionPermission()).toBe(false);
  });

  test('is unavailable when no fix ever comes', async () => {
    gps.point = null;
    const result = currentPosition();
    await pass(15_000);
    expect(await result).toEqual({ ok: false, problem: 'unavailable' });
  });
});

describe('a watch', () => {
  let fixes;
  let stop;

  function watch(status = 'granted') {
    gps.permission.status = status;
    fixes = [];
    stop = watchPosition((fix) => fixes.push(fix));
  }

  afterEach(async () => {
    stop();
    await pass(0);
    expect(gps.watchCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    expect([gps.permission.requests, gps.dialogsShown]).toEqual([0, 0]);
  });

  test('goes on reporting a standing car', async () => {
    watch();
    await pass(60_000);
    expect(fixes.length).toBeGreaterThanOrEqual(30);
    expect(fixes).toEqual(fixes.map(() => BOURGES));
  });

  test.each([65, -1])('counts fixes of accuracy %i as no position', async (accuracy) => {
    gps.accuracy = accuracy;
    watch();
    await pass(120_000);
    expect(fixes).toEqual([null]);
  });

  test('says once that it has no permission, and starts when it is given', async () => {
    watch('undetermined');
    await pass(60_000);
    expect(fixes).toEqual([null]);
    gps.permission.status = 'granted';
    await pass(12_000);
    expect(fixes.at(-1)).toEqual(BOURGES);
  });

  test('reports that location was switched off, and comes back with it', async () => {
    watch();
    await pass(4000);
    gps.switchOff();
    await pass(30_000);
    expect(fixes.at(-1)).toBeNull();
    gps.point = BOURGES;
    await pass(12_000);
    expect(fixes.at(-1)).toEqual(BOURGES);
    expect(gps.watchCount()).toBe(1);
  });

  test.each(['granted', 'denied'])('stopped at once, %s, reports nothing', async (status) => {
    watch(status);
    stop();
    await pass(60_000);
    expect(fixes).toEqual([]);
    expect(gps.watchCount()).toBe(0);
  });
});
