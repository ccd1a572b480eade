// PERCLOS: the share of the last minute spent with the eyes closed, blinks left out.
import { EYES } from '../thresholds.js';
import { wasBlink } from './closure.js';

/**
 * Closed samples as {t, ms}. The `undecided` ones belong to a closure that may yet be a blink, and
 * the `untimed` ones to a lone frame of a phone too slow to tell.
 */
export const NO_CLOSED_SAMPLES = { counted: [], untimed: [], undecided: [] };

const isRecent = (now) => (sample) => now - sample.t < EYES.perclosWindowMs;

const decide = (samples, kind, now) => ({
  ...samples,
  [kind]: [...samples[kind].filter(isRecent(now)), ...samples.undecided],
  undecided: [],
});

function afterClosure(samples, closure, { t, pace }) {
  if (wasBlink(closure)) return { ...samples, undecided: [] };
  return decide(samples, pace.isSlow && closure.frames === 1 ? 'untimed' : 'counted', t);
}

/** Takes one frame's effect on the closure, and `closedMs`, the time it stands for if closed. */
export function recordClosed(samples, frame) {
  const { t, before, after, closedMs } = frame;
  const hasEnded = before && before.startedAt !== after?.startedAt;
  let next = hasEnded ? afterClosure(samples, before, frame) : samples;
  if (closedMs > 0) next = { ...next, undecided: [...next.undecided, { t, ms: closedMs }] };
  return after?.closedMs >= EYES.blinkMs ? decide(next, 'counted', t) : next;
}

const shareOf = (samples, now) =>
  samples.filter(isRecent(now)).reduce((sum, { ms }) => sum + ms, 0) / EYES.perclosWindowMs;

/** Untimed samples count only beyond what blinking explains. */
export const perclos = ({ counted, untimed }, now) =>
  shareOf(counted, now) + Math.max(0, shareOf(untimed, now) - EYES.blinkingShare);
