import { startOfDay, subHours } from 'date-fns';
import { lastNight } from '../../rules/lastNight.js';
import { attempt, attemptWithin } from '../../utils/attempt.js';

/** Takes in the whole of any sleep that can count as last night, and yesterday's heart rate. */
const LOOK_BACK_H = 48;
const READ_WITHIN_MS = 10_000;
const FAILED = Symbol('failed');

const period = (start, end) => ({ from: start.toISOString(), to: new Date(end).toISOString() });

// Both stores give 0 steps when they hold none, and that must not count as a broken night.
const countOrNull = (value) => (value !== FAILED && value > 0 ? Math.round(value) : null);

async function read(store, now) {
  const problem = await attempt(store.open, 'failed');
  if (problem) return { ok: false, problem };

  // The driver may allow one kind of data and not another, so each is read by itself.
  const query = (kind, since) =>
    attemptWithin(READ_WITHIN_MS, () => store[kind](period(since, now)), FAILED);
  const results = await Promise.all([
    query('sleep', subHours(now, LOOK_BACK_H)),
    query('steps', startOfDay(now)),
    query('restingHr', subHours(now, LOOK_BACK_H)),
  ]);
  if (results.every((result) => result === FAILED)) return { ok: false, problem: 'failed' };

  const [spans, steps, restingHr] = results;
  return {
    ok: true,
    night: spans === FAILED ? null : lastNight(spans, now),
    steps: countOrNull(steps),
    restingHr: countOrNull(restingHr),
  };
}

/**
 * Makes a HealthSource of a phone's store. `open()` asks for permission and resolves to a problem
 * or null. `sleep`, `steps` and `restingHr` each take `{ from, to }` as ISO times.
 */
export function createHealthSource(store) {
  return { isOffered: true, read: (now) => read(store, now) };
}
