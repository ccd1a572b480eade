import { Platform } from 'react-native';
import { healthSource } from '../../src/services/health/healthSource';
import { healthStore } from './mocks/healthStore.js';

const at = (hours) => new Date(2027, 0, 12, hours).getTime();
const stage = (from, to, name) => ({ start: at(from), end: at(to), stage: name });

const NOW = at(9);
const NOTHING = { ok: true, night: null, steps: null, restingHr: null };
const EMPTY = { ...healthStore };
const HELD = {
  sleep: [
    { start: at(-26), end: at(-17), stages: [stage(-26, -17, 'light')] },
    {
      start: at(-1),
      end: at(6),
      stages: [stage(-1, 2, 'light'), stage(2, 3, 'awake'), stage(3, 6, 'deep')],
    },
  ],
  steps: 812.4,
  restingHr: [
    { at: at(-20), bpm: 61 },
    { at: at(7), bpm: 57 },
  ],
};

function read(store) {
  Object.assign(healthStore, EMPTY, store);
  return healthSource.read(NOW);
}

test('gives last night without its waking, the steps and the newest heart rate', async () => {
  expect(healthSource.isOffered).toBe(true);
  expect(await read(HELD)).toEqual({
    ok: true,
    night: { bedtime: at(-1), wakeTime: at(6), asleepHours: 6 },
    steps: 812,
    restingHr: 57,
  });
});

test('takes a session without stages whole', async () => {
  const { night } = await read({ sleep: [{ start: at(-1), end: at(6), stages: [] }] });
  expect(night.asleepHours).toBe(7);
});

test('an empty store gives no values, not 0 steps', async () => {
  expect(await read({})).toEqual(NOTHING);
});

test('reads the kinds that were allowed when others were not', async () => {
  expect(await read({ ...HELD, allows: ['steps'] })).toEqual({ ...NOTHING, steps: 812 });
});

test('a refusal is told on Android, and looks like an empty store on iOS', async () => {
  expect(await read({ ...HELD, allows: [] })).toEqual(
    Platform.select({ ios: NOTHING, android: { ok: false, problem: 'refused' } }),
  );
});

test.each([
  ['missing', { isInstalled: false }],
  ['failed', { isBroken: true }],
])('reports a store that is %s', async (problem, store) => {
  expect(await read(store)).toEqual({ ok: false, problem });
});
