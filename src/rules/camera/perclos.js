// PERCLOS: the share of the last minute spent with the eyes closed, blinks left out.
import { EYES } from '../thresholds.js';
import { wasBlink } from './closure.js';

/** Closed samples as {t, ms}. The `undecided` ones belong to a closure that may yet be a blink. */
export const NO_CLOSED_SAMPLES = { counted: [], undecided: [] };

const isRecent = (now) => (sample) => now - sample.t < EYES.perclosWindowMs;

const count = ({ counted, undecided }, now) => ({
  counted: [...counted.filter(isRecent(now)), ...undecided],
  undecided: [],
});

/** Takes one frame's effect on the closure, and `closedMs`, the time it stands for if closed. */
export function recordClosed(samples, { t, before, after, closedMs }) {
  let next = samples;
  const hasEnded = before && before.startedAt !== after?.startedAt;
  if (hasEnded) next = wasBlink(before) ? { ...next, undecided: [] } : count(next, t);
  if (closedMs > 0) next = { ...next, undecided: [...next.undecided, { t, ms: closedMs }] };
  return after?.closedMs >= EYES.blinkMs ? count(next, t) : next;
}

export const perclos = ({ counted }, now) =>
  counted.filter(isRecent(now)).reduce((sum, { ms }) => sum + ms, 0) / EYES.perclosWindowMs;
