import { EYES } from '../thresholds.js';

/**
 * A closure runs from a closed frame until two frames in a row read open.
 * `closedMs` is observed time only: forgiven frames and gaps between frames are left out.
 */
const begin = (t) => ({ startedAt: t, closedMs: 0, frames: 1, lastClosedAt: t, reopenedAt: null });

/** The closure after one more frame, or null. `stepMs` is the observed time since the last frame. */
export function followClosure(closure, { t, eyes, stepMs }) {
  if (eyes === 'unseen') return null;
  if (eyes === 'open') return closure?.reopenedAt === null ? { ...closure, reopenedAt: t } : null;
  if (!closure) return begin(t);

  const wasInterrupted = closure.reopenedAt !== null;
  if (wasInterrupted && t - closure.lastClosedAt > EYES.forgivenGapMs) return begin(t);
  return {
    ...closure,
    closedMs: closure.closedMs + (wasInterrupted ? 0 : stepMs),
    frames: closure.frames + 1,
    lastClosedAt: t,
    reopenedAt: null,
  };
}

export const isLongClosure = (closure) =>
  closure !== null && closure.closedMs >= EYES.alarmMs && closure.frames >= EYES.alarmFrames;

/** Whether extra frames showed a finished closure to be short. With none, nothing is known. */
export function wasBlink({ closedMs, lastClosedAt, reopenedAt }) {
  if (reopenedAt === null) return false;
  const lastStepMs = reopenedAt - lastClosedAt;
  return lastStepMs < EYES.blinkMs && closedMs + lastStepMs / 2 < EYES.blinkMs;
}
